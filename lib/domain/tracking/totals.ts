import { clampValue } from '@/lib/domain/math';
import type { Lap } from '@/types/run';

/** A run's counters at one moment. */
export interface Totals {
  distanceM: number;
  movingTimeS: number;
  /** The time outside manual pauses. Unlike `movingTimeS`, it includes auto-pauses. */
  activeTimeS: number;
}

export const ZERO_TOTALS: Totals = { distanceM: 0, movingTimeS: 0, activeTimeS: 0 };

/** The totals at the moment between `from` and `to` when `counter` reached `value`. */
export function interpolateTotals(
  from: Totals,
  to: Totals,
  counter: keyof Totals,
  value: number,
): Totals {
  const span = to[counter] - from[counter];
  const fraction = span > 0 ? clampValue((value - from[counter]) / span, 0, 1) : 1;
  const interpolateCounter = (key: keyof Totals): number =>
    key === counter ? value : from[key] + fraction * (to[key] - from[key]);
  return {
    distanceM: interpolateCounter('distanceM'),
    movingTimeS: interpolateCounter('movingTimeS'),
    activeTimeS: interpolateCounter('activeTimeS'),
  };
}

/** Never negative, although detecting a stop takes the last seconds back from the totals. */
export function getEffortBetween(from: Totals, to: Totals): Lap {
  return {
    distanceM: Math.max(0, to.distanceM - from.distanceM),
    durationS: Math.max(0, to.movingTimeS - from.movingTimeS),
  };
}

/** The effort between the last two marks, where the first mark follows the start. */
export function getLastEffort(marks: readonly Totals[]): Lap | null {
  const mark = marks.at(-1);
  return mark ? getEffortBetween(marks.at(-2) ?? ZERO_TOTALS, mark) : null;
}
