import type { Readiness, Segment } from '@/types/plan';
import { GOAL_DISTANCE_M } from '@/types/profile';

import { createRunningPaceRange, getVdot, WALK_PACE } from './paces';
import type { PlanContext } from './plan-context';
import { predictFinishTime } from './prediction';
import { calculateRaceTimeS } from './vdot';
import { createDistanceSegment, type PaceRange } from './workout-sizes';

const WALK_BREAKS = { runM: 900, walkM: 100 };
/** About 30 minutes of running, the step after week 7's 25, and then a walk. */
const FIRST_RACE_OPENING = { runM: 3600, walkM: 400 };
/** Without a race time the pace is a guess, so its range reaches well to the slow side. */
const ESTIMATED_PACE_RANGE_RATIO = 1.12;

function getRacePace({ profile }: PlanContext): PaceRange {
  const distanceM = GOAL_DISTANCE_M[profile.goal];
  const estimatedS = calculateRaceTimeS(getVdot(profile), distanceM);
  const { minS, maxS } = predictFinishTime(profile) ?? {
    minS: estimatedS,
    maxS: estimatedS * ESTIMATED_PACE_RANGE_RATIO,
  };
  return createRunningPaceRange((minS * 1000) / distanceM, (maxS * 1000) / distanceM);
}

/** Segments that add up to exactly the goal distance. */
export function createRaceSegments(context: PlanContext, readiness: Readiness): Segment[] {
  const distanceM = GOAL_DISTANCE_M[context.profile.goal];
  const isReady = readiness === 'ready';
  if (isReady && !context.isRunWalk) {
    return [createDistanceSegment('run', distanceM, getRacePace(context))];
  }
  const { runM, walkM } = isReady ? FIRST_RACE_OPENING : WALK_BREAKS;
  const repeat = Math.floor((distanceM - WALK_BREAKS.runM) / (runM + walkM));
  return [
    createDistanceSegment('run', runM, context.paces.easy, repeat),
    createDistanceSegment('recovery', walkM, WALK_PACE, repeat),
    createDistanceSegment('run', distanceM - repeat * (runM + walkM), context.paces.easy),
  ];
}
