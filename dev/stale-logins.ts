import { removeAccountKeys } from '@/lib/storage/record-storage';
import { useRecordStore } from '@/lib/stores/record-store';
import { signOut } from '@/lib/stores/session-store';

import { isStaleTestLogin } from './test-logins';

/** Signs out of a test login that has been reseeded since, and drops its outdated local copy. */
export function discardStaleTestLogins(): void {
  const seedId = process.env.EXPO_PUBLIC_SEED_ID ?? '';
  useRecordStore.subscribe(({ userId }, previous) => {
    if (userId === null || userId === previous.userId || !isStaleTestLogin(userId, seedId)) return;
    void signOut().then(() => removeAccountKeys(userId));
  });
}
