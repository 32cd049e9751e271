import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import { defineCallable, definePublicCallable } from './callable';

jest.mock('firebase-functions/logger');

const contract = { name: 'echo', input: z.object({ text: z.string() }), output: z.unknown() };

let verifyIdToken;

beforeEach(() => {
  verifyIdToken = jest.fn(async () => ({ uid: 'runner-1' }));
});

function callFunction(data, handler = async (_, userId) => userId) {
  const callable = defineCallable({ auth: { verifyIdToken } }, contract, handler);
  return callable.run({ auth: { uid: 'unverified', rawToken: 'token' }, data });
}

test('the owner comes from the verified token', async () => {
  expect(await callFunction({ text: '', userId: 'runner-2' })).toBe('runner-1');
});

// The Auth emulator checks revocation whether or not it is asked to.
test('the token is verified with the revocation check', async () => {
  await callFunction({ text: '' });
  expect(verifyIdToken).toHaveBeenCalledWith('token', true);
});

test.each([
  ['auth/id-token-revoked', 'unauthenticated'],
  ['auth/internal-error', 'internal'],
])('the Auth error %s is reported as %s', async (authCode, expectedCode) => {
  verifyIdToken.mockRejectedValue({ code: authCode });
  await expect(callFunction({ text: '' })).rejects.toMatchObject({ code: expectedCode });
});

test('an invalid input is refused with the path of the field', async () => {
  await expect(callFunction({ text: 1 })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'Invalid value at input.text.',
  });
});

test('an input over 128 KB is refused', async () => {
  await expect(callFunction({ text: 'é'.repeat(64_000) })).rejects.toThrow('the limit is 128000');
});

test("an unexpected error's message is not logged", async () => {
  const throwError = async (_, __, { text }) => {
    throw new RangeError(`Cannot store ${text}`);
  };
  await expect(callFunction({ text: 'knee pain' }, throwError)).rejects.toThrow('echo failed.');
  expect(logError).toHaveBeenLastCalledWith(
    'echo failed.',
    expect.objectContaining({ name: 'RangeError' }),
  );
  expect(JSON.stringify(logError.mock.lastCall)).not.toContain('knee pain');
});

test("a public function's caller is the last forwarded address", async () => {
  const callable = definePublicCallable(contract, async (_, callerAddress) => callerAddress);
  const rawRequest = { get: () => '198.51.100.1, 203.0.113.7' };
  expect(await callable.run({ rawRequest, data: { text: '' } })).toBe('203.0.113.7');
});
