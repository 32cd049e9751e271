import { decodeRoute } from '@/lib/domain/runs/route-codec';
import { getServices } from '@/lib/services/services';
import { readEncodedRoute, writeEncodedRoute } from '@/lib/storage/route-storage';
import { getRoutesContract } from '@/types/functions/sync';
import type { Route } from '@/types/run';

import { assertAccountOpen, getRecords, getUserId } from './record-store';

/**
 * Returns the run's route, downloading and storing it when the phone lacks it. Null when the run
 * has none. Rejects when the download fails.
 */
export async function loadRoute(runId: string): Promise<Route | null> {
  const userId = getUserId();
  const storedRoute = await readEncodedRoute(userId, runId);
  if (storedRoute !== null) return decodeRoute(storedRoute);
  if (!getRecords().run.get(runId)?.routeThumbnail) return null;

  const { routes } = await getServices().functions.call(getRoutesContract, { runIds: [runId] });
  assertAccountOpen(userId);
  const encodedRoute = routes[0]?.encodedRoute;
  // The run can have been deleted during the download.
  if (encodedRoute === undefined || !getRecords().run.has(runId)) return null;
  const route = decodeRoute(encodedRoute);
  // The stored copy only saves a later download, so a full disk does not hide the route.
  await writeEncodedRoute(userId, runId, encodedRoute).catch(() => undefined);
  return route;
}
