import type { Readiness } from '@/types/plan';
import { type Goal, GOAL_DISTANCE_M } from '@/types/profile';

import { getMinWorkoutM, type PlanContext, type PlannedWorkout } from './plan-context';
import { MAX_GROWTH_RATIO, RACE_WEEK } from './plan-limits';
import { getLongestDistanceM, getVolumeM } from './weeks';

/** The longest training run that prepares a runner to run the whole race. */
export const READY_PEAK_M: Record<Goal, number> = {
  '5k': 3500,
  '10k': 7000,
  half: 14_000,
  marathon: 25_000,
};
export const RUN_WALK_PEAK_RATIO = 0.5;

const READINESS_ORDER: readonly Readiness[] = ['notReady', 'runWalk', 'ready'];

export function isReadinessHigher(readiness: Readiness, other: Readiness): boolean {
  return READINESS_ORDER.indexOf(readiness) > READINESS_ORDER.indexOf(other);
}

/** Judges the goal by weeks 1 to 7 as they were built; a closed-form estimate is too optimistic. */
export function assessReadiness(
  context: PlanContext,
  trainingWeeks: readonly PlannedWorkout[][],
): Readiness {
  const { goal, daysPerWeek } = context.profile;
  const raceM = GOAL_DISTANCE_M[goal];
  const minRaceWeekM = raceM + (daysPerWeek - 1) * getMinWorkoutM(context, RACE_WEEK);
  if (minRaceWeekM > MAX_GROWTH_RATIO * getVolumeM(trainingWeeks.at(-1) ?? [])) return 'notReady';
  const peakM = getLongestDistanceM(trainingWeeks.flat());
  if (peakM >= READY_PEAK_M[goal]) return 'ready';
  return peakM >= raceM * RUN_WALK_PEAK_RATIO ? 'runWalk' : 'notReady';
}
