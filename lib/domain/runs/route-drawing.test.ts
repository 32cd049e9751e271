import { createStraightSection } from '@/tests/support/recordings';

import { createRouteDrawing } from './route-drawing';

function getKmMarkers(kmCount) {
  return createRouteDrawing([createStraightSection(Array(kmCount).fill(300))], false).kmMarkers;
}

test('marks every km of a short run', () => {
  expect(getKmMarkers(3).map((marker) => marker.km)).toEqual([1, 2, 3]);
});

test('marks every fifth km of a marathon', () => {
  expect(getKmMarkers(42).map((marker) => marker.km)).toEqual([5, 10, 15, 20, 25, 30, 35, 40]);
});

test('places a marker between two distant points', () => {
  const section = createStraightSection([300, 300]);
  const [marker] = createRouteDrawing([[section[0], section[20]]], false).kmMarkers;
  expect(marker.lat).toBeCloseTo(0.008993, 6);
});

test('draws nothing for a route with no point', () => {
  expect(createRouteDrawing([[]], true)).toBeNull();
});
