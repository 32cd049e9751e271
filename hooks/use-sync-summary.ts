import { useMemo } from 'react';

import { isInOutbox } from '@/lib/domain/sync/envelope';
import { useDeviceStore } from '@/lib/stores/device-store';
import { useRecordStore } from '@/lib/stores/record-store';
import { useSyncStore } from '@/lib/stores/sync-store';

export type SyncStatus =
  | 'expired'
  | 'conflict'
  | 'offline'
  | 'syncing'
  | 'storageFull'
  | 'failed'
  | 'incompatible'
  | 'pending'
  | 'synced';

export interface SyncSummary {
  /** The most urgent of the states that apply. */
  status: SyncStatus;
  /** The records in the outbox, refused ones included. */
  pendingCount: number;
  rejectedCount: number;
  unreadableCount: number;
  conflictRunIds: string[];
  lastSyncedAtMs: number | null;
}

export function useSyncSummary(): SyncSummary {
  const envelopes = useRecordStore((state) => state.envelopes);
  const unreadableCount = useRecordStore((state) => state.unreadableTexts.size);
  const isOnline = useDeviceStore((state) => state.isOnline);
  const { isSyncing, failure, isSessionExpired, rejectedEnvelopes, lastSyncedAtMs } =
    useSyncStore();
  const unsynced = useMemo(
    () => [...envelopes.values()].filter(({ state }) => state !== 'synced'),
    [envelopes],
  );
  const pendingCount = unsynced.filter(isInOutbox).length;
  const rejectedCount = unsynced.filter((envelope) => rejectedEnvelopes.has(envelope)).length;
  const conflictRunIds = unsynced.filter(({ state }) => state === 'conflict').map(({ id }) => id);

  function getStatus(): SyncStatus {
    if (isSessionExpired) return 'expired';
    if (conflictRunIds.length > 0) return 'conflict';
    if (!isOnline) return 'offline';
    if (isSyncing) return 'syncing';
    if (failure) return failure === 'storageFull' ? 'storageFull' : 'failed';
    if (rejectedCount + unreadableCount > 0) return 'incompatible';
    return pendingCount > 0 ? 'pending' : 'synced';
  }

  const status = getStatus();
  return { status, pendingCount, rejectedCount, unreadableCount, conflictRunIds, lastSyncedAtMs };
}
