import type { ComponentType } from 'react';

import type { RouteDrawing } from '@/lib/domain/runs/route-drawing';

export interface RouteMapProps {
  drawing: RouteDrawing;
  /** Marks the end of the route as the runner's current position. */
  isLive: boolean;
}

/** Fills its parent and keeps the whole route in view. */
export type RouteMapComponent = ComponentType<RouteMapProps>;
