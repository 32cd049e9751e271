import type { LocationFix } from '@/types/tracking';

import { getDistanceM, getOffset, type Offset } from './geometry';

const MAX_ACCURACY_M = 30;
const NOISE_PER_ACCURACY = 0.6;
const NOISE_PER_JITTER = 9.5;
const JITTER_SMOOTHING = 0.1;
// Over longer intervals, the residual measures turns and changes of speed, not noise.
const MAX_JITTER_SPAN_MS = 3000;

export type UsableFix = LocationFix & { accuracyM: number };

/** An accepted fix on the local plane. Samples form a linked list, so appending copies nothing. */
export interface Sample extends Offset {
  fix: UsableFix;
  timestampMs: number;
  /** The running mean of each fix's distance from the line between its neighbours. */
  jitterM: number;
  /** The scale of the position error, from the reported accuracy or the jitter if it shows more. */
  noiseM: number;
  previous: Sample | null;
}

export function isUsableFix(fix: LocationFix): fix is UsableFix {
  return fix.accuracyM !== null && fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
}

function updateJitterM(middle: Sample, last: Offset, lastTimestampMs: number): number {
  const first = middle.previous;
  if (!first || lastTimestampMs - first.timestampMs > MAX_JITTER_SPAN_MS) return middle.jitterM;
  const fraction = (middle.timestampMs - first.timestampMs) / (lastTimestampMs - first.timestampMs);
  const residualM = getDistanceM(middle, {
    eastM: first.eastM + fraction * (last.eastM - first.eastM),
    northM: first.northM + fraction * (last.northM - first.northM),
  });
  return middle.jitterM + JITTER_SMOOTHING * (residualM - middle.jitterM);
}

export function createSample(fix: UsableFix, previous: Sample | null): Sample {
  const step = getOffset(previous?.fix ?? fix, fix);
  const eastM = (previous?.eastM ?? 0) + step.eastM;
  const northM = (previous?.northM ?? 0) + step.northM;
  const jitterM = previous ? updateJitterM(previous, { eastM, northM }, fix.timestampMs) : 0;
  const noiseM = Math.min(
    MAX_ACCURACY_M,
    Math.max(NOISE_PER_ACCURACY * fix.accuracyM, NOISE_PER_JITTER * jitterM),
  );
  return { fix, timestampMs: fix.timestampMs, eastM, northM, jitterM, noiseM, previous };
}

export function getElapsedS(from: Sample, to: Sample): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

export function getImpliedSpeedMps(from: Sample, to: Sample): number {
  return getDistanceM(from, to) / getElapsedS(from, to);
}
