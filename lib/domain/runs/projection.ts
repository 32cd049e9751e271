import { applyOffset, getOffset } from '@/lib/domain/tracking/geometry';
import type { Coordinate } from '@/types/run';

export interface PlanePoint {
  x: number;
  y: number;
}

export function measurePlaneDistance(a: PlanePoint, b: PlanePoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

type Projection = (coordinate: Coordinate) => PlanePoint;

/** Metres east (`x`) and south (`y`) of `origin`, accurate over the extent of a run. */
export function createLocalProjection(origin: Coordinate): Projection {
  return (coordinate) => {
    const { eastM, northM } = getOffset(origin, coordinate);
    return { x: eastM, y: -northM };
  };
}

// A route of a few metres is mostly GPS noise, so the view never zooms in further than this.
const MIN_EXTENT_M = 150;

/** The centre of the coordinates' bounding box, and its size in degrees and in metres. */
interface Bounds {
  center: Coordinate;
  latSpan: number;
  lngSpan: number;
  widthM: number;
  heightM: number;
}

/** `coordinates` must not be empty. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const lats = coordinates.map(({ lat }) => lat);
  const lngs = coordinates.map(({ lng }) => lng);
  const northWest = { lat: Math.max(...lats), lng: Math.min(...lngs) };
  const southEast = { lat: Math.min(...lats), lng: Math.max(...lngs) };
  const center = {
    lat: (northWest.lat + southEast.lat) / 2,
    lng: (northWest.lng + southEast.lng) / 2,
  };
  const project = createLocalProjection(center);
  const widthM = Math.max(2 * project(southEast).x, MIN_EXTENT_M);
  const heightM = Math.max(2 * project(southEast).y, MIN_EXTENT_M);
  const farCorner = applyOffset(center, { eastM: widthM, northM: heightM });
  return {
    center,
    latSpan: farCorner.lat - center.lat,
    lngSpan: farCorner.lng - center.lng,
    widthM,
    heightM,
  };
}

/** Centres `coordinates` in the viewport, north up and with their proportions kept. */
export function fitToViewport(
  coordinates: readonly Coordinate[],
  viewport: { width: number; height: number; padding: number },
): { project: Projection; pixelsPerM: number } {
  const { center, widthM, heightM } = getBounds(coordinates);
  const projectToMetres = createLocalProjection(center);
  const pixelsPerM = Math.min(
    (viewport.width - 2 * viewport.padding) / widthM,
    (viewport.height - 2 * viewport.padding) / heightM,
  );
  const project: Projection = (coordinate) => {
    const { x, y } = projectToMetres(coordinate);
    return { x: viewport.width / 2 + x * pixelsPerM, y: viewport.height / 2 + y * pixelsPerM };
  };
  return { project, pixelsPerM };
}

/** SVG path data for a polyline. */
export function formatSvgPath(points: readonly PlanePoint[], fractionDigitCount: number): string {
  const pairs = points.map(
    ({ x, y }) => `${x.toFixed(fractionDigitCount)} ${y.toFixed(fractionDigitCount)}`,
  );
  return `M${pairs.join('L')}`;
}
