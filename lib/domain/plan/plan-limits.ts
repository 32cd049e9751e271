import { PLAN_WEEK_COUNT, type PaceZone } from '@/types/plan';
import type { Goal, TrainingProfile } from '@/types/profile';

import { hasInjury, needsCautiousStart, needsRunWalk } from './health-conditions';

// The limits that `expandOutline` builds within and `validatePlan` checks.

export const RECOVERY_WEEK = 4;
export const RACE_WEEK = PLAN_WEEK_COUNT;
export const EARLY_TAPER_WEEK = 7;

/** For a week over the previous one, and for a run over the longest of the previous weeks. */
export const MAX_GROWTH_RATIO = 1.1;
export const LONGEST_RUN_WINDOW_WEEKS = 4;

/** Relative to the previous week. */
export const RECOVERY_WEEK_RATIOS = { volume: 0.9, longRun: 0.85 };
export const EARLY_TAPER_RATIOS = { volume: 0.9, longRun: 0.7 };
/** The race week without its long run, relative to the peak week. */
export const MAX_TAPER_RATIO = 0.6;

export const MAX_RUN_DISTANCE_M: Record<Goal, number> = {
  '5k': 12_000,
  '10k': 15_000,
  half: 20_000,
  marathon: 32_000,
};

export const MAX_HARD_TIME_SHARE = 0.2;
/** Of the week's distance, in one workout. */
export const MAX_WORK_SHARES: Record<PaceZone, number> = {
  interval: 0.08,
  threshold: 0.1,
  race: 0.08,
};
/** This much hard running is allowed whatever the week's distance. */
export const BASE_WORK_ALLOWANCE_S = 240;
export const MAX_INTERVAL_REPEAT_S = 300;
export const MIN_REPEAT_COUNT = 3;
export const MIN_WARMUP_AND_COOLDOWN_S = 480;
export const MIN_DAYS_FROM_HARD_TO_RACE = 3;
export const MAX_RUN_WALK_DAYS = 3;
export const SINGLE_HARD_WORKOUT_AGE = 60;

const LONG_RUN_SHARES: Record<number, number> = { 2: 0.65, 3: 0.5, 4: 0.45, 5: 0.4, 6: 0.35 };
const MARATHON_LONG_RUN_SHARE = 0.5;
const LONG_RUN_ALLOWANCES: Record<Goal, { sessionRatio: number; maxMinutes: number }> = {
  '5k': { sessionRatio: 1.5, maxMinutes: 150 },
  '10k': { sessionRatio: 1.5, maxMinutes: 150 },
  half: { sessionRatio: 2, maxMinutes: 150 },
  marathon: { sessionRatio: 2, maxMinutes: 180 },
};
const HALF_PEAK_M = 16_000;
const SINGLE_HARD_WORKOUT_WEEKS = [1, 2, RECOVERY_WEEK, RACE_WEEK];

/** A marathon tapers from week 7, and so does a half whose long run has peaked by week 6. */
export function isEarlyTaperWeek(
  { goal, daysPerWeek }: TrainingProfile,
  week: number,
  previousLongRunM: number,
): boolean {
  // At 2 days, a tapered week 7 would leave no room for the race under the growth limit.
  const hasPeaked = goal === 'half' && daysPerWeek > 2 && previousLongRunM >= HALF_PEAK_M;
  return week === EARLY_TAPER_WEEK && (goal === 'marathon' || hasPeaked);
}

export function getMaxLongRunShare({ goal, daysPerWeek }: TrainingProfile): number {
  return goal === 'marathon' ? MARATHON_LONG_RUN_SHARE : (LONG_RUN_SHARES[daysPerWeek] ?? 0);
}

/** The long run may outlast `sessionMinutes`; otherwise many goals would be out of reach. */
export function getMaxLongRunDurationS({ goal, sessionMinutes }: TrainingProfile): number {
  const { sessionRatio, maxMinutes } = LONG_RUN_ALLOWANCES[goal];
  return Math.min(sessionMinutes * sessionRatio, maxMinutes) * 60;
}

/** A shorter workout is allowed when it covers `MIN_WORKOUT_DISTANCE_M`. */
export function getMinDurationS(week: number): number {
  return week === RACE_WEEK ? 600 : 720;
}

function getFirstHardWeek(profile: TrainingProfile): number {
  if (needsCautiousStart(profile)) return 3;
  return profile.level === 'under5k' ? 2 : 1;
}

export function getMaxHardWorkoutCount(profile: TrainingProfile, week: number): number {
  if (needsRunWalk(profile) || week < getFirstHardWeek(profile)) return 0;
  const isLimitedToOne =
    hasInjury(profile) ||
    profile.level === 'under5k' ||
    profile.daysPerWeek <= 3 ||
    profile.goal === 'marathon' ||
    profile.age >= SINGLE_HARD_WORKOUT_AGE ||
    SINGLE_HARD_WORKOUT_WEEKS.includes(week);
  return isLimitedToOne ? 1 : 2;
}

/** With an injury, the longest run of week 1 is an easy run within `sessionMinutes`. */
export function hasLongRun(profile: TrainingProfile, week: number): boolean {
  return week > 1 || !hasInjury(profile);
}
