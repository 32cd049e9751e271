import type { z } from 'zod';

import { type PullPage, SYNC_LIMITS, type syncPullContract } from '@/types/functions/sync';

import type { Dependencies } from '../dependencies';
import {
  getAccountReference,
  getRecordsReference,
  type RecordDocument,
  toServerRecord,
} from '../record-documents';
import { runRecordTransaction } from '../records';
import { assertExpectedUser } from './expected-user';

/** The account's first pull creates its epoch. */
async function loadEpoch(dependencies: Dependencies, userId: string): Promise<string> {
  const account = (await getAccountReference(dependencies, userId).get()).data();
  if (account && !account.isDeleted) return account.epoch;
  return runRecordTransaction(dependencies, userId, ({ epoch }) => epoch);
}

/** Always takes the first document, so that a pull makes progress. */
function takeWithinByteLimit(documents: readonly RecordDocument[]): RecordDocument[] {
  let byteCount = 0;
  return documents.filter(({ json }, index) => {
    byteCount += Buffer.byteLength(json);
    return index === 0 || byteCount <= SYNC_LIMITS.pullBytes;
  });
}

export async function syncPull(
  dependencies: Dependencies,
  userId: string,
  input: z.output<typeof syncPullContract.input>,
): Promise<PullPage> {
  assertExpectedUser(userId, input.expectedUserId);
  const epoch = await loadEpoch(dependencies, userId);
  const startCursor = input.epoch === epoch ? input.cursor : 0;
  const { docs } = await getRecordsReference(dependencies, userId)
    .where('cursor', '>', startCursor)
    .orderBy('cursor')
    .limit(SYNC_LIMITS.pullRecordCount + 1)
    .get();
  const documents = takeWithinByteLimit(
    docs.slice(0, SYNC_LIMITS.pullRecordCount).map((snapshot) => snapshot.data()),
  );
  return {
    epoch,
    cursor: documents.at(-1)?.cursor ?? startCursor,
    records: documents.map(toServerRecord),
    hasMore: documents.length < docs.length,
  };
}
