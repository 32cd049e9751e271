import { sumBy } from '@/lib/domain/math';
import { isEffortBased } from '@/lib/domain/plan/effort';
import { getMidPace, isWalk } from '@/lib/domain/plan/segments';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { Segment, Workout } from '@/types/plan';
import type { RoutePoint } from '@/types/run';
import type { LocationFix } from '@/types/tracking';

import type { RunState } from './run-state';
import { isUsableFix } from './sample';

const MAX_STRONG_ACCURACY_M = 15;
const SIGNAL_TIMEOUT_MS = 10_000;
const PACE_WINDOW_S = { min: 8, max: 30 };

export type GpsSignal = 'searching' | 'strong' | 'fair' | 'weak';

/** An old fix, such as the cached one that a receiver delivers first, rates as weak. */
export function getFixSignal(fix: LocationFix, nowMs: number): GpsSignal {
  if (!isUsableFix(fix) || nowMs - fix.timestampMs > SIGNAL_TIMEOUT_MS) return 'weak';
  return fix.accuracyM <= MAX_STRONG_ACCURACY_M ? 'strong' : 'fair';
}

export function getRunSignal({ lastUsableFix, clockMs, setup }: RunState): GpsSignal {
  if (lastUsableFix) return getFixSignal(lastUsableFix, clockMs);
  return clockMs - setup.startedAtMs > SIGNAL_TIMEOUT_MS ? 'weak' : 'searching';
}

/** The last 30 s, or less after a step change so that an interval's pace shows at once. */
function getPaceWindow({ route, guidance }: RunState): RoutePoint[] {
  const points: RoutePoint[] = [];
  const endS = route?.point.movingTimeS ?? 0;
  const stepTimeS = endS - guidance.stepStart.movingTimeS;
  const windowS = Math.min(PACE_WINDOW_S.max, Math.max(PACE_WINDOW_S.min, stepTimeS));
  for (let node = route; node; node = node.previous) {
    points.push(node.point);
    const spanS = endS - node.point.movingTimeS;
    if (spanS >= windowS || node.isSectionStart) return spanS >= PACE_WINDOW_S.min ? points : [];
  }
  return [];
}

/** The least-squares slope of distance over time, in s/km. Null while the pace is unknown. */
export function getCurrentPace(state: RunState): number | null {
  if (!state.motion || state.motion.stopStart || getRunSignal(state) === 'weak') return null;
  const points = getPaceWindow(state);
  if (points.length === 0) return null;
  const meanTimeS = sumBy(points, (point) => point.movingTimeS) / points.length;
  const covariance = sumBy(points, (point) => (point.movingTimeS - meanTimeS) * point.distanceM);
  const variance = sumBy(points, (point) => (point.movingTimeS - meanTimeS) ** 2);
  return calculatePace(covariance / variance, 1) || null;
}

/** Recoveries, walks and run/walk workouts are run by feel. */
export function hasPaceTarget(workout: Workout, step: Segment): boolean {
  return step.kind !== 'recovery' && !isWalk(step) && !isEffortBased(workout);
}

/** The middle of the step's pace range, as a treadmill shows it. */
export function getTreadmillSpeedKmh(step: Segment): number {
  return 3600 / getMidPace(step);
}
