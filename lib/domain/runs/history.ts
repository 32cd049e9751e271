import { getWeekStart } from '@/lib/domain/calendar';
import { sumBy } from '@/lib/domain/math';
import type { CalendarDate } from '@/types/primitives';
import type { Run } from '@/types/run';

export interface RunTotals {
  runCount: number;
  distanceM: number;
  movingTimeS: number;
}

/** The runs of one week, Monday to Sunday, newest first. */
export interface RunWeek {
  startDate: CalendarDate;
  runs: Run[];
}

export function sumRuns(runs: readonly Run[]): RunTotals {
  return {
    runCount: runs.length,
    distanceM: sumBy(runs, (run) => run.distanceM),
    movingTimeS: sumBy(runs, (run) => run.movingTimeS),
  };
}

/** The totals of the calendar month that holds `date`. */
export function sumMonth(runs: Iterable<Run>, date: CalendarDate): RunTotals {
  const month = date.slice(0, 'YYYY-MM'.length);
  return sumRuns([...runs].filter((run) => run.date.startsWith(month)));
}

function compareNewestFirst(a: Run, b: Run): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return Date.parse(b.startedAt) - Date.parse(a.startedAt);
}

/** Newest first. A week with no run is left out. */
export function groupRunsByWeek(runs: Iterable<Run>): RunWeek[] {
  const weeks: RunWeek[] = [];
  for (const run of [...runs].sort(compareNewestFirst)) {
    const week = weeks.at(-1);
    if (week && run.date >= week.startDate) week.runs.push(run);
    else weeks.push({ startDate: getWeekStart(run.date), runs: [run] });
  }
  return weeks;
}
