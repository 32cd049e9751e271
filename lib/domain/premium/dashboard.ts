import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/lib/domain/calendar';
import { sumBy } from '@/lib/domain/math';
import { getPlanEndDate } from '@/lib/domain/plan/schedule';
import { getVolumeM } from '@/lib/domain/plan/weeks';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import { getPersonalRecords, type PersonalRecord } from '@/lib/domain/runs/personal-records';
import { PLAN_WEEK_COUNT } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';
import type { Run } from '@/types/run';

import {
  type CategoryComparison,
  type CategoryPace,
  compareCategories,
  compareLastRuns,
  getCategoryPaces,
} from './pace-comparison';

/** Longest first. The shorter windows serve a runner with a short history. */
const PACE_WINDOW_WEEK_COUNTS = [4, 2, 1];
const HISTORY_WEEK_COUNT = 8;
const MIN_CADENCE_WEEK_COUNT = 4;

export interface PaceTrend {
  /** The length of each compared period. Null when the last run is compared with earlier ones. */
  weekCount: number | null;
  comparisons: CategoryComparison[];
  /** The current pace of each category that has nothing to be compared with. */
  unmatchedPaces: CategoryPace[];
}

export interface WeekVolume {
  startDate: CalendarDate;
  doneM: number;
  plannedM: number;
  isCurrent: boolean;
}

export interface CadencePoint {
  date: CalendarDate;
  cadenceSpm: number;
}

export interface Adherence {
  doneCount: number;
  missedCount: number;
  skippedCount: number;
}

export interface DashboardInput {
  runs: readonly Run[];
  today: CalendarDate;
  /** Of the active plan. */
  planStartDate: CalendarDate | undefined;
  workoutProgress: readonly WorkoutProgress[];
}

export interface Dashboard {
  paceTrend: PaceTrend;
  /** The plan's weeks from its start to its end; otherwise the last eight calendar weeks. */
  volume: { isPlanWeeks: boolean; weeks: WeekVolume[] };
  /** Oldest first. */
  cadence: CadencePoint[];
  adherence: Adherence;
  personalRecords: PersonalRecord[];
}

function selectWeeks(runs: readonly Run[], startDate: CalendarDate, weekCount = 1): Run[] {
  const endDate = addDays(startDate, weekCount * DAYS_PER_WEEK);
  return runs.filter(({ date }) => date >= startDate && date < endDate);
}

/** The first date of the `weekCount` weeks that end on `today`. */
function getWindowStart(today: CalendarDate, weekCount: number): CalendarDate {
  return addDays(today, 1 - weekCount * DAYS_PER_WEEK);
}

function listWeekStarts(firstDate: CalendarDate, weekCount: number): CalendarDate[] {
  return Array.from({ length: weekCount }, (_, index) => addDays(firstDate, index * DAYS_PER_WEEK));
}

function createPaceTrend(
  weekCount: number | null,
  comparisons: CategoryComparison[],
  currentRuns: readonly Run[],
): PaceTrend {
  const unmatchedPaces = getCategoryPaces(currentRuns).filter(
    (pace) => !comparisons.some(({ category }) => category === pace.category),
  );
  return { weekCount, comparisons, unmatchedPaces };
}

function getPaceTrend(recentRuns: readonly Run[], today: CalendarDate): PaceTrend {
  for (const weekCount of PACE_WINDOW_WEEK_COUNTS) {
    const baselineRuns = selectWeeks(recentRuns, getWindowStart(today, 2 * weekCount), weekCount);
    const currentRuns = selectWeeks(recentRuns, getWindowStart(today, weekCount), weekCount);
    const comparisons = compareCategories(baselineRuns, currentRuns);
    if (comparisons.length > 0) return createPaceTrend(weekCount, comparisons, currentRuns);
  }
  return createPaceTrend(null, compareLastRuns(recentRuns), recentRuns);
}

function getVolume(input: DashboardInput): Dashboard['volume'] {
  const { runs, today, planStartDate, workoutProgress } = input;
  const isPlanWeeks =
    planStartDate !== undefined && today >= planStartDate && today <= getPlanEndDate(planStartDate);
  const firstDate = isPlanWeeks
    ? planStartDate
    : addDays(getWeekStart(today), (1 - PLAN_WEEK_COUNT) * DAYS_PER_WEEK);
  const workouts = isPlanWeeks ? workoutProgress.map(({ workout }) => workout) : [];
  const weeks = listWeekStarts(firstDate, PLAN_WEEK_COUNT).map((startDate) => {
    const endDate = addDays(startDate, DAYS_PER_WEEK);
    const isInWeek = (date: CalendarDate): boolean => date >= startDate && date < endDate;
    return {
      startDate,
      doneM: sumBy(selectWeeks(runs, startDate), ({ distanceM }) => distanceM),
      plannedM: getVolumeM(workouts.filter(({ date }) => isInWeek(date))),
      isCurrent: isInWeek(today),
    };
  });
  return { isPlanWeeks, weeks };
}

function averageCadence(runs: readonly Run[]): number {
  const weightedSum = sumBy(runs, (run) => (run.avgCadenceSpm ?? 0) * run.movingTimeS);
  return Math.round(weightedSum / sumBy(runs, (run) => run.movingTimeS));
}

/** One point per week, dated by its last run. With too few weeks for a trend, one per run. */
function getCadenceTrend(recentRuns: readonly Run[], today: CalendarDate): CadencePoint[] {
  const runs = recentRuns.filter((run) => run.avgCadenceSpm !== null && run.movingTimeS > 0);
  const weeks = listWeekStarts(getWindowStart(today, HISTORY_WEEK_COUNT), HISTORY_WEEK_COUNT)
    .map((startDate) => selectWeeks(runs, startDate))
    .filter((weekRuns) => weekRuns.length > 0);
  const groups = weeks.length >= MIN_CADENCE_WEEK_COUNT ? weeks : runs.map((run) => [run]);
  return groups.flatMap((group) => {
    const lastRun = group.at(-1);
    return lastRun ? [{ date: lastRun.date, cadenceSpm: averageCadence(group) }] : [];
  });
}

function getAdherence(workoutProgress: readonly WorkoutProgress[], today: CalendarDate): Adherence {
  // A workout skipped in advance, as by a planned pause, counts from its date.
  const dueWorkouts = workoutProgress.filter(
    ({ workout, status }) =>
      workout.type !== 'rest' && (workout.date <= today || status === 'done'),
  );
  const countStatus = (status: WorkoutProgress['status']): number =>
    dueWorkouts.filter((item) => item.status === status).length;
  return {
    doneCount: countStatus('done'),
    missedCount: countStatus('missed'),
    skippedCount: countStatus('skipped'),
  };
}

export function computeDashboard(input: DashboardInput): Dashboard {
  const { runs, today, workoutProgress } = input;
  const historyStart = getWindowStart(today, HISTORY_WEEK_COUNT);
  const recentRuns = selectWeeks(runs, historyStart, HISTORY_WEEK_COUNT).sort(
    (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt),
  );
  return {
    paceTrend: getPaceTrend(recentRuns, today),
    volume: getVolume(input),
    cadence: getCadenceTrend(recentRuns, today),
    adherence: getAdherence(workoutProgress, today),
    personalRecords: getPersonalRecords(runs),
  };
}
