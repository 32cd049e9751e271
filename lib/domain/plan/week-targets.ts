import { clampValue } from '@/lib/domain/math';
import type { WeekOutline } from '@/types/plan';
import { type Goal, GOAL_DISTANCE_M, type Level, type TrainingProfile } from '@/types/profile';

import { needsCautiousStart } from './health-conditions';
import { getMinWorkoutM, type PlanContext, type PlannedWorkout } from './plan-context';
import {
  EARLY_TAPER_RATIOS,
  getMaxLongRunShare,
  hasLongRun,
  isEarlyTaperWeek,
  LONGEST_RUN_WINDOW_WEEKS,
  MAX_GROWTH_RATIO,
  RACE_WEEK,
  RECOVERY_WEEK,
  RECOVERY_WEEK_RATIOS,
} from './plan-limits';
import { getLongestDistanceM, getVolumeM } from './weeks';
import { FINE_STEP_M, ROUND_STEP_M, roundDown, roundUp } from './workout-sizes';

/** Upper bounds for one week. */
export interface WeekTargets {
  volumeM: number;
  longRunM: number;
}

/** 2.9 and 4.6 km are the least from which long runs that are rounded down reach `READY_PEAK_M`. */
const FIRST_LONG_RUN_M: Record<Level, Record<Goal, number>> = {
  never: { '5k': 2900, '10k': 2900, half: 2900, marathon: 2900 },
  under5k: { '5k': 3000, '10k': 4600, half: 4600, marathon: 4600 },
  from5to10k: { '5k': 6000, '10k': 7000, half: 9000, marathon: 9000 },
  over10k: { '5k': 10_000, '10k': 10_000, half: 12_000, marathon: 16_000 },
};
const FIRST_WEEK_CAP_M: Record<Level, number> = {
  never: 13_000,
  under5k: 15_000,
  from5to10k: 28_000,
  over10k: 42_000,
};
const USUAL_RUN_TO_RACE_RATIO = 0.8;
const MIN_CAP_TO_LONG_RUN_RATIO = 2.5;
/** Of the long run's largest share. It leaves room, since the long run outgrows the week. */
const MAX_STARTING_SHARE_RATIO = 0.9;
const SUPPORTING_TO_LONG_RUN_RATIO = { continuous: 0.7, runWalk: 0.9 };
/** Week 1 relative to the runner's usual running, and to the time limits: it leaves room to grow. */
const START_RATIOS = {
  normal: { usual: 1, capacity: 0.85 },
  cautious: { usual: 0.8, capacity: 0.75 },
};
/** Week 1 stays this far above the shortest workout, which leaves room for the lighter weeks. */
const MIN_STARTING_RATIOS = { supporting: 1.25, longRun: 1.6 };
/** The race week's shortest possible workouts are at most this share of week 1. */
const MAX_SHORTEST_TAPER_RATIO = 0.55;

/** A long run is rounded to half a kilometre only while this peak stays within reach. */
const PREFERRED_PEAK_M: Record<Goal, number> = {
  '5k': 5000,
  '10k': 10_000,
  half: 16_000,
  marathon: 30_000,
};
const GROWTH_RATIO_AFTER_ROUNDING = 1.09;

/** An early taper cuts the volume this far, unless the race week needs more to grow from. */
const PREFERRED_EARLY_TAPER_RATIO = 0.75;
const RACE_WEEK_EASY_RUN_M = 5500;

function isGrowthWeek(profile: TrainingProfile, week: number): boolean {
  const isLighter =
    week === RECOVERY_WEEK || week === RACE_WEEK || isEarlyTaperWeek(profile, week, 0);
  return week > 1 && !isLighter;
}

export function countGrowthWeeksAfter(profile: TrainingProfile, week: number): number {
  const laterWeeks = Array.from({ length: RACE_WEEK - week }, (_, index) => week + index + 1);
  return laterWeeks.filter((laterWeek) => isGrowthWeek(profile, laterWeek)).length;
}

/** Rounds down to half a kilometre, or to 100 m when the run is short. */
export function roundLongRun(distanceM: number): number {
  return roundDown(distanceM, distanceM >= 10 * ROUND_STEP_M ? ROUND_STEP_M : FINE_STEP_M);
}

/** The longest recent run, or else the level's default, which a recent race can raise. */
function getUsualRunM({ level, goal, longestRecentRunM, recentRace }: TrainingProfile): number {
  if (longestRecentRunM !== null) return longestRecentRunM;
  const defaultsM = FIRST_LONG_RUN_M[level];
  const racedM = recentRace ? GOAL_DISTANCE_M[recentRace.distance] : 0;
  return clampValue(racedM * USUAL_RUN_TO_RACE_RATIO, defaultsM[goal], defaultsM.marathon);
}

export function getFirstWeekTargets(context: PlanContext): WeekTargets {
  const { profile, isRunWalk, maxSessionM, maxLongRunM } = context;
  const level = isRunWalk ? 'never' : profile.level;
  const minM = getMinWorkoutM(context, 1);
  const ratios = START_RATIOS[needsCautiousStart(profile) ? 'cautious' : 'normal'];
  const usualRunM = isRunWalk ? FIRST_LONG_RUN_M.never[profile.goal] : getUsualRunM(profile);

  const longRunM = roundDown(
    clampValue(
      Math.min(usualRunM * ratios.usual, roundLongRun(maxLongRunM * ratios.capacity)),
      minM * MIN_STARTING_RATIOS.longRun,
      hasLongRun(profile, 1) ? maxLongRunM : maxSessionM,
    ),
    FINE_STEP_M,
  );
  const supportingCount = profile.daysPerWeek - 1;
  const supportingRunM = Math.min(
    longRunM * SUPPORTING_TO_LONG_RUN_RATIO[isRunWalk ? 'runWalk' : 'continuous'],
    maxSessionM * START_RATIOS.normal.capacity,
  );
  const capM = Math.max(
    FIRST_WEEK_CAP_M[level] * ratios.usual,
    MIN_CAP_TO_LONG_RUN_RATIO * longRunM,
    longRunM / (getMaxLongRunShare(profile) * MAX_STARTING_SHARE_RATIO),
  );
  const supportingM = Math.max(
    Math.min(roundUp(supportingCount * supportingRunM, ROUND_STEP_M), capM - longRunM),
    supportingCount * minM * MIN_STARTING_RATIOS.supporting,
    (supportingCount * getMinWorkoutM(context, RACE_WEEK)) / MAX_SHORTEST_TAPER_RATIO - longRunM,
  );
  return { longRunM, volumeM: longRunM + supportingM };
}

function growLongRun(context: PlanContext, week: number, fromM: number, percent: number): number {
  const { profile, maxLongRunM } = context;
  const limitM = Math.min(fromM * MAX_GROWTH_RATIO, maxLongRunM);
  const targetM = Math.min(fromM * (1 + percent / 100), limitM);
  const roundedM = roundDown(Math.min(targetM + ROUND_STEP_M / 2, limitM), ROUND_STEP_M);
  const reachableM = roundedM * GROWTH_RATIO_AFTER_ROUNDING ** countGrowthWeeksAfter(profile, week);
  const canRound =
    roundedM > fromM && reachableM >= Math.min(PREFERRED_PEAK_M[profile.goal], maxLongRunM);
  return canRound ? roundedM : roundDown(Math.min(targetM + FINE_STEP_M / 2, limitM), FINE_STEP_M);
}

/** For weeks 2 to 7. Each derives from what the previous weeks hold after rounding. */
export function getNextWeekTargets(
  context: PlanContext,
  previousWeeks: readonly PlannedWorkout[][],
  outline: WeekOutline,
): WeekTargets {
  const week = previousWeeks.length + 1;
  const previousWeek = previousWeeks.at(-1) ?? [];
  const previousVolumeM = getVolumeM(previousWeek);
  const previousLongRunM = getLongestDistanceM(previousWeek);
  if (week === RECOVERY_WEEK) {
    const longRunM = previousLongRunM * RECOVERY_WEEK_RATIOS.longRun;
    return {
      volumeM: previousVolumeM * RECOVERY_WEEK_RATIOS.volume,
      longRunM: context.isRunWalk ? longRunM : roundLongRun(longRunM),
    };
  }
  if (isEarlyTaperWeek(context.profile, week, previousLongRunM)) {
    const { goal, daysPerWeek } = context.profile;
    const raceWeekM = GOAL_DISTANCE_M[goal] + (daysPerWeek - 1) * RACE_WEEK_EASY_RUN_M;
    return {
      volumeM: clampValue(
        raceWeekM / MAX_GROWTH_RATIO,
        previousVolumeM * PREFERRED_EARLY_TAPER_RATIO,
        previousVolumeM * EARLY_TAPER_RATIOS.volume,
      ),
      longRunM: roundLongRun(previousLongRunM * EARLY_TAPER_RATIOS.longRun),
    };
  }

  const longestM = getLongestDistanceM(previousWeeks.slice(-LONGEST_RUN_WINDOW_WEEKS).flat());
  const maxVolumeM = previousVolumeM * MAX_GROWTH_RATIO;
  if (context.isRunWalk) return { volumeM: maxVolumeM, longRunM: longestM * MAX_GROWTH_RATIO };
  // Half a step makes up for what rounding down takes away.
  const targetM = previousVolumeM * (1 + outline.volumeGrowthPercent / 100) + ROUND_STEP_M / 2;
  return {
    volumeM: Math.min(maxVolumeM, Math.max(targetM, getVolumeM(previousWeeks[0] ?? []))),
    longRunM: growLongRun(context, week, longestM, outline.longRunGrowthPercent),
  };
}
