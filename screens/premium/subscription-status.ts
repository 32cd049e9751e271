import { t } from '@/constants/i18n';
import { toCalendarDate } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { Entitlement } from '@/types/premium';

/** What happens at the end of the current period, for an entitlement that has access. */
export function describeRenewal(entitlement: Entitlement, nowMs: number): string {
  const expiresAtMs = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : 0;
  if (expiresAtMs <= nowMs) return t('paywall.status.awaitingRenewal');
  const date = formatDate(toCalendarDate(expiresAtMs), 'full');
  if (!entitlement.willRenew) return t('paywall.status.ends', { date });
  return t(entitlement.tier === 'trial' ? 'paywall.status.trialRenews' : 'paywall.status.renews', {
    date,
  });
}
