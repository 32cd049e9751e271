import { USER_ID } from './records';

const METRES_PER_DEGREE = 111_195;
const START_MS = Date.parse('2027-01-12T09:00:00Z');

export function createRoutePoint({ northM = 0, eastM = 0, ...overrides } = {}) {
  return {
    timestampMs: START_MS,
    lat: northM / METRES_PER_DEGREE,
    lng: eastM / METRES_PER_DEGREE,
    altitudeM: null,
    distanceM: 0,
    movingTimeS: 0,
    ...overrides,
  };
}

/** A line due north from the equator: one km at each pace, with a point every 100 m. */
export function createStraightSection(pacesSecPerKm) {
  let movingTimeS = 0;
  return Array.from({ length: pacesSecPerKm.length * 10 + 1 }, (_, index) => {
    if (index > 0) movingTimeS += pacesSecPerKm[Math.floor((index - 1) / 10)] / 10;
    return createRoutePoint({
      northM: index * 100,
      distanceM: index * 100,
      timestampMs: START_MS + movingTimeS * 1000,
      movingTimeS,
    });
  });
}

/** Laps of a 1,000 m circle at 3 m/s, with a point every second. */
export function createCircularSection(pointCount) {
  const radiusM = 1000 / (2 * Math.PI);
  return Array.from({ length: pointCount }, (_, index) =>
    createRoutePoint({
      northM: radiusM * Math.sin((index * 3) / radiusM),
      eastM: radiusM * Math.cos((index * 3) / radiusM),
      altitudeM: 760 + 5 * Math.sin(index / 50),
      timestampMs: START_MS + index * 1000,
      distanceM: index * 3,
      movingTimeS: index,
    }),
  );
}

export function createSegmentResult(overrides = {}) {
  return {
    kind: 'run',
    distanceM: 400,
    durationS: 128,
    paceMinSec: 310,
    paceMaxSec: 330,
    isSkipped: false,
    ...overrides,
  };
}

/** 5 km in 30 minutes, from 06:00 on 12 January 2027 in São Paulo. */
export function createRecording(overrides = {}) {
  return {
    runId: 'run-1',
    userId: USER_ID,
    workoutId: null,
    isTreadmill: false,
    startedAtMs: START_MS,
    endedAtMs: START_MS + 1_800_000,
    distanceM: 5000,
    movingTimeS: 1800,
    avgCadenceSpm: null,
    splits: [],
    laps: [],
    segmentResults: [],
    route: [createStraightSection([360, 360, 360, 360, 360])],
    ...overrides,
  };
}
