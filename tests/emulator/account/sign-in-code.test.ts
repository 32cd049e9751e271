import { randomUUID } from 'node:crypto';

import { requestCode } from '@/backend/account/request-code';
import { getCodeReference } from '@/backend/account/sign-in-documents';
import { verifyCode } from '@/backend/account/verify-code';
import { createTestDependencies, createTestUser } from '@/tests/support/emulator';

jest.mock('firebase-functions/logger');

const CODE = '482913';
const WRONG_CODE = '000000';
const MINUTE_MS = 60_000;

let nowMs;
let email;
let callerAddress;
let dependencies;

const createEmail = () => `${randomUUID()}@passada.test`;
const request = (address = email) => requestCode(dependencies, callerAddress, { email: address });
const verify = (code) => verifyCode(dependencies, { email, code });

beforeEach(() => {
  nowMs = 1_800_000_000_000;
  email = createEmail();
  callerAddress = randomUUID();
  dependencies = createTestDependencies({
    getNowMs: () => nowMs,
    createSignInCode: jest.fn(() => CODE),
    mailer: { send: jest.fn(async () => undefined) },
  });
});

describe('requestCode', () => {
  test('stores neither the code nor the address', async () => {
    await request();
    const snapshot = await getCodeReference(dependencies, email).get();
    const storedText = JSON.stringify([snapshot.id, snapshot.data()]);
    expect(storedText).not.toContain(`"${CODE}"`);
    expect(storedText).not.toContain(email);
  });

  test('hashes the same code differently each time', async () => {
    const hashes = [];
    for (const address of [email, createEmail()]) {
      await request(address);
      hashes.push((await getCodeReference(dependencies, address).get()).get('code.hash'));
    }
    expect(hashes[0]).not.toBe(hashes[1]);
  });

  test('answers the same for a known and an unknown address', async () => {
    const user = await createTestUser();
    expect([await request(user.email), await request()]).toEqual([
      { resendDelayS: 30 },
      { resendDelayS: 30 },
    ]);
  });

  test('sends no second e-mail during the resend delay', async () => {
    await request();
    nowMs += 20_000;
    expect(await request()).toEqual({ resendDelayS: 10 });
    expect(dependencies.mailer.send).toHaveBeenCalledTimes(1);
  });

  test('refuses a sixth code for one address within an hour', async () => {
    for (let count = 0; count < 5; count += 1) {
      await request();
      nowMs += MINUTE_MS;
    }
    await expect(request()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('refuses an eleventh code for one address within a day', async () => {
    for (let count = 0; count < 10; count += 1) {
      await request();
      nowMs += 60 * MINUTE_MS;
    }
    await expect(request()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('refuses a 31st code for one caller within an hour', async () => {
    for (let count = 0; count < 30; count += 1) await request(createEmail());
    await expect(request()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('does not count codes that were used to sign in', async () => {
    for (let count = 0; count < 5; count += 1) {
      await request();
      await verify(CODE);
    }
    expect(await request()).toEqual({ resendDelayS: 30 });
  });

  test('can be retried at once after the mail server fails', async () => {
    dependencies.mailer.send.mockRejectedValueOnce(new Error('Connection refused.'));
    await expect(request()).rejects.toMatchObject({ code: 'unavailable' });
    await request();
    expect(dependencies.mailer.send).toHaveBeenCalledTimes(2);
  });

  test("logs a mail failure without the error's text", async () => {
    dependencies.mailer.send.mockRejectedValueOnce(new Error(`Refused ${email}: ${CODE}`));
    await request().catch(() => undefined);
    const logEntry = JSON.stringify(
      jest.requireMock('firebase-functions/logger').error.mock.lastCall,
    );
    expect(logEntry).toContain('Sending the sign-in e-mail failed.');
    expect(logEntry).not.toMatch(new RegExp(`${CODE}|${email}`));
  });
});

describe('verifyCode', () => {
  beforeEach(() => request());

  test('accepts the right code on the fifth try', async () => {
    for (let count = 0; count < 4; count += 1) await verify(WRONG_CODE);
    expect(await verify(CODE)).toMatchObject({ status: 'verified' });
  });

  test('locks the right code after five wrong tries', async () => {
    for (let count = 0; count < 5; count += 1) await verify(WRONG_CODE);
    expect(await verify(CODE)).toEqual({ status: 'locked' });
  });

  test('allows exactly five of twenty parallel wrong tries', async () => {
    const results = await Promise.all(Array.from({ length: 20 }, () => verify(WRONG_CODE)));
    expect(results.map(({ status }) => status).sort()).toEqual([
      ...Array(15).fill('locked'),
      ...Array(5).fill('wrong'),
    ]);
  });

  test('refuses the code after ten minutes', async () => {
    nowMs += 10 * MINUTE_MS;
    expect(await verify(CODE)).toEqual({ status: 'expired' });
  });

  test('accepts a code only once, even in parallel', async () => {
    const results = await Promise.all([verify(CODE), verify(CODE)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['expired', 'verified']);
  });

  test('removes the password of an unverified account with the same address', async () => {
    const { uid } = await dependencies.auth.createUser({ email, password: 'set-by-someone-else' });
    await verify(CODE);
    expect(await dependencies.auth.getUserByEmail(email)).toMatchObject({
      uid,
      emailVerified: true,
      providerData: [],
    });
  });

  test('refuses a code that a newer one replaced', async () => {
    nowMs += MINUTE_MS;
    dependencies.createSignInCode.mockReturnValue('111111');
    await request();
    expect(await verify(CODE)).toEqual({ status: 'wrong', remainingAttemptCount: 4 });
  });
});
