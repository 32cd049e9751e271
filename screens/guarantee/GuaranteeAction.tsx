import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/toast';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useDeviceStore } from '@/lib/stores/device-store';
import { submitClaim } from '@/lib/stores/guarantee-actions';
import { openStorePage } from '@/screens/premium/store-links';

import type { GuaranteeStatus } from './GuaranteeStatusCard';

export function GuaranteeAction({ status }: { status: GuaranteeStatus }): ReactElement {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const isOnline = useDeviceStore((state) => state.isOnline);

  const handleSubmit = async (): Promise<void> => {
    if (!(await submitClaim())) showErrorToast(t('guarantee.notAccepted'));
  };

  switch (status) {
    case 'premiumOnly':
      return (
        <Button label={t('dashboard.teaser.action')} onPress={() => router.navigate('/paywall')} />
      );
    case 'inProgress':
    case 'claimable':
      return (
        <>
          {status === 'claimable' && !isOnline && (
            <Banner icon={WifiOff} message={t('guarantee.offline')} />
          )}
          <Button
            label={t('guarantee.request')}
            isDisabled={status === 'inProgress' || !isOnline}
            onPress={handleSubmit}
          />
        </>
      );
    case 'improved':
    case 'notComparable':
      return (
        <Button
          label={t('guarantee.contactSupport')}
          variant="secondary"
          onPress={() => router.navigate('/support')}
        />
      );
    case 'submitted':
    case 'approved':
    case 'rejected':
      return (
        <Button
          label={t('guarantee.openRefund')}
          icon={ExternalLink}
          variant={status === 'approved' ? 'primary' : 'secondary'}
          onPress={() => openStorePage('refund', entitlement)}
        />
      );
  }
}
