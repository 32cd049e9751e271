import { FAKE_AUTH_USER } from '@/dev/auth.fake';
import { FunctionCallError } from '@/lib/domain/errors';
import { listStoredUserIds } from '@/lib/storage/record-storage';
import { USER_ID } from '@/tests/support/records';
import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';
import { storeAccount } from '@/tests/support/stored-account';
import { findDeletedAccountsContract } from '@/types/functions/account';
import { syncPullContract } from '@/types/functions/sync';

import { startDeletedAccountCleanup } from './deleted-account-cleanup';
import { closeRecords } from './record-store';
import { startSession, useSessionStore } from './session-store';
import { enqueueTracking, useTrackingStore } from './tracking-store';

let functions;

beforeEach(async () => {
  ({ functions } = await openTestAccount());
  await closeRecords();
});

async function launchApp(deletedUserIds) {
  functions.setHandler(findDeletedAccountsContract, ({ userIds }) => ({
    deletedUserIds: userIds.filter((userId) => deletedUserIds.includes(userId)),
  }));
  registerCleanup(startDeletedAccountCleanup());
  registerCleanup(startSession());
  await jest.advanceTimersByTimeAsync(0);
}

test('a launch with one account and a valid session asks the server nothing', async () => {
  await launchApp([]);
  expect(functions.getInputs(findDeletedAccountsContract)).toEqual([]);
});

test('a signed-out account that was deleted is erased, and the open one stays', async () => {
  await storeAccount([], { ...FAKE_AUTH_USER, id: 'runner-2' });
  await storeAccount();
  await launchApp(['runner-2']);
  expect(await listStoredUserIds()).toEqual([USER_ID]);
});

describe('when the server refuses the session', () => {
  beforeEach(() => {
    functions.setHandler(syncPullContract, () => {
      throw new FunctionCallError('unauthenticated', 'Simulated failure.');
    });
  });

  test('an account that was deleted on another phone is erased', async () => {
    await launchApp([USER_ID]);
    expect(await listStoredUserIds()).toEqual([]);
  });

  test('the runner is signed out and told of the deletion', async () => {
    await launchApp([USER_ID]);
    expect(useSessionStore.getState()).toMatchObject({
      status: 'signedOut',
      wasAccountDeleted: true,
    });
  });

  test('an account that still exists is kept', async () => {
    await launchApp([]);
    expect(await listStoredUserIds()).toEqual([USER_ID]);
  });

  test('an unsaved run postpones the erasure', async () => {
    useTrackingStore.setState({ recording: { runId: 'run-1' } });
    await launchApp([USER_ID]);
    expect(await listStoredUserIds()).toEqual([USER_ID]);
  });

  test('the erasure follows a slow search for a run to recover', async () => {
    useTrackingStore.setState({ isRecovering: true });
    void enqueueTracking(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      useTrackingStore.setState({ isRecovering: false });
    });
    await launchApp([USER_ID]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await listStoredUserIds()).toEqual([]);
  });

  test('an offline launch erases the account on reconnection', async () => {
    setDevSettings({ isOffline: true });
    await launchApp([USER_ID]);
    setDevSettings({ isOffline: false });
    await jest.advanceTimersByTimeAsync(0);
    expect(await listStoredUserIds()).toEqual([]);
  });
});
