import { toCalendarDate } from '@/lib/domain/calendar';
import { getPlanEndDate } from '@/lib/domain/plan/schedule';
import { getWorkoutProgress, type WorkoutProgress } from '@/lib/domain/plan/workout-status';
import type { Adjustment } from '@/types/adaptation';
import type { Plan, Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';
import type { Run } from '@/types/run';

/** Everything that the rules for changing a plan read. Each list is in chronological order. */
export interface PlanState {
  plan: Plan;
  progress: WorkoutProgress[];
  /** The runs since the plan was accepted, linked to a workout or not. */
  runs: Run[];
  adjustments: Adjustment[];
  today: CalendarDate;
}

interface PlanRecords {
  plan: Plan;
  /** The plan's workouts in date order. */
  workouts: readonly Workout[];
  runs: readonly Run[];
  adjustments: readonly Adjustment[];
  today: CalendarDate;
}

/** Ties are ordered by id, so that every phone derives the same order. */
function sortByInstant<T extends { id: string }>(items: T[], getInstant: (item: T) => string): T[] {
  return items.sort(
    (a, b) => Date.parse(getInstant(a)) - Date.parse(getInstant(b)) || (a.id < b.id ? -1 : 1),
  );
}

export function createPlanState({
  plan,
  workouts,
  runs,
  adjustments,
  today,
}: PlanRecords): PlanState {
  const acceptedDate = toCalendarDate(Date.parse(plan.acceptedAt ?? plan.createdAt));
  const firstDate = acceptedDate < plan.startDate ? acceptedDate : plan.startDate;
  return {
    plan,
    progress: getWorkoutProgress(workouts, runs, today),
    runs: sortByInstant(
      runs.filter((run) => run.date >= firstDate),
      (run) => run.startedAt,
    ),
    adjustments: sortByInstant(
      adjustments.filter((adjustment) => adjustment.planId === plan.id),
      (adjustment) => adjustment.createdAt,
    ),
    today,
  };
}

export function findProgress(state: PlanState, workoutId: string): WorkoutProgress | undefined {
  return state.progress.find(({ workout }) => workout.id === workoutId);
}

/** The workouts from today on that are neither done nor skipped. */
export function getUpcomingWorkouts(state: PlanState): Workout[] {
  return state.progress.filter(({ status }) => status === 'planned').map(({ workout }) => workout);
}

/** True after the end date, or once the last workout is done and no other is planned. */
export function isPlanFinished({
  plan,
  progress,
  today,
}: Pick<PlanState, 'plan' | 'progress' | 'today'>): boolean {
  if (today > getPlanEndDate(plan.startDate)) return true;
  return progress.at(-1)?.status === 'done' && progress.every(({ status }) => status !== 'planned');
}
