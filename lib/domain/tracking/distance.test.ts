import { GPS_NOISE_MODELS } from '@/dev/gps-noise';
import { COURSES, createSyntheticTrack } from '@/dev/synthetic-track';
import { replayRun } from '@/tests/support/tracking';

import { applyOffset } from './geometry';
import { toRoute } from './live-route';

const createSteadyTrack = (durationS, speedMps, options) =>
  createSyntheticTrack({ legs: [{ durationS, speedMps }], ...options });

const moveNorth = (fix, northM) => ({ ...fix, ...applyOffset(fix, { eastM: 0, northM }) });

const measureM = (fixes) => replayRun(fixes).totals.distanceM;

describe('the accuracy rule', () => {
  it.each([30.1, 0, -1, null])('drops a fix whose accuracy is %p', (accuracyM) => {
    const fixes = createSteadyTrack(100, 3);
    fixes[50] = { ...moveNorth(fixes[50], 11), accuracyM };
    expect(measureM(fixes)).toBeCloseTo(300);
  });

  it('accepts an accuracy of 30 m', () => {
    const fixes = createSteadyTrack(100, 3).map((fix) => ({ ...fix, accuracyM: 30 }));
    expect(measureM(fixes)).toBeCloseTo(300);
  });
});

describe('the speed rule', () => {
  it('drops a fix that implies more than 12 m/s', () => {
    const fixes = createSteadyTrack(100, 3);
    fixes[50] = moveNorth(fixes[50], 12);
    expect(measureM(fixes)).toBeCloseTo(300);
  });

  it('accepts a sprint at 11 m/s', () => {
    expect(measureM(createSteadyTrack(10, 11))).toBeCloseTo(110);
  });

  it('adds no distance for a jump that the following fixes confirm', () => {
    const fixes = createSteadyTrack(200, 3).map((fix, index) =>
      index > 100 ? moveNorth(fix, 400) : fix,
    );
    expect(measureM(fixes)).toBeCloseTo(597, 0);
  });
});

describe('a cached first fix 500 m away', () => {
  const [first, ...rest] = createSteadyTrack(401, 2.5);
  const fixes = [{ ...moveNorth(first, 500), accuracyM: 10 }, ...rest];

  it('adds no distance', () => {
    expect(measureM(fixes)).toBeCloseTo(1000, 0);
  });

  it('is left out of the route', () => {
    expect(toRoute(replayRun(fixes).route).map((section) => section[0].timestampMs)).toEqual([
      1000,
    ]);
  });
});

describe('the shape of the course', () => {
  it('cuts no corner of a city grid', () => {
    expect(measureM(createSteadyTrack(400, 2.5, { course: COURSES.grid }))).toBeCloseTo(1000, -1);
  });

  it('counts both legs of a U-turn', () => {
    const errorM = measureM(createSteadyTrack(400, 2.5, { course: COURSES.shuttle })) - 1000;
    expect(Math.abs(errorM)).toBeLessThan(15);
  });

  it('follows the bends of a track between fixes 8 s apart', () => {
    const fixes = createSteadyTrack(800, 4, { course: COURSES.oval });
    const errorM = measureM(fixes.filter((_, index) => index % 8 === 0)) - 3200;
    expect(Math.abs(errorM)).toBeLessThan(20);
  });

  it('crosses the antimeridian', () => {
    const [fix] = createSteadyTrack(1, 0);
    const fixes = [179.9999, -179.9999].map((lng, index) => ({
      ...fix,
      lat: 0,
      lng,
      timestampMs: index * 5000,
    }));
    expect(measureM(fixes)).toBeCloseTo(22.2, 1);
  });
});

describe.each([1, 2, 3])('a poor signal, seed %i', (seed) => {
  const options = { noise: GPS_NOISE_MODELS.poor, seed };

  it('measures 4 km on a track within 2%', () => {
    const distanceM = measureM(createSteadyTrack(1250, 3.2, { ...options, course: COURSES.oval }));
    expect(Math.abs(distanceM - 4000)).toBeLessThan(80);
  });

  it('measures a 20-minute walk within 4%', () => {
    const distanceM = measureM(createSteadyTrack(1200, 1.3, { ...options, course: COURSES.grid }));
    expect(Math.abs(distanceM - 1560)).toBeLessThan(62);
  });

  it('adds at most 20 m in 5 minutes of standing', () => {
    expect(measureM(createSteadyTrack(300, 0, options))).toBeLessThanOrEqual(20);
  });
});
