import type { SocialSignInService } from '@/lib/services/social-sign-in';

import { FakeAppleButton } from './apple-button.fake';
import { createFakeCredential } from './social-credential.fake';

const SOCIAL_EMAIL = 'social@passada.test';

/** Both providers sign in at once, as the owner of `SOCIAL_EMAIL`. */
export function createFakeSocialSignInService(): SocialSignInService {
  return {
    providers: ['google', 'apple'],
    AppleButton: FakeAppleButton,
    requestCredential: (provider) => Promise.resolve(createFakeCredential(provider, SOCIAL_EMAIL)),
  };
}
