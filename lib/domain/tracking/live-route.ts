import type { Route, RoutePoint } from '@/types/run';

/** The route as a linked list, newest point first, so that appending copies nothing. */
export interface RouteNode {
  point: RoutePoint;
  isSectionStart: boolean;
  previous: RouteNode | null;
}

export function removePointsAfter(head: RouteNode | null, timestampMs: number): RouteNode | null {
  let node = head;
  while (node && node.point.timestampMs > timestampMs) node = node.previous;
  return node;
}

/** A section of one point, such as a cached first fix, is left out. */
export function toRoute(head: RouteNode | null): Route {
  const sections: Route = [];
  let points: RoutePoint[] = [];
  for (let node = head; node; node = node.previous) {
    points.push(node.point);
    if (!node.isSectionStart) continue;
    if (points.length > 1) sections.push(points.reverse());
    points = [];
  }
  return sections.reverse();
}
