import { createCircularSection, createRoutePoint } from '@/tests/support/recordings';

import { decodeRoute, encodeRoute } from './route-codec';

const POINT = {
  timestampMs: 1_799_744_400_100,
  lat: -23.58741,
  lng: -46.65763,
  altitudeM: 760,
  distanceM: 12,
  movingTimeS: 3.5,
};

test('restores every field and section', () => {
  const route = [[POINT, { ...POINT, lat: -23.58745, distanceM: 16 }], [{ ...POINT, lng: 151.2 }]];
  expect(decodeRoute(encodeRoute(route))).toEqual(route);
});

test('keeps an unknown altitude apart from sea level', () => {
  const route = [[createRoutePoint({ altitudeM: null }), createRoutePoint({ altitudeM: 0 })]];
  expect(decodeRoute(encodeRoute(route))[0].map((point) => point.altitudeM)).toEqual([null, 0]);
});

test('does not accumulate rounding errors', () => {
  const section = Array.from({ length: 1001 }, (_, index) =>
    createRoutePoint({ distanceM: index * 2.4 }),
  );
  expect(decodeRoute(encodeRoute([section]))[0].at(-1).distanceM).toBe(2400);
});

test('fits six hours of points in 140 KB', () => {
  expect(encodeRoute([createCircularSection(21_600)]).length).toBeLessThan(140_000);
});

test.each([
  ['2.AAAAAA', 'format version'],
  ['1.AA!AAA', 'invalid digit'],
  ['1.AAAA', 'ends inside a point'],
])('rejects %s', (text, message) => {
  expect(() => decodeRoute(text)).toThrow(message);
});
