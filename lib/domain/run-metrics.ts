const KCAL_PER_KG_PER_KM = 1.036;

export function calculateCalories(weightKg: number, distanceM: number): number {
  return Math.round(weightKg * (distanceM / 1000) * KCAL_PER_KG_PER_KM);
}

/** Seconds per km, or 0 when there is no distance. */
export function calculatePace(distanceM: number, durationS: number): number {
  return distanceM > 0 ? Math.round(durationS / (distanceM / 1000)) : 0;
}

/** GPS cannot time a short repeat more precisely than this. */
export const PACE_TOLERANCE_SEC_PER_KM = 5;

export type PaceVerdict = 'onTarget' | 'fast' | 'slow';

export function getPaceVerdict(
  paceSecPerKm: number,
  target: { paceMinSec: number; paceMaxSec: number },
): PaceVerdict {
  if (paceSecPerKm < target.paceMinSec - PACE_TOLERANCE_SEC_PER_KM) return 'fast';
  return paceSecPerKm > target.paceMaxSec + PACE_TOLERANCE_SEC_PER_KM ? 'slow' : 'onTarget';
}
