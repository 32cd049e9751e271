import { randomUUID } from 'node:crypto';

import { createFakeCredential } from '@/dev/social-credential.fake';
import { createAuthService } from '@/lib/services/auth.real';
import { createTestClient, createTestDependencies, readEmails } from '@/tests/support/emulator';
import { requestCodeContract, verifyCodeContract } from '@/types/functions/account';

let email;

beforeEach(() => {
  email = `${randomUUID()}@passada.test`;
});

async function signInWithCode(typedEmail = email) {
  const { functions, firebaseAuth } = createTestClient();
  await functions.call(requestCodeContract, { email: typedEmail });
  const { code } = (await readEmails(email)).at(-1);
  const { customToken } = await functions.call(verifyCodeContract, { email: typedEmail, code });
  return createAuthService(firebaseAuth).signIn({ provider: 'email', customToken });
}

async function signInWithProvider(provider, credentialFields = {}) {
  const credential = createFakeCredential(provider, email);
  const auth = createAuthService(createTestClient().firebaseAuth);
  return auth.signIn({ ...credential, ...credentialFields });
}

test('the e-mailed code signs a new runner in', async () => {
  expect(await signInWithCode()).toMatchObject({ email });
});

test('capitals and stray spaces in the address reach the same account', async () => {
  const { id } = await signInWithCode();
  expect(await signInWithCode(` ${email.toUpperCase()} `)).toMatchObject({ id });
});

test.each(['google', 'apple'])('%s reaches the account that a code created', async (provider) => {
  const { id } = await signInWithCode();
  expect(await signInWithProvider(provider)).toMatchObject({ id });
});

test('a code reaches the account that Google created', async () => {
  const { id } = await signInWithProvider('google');
  expect(await signInWithCode()).toMatchObject({ id });
});

test("Apple's name from the first sign-in is kept for later ones", async () => {
  await signInWithProvider('apple', { givenName: 'Marina' });
  expect(await signInWithProvider('apple')).toMatchObject({
    displayName: 'Marina',
    isLinkedToApple: true,
  });
});

test('a disabled account is refused', async () => {
  const { id } = await signInWithProvider('google');
  await createTestDependencies().auth.updateUser(id, { disabled: true });
  await expect(signInWithProvider('google')).rejects.toMatchObject({ code: 'permission-denied' });
});

test('an address with a line break is refused', async () => {
  const input = { email: `${email}\nBcc: other@passada.test` };
  await expect(createTestClient().functions.call(requestCodeContract, input)).rejects.toMatchObject(
    {
      code: 'invalid-argument',
    },
  );
});
