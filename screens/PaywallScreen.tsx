import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentGlow } from '@/components/AccentGlow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { navigateBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useIsPremium } from '@/hooks/use-records';
import { useDeviceStore } from '@/lib/stores/device-store';
import type { Entitlement } from '@/types/premium';

import { BenefitList } from './paywall/BenefitList';
import { PaywallOffer } from './paywall/PaywallOffer';
import { describeRenewal } from './premium/subscription-status';

function PaywallSuccess({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useDeviceStore((state) => state.nowMs);
  return (
    <Screen
      background={<AccentGlow />}
      footer={<Button label={t('common.continue')} onPress={navigateBack} />}
    >
      <StateView
        icon={Crown}
        title={t('paywall.success.title')}
        message={describeRenewal(entitlement, nowMs)}
      >
        <Card>
          <BenefitList />
        </Card>
      </StateView>
    </Screen>
  );
}

/** Success follows the entitlement, so a purchase that is confirmed later shows it too. */
export function PaywallScreen(): ReactElement {
  const entitlement = useEntitlement();
  const isPremium = useIsPremium();
  return entitlement && isPremium ? <PaywallSuccess entitlement={entitlement} /> : <PaywallOffer />;
}
