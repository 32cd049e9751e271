import { createPlanState, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import type { CalendarDate } from '@/types/primitives';

import { getToday } from './device-store';
import { selectActivePlan, selectPlanWorkouts } from './record-selectors';
import { getRecords, type Records } from './record-store';

/** Null when there is no active plan. */
export function selectPlanState(
  records: Pick<Records, 'plan' | 'workout' | 'run' | 'adjustment'>,
  today: CalendarDate,
): PlanState | null {
  const plan = selectActivePlan(records);
  if (!plan) return null;
  return createPlanState({
    plan,
    workouts: selectPlanWorkouts(records, plan.id),
    runs: [...records.run.values()],
    adjustments: [...records.adjustment.values()],
    today,
  });
}

export function getPlanState(): PlanState | null {
  return selectPlanState(getRecords(), getToday());
}
