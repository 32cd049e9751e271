import { getWorkoutUpdates } from '@/lib/domain/adaptation/adjustment-log';
import { toInstant } from '@/lib/domain/calendar';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getServices } from '@/lib/services/services';
import type { Adjustment } from '@/types/adaptation';
import type { Workout } from '@/types/plan';
import type { RecordChange } from '@/types/records';

import { getPlanState, selectPlanState } from './plan-state';
import { getRecords, saveChanges } from './record-store';

export interface PlanUpdate {
  adjustments?: Adjustment[];
  /** Workouts with a new date or status. Their targets follow from the adjustments. */
  workouts?: Workout[];
}

// Each update is computed from the stored records, so it must start after the previous one ends.
const enqueue = createSerialQueue();

export function createAdjustmentStamp(state: PlanState): Pick<Adjustment, 'planId' | 'createdAt'> {
  return { planId: state.plan.id, createdAt: toInstant(getServices().clock.getNowMs()) };
}

function mergeById<T extends { id: string }>(
  items: Iterable<T>,
  updates: readonly T[],
): Map<string, T> {
  return new Map([...items, ...updates].map((item) => [item.id, item]));
}

/** Stores the update in one write with the workout targets that follow from it. */
export function updatePlan(createUpdate: (state: PlanState) => PlanUpdate): Promise<void> {
  return enqueue(async () => {
    const state = getPlanState();
    if (!state) return;
    const { adjustments = [], workouts = [] } = createUpdate(state);
    const records = getRecords();
    const nextRecords = {
      ...records,
      workout: mergeById(records.workout.values(), workouts),
      adjustment: mergeById(records.adjustment.values(), adjustments),
    };
    const nextState = selectPlanState(nextRecords, state.today) ?? state;
    const changes: RecordChange[] = [
      ...adjustments.map((data) => ({ collection: 'adjustment' as const, id: data.id, data })),
      ...[...mergeById(workouts, getWorkoutUpdates(nextState))].map(([id, data]) => ({
        collection: 'workout' as const,
        id,
        data,
      })),
    ];
    if (changes.length > 0) await saveChanges(changes);
  });
}
