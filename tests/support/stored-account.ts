import { FAKE_AUTH_USER } from '@/dev/auth.fake';
import { createSyncedEnvelope } from '@/lib/domain/sync/envelope';
import { storedSyncPosition, writeEnvelopes } from '@/lib/storage/record-storage';
import { writeSession } from '@/lib/storage/session-storage';
import { openRecords } from '@/lib/stores/record-store';
import { RECORD_FORMAT_VERSION, recordSchemas } from '@/types/records';

/**
 * Stores a signed-in account whose records (`{ collection, id, data }`, any collection) are synced,
 * as an earlier launch would have left it. Call it after `setServices`.
 */
export async function storeAccount(changes = [], user = FAKE_AUTH_USER) {
  const envelopes = changes.map(({ collection, id, data }, index) =>
    createSyncedEnvelope({
      formatVersion: RECORD_FORMAT_VERSION,
      collection,
      id,
      data: recordSchemas[collection].nullable().parse(data),
      cursor: index + 1,
    }),
  );
  await writeSession(user);
  if (envelopes.length > 0) await writeEnvelopes(user.id, envelopes, new Map());
  await storedSyncPosition.write(user.id, {
    epoch: 'epoch-1',
    cursor: envelopes.length,
    isRestored: true,
  });
}

/** For store tests: stores the account and loads its records, without starting sync. */
export async function openStoredAccount(changes = [], user = FAKE_AUTH_USER) {
  await storeAccount(changes, user);
  await openRecords(user.id);
}
