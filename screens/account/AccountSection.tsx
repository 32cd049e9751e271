import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { showErrorToast } from '@/components/toast';
import { usePressHandler } from '@/components/use-press-handler';
import { colors } from '@/constants/theme';
import { exportAccountData } from '@/lib/stores/data-export';
import { useSessionStore } from '@/lib/stores/session-store';
import { useSyncStore } from '@/lib/stores/sync-store';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.email);
  const isSessionExpired = useSyncStore((state) => state.isSessionExpired);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const exportAction = usePressHandler(async () => {
    const { isComplete } = await exportAccountData();
    if (!isComplete) showErrorToast(t('account.export.partial'));
  });

  return (
    <>
      <ListGroup title={t('account.sectionTitle')}>
        {isSessionExpired && (
          <ListRow
            icon={KeyRound}
            iconColor={colors.warning}
            title={t('account.expired.action')}
            description={t('sync.status.expired.title')}
            onPress={() => router.navigate('/session/renew')}
          />
        )}
        <ListRow
          icon={Download}
          title={t('account.export.title')}
          description={t('account.export.description')}
          trailing={exportAction.isPending ? <Spinner /> : undefined}
          onPress={exportAction.handlePress}
        />
        <ListRow
          icon={LogOut}
          title={t('account.signOut.action')}
          description={email ?? undefined}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          iconColor={colors.error}
          title={t('account.deletion.action')}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
