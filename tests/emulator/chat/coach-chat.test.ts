import { randomUUID } from 'node:crypto';

import { answerChatMessage, getChatQuota } from '@/backend/chat/coach-chat';
import { writeRecords } from '@/backend/records';
import { createTestCoachContext } from '@/tests/support/coach-context';
import {
  createSignedInClient,
  createTestDependencies,
  createTestModel,
  createTestUser,
} from '@/tests/support/emulator';
import { toRecordChanges } from '@/tests/support/record-changes';
import { coachChatContract } from '@/types/functions/chat';

const context = createTestCoachContext();

function createInput(overrides = {}) {
  return { messageId: randomUUID(), text: 'O que é fartlek?', history: [], context, ...overrides };
}

let userId;
let nowMs;
let dependencies;

beforeEach(async () => {
  ({ userId } = await createTestUser());
  nowMs = Date.parse('2027-01-12T10:00:00Z');
  dependencies = createTestDependencies({ getNowMs: () => nowMs });
});

const sendMessage = (overrides) => answerChatMessage(dependencies, userId, createInput(overrides));
const getRemainingCount = async () => (await getChatQuota(dependencies, userId)).remainingCount;

async function exhaustQuota() {
  for (let index = 0; index < 10; index += 1) await sendMessage();
}

describe('the daily limit', () => {
  it('gives exactly 10 replies to 30 parallel messages from a free account', async () => {
    const results = await Promise.allSettled(Array.from({ length: 30 }, () => sendMessage()));
    const outcomes = results.map(({ value, reason }) => value?.reply.kind ?? reason.code).sort();
    expect(outcomes).toEqual([
      ...Array(10).fill('answer'),
      ...Array(20).fill('resource-exhausted'),
    ]);
  });

  it('is reported as HTTP 429', async () => {
    await exhaustQuota();
    await expect(sendMessage()).rejects.toMatchObject({ httpErrorCode: { status: 429 } });
  });

  it('is 100 on premium', async () => {
    const entitlement = {
      tier: 'premium',
      product: 'monthly',
      expiresAt: '2027-02-01T00:00:00.000Z',
      trialUsed: true,
    };
    await writeRecords(dependencies, userId, toRecordChanges({ entitlement }, userId));
    expect((await sendMessage()).quota).toEqual({ limit: 100, remainingCount: 99 });
  });

  it('restarts at midnight in São Paulo', async () => {
    await sendMessage();
    nowMs = Date.parse('2027-01-13T02:59:59Z');
    const countBeforeMidnight = await getRemainingCount();
    nowMs += 1000;
    expect([countBeforeMidnight, await getRemainingCount()]).toEqual([9, 10]);
  });

  it.each(['outage', 'refusal', 'malformed'])('does not count a model %s', async (behavior) => {
    dependencies.model = createTestModel(behavior);
    await expect(sendMessage()).rejects.toMatchObject({ code: 'unavailable' });
    expect(await getRemainingCount()).toBe(10);
  });

  it('does not hold back the emergency reply', async () => {
    await exhaustQuota();
    expect((await sendMessage({ text: 'dor no peito' })).reply).toEqual({ kind: 'emergency' });
  });
});

describe('a resent message', () => {
  it('gets the first reply and count, whatever its text', async () => {
    const firstOutput = await sendMessage({ messageId: 'first' });
    expect(await sendMessage({ messageId: 'first', text: 'Outra pergunta' })).toEqual(firstOutput);
  });

  it('reaches the model once when it arrives in parallel', async () => {
    const createCompletion = jest.fn(dependencies.model.createCompletion);
    dependencies.model = { createCompletion };
    await Promise.allSettled([1, 2].map(() => sendMessage({ messageId: 'first' })));
    expect(createCompletion).toHaveBeenCalledTimes(1);
  });

  it('is answered after a failure', async () => {
    const outage = { ...dependencies, model: createTestModel('outage') };
    await answerChatMessage(outage, userId, createInput({ messageId: 'first' })).catch(() => null);
    expect((await sendMessage({ messageId: 'first' })).reply.kind).toBe('answer');
  });
});

describe('the deployed function', () => {
  it('returns a proposal for a workout in the context', async () => {
    const { functions } = await createSignedInClient();
    const { reply } = await functions.call(coachChatContract, createInput({ text: 'Dormi mal' }));
    expect(reply.change).toEqual({ kind: 'move', workoutId: 'intervals', date: '2027-01-13' });
  });

  it.each([
    ['an empty message', { text: '  ' }],
    ['an oversized message', { text: 'a'.repeat(1001) }],
    ['an oversized history', { history: Array(11).fill({ role: 'user', text: 'Oi' }) }],
  ])('refuses %s', async (_, overrides) => {
    const { functions } = await createSignedInClient();
    await expect(functions.call(coachChatContract, createInput(overrides))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
