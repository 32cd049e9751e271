import { createRouteFeature } from './route-feature';
import { encodeRoute } from './runs/route-codec';

const createPoint = (timestampMs, lat, altitudeM = null) => ({
  timestampMs,
  lat,
  lng: -46.65,
  altitudeM,
  distanceM: 0,
  movingTimeS: 0,
});

const createFeature = (route) => createRouteFeature('run-1', encodeRoute(route));

test('positions are longitude, latitude and, when known, altitude', () => {
  const route = [[createPoint(1000, -23.58, 760), createPoint(2000, -23.59)]];
  expect(createFeature(route).geometry.coordinates).toEqual([
    [
      [-46.65, -23.58, 760],
      [-46.65, -23.59],
    ],
  ]);
});

test('times count from the first point, across a pause', () => {
  const route = [
    [createPoint(1000, -23.58), createPoint(2500, -23.59)],
    [createPoint(61_000, -23.6), createPoint(62_000, -23.61)],
  ];
  expect(createFeature(route).properties).toEqual({
    runId: 'run-1',
    startTimeMs: 1000,
    elapsedS: [
      [0, 1.5],
      [60, 61],
    ],
  });
});

test('a section of one point is still a valid line', () => {
  expect(createFeature([[createPoint(1000, -23.58)]]).geometry.coordinates[0]).toHaveLength(2);
});

test('a route in an unknown format keeps its text', () => {
  expect(createRouteFeature('run-1', '2.abc')).toEqual({
    type: 'Feature',
    properties: { runId: 'run-1', encodedRoute: '2.abc' },
    geometry: null,
  });
});
