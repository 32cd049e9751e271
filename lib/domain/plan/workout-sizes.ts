import type { Segment, SegmentKind } from '@/types/plan';

import { getMidPace } from './segments';

export type PaceRange = Pick<Segment, 'paceMinSec' | 'paceMaxSec'>;

/** A workout must stay within both bounds. */
export interface WorkoutSize {
  maxDistanceM: number;
  maxDurationS: number;
}

export const MIN_WORKOUT_DISTANCE_M = 1500;
export const FINE_STEP_M = 100;
export const ROUND_STEP_M = 500;

// Keeps a product such as 1.1 × 3000 from rounding down a whole step.
const ROUNDING_TOLERANCE = 1e-9;

export function roundDown(value: number, step: number): number {
  return Math.floor(value / step + ROUNDING_TOLERANCE) * step;
}

export function roundUp(value: number, step: number): number {
  return Math.ceil(value / step - ROUNDING_TOLERANCE) * step;
}

/** The distance covered in `durationS` at mid-range pace. */
export function getDistanceAtPaceM(durationS: number, pace: PaceRange): number {
  return (durationS * 1000) / getMidPace(pace);
}

export function createDistanceSegment(
  kind: SegmentKind,
  distanceM: number,
  { paceMinSec, paceMaxSec }: PaceRange,
  repeat = 1,
): Segment {
  return { kind, durationS: null, distanceM, paceMinSec, paceMaxSec, repeat };
}

export function createTimedSegment(
  kind: SegmentKind,
  durationS: number,
  { paceMinSec, paceMaxSec }: PaceRange,
  repeat = 1,
): Segment {
  return { kind, durationS, distanceM: null, paceMinSec, paceMaxSec, repeat };
}
