import type { Segment } from '@/types/plan';

import { WALK_PACE } from './paces';
import type { PlanContext } from './plan-context';
import { getMidPace, getTotalDistanceM, getTotalDurationS } from './segments';
import {
  createTimedSegment,
  MIN_WORKOUT_DISTANCE_M,
  type PaceRange,
  roundDown,
  type WorkoutSize,
} from './workout-sizes';

interface RunWalkStage {
  runS: number;
  walkS: number;
  /** The most running in one workout. */
  totalRunS: number;
}

const RACE_WEEK_STAGE: RunWalkStage = { runS: 900, walkS: 120, totalRunS: 900 };
/** Weeks 1 to 7. Three workouts of week 1 hold under 3 km of running, which suits a high BMI. */
const BEGINNER_STAGES: readonly RunWalkStage[] = [
  { runS: 60, walkS: 90, totalRunS: 480 },
  { runS: 90, walkS: 90, totalRunS: 630 },
  { runS: 180, walkS: 90, totalRunS: 900 },
  { runS: 300, walkS: 120, totalRunS: 600 },
  { runS: 480, walkS: 120, totalRunS: 1200 },
  { runS: 900, walkS: 120, totalRunS: 1380 },
  { runS: 1500, walkS: 120, totalRunS: 1500 },
];
/** For a runner who has lately covered `MIN_WORKOUT_DISTANCE_M`. */
const RETURNING_STAGES: readonly RunWalkStage[] = [
  { runS: 240, walkS: 90, totalRunS: 720 },
  { runS: 300, walkS: 90, totalRunS: 900 },
  { runS: 480, walkS: 90, totalRunS: 960 },
  { runS: 360, walkS: 90, totalRunS: 720 },
  { runS: 720, walkS: 120, totalRunS: 1200 },
  { runS: 1200, walkS: 120, totalRunS: 1200 },
  { runS: 1500, walkS: 120, totalRunS: 1500 },
];
/** The warm-up and cool-down together: 8 minutes, or a quarter of a short session. */
const MIN_WALKING = { durationS: 480, sessionShare: 0.25 };
const MIN_CLOSING_RUN_S = 180;
const WARMUP_SHARE = 0.6;

/** The time at `pace` that still fits in `size` after `segments`. */
function getTimeLeftS(segments: readonly Segment[], size: WorkoutSize, pace: PaceRange): number {
  return Math.min(
    size.maxDurationS - getTotalDurationS(segments),
    ((size.maxDistanceM - getTotalDistanceM(segments)) * getMidPace(pace)) / 1000,
  );
}

/** As many full repeats as fit, then one shorter run in the room that is left. */
function createRunningSegments(stage: RunWalkStage, size: WorkoutSize, jog: PaceRange): Segment[] {
  const walkingS = Math.min(MIN_WALKING.durationS, MIN_WALKING.sessionShare * size.maxDurationS);
  const reservedWalk = createTimedSegment('warmup', walkingS, WALK_PACE);
  const getRunLeftS = (segments: readonly Segment[]): number =>
    getTimeLeftS([reservedWalk, ...segments], size, jog);

  const hasSeveralRuns = stage.totalRunS > stage.runS;
  const maxRepeatCount = hasSeveralRuns ? Math.floor(stage.totalRunS / stage.runS) : 0;
  for (let repeat = maxRepeatCount; repeat > 0; repeat -= 1) {
    const repeats = [
      createTimedSegment('run', stage.runS, jog, repeat),
      createTimedSegment('recovery', stage.walkS, WALK_PACE, repeat),
    ];
    const runLeftS = Math.min(getRunLeftS(repeats), stage.totalRunS - repeat * stage.runS);
    if (runLeftS >= MIN_CLOSING_RUN_S) {
      const closingRunS = roundDown(Math.min(runLeftS, stage.runS), 60);
      return [...repeats, createTimedSegment('run', closingRunS, jog)];
    }
    if (runLeftS >= 0 && repeat > 1) return repeats;
  }
  return [createTimedSegment('run', roundDown(Math.min(stage.runS, getRunLeftS([])), 60), jog)];
}

/** The week's run/walk pattern between two walks that fill `size`, to a multiple of `stepS`. */
export function createRunWalkSegments(
  { profile, paces }: PlanContext,
  week: number,
  size: WorkoutSize,
  stepS: number,
): Segment[] {
  const isReturning =
    profile.level !== 'never' && (profile.longestRecentRunM ?? 0) >= MIN_WORKOUT_DISTANCE_M;
  const stage = (isReturning ? RETURNING_STAGES : BEGINNER_STAGES)[week - 1] ?? RACE_WEEK_STAGE;
  const running = createRunningSegments(stage, size, paces.easy);
  const walkingS = roundDown(getTimeLeftS(running, size, WALK_PACE), stepS);
  const warmupS = Math.round((walkingS * WARMUP_SHARE) / 60) * 60;
  return [
    createTimedSegment('warmup', warmupS, WALK_PACE),
    ...running,
    createTimedSegment('cooldown', walkingS - warmupS, WALK_PACE),
  ];
}

export function createWalkSegments(size: WorkoutSize): Segment[] {
  return [createTimedSegment('run', roundDown(getTimeLeftS([], size, WALK_PACE), 60), WALK_PACE)];
}
