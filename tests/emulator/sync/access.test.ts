import { readRecord, writeRecords, writeRoute } from '@/backend/records';
import {
  createSignedInClient,
  createTestClient,
  createTestDependencies,
} from '@/tests/support/emulator';
import { createRun } from '@/tests/support/records';
import { deleteAccountContract } from '@/types/functions/account';
import { getRoutesContract, syncPullContract, syncPushContract } from '@/types/functions/sync';

import { createChange } from './changes';

const dependencies = createTestDependencies();

function pull({ functions, userId }, expectedUserId = userId) {
  return functions.call(syncPullContract, { expectedUserId, epoch: null, cursor: 0 });
}

function push({ functions, userId }, changes, expectedUserId = userId) {
  return functions.call(syncPushContract, { expectedUserId, changes });
}

describe('between two accounts', () => {
  let owner;
  let other;

  beforeAll(async () => {
    [owner, other] = await Promise.all([createSignedInClient(), createSignedInClient()]);
    const run = createRun({ userId: owner.userId });
    await writeRecords(dependencies, owner.userId, [createChange('run', run)]);
    await writeRoute(dependencies, owner.userId, run.id, 'route');
  });

  test('the owner pulls their run', async () => {
    expect((await pull(owner)).records).toMatchObject([{ collection: 'run', id: 'run-1' }]);
  });

  test('another user pulls nothing', async () => {
    expect((await pull(other)).records).toEqual([]);
  });

  test("another user cannot pull by naming the owner's id", async () => {
    await expect(pull(other, owner.userId)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test("another user cannot push by naming the owner's id", async () => {
    await expect(push(other, [], owner.userId)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test("another user cannot download the owner's route", async () => {
    const { routes } = await other.functions.call(getRoutesContract, { runIds: ['run-1'] });
    expect(routes).toEqual([]);
  });

  test("another user's deletion of the same id leaves the owner's run", async () => {
    await push(await createSignedInClient(), [createChange('run', null, { id: 'run-1' })]);
    expect(await readRecord(dependencies, owner.userId, 'run', 'run-1')).not.toBeNull();
  });
});

test('a call without a session is refused', async () => {
  await expect(pull(createTestClient(), 'runner-1')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a call from a disabled account is refused', async () => {
  const client = await createSignedInClient();
  await dependencies.auth.updateUser(client.userId, { disabled: true });
  await expect(pull(client)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a push after account deletion is refused', async () => {
  const client = await createSignedInClient();
  await client.functions.call(deleteAccountContract, { appleAuthorizationCode: null });
  const change = createChange('run', createRun({ userId: client.userId }));
  await expect(push(client, [change])).rejects.toMatchObject({
    code: 'unauthenticated',
    details: { reason: 'accountDeleted' },
  });
});

test('a push of more than 200 records is refused', async () => {
  await expect(push(await createSignedInClient(), Array(201).fill(null))).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('a push of more than 1 MB is refused', async () => {
  await expect(push(await createSignedInClient(), ['x'.repeat(1_000_000)])).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
