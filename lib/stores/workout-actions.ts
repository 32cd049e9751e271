import { randomUUID } from 'expo-crypto';

import { createEasySwap } from '@/lib/domain/adaptation/proposals';
import { findProgress, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { checkWorkoutChange } from '@/lib/domain/plan-changes/workout-change';
import type { WorkoutChange } from '@/types/adaptation';
import type { Workout } from '@/types/plan';

import { createAdjustmentStamp, type PlanUpdate, updatePlan } from './plan-updates';

function getWorkout(state: PlanState, workoutId: string): Workout {
  const progress = findProgress(state, workoutId);
  if (!progress) throw new Error(`workoutId ${workoutId} is not in plan ${state.plan.id}.`);
  return progress.workout;
}

function createUpdate(state: PlanState, change: WorkoutChange): PlanUpdate {
  const workout = getWorkout(state, change.workoutId);
  switch (change.kind) {
    case 'move':
      return { workouts: [{ ...workout, date: change.date }] };
    case 'skip':
      return { workouts: [{ ...workout, status: 'skipped', skipReason: change.reason }] };
    case 'ease':
      return {
        adjustments: [
          {
            ...createAdjustmentStamp(state),
            id: randomUUID(),
            kind: 'easing',
            reason: 'request',
            runIds: [],
            easings: [createEasySwap(state, workout)],
          },
        ],
      };
  }
}

/** Rejects when `checkWorkoutChange` refuses the change. A warning does not stop it. */
export function applyWorkoutChange(change: WorkoutChange): Promise<void> {
  return updatePlan((state) => {
    const check = checkWorkoutChange(change, state);
    if (check.verdict === 'refusal') {
      throw new Error(`Cannot ${change.kind} workoutId ${change.workoutId}: ${check.reason}.`);
    }
    return createUpdate(state, change);
  });
}

export function undoSkip(workoutId: string): Promise<void> {
  return updatePlan((state) => ({
    workouts: [{ ...getWorkout(state, workoutId), status: 'planned', skipReason: null }],
  }));
}
