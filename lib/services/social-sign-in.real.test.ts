import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { createSocialSignInService } from './social-sign-in.real';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));

const REDIRECT_URI = 'app.passada:/oauthredirect';
const service = createSocialSignInService({ applicationId: 'app.passada', googleClientId: 'id' });

function createRedirect(authorizationUrl, query = 'code=code-1') {
  return `${REDIRECT_URI}?${query}&state=${new URL(authorizationUrl).searchParams.get('state')}`;
}

function answerPrompt(query) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: createRedirect(url, query),
  }));
}

/** Android reports the browser as dismissed, and delivers the redirect as a link. */
function dismissPromptWithLink(createUrl) {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  openAuthSessionAsync.mockImplementation(async (url) => {
    addEventListener.mock.lastCall[1]({ url: createUrl(url) });
    return { type: 'dismiss' };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('Google needs a client id, and Apple needs iOS', () => {
  const options = { applicationId: 'app.passada', googleClientId: null };
  expect(createSocialSignInService(options).providers).toEqual(
    Platform.OS === 'ios' ? ['apple'] : [],
  );
});

describe('Google', () => {
  test('exchanges the code with its PKCE verifier', async () => {
    answerPrompt();
    const credential = await service.requestCredential('google');
    expect(credential).toEqual({ provider: 'google', idToken: 'google-token' });
    expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
      clientId: 'id',
      redirectUri: REDIRECT_URI,
      code: 'code-1',
      extraParams: { code_verifier: expect.stringMatching(/^.{43,128}$/) },
    });
  });

  test('a denied consent is a cancellation', async () => {
    answerPrompt('error=access_denied');
    expect(await service.requestCredential('google')).toBeNull();
  });

  test('a dismissed browser with no redirect is a cancellation', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    const credential = service.requestCredential('google');
    await jest.advanceTimersByTimeAsync(1000);
    expect(await credential).toBeNull();
  });

  test('accepts a redirect that arrives with a dismissal', async () => {
    dismissPromptWithLink(createRedirect);
    expect(await service.requestCredential('google')).toMatchObject({ idToken: 'google-token' });
  });

  test('refuses a redirect with another state', async () => {
    dismissPromptWithLink(() => `${REDIRECT_URI}?code=code-1&state=other`);
    await expect(service.requestCredential('google')).rejects.toThrow('state_mismatch');
  });

  test.each([
    [`${REDIRECT_URI}?code=code-1`, null],
    ['passada://plan', 'passada://plan'],
  ])('the router turns %s into %s', (path, expectedPath) => {
    expect(redirectSystemPath({ path })).toBe(expectedPath);
  });
});

describe('Apple', () => {
  test('gets the SHA-256 of the nonce that Firebase gets', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'apple-token', authorizationCode: 'code-1' });
    const { rawNonce } = await service.requestCredential('apple');
    expect(signInAsync.mock.lastCall[0].nonce).toBe(
      createHash('sha256').update(rawNonce).digest('hex'),
    );
  });

  test('a cancelled prompt resolves with null', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await service.requestCredential('apple')).toBeNull();
  });
});
