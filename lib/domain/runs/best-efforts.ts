import { type RecordDistance, recordDistanceSchema, type Run } from '@/types/run';

import { interpolateAtDistance, type Progress } from './route-progress';

const RECORD_DISTANCES_M: Record<RecordDistance, number> = {
  '1k': 1000,
  '5k': 5000,
  '10k': 10_000,
  half: 21_097.5,
  marathon: 42_195,
};

// Riegel's formula with these values stays within 6% under the records from 1 km to the marathon.
const WORLD_RECORD_1K_S = 130;
const WORLD_RECORD_EXPONENT = 1.06;

// Distances are shown to 10 m, so a run that reads 5,00 km must count as a 5K.
const DISPLAY_ROUNDING_M = 5;

export function isFasterThanWorldRecord(distanceM: number, durationS: number): boolean {
  return durationS < WORLD_RECORD_1K_S * (distanceM / 1000) ** WORLD_RECORD_EXPONENT;
}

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
 * the run is taken to have an even pace. A run that beats a world record includes a vehicle or a GPS
 * fault, which shortens its other times too, so it gets none.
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
    if (isFasterThanWorldRecord(spanM, timeS)) return {};
    bestEffortsS[recordDistance] = timeS;
  }
  return bestEffortsS;
}
