import type { Coordinate } from '@/types/run';

/** A displacement on the local tangent plane. */
export interface Offset {
  eastM: number;
  northM: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = 6_371_008.8 * RADIANS_PER_DEGREE;

/** The equirectangular approximation: within 0.01% of the great circle over 10 km. */
export function getOffset(from: Coordinate, to: Coordinate): Offset {
  const latitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const lngDelta = to.lng - from.lng;
  const wrappedLngDelta = lngDelta - 360 * Math.round(lngDelta / 360);
  return {
    eastM: wrappedLngDelta * latitudeScale * METERS_PER_DEGREE,
    northM: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

export function applyOffset(origin: Coordinate, { eastM, northM }: Offset): Coordinate {
  const lat = origin.lat + northM / METERS_PER_DEGREE;
  const latitudeScale = Math.cos(((origin.lat + lat) / 2) * RADIANS_PER_DEGREE);
  return { lat, lng: origin.lng + eastM / (latitudeScale * METERS_PER_DEGREE) };
}

export function getDistanceM(from: Offset, to: Offset): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}
