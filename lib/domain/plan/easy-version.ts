import type { Segment, Workout } from '@/types/plan';

import { isEffortBased } from './effort';
import { getTotalDistanceM, getTotalDurationS, isHardWorkout, isWalk } from './segments';
import {
  createDistanceSegment,
  FINE_STEP_M,
  MIN_WORKOUT_DISTANCE_M,
  roundDown,
} from './workout-sizes';

const DURATION_STEP_S = 30;

/** Drops repeats where there are several, and otherwise shortens the main segment. */
function shortenTimedSegment(segment: Segment, volumeRatio: number): Segment {
  if (segment.repeat > 1) {
    return { ...segment, repeat: Math.max(1, Math.floor(segment.repeat * volumeRatio)) };
  }
  if (segment.kind !== 'run') return segment;
  const durationS = roundDown(getTotalDurationS([segment]) * volumeRatio, DURATION_STEP_S);
  return { ...segment, distanceM: null, durationS: Math.max(DURATION_STEP_S, durationS) };
}

function createEasySegments(workout: Workout, volumeRatio: number): Segment[] {
  if (isEffortBased(workout)) {
    return workout.segments.map((segment) => shortenTimedSegment(segment, volumeRatio));
  }
  // A hard workout warms up at the easy pace; any other is run at it throughout.
  const easyKind = isHardWorkout(workout) ? 'warmup' : 'run';
  const easySegment = workout.segments.find(({ kind }) => kind === easyKind);
  if (!easySegment || isWalk(easySegment)) return workout.segments;
  const totalM = getTotalDistanceM(workout.segments);
  const distanceM = Math.max(totalM * volumeRatio, Math.min(totalM, MIN_WORKOUT_DISTANCE_M));
  return [createDistanceSegment('run', roundDown(distanceM, FINE_STEP_M), easySegment)];
}

/** The workout at the easy pace and `volumeRatio` times its size. A long run keeps its type. */
export function createEasyVersion(workout: Workout, volumeRatio: number): Workout {
  const segments = createEasySegments(workout, volumeRatio);
  const isTimed = isEffortBased(workout);
  return {
    ...workout,
    type: workout.type === 'long' ? 'long' : 'easy',
    segments,
    targetDistanceM: isTimed ? null : Math.round(getTotalDistanceM(segments)),
    targetDurationS: isTimed ? Math.round(getTotalDurationS(segments)) : null,
    isRace: false,
    paceZone: null,
  };
}
