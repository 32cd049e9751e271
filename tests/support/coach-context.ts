import { createCoachContext } from '@/lib/domain/chat/coach-context';
import { createPlanState } from '@/lib/domain/plan-changes/plan-state';

import { createCoachRecords } from './coach-records';

/** The context of `createCoachRecords(overrides)` on Tuesday 12 January. */
export function createTestCoachContext(overrides = {}) {
  const { profile, plan, workout: workouts, run: runs = [] } = createCoachRecords(overrides);
  const today = '2027-01-12';
  const planState = plan && createPlanState({ plan, workouts, runs, adjustments: [], today });
  return createCoachContext({ today, profile, planState, runs });
}
