import { calculatePace } from '@/lib/domain/run-metrics';
import type { SegmentResult } from '@/types/run';

export type SegmentVerdict = 'onTarget' | 'fast' | 'slow' | 'skipped';

// GPS cannot time a short repeat more precisely than this.
const PACE_TOLERANCE_SEC_PER_KM = 5;

export function getSegmentVerdict(result: SegmentResult): SegmentVerdict {
  if (result.isSkipped) return 'skipped';
  if (result.distanceM === 0) return 'slow';
  const paceSecPerKm = calculatePace(result.distanceM, result.durationS);
  if (paceSecPerKm < result.paceMinSec - PACE_TOLERANCE_SEC_PER_KM) return 'fast';
  if (paceSecPerKm > result.paceMaxSec + PACE_TOLERANCE_SEC_PER_KM) return 'slow';
  return 'onTarget';
}

/** Counts the work segments only: not the warm-up, the recoveries or the cool-down. */
export function countRepeatsOnTarget(results: readonly SegmentResult[]): {
  onTargetCount: number;
  repeatCount: number;
} {
  const repeats = results.filter((result) => result.kind === 'run');
  const onTargetRepeats = repeats.filter((result) => getSegmentVerdict(result) === 'onTarget');
  return { onTargetCount: onTargetRepeats.length, repeatCount: repeats.length };
}
