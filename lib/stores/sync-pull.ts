import { getRecordKey, mergePulledRecord, requeueEnvelopes } from '@/lib/domain/sync/envelope';
import { getServices } from '@/lib/services/services';
import { type PullPage, syncPullContract } from '@/types/functions/sync';

import { saveSyncPosition, updateEnvelopes, useRecordStore } from './record-store';
import { deleteRoutesOfDeletedRuns } from './sync-push';

const PULL_TIMEOUT_MS = 60_000;

async function pullPage(userId: string): Promise<PullPage> {
  const position = useRecordStore.getState().syncPosition;
  const page = await getServices().functions.call(
    syncPullContract,
    { expectedUserId: userId, epoch: position?.epoch ?? null, cursor: position?.cursor ?? 0 },
    { timeoutMs: PULL_TIMEOUT_MS },
  );
  if (position && position.epoch !== page.epoch) {
    await updateEnvelopes(userId, ({ envelopes }) => requeueEnvelopes(envelopes.values()));
  }
  await updateEnvelopes(userId, ({ envelopes }) =>
    page.records.flatMap(
      (record) => mergePulledRecord(envelopes.get(getRecordKey(record)), record) ?? [],
    ),
  );
  await deleteRoutesOfDeletedRuns(userId, page.records);
  // The position moves last, so a kill repeats the page instead of skipping it.
  const isRestored = position?.isRestored === true || !page.hasMore;
  const { epoch, cursor } = page;
  if (epoch !== position?.epoch || cursor !== position.cursor || !position.isRestored) {
    await saveSyncPosition(userId, { epoch, cursor, isRestored });
  }
  return page;
}

/** Pulls page after page until the phone has every record. */
export async function pullRecords(userId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) ({ hasMore } = await pullPage(userId));
}
