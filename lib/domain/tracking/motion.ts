import { extendPath, measurePathM, measurePathUntilM, type Path, startPath } from './path';
import {
  createSample,
  getElapsedS,
  getImpliedSpeedMps,
  type Sample,
  type UsableFix,
} from './sample';
import { findDeparture, findStopStart } from './stops';

const MAX_SPEED_MPS = 12;
const RELOCATION_DELAY_S = 5;

/** The GPS filter's state over one uninterrupted section of a run. */
export interface Motion {
  distanceM: number;
  sample: Sample;
  path: Path;
  /** Where the current stop began, or null while the runner moves. */
  stopStart: Sample | null;
  /** When the runner last left a stop, or the start of the section. */
  departedAtMs: number;
  /** Consecutive fixes that were too fast for `sample` but agree with each other. */
  outliers: { first: Sample; last: Sample } | null;
}

export function startMotion(fix: UsableFix, distanceM: number): Motion {
  const sample = createSample(fix, null);
  return {
    distanceM,
    sample,
    path: startPath(sample, distanceM),
    stopStart: null,
    departedAtMs: fix.timestampMs,
    outliers: null,
  };
}

function isReachable(sample: Sample): boolean {
  return !sample.previous || getImpliedSpeedMps(sample.previous, sample) <= MAX_SPEED_MPS;
}

/**
 * Drops a fix that implies more than 12 m/s, unless the accepted position is the wrong one: a
 * cached first fix, or a jump that the following fixes confirm. The jump adds no distance.
 */
function handleOutlier(motion: Motion, fix: UsableFix): Motion {
  if (!motion.sample.previous) return startMotion(fix, motion.distanceM);
  const { outliers } = motion;
  const last = createSample(fix, outliers?.last ?? null);
  if (!outliers || !isReachable(last)) {
    const first = createSample(fix, null);
    return { ...motion, outliers: { first, last: first } };
  }
  if (getElapsedS(outliers.first, last) < RELOCATION_DELAY_S) {
    return { ...motion, outliers: { first: outliers.first, last } };
  }
  if (motion.stopStart) return startMotion(fix, motion.distanceM);
  const path = startPath(outliers.first, motion.distanceM);
  return startMotion(fix, measurePathM(path, last));
}

function advanceFromStop(motion: Motion, stopStart: Sample, sample: Sample): Motion {
  const departure = findDeparture(stopStart, sample);
  if (!departure) return { ...motion, sample, outliers: null };
  // One chord from the start of the stop skips the drift, and keeps any slow real movement.
  const distanceM = measurePathM(motion.path, sample);
  return {
    ...motion,
    distanceM,
    sample,
    path: startPath(sample, distanceM),
    stopStart: null,
    departedAtMs: departure.timestampMs,
    outliers: null,
  };
}

export function advanceMotion(motion: Motion, fix: UsableFix): Motion {
  const sample = createSample(fix, motion.sample);
  if (!isReachable(sample)) return handleOutlier(motion, fix);
  if (motion.stopStart) return advanceFromStop(motion, motion.stopStart, sample);

  const stopStart = findStopStart(sample);
  if (stopStart && stopStart.timestampMs >= motion.departedAtMs) {
    const distanceM = measurePathUntilM(motion.path, stopStart);
    const path = startPath(stopStart, distanceM);
    return { ...motion, distanceM, sample, path, stopStart, outliers: null };
  }
  const path = extendPath(motion.path, sample);
  const distanceM = Math.max(motion.distanceM, measurePathM(path, sample));
  return { ...motion, distanceM, sample, path, outliers: null };
}
