import { clampValue } from '@/lib/domain/math';
import type { PaceZone } from '@/types/plan';
import { GOAL_DISTANCE_M, type Level, type TrainingProfile } from '@/types/profile';

import { hasHighBmi, needsRunWalk } from './health-conditions';
import { predictFinishTime } from './prediction';
import { WALK_PACE_MIN_SEC } from './segments';
import { calculateRaceTimeS, calculateVdot, calculateVdotPace } from './vdot';
import type { PaceRange } from './workout-sizes';

export type TrainingPaces = Record<'easy' | 'jog' | PaceZone, PaceRange>;

export const WALK_PACE: PaceRange = { paceMinSec: WALK_PACE_MIN_SEC, paceMaxSec: 750 };
const BEGINNER_JOG_FAST_SEC = 480;
/** 30 s/km for each tenth of VO2max that age takes. */
const BEGINNER_AGE_SLOWDOWN_SEC = 300;

const MIN_VDOT = 20;
const MAX_VDOT = 85;
const LEVEL_VDOT: Record<Level, number> = {
  never: MIN_VDOT,
  under5k: 26,
  from5to10k: 32,
  over10k: 37,
};
const HIGH_BMI_VDOT_RATIO = 0.95;

/** The fractions of VO2max that reproduce Daniels' published paces. */
const ZONE_FRACTIONS = { easyFast: 0.73, easySlow: 0.63, threshold: 0.88, interval: 0.975 };
const HARD_PACE_TOLERANCE = 0.025;
/** Without a race time the race pace is a guess, so its range reaches well to the slow side. */
const ESTIMATED_RACE_RANGE_RATIO = 1.12;
const JOG_RANGE_SEC = 60;
/** Keeps every running segment clear of the pace that marks a walk. */
const SLOWEST_RUNNING_PACE_MIN_SEC = 600;

/** VO2max falls by about 10% a decade. */
export function getAgeVdotRatio(age: number): number {
  if (age >= 65) return 0.8;
  return age >= 50 ? 0.9 : 1;
}

/** From the recent race when there is one; otherwise estimated from level, age and BMI. */
export function getVdot(profile: TrainingProfile): number {
  const { recentRace, level, age } = profile;
  const vdot = recentRace
    ? calculateVdot(GOAL_DISTANCE_M[recentRace.distance], recentRace.timeS)
    : LEVEL_VDOT[level] * getAgeVdotRatio(age) * (hasHighBmi(profile) ? HIGH_BMI_VDOT_RATIO : 1);
  return clampValue(vdot, MIN_VDOT, MAX_VDOT);
}

function createRunningPaceRange(fastSecPerKm: number, slowSecPerKm: number): PaceRange {
  return {
    paceMinSec: Math.min(SLOWEST_RUNNING_PACE_MIN_SEC, Math.round(fastSecPerKm)),
    paceMaxSec: Math.round(slowSecPerKm),
  };
}

function createHardPaceRange(paceSecPerKm: number): PaceRange {
  const marginSec = paceSecPerKm * HARD_PACE_TOLERANCE;
  return createRunningPaceRange(paceSecPerKm - marginSec, paceSecPerKm + marginSec);
}

export function getVdotPaces(vdot: number): Omit<TrainingPaces, 'race'> {
  const easy = createRunningPaceRange(
    calculateVdotPace(vdot, ZONE_FRACTIONS.easyFast),
    calculateVdotPace(vdot, ZONE_FRACTIONS.easySlow),
  );
  return {
    easy,
    jog: createRunningPaceRange(easy.paceMaxSec, easy.paceMaxSec + JOG_RANGE_SEC),
    threshold: createHardPaceRange(calculateVdotPace(vdot, ZONE_FRACTIONS.threshold)),
    interval: createHardPaceRange(calculateVdotPace(vdot, ZONE_FRACTIONS.interval)),
  };
}

function getRacePace(profile: TrainingProfile): PaceRange {
  const distanceM = GOAL_DISTANCE_M[profile.goal];
  const estimatedS = calculateRaceTimeS(getVdot(profile), distanceM);
  const { minS, maxS } = predictFinishTime(profile) ?? {
    minS: estimatedS,
    maxS: estimatedS * ESTIMATED_RACE_RANGE_RATIO,
  };
  return createRunningPaceRange((minS * 1000) / distanceM, (maxS * 1000) / distanceM);
}

export function getTrainingPaces(profile: TrainingProfile): TrainingPaces {
  const paces = { ...getVdotPaces(getVdot(profile)), race: getRacePace(profile) };
  if (!needsRunWalk(profile)) return paces;
  const fastSec =
    BEGINNER_JOG_FAST_SEC + BEGINNER_AGE_SLOWDOWN_SEC * (1 - getAgeVdotRatio(profile.age));
  return { ...paces, easy: createRunningPaceRange(fastSec, fastSec + JOG_RANGE_SEC) };
}
