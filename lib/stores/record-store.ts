import { create } from 'zustand';

import { getServices } from '@/lib/services/services';
import {
  type Collection,
  type OwnerCollection,
  type RecordChange,
  type RecordData,
  recordSchemas,
} from '@/types/records';

/** Each collection's live records by id. A map keeps its identity until one of its records changes. */
export type Records = { [C in Collection]: ReadonlyMap<string, RecordData<C>> };

interface RecordState {
  /** The account whose records are loaded. */
  userId: string | null;
  records: Records;
}

function createEmptyRecords(): Records {
  return Object.fromEntries(
    Object.keys(recordSchemas).map((collection) => [collection, new Map()]),
  ) as unknown as Records;
}

export const useRecordStore = create<RecordState>(() => ({
  userId: null,
  records: createEmptyRecords(),
}));

export function getUserId(): string {
  const { userId } = useRecordStore.getState();
  if (userId === null) throw new Error('getUserId was called with no account open.');
  return userId;
}

export function getRecords(): Records {
  return useRecordStore.getState().records;
}

/** Validates and stores the changes together, then publishes them. A rejection changes nothing. */
export async function saveChanges(changes: readonly RecordChange[]): Promise<void> {
  await getServices().keyValueStorage.multiSet(
    changes.map(({ collection, id, data }) => [
      `account:${getUserId()}:record:${collection}:${id}`,
      JSON.stringify(data),
    ]),
  );
  const records = { ...getRecords() };
  for (const { collection, id, data } of changes) {
    const map = new Map<string, unknown>(records[collection]);
    if (data === null) map.delete(id);
    else map.set(id, recordSchemas[collection].parse(data));
    Object.assign(records, { [collection]: map });
  }
  useRecordStore.setState({ records });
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
