import type { Readiness, Segment } from '@/types/plan';
import { GOAL_DISTANCE_M } from '@/types/profile';

import { WALK_PACE } from './paces';
import type { PlanContext } from './plan-context';
import { createDistanceSegment, FINE_STEP_M, getDistanceAtPaceM, roundDown } from './workout-sizes';

const WALK_BREAKS = { runM: 900, walkM: 100 };
/** A first race opens with 30 minutes of running, the step after week 7's 25, and then a walk. */
const FIRST_RACE_OPENING = { runS: 1800, walkM: 300 };

/** Segments that add up to exactly the goal distance. */
export function createRaceSegments(
  { profile, paces, isRunWalk }: PlanContext,
  readiness: Readiness,
): Segment[] {
  const distanceM = GOAL_DISTANCE_M[profile.goal];
  const isReady = readiness === 'ready';
  if (isReady && !isRunWalk) return [createDistanceSegment('run', distanceM, paces.race)];
  const openingM = roundDown(getDistanceAtPaceM(FIRST_RACE_OPENING.runS, paces.easy), FINE_STEP_M);
  const { runM, walkM } = isReady
    ? { runM: openingM, walkM: FIRST_RACE_OPENING.walkM }
    : WALK_BREAKS;
  const repeat = Math.floor((distanceM - WALK_BREAKS.runM) / (runM + walkM));
  return [
    createDistanceSegment('run', runM, paces.easy, repeat),
    createDistanceSegment('recovery', walkM, WALK_PACE, repeat),
    createDistanceSegment('run', distanceM - repeat * (runM + walkM), paces.easy),
  ];
}
