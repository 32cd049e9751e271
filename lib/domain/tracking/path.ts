import { clampValue } from '@/lib/domain/math';

import { getDistanceM } from './geometry';
import { getElapsedS, type Sample } from './sample';

const CHORD_LENGTH_PER_NOISE = 3;
// The tolerance over 10 s. Drift is a random walk, so it grows with the square root of time.
const CORNER_TOLERANCE_PER_NOISE = 0.55;
const CORNER_TOLERANCE_TIME_S = 10;
// Bounds the corner search, and with it the cost of a fix.
const MAX_CHORD_DURATION_S = 40;
const MAX_ARC_TURN_RAD = Math.PI / 2;

interface Chord {
  lengthM: number;
  headingRad: number;
  /** The signed change of heading at the chord's start. */
  turnRad: number;
}

/**
 * The track, simplified into chords as it arrives. Summing every step would add the receiver's
 * sideways noise to the distance. A chord several times longer than the noise averages it out,
 * and ends early at a corner so that it cuts none.
 */
export interface Path {
  vertex: Sample;
  /** The distance up to `vertex`. */
  lengthM: number;
  lastChord: Chord | null;
}

export function startPath(vertex: Sample, lengthM: number): Path {
  return { vertex, lengthM, lastChord: null };
}

export function measurePathM(path: Path, sample: Sample): number {
  return path.lengthM + getDistanceM(path.vertex, sample);
}

/**
 * An arc that turns by θ is θ²/24 longer than its chord. The product of the turns at both ends
 * estimates θ² on a bend, and is near zero at a single corner and under noise.
 */
function getArcExcessM(chord: Chord, endTurnRad: number): number {
  return (chord.lengthM * chord.turnRad * endTurnRad) / 24;
}

function addVertex({ vertex: start, lengthM, lastChord }: Path, vertex: Sample): Path {
  const headingRad = Math.atan2(vertex.northM - start.northM, vertex.eastM - start.eastM);
  const changeRad = headingRad - (lastChord?.headingRad ?? headingRad);
  const turnRad = clampValue(
    Math.atan2(Math.sin(changeRad), Math.cos(changeRad)),
    -MAX_ARC_TURN_RAD,
    MAX_ARC_TURN_RAD,
  );
  const chord = { lengthM: getDistanceM(start, vertex), headingRad, turnRad };
  const arcExcessM = lastChord ? getArcExcessM(lastChord, turnRad) : 0;
  return { vertex, lengthM: lengthM + chord.lengthM + arcExcessM, lastChord: chord };
}

/** The sample farthest from the segment `start`-`end`, if noise cannot explain its deviation. */
function findCorner(start: Sample, end: Sample): Sample | null {
  const chordEastM = end.eastM - start.eastM;
  const chordNorthM = end.northM - start.northM;
  const squaredLength = chordEastM * chordEastM + chordNorthM * chordNorthM;
  let corner: Sample | null = null;
  let maxSquaredDeviation =
    (CORNER_TOLERANCE_PER_NOISE * end.noiseM) ** 2 *
    (getElapsedS(start, end) / CORNER_TOLERANCE_TIME_S);
  for (let sample = end.previous; sample && sample !== start; sample = sample.previous) {
    const eastM = sample.eastM - start.eastM;
    const northM = sample.northM - start.northM;
    const projection = eastM * chordEastM + northM * chordNorthM;
    const fraction = projection <= 0 ? 0 : Math.min(1, projection / squaredLength);
    const squaredDeviation =
      (eastM - fraction * chordEastM) ** 2 + (northM - fraction * chordNorthM) ** 2;
    if (squaredDeviation > maxSquaredDeviation) {
      corner = sample;
      maxSquaredDeviation = squaredDeviation;
    }
  }
  return corner;
}

export function extendPath(path: Path, sample: Sample): Path {
  const corner = findCorner(path.vertex, sample);
  if (corner) return addVertex(path, corner);
  const isChordComplete =
    getDistanceM(path.vertex, sample) >= CHORD_LENGTH_PER_NOISE * sample.noiseM ||
    getElapsedS(path.vertex, sample) >= MAX_CHORD_DURATION_S;
  return isChordComplete ? addVertex(path, sample) : path;
}

/** The distance up to `sample`, which can be older than the last vertex. */
export function measurePathUntilM(path: Path, sample: Sample): number {
  return sample.timestampMs >= path.vertex.timestampMs
    ? measurePathM(path, sample)
    : Math.max(0, path.lengthM - getDistanceM(path.vertex, sample));
}
