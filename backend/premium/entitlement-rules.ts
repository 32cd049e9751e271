import { MS_PER_DAY, toInstant } from '@/lib/domain/calendar';
import { clampValue } from '@/lib/domain/math';
import type { ReportOutcome } from '@/types/functions/premium';
import type { Entitlement, Store } from '@/types/premium';

import type { StoreSubscription } from '../services/purchase-verifier';
import { type BillingAccount, getSubscriptionIds } from './billing-account';

const MIN_CHECK_INTERVAL_MS = 60_000;
const MAX_CHECK_INTERVAL_MS = MS_PER_DAY;
const CHECK_RETRY_DELAY_MS = 5 * 60_000;

/** A second trial grants nothing until the store turns it into a paid period. */
export function judgeSubscription(
  subscription: StoreSubscription,
  { trialSubscriptionId }: BillingAccount,
): Extract<ReportOutcome, 'active' | 'inactive' | 'trialUsed'> {
  if (!subscription.isActive) return 'inactive';
  const hadOtherTrial =
    trialSubscriptionId !== null && !getSubscriptionIds(subscription).includes(trialSubscriptionId);
  return subscription.isTrial && hadOtherTrial ? 'trialUsed' : 'active';
}

/** The end of the period, or a day from now if that comes first. */
function getNextCheckMs({ isActive, expiresAtMs }: StoreSubscription, nowMs: number): number {
  const intervalMs = isActive ? expiresAtMs - nowMs : MAX_CHECK_INTERVAL_MS;
  return nowMs + clampValue(intervalMs, MIN_CHECK_INTERVAL_MS, MAX_CHECK_INTERVAL_MS);
}

interface EntitlementFacts {
  userId: string;
  store: Store;
  subscription: StoreSubscription;
  isGranted: boolean;
  previous: Entitlement | undefined;
  nowMs: number;
}

function getPremiumSince({
  subscription,
  isGranted,
  previous,
  nowMs,
}: EntitlementFacts): Entitlement['premiumSince'] {
  if (!isGranted) return previous?.premiumSince ?? null;
  const { startedAtMs } = subscription;
  if (!previous?.premiumSince || !previous.expiresAt) return toInstant(startedAtMs);
  // The App Store keeps a subscription's start date across a short lapse, so it is not used here.
  if (previous.tier === 'free') return toInstant(nowMs);
  const hasLapsed = startedAtMs > Date.parse(previous.expiresAt);
  return hasLapsed ? toInstant(startedAtMs) : previous.premiumSince;
}

export function createEntitlement(facts: EntitlementFacts): Entitlement {
  const { userId, store, subscription, isGranted, previous, nowMs } = facts;
  const grantedTier = subscription.isTrial ? 'trial' : 'premium';
  return {
    userId,
    store,
    tier: isGranted ? grantedTier : 'free',
    product: subscription.product,
    expiresAt: toInstant(subscription.expiresAtMs),
    willRenew: subscription.willRenew,
    trialUsed: subscription.isTrial || previous?.trialUsed === true,
    premiumSince: getPremiumSince(facts),
    nextCheckAt: toInstant(getNextCheckMs(subscription, nowMs)),
  };
}

export function scheduleCheckRetry(entitlement: Entitlement, nowMs: number): Entitlement {
  return { ...entitlement, nextCheckAt: toInstant(nowMs + CHECK_RETRY_DELAY_MS) };
}

export function revokeEntitlement(entitlement: Entitlement, nowMs: number): Entitlement {
  const nextCheckAt = toInstant(nowMs + MAX_CHECK_INTERVAL_MS);
  return { ...entitlement, tier: 'free', willRenew: false, nextCheckAt };
}
