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

import { closeRecords, openRecords, useRecordStore } from './record-store';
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
  /** True from the erasure of the open account until the next sign-in. */
  wasAccountDeleted: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  email: null,
  providerName: null,
  wasAccountDeleted: false,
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
  useSessionStore.setState({ status, email, providerName: displayName, wasAccountDeleted: false });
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
  // Calls already carry the new user's token, so the previous account must not outlive a failure.
  if (openUserId !== null) await closeAccount('loading');
  await removeSession();
  await writeSession(user);
  await openAccount(user);
}

/** Also when the phone's storage fails: signing in again retries it and shows the error. */
function showWelcome(): void {
  useSessionStore.setState({ status: 'signedOut' });
}

/** Reads the user when its turn in the queue comes, because an event may be stale by then. */
function followAuthUser(): void {
  enqueue(async () => {
    const user = getServices().auth.getCurrentUser();
    if (user) await switchToUser(user);
    else if (useRecordStore.getState().userId === null) showWelcome();
    else useSyncStore.setState({ isSessionExpired: true });
  }).catch(showWelcome);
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
  }).catch(showWelcome);
  const stopAuthListener = getServices().auth.subscribe(followAuthUser);
  return () => {
    stopAuthListener();
    stopRestoreListener();
    stopSyncScheduler?.();
  };
}

async function openCredentialAccount(credential: SignInCredential): Promise<void> {
  const user = await getServices().auth.signIn(credential);
  if (user.id !== useRecordStore.getState().userId) return switchToUser(user);
  useSyncStore.setState({ isSessionExpired: false });
  restartSync();
}

/** Opens the credential's account, or renews the session when that account is already open. */
export async function signIn(credential: SignInCredential): Promise<void> {
  try {
    await enqueue(() => openCredentialAccount(credential));
  } catch (error) {
    // When Firebase cannot persist a new user, it still switches to that user, without an event.
    followAuthUser();
    throw error;
  }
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

/** Removes all that the phone stores about a deleted account, signing out if it is open. */
export function eraseAccount(userId: string): Promise<void> {
  return enqueue(async () => {
    const isOpen = useRecordStore.getState().userId === userId;
    if (isOpen) await endSession();
    getServices().fileSharing.deleteSharedFiles();
    await deleteAllRoutes(userId);
    await deleteRunLogs(userId);
    // The keys go last: while they exist, the clean-up of deleted accounts finds the account again.
    await removeAccountKeys(userId);
    if (isOpen) useSessionStore.setState({ wasAccountDeleted: true });
  });
}
