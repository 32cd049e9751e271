import { clampValue } from '@/lib/domain/math';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { Route, Run } from '@/types/run';

import { interpolateAtDistance, type Progress } from './route-progress';

const SAMPLE_COUNT = 80;
const MIN_CHARTED_DISTANCE_M = 300;
// Over a shorter stretch, GPS noise outweighs the changes of pace.
const MIN_AVERAGING_DISTANCE_M = 150;

const AXIS_STEP_SEC_PER_KM = 30;
const MIN_AXIS_RANGE_SEC_PER_KM = 90;
// One slow stretch, such as a crossing, must not flatten the rest of the chart.
const MAX_PACE_TO_AVERAGE_RATIO = 1.8;

interface PaceSeries {
  /** Evenly spaced from the start of the run to its end, and inside the axis. */
  pacesSecPerKm: number[];
  axis: { fastestSecPerKm: number; slowestSecPerKm: number };
}

function accumulateSplits({ splits }: Run): Progress[] {
  let movingTimeS = 0;
  return splits.map((split) => {
    movingTimeS += split.durationS;
    return { distanceM: (split.km - 1) * 1000 + split.distanceM, movingTimeS };
  });
}

function createAxis(pacesSecPerKm: readonly number[]): PaceSeries['axis'] {
  const fastest = Math.min(...pacesSecPerKm);
  const slowest = Math.max(...pacesSecPerKm);
  const margin = Math.max(0, MIN_AXIS_RANGE_SEC_PER_KM - (slowest - fastest)) / 2;
  return {
    fastestSecPerKm: Math.floor((fastest - margin) / AXIS_STEP_SEC_PER_KM) * AXIS_STEP_SEC_PER_KM,
    slowestSecPerKm: Math.ceil((slowest + margin) / AXIS_STEP_SEC_PER_KM) * AXIS_STEP_SEC_PER_KM,
  };
}

/** From the route, or from the splits when it is not at hand. Null when neither has the detail. */
export function createPaceSeries(run: Run, route: Route | null): PaceSeries | null {
  const measuredPoints = route ? route.flat() : accumulateSplits(run);
  if (measuredPoints.length < 2 || run.distanceM < MIN_CHARTED_DISTANCE_M) return null;
  const points = [{ distanceM: 0, movingTimeS: 0 }, ...measuredPoints];
  const totalM = points.at(-1)?.distanceM ?? 0;
  const stepM = totalM / (SAMPLE_COUNT - 1);
  const spanM = Math.min(Math.max(MIN_AVERAGING_DISTANCE_M, 1.5 * stepM), totalM);
  const pacesSecPerKm = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const startM = clampValue(index * stepM - spanM / 2, 0, totalM - spanM);
    const durationS =
      interpolateAtDistance(points, startM + spanM, 'movingTimeS') -
      interpolateAtDistance(points, startM, 'movingTimeS');
    const maxPaceSecPerKm = Math.round(run.avgPaceSecPerKm * MAX_PACE_TO_AVERAGE_RATIO);
    return Math.min(calculatePace(spanM, durationS), maxPaceSecPerKm);
  });
  return { pacesSecPerKm, axis: createAxis(pacesSecPerKm) };
}
