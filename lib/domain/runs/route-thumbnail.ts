import type { Route } from '@/types/run';

import { fitToViewport, formatSvgPath } from './projection';
import { simplifyRoute } from './simplify-route';

/** The side of the square in which a thumbnail's path is drawn. */
export const THUMBNAIL_SIZE = 99;
const THUMBNAIL_INNER_POINT_COUNT = 58;

/** SVG path data with the route's shape and no coordinates. Null when there is no line to draw. */
export function createRouteThumbnail(route: Route): string | null {
  const points = simplifyRoute([route.flat()], THUMBNAIL_INNER_POINT_COUNT).flat();
  if (points.length < 2) return null;
  const viewport = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, padding: 1 };
  return formatSvgPath(points.map(fitToViewport(points, viewport).project), 0);
}
