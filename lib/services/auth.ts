import type { SocialCredential } from './social-sign-in';

export interface AuthUser {
  id: string;
  email: string | null;
  /** From Google or Apple. */
  displayName: string | null;
  isLinkedToApple: boolean;
}

export type SignInCredential = SocialCredential | { provider: 'email'; customToken: string };

export interface AuthService {
  /**
   * Calls `listener` once the persisted session is loaded, which can wait on the network, and on
   * every change of user. Returns the unsubscriber.
   */
  subscribe: (listener: (user: AuthUser | null) => void) => () => void;
  getCurrentUser: () => AuthUser | null;
  /** Rejects with a `FunctionCallError`: `network`, `already-exists` or `permission-denied`. */
  signIn: (credential: SignInCredential) => Promise<AuthUser>;
  signOut: () => Promise<void>;
}
