import type { Route, RoutePoint } from '@/types/run';

import {
  createLocalProjection,
  fitToViewport,
  formatSvgPath,
  measurePlaneDistance,
} from './projection';
import { simplifyRoute } from './simplify-route';

/** The side of the square in which a thumbnail's path is drawn. */
export const THUMBNAIL_SIZE = 99;
const THUMBNAIL_INNER_POINT_COUNT = 58;

const MIN_LAP_DISTANCE_M = 200;
const SAME_PATH_TOLERANCE_M = 25;
const LAP_PROBE_COUNT = 20;

/** A thumbnail has too few points to draw many laps, so laps of one loop are drawn once. */
function dropRepeatedLaps(points: RoutePoint[]): RoutePoint[] {
  const [start] = points;
  if (!start) return points;
  const project = createLocalProjection(start);
  const isNear = (a: RoutePoint, b: RoutePoint): boolean =>
    measurePlaneDistance(project(a), project(b)) < SAME_PATH_TOLERANCE_M;
  const lapEndIndex = points.findIndex(
    (point) => point.distanceM >= MIN_LAP_DISTANCE_M && isNear(point, start),
  );
  if (lapEndIndex === -1) return points;
  const firstLap = points.slice(0, lapEndIndex + 1);
  const probeStride = Math.ceil((points.length - lapEndIndex) / LAP_PROBE_COUNT);
  const staysOnFirstLap = points
    .slice(lapEndIndex)
    .filter((_, index) => index % probeStride === 0)
    .every((probe) => firstLap.some((point) => isNear(point, probe)));
  return staysOnFirstLap ? [...firstLap, start] : points;
}

/** SVG path data with the route's shape and no coordinates. Null when there is no line to draw. */
export function createRouteThumbnail(route: Route): string | null {
  const points = simplifyRoute(
    [dropRepeatedLaps(route.flat())],
    THUMBNAIL_INNER_POINT_COUNT,
  ).flat();
  if (points.length < 2) return null;
  const viewport = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, padding: 1 };
  return formatSvgPath(points.map(fitToViewport(points, viewport).project), 0);
}
