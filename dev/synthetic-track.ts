import { applyOffset, type Offset } from '@/lib/domain/tracking/geometry';
import type { LocationFix } from '@/types/tracking';

import { createGpsNoise, GPS_NOISE_MODELS, type GpsNoiseModel } from './gps-noise';

const ORIGIN = { lat: -23.5874, lng: -46.6576 };
const TRACK_LENGTH_M = 400;
const TRACK_RADIUS_M = 36.8;
const BLOCK_LENGTH_M = 100;
const SHUTTLE_LENGTH_M = 50;

/** The position after a distance. */
type Course = (distanceM: number) => Offset;

export const COURSES = {
  straight: (distanceM) => ({ eastM: distanceM, northM: 0 }),
  /** A 400 m athletics track. */
  oval: (distanceM) => {
    const halfLapM = TRACK_LENGTH_M / 2;
    const straightM = halfLapM - Math.PI * TRACK_RADIUS_M;
    const sideM = distanceM % halfLapM;
    const angle = Math.max(0, sideM - straightM) / TRACK_RADIUS_M;
    const sign = distanceM % TRACK_LENGTH_M < halfLapM ? 1 : -1;
    return {
      eastM: sign * (Math.min(sideM, straightM) - straightM / 2 + TRACK_RADIUS_M * Math.sin(angle)),
      northM: -sign * TRACK_RADIUS_M * Math.cos(angle),
    };
  },
  /** Turns 90° every 100 m, left and right in turn. */
  grid: (distanceM) => {
    const diagonalM = Math.floor(distanceM / (2 * BLOCK_LENGTH_M)) * BLOCK_LENGTH_M;
    const remainderM = distanceM % (2 * BLOCK_LENGTH_M);
    return {
      eastM: diagonalM + Math.min(remainderM, BLOCK_LENGTH_M),
      northM: diagonalM + Math.max(0, remainderM - BLOCK_LENGTH_M),
    };
  },
  /** A U-turn every 50 m. */
  shuttle: (distanceM) => ({
    eastM: SHUTTLE_LENGTH_M - Math.abs((distanceM % (2 * SHUTTLE_LENGTH_M)) - SHUTTLE_LENGTH_M),
    northM: 0,
  }),
} satisfies Record<string, Course>;

export interface TrackOptions {
  /** Run in order, each at a constant speed. */
  legs: readonly { durationS: number; speedMps: number }[];
  course?: Course;
  noise?: GpsNoiseModel;
  seed?: number;
  startMs?: number;
}

/** One fix per second, the first of them at `startMs`. */
export function createSyntheticTrack({
  legs,
  course = COURSES.straight,
  noise = GPS_NOISE_MODELS.perfect,
  seed = 1,
  startMs = 0,
}: TrackOptions): LocationFix[] {
  const drawNoise = createGpsNoise(seed);
  const speedsMps = legs.flatMap((leg) => Array<number>(leg.durationS).fill(leg.speedMps));
  let distanceM = 0;
  return [speedsMps[0] ?? 0, ...speedsMps].map((trueSpeedMps, second) => {
    if (second > 0) distanceM += trueSpeedMps;
    const { eastM, northM } = course(distanceM);
    const { error, speedMps } = drawNoise(noise, trueSpeedMps);
    return {
      timestampMs: startMs + second * 1000,
      ...applyOffset(ORIGIN, { eastM: eastM + error.eastM, northM: northM + error.northM }),
      accuracyM: noise.accuracyM,
      altitudeM: null,
      speedMps,
    };
  });
}
