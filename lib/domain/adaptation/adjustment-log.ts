import { clampValue } from '@/lib/domain/math';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { createEasyVersion } from '@/lib/domain/plan/easy-version';
import { isEffortBased } from '@/lib/domain/plan/effort';
import { WALK_PACE_MIN_SEC } from '@/lib/domain/plan/segments';
import type { Adjustment, AdjustmentMarker, Easing, WorkoutAdjustment } from '@/types/adaptation';
import type { Workout } from '@/types/plan';

// The factor is stepped in integer hundredths, because 0.05 has no exact binary representation.
const INTENSITY_HUNDREDTHS = { step: 5, min: 80, max: 110 };

export function hasMarker(
  adjustments: readonly Adjustment[],
  kind: AdjustmentMarker['kind'],
  targetId: string,
): boolean {
  return adjustments.some((marker) => marker.kind === kind && marker.targetId === targetId);
}

/** Two phones that are offline can each adjust for the same run. Only the first one counts. */
function isDuplicate(adjustment: Adjustment, earlierAdjustments: readonly Adjustment[]): boolean {
  return (
    adjustment.kind === 'intensity' &&
    earlierAdjustments.some(
      (earlier) =>
        earlier.kind === 'intensity' && earlier.runIds.some((id) => adjustment.runIds.includes(id)),
    )
  );
}

/** The adjustments that are in force, oldest first. */
export function getActiveAdjustments(adjustments: readonly Adjustment[]): WorkoutAdjustment[] {
  return adjustments.filter(
    (adjustment, index): adjustment is WorkoutAdjustment =>
      !('targetId' in adjustment) &&
      !hasMarker(adjustments, 'undo', adjustment.id) &&
      !isDuplicate(adjustment, adjustments.slice(0, index)),
  );
}

function getEasings(adjustments: readonly Adjustment[], workoutId: string): Easing[] {
  return adjustments
    .flatMap((adjustment) => ('easings' in adjustment ? adjustment.easings : []))
    .filter(({ original }) => original.id === workoutId);
}

function isAppliedTo(adjustment: WorkoutAdjustment, workoutId: string): boolean {
  return adjustment.kind === 'intensity'
    ? adjustment.workoutIds.includes(workoutId)
    : adjustment.easings.some(({ original }) => original.id === workoutId);
}

/** The adjustments in force that change the workout's content or pace, oldest first. */
export function getWorkoutAdjustments(state: PlanState, workoutId: string): WorkoutAdjustment[] {
  return getActiveAdjustments(state.adjustments).filter((adjustment) =>
    isAppliedTo(adjustment, workoutId),
  );
}

export function isWorkoutEased(state: PlanState, workoutId: string): boolean {
  return getWorkoutAdjustments(state, workoutId).some(({ kind }) => kind !== 'intensity');
}

/** The workout as it was generated, with its current date and status. */
export function getOriginalWorkout(state: PlanState, workout: Workout): Workout {
  const original = getEasings(state.adjustments, workout.id)[0]?.original ?? workout;
  const { date, status, skipReason } = workout;
  return { ...original, date, status, skipReason, intensityFactor: 1 };
}

export function stepIntensityFactor(factor: number, direction: 'down' | 'up'): number {
  const { step, min, max } = INTENSITY_HUNDREDTHS;
  return clampValue(Math.round(factor * 100) + (direction === 'up' ? step : -step), min, max) / 100;
}

/** A run/walk is run by effort, so it has no paces to slow. */
function slowPaces(workout: Workout, paceRatio: number): Workout {
  if (isEffortBased(workout)) return workout;
  const segments = workout.segments.map((segment) => ({
    ...segment,
    // From WALK_PACE_MIN_SEC on, the segment would be read as a walk.
    paceMinSec: Math.min(Math.round(segment.paceMinSec * paceRatio), WALK_PACE_MIN_SEC - 1),
    paceMaxSec: Math.round(segment.paceMaxSec * paceRatio),
  }));
  return { ...workout, segments };
}

/** Easings never compound: the lowest volume and the slowest pace apply. */
function applyEasings(original: Workout, easings: readonly Easing[]): Workout {
  const volumeRatio = Math.min(...easings.map((easing) => easing.volumeRatio));
  const paceRatio = Math.max(...easings.map((easing) => easing.paceRatio ?? 1));
  return slowPaces(createEasyVersion(original, volumeRatio), paceRatio);
}

/** Derives the workout from its original and the adjustments in force, so it is idempotent. */
export function getAdjustedWorkout(state: PlanState, workout: Workout): Workout {
  const adjustments = getWorkoutAdjustments(state, workout.id);
  const original = getOriginalWorkout(state, workout);
  const easings = getEasings(adjustments, workout.id);
  if (easings.length > 0) return applyEasings(original, easings);
  const intensityFactor = adjustments
    .filter((adjustment) => adjustment.kind === 'intensity')
    .reduce((factor, { direction }) => stepIntensityFactor(factor, direction), 1);
  return { ...original, intensityFactor };
}

function serializeTargets(workout: Workout): string {
  return JSON.stringify([
    workout.type,
    workout.intensityFactor,
    workout.segments.map(({ durationS, distanceM, repeat, paceMaxSec }) => [
      durationS,
      distanceM,
      repeat,
      paceMaxSec,
    ]),
  ]);
}

/** Done and past workouts keep their targets, because their status depends on them. */
export function getAdjustableWorkouts(state: PlanState): Workout[] {
  return state.progress
    .filter(({ workout, status }) => status !== 'done' && workout.date >= state.today)
    .map(({ workout }) => workout);
}

/** A pause that has not ended is changed on its own screen, because it also skips workouts. */
export function canUndoAdjustment(state: PlanState, adjustment: WorkoutAdjustment): boolean {
  if (adjustment.kind === 'pause' && adjustment.endDate >= state.today) return false;
  return getAdjustableWorkouts(state).some((workout) => isAppliedTo(adjustment, workout.id));
}

/** New versions of the upcoming workouts whose stored targets disagree with the adjustments. */
export function getWorkoutUpdates(state: PlanState): Workout[] {
  return getAdjustableWorkouts(state).flatMap((workout) => {
    const adjusted = getAdjustedWorkout(state, workout);
    return serializeTargets(adjusted) === serializeTargets(workout) ? [] : [adjusted];
  });
}
