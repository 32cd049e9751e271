import { clampValue, sumBy } from '@/lib/domain/math';
import type { Segment } from '@/types/plan';

import { countAllowedRepeats, createHardWorkout, type HardWorkoutRequest } from './hard-workout';
import { getMinWorkoutM, type PlanContext, type PlannedWorkout } from './plan-context';
import { createRunWalkSegments, createWalkSegments } from './run-walk';
import { getTotalDistanceM } from './segments';
import { getVolumeM } from './weeks';
import {
  createDistanceSegment,
  FINE_STEP_M,
  getDistanceAtPaceM,
  ROUND_STEP_M,
  roundDown,
  type WorkoutSize,
} from './workout-sizes';

/** A training day other than the long run's. */
export interface WorkoutSlot {
  weekday: number;
  /** Its share of the distance, relative to the other slots. */
  weight: number;
  isWalk: boolean;
  hardWorkout?: HardWorkoutRequest;
}

export interface SupportingBudget {
  week: number;
  /** For all the slots together. */
  totalM: number;
  maxWorkoutM: number;
  /** What the long run adds to the volume that limits the repeats. */
  longRunM: number;
  /** Gives up round distances and short workouts where they would cost volume. */
  isVolumeMaximized: boolean;
}

/** A hard workout gets at least this much time when the week has room. */
const PREFERRED_HARD_WORKOUT_S = 1080;
/** Shorter easy runs are neither rounded to `ROUND_STEP_M` nor shortened for recovery. */
const MIN_ROUNDED_RUN_M = 4000;
/** From this average workout distance, the easy runs can take what a hard workout leaves. */
const HIGH_VOLUME_WORKOUT_M = 6000;
/** Rounding and slow recoveries keep a workout a little under its maximum distance. */
const EXPECTED_FILL_RATIO = 0.92;
const MAX_WARMUP_AND_COOLDOWN_S = 1800;

function createEasySegments(
  context: PlanContext,
  slot: WorkoutSlot,
  size: WorkoutSize,
  week: number,
): Segment[] {
  if (slot.isWalk) return createWalkSegments(size);
  if (context.isRunWalk) return createRunWalkSegments(context, week, size, 60);
  const distanceM = Math.max(
    roundDown(size.maxDistanceM, FINE_STEP_M),
    getMinWorkoutM(context, week),
  );
  return [createDistanceSegment('run', distanceM, context.paces.easy)];
}

/** A round distance. A light slot stays the shortest even when every slot reaches `maxM`. */
function roundEasyRun(
  slot: WorkoutSlot,
  targetM: number,
  maxM: number,
  availableM: number,
): number {
  if (targetM < MIN_ROUNDED_RUN_M) return targetM;
  const slotMaxM = Math.max(MIN_ROUNDED_RUN_M, maxM * Math.min(1, slot.weight));
  return roundDown(Math.min(targetM + ROUND_STEP_M / 2, slotMaxM, availableM), ROUND_STEP_M);
}

function isHighVolume(slots: readonly WorkoutSlot[], budget: SupportingBudget): boolean {
  const easyWeight = sumBy(slots, ({ hardWorkout, weight }) => (hardWorkout ? 0 : weight));
  const isLarge = budget.totalM >= slots.length * HIGH_VOLUME_WORKOUT_M;
  // A single recovery run must stay short, so it cannot take what a hard workout leaves.
  return !budget.isVolumeMaximized && isLarge && easyWeight >= 1;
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
  const maxEasyTimeS = isHighVolume(slots, budget) ? MAX_WARMUP_AND_COOLDOWN_S : Infinity;
  let remainingM = budget.totalM;

  return slots.map((slot, index) => {
    const openSlots = slots.slice(index);
    // A slot takes more than its weight when the later ones could not hold the rest.
    const shareM = Math.max(
      (remainingM * slot.weight) / sumBy(openSlots, ({ weight }) => weight),
      remainingM - (openSlots.length - 1) * maxM * EXPECTED_FILL_RATIO,
    );
    const reservedM = sumBy(openSlots.slice(1), ({ hardWorkout }) =>
      hardWorkout && !slot.hardWorkout ? Math.max(minM, preferredHardM) : minM,
    );
    const availableM = remainingM - reservedM;
    const createSize = (distanceM: number): WorkoutSize => ({
      maxDistanceM: clampValue(Math.min(distanceM, availableM), minM, Math.max(minM, maxM)),
      maxDurationS,
    });
    const hardSize = { ...createSize(Math.max(shareM, preferredHardM)), maxEasyTimeS };
    const easySize = createSize(
      budget.isVolumeMaximized ? shareM : roundEasyRun(slot, shareM, maxM, availableM),
    );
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
  // Large slots go first, since a limit can cut them short. At a low volume hard workouts go last,
  // so that their warm-up and cool-down absorb what the rounded easy runs leave.
  const hardSlots = slots.filter(({ hardWorkout }) => hardWorkout);
  const easySlots = slots
    .filter(({ hardWorkout }) => !hardWorkout)
    .sort((a, b) => b.weight - a.weight);
  const orderedSlots = isHighVolume(slots, budget)
    ? [...hardSlots, ...easySlots]
    : [...easySlots, ...hardSlots];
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
