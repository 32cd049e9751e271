import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { spacing } from '@/constants/theme';
import { useEntitlement } from '@/hooks/use-entitlement';
import type { StoreProduct } from '@/lib/services/billing';
import type { PurchaseOutcome } from '@/lib/stores/purchase-actions';

interface PurchaseActionProps {
  storeProduct: StoreProduct;
  outcome: PurchaseOutcome | null;
  isBusy: boolean;
  onPurchase: () => Promise<void>;
}

/** The main button with its terms. It offers no second purchase while one awaits an answer. */
export function PurchaseAction({
  storeProduct: { product, displayPrice, trialDayCount },
  outcome,
  isBusy,
  onPurchase,
}: PurchaseActionProps): ReactElement {
  const { t } = useTranslation();
  const isTrialUsed = useEntitlement()?.trialUsed ?? false;

  if (outcome === 'pending' || outcome === 'trialUsed') {
    return <Button label={t('common.back')} variant="secondary" onPress={navigateBack} />;
  }
  if (outcome === 'unconfirmed') {
    // A purchase starts by reporting the subscription that the store already holds.
    return <Button label={t('paywall.confirmPurchase')} onPress={onPurchase} />;
  }

  const hasTrial = trialDayCount !== null && !isTrialUsed;
  const price = t(`paywall.products.${product}.recurringPrice`, { price: displayPrice });
  return (
    <>
      <Button
        label={
          hasTrial ? t('paywall.startTrial', { dayCount: trialDayCount }) : t('paywall.subscribe')
        }
        isLoading={isBusy}
        onPress={onPurchase}
      />
      <AppText variant="caption" align="center" style={styles.terms}>
        {isTrialUsed && `${t('paywall.trialUsed')} `}
        {t(hasTrial ? 'paywall.trialTerms' : 'paywall.paidTerms', { price })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ terms: { marginBottom: -spacing.sm } });
