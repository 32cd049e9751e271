import { randomUUID } from 'expo-crypto';

import { createSyncedEnvelope, getRecordKey } from '@/lib/domain/sync/envelope';
import { deleteRoutes, readEncodedRoute, writeEncodedRoute } from '@/lib/storage/route-storage';
import type { RecordChange } from '@/types/records';
import type { Run } from '@/types/run';
import type { ServerRecord } from '@/types/sync';

import {
  getRecords,
  getUserId,
  type RecordState,
  saveChanges,
  updateEnvelopes,
  useRecordStore,
} from './record-store';

export type ConflictChoice = 'local' | 'server' | 'both';

export function selectConflictingRecord(
  { envelopes }: RecordState,
  runId: string,
): ServerRecord | undefined {
  return envelopes.get(getRecordKey({ collection: 'run', id: runId }))?.conflictingRecord;
}

/** Copies the run's route to a new id, and returns the change that saves the run under that id. */
async function createCopy(userId: string, run: Run): Promise<RecordChange> {
  const id = randomUUID();
  const encodedRoute = await readEncodedRoute(userId, run.id);
  if (encodedRoute !== null) await writeEncodedRoute(userId, id, encodedRoute);
  return { collection: 'run', id, data: { ...run, id } };
}

/**
 * A pushed run is never overwritten, so the phone's version is kept by saving it under a new id.
 * Returns the id of the run to show next.
 */
export async function resolveRunConflict(runId: string, choice: ConflictChoice): Promise<string> {
  const userId = getUserId();
  const localRun = getRecords().run.get(runId);
  const serverRecord = selectConflictingRecord(useRecordStore.getState(), runId);
  if (!localRun || !serverRecord) return runId;

  const copy = choice === 'server' ? null : await createCopy(userId, localRun);
  if (copy && choice === 'local') {
    await saveChanges([copy, { collection: 'run', id: runId, data: null }]);
    await deleteRoutes(userId, [runId]);
    return copy.id;
  }
  if (copy) await saveChanges([copy]);
  await updateEnvelopes(userId, (state) =>
    selectConflictingRecord(state, runId) ? [createSyncedEnvelope(serverRecord)] : [],
  );
  // The stored route belongs to the phone's version; the server's is downloaded when it is opened.
  await deleteRoutes(userId, [runId]);
  return runId;
}
