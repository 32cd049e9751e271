import type { AuthService, AuthUser } from '@/lib/services/auth';

export const FAKE_AUTH_USER: AuthUser = {
  id: 'runner-1',
  email: 'runner@passada.test',
  displayName: null,
  isLinkedToApple: false,
};

/** An in-memory session for screen tests. Every credential signs in as `FAKE_AUTH_USER`. */
export function createFakeAuthService(
  initialUser: AuthUser | null = null,
): AuthService & { setUser: (user: AuthUser | null) => void } {
  const listeners = new Set<(user: AuthUser | null) => void>();
  let currentUser = initialUser;

  function setUser(user: AuthUser | null): void {
    currentUser = user;
    for (const listener of listeners) listener(user);
  }

  return {
    setUser,
    subscribe: (listener) => {
      listeners.add(listener);
      listener(currentUser);
      return () => listeners.delete(listener);
    },
    getCurrentUser: () => currentUser,
    signIn: () => {
      setUser(FAKE_AUTH_USER);
      return Promise.resolve(FAKE_AUTH_USER);
    },
    signOut: () => {
      setUser(null);
      return Promise.resolve();
    },
  };
}
