import type { Coordinate, Route } from '@/types/run';

import { interpolateAtDistance } from './route-progress';
import { simplifyRoute } from './simplify-route';

const MAX_DRAWN_POINT_COUNT = 1000;
const MAX_MARKER_COUNT = 12;
const MARKER_INTERVALS_KM = [1, 2, 5, 10, 20, 50];

interface KmMarker extends Coordinate {
  km: number;
}

/** What a map or an SVG shows of a route. */
export interface RouteDrawing {
  sections: Coordinate[][];
  start: Coordinate;
  end: Coordinate;
  kmMarkers: KmMarker[];
}

function createKmMarkers(route: Route): KmMarker[] {
  const points = route.flat();
  const totalKm = (points.at(-1)?.distanceM ?? 0) / 1000;
  const intervalKm =
    MARKER_INTERVALS_KM.find((interval) => totalKm / interval < MAX_MARKER_COUNT + 1) ?? Infinity;
  return Array.from({ length: Math.floor(totalKm / intervalKm) }, (_, index) => {
    const km = (index + 1) * intervalKm;
    return {
      km,
      lat: interpolateAtDistance(points, km * 1000, 'lat'),
      lng: interpolateAtDistance(points, km * 1000, 'lng'),
    };
  });
}

/** Null when the route has no point. A live route gets no km markers. */
export function createRouteDrawing(route: Route, isLive: boolean): RouteDrawing | null {
  const sections = simplifyRoute(route, MAX_DRAWN_POINT_COUNT);
  const start = sections[0]?.[0];
  const end = sections.at(-1)?.at(-1);
  if (!start || !end) return null;
  return { sections, start, end, kmMarkers: isLive ? [] : createKmMarkers(route) };
}
