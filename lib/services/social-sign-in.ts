import type { ComponentType } from 'react';

export type SocialCredential =
  | { provider: 'google'; idToken: string }
  | {
      provider: 'apple';
      idToken: string;
      rawNonce: string;
      authorizationCode: string | null;
      /** Sent only on the first sign-in. */
      givenName: string | null;
    };

export type SocialProvider = SocialCredential['provider'];

export interface AppleButtonProps {
  onPress: () => void;
}

export interface SocialSignInService {
  /** The providers that this build and platform offer. */
  providers: readonly SocialProvider[];
  /** The system's own button, which Apple labels and draws. */
  AppleButton: ComponentType<AppleButtonProps>;
  /** Shows the provider's own sign-in. Resolves with null when the runner cancels it. */
  requestCredential: (provider: SocialProvider) => Promise<SocialCredential | null>;
}
