import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  AuthErrorCodes,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  updateProfile,
  type User,
  type UserCredential,
} from 'firebase/auth';

import { FunctionCallError, type FunctionErrorCode } from '@/lib/domain/errors';

import type { AuthService, AuthUser, SignInCredential } from './auth';

const APPLE_PROVIDER_ID = 'apple.com';

const ERROR_CODES: Record<string, FunctionErrorCode> = {
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'network',
  [AuthErrorCodes.NEED_CONFIRMATION]: 'already-exists',
};

function toAuthUser(user: User): AuthUser {
  return {
    id: user.uid,
    email: user.email,
    displayName: user.displayName,
    isLinkedToApple: user.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID),
  };
}

function exchangeCredential(auth: Auth, credential: SignInCredential): Promise<UserCredential> {
  switch (credential.provider) {
    case 'email':
      return signInWithCustomToken(auth, credential.customToken);
    case 'google':
      return signInWithCredential(auth, GoogleAuthProvider.credential(credential.idToken));
    case 'apple': {
      const { idToken, rawNonce } = credential;
      const provider = new OAuthProvider(APPLE_PROVIDER_ID);
      return signInWithCredential(auth, provider.credential({ idToken, rawNonce }));
    }
  }
}

export function createAuthService(auth: Auth): AuthService {
  return {
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user && toAuthUser(user))),
    getCurrentUser: () => auth.currentUser && toAuthUser(auth.currentUser),
    signIn: async (credential) => {
      const { user } = await exchangeCredential(auth, credential).catch((error: unknown) => {
        if (!(error instanceof FirebaseError)) throw error;
        throw new FunctionCallError(ERROR_CODES[error.code] ?? 'permission-denied', error.message);
      });
      if (credential.provider === 'apple' && credential.givenName && !user.displayName) {
        // Apple sends the name only once. The quiz asks for it too, so a failure is not fatal.
        await updateProfile(user, { displayName: credential.givenName }).catch(() => undefined);
      }
      return toAuthUser(user);
    },
    signOut: () => signOut(auth),
  };
}
