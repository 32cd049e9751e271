import type { Route, RoutePoint } from '@/types/run';

import { decodeRoute } from './runs/route-codec';

function toPosition({ lng, lat, altitudeM }: RoutePoint): number[] {
  return altitudeM === null ? [lng, lat] : [lng, lat, altitudeM];
}

function tryDecodeRoute(encodedRoute: string): Route | null {
  try {
    return decodeRoute(encodedRoute);
  } catch {
    return null;
  }
}

/**
 * The route as a GeoJSON feature (RFC 7946), with one line per section. `elapsedS` gives each
 * position's time after `startTimeMs`. A route that cannot be decoded is passed on as it is.
 */
export function createRouteFeature(runId: string, encodedRoute: string): object {
  const route = tryDecodeRoute(encodedRoute);
  if (!route) return { type: 'Feature', properties: { runId, encodedRoute }, geometry: null };
  // A GeoJSON line needs two positions.
  const lines = route.map((section) => (section.length === 1 ? [...section, ...section] : section));
  const startTimeMs = lines[0]?.[0]?.timestampMs ?? 0;
  const elapsedS = lines.map((line) =>
    line.map(({ timestampMs }) => (timestampMs - startTimeMs) / 1000),
  );
  return {
    type: 'Feature',
    properties: { runId, startTimeMs, elapsedS },
    geometry: { type: 'MultiLineString', coordinates: lines.map((line) => line.map(toPosition)) },
  };
}
