import {
  createCircularSection,
  createRoutePoint,
  createStraightSection,
} from '@/tests/support/recordings';

import { simplifyRoute } from './simplify-route';

function getDistances(route) {
  return route.map((section) => section.map((point) => point.distanceM));
}

test('reduces a straight line to its ends', () => {
  expect(getDistances(simplifyRoute([createStraightSection([300])], 100))).toEqual([[0, 1000]]);
});

test('keeps the turning point of an out-and-back route', () => {
  const section = [0, 100, 200, 100, 0].map((northM, index) =>
    createRoutePoint({ northM, distanceM: index * 100 }),
  );
  expect(getDistances(simplifyRoute([section], 100))).toEqual([[0, 200, 400]]);
});

test('does not join sections', () => {
  const points = createStraightSection([300]);
  const route = [points.slice(0, 4), points.slice(6)];
  expect(getDistances(simplifyRoute(route, 100))).toEqual([
    [0, 300],
    [600, 1000],
  ]);
});

test('limits the points of a six-hour route', () => {
  expect(simplifyRoute([createCircularSection(21_600)], 500)[0].length).toBeLessThanOrEqual(502);
});

test('keeps the last point of a sampled route', () => {
  expect(simplifyRoute([createCircularSection(21_600)], 500)[0].at(-1).distanceM).toBe(64_797);
});
