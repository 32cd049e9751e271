import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getRecordKey } from '@/lib/domain/sync/envelope';
import { getServices } from '@/lib/services/services';
import { defineAccountValue } from '@/lib/storage/account-values';
import { savedQuizDraft } from '@/lib/storage/quiz-draft';
import { removeSetAsideTexts } from '@/lib/storage/record-storage';
import { deleteAllRoutes } from '@/lib/storage/route-storage';
import { deleteRunLogs } from '@/lib/storage/run-log';
import { HEALTH_COLLECTIONS, withdrawHealthConsentContract } from '@/types/functions/consent';
import { instantSchema } from '@/types/primitives';
import { type RecordChange, SINGLETON_ID } from '@/types/records';

import { storedChatDraft } from './chat-draft';
import { forgetOwnRuns } from './health-sync';
import {
  assertAccountOpen,
  getRecords,
  getUserId,
  saveChanges,
  saveRecord,
  useRecordStore,
} from './record-store';
import { updateSettings } from './settings-actions';
import { stopTrackingForAccount } from './tracking-store';

const WITHDRAWAL_TIMEOUT_MS = 120_000;

/** The `decidedAt` of the last withdrawal that this phone has carried out. */
const storedErasedWithdrawal = defineAccountValue('erasedWithdrawal', instantSchema);

const enqueue = createSerialQueue();

function listHealthDeletions(): RecordChange[] {
  const { records, unreadableTexts } = useRecordStore.getState();
  return HEALTH_COLLECTIONS.flatMap((collection) => {
    const keyPrefix = getRecordKey({ collection, id: '' });
    const unreadableIds = [...unreadableTexts.keys()]
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
    const ids = new Set([...records[collection].keys(), ...unreadableIds]);
    return [...ids].map((id) => ({ collection, id, data: null }));
  });
}

async function eraseHealthData(userId: string): Promise<void> {
  await stopTrackingForAccount();
  assertAccountOpen(userId);
  await updateSettings({ healthSync: false });
  await savedQuizDraft.remove(userId);
  assertAccountOpen(userId);
  await saveChanges(listHealthDeletions());
  await removeSetAsideTexts(userId);
  await deleteAllRoutes(userId);
  await deleteRunLogs(userId);
  await storedChatDraft.remove(userId);
  await forgetOwnRuns(userId);
  getServices().fileSharing.deleteSharedFiles();
}

/** Erases once per withdrawal, so that the answers of a new quiz survive a restart. */
function eraseAfterWithdrawal(): Promise<void> {
  const userId = getUserId();
  return enqueue(async () => {
    const erasedWithdrawal = await storedErasedWithdrawal.read(userId);
    assertAccountOpen(userId);
    const decision = getRecords().consent.get(SINGLETON_ID)?.healthData;
    if (!decision || decision.isGranted || decision.decidedAt === erasedWithdrawal) return;
    await eraseHealthData(userId);
    await storedErasedWithdrawal.write(userId, decision.decidedAt);
  });
}

/** Erases the health data on the server, then on this phone. Offline, it changes nothing. */
export async function withdrawHealthConsent(): Promise<void> {
  const userId = getUserId();
  const consent = await getServices().functions.call(
    withdrawHealthConsentContract,
    {},
    { timeoutMs: WITHDRAWAL_TIMEOUT_MS },
  );
  assertAccountOpen(userId);
  await saveRecord('consent', SINGLETON_ID, consent);
  await eraseAfterWithdrawal();
}

/**
 * Carries out a withdrawal that another phone made, or that a failure or a kill interrupted.
 * Returns the function that stops it.
 */
export function startHealthErasure(): () => void {
  const requestErasure = (): void => {
    // The next launch repeats a failed erasure.
    eraseAfterWithdrawal().catch(() => undefined);
  };
  requestErasure();
  return useRecordStore.subscribe(({ userId, records }, previous) => {
    if (userId !== null && records.consent !== previous.records.consent) requestErasure();
  });
}
