import { getDistanceM } from './geometry';
import { getElapsedS, getImpliedSpeedMps, type Sample } from './sample';

const STOP_SPEED_MPS = 0.5;
const STOP_DURATION_S = 10;
const STOP_RADIUS_M = STOP_SPEED_MPS * STOP_DURATION_S;
// A standing receiver with a poor signal reports about 0.45 m/s, and a slow walker about 0.9.
const CERTAIN_MOVEMENT_SPEED_MPS = 0.8;
const MIN_SPEED_SAMPLE_COUNT = 2;
const JITTER_ALLOWANCE = 2;
const MIN_DEPARTURE_RADIUS_M = 6;

type SpeedEvidence = 'moving' | 'standing' | 'inconclusive';

/** How far from a stop the runner must be to have left it, in multiples of the uncertainty. */
const DEPARTURE_RADIUS_FACTORS: Record<SpeedEvidence, number> = {
  moving: 0.6,
  inconclusive: 2.1,
  standing: 3,
};

function getUncertaintyM(sample: Sample): number {
  return Math.max(sample.fix.accuracyM, sample.noiseM);
}

function isMovingStep(from: Sample, to: Sample, jitterM: number): boolean {
  return getImpliedSpeedMps(from, to) >= STOP_SPEED_MPS + JITTER_ALLOWANCE * jitterM;
}

/** From the last 10 s of reported speed, which is Doppler-based and so does not drift. */
function getSpeedEvidence(last: Sample): SpeedEvidence {
  let speedSumMps = 0;
  let knownCount = 0;
  let sampleCount = 0;
  for (let sample: Sample | null = last; sample; sample = sample.previous) {
    if (getElapsedS(sample, last) >= STOP_DURATION_S && sampleCount >= MIN_SPEED_SAMPLE_COUNT)
      break;
    const speedMps = sample.fix.speedMps ?? 0;
    sampleCount += 1;
    if (speedMps <= 0) continue;
    speedSumMps += speedMps;
    knownCount += 1;
  }
  if (knownCount * 2 <= sampleCount) return 'inconclusive';
  const meanSpeedMps = speedSumMps / knownCount;
  if (meanSpeedMps < STOP_SPEED_MPS) return 'standing';
  return meanSpeedMps >= CERTAIN_MOVEMENT_SPEED_MPS ? 'moving' : 'inconclusive';
}

/** The sample at which the runner stopped, once they have stood for 10 s. Otherwise null. */
export function findStopStart(last: Sample): Sample | null {
  const maxRadiusM = Math.max(STOP_RADIUS_M, getUncertaintyM(last));
  // The farthest sample counts, not the oldest: a U-turn also ends where it began.
  let radiusM = 0;
  for (let next = last; next.previous; next = next.previous) {
    const first = next.previous;
    radiusM = Math.max(radiusM, getDistanceM(first, last));
    if (radiusM > maxRadiusM) return null;
    if (getElapsedS(first, last) < STOP_DURATION_S) continue;

    const evidence = getSpeedEvidence(last);
    if (evidence === 'moving' || isMovingStep(first, next, last.jitterM)) return null;
    return evidence === 'standing' || radiusM <= STOP_RADIUS_M ? first : null;
  }
  return null;
}

/**
 * The sample from which the runner got farthest ahead of 0.5 m/s. Going back into the stop adds
 * time but no displacement, and going forward drops real movement.
 */
function findMovementStart(stopStart: Sample, last: Sample): Sample {
  let start = last;
  let maxExcessM = 0;
  for (let next = last; next !== stopStart && next.previous; next = next.previous) {
    const sample = next.previous;
    const excessM = getDistanceM(sample, last) - STOP_SPEED_MPS * getElapsedS(sample, last);
    if (excessM > maxExcessM) {
      start = sample;
      maxExcessM = excessM;
    }
  }
  return start;
}

/** The sample at which the runner left the stop, once drift cannot explain the displacement. */
export function findDeparture(stopStart: Sample, last: Sample): Sample | null {
  const radiusM = Math.max(
    MIN_DEPARTURE_RADIUS_M,
    DEPARTURE_RADIUS_FACTORS[getSpeedEvidence(last)] * getUncertaintyM(last),
  );
  for (let sample = last.previous; sample; sample = sample.previous) {
    const distanceM = getDistanceM(sample, last);
    const elapsedS = getElapsedS(sample, last);
    if (distanceM >= radiusM) {
      return distanceM >= STOP_SPEED_MPS * elapsedS ? findMovementStart(stopStart, last) : null;
    }
    if (sample === stopStart || STOP_SPEED_MPS * elapsedS > radiusM) return null;
  }
  return null;
}
