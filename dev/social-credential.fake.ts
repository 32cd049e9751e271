import type { SocialCredential, SocialProvider } from '@/lib/services/social-sign-in';

/** The Auth emulator accepts a JSON object of claims in place of a provider's signed token. */
export function createFakeCredential(provider: SocialProvider, email: string): SocialCredential {
  const idToken = JSON.stringify({ sub: `${provider}-${email}`, email, email_verified: true });
  return provider === 'google'
    ? { provider, idToken }
    : { provider, idToken, rawNonce: 'nonce', authorizationCode: 'code', givenName: null };
}
