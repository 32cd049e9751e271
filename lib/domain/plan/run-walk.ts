import type { Segment } from '@/types/plan';

import { WALK_PACE } from './paces';
import { getMidPace, getTotalDistanceM, getTotalDurationS } from './segments';
import { createTimedSegment, type PaceRange, roundDown, type WorkoutSize } from './workout-sizes';

interface RunWalkStage {
  runS: number;
  walkS: number;
  /** The most running in one workout. */
  totalRunS: number;
}

const RACE_WEEK_STAGE: RunWalkStage = { runS: 900, walkS: 120, totalRunS: 900 };
/** Weeks 1 to 7. Three workouts of week 1 hold under 3 km of running, which suits a high BMI. */
const STAGES: readonly RunWalkStage[] = [
  { runS: 60, walkS: 90, totalRunS: 480 },
  { runS: 90, walkS: 90, totalRunS: 720 },
  { runS: 180, walkS: 90, totalRunS: 900 },
  { runS: 300, walkS: 120, totalRunS: 780 },
  { runS: 480, walkS: 120, totalRunS: 1260 },
  { runS: 900, walkS: 120, totalRunS: 1440 },
  { runS: 1500, walkS: 120, totalRunS: 1500 },
];
const MIN_WALKING_S = 300;
const MIN_CLOSING_RUN_S = 120;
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
  const reservedWalk = createTimedSegment('warmup', MIN_WALKING_S, WALK_PACE);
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
  week: number,
  size: WorkoutSize,
  jog: PaceRange,
  stepS: number,
): Segment[] {
  const running = createRunningSegments(STAGES[week - 1] ?? RACE_WEEK_STAGE, size, jog);
  const walkingS = roundDown(getTimeLeftS(running, size, WALK_PACE), stepS);
  const warmupS = roundDown(walkingS * WARMUP_SHARE, 60);
  return [
    createTimedSegment('warmup', warmupS, WALK_PACE),
    ...running,
    createTimedSegment('cooldown', walkingS - warmupS, WALK_PACE),
  ];
}

export function createWalkSegments(size: WorkoutSize): Segment[] {
  return [createTimedSegment('run', roundDown(getTimeLeftS([], size, WALK_PACE), 60), WALK_PACE)];
}
