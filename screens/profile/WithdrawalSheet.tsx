import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FieldError } from '@/components/FieldError';
import { describeError, showSuccessToast } from '@/components/toast';
import { withdrawHealthConsent } from '@/lib/stores/health-erasure';

export function WithdrawalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();

  const confirmWithdrawal = async (): Promise<void> => {
    setErrorMessage(undefined);
    try {
      await withdrawHealthConsent();
    } catch (error) {
      setErrorMessage(describeError(error));
      return;
    }
    onClose();
    showSuccessToast(t('profile.privacy.withdrawn'));
    router.dismissTo('/');
  };

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('profile.privacy.withdrawTitle')}
      message={t('profile.privacy.withdrawMessage')}
      confirmLabel={t('profile.privacy.withdrawConfirm')}
      onConfirm={confirmWithdrawal}
      onClose={onClose}
    >
      <AppText variant="caption">{t('profile.privacy.withdrawNote')}</AppText>
      <FieldError message={errorMessage} />
    </ConfirmSheet>
  );
}
