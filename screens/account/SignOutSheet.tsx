import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useSyncSummary } from '@/hooks/use-sync-summary';
import { signOut } from '@/lib/stores/session-store';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { pendingCount, conflictRunIds } = useSyncSummary();
  const count = pendingCount + conflictRunIds.length;
  return (
    <ConfirmSheet
      isVisible
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.confirm')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {count > 0 && (
        <Banner icon={CloudUpload} message={t('account.signOut.unsynced', { count })} />
      )}
    </ConfirmSheet>
  );
}
