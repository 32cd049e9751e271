import { isWorkoutEased } from '@/lib/domain/adaptation/adjustment-log';
import { countDaysBetween } from '@/lib/domain/calendar';
import { getPlanWeek } from '@/lib/domain/plan/schedule';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import type { WorkoutChange } from '@/types/adaptation';
import type { Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

import { findPauseOn } from './pause';
import { findProgress, type PlanState } from './plan-state';

const MIN_DAYS_FROM_HARD_WORKOUT_TO_RACE = 3;

export type ChangeWarning = 'consecutiveDemandingDays' | 'hardWorkoutNearRace' | 'skipsRace';

export type ChangeRefusal =
  | 'workoutNotFound'
  | 'alreadyDone'
  | 'alreadySkipped'
  | 'alreadyEased'
  | 'workoutInPast'
  | 'raceCannotBeEased'
  | 'sameDate'
  | 'dateInPast'
  | 'dateInAnotherWeek'
  | 'dateOccupied'
  | 'dateInPause'
  | 'raceMustBeLast';

export type ChangeCheck =
  | { verdict: 'allowed' }
  | { verdict: 'warning'; reason: ChangeWarning }
  | { verdict: 'refusal'; reason: ChangeRefusal };

const ALLOWED: ChangeCheck = { verdict: 'allowed' };

function createRefusal(reason: ChangeRefusal): ChangeCheck {
  return { verdict: 'refusal', reason };
}

function createWarning(reason: ChangeWarning): ChangeCheck {
  return { verdict: 'warning', reason };
}

function isDemanding(workout: Workout): boolean {
  return isHardWorkout(workout) || workout.type === 'long';
}

/** The other workouts that load the runner, each on the date on which it is or was run. */
function getOtherWorkouts(state: PlanState, workoutId: string): Workout[] {
  return state.progress
    .filter(({ status }) => status === 'planned' || status === 'done')
    .filter(({ workout }) => workout.id !== workoutId)
    .map(({ workout, run }) => ({ ...workout, date: run?.date ?? workout.date }));
}

function isHardWorkoutNearRace(workout: Workout, race: Workout): boolean {
  const dayCount = countDaysBetween(workout.date, race.date);
  return race.isRace && isHardWorkout(workout) && dayCount < MIN_DAYS_FROM_HARD_WORKOUT_TO_RACE;
}

function checkMove(state: PlanState, workout: Workout, date: CalendarDate): ChangeCheck {
  if (date === workout.date) return createRefusal('sameDate');
  if (getPlanWeek(state.plan.startDate, date) !== workout.week) {
    return createRefusal('dateInAnotherWeek');
  }
  if (date < state.today) return createRefusal('dateInPast');
  if (findPauseOn(state, date)) return createRefusal('dateInPause');

  const moved = { ...workout, date };
  const others = getOtherWorkouts(state, workout.id);
  if (others.some((other) => other.date === date)) return createRefusal('dateOccupied');
  if (others.some((other) => (other.date < date ? other.isRace : moved.isRace))) {
    return createRefusal('raceMustBeLast');
  }
  const isNearRace = others.some(
    (other) => isHardWorkoutNearRace(moved, other) || isHardWorkoutNearRace(other, moved),
  );
  if (isNearRace) return createWarning('hardWorkoutNearRace');
  const hasDemandingNeighbor = others.some(
    (other) => isDemanding(other) && Math.abs(countDaysBetween(other.date, date)) === 1,
  );
  return isDemanding(moved) && hasDemandingNeighbor
    ? createWarning('consecutiveDemandingDays')
    : ALLOWED;
}

function checkEasing(state: PlanState, { workout, status }: WorkoutProgress): ChangeCheck {
  if (status === 'missed') return createRefusal('workoutInPast');
  if (workout.isRace) return createRefusal('raceCannotBeEased');
  return isWorkoutEased(state, workout.id) ? createRefusal('alreadyEased') : ALLOWED;
}

/** A change with a warning can be applied; a refused one cannot. `state` is null with no plan. */
export function checkWorkoutChange(change: WorkoutChange, state: PlanState | null): ChangeCheck {
  const progress = state && findProgress(state, change.workoutId);
  if (!progress) return createRefusal('workoutNotFound');
  if (progress.status === 'done') return createRefusal('alreadyDone');
  if (progress.status === 'skipped') return createRefusal('alreadySkipped');
  switch (change.kind) {
    case 'move':
      return checkMove(state, progress.workout, change.date);
    case 'skip':
      return progress.workout.isRace ? createWarning('skipsRace') : ALLOWED;
    case 'ease':
      return checkEasing(state, progress);
  }
}

/** Only the current week's workouts can be started: later ones assume fitness not yet built. */
export function canStartWorkout(state: PlanState, { workout, status }: WorkoutProgress): boolean {
  const isOpen = status === 'planned' || status === 'missed';
  return isOpen && workout.week === getPlanWeek(state.plan.startDate, state.today);
}

/** Null when the skipped workout can return to its date. */
export function findUndoSkipRefusal(state: PlanState, workout: Workout): ChangeRefusal | null {
  if (workout.date < state.today) return null;
  if (findPauseOn(state, workout.date)) return 'dateInPause';
  const isOccupied = getOtherWorkouts(state, workout.id).some(({ date }) => date === workout.date);
  return isOccupied ? 'dateOccupied' : null;
}
