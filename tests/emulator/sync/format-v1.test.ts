import { randomUUID } from 'node:crypto';

import { getBillingReference } from '@/backend/premium/billing-account';
import { readRecord } from '@/backend/records';
import { getRoutes } from '@/backend/sync/get-routes';
import { syncPull } from '@/backend/sync/sync-pull';
import { decodeRoute } from '@/lib/domain/runs/route-codec';
import { parseRecord } from '@/lib/domain/sync/envelope';
import fixture from '@/tests/fixtures/format-v1/firestore.json';
import { createTestDependencies } from '@/tests/support/emulator';

// The fixture is what the first release stored. When a test here fails, convert the stored data
// in the functions; never edit the fixture.

const userId = randomUUID();
const dependencies = createTestDependencies();

const storedRecords = Object.entries(fixture.documents)
  .filter(([path]) => path.startsWith('records/'))
  .map(([, { collection, id, cursor, json }]) => ({
    collection,
    id,
    cursor,
    data: JSON.parse(json),
  }))
  .sort((first, second) => first.cursor - second.cursor);

const pullPage = (epoch, cursor) =>
  syncPull(dependencies, userId, { expectedUserId: userId, epoch, cursor });

beforeAll(async () => {
  const { firestore } = dependencies;
  const batch = firestore.batch().set(firestore.doc(`users/${userId}`), fixture.account);
  for (const [path, document] of Object.entries(fixture.documents)) {
    batch.set(firestore.doc(`users/${userId}/${path}`), document);
  }
  await batch.commit();
});

test('a new phone can read every record with all its fields', async () => {
  const { records } = await pullPage(null, 0);
  expect(records.map(parseRecord)).toMatchObject(storedRecords);
});

test('a phone that is up to date pulls nothing', async () => {
  const { epoch, cursor } = fixture.account;
  expect(await pullPage(epoch, cursor)).toMatchObject({ epoch, records: [] });
});

test('the functions can read every record with all its fields', async () => {
  const records = await Promise.all(
    storedRecords.map(({ collection, id }) => readRecord(dependencies, userId, collection, id)),
  );
  expect(records).toMatchObject(storedRecords.map(({ data }) => data));
});

test('a route can be downloaded and decoded', async () => {
  const { routes } = await getRoutes(dependencies, userId, { runIds: ['run-gps'] });
  expect(decodeRoute(routes[0].encodedRoute).flat()).toHaveLength(4);
});

test('the store purchase is found', async () => {
  const billingAccount = (await getBillingReference(dependencies, userId).get()).data();
  expect(billingAccount.purchase).toEqual({ store: 'appStore', reference: '2000000000000001' });
});
