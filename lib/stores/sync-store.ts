import { create } from 'zustand';

import type { Envelope } from '@/types/sync';

interface SyncState {
  isSyncing: boolean;
  /** Why the last sync failed. Null after a success. */
  failure: 'network' | 'storageFull' | 'server' | null;
  /** The account stays open and usable; only calls to the server need a new sign-in. */
  isSessionExpired: boolean;
  /** Outbox entries that the server refused. An edit, a manual retry or a launch resends them. */
  rejectedEnvelopes: ReadonlySet<Envelope>;
  lastSyncedAtMs: number | null;
}

export const useSyncStore = create<SyncState>(() => ({
  isSyncing: false,
  failure: null,
  isSessionExpired: false,
  rejectedEnvelopes: new Set(),
  lastSyncedAtMs: null,
}));
