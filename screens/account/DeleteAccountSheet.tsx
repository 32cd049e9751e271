import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FieldError } from '@/components/FieldError';
import { showSuccessToast } from '@/components/toast';
import { hasErrorCode } from '@/lib/domain/errors';
import { deleteAccount, needsAppleConfirmation } from '@/lib/stores/account-deletion';
import { signOutAndErase } from '@/lib/stores/session-store';

type DeletionFailure = 'offline' | 'expired' | 'failed';

function classifyFailure(error: unknown): DeletionFailure {
  if (hasErrorCode(error, 'network')) return 'offline';
  return hasErrorCode(error, 'unauthenticated') ? 'expired' : 'failed';
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<DeletionFailure | null>(null);

  async function confirmDeletion(): Promise<void> {
    setFailure(null);
    try {
      if (await deleteAccount()) showSuccessToast(t('account.deletion.done'));
    } catch (error) {
      setFailure(classifyFailure(error));
    }
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <Banner icon={CreditCard} message={t('account.deletion.subscription')} />
      {needsAppleConfirmation() && (
        <AppText variant="caption">{t('account.deletion.apple')}</AppText>
      )}
      {failure && <FieldError message={t(`account.deletion.${failure}`)} />}
      {failure === 'expired' && (
        <Button
          label={t('account.deletion.eraseLocal')}
          variant="secondary"
          onPress={signOutAndErase}
        />
      )}
    </ConfirmSheet>
  );
}
