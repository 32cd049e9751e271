import type { WeekOutline } from '@/types/plan';

import { getMinWorkoutM, type PlanContext, type PlannedWorkout } from './plan-context';
import {
  getMaxHardWorkoutCount,
  getMaxLongRunDurationS,
  getMaxLongRunShare,
  hasLongRun,
} from './plan-limits';
import { createRunWalkSegments } from './run-walk';
import { getTotalDistanceM } from './segments';
import { createSupportingWorkouts, type WorkoutSlot } from './supporting-workouts';
import { countDaysAfter, getWeekdayGap } from './training-days';
import type { WeekTargets } from './week-targets';
import { getVolumeM } from './weeks';
import { createDistanceSegment, FINE_STEP_M, roundDown } from './workout-sizes';

export interface WeekRequest {
  week: number;
  outline: WeekOutline;
  /** The preferred weekdays, in the order in which they fall in a plan week. */
  weekdays: readonly number[];
  isVolumeMaximized: boolean;
}

export const WALK_WEIGHT = 0.7;
const EASY_SIZE_WEIGHT_STEP = 0.15;
const RECOVERY_RUN_WEIGHT = 0.75;
const MAX_SUPPORTING_TO_LONG_RUN_RATIO = { continuous: 0.93, runWalk: 1 };
/** Whole minutes would cost a short run/walk too much of its weekly growth. */
const LONG_RUN_WALK_STEP_S = 30;

export function createLongRun(
  context: PlanContext,
  week: number,
  weekday: number,
  maxDistanceM: number,
): PlannedWorkout {
  const { profile, isRunWalk, paces } = context;
  const isLong = hasLongRun(profile, week);
  const maxDurationS = isLong ? getMaxLongRunDurationS(profile) : profile.sessionMinutes * 60;
  const segments = isRunWalk
    ? createRunWalkSegments(context, week, { maxDistanceM, maxDurationS }, LONG_RUN_WALK_STEP_S)
    : [createDistanceSegment('run', roundDown(maxDistanceM, FINE_STEP_M), paces.easy)];
  return { weekday, type: isLong ? 'long' : 'easy', paceZone: null, isRace: false, segments };
}

function createSlots(
  context: PlanContext,
  { week, outline, weekdays }: WeekRequest,
): WorkoutSlot[] {
  const { longRunDay, hardDays, walkDays } = context.days;
  const hardWorkouts = outline.hardWorkouts.slice(0, getMaxHardWorkoutCount(context.profile, week));
  const sizes = context.isRunWalk ? [] : outline.easyRunSizes;
  const usedHardDays = hardDays.slice(0, hardWorkouts.length);
  const isRecoveryDay = (weekday: number): boolean =>
    getWeekdayGap(weekday, [longRunDay]) === 1 ||
    usedHardDays.some((hardDay) => countDaysAfter(hardDay, weekday) === 1);
  let easyRunIndex = 0;
  return weekdays
    .filter((weekday) => weekday !== longRunDay)
    .map((weekday) => {
      const hardWorkout = hardWorkouts[hardDays.indexOf(weekday)];
      const isWalk = walkDays.includes(weekday);
      if (hardWorkout || isWalk) {
        return { weekday, hardWorkout, isWalk, weight: isWalk ? WALK_WEIGHT : 1 };
      }
      const size = sizes[easyRunIndex % sizes.length] ?? 2;
      easyRunIndex += 1;
      const weight =
        !context.isRunWalk && isRecoveryDay(weekday)
          ? RECOVERY_RUN_WEIGHT
          : 1 + (size - 2) * EASY_SIZE_WEIGHT_STEP;
      return { weekday, hardWorkout, isWalk, weight };
    });
}

/** One of weeks 1 to 7. */
export function createTrainingWeek(
  context: PlanContext,
  request: WeekRequest,
  targets: WeekTargets,
): PlannedWorkout[] {
  const { week, isVolumeMaximized } = request;
  const slots = createSlots(context, request);
  const maxShare = getMaxLongRunShare(context.profile);
  const maxDistanceM = Math.min(
    targets.longRunM,
    targets.volumeM * maxShare,
    targets.volumeM - slots.length * getMinWorkoutM(context, week),
  );
  const longRun = createLongRun(context, week, context.days.longRunDay, maxDistanceM);
  const longRunM = getTotalDistanceM(longRun.segments);
  const supporting = createSupportingWorkouts(context, slots, {
    week,
    totalM: targets.volumeM - longRunM,
    maxWorkoutM:
      longRunM * MAX_SUPPORTING_TO_LONG_RUN_RATIO[context.isRunWalk ? 'runWalk' : 'continuous'],
    longRunM,
    isVolumeMaximized,
  });
  // Limits and rounding can shrink the other workouts until the long run is too large a share.
  return longRunM <= maxShare * (longRunM + getVolumeM(supporting))
    ? [...supporting, longRun]
    : createTrainingWeek(context, request, { ...targets, longRunM: longRunM - FINE_STEP_M });
}
