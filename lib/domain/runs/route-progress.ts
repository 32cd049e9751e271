import type { RoutePoint } from '@/types/run';

/** A run's totals at one moment. */
export type Progress = Pick<RoutePoint, 'distanceM' | 'movingTimeS'>;

/**
 * The value of `field` at `distanceM`, interpolated between the nearest points and clamped to the
 * first and last. `points` are in ascending order of distance.
 */
export function interpolateAtDistance<Field extends string>(
  points: readonly Record<Field | 'distanceM', number>[],
  distanceM: number,
  field: Field,
): number {
  let low = 0;
  let high = points.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((points[middle]?.distanceM ?? 0) < distanceM) low = middle + 1;
    else high = middle;
  }
  const after = points[low];
  const before = points[low - 1];
  if (!after) throw new Error('interpolateAtDistance requires at least one point.');
  if (!before || after.distanceM <= distanceM) return after[field];
  const ratio = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
  return before[field] + ratio * (after[field] - before[field]);
}
