import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import type { Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

/** The workout on `date` that is neither done nor skipped. */
export function findOpenWorkout(
  workoutProgress: readonly WorkoutProgress[],
  date: CalendarDate,
): Workout | null {
  const match = workoutProgress.find(
    ({ workout, status }) =>
      workout.date === date &&
      workout.type !== 'rest' &&
      (status === 'planned' || status === 'missed'),
  );
  return match?.workout ?? null;
}
