import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST } from '@/dev/stack/stacks';
import { stack } from '@/tests/support/emulator';
import { recordSchemas } from '@/types/records';

const RECORD_COLLECTIONS = Object.keys(recordSchemas);
const getRecordPath = (collection) => `users/owner/records/${collection}:current`;

const OWNER_PATHS = [
  'users/owner',
  'users/owner/routes/run-1',
  ...RECORD_COLLECTIONS.map(getRecordPath),
];
const SERVER_PATHS = [
  'signInCodes/key',
  'signInCallers/key',
  'users/owner/quotas/chat',
  'users/owner/billing/current',
  'users/owner/coachReplies/message-1',
  'users/owner/planOutlines/plan-1',
];
const DENIED = { code: 'permission-denied' };

let environment;
let databases;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: stack.projectId,
    firestore: {
      host: LOOPBACK_HOST,
      port: stack.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of [...OWNER_PATHS, ...SERVER_PATHS]) {
      await firestore.doc(path).set({ collection: /(\w+):/.exec(path)?.[1] ?? null });
    }
  });
  databases = {
    anonymous: environment.unauthenticatedContext().firestore(),
    other: environment.authenticatedContext('other').firestore(),
    owner: environment.authenticatedContext('owner').firestore(),
    support: environment.authenticatedContext('agent', { support: true }).firestore(),
  };
});

afterAll(async () => {
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of [...OWNER_PATHS, ...SERVER_PATHS]) await firestore.doc(path).delete();
  });
  await environment.cleanup();
});

describe.each(OWNER_PATHS)('%s', (path) => {
  test('is readable by its owner', async () => {
    expect((await databases.owner.doc(path).get()).exists).toBe(true);
  });

  test.each(['anonymous', 'other'])('is not readable by %s', async (caller) => {
    await expect(databases[caller].doc(path).get()).rejects.toMatchObject(DENIED);
  });
});

describe.each(SERVER_PATHS)('%s', (path) => {
  test.each(['anonymous', 'other', 'owner', 'support'])('is not readable by %s', async (caller) => {
    await expect(databases[caller].doc(path).get()).rejects.toMatchObject(DENIED);
  });
});

describe.each([...OWNER_PATHS, ...SERVER_PATHS])('%s', (path) => {
  test.each(['anonymous', 'other', 'owner'])('is not writable by %s', async (caller) => {
    await expect(databases[caller].doc(path).set({ json: '{}' })).rejects.toMatchObject(DENIED);
  });
});

test('the owner cannot grant themselves an entitlement', async () => {
  const entitlement = databases.owner.doc(getRecordPath('entitlement'));
  await expect(entitlement.update({ json: '{"tier":"premium"}' })).rejects.toMatchObject(DENIED);
});

test('the owner cannot give themselves a role', async () => {
  const account = databases.owner.doc('users/owner');
  await expect(account.update({ support: true })).rejects.toMatchObject(DENIED);
});

test('the owner cannot reset a quota by deleting it', async () => {
  const quota = databases.owner.doc('users/owner/quotas/chat');
  await expect(quota.delete()).rejects.toMatchObject(DENIED);
});

describe('queries across accounts', () => {
  const queryRecords = (caller, collection) =>
    databases[caller].collectionGroup('records').where('collection', '==', collection).get();

  test.each(['ticket', 'claim'])('a support agent lists each %s', async (collection) => {
    const { docs } = await queryRecords('support', collection);
    expect(docs.map(({ ref }) => ref.path)).toContain(getRecordPath(collection));
  });

  test('a support agent cannot list runs', async () => {
    await expect(queryRecords('support', 'run')).rejects.toMatchObject(DENIED);
  });

  test('a runner cannot list tickets', async () => {
    await expect(queryRecords('other', 'ticket')).rejects.toMatchObject(DENIED);
  });
});
