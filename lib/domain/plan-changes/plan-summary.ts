import { sumBy } from '@/lib/domain/math';
import { getPlanWeek } from '@/lib/domain/plan/schedule';
import { getVolumeM } from '@/lib/domain/plan/weeks';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import { PLAN_WEEK_COUNT } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';
import { type Goal, goalSchema } from '@/types/profile';
import type { Run } from '@/types/run';

import type { PlanState } from './plan-state';

export interface TrainingSummary {
  workoutCount: number;
  doneCount: number;
  plannedDistanceM: number;
  /** This and the fields below include the runs that are linked to no workout. */
  distanceM: number;
  movingTimeS: number;
  longestRunM: number;
}

function summarizeTraining(progress: WorkoutProgress[], runs: Run[]): TrainingSummary {
  return {
    workoutCount: progress.length,
    doneCount: progress.filter(({ status }) => status === 'done').length,
    plannedDistanceM: getVolumeM(progress.map(({ workout }) => workout)),
    distanceM: sumBy(runs, (run) => run.distanceM),
    movingTimeS: sumBy(runs, (run) => run.movingTimeS),
    longestRunM: runs.reduce((longestM, run) => Math.max(longestM, run.distanceM), 0),
  };
}

export function isPlanWeek(week: number): boolean {
  return week >= 1 && week <= PLAN_WEEK_COUNT;
}

export function getWeekProgress(state: PlanState, week: number): WorkoutProgress[] {
  return state.progress.filter(({ workout }) => workout.week === week);
}

/** A workout that was moved onto a skipped one's date comes first. */
export function getDayProgress(state: PlanState, date: CalendarDate): WorkoutProgress[] {
  return state.progress
    .filter(({ workout }) => workout.date === date)
    .sort((a, b) => Number(a.status === 'skipped') - Number(b.status === 'skipped'));
}

export function summarizeWeek(state: PlanState, week: number): TrainingSummary {
  const runs = state.runs.filter((run) => getPlanWeek(state.plan.startDate, run.date) === week);
  return summarizeTraining(getWeekProgress(state, week), runs);
}

export function summarizePlan(state: PlanState): TrainingSummary {
  const runs = state.runs.filter((run) => isPlanWeek(getPlanWeek(state.plan.startDate, run.date)));
  return summarizeTraining(state.progress, runs);
}

export function findRace(state: PlanState): WorkoutProgress | undefined {
  return state.progress.find(({ workout }) => workout.isRace);
}

const GOAL_REACHED_DISTANCE_RATIO = 0.95;

/** Half of the distance marks the race as done, but it does not reach the goal. */
export function findGoalRun(state: PlanState): Run | null {
  const race = findRace(state);
  if (!race?.run) return null;
  const minDistanceM = getVolumeM([race.workout]) * GOAL_REACHED_DISTANCE_RATIO;
  return race.run.distanceM >= minDistanceM ? race.run : null;
}

/** The next longer distance after a goal that was reached; null otherwise, or after a marathon. */
export function getLongerGoal(state: PlanState): Goal | null {
  const goals = goalSchema.options;
  return findGoalRun(state) ? (goals[goals.indexOf(state.plan.goal) + 1] ?? null) : null;
}
