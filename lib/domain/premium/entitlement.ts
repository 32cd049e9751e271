import { MS_PER_DAY } from '@/lib/domain/calendar';
import type { Entitlement } from '@/types/premium';

/** How long a renewing subscription keeps its access while the renewal cannot be checked. */
const RENEWAL_LEEWAY_MS = 3 * MS_PER_DAY;

/** True during a trial or a paid period, and during the leeway of an unchecked renewal. */
export function hasPremiumAccess(entitlement: Entitlement | undefined, nowMs: number): boolean {
  if (!entitlement?.expiresAt || entitlement.tier === 'free') return false;
  const leewayMs = entitlement.willRenew ? RENEWAL_LEEWAY_MS : 0;
  return nowMs < Date.parse(entitlement.expiresAt) + leewayMs;
}

export function isStoreCheckDue(entitlement: Entitlement | undefined, nowMs: number): boolean {
  return entitlement?.nextCheckAt ? nowMs >= Date.parse(entitlement.nextCheckAt) : false;
}
