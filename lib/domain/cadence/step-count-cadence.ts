import { CADENCE_WINDOW_MS, MAX_CADENCE_SPM, MIN_CADENCE_SPM } from './cadence-window';

/** A cumulative count, with the time of its last step. */
export interface StepReading {
  stepCount: number;
  timestampMs: number;
}

// A step counter may hold its events back for up to 10 s, so one window can have a single reading.
const MAX_READING_AGE_MS = 12_000;
const MAX_STOPPED_RATE_SPM = 40;
const MIN_SPAN_MS = 8000;
export const MAX_STEP_SPAN_MS = 22_000;

function calculateRateSpm(from: StepReading, to: StepReading): number {
  return ((to.stepCount - from.stepCount) * 60_000) / (to.timestampMs - from.timestampMs);
}

/** An average across a stop would read low and trigger the low-cadence cue. */
function hasStop(readings: readonly StepReading[]): boolean {
  return readings.some((reading, index) => {
    const previous = readings[index - 1];
    return previous !== undefined && calculateRateSpm(previous, reading) < MAX_STOPPED_RATE_SPM;
  });
}

/**
 * Steps per minute between the last reading and the one closest to 10 s before it. Null when the
 * last reading is stale, or the readings span too little time or a stop. `readings` are oldest first.
 */
export function calculateStepCadenceSpm(
  readings: readonly StepReading[],
  nowMs: number,
): number | null {
  const last = readings.at(-1);
  if (!last || nowMs - last.timestampMs > MAX_READING_AGE_MS) return null;
  const getSpanMs = (reading: StepReading): number => last.timestampMs - reading.timestampMs;
  const first =
    readings.findLast((reading) => getSpanMs(reading) >= CADENCE_WINDOW_MS) ?? readings[0] ?? last;
  const spanMs = getSpanMs(first);
  if (spanMs < MIN_SPAN_MS || spanMs > MAX_STEP_SPAN_MS) return null;
  if (hasStop(readings.slice(readings.indexOf(first)))) return null;
  const cadenceSpm = Math.round(calculateRateSpm(first, last));
  return cadenceSpm >= MIN_CADENCE_SPM && cadenceSpm <= MAX_CADENCE_SPM ? cadenceSpm : null;
}
