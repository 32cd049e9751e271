import type { Plan } from '@/types/plan';
import { GOAL_DISTANCE_M, type TrainingProfile } from '@/types/profile';

import { needsRunWalk } from './health-conditions';

const RIEGEL_EXPONENT = 1.06;
/** Riegel's formula is at least this optimistic for half of all recreational marathoners. */
const MARATHON_PENALTY_S = 600;
const RANGE_RATIOS = {
  provenDistance: { min: 0.97, max: 1.01 },
  longerDistance: { min: 0.99, max: 1.05 },
};

/** A finish time range for the goal. A recent race time is the only basis that is accepted. */
export function predictFinishTime(profile: TrainingProfile): Plan['prediction'] {
  const { goal, recentRace } = profile;
  if (!recentRace || needsRunWalk(profile)) return null;
  const distanceRatio = GOAL_DISTANCE_M[goal] / GOAL_DISTANCE_M[recentRace.distance];
  const isLonger = distanceRatio > 1;
  const penaltyS = isLonger && goal === 'marathon' ? MARATHON_PENALTY_S : 0;
  const timeS = recentRace.timeS * distanceRatio ** RIEGEL_EXPONENT + penaltyS;
  const { min, max } = RANGE_RATIOS[isLonger ? 'longerDistance' : 'provenDistance'];
  return { minS: Math.round(timeS * min), maxS: Math.round(timeS * max) };
}
