import { splitIntoChunks } from '@/lib/domain/collections';
import { getServices } from '@/lib/services/services';
import { listStoredUserIds } from '@/lib/storage/record-storage';
import { findDeletedAccountsContract, MAX_CHECKED_ACCOUNT_COUNT } from '@/types/functions/account';

import { useRecordStore } from './record-store';
import { eraseAccount, useSessionStore } from './session-store';
import { useSyncStore } from './sync-store';
import { enqueueTracking, hasUnsavedRun } from './tracking-store';

/** A valid session shows that its account exists. */
function hasValidSession(userId: string): boolean {
  return useRecordStore.getState().userId === userId && !useSyncStore.getState().isSessionExpired;
}

async function eraseUnlessRunning(userId: string): Promise<void> {
  // The queue first finishes looking for a run to recover.
  const isRunning = await enqueueTracking(() => Promise.resolve(hasUnsavedRun()));
  if (!isRunning) await eraseAccount(userId);
}

async function eraseDeletedAccounts(): Promise<void> {
  const candidateUserIds = (await listStoredUserIds()).filter((userId) => !hasValidSession(userId));
  for (const userIds of splitIntoChunks(candidateUserIds, MAX_CHECKED_ACCOUNT_COUNT)) {
    const response = await getServices().functions.call(findDeletedAccountsContract, { userIds });
    for (const userId of response.deletedUserIds) await eraseUnlessRunning(userId);
  }
}

/** A failed or postponed check is repeated at the next launch, sign-in or refused sync. */
function requestCleanup(): void {
  eraseDeletedAccounts().catch(() => undefined);
}

/**
 * Erases accounts that were deleted on another phone, or whose erasure here was interrupted.
 * Returns the function that stops it.
 */
export function startDeletedAccountCleanup(): () => void {
  const stopSessionListener = useSessionStore.subscribe(({ status }, previous) => {
    if (status !== previous.status && status !== 'loading') requestCleanup();
  });
  const stopSyncListener = useSyncStore.subscribe(({ isSyncing, isSessionExpired }, previous) => {
    if (previous.isSyncing && !isSyncing && isSessionExpired) requestCleanup();
  });
  return () => {
    stopSessionListener();
    stopSyncListener();
  };
}
