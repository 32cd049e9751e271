import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FieldError } from '@/components/FieldError';
import { showSuccessToast } from '@/components/toast';
import { hasErrorCode } from '@/lib/domain/errors';
import { deleteAccount, needsAppleConfirmation } from '@/lib/stores/account-deletion';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();

  function describeFailure(error: unknown): string {
    if (hasErrorCode(error, 'network')) return t('account.deletion.offline');
    if (hasErrorCode(error, 'unauthenticated')) return t('account.deletion.expired');
    return t('account.deletion.failed');
  }

  async function confirmDeletion(): Promise<void> {
    setErrorMessage(undefined);
    try {
      if (await deleteAccount()) showSuccessToast(t('account.deletion.done'));
    } catch (error) {
      setErrorMessage(describeFailure(error));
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
      <FieldError message={errorMessage} />
    </ConfirmSheet>
  );
}
