import { randomInt } from 'node:crypto';

import type { Dependencies } from '@/backend/dependencies';
import { reportPurchase } from '@/backend/premium/entitlement';
import { getAccountReference } from '@/backend/record-documents';
import { writeRecords, writeRoute } from '@/backend/records';
import { MS_PER_DAY } from '@/lib/domain/calendar';
import { splitIntoChunks } from '@/lib/domain/collections';
import type { Collection, RecordChange } from '@/types/records';

import { createFakePurchase } from '../purchase.fake';
import { getTestLoginUserId, type Persona, TEST_LOGINS } from '../test-logins';
import { createSeed } from './create-seed';
import { RUNNER_HISTORIES } from './personas';

const CONCURRENT_WRITE_COUNT = 50;

interface SeedAccount {
  userId: string;
  email: string;
  persona: Persona;
  runCount?: number;
}

async function subscribeToPremium(
  dependencies: Dependencies,
  userId: string,
  ageDays: number,
): Promise<void> {
  // A purchase belongs to one account, and the fake identifies it by its start time.
  const startedAtMs = dependencies.getNowMs() - ageDays * MS_PER_DAY - randomInt(3_600_000);
  const subscription = { startedAtMs, hasTrial: false, accountToken: null };
  await reportPurchase(
    dependencies,
    userId,
    createFakePurchase({ product: 'annual', ...subscription }),
  );
}

/** Creates the Auth user and the persona's data, and returns the records that the runner owns. */
export async function seedAccount(
  dependencies: Dependencies,
  { userId, email, persona, runCount }: SeedAccount,
): Promise<RecordChange<Collection>[]> {
  await dependencies.auth.createUser({ uid: userId, email, emailVerified: true });
  if (persona === 'new') return [];
  const history = RUNNER_HISTORIES[persona];
  const { changes, routes } = createSeed({
    history,
    userId,
    nowMs: dependencies.getNowMs(),
    runCount,
  });
  await writeRecords(dependencies, userId, changes);
  for (const chunk of splitIntoChunks(Object.entries(routes), CONCURRENT_WRITE_COUNT)) {
    await Promise.all(
      chunk.map(([runId, route]) => writeRoute(dependencies, userId, runId, route)),
    );
  }
  if (history.isPremium) await subscribeToPremium(dependencies, userId, history.planAgeDays);
  return changes;
}

/** Replaces the test logins. `runCount` sets the size of the premium runner's history. */
export async function seedTestLogins(
  dependencies: Dependencies,
  { seedId, runCount }: { seedId: string; runCount?: number },
): Promise<void> {
  const { users } = await dependencies.auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  for (const { uid } of users) {
    await dependencies.auth.deleteUser(uid);
    await dependencies.firestore.recursiveDelete(getAccountReference(dependencies, uid));
  }
  for (const { persona, email } of TEST_LOGINS) {
    await seedAccount(dependencies, {
      userId: getTestLoginUserId(persona, seedId),
      email,
      persona,
      runCount: persona === 'premium' ? runCount : undefined,
    });
  }
}
