export interface AppleTokenRevoker {
  /** Ends the app's Sign in with Apple authorization, given a fresh authorization code. */
  revokeToken: (authorizationCode: string) => Promise<void>;
}
