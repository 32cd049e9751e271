import { addDays, DAYS_PER_WEEK } from '@/lib/domain/calendar';
import { getUpcomingWorkouts, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import type { Easing, EasingAdjustment, IntensityAdjustment } from '@/types/adaptation';
import type { Workout } from '@/types/plan';

import {
  getAdjustableWorkouts,
  getAdjustedWorkout,
  getOriginalWorkout,
  isWorkoutEased,
  stepIntensityFactor,
} from './adjustment-log';
import { findOnTargetStreak, findStrainedStreak, type RunStreak } from './run-signals';

const EASY_SWAP_VOLUME_RATIO = 0.8;
const EASY_WEEK_VOLUME_RATIO = 0.7;

/** An adjustment that has not been stored yet. */
export type Proposal<T> = Omit<T, 'planId' | 'createdAt'>;

function getRunIds(streak: RunStreak): string[] {
  return streak.runs.map((run) => run.id);
}

/** A rehearsal of the race pace would lose its purpose at any other pace. */
export function isIntensityAdjustable(workout: Workout): boolean {
  return isHardWorkout(workout) && workout.paceZone !== 'race';
}

/** The automatic Premium step, or null when no streak calls for one or it would change nothing. */
export function proposeIntensityStep(state: PlanState): Proposal<IntensityAdjustment> | null {
  const strainedStreak = findStrainedStreak(state);
  const streak = strainedStreak ?? findOnTargetStreak(state);
  if (!streak) return null;
  const direction = strainedStreak ? 'down' : 'up';
  const workouts = getAdjustableWorkouts(state).filter((workout) =>
    isIntensityAdjustable(getOriginalWorkout(state, workout)),
  );
  const next = getUpcomingWorkouts(state).find(isIntensityAdjustable);
  if (!next) return null;
  const factor = getAdjustedWorkout(state, next).intensityFactor;
  if (stepIntensityFactor(factor, direction) === factor) return null;
  return {
    id: `intensity-${streak.lastRunId}`,
    kind: 'intensity',
    direction,
    runIds: getRunIds(streak),
    workoutIds: workouts.map((workout) => workout.id),
  };
}

export function createEasySwap(state: PlanState, workout: Workout): Easing {
  return { original: getOriginalWorkout(state, workout), volumeRatio: EASY_SWAP_VOLUME_RATIO };
}

/** Swaps the next hard workout or, in a plan that has none left, shortens the next workout. */
export function proposeFatigueSwap(
  state: PlanState,
  streak: RunStreak,
): Proposal<EasingAdjustment> {
  const candidates = getUpcomingWorkouts(state).filter(
    (workout) => !workout.isRace && !isWorkoutEased(state, workout.id),
  );
  const workout = candidates.find(isHardWorkout) ?? candidates[0];
  return {
    id: `fatigue-${streak.lastRunId}`,
    kind: 'easing',
    reason: 'fatigue',
    runIds: getRunIds(streak),
    easings: workout ? [createEasySwap(state, workout)] : [],
  };
}

export function proposeEasyWeek(state: PlanState, streak: RunStreak): Proposal<EasingAdjustment> {
  const endDate = addDays(state.today, DAYS_PER_WEEK);
  return {
    id: `pain-${streak.lastRunId}`,
    kind: 'easing',
    reason: 'pain',
    runIds: getRunIds(streak),
    easings: getUpcomingWorkouts(state)
      .filter((workout) => !workout.isRace && workout.date <= endDate)
      .map((workout) => ({
        original: getOriginalWorkout(state, workout),
        volumeRatio: EASY_WEEK_VOLUME_RATIO,
      })),
  };
}
