import type { ChangeCheck } from '@/lib/domain/plan-changes/workout-change';

import { t } from './i18n';

/** The runner-facing text of a warning or a refusal. Null for an allowed change. */
export function describeChangeCheck(check: ChangeCheck): string | null {
  return check.verdict === 'allowed' ? null : t(`workout.changeChecks.${check.reason}`);
}
