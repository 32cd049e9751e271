import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/lib/domain/collections';
import { SYNC_LIMITS } from '@/types/functions/sync';
import {
  type Collection,
  RECORD_FORMAT_VERSION,
  type RecordChange,
  type RecordData,
  recordSchemas,
} from '@/types/records';

import { createAccountDeletedError } from './callable';
import type { Dependencies } from './dependencies';
import {
  getAccountReference,
  getRecordReference,
  getRecordsReference,
  getRouteReference,
  type RecordDocument,
  toServerRecord,
} from './record-documents';

type RecordDependencies = Pick<Dependencies, 'firestore' | 'getNowMs'>;

/** As in any Firestore transaction, every read must come before the first write. */
export interface RecordTransaction {
  transaction: Transaction;
  epoch: string;
  readRecord: <C extends Collection>(collection: C, id: string) => Promise<RecordData<C> | null>;
  writeRecords: (changes: readonly RecordChange<Collection>[]) => void;
  /** Stores an already validated record under the next cursor. */
  writeDocument: (fields: Omit<RecordDocument, 'cursor' | 'formatVersion'>) => RecordDocument;
}

function parseDocument<C extends Collection>(
  collection: C,
  document: RecordDocument | undefined,
): RecordData<C> | null {
  const data = document ? toServerRecord(document).data : null;
  return data === null ? null : (recordSchemas[collection].parse(data) as RecordData<C>);
}

/** Null when the record is missing or deleted. */
export async function readRecord<C extends Collection>(
  dependencies: RecordDependencies,
  userId: string,
  collection: C,
  id: string,
): Promise<RecordData<C> | null> {
  const snapshot = await getRecordReference(dependencies, userId, { collection, id }).get();
  return parseDocument(collection, snapshot.data());
}

/** The collection's live records. */
export async function readRecords<C extends Collection>(
  dependencies: RecordDependencies,
  userId: string,
  collection: C,
): Promise<RecordData<C>[]> {
  const { docs } = await getRecordsReference(dependencies, userId)
    .where('collection', '==', collection)
    .get();
  return docs
    .map((snapshot) => parseDocument(collection, snapshot.data()))
    .filter((record) => record !== null);
}

/**
 * Runs `update` in a transaction that holds the account document, so that cursors are committed
 * in increasing order and a pull never skips a record. Firestore can run `update` more than once.
 */
export function runRecordTransaction<Result>(
  dependencies: RecordDependencies,
  userId: string,
  update: (records: RecordTransaction) => Result | Promise<Result>,
): Promise<Result> {
  const accountReference = getAccountReference(dependencies, userId);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountReference)).data();
    if (account?.isDeleted) throw createAccountDeletedError();
    const nowMs = Math.floor(dependencies.getNowMs());
    const epoch = account?.epoch ?? randomUUID();
    const formatVersion = RECORD_FORMAT_VERSION;
    let cursor = account?.cursor ?? 0;

    const writeDocument: RecordTransaction['writeDocument'] = (fields) => {
      cursor = Math.max(cursor + 1, nowMs);
      const document = { ...fields, formatVersion, cursor };
      transaction.set(getRecordReference(dependencies, userId, fields), document);
      return document;
    };
    const result = await update({
      transaction,
      epoch,
      writeDocument,
      readRecord: async (collection, id) => {
        const reference = getRecordReference(dependencies, userId, { collection, id });
        return parseDocument(collection, (await transaction.get(reference)).data());
      },
      writeRecords: (changes) => {
        for (const { collection, id, data } of changes) {
          const json = JSON.stringify(recordSchemas[collection].nullable().parse(data));
          writeDocument({ collection, id, json, editedAtMs: nowMs });
        }
      },
    });
    if (cursor !== account?.cursor) {
      transaction.set(accountReference, { isDeleted: false, formatVersion, epoch, cursor });
    }
    return result;
  });
}

/** Writes to any collection, replacing what is stored. Phones get the records on their next pull. */
export async function writeRecords(
  dependencies: RecordDependencies,
  userId: string,
  changes: readonly RecordChange<Collection>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(changes, SYNC_LIMITS.pushRecordCount)) {
    await runRecordTransaction(dependencies, userId, (records) => records.writeRecords(chunk));
  }
}

export async function writeRoute(
  dependencies: RecordDependencies,
  userId: string,
  runId: string,
  encodedRoute: string,
): Promise<void> {
  await getRouteReference(dependencies, userId, runId).set({
    formatVersion: RECORD_FORMAT_VERSION,
    encodedRoute,
  });
}
