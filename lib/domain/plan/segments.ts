import { sumBy } from '@/lib/domain/math';
import type { Segment, Workout } from '@/types/plan';

export const WALK_PACE_MIN_SEC = 630;

// Easing off slows the pace twice as much as stepping up quickens it.
const EASING_PACE_GAIN = 0.5;
const QUICKENING_PACE_GAIN = 0.25;

/** One repeat of a segment, in the order in which it is run. */
export interface WorkoutStep extends Segment {
  /** From 0 to `repeat - 1`. */
  repeatIndex: number;
}

export function isWalk(segment: Pick<Segment, 'paceMinSec'>): boolean {
  return segment.paceMinSec >= WALK_PACE_MIN_SEC;
}

export function isHardWorkout({ type }: { type: Workout['type'] | null }): boolean {
  return type === 'intervals' || type === 'fartlek';
}

/** The workout's segments with `intensityFactor` applied to its hard efforts. */
export function getTargetSegments(workout: Workout): Segment[] {
  if (!isHardWorkout(workout)) return workout.segments;
  const gain = workout.intensityFactor < 1 ? EASING_PACE_GAIN : QUICKENING_PACE_GAIN;
  const paceScale = 1 + gain * (1 - workout.intensityFactor);
  return workout.segments.map((segment) =>
    segment.kind === 'run'
      ? {
          ...segment,
          paceMinSec: Math.round(segment.paceMinSec * paceScale),
          paceMaxSec: Math.round(segment.paceMaxSec * paceScale),
        }
      : segment,
  );
}

/** Pairs each `run` with the `recovery` that interleaves with it. Other segments stand alone. */
export function groupSegments(segments: readonly Segment[]): Segment[][] {
  const blocks: Segment[][] = [];
  segments.forEach((segment, index) => {
    const previous = segments[index - 1];
    const isInterleaved =
      segment.kind === 'recovery' && previous?.kind === 'run' && previous.repeat === segment.repeat;
    if (isInterleaved) blocks.at(-1)?.push(segment);
    else blocks.push([segment]);
  });
  return blocks;
}

export function expandSegments(segments: readonly Segment[]): WorkoutStep[] {
  return groupSegments(segments).flatMap((block) =>
    Array.from({ length: block[0]?.repeat ?? 0 }, (_, repeatIndex) =>
      block.map((segment) => ({ ...segment, repeatIndex })),
    ).flat(),
  );
}

export function getMidPace(segment: Pick<Segment, 'paceMinSec' | 'paceMaxSec'>): number {
  return (segment.paceMinSec + segment.paceMaxSec) / 2;
}

/** The distance of one repeat, at mid-range pace when the segment is timed. */
export function getStepDistanceM(segment: Segment): number {
  return segment.distanceM ?? ((segment.durationS ?? 0) * 1000) / getMidPace(segment);
}

/** The duration of one repeat, at mid-range pace when the segment has a distance. */
export function getStepDurationS(segment: Segment): number {
  return segment.durationS ?? ((segment.distanceM ?? 0) * getMidPace(segment)) / 1000;
}

export function getTotalDistanceM(segments: readonly Segment[]): number {
  return sumBy(segments, (segment) => getStepDistanceM(segment) * segment.repeat);
}

export function getTotalDurationS(segments: readonly Segment[]): number {
  return sumBy(segments, (segment) => getStepDurationS(segment) * segment.repeat);
}
