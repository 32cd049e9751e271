import { randomUUID } from 'node:crypto';

import { submitClaim } from '@/backend/premium/guarantee';
import { decideClaim } from '@/backend/premium/support';
import { readRecord, writeRecords } from '@/backend/records';
import { createTestDependencies, createTestUser } from '@/tests/support/emulator';
import { createClaim, createEntitlement, createGuaranteeRuns } from '@/tests/support/premium';
import { toRecordChanges } from '@/tests/support/record-changes';

const dependencies = createTestDependencies({ getNowMs: () => Date.parse('2027-01-12T10:00:00Z') });

async function createAccount(overrides) {
  const userId = randomUUID();
  const run = createGuaranteeRuns({ baselinePace: 400, currentPace: 405 });
  const records = { entitlement: createEntitlement(), run, ...overrides };
  await writeRecords(dependencies, userId, toRecordChanges(records, userId));
  return userId;
}

const readClaim = (userId) => readRecord(dependencies, userId, 'claim', 'current');

test("submitClaim stores the paces of the server's own runs", async () => {
  const userId = await createAccount();
  await submitClaim(dependencies, userId);
  expect(await readClaim(userId)).toMatchObject({
    status: 'submitted',
    baselinePace: 400,
    currentPace: 405,
  });
});

test.each([
  [
    'before day 28',
    { entitlement: createEntitlement({ premiumSince: '2026-12-16T09:00:00.000Z' }) },
  ],
  ['without premium', { entitlement: null }],
  ['with an improved pace', { run: createGuaranteeRuns({ baselinePace: 400, currentPace: 390 }) }],
])('submitClaim stores nothing %s', async (_, records) => {
  const userId = await createAccount(records);
  expect(await submitClaim(dependencies, userId)).toEqual({ isSubmitted: false });
  expect(await readClaim(userId)).toBeNull();
});

test('submitClaim does not reopen a rejected claim', async () => {
  const userId = await createAccount({ claim: createClaim({ status: 'rejected' }) });
  await submitClaim(dependencies, userId);
  expect((await readClaim(userId)).status).toBe('rejected');
});

test("decideClaim stores a support agent's decision", async () => {
  const userId = await createAccount({ claim: createClaim() });
  const agent = await createTestUser();
  await dependencies.auth.setCustomUserClaims(agent.userId, { support: true });
  await decideClaim(dependencies, agent.userId, { userId, status: 'approved', reply: 'Aprovado.' });
  expect(await readClaim(userId)).toMatchObject({ status: 'approved', reply: 'Aprovado.' });
});

test('decideClaim refuses a caller without the support role', async () => {
  const { userId } = await createTestUser();
  const decision = { userId, status: 'approved', reply: 'Aprovado.' };
  await expect(decideClaim(dependencies, userId, decision)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
