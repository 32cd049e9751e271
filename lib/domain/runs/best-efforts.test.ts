import { createStraightSection } from '@/tests/support/recordings';

import { findBestEfforts } from './best-efforts';

test('finds the fastest stretch inside a longer run', () => {
  const points = createStraightSection([400, 330, 300, 330, 330, 330, 400]);
  expect(findBestEfforts(points, points.at(-1))).toEqual({ '1k': 300, '5k': 1620 });
});

test('finds a km that straddles two splits', () => {
  const points = [
    { distanceM: 500, movingTimeS: 200 },
    { distanceM: 1500, movingTimeS: 450 },
  ];
  expect(findBestEfforts(points, { distanceM: 2000, movingTimeS: 650 })).toEqual({ '1k': 250 });
});

test('uses the average pace when there is no route', () => {
  expect(findBestEfforts([], { distanceM: 10_000, movingTimeS: 3000 })).toEqual({
    '1k': 300,
    '5k': 1500,
    '10k': 3000,
  });
});

test('counts a run that reads 5,00 km as a 5K', () => {
  expect(findBestEfforts([], { distanceM: 4996, movingTimeS: 1500 })['5k']).toBe(1500);
});

test('does not count 4,99 km as a 5K', () => {
  expect(findBestEfforts([], { distanceM: 4990, movingTimeS: 1500 })['5k']).toBeUndefined();
});

test('ignores a pace faster than the world record', () => {
  expect(findBestEfforts([], { distanceM: 1000, movingTimeS: 100 })).toEqual({});
});

test('a km in a vehicle sets no time over the longer distances either', () => {
  const points = createStraightSection([360, 360, 360, 360, 90]);
  expect(findBestEfforts(points, points.at(-1))).toEqual({});
});
