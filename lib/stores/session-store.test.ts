import { FAKE_AUTH_USER } from '@/dev/auth.fake';
import { readSession } from '@/lib/storage/session-storage';
import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';

import { closeRecords, useRecordStore } from './record-store';
import { signIn, startSession, useSessionStore } from './session-store';

const CREDENTIAL = { provider: 'google', idToken: 'token' };
const OTHER_USER = { ...FAKE_AUTH_USER, id: 'runner-2' };

describe('signing in as another account on a full disk', () => {
  let auth;

  async function failSignIn(signInToFirebase) {
    auth.signIn = () => {
      auth.getCurrentUser = () => OTHER_USER;
      return signInToFirebase();
    };
    await expect(signIn(CREDENTIAL)).rejects.toThrow('disk is full');
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(async () => {
    ({ auth } = await openTestAccount());
    await closeRecords();
    registerCleanup(startSession());
    await jest.advanceTimersByTimeAsync(0);
    setDevSettings({ isStorageFull: true });
  });

  test("does not leave the first account open under the other's token", async () => {
    await failSignIn(async () => OTHER_USER);
    expect(useRecordStore.getState().userId).toBeNull();
  });

  test('closes the first account when Firebase could not persist the other', async () => {
    await failSignIn(() => Promise.reject(new Error('database or disk is full')));
    expect(useSessionStore.getState().status).toBe('signedOut');
  });

  test('does not open the first account at the next launch', async () => {
    await failSignIn(async () => OTHER_USER);
    expect(await readSession()).toBeNull();
  });
});
