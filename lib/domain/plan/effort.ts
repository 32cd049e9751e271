import type { Workout } from '@/types/plan';

import { isHardWorkout, isWalk } from './segments';

/** Perceived effort on the RPE scale, 1 to 10. */
const EXPECTED_EFFORT = { walk: 2, easy: 3, runWalk: 4, long: 5, race: 9 };
const EXPECTED_HARD_EFFORT = {
  fartlek: { threshold: 6, interval: 7, race: 6 },
  intervals: { threshold: 7, interval: 8, race: 6 },
};

export function isWalkOnly({ segments }: Pick<Workout, 'segments'>): boolean {
  return segments.every(isWalk);
}

/** A walk or a run/walk. Its paces only estimate the distance; none is shown or enforced. */
export function isEffortBased(workout: Pick<Workout, 'type' | 'segments'>): boolean {
  return !isHardWorkout(workout) && workout.segments.some(isWalk);
}

export function getExpectedEffort(workout: Workout): number {
  if (workout.isRace) return EXPECTED_EFFORT.race;
  if (workout.type === 'fartlek' || workout.type === 'intervals') {
    return EXPECTED_HARD_EFFORT[workout.type][workout.paceZone ?? 'interval'];
  }
  if (isWalkOnly(workout)) return EXPECTED_EFFORT.walk;
  if (workout.type === 'long') return EXPECTED_EFFORT.long;
  return isEffortBased(workout) ? EXPECTED_EFFORT.runWalk : EXPECTED_EFFORT.easy;
}
