import { toCalendarDate, toInstant } from '@/lib/domain/calendar';
import { splitIntoChunks } from '@/lib/domain/collections';
import { createRouteFeature } from '@/lib/domain/route-feature';
import { getServices } from '@/lib/services/services';
import { readSetAsideTexts } from '@/lib/storage/record-storage';
import { readEncodedRoute } from '@/lib/storage/route-storage';
import { getRoutesContract, SYNC_LIMITS } from '@/types/functions/sync';
import { RECORD_FORMAT_VERSION } from '@/types/records';

import { assertAccountOpen, getRecords, getUserId, useRecordStore } from './record-store';
import { useSessionStore } from './session-store';
import { syncNow } from './sync';

/** By run id. */
type EncodedRoutes = Map<string, string>;

function hasSucceeded(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

async function readStoredRoutes(userId: string, runIds: string[]): Promise<EncodedRoutes> {
  const routes: EncodedRoutes = new Map();
  for (const runId of runIds) {
    const encodedRoute = await readEncodedRoute(userId, runId);
    if (encodedRoute !== null) routes.set(runId, encodedRoute);
  }
  return routes;
}

/** Adds to `routes` those of `runIds` that only the server has. */
async function downloadMissingRoutes(routes: EncodedRoutes, runIds: string[]): Promise<void> {
  const missingRunIds = runIds.filter((runId) => !routes.has(runId));
  if (missingRunIds.length === 0) return;
  const response = await getServices().functions.call(getRoutesContract, { runIds: missingRunIds });
  for (const { runId, encodedRoute } of response.routes) routes.set(runId, encodedRoute);
}

async function describeAccount(userId: string): Promise<object> {
  const setAsideTexts = await readSetAsideTexts(userId);
  assertAccountOpen(userId);
  const { records, envelopes, unreadableTexts } = useRecordStore.getState();
  return {
    formatVersion: RECORD_FORMAT_VERSION,
    exportedAt: toInstant(getServices().clock.getNowMs()),
    id: userId,
    email: useSessionStore.getState().email,
    records: Object.fromEntries(
      Object.entries(records).map(([collection, map]) => [collection, [...map.values()]]),
    ),
    conflictingRuns: [...envelopes.values()].flatMap(
      ({ conflictingRecord }) => conflictingRecord?.data ?? [],
    ),
    unreadableRecords: Object.fromEntries([...unreadableTexts, ...setAsideTexts]),
  };
}

/**
 * Shares everything about the account as one JSON file, which is also a GeoJSON collection of its
 * routes. When the server cannot be reached, the file holds what is on the phone and `isComplete`
 * is false.
 */
export async function exportAccountData(): Promise<{ isComplete: boolean }> {
  const { clock, fileSharing } = getServices();
  const userId = getUserId();
  let isComplete = await hasSucceeded(syncNow());
  const account = await describeAccount(userId);
  const routeRunIds = [...getRecords().run.values()]
    .filter(({ routeThumbnail }) => routeThumbnail !== null)
    .map(({ id }) => id);

  // Years of routes do not fit in memory, so they are written a few at a time.
  async function writeContent(append: (text: string) => void): Promise<void> {
    append(`{"type":"FeatureCollection","account":${JSON.stringify(account)},"features":[`);
    let separator = '';
    for (const runIds of splitIntoChunks(routeRunIds, SYNC_LIMITS.routeCount)) {
      const routes = await readStoredRoutes(userId, runIds);
      if (isComplete) isComplete = await hasSucceeded(downloadMissingRoutes(routes, runIds));
      assertAccountOpen(userId);
      for (const [runId, encodedRoute] of routes) {
        append(separator + JSON.stringify(createRouteFeature(runId, encodedRoute)));
        separator = ',';
      }
    }
    append(`],"isComplete":${JSON.stringify(isComplete)}}`);
  }

  const fileName = `passada-${toCalendarDate(clock.getNowMs())}.json`;
  await fileSharing.shareStreamedFile({ fileName, mimeType: 'application/json' }, writeContent);
  return { isComplete };
}
