import { create } from 'zustand';

import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getRecordKey, isOwnedBy, parseRecord } from '@/lib/domain/sync/envelope';
import { getServices } from '@/lib/services/services';
import { readEnvelopes, storedSyncPosition, writeEnvelopes } from '@/lib/storage/record-storage';
import { idSchema } from '@/types/primitives';
import {
  type Collection,
  type OwnerCollection,
  RECORD_FORMAT_VERSION,
  type RecordChange,
  type RecordData,
  recordSchemas,
} from '@/types/records';
import type { Envelope, SyncPosition } from '@/types/sync';

/** Each collection's live records by id. A map keeps its identity until one of its records changes. */
export type Records = { [C in Collection]: ReadonlyMap<string, RecordData<C>> };

export interface RecordState {
  /** The account whose records are loaded. */
  userId: string | null;
  records: Records;
  /** Every readable record with its sync state, tombstones included, by record key. */
  envelopes: ReadonlyMap<string, Envelope>;
  /** The stored text of records that are damaged or in a newer format, by record key. */
  unreadableTexts: ReadonlyMap<string, string>;
  /** Null before the first pull. */
  syncPosition: SyncPosition | null;
}

function createEmptyState(): RecordState {
  const entries = Object.keys(recordSchemas).map((collection) => [collection, new Map()]);
  return {
    userId: null,
    records: Object.fromEntries(entries) as Records,
    envelopes: new Map(),
    unreadableTexts: new Map(),
    syncPosition: null,
  };
}

export const useRecordStore = create<RecordState>(createEmptyState);

// Every write reads the state that the previous one left, and none overlaps a change of account.
const enqueue = createSerialQueue();

export function getUserId(): string {
  const { userId } = useRecordStore.getState();
  if (userId === null) throw new Error('getUserId was called with no account open.');
  return userId;
}

export function getRecords(): Records {
  return useRecordStore.getState().records;
}

/** True when the record has a tombstone, as opposed to never having existed. */
export function isRecordDeleted(collection: Collection, id: string): boolean {
  return useRecordStore.getState().envelopes.get(getRecordKey({ collection, id }))?.data === null;
}

export function assertAccountOpen(userId: string): void {
  if (useRecordStore.getState().userId !== userId) {
    throw new Error(`The account ${userId} is no longer open.`);
  }
}

/** `envelopes` must be parsed. Only the collections whose data changes are copied. */
function applyToRecords(records: Records, envelopes: Iterable<Envelope>): Records {
  const changedMaps: Partial<Record<Collection, Map<string, unknown>>> = {};
  for (const envelope of envelopes) {
    const { id, data } = envelope;
    const collection = envelope.collection as Collection;
    if (((changedMaps[collection] ?? records[collection]).get(id) ?? null) === data) continue;
    const map = (changedMaps[collection] ??= new Map<string, unknown>(records[collection]));
    if (data === null) map.delete(id);
    else map.set(id, data);
  }
  return Object.keys(changedMaps).length === 0
    ? records
    : ({ ...records, ...changedMaps } as Records);
}

export function openRecords(userId: string): Promise<void> {
  return enqueue(async () => {
    const stored = await readEnvelopes(userId);
    // Without a readable position, the next pull starts over.
    const syncPosition = await storedSyncPosition.read(userId).catch(() => null);
    const records = applyToRecords(createEmptyState().records, stored.envelopes.values());
    useRecordStore.setState({ ...stored, userId, records, syncPosition });
  });
}

/** Resolves after the writes that are already queued. Later ones for this account are refused. */
export function closeRecords(): Promise<void> {
  return enqueue(() => {
    useRecordStore.setState(createEmptyState());
    return Promise.resolve();
  });
}

function publishEnvelopes(updatedEnvelopes: readonly Envelope[]): void {
  const state = useRecordStore.getState();
  const envelopes = new Map(state.envelopes);
  const unreadableTexts = new Map(state.unreadableTexts);
  const readableEnvelopes: Envelope[] = [];
  for (const envelope of updatedEnvelopes) {
    const key = getRecordKey(envelope);
    const isDataUnchanged = envelope.data !== null && envelopes.get(key)?.data === envelope.data;
    const parsedEnvelope = isDataUnchanged ? envelope : parseRecord(envelope);
    if (parsedEnvelope) {
      envelopes.set(key, parsedEnvelope);
      unreadableTexts.delete(key);
      readableEnvelopes.push(parsedEnvelope);
    } else {
      // The last readable version stays on screen until the next launch, but is never pushed.
      envelopes.delete(key);
      unreadableTexts.set(key, JSON.stringify(envelope));
    }
  }
  const records = applyToRecords(state.records, readableEnvelopes);
  useRecordStore.setState({ records, envelopes, unreadableTexts });
}

/** Stores the envelopes that `getUpdates` derives from the current state, then publishes them. */
export function updateEnvelopes(
  userId: string,
  getUpdates: (state: RecordState) => readonly Envelope[],
): Promise<void> {
  return enqueue(async () => {
    assertAccountOpen(userId);
    const state = useRecordStore.getState();
    const updatedEnvelopes = getUpdates(state);
    if (updatedEnvelopes.length === 0) return;
    await writeEnvelopes(userId, updatedEnvelopes, state.unreadableTexts);
    publishEnvelopes(updatedEnvelopes);
  });
}

export function saveSyncPosition(userId: string, syncPosition: SyncPosition): Promise<void> {
  return enqueue(async () => {
    assertAccountOpen(userId);
    await storedSyncPosition.write(userId, syncPosition);
    useRecordStore.setState({ syncPosition });
  });
}

/** Validates and stores the changes together, then publishes them. A rejection changes nothing. */
export async function saveChanges(changes: readonly RecordChange[]): Promise<void> {
  const userId = getUserId();
  const editedAtMs = getServices().clock.getNowMs();
  await updateEnvelopes(userId, ({ envelopes }) =>
    changes.map((change) => {
      const key = getRecordKey(change);
      if (!isOwnedBy(change, userId)) throw new Error(`${key} belongs to another account.`);
      return {
        formatVersion: RECORD_FORMAT_VERSION,
        collection: change.collection,
        id: idSchema.parse(change.id),
        data: change.data === null ? null : recordSchemas[change.collection].parse(change.data),
        state: 'pending',
        cursor: envelopes.get(key)?.cursor ?? null,
        editedAtMs,
      };
    }),
  );
}

export function saveRecord<C extends OwnerCollection>(
  collection: C,
  id: string,
  data: RecordData<C>,
): Promise<void> {
  return saveChanges([{ collection, id, data } as RecordChange]);
}

export function deleteRecord(collection: OwnerCollection, id: string): Promise<void> {
  return saveChanges([{ collection, id, data: null }]);
}
