import { clampValue, sumBy } from '@/lib/domain/math';
import type { HardWorkoutOutline, Segment } from '@/types/plan';

import { countAllowedRepeats, createHardWorkout } from './hard-workout';
import { getMinWorkoutM, type PlanContext, type PlannedWorkout } from './plan-context';
import { createRunWalkSegments, createWalkSegments } from './run-walk';
import { getTotalDistanceM } from './segments';
import { getVolumeM } from './weeks';
import {
  createDistanceSegment,
  FINE_STEP_M,
  getDistanceAtPaceM,
  roundDown,
  type WorkoutSize,
} from './workout-sizes';

/** A training day other than the long run's. */
export interface WorkoutSlot {
  weekday: number;
  /** Its share of the distance, relative to the other slots. */
  weight: number;
  isWalk: boolean;
  hardWorkout: HardWorkoutOutline | undefined;
}

export interface SupportingBudget {
  week: number;
  /** For all the slots together. */
  totalM: number;
  maxWorkoutM: number;
  longRunM: number;
  /** Easy runs that are long enough are multiples of this distance. */
  easyStepM: number;
}

/** A hard workout gets at least this much time when the week has room. */
const PREFERRED_HARD_WORKOUT_S = 1080;
const MIN_STEPS_PER_EASY_RUN = 8;

function createEasySegments(
  context: PlanContext,
  slot: WorkoutSlot,
  size: WorkoutSize,
  week: number,
): Segment[] {
  if (slot.isWalk) return createWalkSegments(size);
  return context.isRunWalk
    ? createRunWalkSegments(week, size, context.paces.easy, 60)
    : [createDistanceSegment('run', roundDown(size.maxDistanceM, FINE_STEP_M), context.paces.easy)];
}

/** The multiple of `stepM` nearest to `targetM` that is within `availableM`. */
function roundEasyRun(targetM: number, availableM: number, stepM: number): number {
  if (targetM < MIN_STEPS_PER_EASY_RUN * stepM) return targetM;
  return roundDown(Math.min(targetM + stepM / 2, availableM), stepM);
}

/** Fills the slots one at a time, so that what one leaves unused goes to the next. */
function fillSlots(
  context: PlanContext,
  slots: readonly WorkoutSlot[],
  budget: SupportingBudget,
  weekVolumeM: number,
): PlannedWorkout[] {
  const minM = getMinWorkoutM(context, budget.week);
  const maxM = Math.min(budget.maxWorkoutM, context.maxSessionM);
  const maxDurationS = context.profile.sessionMinutes * 60;
  const preferredHardM = Math.min(
    maxM,
    getDistanceAtPaceM(PREFERRED_HARD_WORKOUT_S, context.paces.easy),
  );
  let remainingM = budget.totalM;

  return slots.map((slot, index) => {
    const openSlots = slots.slice(index);
    const shareM = (remainingM * slot.weight) / sumBy(openSlots, ({ weight }) => weight);
    const reservedM = sumBy(openSlots.slice(1), ({ hardWorkout }) =>
      hardWorkout && !slot.hardWorkout ? Math.max(minM, preferredHardM) : minM,
    );
    const availableM = remainingM - reservedM;
    const createSize = (distanceM: number): WorkoutSize => ({
      maxDistanceM: clampValue(Math.min(distanceM, availableM), minM, Math.max(minM, maxM)),
      maxDurationS,
    });
    const hardSize = createSize(Math.max(shareM, preferredHardM));
    const easySize = createSize(roundEasyRun(shareM, availableM, budget.easyStepM));
    const workout = (slot.hardWorkout &&
      createHardWorkout(context, slot.hardWorkout, hardSize, weekVolumeM)) ?? {
      type: 'easy',
      paceZone: null,
      isRace: false,
      segments: createEasySegments(context, slot, easySize, budget.week),
    };
    remainingM -= getTotalDistanceM(workout.segments);
    return { ...workout, weekday: slot.weekday };
  });
}

function exceedsWorkLimit({ paceZone, segments }: PlannedWorkout, weekVolumeM: number): boolean {
  const work = segments.find(({ kind }) => kind === 'run');
  return !!paceZone && !!work && work.repeat > countAllowedRepeats(work, paceZone, weekVolumeM);
}

/** Every workout of the week but the long run. */
export function createSupportingWorkouts(
  context: PlanContext,
  slots: readonly WorkoutSlot[],
  budget: SupportingBudget,
): PlannedWorkout[] {
  // Large slots go first, since a limit can cut them short. Hard workouts go last, since their
  // warm-up and cool-down can absorb what the rounded easy runs leave.
  const orderedSlots = [...slots].sort(
    (a, b) => Number(!!a.hardWorkout) - Number(!!b.hardWorkout) || b.weight - a.weight,
  );
  // The repeats depend on the week's volume, which is known only once the slots are filled.
  const fillWithinWorkLimit = (assumedVolumeM: number): PlannedWorkout[] => {
    const workouts = fillSlots(context, orderedSlots, budget, assumedVolumeM);
    const volumeM = budget.longRunM + getVolumeM(workouts);
    return workouts.some((workout) => exceedsWorkLimit(workout, volumeM))
      ? fillWithinWorkLimit(volumeM)
      : workouts;
  };
  return fillWithinWorkLimit(budget.longRunM + budget.totalM);
}
