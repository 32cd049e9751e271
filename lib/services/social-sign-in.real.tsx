import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { sizes } from '@/constants/theme';
import { OAUTH_REDIRECT_PATH } from '@/lib/domain/oauth-redirect';

import type { AppleButtonProps, SocialCredential, SocialSignInService } from './social-sign-in';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** How long Android gets to deliver the redirect after it reports the browser as dismissed. */
const REDIRECT_TIMEOUT_MS = 1000;

interface SocialSignInOptions {
  /** The bundle identifier or package name. It must also be one of the app's URL schemes. */
  applicationId: string;
  /** This platform's OAuth client. Null hides Google sign-in. */
  googleClientId: string | null;
}

async function promptForAuthorizationCode(request: AuthRequest): Promise<string | null> {
  // On Android the prompt can report `dismiss` although the redirect arrives.
  let resolveRedirect: (url: string | null) => void;
  const redirectUrl = new Promise<string | null>((resolve) => (resolveRedirect = resolve));
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) resolveRedirect(url);
  });
  try {
    let result = await request.promptAsync(GOOGLE_ENDPOINTS);
    if (result.type === 'dismiss') {
      setTimeout(() => resolveRedirect(null), REDIRECT_TIMEOUT_MS);
      const url = await redirectUrl;
      // `parseReturnUrl` checks the `state` parameter.
      if (url !== null) result = request.parseReturnUrl(url);
    }
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw new Error(`Google sign-in failed: ${result.error?.code ?? 'no error code'}.`);
    }
    return result.type === 'success' ? (result.params.code ?? null) : null;
  } finally {
    subscription.remove();
  }
}

async function requestGoogleCredential({
  applicationId,
  googleClientId: clientId,
}: SocialSignInOptions): Promise<SocialCredential | null> {
  if (clientId === null) throw new Error('Google sign-in needs googleClientId.');
  const redirectUri = `${applicationId}:/${OAUTH_REDIRECT_PATH}`;
  const scopes = ['openid', 'email', 'profile'];
  const request = new AuthRequest({ clientId, redirectUri, scopes, prompt: Prompt.SelectAccount });
  const code = await promptForAuthorizationCode(request);
  if (code === null) return null;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier ?? '' } },
    GOOGLE_ENDPOINTS,
  );
  if (idToken === undefined) throw new Error('The Google token response has no id_token.');
  return { provider: 'google', idToken };
}

async function requestAppleCredential(): Promise<SocialCredential | null> {
  // Apple puts the nonce into the token unchanged, and Firebase compares it with SHA-256(rawNonce).
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (identityToken === null) throw new Error('The Apple credential has no identityToken.');
    const givenName = fullName?.givenName ?? null;
    return { provider: 'apple', idToken: identityToken, rawNonce, authorizationCode, givenName };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

function AppleButton({ onPress }: AppleButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={sizes.button / 2}
      style={{ height: sizes.button }}
      onPress={onPress}
    />
  );
}

export function createSocialSignInService(options: SocialSignInOptions): SocialSignInService {
  return {
    providers: [
      ...(options.googleClientId === null ? [] : (['google'] as const)),
      ...(Platform.OS === 'ios' ? (['apple'] as const) : []),
    ],
    AppleButton,
    requestCredential: (provider) =>
      provider === 'google' ? requestGoogleCredential(options) : requestAppleCredential(),
  };
}
