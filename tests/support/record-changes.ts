import { recordSchemas, SINGLETON_ID } from '@/types/records';

const SINGLETON_COLLECTIONS = ['user', 'profile', 'settings', 'consent', 'entitlement'];

/** Turns `{ profile, run: [first, second] }` into validated changes that belong to `userId`. */
export function toRecordChanges(records, userId) {
  return Object.entries(records).flatMap(([collection, recordOrList]) =>
    [recordOrList ?? []].flat().map((record) => ({
      collection,
      id: SINGLETON_COLLECTIONS.includes(collection) ? SINGLETON_ID : record.id,
      data: recordSchemas[collection].parse({ ...record, userId }),
    })),
  );
}

/** The inverse of `toRecordChanges`. */
export function groupByCollection(changes) {
  const records = {};
  for (const { collection, data } of changes) {
    const isSingleton = SINGLETON_COLLECTIONS.includes(collection);
    records[collection] = isSingleton ? data : [...(records[collection] ?? []), data];
  }
  return records;
}
