import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { OAuth2Client } from 'google-auth-library';

import { createPurchaseVerifier } from './purchase-verifier.real';

const ACCOUNT_TOKEN = '5b1f0c5e-3c1d-4f0a-9a57-0d1c2e3f4a5b';
const START = '2020-01-01T00:00:00Z';
const PAST = '2020-02-01T00:00:00Z';
const FUTURE = '2100-01-01T00:00:00Z';

const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const responses = new Map();
const requests = [];
const server = createServer((request, response) => {
  const route = `${request.method} ${request.url}`;
  requests.push({ route, authorization: request.headers.authorization });
  const { status = 200, body = {} } = responses.get(route) ?? { status: 404 };
  response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
});
let verifier;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const auth = new OAuth2Client();
  auth.setCredentials({ access_token: 'access-token' });
  verifier = createPurchaseVerifier({
    appStore: {
      productionUrl: `${baseUrl}/production`,
      sandboxUrl: `${baseUrl}/sandbox`,
      bundleId: 'app.passada',
      issuerId: 'issuer-1',
      keyId: 'key-1',
      privateKey: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    googlePlay: { baseUrl, packageName: 'app.passada', auth },
  });
});
afterAll(() => server.close());
beforeEach(() => {
  responses.clear();
  requests.length = 0;
});

describe('App Store', () => {
  const PRODUCTION = 'GET /production/inApps/v1/subscriptions/2000000123';
  const SANDBOX = 'GET /sandbox/inApps/v1/subscriptions/2000000123';
  const NOT_FOUND = { status: 404, body: { errorCode: 4040010 } };

  const verifyPurchase = () =>
    verifier.verifyPurchase({ store: 'appStore', reference: '2000000123' });
  const encodeJws = (payload) =>
    `e30.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.sig`;
  const decodePart = (part) => JSON.parse(Buffer.from(part, 'base64url').toString());

  function createStatusResponse({ status = 1, transaction, renewal } = {}) {
    const lastTransaction = {
      status,
      originalTransactionId: '2000000001',
      signedTransactionInfo: encodeJws({
        productId: 'passada_premium_annual',
        originalPurchaseDate: Date.parse(START),
        expiresDate: Date.parse(PAST),
        appAccountToken: ACCOUNT_TOKEN.toUpperCase(),
        ...transaction,
      }),
      signedRenewalInfo: encodeJws({ autoRenewStatus: 1, ...renewal }),
    };
    return {
      body: { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] },
    };
  }

  async function captureJwtParts() {
    responses.set(PRODUCTION, createStatusResponse());
    await verifyPurchase();
    return requests[0].authorization.replace('Bearer ', '').split('.');
  }

  test('signs its token with ES256', async () => {
    const [header, payload, signature] = await captureJwtParts();
    const key = { key: keys.publicKey, dsaEncoding: 'ieee-p1363' };
    const signedBytes = Buffer.from(`${header}.${payload}`);
    expect(verify('sha256', signedBytes, key, Buffer.from(signature, 'base64url'))).toBe(true);
  });

  test('names the key, the issuer and the app in its token', async () => {
    const [header, payload] = (await captureJwtParts()).slice(0, 2).map(decodePart);
    expect(header).toEqual({ alg: 'ES256', kid: 'key-1', typ: 'JWT' });
    expect(payload).toMatchObject({
      iss: 'issuer-1',
      aud: 'appstoreconnect-v1',
      bid: 'app.passada',
    });
  });

  test('reads an active subscription', async () => {
    responses.set(PRODUCTION, createStatusResponse());
    expect(await verifyPurchase()).toEqual({
      id: '2000000001',
      previousId: null,
      product: 'annual',
      isActive: true,
      isTrial: false,
      willRenew: true,
      startedAtMs: Date.parse(START),
      expiresAtMs: Date.parse(PAST),
      accountToken: ACCOUNT_TOKEN,
    });
  });

  test.each([
    [
      'a free trial',
      { transaction: { offerType: 1, offerDiscountType: 'FREE_TRIAL' } },
      { isTrial: true },
    ],
    [
      'a cancelled renewal',
      { renewal: { autoRenewStatus: 0 } },
      { isActive: true, willRenew: false },
    ],
    [
      'a return after a long lapse',
      { renewal: { recentSubscriptionStartDate: Date.parse(PAST) } },
      { startedAtMs: Date.parse(PAST) },
    ],
    ['an expiry', { status: 2 }, { isActive: false }],
    ['a billing retry', { status: 3 }, { isActive: false }],
    ['a refund', { status: 5 }, { isActive: false }],
    [
      'a grace period',
      { status: 4, renewal: { gracePeriodExpiresDate: Date.parse(FUTURE) } },
      { isActive: true, expiresAtMs: Date.parse(FUTURE) },
    ],
  ])('reads %s', async (_, fields, expected) => {
    responses.set(PRODUCTION, createStatusResponse(fields));
    expect(await verifyPurchase()).toMatchObject(expected);
  });

  test.each([
    ['does not know the transaction', NOT_FOUND],
    ['refuses an unreleased app', { status: 401 }],
  ])('asks the sandbox when production %s', async (_, response) => {
    responses.set(PRODUCTION, response).set(SANDBOX, createStatusResponse());
    expect(await verifyPurchase()).toMatchObject({ isActive: true });
  });

  test('returns null for a transaction that neither environment knows', async () => {
    responses.set(PRODUCTION, NOT_FOUND).set(SANDBOX, NOT_FOUND);
    expect(await verifyPurchase()).toBeNull();
  });

  test('returns null for another product', async () => {
    responses.set(PRODUCTION, createStatusResponse({ transaction: { productId: 'other' } }));
    expect(await verifyPurchase()).toBeNull();
  });

  test.each([401, 429, 500])('does not take HTTP %i for an unknown purchase', async (status) => {
    responses.set(PRODUCTION, { status }).set(SANDBOX, NOT_FOUND);
    await expect(verifyPurchase()).rejects.toThrow(`production: HTTP ${status}`);
  });
});

describe('Google Play', () => {
  const PURCHASES = '/androidpublisher/v3/applications/app.passada/purchases';
  const LOOKUP = `GET ${PURCHASES}/subscriptionsv2/tokens/abc.AO-J1`;
  const ACKNOWLEDGE = `POST ${PURCHASES}/subscriptions/passada_premium_monthly/tokens/abc.AO-J1:acknowledge`;
  const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

  const verifyPurchase = () =>
    verifier.verifyPurchase({ store: 'googlePlay', reference: 'abc.AO-J1' });

  function setSubscription({ state = 'ACTIVE', lineItem, ...fields } = {}) {
    const body = {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      startTime: START,
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: ACCOUNT_TOKEN },
      lineItems: [
        {
          productId: 'passada_premium_monthly',
          expiryTime: FUTURE,
          autoRenewingPlan: { autoRenewEnabled: true },
          offerPhase: { basePrice: {} },
          ...lineItem,
        },
      ],
      ...fields,
    };
    responses.set(LOOKUP, { body });
  }

  test('reads an active subscription', async () => {
    setSubscription();
    expect(await verifyPurchase()).toEqual({
      id: 'abc.AO-J1',
      previousId: null,
      product: 'monthly',
      isActive: true,
      isTrial: false,
      willRenew: true,
      startedAtMs: Date.parse(START),
      expiresAtMs: Date.parse(FUTURE),
      accountToken: ACCOUNT_TOKEN,
    });
  });

  test('makes one authorized request for an acknowledged purchase', async () => {
    setSubscription();
    await verifyPurchase();
    expect(requests).toEqual([{ route: LOOKUP, authorization: 'Bearer access-token' }]);
  });

  test.each([
    ['a free trial', { lineItem: { offerPhase: { freeTrial: {} } } }, { isTrial: true }],
    ['a linked token', { linkedPurchaseToken: 'older' }, { previousId: 'older' }],
    ['a grace period', { state: 'IN_GRACE_PERIOD' }, { isActive: true }],
    ['an account hold', { state: 'ON_HOLD' }, { isActive: false }],
    ['a pause', { state: 'PAUSED' }, { isActive: false }],
    ['an expiry', { state: 'EXPIRED' }, { isActive: false }],
    [
      'a pending payment',
      {
        state: 'PENDING',
        startTime: undefined,
        lineItem: { expiryTime: undefined },
        ...UNACKNOWLEDGED,
      },
      { isActive: false },
    ],
    [
      'a cancellation inside the period',
      { state: 'CANCELED', lineItem: { autoRenewingPlan: {} } },
      { isActive: true, willRenew: false },
    ],
    [
      'a cancellation past the period',
      { state: 'CANCELED', lineItem: { expiryTime: PAST } },
      { isActive: false },
    ],
    [
      'a replaced subscription',
      { state: 'CANCELED', canceledStateContext: { replacementCancellation: {} } },
      { isActive: false },
    ],
  ])('reads %s', async (_, fields, expected) => {
    setSubscription(fields);
    expect(await verifyPurchase()).toMatchObject(expected);
  });

  test('acknowledges a new purchase', async () => {
    setSubscription(UNACKNOWLEDGED);
    responses.set(ACKNOWLEDGE, {});
    await verifyPurchase();
    expect(requests.map(({ route }) => route)).toEqual([LOOKUP, ACKNOWLEDGE]);
  });

  test('rejects when the acknowledgement fails, so that the app reports again', async () => {
    setSubscription(UNACKNOWLEDGED);
    responses.set(ACKNOWLEDGE, { status: 503 });
    await expect(verifyPurchase()).rejects.toThrow('subscriptions.acknowledge returned HTTP 503');
  });

  test.each([400, 404, 410])('returns null for HTTP %i', async (status) => {
    responses.set(LOOKUP, { status });
    expect(await verifyPurchase()).toBeNull();
  });

  test.each([401, 403, 503])('does not take HTTP %i for an unknown purchase', async (status) => {
    responses.set(LOOKUP, { status });
    await expect(verifyPurchase()).rejects.toThrow(`returned HTTP ${status}`);
  });
});
