import { answerChatMessage } from '@/backend/chat/coach-chat';
import { withdrawHealthConsent } from '@/backend/consent/withdraw-health-consent';
import { generatePlan } from '@/backend/plan/generate-plan';
import { readRecords, writeRecords, writeRoute } from '@/backend/records';
import { createTestCoachContext } from '@/tests/support/coach-context';
import { createChatMessage, createCoachRecords } from '@/tests/support/coach-records';
import {
  createSignedInClient,
  createTestDependencies,
  createTestUser,
} from '@/tests/support/emulator';
import { toRecordChanges } from '@/tests/support/record-changes';
import { createProfile, createRun } from '@/tests/support/records';
import { withdrawHealthConsentContract } from '@/types/functions/consent';

const dependencies = createTestDependencies({ getNowMs: () => Date.parse('2027-01-12T10:00:00Z') });

async function createAccount(records = {}) {
  const { userId } = await createTestUser();
  const allRecords = createCoachRecords({
    run: createRun(),
    chatMessage: createChatMessage(),
    ...records,
  });
  await writeRecords(dependencies, userId, toRecordChanges(allRecords, userId));
  return userId;
}

async function listSubcollections(userId) {
  const collections = await dependencies.firestore.doc(`users/${userId}`).listCollections();
  return collections.map(({ id }) => id);
}

it('leaves only the consent and the entitlement among the records', async () => {
  const entitlement = { tier: 'free', product: null, expiresAt: null, trialUsed: true };
  const userId = await createAccount({ entitlement });
  await withdrawHealthConsent(dependencies, userId);
  const { docs } = await dependencies.firestore.collection(`users/${userId}/records`).get();
  const liveKeys = docs.filter((snapshot) => snapshot.get('json') !== 'null').map(({ id }) => id);
  expect(liveKeys).toEqual(['consent:current', 'entitlement:current']);
});

it("deletes the routes and the model's stored output", async () => {
  const userId = await createAccount();
  await writeRoute(dependencies, userId, 'run-1', 'route');
  await generatePlan(dependencies, userId, {
    planId: 'plan-2',
    profile: createProfile(),
    today: '2027-01-12',
  });
  await answerChatMessage(dependencies, userId, {
    messageId: 'message-2',
    text: 'O que é fartlek?',
    history: [],
    context: createTestCoachContext(),
  });
  await withdrawHealthConsent(dependencies, userId);
  expect(await listSubcollections(userId)).toEqual(['quotas', 'records']);
});

it("keeps another account's records", async () => {
  const otherUserId = await createAccount();
  await withdrawHealthConsent(dependencies, await createAccount());
  expect(await readRecords(dependencies, otherUserId, 'run')).toHaveLength(1);
});

it('returns the withdrawn consent from the deployed function', async () => {
  const { functions } = await createSignedInClient();
  expect(await functions.call(withdrawHealthConsentContract, {})).toMatchObject({
    healthData: { isGranted: false },
    guardian: null,
    ai: null,
  });
});
