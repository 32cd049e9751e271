import { clampValue, sumBy } from '@/lib/domain/math';
import type { Route, RoutePoint } from '@/types/run';

import { createLocalProjection, type PlanePoint } from './projection';

const MIN_DEVIATION_M = 1.5;
// Longer routes are sampled down to this size first, so the cost stops growing with the run.
const MAX_RANKED_POINT_COUNT = 1500;

function sampleSection(section: readonly RoutePoint[], stride: number): RoutePoint[] {
  const sampleCount = Math.ceil((section.length - 1) / stride) + 1;
  return Array.from(
    { length: sampleCount },
    (_, index) => section[Math.min(index * stride, section.length - 1)],
  ).filter((point) => point !== undefined);
}

function measureDistanceToSegment(point: PlanePoint, start: PlanePoint, end: PlanePoint): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  const dotProduct = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const ratio = squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
  return Math.hypot(point.x - start.x - ratio * dx, point.y - start.y - ratio * dy);
}

/** For each point, the largest Douglas-Peucker tolerance, in metres, that still keeps it. */
function rankPoints(section: readonly RoutePoint[]): number[] {
  const [origin] = section;
  if (!origin) return [];
  const points = section.map(createLocalProjection(origin));
  const ranks = points.map((_, index) =>
    index === 0 || index === points.length - 1 ? Infinity : 0,
  );
  const ranges = [{ startIndex: 0, endIndex: points.length - 1, maxRank: Infinity }];
  // The loop also visits the ranges that it appends.
  for (const { startIndex, endIndex, maxRank } of ranges) {
    const start = points[startIndex];
    const end = points[endIndex];
    if (!start || !end) continue;
    const deviationsM = points
      .slice(startIndex + 1, endIndex)
      .map((point) => measureDistanceToSegment(point, start, end));
    const maxDeviationM = Math.max(0, ...deviationsM);
    if (maxDeviationM <= MIN_DEVIATION_M) continue;
    const splitIndex = startIndex + 1 + deviationsM.indexOf(maxDeviationM);
    const rank = Math.min(maxDeviationM, maxRank);
    ranks[splitIndex] = rank;
    ranges.push(
      { startIndex, endIndex: splitIndex, maxRank: rank },
      { startIndex: splitIndex, endIndex, maxRank: rank },
    );
  }
  return ranks;
}

/** Keeps both ends of each section, and the `maxInnerPointCount` points that shape the route most. */
export function simplifyRoute(route: Route, maxInnerPointCount: number): Route {
  const pointCount = sumBy(route, (section) => section.length);
  const stride = Math.ceil(pointCount / MAX_RANKED_POINT_COUNT);
  const sections = route
    .filter((section) => section.length > 0)
    .map((section) => sampleSection(section, stride));
  const ranks = sections.map(rankPoints);
  const innerRanks = ranks.flat().filter(Number.isFinite);
  const cutoffRank = innerRanks.sort((a, b) => b - a)[maxInnerPointCount] ?? 0;
  return sections.map((section, sectionIndex) =>
    section.filter((_, index) => (ranks[sectionIndex]?.[index] ?? 0) > cutoffRank),
  );
}
