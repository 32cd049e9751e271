import type { HardWorkoutOutline, PaceZone, Segment, WorkInterval } from '@/types/plan';

import { hasPaceRelatedInjury } from './health-conditions';
import type { PlanContext, PlannedWorkout } from './plan-context';
import {
  BASE_WORK_ALLOWANCE_S,
  MAX_INTERVAL_REPEAT_S,
  MAX_WORK_SHARES,
  MIN_REPEAT_COUNT,
  MIN_WARMUP_AND_COOLDOWN_S,
} from './plan-limits';
import {
  getMidPace,
  getStepDistanceM,
  getStepDurationS,
  getTotalDistanceM,
  getTotalDurationS,
} from './segments';
import {
  createDistanceSegment,
  createTimedSegment,
  type PaceRange,
  roundDown,
  roundUp,
  type WorkoutSize,
} from './workout-sizes';

type HardWorkout = Omit<PlannedWorkout, 'weekday'>;

/** Only the race week asks for race pace, so an outline cannot. */
export interface HardWorkoutRequest extends Omit<HardWorkoutOutline, 'paceZone'> {
  paceZone: PaceZone;
}

interface HardWorkoutSize extends WorkoutSize {
  /** For the warm-up and cool-down together. */
  maxEasyTimeS: number;
}

/** Longest first. When a repeat does not fit, the next one is tried. */
const WORK_LADDERS: Record<'timed' | PaceZone, readonly WorkInterval[]> = {
  timed: ['300s', '180s', '120s', '60s', '30s'],
  interval: ['1000m', '800m', '400m', '200m', '30s'],
  threshold: ['1000m', '800m', '180s', '120s', '60s', '30s'],
  race: ['1000m', '800m', '400m', '60s', '30s'],
};
const MAX_REPEAT_COUNT = 12;
const MIN_RECOVERY_S = 60;
const RECOVERY_STEP_S = 30;
/** Shorter threshold repeats, and the shortest repeats of any zone, are run as a fartlek. */
const MIN_INTERVALS_REPEAT_S: Record<PaceZone, number> = { threshold: 120, interval: 31, race: 31 };
/** Repeats give way to the warm-up and cool-down until these have a fair share of the workout. */
const PREFERRED_EASY_SHARE = 0.4;
const SUFFICIENT_EASY_TIME_S = 1200;
const WARMUP_SHARE = 0.55;
const ROUND_WARMUP_STEP_S = 300;

function createWorkSegment(interval: WorkInterval, pace: PaceRange): Segment {
  const amount = Number.parseInt(interval, 10);
  return interval.endsWith('m')
    ? createDistanceSegment('run', amount, pace)
    : createTimedSegment('run', amount, pace);
}

/** Shorter repeats need a shorter recovery, though not in proportion. */
function getRecoveryS(requestedS: number, repeatRatio: number): number {
  return Math.max(MIN_RECOVERY_S, roundUp(requestedS * Math.sqrt(repeatRatio), RECOVERY_STEP_S));
}

/** The time left for the warm-up and cool-down, in whole minutes. */
function getEasyTimeS(repeats: readonly Segment[], size: HardWorkoutSize, easy: PaceRange): number {
  const byDistanceS = ((size.maxDistanceM - getTotalDistanceM(repeats)) * getMidPace(easy)) / 1000;
  const byDurationS = size.maxDurationS - getTotalDurationS(repeats);
  return roundDown(Math.min(byDistanceS, byDurationS, size.maxEasyTimeS), 60);
}

function addWarmupAndCooldown(repeats: Segment[], easyTimeS: number, easy: PaceRange): Segment[] {
  const stepS = easyTimeS >= 3 * ROUND_WARMUP_STEP_S ? ROUND_WARMUP_STEP_S : 60;
  const warmupS = Math.round((easyTimeS * WARMUP_SHARE) / stepS) * stepS;
  return [
    createTimedSegment('warmup', warmupS, easy),
    ...repeats,
    createTimedSegment('cooldown', easyTimeS - warmupS, easy),
  ];
}

/** The most repeats of `work` that a week of `weekVolumeM` allows. */
export function countAllowedRepeats(work: Segment, zone: PaceZone, weekVolumeM: number): number {
  return Math.floor(
    Math.max(
      (MAX_WORK_SHARES[zone] * weekVolumeM) / getStepDistanceM(work),
      BASE_WORK_ALLOWANCE_S / getStepDurationS(work),
    ),
  );
}

/**
 * The workout closest to `outline` that fits: first with fewer repeats, then with shorter ones.
 * Null when not even three 30-second repeats fit.
 */
export function createHardWorkout(
  { profile, paces }: PlanContext,
  outline: HardWorkoutRequest,
  size: HardWorkoutSize,
  weekVolumeM: number,
): HardWorkout | null {
  const paceZone = hasPaceRelatedInjury(profile) ? 'threshold' : outline.paceZone;
  const requestedRepeatS = getStepDurationS(
    createWorkSegment(outline.workInterval, paces[paceZone]),
  );
  const maxRepeatS = Math.min(
    requestedRepeatS,
    paceZone === 'interval' ? MAX_INTERVAL_REPEAT_S : Infinity,
  );

  for (const interval of WORK_LADDERS[outline.workInterval.endsWith('s') ? 'timed' : paceZone]) {
    const work = createWorkSegment(interval, paces[paceZone]);
    const repeatS = getStepDurationS(work);
    if (repeatS > maxRepeatS) continue;
    const type = repeatS < MIN_INTERVALS_REPEAT_S[paceZone] ? 'fartlek' : outline.type;
    const recovery = createTimedSegment(
      'recovery',
      getRecoveryS(outline.recoveryS, repeatS / requestedRepeatS),
      type === 'fartlek' ? paces.easy : paces.jog,
    );
    const maxRepeatCount = Math.min(
      MAX_REPEAT_COUNT,
      Math.floor(outline.repeatCount * (requestedRepeatS / repeatS)),
      countAllowedRepeats(work, paceZone, weekVolumeM),
    );
    for (let repeat = maxRepeatCount; repeat >= MIN_REPEAT_COUNT; repeat -= 1) {
      const repeats = [work, recovery].map((segment) => ({ ...segment, repeat }));
      const easyTimeS = getEasyTimeS(repeats, size, paces.easy);
      const easyShare = easyTimeS / (easyTimeS + getTotalDurationS(repeats));
      const isBalanced = easyShare >= PREFERRED_EASY_SHARE || easyTimeS >= SUFFICIENT_EASY_TIME_S;
      if (easyTimeS >= MIN_WARMUP_AND_COOLDOWN_S && isBalanced) {
        const segments = addWarmupAndCooldown(repeats, easyTimeS, paces.easy);
        return { type, paceZone, isRace: false, segments };
      }
    }
  }
  return null;
}
