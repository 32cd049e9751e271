import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FieldError } from '@/components/FieldError';
import { hasErrorCode } from '@/lib/domain/errors';
import { getServices } from '@/lib/services/services';
import { deleteAccount, needsAppleConfirmation } from '@/lib/stores/account-deletion';

type DeletionFailure = 'offline' | 'expired' | 'failed';

function classifyFailure(error: unknown): DeletionFailure {
  if (hasErrorCode(error, 'network')) return 'offline';
  return hasErrorCode(error, 'unauthenticated') ? 'expired' : 'failed';
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<DeletionFailure | null>(null);
  const isExpired = failure === 'expired';

  async function confirmDeletion(): Promise<void> {
    setFailure(null);
    setIsDeleting(true);
    await deleteAccount().catch((error: unknown) => setFailure(classifyFailure(error)));
    setIsDeleting(false);
  }

  /** Closing would not cancel a deletion that is under way, and would hide its failure. */
  function closeUnlessDeleting(): void {
    if (!isDeleting) onClose();
  }

  function openSessionRenewal(): void {
    onClose();
    router.navigate('/session/renew');
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive={!isExpired}
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t(isExpired ? 'account.expired.action' : 'account.deletion.confirm')}
      onConfirm={isExpired ? openSessionRenewal : confirmDeletion}
      onClose={closeUnlessDeleting}
    >
      <Banner icon={CreditCard} message={t('account.deletion.subscription')} />
      {getServices().auth.getCurrentUser()?.isLinkedToApple && (
        <AppText variant="caption">
          {t(`account.deletion.${needsAppleConfirmation() ? 'applePrompt' : 'appleSettings'}`)}
        </AppText>
      )}
      {failure && <FieldError message={t(`account.deletion.${failure}`)} />}
    </ConfirmSheet>
  );
}
