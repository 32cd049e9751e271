const KCAL_PER_KG_PER_KM = 1.036;

export function calculateCalories(weightKg: number, distanceM: number): number {
  return Math.round(weightKg * (distanceM / 1000) * KCAL_PER_KG_PER_KM);
}

/** Seconds per km, or 0 when there is no distance. */
export function calculatePace(distanceM: number, durationS: number): number {
  return distanceM > 0 ? Math.round(durationS / (distanceM / 1000)) : 0;
}
