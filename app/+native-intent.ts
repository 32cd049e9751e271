import { isOAuthRedirect } from '@/lib/domain/oauth-redirect';

/** On Android, Google's sign-in redirect also reaches the router, which has no screen for it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isOAuthRedirect(path) ? null : path;
}
