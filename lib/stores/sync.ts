import { hasErrorCode, isNetworkError, isStorageFullError } from '@/lib/domain/errors';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getServices } from '@/lib/services/services';

import { selectActivePlan } from './record-selectors';
import {
  assertAccountOpen,
  getRecords,
  getUserId,
  saveChanges,
  saveSyncPosition,
  useRecordStore,
} from './record-store';
import { pullRecords } from './sync-pull';
import { getPushableEnvelopes, pushOutbox } from './sync-push';
import { useSyncStore } from './sync-store';

let enqueue = createSerialQueue();

/** Forgets the previous account's sync, so that a stalled call of its own delays nothing. */
export function resetSync(): void {
  enqueue = createSerialQueue();
  useSyncStore.setState(useSyncStore.getInitialState());
}

/** Two phones can each accept a plan before they sync. Every phone keeps the same one. */
function abandonSupersededPlans(): Promise<void> {
  const activePlan = selectActivePlan(getRecords());
  return saveChanges(
    [...getRecords().plan.values()]
      .filter((plan) => plan.status === 'active' && plan !== activePlan)
      .map((plan) => ({ collection: 'plan', id: plan.id, data: { ...plan, status: 'abandoned' } })),
  );
}

async function exchangeRecords(userId: string): Promise<void> {
  do {
    await pushOutbox(userId);
    await pullRecords(userId);
    assertAccountOpen(userId);
    await abandonSupersededPlans();
  } while (getPushableEnvelopes().length > 0);
}

function reportFailure(error: unknown): void {
  if (hasErrorCode(error, 'unauthenticated')) useSyncStore.setState({ isSessionExpired: true });
  else if (isNetworkError(error)) useSyncStore.setState({ failure: 'network' });
  else useSyncStore.setState({ failure: isStorageFullError(error) ? 'storageFull' : 'server' });
}

async function syncAccount(userId: string): Promise<void> {
  assertAccountOpen(userId);
  useSyncStore.setState({ isSyncing: true });
  try {
    await exchangeRecords(userId);
    const lastSyncedAtMs = getServices().clock.getNowMs();
    useSyncStore.setState({ failure: null, isSessionExpired: false, lastSyncedAtMs });
  } catch (error) {
    if (useRecordStore.getState().userId === userId) reportFailure(error);
    throw error;
  } finally {
    if (useRecordStore.getState().userId === userId) useSyncStore.setState({ isSyncing: false });
  }
}

/** Pushes the outbox, then pulls, after any sync that is under way. Rejects on failure. */
export async function syncNow(): Promise<void> {
  const userId = getUserId();
  await enqueue(() => syncAccount(userId));
}

/** Like `syncNow`, but also resends refused records and downloads unreadable ones again. */
export async function retrySync(): Promise<void> {
  const userId = getUserId();
  await enqueue(async () => {
    const { syncPosition, unreadableTexts } = useRecordStore.getState();
    if (syncPosition && unreadableTexts.size > 0) {
      await saveSyncPosition(userId, { ...syncPosition, cursor: 0 });
    }
    useSyncStore.setState({ rejectedEnvelopes: new Set() });
    await syncAccount(userId);
  });
}
