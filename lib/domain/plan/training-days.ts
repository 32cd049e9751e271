import { DAYS_PER_WEEK } from '@/lib/domain/calendar';
import type { TrainingProfile } from '@/types/profile';

import { needsRunWalk } from './health-conditions';
import { getMaxHardWorkoutCount, MAX_RUN_WALK_DAYS } from './plan-limits';

/** The role of each preferred weekday (0 is Sunday). */
export interface TrainingDays {
  longRunDay: number;
  /** Adjacent neither to each other nor to the long run. The main workout takes the first. */
  hardDays: number[];
  walkDays: number[];
}

const LONG_RUN_DAY_PREFERENCE = [0, 6, 5, 4, 3, 2, 1];
const PEAK_WEEK = 6;

export function countDaysAfter(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** The distance in days from `weekday` to the nearest of `others`, in either direction. */
export function getWeekdayGap(weekday: number, others: readonly number[]): number {
  return Math.min(
    ...others.flatMap((other) => [countDaysAfter(weekday, other), countDaysAfter(other, weekday)]),
  );
}

/** Up to `maxCount` days, with a day or more between any two of them and the long run. */
function findSpacedDays(days: readonly number[], longRunDay: number, maxCount: number): number[] {
  const candidates = days
    .filter((day) => getWeekdayGap(day, [longRunDay]) > 1)
    .sort((a, b) => countDaysAfter(longRunDay, a) - countDaysAfter(longRunDay, b));
  const [first] = candidates;
  if (first === undefined) return [];
  const second = candidates.find((day) => getWeekdayGap(day, [first]) > 1);
  if (maxCount > 1 && second !== undefined) return [first, second];
  return [candidates.find((day) => getWeekdayGap(day, [longRunDay]) > 2) ?? first];
}

function hasThreeInARow(days: readonly number[]): boolean {
  return days.some((day) =>
    [1, 2].every((offset) => days.includes((day + offset) % DAYS_PER_WEEK)),
  );
}

function findWalkDays(days: readonly number[], spacedRunDays: readonly number[]): number[] {
  const runDays = [...spacedRunDays];
  for (const day of days) {
    const isAvailable = runDays.length < MAX_RUN_WALK_DAYS && !runDays.includes(day);
    if (isAvailable && !hasThreeInARow([...runDays, day])) runDays.push(day);
  }
  return days.filter((day) => !runDays.includes(day));
}

/** Puts the long run on the day that leaves the most hard days; on a tie, on the weekend. */
export function assignTrainingDays(profile: TrainingProfile): TrainingDays {
  const isRunWalk = needsRunWalk(profile);
  const maxCount = isRunWalk ? MAX_RUN_WALK_DAYS - 1 : getMaxHardWorkoutCount(profile, PEAK_WEEK);
  const days = LONG_RUN_DAY_PREFERENCE.filter((day) => profile.preferredDays.includes(day));
  const { longRunDay, spacedDays } = days
    .map((day) => ({ longRunDay: day, spacedDays: findSpacedDays(days, day, maxCount) }))
    .reduce((best, option) => (option.spacedDays.length > best.spacedDays.length ? option : best));
  return isRunWalk
    ? { longRunDay, hardDays: [], walkDays: findWalkDays(days, [longRunDay, ...spacedDays]) }
    : { longRunDay, hardDays: spacedDays, walkDays: [] };
}
