import { render, screen } from '@testing-library/react-native';

import { createRouteDrawing } from '@/lib/domain/runs/route-drawing';
import { createStraightSection } from '@/tests/support/recordings';

import { NativeRouteMap } from './route-map.real';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

beforeEach(() => {
  const points = createStraightSection([300, 300]);
  const drawing = createRouteDrawing([points.slice(0, 11), points.slice(12)], false);
  render(<NativeRouteMap drawing={drawing} isLive={false} />);
});

test('draws one polyline per section', () => {
  expect(screen.root.findAllByType('Polyline')).toHaveLength(2);
});

test('labels the km markers', () => {
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('frames the whole route with a margin', () => {
  expect(screen.root.props.region).toMatchObject({
    latitude: expect.closeTo(0.009, 4),
    latitudeDelta: expect.closeTo(0.0243, 4),
  });
});

test('uses the dark map', () => {
  expect(screen.root).toHaveProp('userInterfaceStyle', 'dark');
});
