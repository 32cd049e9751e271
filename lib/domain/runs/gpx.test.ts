import { createRoutePoint, createStraightSection } from '@/tests/support/recordings';

import { formatGpx } from './gpx';

test('writes the position, elevation and UTC time of a point', () => {
  const point = createRoutePoint({ lat: -23.58741, lng: -46.65763, altitudeM: 760 });
  expect(formatGpx('Longão', [[point]])).toContain(
    '<trkpt lat="-23.58741" lon="-46.65763"><ele>760</ele><time>2027-01-12T09:00:00.000Z</time></trkpt>',
  );
});

test('leaves out an unknown elevation', () => {
  expect(formatGpx('Longão', [[createRoutePoint()]])).not.toContain('<ele>');
});

test('a pause is a gap between two track segments', () => {
  const points = createStraightSection([300, 300]);
  const segments = formatGpx('Longão', [points.slice(0, 11), points.slice(12)])
    .split('<trkseg>')
    .slice(1);
  expect(segments.map((segment) => segment.match(/<trkpt/g).length)).toEqual([11, 9]);
});

test('escapes the name', () => {
  expect(formatGpx('<a> & b', [])).toContain('<name>&lt;a&gt; &amp; b</name>');
});
