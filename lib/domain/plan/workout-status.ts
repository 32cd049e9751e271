import type { Workout, WorkoutStatus } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';
import type { Run } from '@/types/run';

const DONE_COMPLETION_RATIO = 0.5;

/** The share of the workout's target that the run covered: distance if it has one, else time. */
export function getCompletionRatio(
  workout: Workout,
  run: Pick<Run, 'distanceM' | 'movingTimeS'>,
): number {
  if (workout.targetDistanceM !== null) return run.distanceM / workout.targetDistanceM;
  return workout.targetDurationS === null ? 0 : run.movingTimeS / workout.targetDurationS;
}

export function isWorkoutCompletedBy(
  workout: Workout,
  run: Pick<Run, 'distanceM' | 'movingTimeS'>,
): boolean {
  return getCompletionRatio(workout, run) >= DONE_COMPLETION_RATIO;
}

/** A workout with its derived status and the run that completed it. */
export interface WorkoutProgress {
  workout: Workout;
  status: WorkoutStatus;
  run: Run | null;
}

export function getWorkoutProgress(
  workouts: readonly Workout[],
  runs: Iterable<Run>,
  today: CalendarDate,
): WorkoutProgress[] {
  const workoutsById = new Map(workouts.map((workout) => [workout.id, workout]));
  const runsByWorkoutId = new Map<string, Run>();
  for (const run of runs) {
    const workout = run.workoutId === null ? undefined : workoutsById.get(run.workoutId);
    if (workout && isWorkoutCompletedBy(workout, run)) runsByWorkoutId.set(workout.id, run);
  }
  return workouts.map((workout) => {
    const run = runsByWorkoutId.get(workout.id) ?? null;
    if (run) return { workout, status: 'done', run };
    const isMissed = workout.status === 'planned' && workout.date < today;
    return { workout, status: isMissed ? 'missed' : workout.status, run };
  });
}
