import { randomUUID } from 'node:crypto';

import { answerTicket, createTicket } from '@/backend/premium/support';
import { readRecord, writeRecords } from '@/backend/records';
import {
  createSignedInClient,
  createTestDependencies,
  createTestUser,
} from '@/tests/support/emulator';
import { createEntitlement } from '@/tests/support/premium';
import { toRecordChanges } from '@/tests/support/record-changes';
import { answerTicketContract, createTicketContract } from '@/types/functions/premium';
import { syncPullContract } from '@/types/functions/sync';

const TICKET = { id: 'ticket-1', text: 'O GPS parou.' };

const dependencies = createTestDependencies({ getNowMs: () => Date.parse('2027-01-12T10:00:00Z') });
const readTicket = (userId) => readRecord(dependencies, userId, 'ticket', 'ticket-1');
const createAnswer = (userId) => ({
  userId,
  ticketId: 'ticket-1',
  status: 'answered',
  reply: 'Olá!',
});

async function createAgent() {
  const agent = await createTestUser();
  await dependencies.auth.setCustomUserClaims(agent.userId, { support: true });
  return agent;
}

test.each([
  ['premium', 'high'],
  ['trial', 'high'],
  ['free', 'normal'],
])('a ticket from the %s tier has %s priority', async (tier, priority) => {
  const userId = randomUUID();
  const changes = toRecordChanges({ entitlement: createEntitlement({ tier }) }, userId);
  await writeRecords(dependencies, userId, changes);
  await createTicket(dependencies, userId, TICKET);
  expect((await readTicket(userId)).priority).toBe(priority);
});

test('a priority set by the client is ignored', async () => {
  const { functions, userId } = await createSignedInClient();
  await functions.call(createTicketContract, { ...TICKET, priority: 'high' });
  expect((await readTicket(userId)).priority).toBe('normal');
});

test('a resent ticket keeps its reply', async () => {
  const userId = randomUUID();
  await createTicket(dependencies, userId, TICKET);
  await answerTicket(dependencies, (await createAgent()).userId, createAnswer(userId));
  await createTicket(dependencies, userId, TICKET);
  expect((await readTicket(userId)).reply).toBe('Olá!');
});

test('the eleventh ticket of a day is refused', async () => {
  const userId = randomUUID();
  for (let index = 0; index < 10; index += 1) {
    await createTicket(dependencies, userId, { ...TICKET, id: `earlier-${index}` });
  }
  await expect(createTicket(dependencies, userId, TICKET)).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test("an agent's reply reaches the runner's next pull", async () => {
  const runner = await createSignedInClient();
  const { userId } = runner;
  await runner.functions.call(createTicketContract, TICKET);
  const { epoch, cursor } = await runner.functions.call(syncPullContract, {
    expectedUserId: userId,
    epoch: null,
    cursor: 0,
  });

  const agent = await createSignedInClient(await createAgent());
  await agent.functions.call(answerTicketContract, createAnswer(userId));

  const { records } = await runner.functions.call(syncPullContract, {
    expectedUserId: userId,
    epoch,
    cursor,
  });
  expect(records).toMatchObject([{ id: 'ticket-1', data: { status: 'answered', reply: 'Olá!' } }]);
});

test('a runner cannot answer a ticket', async () => {
  const { userId } = await createTestUser();
  await expect(answerTicket(dependencies, userId, createAnswer(userId))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
