import { Platform } from 'react-native';

import type { Billing, PurchaseResult } from '@/lib/services/billing';
import type { Purchase } from '@/types/premium';

import { devClock } from './clock.fake';
import { createFakePurchase, FAKE_TRIAL_DAY_COUNT, type FakeSubscription } from './purchase.fake';
import { useDevSettings } from './settings';

const PRICES = [
  { product: 'monthly', displayPrice: 'R$ 29,90', price: 29.9, currencyCode: 'BRL' },
  { product: 'annual', displayPrice: 'R$ 199,90', price: 199.9, currencyCode: 'BRL' },
] as const;

// An ended subscription stays ended on a back end whose clock is slightly behind.
const END_BACKDATING_MS = 60_000;
const SLOW_RESPONSE_MS = 8000;

async function callStore<Result>(getResult: () => Result): Promise<Result> {
  const { billingOutcome, isOffline } = useDevSettings.getState();
  if (billingOutcome === 'unavailable' || isOffline) {
    throw new Error('The fake store is unavailable.');
  }
  if (billingOutcome === 'slow')
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  return getResult();
}

/**
 * One store account, held in memory. `billingOutcome` picks the result of a purchase. Afterwards,
 * `success` approves a pending purchase and `expired` ends the subscription.
 */
export function createFakeBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  let subscription: FakeSubscription | null = null;
  let isPending = false;
  let isTrialUsed = false;

  const applyOutcome = (): void => {
    const { billingOutcome } = useDevSettings.getState();
    if (billingOutcome === 'success') isPending = false;
    if (billingOutcome === 'expired' && subscription) {
      subscription.endedAtMs ??= devClock.getNowMs() - END_BACKDATING_MS;
    }
  };

  const getPurchase = (): Purchase | null => {
    applyOutcome();
    return subscription && !isPending ? createFakePurchase(subscription, store) : null;
  };

  return {
    store,
    getProducts: () =>
      callStore(() =>
        PRICES.map((price) => ({
          ...price,
          trialDayCount: isTrialUsed ? null : FAKE_TRIAL_DAY_COUNT,
        })),
      ),
    purchase: (product, { accountToken, isTrialAllowed }) =>
      callStore((): PurchaseResult => {
        const { billingOutcome: status } = useDevSettings.getState();
        if (status === 'cancelled' || status === 'refused') return { status };
        const hasTrial = isTrialAllowed && !isTrialUsed;
        subscription = { product, startedAtMs: devClock.getNowMs(), hasTrial, accountToken };
        isTrialUsed ||= hasTrial;
        isPending = status === 'pending';
        const purchase = getPurchase();
        return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
      }),
    restore: () => callStore(getPurchase),
    getEntitlement: () => callStore(getPurchase),
    subscribe: (listener) =>
      useDevSettings.subscribe((settings, previous) => {
        if (subscription && settings.billingOutcome !== previous.billingOutcome) listener();
      }),
  };
}
