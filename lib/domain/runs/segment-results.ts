import { calculatePace, getPaceVerdict, type PaceVerdict } from '@/lib/domain/run-metrics';
import type { SegmentResult } from '@/types/run';

export type SegmentVerdict = PaceVerdict | 'skipped';

export function getSegmentVerdict(result: SegmentResult): SegmentVerdict {
  if (result.isSkipped) return 'skipped';
  if (result.distanceM === 0) return 'slow';
  return getPaceVerdict(calculatePace(result.distanceM, result.durationS), result);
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
