import { useEffect, useState } from 'react';

import { isNetworkError } from '@/lib/domain/errors';
import { subscribeToAvailability } from '@/lib/stores/device-store';
import { loadRoute } from '@/lib/stores/route-download';
import type { Route, Run } from '@/types/run';

export type RouteState =
  | { status: 'loaded'; route: Route }
  | { status: 'none' | 'loading' | 'offline' | 'failed' | 'missing'; route: null };

async function loadRouteState(runId: string): Promise<RouteState> {
  try {
    const route = await loadRoute(runId);
    return route ? { status: 'loaded', route } : { status: 'missing', route: null };
  } catch (error) {
    return { status: isNetworkError(error) ? 'offline' : 'failed', route: null };
  }
}

/** Loads the run's route, and tries again by itself when the connection returns. */
export function useRunRoute(run: Run): { routeState: RouteState; retry: () => void } {
  const [loadedState, setLoadedState] = useState<RouteState | null>(null);
  const hasRoute = run.routeThumbnail !== null;
  const isLoading = hasRoute && loadedState === null;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    void loadRouteState(run.id).then((state) => {
      if (isCurrent) setLoadedState(state);
    });
    return () => {
      isCurrent = false;
    };
  }, [run.id, isLoading]);

  useEffect(
    () => subscribeToAvailability(() => setLoadedState((state) => (state?.route ? state : null))),
    [],
  );

  return {
    routeState: loadedState ?? { status: hasRoute ? 'loading' : 'none', route: null },
    retry: () => setLoadedState(null),
  };
}
