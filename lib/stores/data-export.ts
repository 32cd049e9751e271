import { toCalendarDate, toInstant } from '@/lib/domain/calendar';
import { splitIntoChunks } from '@/lib/domain/collections';
import { getServices } from '@/lib/services/services';
import { readSetAsideTexts } from '@/lib/storage/record-storage';
import { readEncodedRoute } from '@/lib/storage/route-storage';
import { getRoutesContract, SYNC_LIMITS } from '@/types/functions/sync';
import { RECORD_FORMAT_VERSION } from '@/types/records';

import { assertAccountOpen, getRecords, getUserId, useRecordStore } from './record-store';
import { useSessionStore } from './session-store';
import { syncNow } from './sync';

type EncodedRoutes = Map<string, string>;

function listRunIdsWithRoute(): string[] {
  return [...getRecords().run.values()]
    .filter(({ routeThumbnail }) => routeThumbnail !== null)
    .map(({ id }) => id);
}

async function readStoredRoutes(userId: string): Promise<EncodedRoutes> {
  const routes: EncodedRoutes = new Map();
  for (const runId of listRunIdsWithRoute()) {
    const encodedRoute = await readEncodedRoute(userId, runId);
    if (encodedRoute !== null) routes.set(runId, encodedRoute);
  }
  return routes;
}

/** Adds to `routes` the ones that only the server has. */
async function downloadMissingRoutes(routes: EncodedRoutes): Promise<void> {
  const missingRunIds = listRunIdsWithRoute().filter((runId) => !routes.has(runId));
  for (const runIds of splitIntoChunks(missingRunIds, SYNC_LIMITS.routeCount)) {
    const response = await getServices().functions.call(getRoutesContract, { runIds });
    for (const { runId, encodedRoute } of response.routes) routes.set(runId, encodedRoute);
  }
}

/**
 * Shares everything about the account as one JSON file. When the server cannot be reached, the
 * file holds what is on the phone and `isComplete` is false.
 */
export async function exportAccountData(): Promise<{ isComplete: boolean }> {
  const { clock, fileSharing } = getServices();
  const userId = getUserId();
  const routes = await readStoredRoutes(userId);
  const isComplete = await syncNow()
    .then(() => downloadMissingRoutes(routes))
    .then(
      () => true,
      () => false,
    );
  const setAsideTexts = await readSetAsideTexts(userId);
  assertAccountOpen(userId);

  const { records, envelopes, unreadableTexts } = useRecordStore.getState();
  const content = JSON.stringify({
    formatVersion: RECORD_FORMAT_VERSION,
    exportedAt: toInstant(clock.getNowMs()),
    isComplete,
    account: { id: userId, email: useSessionStore.getState().email },
    records: Object.fromEntries(
      Object.entries(records).map(([collection, map]) => [collection, [...map.values()]]),
    ),
    routes: Object.fromEntries(routes),
    conflictingRuns: [...envelopes.values()].flatMap(
      ({ conflictingRecord }) => conflictingRecord?.data ?? [],
    ),
    unreadableRecords: Object.fromEntries([...unreadableTexts, ...setAsideTexts]),
  });
  const fileName = `passada-${toCalendarDate(clock.getNowMs())}.json`;
  await fileSharing.shareTextFile({ fileName, mimeType: 'application/json', content });
  return { isComplete };
}
