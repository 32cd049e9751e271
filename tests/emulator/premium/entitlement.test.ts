import { randomUUID } from 'node:crypto';

import {
  loadEntitlement,
  preparePurchase,
  refreshEntitlement,
  reportPurchase,
} from '@/backend/premium/entitlement';
import { submitClaim } from '@/backend/premium/guarantee';
import { getAccountReference } from '@/backend/record-documents';
import { createFakePurchase } from '@/dev/purchase.fake';
import { MS_PER_DAY } from '@/lib/domain/calendar';
import { hasPremiumAccess } from '@/lib/domain/premium/entitlement';
import { createSignedInClient, createTestDependencies } from '@/tests/support/emulator';
import { preparePurchaseContract, reportPurchaseContract } from '@/types/functions/premium';

jest.mock('firebase-functions/logger');

const START_MS = Date.parse('2027-01-12T10:00:00Z');

let nowMs;
let userId;
const dependencies = createTestDependencies({ getNowMs: () => nowMs });

beforeEach(() => {
  nowMs = START_MS;
  userId = randomUUID();
});

async function buySubscription(overrides = {}) {
  const { accountToken } = await preparePurchase(dependencies, userId);
  const subscription = { product: 'monthly', startedAtMs: nowMs, hasTrial: true, accountToken };
  const purchase = createFakePurchase({ ...subscription, ...overrides });
  return { purchase, ...(await reportPurchase(dependencies, userId, purchase)) };
}

function replaceVerifier(verifyPurchase) {
  return { ...dependencies, purchaseVerifier: { verifyPurchase } };
}

function overrideSubscription(overrides) {
  return replaceVerifier(async (purchase) => ({
    ...(await dependencies.purchaseVerifier.verifyPurchase(purchase)),
    ...overrides,
  }));
}

const refundingDependencies = overrideSubscription({ isActive: false });
const failingDependencies = replaceVerifier(() => Promise.reject(new Error('HTTP 503')));

describe('reportPurchase', () => {
  test('writes the entitlement of a trial', async () => {
    await buySubscription();
    expect(await loadEntitlement(dependencies, userId)).toEqual({
      userId,
      tier: 'trial',
      product: 'monthly',
      store: 'googlePlay',
      expiresAt: '2027-01-19T10:00:00.000Z',
      willRenew: true,
      trialUsed: true,
      premiumSince: '2027-01-12T10:00:00.000Z',
      nextCheckAt: '2027-01-13T10:00:00.000Z',
    });
  });

  test('accepts the same purchase again', async () => {
    const { purchase } = await buySubscription();
    expect(await reportPurchase(dependencies, userId, purchase)).toEqual({ outcome: 'active' });
  });

  test('grants nothing for a made-up purchase with a claimed tier', async () => {
    const client = await createSignedInClient();
    const purchase = { store: 'appStore', reference: '2000000123', tier: 'premium' };
    expect(await client.functions.call(reportPurchaseContract, purchase)).toEqual({
      outcome: 'unknown',
    });
    expect(await loadEntitlement(dependencies, client.userId)).toBeUndefined();
  });

  test("grants nothing for another account's purchase, even before its owner reports it", async () => {
    const owner = await createSignedInClient();
    const { accountToken } = await owner.functions.call(preparePurchaseContract, {});
    expect((await buySubscription({ accountToken })).outcome).toBe('otherAccount');
    expect(await loadEntitlement(dependencies, userId)).toBeUndefined();
  });

  test('gives a purchase with no known token to the first account that reports it', async () => {
    const { outcome, purchase } = await buySubscription({ accountToken: randomUUID() });
    const second = await reportPurchase(dependencies, randomUUID(), purchase);
    expect([outcome, second.outcome]).toEqual(['active', 'otherAccount']);
  });

  test("lets a new account restore a deleted account's subscription", async () => {
    const { purchase } = await buySubscription();
    await dependencies.firestore.recursiveDelete(getAccountReference(dependencies, userId));
    expect(await reportPurchase(dependencies, randomUUID(), purchase)).toEqual({
      outcome: 'active',
    });
  });

  test('ends the access of the previous holder when a subscription moves to another account', async () => {
    const { purchase } = await buySubscription({ hasTrial: false });
    const buyerId = randomUUID();
    const { accountToken } = await preparePurchase(dependencies, buyerId);
    await reportPurchase(overrideSubscription({ accountToken }), buyerId, purchase);
    expect((await loadEntitlement(dependencies, userId)).tier).toBe('free');
  });

  test('restarts the count of premium days after a lapse that no check saw', async () => {
    await buySubscription({ endedAtMs: nowMs + 7 * MS_PER_DAY });
    nowMs += 10 * MS_PER_DAY;
    await buySubscription({ hasTrial: false });
    const { premiumSince } = await loadEntitlement(dependencies, userId);
    expect(premiumSince).toBe('2027-01-22T10:00:00.000Z');
  });

  test('keeps a running subscription when an ended one is reported', async () => {
    await buySubscription({ hasTrial: false });
    await buySubscription({ startedAtMs: nowMs - 90 * MS_PER_DAY, endedAtMs: nowMs - MS_PER_DAY });
    expect((await loadEntitlement(dependencies, userId)).tier).toBe('premium');
  });
});

describe('after an ended trial', () => {
  beforeEach(async () => {
    await buySubscription({ endedAtMs: START_MS + 7 * MS_PER_DAY });
    nowMs += 10 * MS_PER_DAY;
    await loadEntitlement(dependencies, userId);
  });

  test('the account is free', async () => {
    expect(await loadEntitlement(dependencies, userId)).toMatchObject({
      tier: 'free',
      trialUsed: true,
    });
  });

  test('no trial is offered', async () => {
    expect((await preparePurchase(dependencies, userId)).isTrialAllowed).toBe(false);
  });

  test('a second trial grants nothing', async () => {
    expect((await buySubscription()).outcome).toBe('trialUsed');
    expect(hasPremiumAccess(await loadEntitlement(dependencies, userId), nowMs)).toBe(false);
  });

  test('a second trial grants premium from its first payment', async () => {
    await buySubscription();
    nowMs += 7 * MS_PER_DAY;
    expect((await loadEntitlement(dependencies, userId)).tier).toBe('premium');
  });

  test('a new subscription restarts the count of premium days', async () => {
    await buySubscription({ hasTrial: false });
    const { premiumSince } = await loadEntitlement(dependencies, userId);
    expect(premiumSince).toBe('2027-01-22T10:00:00.000Z');
  });
});

describe('loadEntitlement', () => {
  beforeEach(() => buySubscription());

  test('turns a renewed trial into premium that counts from the trial', async () => {
    nowMs += 7 * MS_PER_DAY;
    expect(await loadEntitlement(dependencies, userId)).toMatchObject({
      tier: 'premium',
      expiresAt: '2027-02-18T10:00:00.000Z',
      premiumSince: '2027-01-12T10:00:00.000Z',
    });
  });

  test('does not ask the store within a day of the last check', async () => {
    nowMs += MS_PER_DAY - 1;
    expect((await loadEntitlement(refundingDependencies, userId)).tier).toBe('trial');
  });

  test('finds a refund at the daily check', async () => {
    nowMs += MS_PER_DAY;
    expect((await loadEntitlement(refundingDependencies, userId)).tier).toBe('free');
  });

  test('checks again at the end of the period when that is under a day away', async () => {
    nowMs += 6.5 * MS_PER_DAY;
    const { nextCheckAt } = await loadEntitlement(dependencies, userId);
    expect(nextCheckAt).toBe('2027-01-19T10:00:00.000Z');
  });

  test('ends a subscription that the store no longer knows', async () => {
    nowMs += MS_PER_DAY;
    const unawareDependencies = replaceVerifier(async () => null);
    expect((await loadEntitlement(unawareDependencies, userId)).tier).toBe('free');
  });

  test('keeps access during a store outage at the renewal', async () => {
    nowMs += 8 * MS_PER_DAY;
    expect(hasPremiumAccess(await loadEntitlement(failingDependencies, userId), nowMs)).toBe(true);
  });

  test('finds a refund when the store answers with another subscription id', async () => {
    nowMs += MS_PER_DAY;
    const changedDependencies = overrideSubscription({ id: randomUUID(), isActive: false });
    expect((await loadEntitlement(changedDependencies, userId)).tier).toBe('free');
  });

  test('grants no renewal leeway once the store says that the subscription ended', async () => {
    nowMs += 8 * MS_PER_DAY;
    const entitlement = await loadEntitlement(refundingDependencies, userId);
    expect(hasPremiumAccess(entitlement, nowMs)).toBe(false);
  });

  test('waits 5 minutes before it asks a failing store again', async () => {
    nowMs += MS_PER_DAY;
    const { nextCheckAt } = await loadEntitlement(failingDependencies, userId);
    expect(nextCheckAt).toBe('2027-01-13T10:05:00.000Z');
  });

  test('rejects when it cannot store a refund', async () => {
    nowMs += MS_PER_DAY;
    const transactionSpy = jest
      .spyOn(dependencies.firestore, 'runTransaction')
      .mockRejectedValueOnce(new Error('Lock timeout'));
    await expect(loadEntitlement(refundingDependencies, userId)).rejects.toThrow('Lock timeout');
    transactionSpy.mockRestore();
  });
});

test('refreshEntitlement finds a cancellation before the check is due', async () => {
  await buySubscription();
  await refreshEntitlement(overrideSubscription({ willRenew: false }), userId);
  expect((await loadEntitlement(dependencies, userId)).willRenew).toBe(false);
});

describe('at the daily call limit', () => {
  let purchase;

  beforeEach(async () => {
    ({ purchase } = await buySubscription());
    nowMs += MS_PER_DAY;
  });

  const exhaustQuota = (name) =>
    dependencies.firestore.doc(`users/${userId}/quotas/${name}`).set({
      date: '2027-01-13',
      requestIds: Array.from({ length: 100 }, () => randomUUID()),
    });

  test.each(Object.entries({ preparePurchase, reportPurchase, refreshEntitlement, submitClaim }))(
    '%s refuses without calling the store',
    async (name, handleCall) => {
      await exhaustQuota(name);
      const verifyPurchase = jest.fn();
      await expect(
        handleCall(replaceVerifier(verifyPurchase), userId, purchase),
      ).rejects.toMatchObject({ code: 'resource-exhausted' });
      expect(verifyPurchase).not.toHaveBeenCalled();
    },
  );

  test('the daily check still finds a refund', async () => {
    await exhaustQuota('reportPurchase');
    await exhaustQuota('refreshEntitlement');
    expect((await loadEntitlement(refundingDependencies, userId)).tier).toBe('free');
  });
});
