import type { PurchaseVerifier, StoreSubscription } from '@/backend/services/purchase-verifier';
import { MS_PER_DAY } from '@/lib/domain/calendar';

import { FAKE_TRIAL_DAY_COUNT, type FakeSubscription, parseFakePurchase } from './purchase.fake';

const PERIOD_MS = { monthly: 30 * MS_PER_DAY, annual: 365 * MS_PER_DAY };

function describeSubscription(subscription: FakeSubscription, nowMs: number): StoreSubscription {
  const { product, startedAtMs, hasTrial, accountToken, endedAtMs } = subscription;
  const paidFromMs = startedAtMs + (hasTrial ? FAKE_TRIAL_DAY_COUNT * MS_PER_DAY : 0);
  const isTrial = hasTrial && nowMs < paidFromMs;
  const paidPeriodCount = Math.max(1, Math.floor((nowMs - paidFromMs) / PERIOD_MS[product]) + 1);
  const periodEndMs = isTrial ? paidFromMs : paidFromMs + paidPeriodCount * PERIOD_MS[product];
  return {
    id: `fake-${startedAtMs}-${accountToken ?? 'unbound'}`,
    previousId: null,
    product,
    isActive: endedAtMs === undefined || nowMs < endedAtMs,
    isTrial,
    willRenew: endedAtMs === undefined,
    startedAtMs,
    expiresAtMs: Math.min(periodEndMs, endedAtMs ?? Infinity),
    accountToken,
  };
}

/** Stateless: it derives the subscription's status from the reference and the time. */
export function createFakePurchaseVerifier(getNowMs: () => number): PurchaseVerifier {
  return {
    verifyPurchase: (purchase) => {
      const subscription = parseFakePurchase(purchase);
      return Promise.resolve(subscription && describeSubscription(subscription, getNowMs()));
    },
  };
}
