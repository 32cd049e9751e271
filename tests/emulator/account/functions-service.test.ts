import { signOut } from 'firebase/auth';

import { createSignedInClient, createTestDependencies } from '@/tests/support/emulator';
import { getRoutesContract } from '@/types/functions/sync';

const systemFetch = globalThis.fetch;
let client;

const callFunction = () => client.functions.call(getRoutesContract, { runIds: ['run-1'] });

/** Lets the SDK believe that its ID token is past its hour. */
function expireIdToken() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 3_600_000);
}

beforeEach(async () => {
  client = await createSignedInClient();
});

afterEach(() => jest.restoreAllMocks());

test('a lost connection is a network error', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await expect(callFunction()).rejects.toMatchObject({ code: 'network' });
});

test('a token refresh that gets no response is a network error, not an expired session', async () => {
  expireIdToken();
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));
  await expect(callFunction()).rejects.toMatchObject({ code: 'network' });
});

test('a refused token refresh is an expired session', async () => {
  await createTestDependencies().auth.updateUser(client.userId, { disabled: true });
  expireIdToken();
  await expect(callFunction()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a response that arrives after sign-out is discarded', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
    const response = await systemFetch(...request);
    await signOut(client.firebaseAuth);
    return response;
  });
  await expect(callFunction()).rejects.toMatchObject({ code: 'aborted' });
});
