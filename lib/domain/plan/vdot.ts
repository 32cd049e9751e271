// Daniels and Gilbert: the oxygen cost of running at v m/min is a quadratic in v.
const COST_CONSTANT = -4.6;
const COST_LINEAR = 0.182258;
const COST_QUADRATIC = 0.000104;
const RACE_TIME_ITERATION_COUNT = 8;

/** The fraction of VO2max that can be held for `timeS`. */
function getSustainableFraction(timeS: number): number {
  const minutes = timeS / 60;
  return (
    0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes)
  );
}

export function calculateVdot(distanceM: number, timeS: number): number {
  const speedMPerMin = distanceM / (timeS / 60);
  const oxygenCost =
    COST_CONSTANT + COST_LINEAR * speedMPerMin + COST_QUADRATIC * speedMPerMin ** 2;
  return oxygenCost / getSustainableFraction(timeS);
}

/** The pace in s/km whose oxygen cost is `fraction` of `vdot`. */
export function calculateVdotPace(vdot: number, fraction: number): number {
  const discriminant = COST_LINEAR ** 2 - 4 * COST_QUADRATIC * (COST_CONSTANT - fraction * vdot);
  const speedMPerMin = (Math.sqrt(discriminant) - COST_LINEAR) / (2 * COST_QUADRATIC);
  return 60_000 / speedMPerMin;
}

/** The inverse of `calculateVdot`, by fixed-point iteration. */
export function calculateRaceTimeS(vdot: number, distanceM: number): number {
  let timeS = 0;
  for (let iteration = 0; iteration < RACE_TIME_ITERATION_COUNT; iteration += 1) {
    timeS = (calculateVdotPace(vdot, getSustainableFraction(timeS)) * distanceM) / 1000;
  }
  return timeS;
}
