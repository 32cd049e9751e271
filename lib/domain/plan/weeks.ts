import { sumBy } from '@/lib/domain/math';
import { PLAN_WEEK_COUNT, type Workout } from '@/types/plan';

import { getTotalDistanceM } from './segments';

/** Eight lists; index 0 is week 1. */
export function groupWorkoutsByWeek<Item extends Pick<Workout, 'week'>>(
  workouts: readonly Item[],
): Item[][] {
  return Array.from({ length: PLAN_WEEK_COUNT }, (_, weekIndex) =>
    workouts.filter(({ week }) => week === weekIndex + 1),
  );
}

/** The distance of every segment at mid-range pace, walking and the race included. */
export function getVolumeM(workouts: readonly Pick<Workout, 'segments'>[]): number {
  return sumBy(workouts, ({ segments }) => getTotalDistanceM(segments));
}

/** 0 for an empty list. */
export function getLongestDistanceM(workouts: readonly Pick<Workout, 'segments'>[]): number {
  return Math.max(0, ...workouts.map(({ segments }) => getTotalDistanceM(segments)));
}

/** The longest training run, which excludes the race. */
export function getPeakDistanceM(workouts: readonly Workout[]): number {
  return getLongestDistanceM(workouts.filter(({ isRace }) => !isRace));
}
