import type { WorkoutType } from '@/types/plan';

/** A workout type as it is shown: the race looks different from other long runs. */
export type WorkoutCategory = WorkoutType | 'race';

export function getWorkoutCategory(workout: {
  type: WorkoutType;
  isRace: boolean;
}): WorkoutCategory {
  return workout.isRace ? 'race' : workout.type;
}
