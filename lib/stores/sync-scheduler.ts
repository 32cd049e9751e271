import { subscribeToAvailability, useDeviceStore } from './device-store';
import { useRecordStore } from './record-store';
import { syncNow } from './sync';
import { getPushableEnvelopes } from './sync-push';
import { useSyncStore } from './sync-store';

/** Edits made within this time share one push. */
const EDIT_DELAY_MS = 500;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300_000;

/**
 * Syncs now, after each edit, on reconnection and on a return to the foreground, and retries any
 * failed sync with exponential backoff. Returns the function that stops it.
 */
export function startSyncScheduler(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_BACKOFF_MS;

  function startSync(): void {
    clearTimeout(timer);
    // The sync store reports the failure.
    if (useDeviceStore.getState().isOnline) syncNow().catch(() => undefined);
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(startSync, delayMs);
  }

  const stopFunctions = [
    subscribeToAvailability(() => {
      backoffMs = INITIAL_BACKOFF_MS;
      startSync();
    }),
    useRecordStore.subscribe((state, previous) => {
      // A sync that is under way keeps pushing until the outbox is empty.
      if (state.envelopes === previous.envelopes || useSyncStore.getState().isSyncing) return;
      if (getPushableEnvelopes().length > 0) scheduleSync(EDIT_DELAY_MS);
    }),
    useSyncStore.subscribe((state, previous) => {
      const hasFinished = previous.isSyncing && !state.isSyncing;
      if (!hasFinished || state.isSessionExpired) return;
      if (state.failure) {
        scheduleSync(backoffMs);
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      } else {
        backoffMs = INITIAL_BACKOFF_MS;
        if (getPushableEnvelopes().length > 0) scheduleSync(EDIT_DELAY_MS);
      }
    }),
  ];
  startSync();

  return () => {
    clearTimeout(timer);
    for (const stopListening of stopFunctions) stopListening();
  };
}
