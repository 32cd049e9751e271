import { createCircularSection, createRoutePoint } from '@/tests/support/recordings';

import { createRouteThumbnail } from './route-thumbnail';

test('ten laps of a loop look like one', () => {
  expect(createRouteThumbnail([createCircularSection(3340)])).toBe(
    createRouteThumbnail([createCircularSection(334)]),
  );
});

test('keeps a route that goes elsewhere after its first lap', () => {
  const detour = [1000, 2000].map((eastM) => createRoutePoint({ eastM, distanceM: 1000 + eastM }));
  expect(createRouteThumbnail([createCircularSection(334), detour])).toMatch(/L98 (49|50)$/);
});
