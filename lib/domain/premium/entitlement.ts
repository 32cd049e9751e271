import type { Entitlement } from '@/types/premium';

/** True during a trial or a paid period. */
export function hasPremiumAccess(entitlement: Entitlement | undefined, nowMs: number): boolean {
  if (!entitlement?.expiresAt || entitlement.tier === 'free') return false;
  return nowMs < Date.parse(entitlement.expiresAt);
}
