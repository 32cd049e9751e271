import { getOriginalWorkout } from '@/lib/domain/adaptation/adjustment-log';
import { addDays, countDaysBetween } from '@/lib/domain/calendar';
import { getTotalDistanceM, isHardWorkout } from '@/lib/domain/plan/segments';
import type { Easing, Pause } from '@/types/adaptation';
import type { Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

import {
  countPauseDays,
  findPauseOn,
  getLaterDate,
  getPauses,
  isInPeriod,
  type PausePeriod,
} from './pause';
import { getUpcomingWorkouts, type PlanState } from './plan-state';

/** From this many days off, fitness has dropped enough to need a reduced return. */
const LONG_BREAK_DAY_COUNT = 6;
const RETURN_VOLUME_RATIOS = { firstHalf: 0.5, secondHalf: 0.75 };
/** Daniels' VDOT loss, from about 1% after a week off to 7% after four, applied to the pace. */
const RETURN_SLOWDOWN = { perDay: 0.003, max: 0.07 };
const SHORT_BREAK_LONG_RUN_RATIO = 0.75;
const MAX_LONGEST_RUN_GROWTH = 1.1;

export function isLongBreak(period: PausePeriod): boolean {
  return countPauseDays(period) >= LONG_BREAK_DAY_COUNT;
}

/** The last of `dates`, or the eve of the plan when that is later. */
function getLastDate(state: PlanState, dates: readonly CalendarDate[]): CalendarDate {
  return dates.reduce(getLaterDate, addDays(state.plan.startDate, -1));
}

/** `period`, extended back over the missed and skipped workouts that lead into it with no run. */
export function getBreakPeriod(state: PlanState, period: PausePeriod): PausePeriod {
  const trainingDates = [...state.runs, ...getUpcomingWorkouts(state)]
    .map(({ date }) => date)
    .filter((date) => date < period.startDate);
  const gap = {
    startDate: addDays(getLastDate(state, trainingDates), 1),
    endDate: period.startDate,
  };
  const firstUnrun = state.progress.find(
    ({ status, workout }) => status !== 'done' && isInPeriod(gap, workout.date),
  );
  return { startDate: firstUnrun?.workout.date ?? period.startDate, endDate: period.endDate };
}

/** The return lasts as many days as the break. */
function getReturnVolumeRatio(period: PausePeriod, date: CalendarDate): number {
  const elapsedRatio = countDaysBetween(period.endDate, date) / countPauseDays(period);
  if (elapsedRatio > 1) return 1;
  return elapsedRatio <= 0.5 ? RETURN_VOLUME_RATIOS.firstHalf : RETURN_VOLUME_RATIOS.secondHalf;
}

function getReturnPaceRatio(period: PausePeriod): number {
  const detrainingDayCount = countPauseDays(period) - LONG_BREAK_DAY_COUNT + 1;
  return 1 + Math.min(RETURN_SLOWDOWN.max, RETURN_SLOWDOWN.perDay * detrainingDayCount);
}

/** After the return, long runs still grow by at most 10% over the longest earlier workout. */
function getLongBreakEasings(state: PlanState, period: PausePeriod, workouts: Workout[]): Easing[] {
  const earlierDistancesM = state.progress
    .filter(({ status }) => status === 'done' || status === 'planned')
    .filter(({ workout }) => workout.date < period.startDate)
    .map(({ workout }) => getTotalDistanceM(workout.segments));
  let longestM = Math.max(0, ...earlierDistancesM);
  const easings: Easing[] = [];
  for (const original of workouts) {
    const distanceM = getTotalDistanceM(original.segments);
    const isCapped = original.type === 'long' && longestM > 0;
    const growthRatio = isCapped ? (longestM * MAX_LONGEST_RUN_GROWTH) / distanceM : 1;
    const returnRatio = getReturnVolumeRatio(period, original.date);
    const volumeRatio = Math.min(returnRatio, growthRatio);
    const paceRatio = returnRatio < 1 ? getReturnPaceRatio(period) : 1;
    if (volumeRatio < 1) easings.push({ original, volumeRatio, paceRatio });
    longestM = Math.max(longestM, distanceM * volumeRatio);
  }
  return easings;
}

function getReturnEasings(state: PlanState, period: PausePeriod): Easing[] {
  const workouts = getUpcomingWorkouts(state)
    .filter((workout) => workout.date > period.endDate && !workout.isRace)
    .map((workout) => getOriginalWorkout(state, workout));
  if (isLongBreak(period)) return getLongBreakEasings(state, period, workouts);
  const [first] = workouts;
  if (first?.type === 'long') return [{ original: first, volumeRatio: SHORT_BREAK_LONG_RUN_RATIO }];
  return first && isHardWorkout(first) ? [{ original: first, volumeRatio: 1 }] : [];
}

/** What a pause over `period` does: nothing is made up, and the plan's end date stays. */
export function getPauseEffects(
  state: PlanState,
  period: PausePeriod,
): Pick<Pause, 'skippedWorkoutIds' | 'easings'> {
  const skippedWorkoutIds = state.progress
    .filter(({ status }) => status === 'planned' || status === 'missed')
    .filter(({ workout }) => isInPeriod(period, workout.date))
    .map(({ workout }) => workout.id);
  return { skippedWorkoutIds, easings: getReturnEasings(state, getBreakPeriod(state, period)) };
}

/**
 * The days since the last run or long pause, when they are a long break with an unrun workout that
 * no pause covers. A short pause does not restart the count, because it has no reduced return.
 */
export function findAbsence(state: PlanState): PausePeriod | null {
  const longPauses = getPauses(state).filter(
    (pause) => pause.startDate <= state.today && isLongBreak(getBreakPeriod(state, pause)),
  );
  const lastDate = getLastDate(state, [
    ...state.runs.map((run) => run.date),
    ...longPauses.map((pause) => pause.endDate),
  ]);
  const period = { startDate: addDays(lastDate, 1), endDate: addDays(state.today, -1) };
  const hasUnrunWorkout = state.progress.some(
    ({ status, workout: { date } }) =>
      status !== 'done' && isInPeriod(period, date) && !findPauseOn(state, date),
  );
  return hasUnrunWorkout && isLongBreak(period) ? period : null;
}
