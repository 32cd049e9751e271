import type { z } from 'zod';

import { getRecordKey } from '@/lib/domain/sync/envelope';
import type { PushedChange, PushResult, syncPushContract } from '@/types/functions/sync';

import type { Dependencies } from '../dependencies';
import {
  getRecordReference,
  getRouteReference,
  type RecordDocument,
  toServerRecord,
} from '../record-documents';
import { type RecordTransaction, runRecordTransaction } from '../records';
import { assertExpectedUser } from './expected-user';
import { getEditedAtMs, parseChange, resolveChange } from './resolve-change';

interface PushContext {
  dependencies: Dependencies;
  userId: string;
  records: RecordTransaction;
  /** The current version of each pushed record, by record key. */
  documents: Map<string, RecordDocument>;
  nowMs: number;
}

function applyRoute({ dependencies, userId, records }: PushContext, change: PushedChange): void {
  const { id, data, formatVersion, encodedRoute } = change;
  const reference = getRouteReference(dependencies, userId, id);
  if (data === null) records.transaction.delete(reference);
  else if (encodedRoute !== null) {
    records.transaction.set(reference, { formatVersion, encodedRoute });
  }
}

function applyChange(context: PushContext, change: PushedChange): PushResult {
  const { dependencies, userId, records, documents, nowMs } = context;
  const { collection, id } = change;
  const editedAtMs = getEditedAtMs(change, nowMs);
  const stored = documents.get(getRecordKey(change));
  const resolution = stored ? resolveChange(stored, change, editedAtMs) : 'write';
  if (stored && (resolution === 'superseded' || resolution === 'conflict')) {
    return { status: resolution, record: toServerRecord(stored) };
  }

  if (collection === 'run') applyRoute(context, change);
  if (stored && resolution === 'unchanged') {
    // The same value, chosen later, must still beat an edit that another phone made in between.
    if (editedAtMs > stored.editedAtMs) {
      records.transaction.update(getRecordReference(dependencies, userId, change), { editedAtMs });
    }
    return { status: 'accepted', cursor: stored.cursor };
  }
  const json = JSON.stringify(change.data);
  const document = records.writeDocument({ collection, id, json, editedAtMs });
  documents.set(getRecordKey(change), document);
  return { status: 'accepted', cursor: document.cursor };
}

export async function syncPush(
  dependencies: Dependencies,
  userId: string,
  input: z.output<typeof syncPushContract.input>,
): Promise<{ results: PushResult[] }> {
  assertExpectedUser(userId, input.expectedUserId);
  const nowMs = dependencies.getNowMs();
  const changes = input.changes.map((value) => parseChange(value, userId));
  const references = changes
    .filter((change) => change !== null)
    .map((change) => getRecordReference(dependencies, userId, change));

  return runRecordTransaction(dependencies, userId, async (records) => {
    const snapshots = references.length > 0 ? await records.transaction.getAll(...references) : [];
    const documents = new Map<string, RecordDocument>();
    for (const snapshot of snapshots) {
      const document = snapshot.data();
      if (document) documents.set(snapshot.id, document);
    }
    const context = { dependencies, userId, records, documents, nowMs };
    const results = changes.map((change): PushResult =>
      change ? applyChange(context, change) : { status: 'rejected' },
    );
    return { results };
  });
}
