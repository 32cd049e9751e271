import { getActiveAdjustments } from '@/lib/domain/adaptation/adjustment-log';
import { addDays, countDaysBetween } from '@/lib/domain/calendar';
import type { Pause } from '@/types/adaptation';
import type { CalendarDate } from '@/types/primitives';

import { isPlanFinished, type PlanState } from './plan-state';

const DEFAULT_PAUSE_DAY_COUNT = 3;
const MAX_PAUSE_DAY_COUNT = 28;

export type PausePeriod = Pick<Pause, 'startDate' | 'endDate'>;

export function getLaterDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a > b ? a : b;
}

export function countPauseDays({ startDate, endDate }: PausePeriod): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isInPeriod(period: PausePeriod, date: CalendarDate): boolean {
  return date >= period.startDate && date <= period.endDate;
}

export function getPauses(state: PlanState): Pause[] {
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

/** A pause lies inside the plan, after any pause that has ended and before the last workout. */
function getPausablePeriod(state: PlanState): PausePeriod {
  const startDate = getPauses(state)
    .filter(({ endDate }) => endDate < state.today)
    .map(({ endDate }) => addDays(endDate, 1))
    .reduce(getLaterDate, state.plan.startDate);
  const lastWorkoutDate = state.progress.at(-1)?.workout.date ?? state.plan.startDate;
  return { startDate, endDate: addDays(lastWorkoutDate, -1) };
}

function limitDayCount({ startDate, endDate }: PausePeriod, maxDayCount: number): PausePeriod {
  const maxEndDate = addDays(startDate, maxDayCount - 1);
  return { startDate, endDate: endDate < maxEndDate ? endDate : maxEndDate };
}

/** The dates to which `boundary` of `period` can be set. */
export function getSelectablePeriod(
  state: PlanState,
  period: PausePeriod,
  boundary: keyof PausePeriod,
): PausePeriod {
  const pausablePeriod = getPausablePeriod(state);
  return boundary === 'startDate'
    ? pausablePeriod
    : limitDayCount({ ...pausablePeriod, startDate: period.startDate }, MAX_PAUSE_DAY_COUNT);
}

/** A new start moves the end only as far as needed to keep 1 to MAX_PAUSE_DAY_COUNT days. */
export function setPeriodBoundary(
  period: PausePeriod,
  boundary: keyof PausePeriod,
  date: CalendarDate,
): PausePeriod {
  if (boundary === 'endDate') return { startDate: period.startDate, endDate: date };
  const endDate = getLaterDate(date, period.endDate);
  return limitDayCount({ startDate: date, endDate }, MAX_PAUSE_DAY_COUNT);
}

/** A few days from today, or as many as fit. Null when the plan cannot be paused any more. */
export function getDefaultPausePeriod(state: PlanState): PausePeriod | null {
  const startDate = getLaterDate(state.today, state.plan.startDate);
  const { endDate } = getPausablePeriod(state);
  if (isPlanFinished(state) || endDate < startDate) return null;
  return limitDayCount({ startDate, endDate }, DEFAULT_PAUSE_DAY_COUNT);
}

export function canPausePlan(state: PlanState): boolean {
  return getDefaultPausePeriod(state) !== null;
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
