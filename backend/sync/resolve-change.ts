import { isDeepStrictEqual } from 'node:util';

import { isOwnedBy, isOwnerCollection, isPhoneOnly, parseRecord } from '@/lib/domain/sync/envelope';
import { type PushedChange, pushedChangeSchema } from '@/types/functions/sync';

import { type RecordDocument, toServerRecord } from '../record-documents';

/** Null unless `value` is a valid record that `userId` may write. Unknown fields are dropped. */
export function parseChange(value: unknown, userId: string): PushedChange | null {
  const change = pushedChangeSchema.safeParse(value).data;
  if (!change || !isOwnerCollection(change.collection)) return null;
  const parsedChange = parseRecord(change);
  return parsedChange && isOwnedBy(parsedChange, userId) && !isPhoneOnly(parsedChange)
    ? parsedChange
    : null;
}

/** The time of the edit by the server's clock, whatever the phone's clock says. */
export function getEditedAtMs({ editAgeMs, baseCursor }: PushedChange, nowMs: number): number {
  return editAgeMs === null ? Math.min(baseCursor ?? 0, nowMs) : nowMs - editAgeMs;
}

export type Resolution = 'write' | 'unchanged' | 'superseded' | 'conflict';

export function resolveChange(
  stored: RecordDocument,
  change: PushedChange,
  editedAtMs: number,
): Resolution {
  // An older app must not overwrite what it cannot read.
  if (stored.formatVersion > change.formatVersion) return 'superseded';
  const storedRecord = parseRecord(toServerRecord(stored));
  if (isDeepStrictEqual(storedRecord?.data, change.data)) return 'unchanged';
  if (change.collection === 'run') {
    if (change.data === null) return 'write';
    return storedRecord?.data === null ? 'superseded' : 'conflict';
  }
  const hasSeenStoredVersion = change.baseCursor === stored.cursor;
  return hasSeenStoredVersion || editedAtMs >= stored.editedAtMs ? 'write' : 'superseded';
}
