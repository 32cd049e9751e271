import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

import { getRecordKey } from '@/lib/domain/sync/envelope';
import type { ServerRecord } from '@/types/sync';

import type { Dependencies } from './dependencies';

type Database = Pick<Dependencies, 'firestore'>;

/** `users/{userId}`. Everything else that the server stores about the user lies below it. */
export type AccountDocument =
  { isDeleted: false; formatVersion: number; epoch: string; cursor: number } | { isDeleted: true };

/** `users/{userId}/records/{collection}:{id}` */
export interface RecordDocument extends Omit<ServerRecord, 'data'> {
  /** The record as JSON, or `null` for a tombstone. Firestore maps cannot hold nested arrays. */
  json: string;
  /** By the server's clock. */
  editedAtMs: number;
}

/** `users/{userId}/routes/{runId}` */
export interface RouteDocument {
  formatVersion: number;
  encodedRoute: string;
}

export function getAccountReference(
  { firestore }: Database,
  userId: string,
): DocumentReference<AccountDocument> {
  return firestore.collection('users').doc(userId) as DocumentReference<AccountDocument>;
}

export function getRecordsReference(
  database: Database,
  userId: string,
): CollectionReference<RecordDocument> {
  const reference = getAccountReference(database, userId).collection('records');
  return reference as CollectionReference<RecordDocument>;
}

export function getRecordReference(
  database: Database,
  userId: string,
  record: { collection: string; id: string },
): DocumentReference<RecordDocument> {
  return getRecordsReference(database, userId).doc(getRecordKey(record));
}

export function getRouteReference(
  database: Database,
  userId: string,
  runId: string,
): DocumentReference<RouteDocument> {
  const reference = getAccountReference(database, userId).collection('routes').doc(runId);
  return reference as DocumentReference<RouteDocument>;
}

export function toServerRecord(document: RecordDocument): ServerRecord {
  const { formatVersion, collection, id, cursor, json } = document;
  return { formatVersion, collection, id, cursor, data: JSON.parse(json) as unknown };
}
