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

export interface SocialSignInService {
  /** The providers that this build and platform offer. */
  providers: readonly SocialProvider[];
  /** Shows the provider's own sign-in. Resolves with null when the runner cancels it. */
  requestCredential: (provider: SocialProvider) => Promise<SocialCredential | null>;
}
