import type { Segment, Workout } from '@/types/plan';
import type { TrainingProfile } from '@/types/profile';

import { needsRunWalk } from './health-conditions';
import { getTrainingPaces, type TrainingPaces } from './paces';
import {
  getMaxLongRunDurationS,
  getMaxLongRunShare,
  getMinDurationS,
  MAX_RUN_DISTANCE_M,
} from './plan-limits';
import { assignTrainingDays, type TrainingDays } from './training-days';
import {
  FINE_STEP_M,
  getDistanceAtPaceM,
  MIN_WORKOUT_DISTANCE_M,
  roundDown,
  roundUp,
} from './workout-sizes';

/** A coarser step would keep a race that just fits under the growth limit from being scheduled. */
const MIN_WORKOUT_STEP_M = 10;

/** A workout before it has a date and an id. */
export interface PlannedWorkout extends Pick<Workout, 'type' | 'paceZone' | 'isRace'> {
  weekday: number;
  segments: Segment[];
}

/** What follows from the profile alone, whatever the outline. */
export interface PlanContext {
  profile: TrainingProfile;
  isRunWalk: boolean;
  paces: TrainingPaces;
  days: TrainingDays;
  /** The distance that fits in `sessionMinutes` at the easy pace. */
  maxSessionM: number;
  /** The longest run that the goal, the time allowance and its share of the week permit. */
  maxLongRunM: number;
}

export function createPlanContext(profile: TrainingProfile): PlanContext {
  const paces = getTrainingPaces(profile);
  const maxSessionM = roundDown(
    getDistanceAtPaceM(profile.sessionMinutes * 60, paces.easy),
    FINE_STEP_M,
  );
  const share = getMaxLongRunShare(profile);
  const maxLongRunM = Math.min(
    MAX_RUN_DISTANCE_M[profile.goal],
    getDistanceAtPaceM(getMaxLongRunDurationS(profile), paces.easy),
    ((profile.daysPerWeek - 1) * maxSessionM * share) / (1 - share),
  );
  return {
    profile,
    isRunWalk: needsRunWalk(profile),
    paces,
    days: assignTrainingDays(profile),
    maxSessionM,
    maxLongRunM: roundDown(maxLongRunM, FINE_STEP_M),
  };
}

export function getMinWorkoutM({ paces }: PlanContext, week: number): number {
  const timedM = roundUp(getDistanceAtPaceM(getMinDurationS(week), paces.easy), MIN_WORKOUT_STEP_M);
  return Math.min(MIN_WORKOUT_DISTANCE_M, timedM);
}
