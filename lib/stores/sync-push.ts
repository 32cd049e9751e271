import {
  createPushedChange,
  getRecordKey,
  isDeletedRun,
  isInOutbox,
  mergePushResult,
} from '@/lib/domain/sync/envelope';
import { getServices } from '@/lib/services/services';
import { deleteRoutes, readEncodedRoute } from '@/lib/storage/route-storage';
import { type PushedChange, SYNC_LIMITS, syncPushContract } from '@/types/functions/sync';
import type { Envelope, ServerRecord } from '@/types/sync';

import { assertAccountOpen, updateEnvelopes, useRecordStore } from './record-store';
import { useSyncStore } from './sync-store';

/** Leaves room in a push for its other fields and the separators between its changes. */
const MAX_CHANGE_BYTES = SYNC_LIMITS.pushBytes - 1000;
/** A quarter of the limit, so that a batch still arrives in time on a poor connection. */
const TARGET_BATCH_BYTES = SYNC_LIMITS.pushBytes / 4;
const PUSH_TIMEOUT_MS = 60_000;

interface BatchEntry {
  envelope: Envelope;
  change: PushedChange;
}

/** The outbox without the entries that the server refused. */
export function getPushableEnvelopes(): Envelope[] {
  const { rejectedEnvelopes } = useSyncStore.getState();
  return [...useRecordStore.getState().envelopes.values()].filter(
    (envelope) => isInOutbox(envelope) && !rejectedEnvelopes.has(envelope),
  );
}

function markRejected(envelope: Envelope): void {
  useSyncStore.setState(({ rejectedEnvelopes }) => ({
    rejectedEnvelopes: new Set(rejectedEnvelopes).add(envelope),
  }));
}

export async function deleteRoutesOfDeletedRuns(
  userId: string,
  records: readonly ServerRecord[],
): Promise<void> {
  const runIds = records.filter(isDeletedRun).map(({ id }) => id);
  if (runIds.length > 0) await deleteRoutes(userId, runIds);
}

async function createBatch(userId: string): Promise<BatchEntry[]> {
  const batch: BatchEntry[] = [];
  let batchBytes = 0;
  for (const envelope of getPushableEnvelopes()) {
    const isLiveRun = envelope.collection === 'run' && envelope.data !== null;
    const encodedRoute = isLiveRun ? await readEncodedRoute(userId, envelope.id) : null;
    const change = createPushedChange(envelope, encodedRoute, getServices().clock.getNowMs());
    const changeBytes = new TextEncoder().encode(JSON.stringify(change)).length;
    if (changeBytes > MAX_CHANGE_BYTES) {
      markRejected(envelope);
      continue;
    }
    if (batch.length > 0 && batchBytes + changeBytes > TARGET_BATCH_BYTES) break;
    batch.push({ envelope, change });
    batchBytes += changeBytes;
    if (batch.length === SYNC_LIMITS.pushRecordCount) break;
  }
  return batch;
}

async function pushBatch(userId: string, batch: readonly BatchEntry[]): Promise<void> {
  const { results } = await getServices().functions.call(
    syncPushContract,
    { expectedUserId: userId, changes: batch.map(({ change }) => change) },
    { timeoutMs: PUSH_TIMEOUT_MS },
  );
  const outcomes = batch.map(({ envelope }, index) => ({
    envelope,
    result: results[index] ?? ({ status: 'rejected' } as const),
  }));
  await updateEnvelopes(userId, ({ envelopes }) =>
    outcomes.flatMap(({ envelope, result }) => {
      const current = envelopes.get(getRecordKey(envelope));
      return (current && mergePushResult(current, envelope, result)) ?? [];
    }),
  );
  for (const { envelope, result } of outcomes) {
    if (result.status === 'rejected') markRejected(envelope);
  }
  const serverRecords = results.flatMap((result) => ('record' in result ? result.record : []));
  await deleteRoutesOfDeletedRuns(userId, serverRecords);
}

/** Pushes batch after batch until the outbox is empty. */
export async function pushOutbox(userId: string): Promise<void> {
  for (;;) {
    assertAccountOpen(userId);
    const batch = await createBatch(userId);
    if (batch.length === 0) return;
    await pushBatch(userId, batch);
  }
}
