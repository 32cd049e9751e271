import { createFakeBilling } from '@/dev/billing.fake';
import { createEntitlement } from '@/tests/support/premium';
import { ACCOUNT_TOKEN, createPremiumServer } from '@/tests/support/premium-server';
import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';
import { refreshEntitlementContract, reportPurchaseContract } from '@/types/functions/premium';

import { requestStoreCheck, startEntitlementRefresh } from './entitlement-refresh';
import { getRecords } from './record-store';

let server;
let billing;

beforeEach(() => {
  server = createPremiumServer();
  billing = createFakeBilling();
  server.functions.setHandler(refreshEntitlementContract, () => {
    server.publish('entitlement', createEntitlement({ tier: 'free' }));
    return {};
  });
});

const getTier = () => getRecords().entitlement.get('current')?.tier;
const buyInStore = () =>
  billing.purchase('annual', { accountToken: ACCOUNT_TOKEN, isTrialAllowed: true });

async function launchApp(options) {
  await openTestAccount({ services: { functions: server.functions, billing }, ...options });
  registerCleanup(startEntitlementRefresh());
  await jest.advanceTimersByTimeAsync(0);
}

async function changeSettings(settings) {
  setDevSettings(settings);
  await jest.advanceTimersByTimeAsync(0);
}

test('reports an unconfirmed purchase at launch', async () => {
  await buyInStore();
  await launchApp();
  expect(getTier()).toBe('trial');
});

test('reports again on reconnection after a failed report', async () => {
  await buyInStore();
  server.functions.setHandler(reportPurchaseContract, () => Promise.reject(new Error('outage')));
  await launchApp();
  server.functions.setHandler(reportPurchaseContract, server.grantTrial);
  await changeSettings({ isOffline: true });
  expect(getTier()).toBeUndefined();
  await changeSettings({ isOffline: false });
  expect(getTier()).toBe('trial');
});

test('reports a pending purchase when the store approves it', async () => {
  await launchApp({ settings: { billingOutcome: 'pending' } });
  await buyInStore();
  await changeSettings({ billingOutcome: 'success' });
  expect(getTier()).toBe('trial');
});

test('does not report a purchase that is already confirmed', async () => {
  await buyInStore();
  await launchApp({ records: { entitlement: createEntitlement() } });
  expect(server.functions.getInputs(reportPurchaseContract)).toEqual([]);
});

test('finds a refund on a store event, before a check is due', async () => {
  let emitStoreEvent;
  billing.subscribe = (listener) => {
    emitStoreEvent = listener;
    return jest.fn();
  };
  await launchApp({ records: { entitlement: createEntitlement() } });
  emitStoreEvent();
  await jest.advanceTimersByTimeAsync(0);
  expect(getTier()).toBe('free');
});

test('makes a requested check at the next trigger', async () => {
  await launchApp({ records: { entitlement: createEntitlement() }, settings: { isOffline: true } });
  requestStoreCheck();
  await changeSettings({ isOffline: false });
  expect(getTier()).toBe('free');
});

test("makes a due check when the phone's store is unavailable", async () => {
  const entitlement = createEntitlement({ nextCheckAt: '2027-01-12T09:00:00.000Z' });
  await launchApp({ records: { entitlement }, settings: { billingOutcome: 'unavailable' } });
  expect(getTier()).toBe('free');
});

test('has the server check the store when a check is due at launch', async () => {
  const entitlement = createEntitlement({ nextCheckAt: '2027-01-12T09:00:00.000Z' });
  await launchApp({ records: { entitlement } });
  expect(getTier()).toBe('free');
});

test('has the server check the store when a check falls due while the app is open', async () => {
  const entitlement = createEntitlement({ nextCheckAt: '2027-01-12T10:10:00.000Z' });
  await launchApp({ records: { entitlement } });
  expect(getTier()).toBe('premium');
  await jest.advanceTimersByTimeAsync(11 * 60_000);
  expect(getTier()).toBe('free');
});
