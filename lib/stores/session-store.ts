import { create } from 'zustand';

import { createSerialQueue } from '@/lib/domain/serial-queue';
import type { AuthUser, SignInCredential } from '@/lib/services/auth';
import { getServices } from '@/lib/services/services';
import { removeAccountKeys } from '@/lib/storage/record-storage';
import { deleteAllRoutes } from '@/lib/storage/route-storage';
import { deleteRunLogs } from '@/lib/storage/run-log';
import {
  readSession,
  removeSession,
  type StoredSession,
  writeSession,
} from '@/lib/storage/session-storage';

import { closeRecords, getUserId, openRecords, useRecordStore } from './record-store';
import { resetSync } from './sync';
import { startSyncScheduler } from './sync-scheduler';
import { useSyncStore } from './sync-store';
import { stopTrackingForAccount } from './tracking-store';

interface SessionState {
  /** `restoring` lasts until the account's first pull on this phone has finished. */
  status: 'loading' | 'signedOut' | 'restoring' | 'signedIn';
  email: string | null;
  /** The name that Google or Apple gave, for the quiz to suggest. */
  providerName: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  email: null,
  providerName: null,
}));

// Launch, sign-in, sign-out and Firebase's own events each change the open account.
const enqueue = createSerialQueue();
let stopSyncScheduler: (() => void) | undefined;

function restartSync(): void {
  stopSyncScheduler?.();
  stopSyncScheduler = startSyncScheduler();
}

async function openAccount({ id, email, displayName }: StoredSession): Promise<void> {
  await openRecords(id);
  resetSync();
  const isRestored = useRecordStore.getState().syncPosition?.isRestored === true;
  const status = isRestored ? 'signedIn' : 'restoring';
  useSessionStore.setState({ status, email, providerName: displayName });
  restartSync();
}

/** `nextStatus` unmounts the account's screens before its records are unloaded. */
async function closeAccount(nextStatus: 'signedOut' | 'loading'): Promise<void> {
  await stopTrackingForAccount();
  stopSyncScheduler?.();
  useSessionStore.setState({ status: nextStatus, email: null, providerName: null });
  await closeRecords();
}

async function switchToUser(user: AuthUser): Promise<void> {
  const openUserId = useRecordStore.getState().userId;
  if (user.id === openUserId) return;
  await writeSession(user);
  if (openUserId !== null) await closeAccount('loading');
  await openAccount(user);
}

/** Reads the user when its turn in the queue comes, because the event may be stale by then. */
async function handleAuthChange(): Promise<void> {
  const user = getServices().auth.getCurrentUser();
  if (user) await switchToUser(user);
  else if (useRecordStore.getState().userId === null) showWelcome();
  else useSyncStore.setState({ isSessionExpired: true });
}

function showWelcome(): void {
  useSessionStore.setState({ status: 'signedOut' });
}

/** When the phone's storage fails, signing in again retries it and shows the error. */
function handleStorageFailure(): void {
  if (useSessionStore.getState().status === 'loading') showWelcome();
}

/** Opens the stored account without waiting for the network. Returns the function that stops it. */
export function startSession(): () => void {
  const stopRestoreListener = useRecordStore.subscribe(({ syncPosition }) => {
    if (syncPosition?.isRestored && useSessionStore.getState().status === 'restoring') {
      useSessionStore.setState({ status: 'signedIn' });
    }
  });
  enqueue(async () => {
    const session = await readSession();
    if (session) await openAccount(session);
  }).catch(handleStorageFailure);
  const stopAuthListener = getServices().auth.subscribe(() => {
    enqueue(handleAuthChange).catch(handleStorageFailure);
  });
  return () => {
    stopAuthListener();
    stopRestoreListener();
    stopSyncScheduler?.();
  };
}

/** Opens the credential's account, or renews the session when that account is already open. */
export function signIn(credential: SignInCredential): Promise<void> {
  return enqueue(async () => {
    const user = await getServices().auth.signIn(credential);
    if (user.id !== useRecordStore.getState().userId) return switchToUser(user);
    useSyncStore.setState({ isSessionExpired: false });
    restartSync();
  });
}

async function endSession(): Promise<void> {
  await removeSession();
  await getServices().auth.signOut();
  await closeAccount('signedOut');
}

/** The account's data stays on the phone, unsynced records included. */
export function signOut(): Promise<void> {
  return enqueue(endSession);
}

async function eraseLocalData(userId: string): Promise<void> {
  await removeAccountKeys(userId);
  await deleteAllRoutes(userId);
  await deleteRunLogs(userId);
}

/** Signs out and removes everything that the phone stores about the account. */
export function signOutAndErase(): Promise<void> {
  const userId = getUserId();
  return enqueue(async () => {
    // A failure here leaves the account open, so the runner can retry. The second pass removes
    // what the account's background tasks wrote before they stopped.
    await eraseLocalData(userId);
    await endSession();
    await eraseLocalData(userId);
  });
}
