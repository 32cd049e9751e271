import { deleteAccount, findDeletedAccounts } from '@/backend/account/delete-account';
import { getAccountReference } from '@/backend/record-documents';
import { readRecords, writeRecords, writeRoute } from '@/backend/records';
import { createTestClient, createTestDependencies, createTestUser } from '@/tests/support/emulator';
import { createRun } from '@/tests/support/records';
import { findDeletedAccountsContract } from '@/types/functions/account';

let dependencies;
let userId;

function writeRun(ownerId) {
  const data = createRun({ userId: ownerId });
  return writeRecords(dependencies, ownerId, [{ collection: 'run', id: data.id, data }]);
}

const deleteUser = (appleAuthorizationCode = null) =>
  deleteAccount(dependencies, userId, { appleAuthorizationCode });

beforeEach(async () => {
  dependencies = createTestDependencies({
    appleTokenRevoker: { revokeToken: jest.fn(async () => undefined) },
  });
  ({ userId } = await createTestUser());
  await writeRun(userId);
});

afterEach(() => jest.restoreAllMocks());

test('removes every collection of the account', async () => {
  const account = getAccountReference(dependencies, userId);
  await writeRoute(dependencies, userId, 'run-1', 'route');
  await account.collection('quotas').doc('chat').set({ requestIds: [] });
  await deleteUser();
  expect(await account.listCollections()).toEqual([]);
});

test('removes the Auth user', async () => {
  await deleteUser();
  await expect(dependencies.auth.getUser(userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test("leaves another account's records", async () => {
  const other = await createTestUser();
  await writeRun(other.userId);
  await deleteUser();
  expect(await readRecords(dependencies, other.userId, 'run')).toHaveLength(1);
});

test('revokes the Apple token', async () => {
  await deleteUser('apple-code');
  expect(dependencies.appleTokenRevoker.revokeToken).toHaveBeenCalledWith('apple-code');
});

test('deletes nothing when Apple refuses the revocation', async () => {
  dependencies.appleTokenRevoker.revokeToken.mockRejectedValue(new Error('HTTP 400'));
  await expect(deleteUser('apple-code')).rejects.toThrow('HTTP 400');
  expect(await readRecords(dependencies, userId, 'run')).toHaveLength(1);
});

test('can be retried after a failure', async () => {
  jest.spyOn(dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down.'));
  await expect(deleteUser()).rejects.toThrow('Auth is down.');
  await expect(deleteUser()).resolves.toEqual({});
});

test('refuses a write from a request that was verified before the deletion', async () => {
  await deleteUser();
  await expect(writeRun(userId)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a signed-out phone learns which of its accounts was deleted', async () => {
  const other = await createTestUser();
  await writeRun(other.userId);
  await deleteUser();
  const userIds = [userId, other.userId, 'unknown'];
  expect(await createTestClient().functions.call(findDeletedAccountsContract, { userIds })).toEqual(
    { deletedUserIds: [userId] },
  );
});

test('an account whose deletion failed is not reported as deleted', async () => {
  jest.spyOn(dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down.'));
  await expect(deleteUser()).rejects.toThrow('Auth is down.');
  expect(await findDeletedAccounts(dependencies, { userIds: [userId] })).toEqual({
    deletedUserIds: [],
  });
});
