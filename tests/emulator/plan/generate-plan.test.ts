import { randomUUID } from 'node:crypto';

import { generatePlan, getPlanQuota } from '@/backend/plan/generate-plan';
import {
  createSignedInClient,
  createTestClient,
  createTestDependencies,
  createTestModel,
} from '@/tests/support/emulator';
import { createProfile } from '@/tests/support/records';
import { generatePlanContract } from '@/types/functions/plan';

// 23:59 and 00:00 in São Paulo, on the same date in UTC.
const BEFORE_MIDNIGHT = '2027-01-12T02:59:00Z';
const MIDNIGHT = '2027-01-12T03:00:00Z';

function createInput(answers = {}) {
  return { planId: randomUUID(), profile: createProfile(answers), today: '2027-01-11' };
}

function createDependencies({ now = BEFORE_MIDNIGHT, behavior = 'normal' } = {}) {
  return createTestDependencies({
    getNowMs: () => Date.parse(now),
    model: createTestModel(behavior),
  });
}

/** Sends `count` parallel requests, and returns their statuses or error codes, sorted. */
async function requestPlans(userId, count, options) {
  const outcomes = Array.from({ length: count }, () =>
    generatePlan(createDependencies(options), userId, createInput()).then(
      ({ status }) => status,
      ({ code }) => code,
    ),
  );
  return (await Promise.all(outcomes)).sort();
}

async function getRemainingCount(userId) {
  return (await getPlanQuota(createDependencies(), userId)).remainingCount;
}

describe('through the client', () => {
  test('returns a draft for the caller', async () => {
    const { functions, userId } = await createSignedInClient();
    expect(await functions.call(generatePlanContract, createInput())).toMatchObject({
      plan: { userId, source: 'ai', status: 'draft', startDate: '2027-01-11' },
      workouts: { length: 24 },
    });
  });

  test('refuses a caller who is signed out', async () => {
    await expect(
      createTestClient().functions.call(generatePlanContract, createInput()),
    ).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

test.each([{ level: 'never', goal: 'half' }, { raceDate: '2027-03-06' }])(
  'refuses %j',
  async (answers) => {
    await expect(
      generatePlan(createDependencies(), randomUUID(), createInput(answers)),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  },
);

describe('the daily limit', () => {
  test('does not count the first plan', async () => {
    const userId = randomUUID();
    await requestPlans(userId, 1);
    expect(await getRemainingCount(userId)).toBe(3);
  });

  test('allows the first plan and three more, even in parallel', async () => {
    expect(await requestPlans(randomUUID(), 6)).toEqual([
      ...Array(4).fill('generated'),
      ...Array(2).fill('resource-exhausted'),
    ]);
  });

  test('allows three again from midnight in São Paulo', async () => {
    const userId = randomUUID();
    await requestPlans(userId, 4);
    expect(await requestPlans(userId, 4, { now: MIDNIGHT })).toEqual([
      ...Array(3).fill('generated'),
      'resource-exhausted',
    ]);
  });

  test.each([
    ['outage', 'unavailable'],
    ['refusal', 'refused'],
    ['malformed', 'refused'],
  ])('does not count %s, which ends as %s', async (behavior, outcome) => {
    const userId = randomUUID();
    await requestPlans(userId, 1);
    expect(await requestPlans(userId, 1, { behavior })).toEqual([outcome]);
    expect(await getRemainingCount(userId)).toBe(3);
  });
});

test('a repeated planId gets the same plan without the model', async () => {
  const userId = randomUUID();
  const input = createInput();
  const first = await generatePlan(createDependencies(), userId, input);
  expect(await generatePlan(createDependencies({ behavior: 'outage' }), userId, input)).toEqual(
    first,
  );
});
