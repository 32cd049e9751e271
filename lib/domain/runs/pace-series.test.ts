import { createStraightSection } from '@/tests/support/recordings';
import { createRun } from '@/tests/support/records';

import { createPaceSeries } from './pace-series';

test('follows the pace along the route', () => {
  const { pacesSecPerKm } = createPaceSeries(createRun(), [createStraightSection([400, 300, 380])]);
  expect([pacesSecPerKm[0], pacesSecPerKm[40], pacesSecPerKm[79]]).toEqual([400, 300, 380]);
});

test('uses the splits while the route is not on the phone', () => {
  const splits = [
    { km: 1, distanceM: 1000, durationS: 400, paceSecPerKm: 400 },
    { km: 2, distanceM: 500, durationS: 150, paceSecPerKm: 300 },
  ];
  const { pacesSecPerKm } = createPaceSeries(createRun({ splits }), null);
  expect([pacesSecPerKm[0], pacesSecPerKm[79]]).toEqual([400, 300]);
});

test('an even pace gets an axis with room on both sides', () => {
  expect(createPaceSeries(createRun(), [createStraightSection([360, 360])]).axis).toEqual({
    fastestSecPerKm: 300,
    slowestSecPerKm: 420,
  });
});

test('a very slow stretch does not stretch the axis', () => {
  const { axis } = createPaceSeries(createRun(), [createStraightSection([360, 3000, 360])]);
  expect(axis.slowestSecPerKm).toBe(660);
});

test('a manual run has no series', () => {
  expect(createPaceSeries(createRun({ source: 'manual' }), null)).toBeNull();
});
