import { z } from 'zod';

import type { PushedChange, PushResult } from '@/types/functions/sync';
import {
  type Collection,
  type OwnerCollection,
  ownerRecordSchemas,
  RECORD_FORMAT_VERSION,
  recordSchemas,
} from '@/types/records';
import type { RunSyncState } from '@/types/run';
import type { Envelope, ServerRecord } from '@/types/sync';

type VersionedRecord = Omit<ServerRecord, 'cursor'>;

// Runs are most of what is parsed at start-up, and a compiled schema is several times faster.
const dataSchemas = { ...recordSchemas, run: z.compile(recordSchemas.run) };

export function getRecordKey({ collection, id }: { collection: string; id: string }): string {
  return `${collection}:${id}`;
}

function isCollection(name: string): name is Collection {
  return Object.hasOwn(recordSchemas, name);
}

export function isOwnerCollection(name: string): name is OwnerCollection {
  return Object.hasOwn(ownerRecordSchemas, name);
}

/** Returns `record` with its data parsed, or null when its format is unknown or its data invalid. */
export function parseRecord<R extends VersionedRecord>(record: R): R | null {
  if (record.formatVersion !== RECORD_FORMAT_VERSION || !isCollection(record.collection)) {
    return null;
  }
  if (record.data === null) return record;
  const result = dataSchemas[record.collection].safeParse(record.data);
  return result.success ? { ...record, data: result.data } : null;
}

function getField(data: unknown, name: string): unknown {
  return typeof data === 'object' && data !== null ? Reflect.get(data, name) : undefined;
}

/** True unless the record's data names another account. */
export function isOwnedBy({ data }: Pick<VersionedRecord, 'data'>, userId: string): boolean {
  return [getField(data, 'userId'), getField(data, 'authId')].every(
    (ownerId) => ownerId === undefined || ownerId === userId,
  );
}

/** An undelivered chat message stays on its phone; another phone would send it a second time. */
export function isPhoneOnly({ collection, data }: VersionedRecord): boolean {
  return collection === 'chatMessage' && data !== null && getField(data, 'state') !== 'sent';
}

export function isInOutbox(envelope: Envelope): boolean {
  return envelope.state === 'pending' && !isPhoneOnly(envelope);
}

export function isDeletedRun({ collection, data }: VersionedRecord): boolean {
  return collection === 'run' && data === null;
}

export function getRunSyncState(envelope: Envelope | undefined): RunSyncState {
  return envelope === undefined || envelope.state === 'pending' ? 'local' : envelope.state;
}

export function createSyncedEnvelope(record: ServerRecord): Envelope {
  return { ...record, state: 'synced', editedAtMs: null };
}

/** The edit's age is sent instead of its time, so the phone's clock offset cancels out. */
export function createPushedChange(
  { formatVersion, collection, id, data, cursor, editedAtMs }: Envelope,
  encodedRoute: string | null,
  nowMs: number,
): PushedChange {
  const editAgeMs = editedAtMs === null ? null : Math.max(0, nowMs - editedAtMs);
  return { formatVersion, collection, id, data, baseCursor: cursor, editAgeMs, encodedRoute };
}

/** The envelope to store after `pushed` got `result`, or null to leave `current` as it is. */
export function mergePushResult(
  current: Envelope,
  pushed: Envelope,
  result: PushResult,
): Envelope | null {
  if (current !== pushed) {
    // The record was edited while the push was in flight, and that edit is still pending.
    return result.status === 'accepted' ? { ...current, cursor: result.cursor } : null;
  }
  switch (result.status) {
    case 'accepted':
      return { ...current, state: 'synced', cursor: result.cursor, editedAtMs: null };
    case 'superseded':
      return createSyncedEnvelope(result.record);
    case 'conflict':
      return { ...current, state: 'conflict', conflictingRecord: result.record };
    case 'rejected':
      return null;
  }
}

/** The envelope to store for a pulled record, or null to leave `current` as it is. */
export function mergePulledRecord(
  current: Envelope | undefined,
  record: ServerRecord,
): Envelope | null {
  if (current?.state === 'synced' && current.cursor === record.cursor) return null;
  // The server decides between an unpushed edit and its own version when the edit is pushed.
  const hasUnpushedEdit = current && current.state !== 'synced' && !isPhoneOnly(current);
  return hasUnpushedEdit && !isDeletedRun(record) ? null : createSyncedEnvelope(record);
}

/** The envelopes to push again after the server lost its copy of the account. */
export function requeueEnvelopes(envelopes: Iterable<Envelope>): Envelope[] {
  return [...envelopes]
    .filter(({ collection, state }) => isOwnerCollection(collection) && state !== 'pending')
    .map((envelope) => ({ ...envelope, state: 'pending', conflictingRecord: undefined }));
}
