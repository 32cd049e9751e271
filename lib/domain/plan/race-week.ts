import { DAYS_PER_WEEK, getWeekday } from '@/lib/domain/calendar';
import type { Readiness, WeekOutline } from '@/types/plan';
import type { Goal } from '@/types/profile';

import type { HardWorkoutRequest } from './hard-workout';
import { hasPaceRelatedInjury } from './health-conditions';
import type { PlanContext, PlannedWorkout } from './plan-context';
import {
  getMaxHardWorkoutCount,
  LONGEST_RUN_WINDOW_WEEKS,
  MAX_GROWTH_RATIO,
  MAX_RUN_WALK_DAYS,
  MIN_DAYS_FROM_HARD_TO_RACE,
} from './plan-limits';
import { createRaceSegments } from './race-segments';
import { getTotalDistanceM } from './segments';
import { createSupportingWorkouts, type WorkoutSlot } from './supporting-workouts';
import { countDaysAfter } from './training-days';
import { createLongRun, WALK_WEIGHT, type WeekRequest } from './training-week';
import { roundLongRun } from './week-targets';
import { getLongestDistanceM, getVolumeM } from './weeks';

/** The workouts before the race, relative to the peak week. */
const TAPER_RATIO = 0.5;
/** The same workouts, relative to those of the previous week. */
const SUPPORTING_TAPER_RATIOS: Record<Goal, number> = {
  '5k': 0.65,
  '10k': 0.65,
  half: 0.55,
  marathon: 0.45,
};
/** In a plan with no race, relative to the longest run. */
const FINAL_LONG_RUN_RATIO = 0.8;
/** Of the week's other workouts. Counted in full, a long race would allow too many repeats. */
const MAX_COUNTED_RACE_RATIO = 1.5;
const PREFERRED_DAYS_FROM_HARD_TO_RACE = 4;
/** Within this many days of the race, a run is only a short shake-out. */
const SHAKE_OUT_DAY_COUNT = 2;
const SHAKE_OUT_WEIGHT = 0.6;
const HARD_WORKOUT_WEIGHT = 1.5;

const RACE_PACE_REPEATS: Record<Goal, Omit<HardWorkoutRequest, 'type' | 'paceZone'>> = {
  '5k': { repeatCount: 5, workInterval: '400m', recoveryS: 90 },
  '10k': { repeatCount: 3, workInterval: '800m', recoveryS: 120 },
  half: { repeatCount: 3, workInterval: '1000m', recoveryS: 90 },
  marathon: { repeatCount: 4, workInterval: '1000m', recoveryS: 90 },
};

/** A runner who will run the whole race rehearses its pace in place of the outline's workout. */
function chooseHardWorkout(
  { profile }: PlanContext,
  outline: WeekOutline,
  readiness: Readiness,
): HardWorkoutRequest | undefined {
  return readiness === 'ready' && !hasPaceRelatedInjury(profile)
    ? { type: 'intervals', paceZone: 'race', ...RACE_PACE_REPEATS[profile.goal] }
    : outline.hardWorkouts[0];
}

/** The day nearest to four days before the race that does not follow a demanding workout. */
function findHardDay(
  weekdays: readonly number[],
  raceDay: number,
  previousWeek: readonly PlannedWorkout[],
): number | undefined {
  const followsDemandingDay = (weekday: number): boolean =>
    previousWeek.some(
      (workout) => workout.type !== 'easy' && (workout.weekday + 1) % DAYS_PER_WEEK === weekday,
    );
  const getDeviation = (weekday: number): number =>
    Math.abs(countDaysAfter(weekday, raceDay) - PREFERRED_DAYS_FROM_HARD_TO_RACE);
  return weekdays
    .filter((weekday) => countDaysAfter(weekday, raceDay) >= MIN_DAYS_FROM_HARD_TO_RACE)
    .filter((weekday) => weekday !== weekdays[0] || !followsDemandingDay(weekday))
    .sort((a, b) => getDeviation(a) - getDeviation(b))[0];
}

function createSlots(
  context: PlanContext,
  { week, outline, weekdays }: WeekRequest,
  raceDay: number,
  previousWeek: readonly PlannedWorkout[],
  readiness: Readiness,
): WorkoutSlot[] {
  // The race replaces the week's last training day, even when it falls on a later date.
  const days = weekdays.slice(0, -1);
  const allowsHardWorkout = getMaxHardWorkoutCount(context.profile, week) > 0;
  const hardDay = allowsHardWorkout ? findHardDay(days, raceDay, previousWeek) : undefined;
  const runWalkDays = days
    .filter((day) => !context.days.walkDays.includes(day) && countDaysAfter(day, raceDay) > 1)
    .slice(0, MAX_RUN_WALK_DAYS - 1);
  return days.map((weekday) => {
    if (weekday === hardDay) {
      const hardWorkout = chooseHardWorkout(context, outline, readiness);
      return { weekday, isWalk: false, weight: HARD_WORKOUT_WEIGHT, hardWorkout };
    }
    const isWalk = context.isRunWalk && !runWalkDays.includes(weekday);
    const runWeight =
      countDaysAfter(weekday, raceDay) <= SHAKE_OUT_DAY_COUNT ? SHAKE_OUT_WEIGHT : 1;
    return { weekday, isWalk, weight: isWalk ? WALK_WEIGHT : runWeight };
  });
}

/** The race, or a shorter long run when the runner will not be ready for it. */
function createFinalWorkout(
  context: PlanContext,
  { week, weekdays }: WeekRequest,
  previousWeeks: readonly PlannedWorkout[][],
  readiness: Readiness,
): PlannedWorkout {
  const lastTrainingDay = weekdays.at(-1) ?? context.days.longRunDay;
  if (readiness === 'notReady') {
    const longestM = getLongestDistanceM(previousWeeks.slice(-LONGEST_RUN_WINDOW_WEEKS).flat());
    const distanceM = roundLongRun(longestM * FINAL_LONG_RUN_RATIO);
    return createLongRun(context, week, lastTrainingDay, distanceM);
  }
  const { raceDate } = context.profile;
  return {
    weekday: raceDate === null ? lastTrainingDay : getWeekday(raceDate),
    type: 'long',
    paceZone: null,
    isRace: true,
    segments: createRaceSegments(context, readiness),
  };
}

/** Week 8: less distance at the same frequency and intensity, and then the race. */
export function createRaceWeek(
  context: PlanContext,
  request: WeekRequest,
  previousWeeks: readonly PlannedWorkout[][],
  readiness: Readiness,
): PlannedWorkout[] {
  const previousWeek = previousWeeks.at(-1) ?? [];
  const previousSupporting = previousWeek.filter(({ type }) => type !== 'long');
  const finalWorkout = createFinalWorkout(context, request, previousWeeks, readiness);
  const longRunM = getTotalDistanceM(finalWorkout.segments);
  const slots = createSlots(context, request, finalWorkout.weekday, previousWeek, readiness);
  const totalM = Math.min(
    TAPER_RATIO * Math.max(...previousWeeks.map(getVolumeM)),
    SUPPORTING_TAPER_RATIOS[context.profile.goal] * getVolumeM(previousSupporting),
    MAX_GROWTH_RATIO * getVolumeM(previousWeek) - longRunM,
  );
  const supporting = createSupportingWorkouts(context, slots, {
    week: request.week,
    totalM,
    maxWorkoutM: getLongestDistanceM(previousSupporting),
    longRunM: Math.min(longRunM, MAX_COUNTED_RACE_RATIO * totalM),
    isVolumeMaximized: request.isVolumeMaximized,
  });
  return [...supporting, finalWorkout];
}
