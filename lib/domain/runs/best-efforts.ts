import { calculatePace } from '@/lib/domain/run-metrics';
import { type RecordDistance, recordDistanceSchema, type Run } from '@/types/run';

import { interpolateAtDistance, type Progress } from './route-progress';

const RECORD_DISTANCES_M: Record<RecordDistance, number> = {
  '1k': 1000,
  '5k': 5000,
  '10k': 10_000,
  half: 21_097.5,
  marathon: 42_195,
};

/** About the 1 km world record. Anything faster was not covered on foot. */
export const MIN_PLAUSIBLE_PACE_SEC_PER_KM = 130;

// Distances are shown to 10 m, so a run that reads 5,00 km must count as a 5K.
const DISPLAY_ROUNDING_M = 5;

function findFastestTimeS(points: readonly Progress[], totals: Progress, spanM: number): number {
  let fastestS = totals.movingTimeS;
  for (const { distanceM, movingTimeS } of points) {
    if (distanceM >= spanM) {
      const startS = interpolateAtDistance(points, distanceM - spanM, 'movingTimeS');
      fastestS = Math.min(fastestS, movingTimeS - startS);
    }
  }
  return Math.round(fastestS);
}

/**
 * The fastest moving time over each record distance, anywhere in the run. With no `routePoints`,
 * the run is taken to have an even pace.
 */
export function findBestEfforts(
  routePoints: readonly Progress[],
  totals: Progress,
): Run['bestEffortsS'] {
  const points = [{ distanceM: 0, movingTimeS: 0 }, ...routePoints, totals];
  const bestEffortsS: Run['bestEffortsS'] = {};
  for (const recordDistance of recordDistanceSchema.options) {
    const spanM = RECORD_DISTANCES_M[recordDistance];
    if (totals.distanceM + DISPLAY_ROUNDING_M < spanM) break;
    const timeS = findFastestTimeS(points, totals, spanM);
    if (calculatePace(spanM, timeS) >= MIN_PLAUSIBLE_PACE_SEC_PER_KM) {
      bestEffortsS[recordDistance] = timeS;
    }
  }
  return bestEffortsS;
}
