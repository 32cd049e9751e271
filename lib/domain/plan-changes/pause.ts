import { getActiveAdjustments, getOriginalWorkout } from '@/lib/domain/adaptation/adjustment-log';
import { addDays, countDaysBetween } from '@/lib/domain/calendar';
import { getTotalDistanceM, isHardWorkout } from '@/lib/domain/plan/segments';
import type { Easing, Pause } from '@/types/adaptation';
import type { Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

import { isPlanFinished, type PlanState } from './plan-state';

/** From this many days off, fitness has dropped enough to need a reduced return. */
const LONG_BREAK_DAY_COUNT = 6;
const DEFAULT_PAUSE_DAY_COUNT = 3;
const MAX_PAUSE_DAY_COUNT = 28;
const RETURN_VOLUME_RATIOS = { firstHalf: 0.5, secondHalf: 0.75 };
const MAX_LONGEST_RUN_GROWTH = 1.1;

export type PausePeriod = Pick<Pause, 'startDate' | 'endDate'>;

export function countPauseDays({ startDate, endDate }: PausePeriod): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isLongBreak(period: PausePeriod): boolean {
  return countPauseDays(period) >= LONG_BREAK_DAY_COUNT;
}

function isInPeriod(period: PausePeriod, date: CalendarDate): boolean {
  return date >= period.startDate && date <= period.endDate;
}

function getPauses(state: PlanState): Pause[] {
  return getActiveAdjustments(state.adjustments).filter(
    (adjustment) => adjustment.kind === 'pause',
  );
}

export function findPauseOn(state: PlanState, date: CalendarDate): Pause | undefined {
  return getPauses(state).find((pause) => isInPeriod(pause, date));
}

/** The pause that is under way or still to come. A plan has at most one. */
export function findOpenPause(state: PlanState): Pause | undefined {
  return getPauses(state).find((pause) => pause.endDate >= state.today);
}

/** A pause lies inside the plan, after any earlier pause and before the plan's last workout. */
export function isValidPause(state: PlanState, period: PausePeriod): boolean {
  const lastWorkoutDate = state.progress.at(-1)?.workout.date ?? state.plan.startDate;
  const dayCount = countPauseDays(period);
  return (
    dayCount >= 1 &&
    dayCount <= MAX_PAUSE_DAY_COUNT &&
    period.startDate >= state.plan.startDate &&
    period.endDate < lastWorkoutDate &&
    getPauses(state).every(({ endDate }) => endDate >= state.today || endDate < period.startDate)
  );
}

/** A few days from today, or as many as fit. Null when the plan cannot be paused any more. */
export function getDefaultPausePeriod(state: PlanState): PausePeriod | null {
  if (isPlanFinished(state)) return null;
  const startDate = state.today > state.plan.startDate ? state.today : state.plan.startDate;
  for (let dayCount = DEFAULT_PAUSE_DAY_COUNT; dayCount >= 1; dayCount -= 1) {
    const period = { startDate, endDate: addDays(startDate, dayCount - 1) };
    if (isValidPause(state, period)) return period;
  }
  return null;
}

export function canPausePlan(state: PlanState): boolean {
  return getDefaultPausePeriod(state) !== null;
}

/** The return lasts as many days as the break. */
function getReturnVolumeRatio(period: PausePeriod, date: CalendarDate): number {
  const elapsedRatio = countDaysBetween(period.endDate, date) / countPauseDays(period);
  if (elapsedRatio > 1) return 1;
  return elapsedRatio <= 0.5 ? RETURN_VOLUME_RATIOS.firstHalf : RETURN_VOLUME_RATIOS.secondHalf;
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
    const volumeRatio = Math.min(getReturnVolumeRatio(period, original.date), growthRatio);
    if (volumeRatio < 1) easings.push({ original, volumeRatio });
    longestM = Math.max(longestM, distanceM * volumeRatio);
  }
  return easings;
}

function getReturnEasings(state: PlanState, period: PausePeriod): Easing[] {
  const workouts = state.progress
    .filter(({ status, workout }) => status === 'planned' && workout.date > period.endDate)
    .filter(({ workout }) => !workout.isRace)
    .map(({ workout }) => getOriginalWorkout(state, workout));
  if (isLongBreak(period)) {
    return getLongBreakEasings(state, period, workouts);
  }
  const [first] = workouts;
  return first && isHardWorkout(first) ? [{ original: first, volumeRatio: 1 }] : [];
}

/** `state` with the workouts that `pause` skipped planned again, for replacing or removing it. */
export function withoutPause(state: PlanState, pause: Pause): PlanState {
  const progress = state.progress.map((item) => {
    if (item.status !== 'skipped' || !pause.skippedWorkoutIds.includes(item.workout.id)) {
      return item;
    }
    const workout = { ...item.workout, status: 'planned' as const, skipReason: null };
    const status = workout.date < state.today ? ('missed' as const) : workout.status;
    return { ...item, workout, status };
  });
  return { ...state, progress };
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
  return { skippedWorkoutIds, easings: getReturnEasings(state, period) };
}

/** The days since the last run or pause, when they are a long break that holds a workout. */
export function findAbsence(state: PlanState): PausePeriod | null {
  const activityDates = [
    addDays(state.plan.startDate, -1),
    ...state.runs.map((run) => run.date),
    ...getPauses(state)
      .filter((pause) => pause.startDate <= state.today)
      .map((pause) => pause.endDate),
  ];
  const lastActivityDate = activityDates.reduce((a, b) => (a > b ? a : b));
  const period = { startDate: addDays(lastActivityDate, 1), endDate: addDays(state.today, -1) };
  const hasUnrunWorkout = state.progress.some(
    ({ status, workout }) => status !== 'done' && isInPeriod(period, workout.date),
  );
  return hasUnrunWorkout && isLongBreak(period) ? period : null;
}
