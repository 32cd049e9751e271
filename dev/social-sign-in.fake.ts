import type { SocialProvider, SocialSignInService } from '@/lib/services/social-sign-in';

/** The Auth emulator accepts a JSON object of claims in place of a provider's signed token. */
function createIdToken(provider: SocialProvider, email: string): string {
  return JSON.stringify({ sub: `${provider}-${email}`, email, email_verified: true });
}

/** Both providers sign in at once, as the owner of `email`. */
export function createFakeSocialSignInService(email = 'social@passada.test'): SocialSignInService {
  return {
    providers: ['google', 'apple'],
    requestCredential: (provider) => {
      const idToken = createIdToken(provider, email);
      return Promise.resolve(
        provider === 'google'
          ? { provider, idToken }
          : { provider, idToken, rawNonce: 'nonce', authorizationCode: 'code', givenName: null },
      );
    },
  };
}
