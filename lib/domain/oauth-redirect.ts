export const OAUTH_REDIRECT_PATH = 'oauthredirect';

export function isOAuthRedirect(url: string): boolean {
  return url.split('?')[0]?.endsWith(`/${OAUTH_REDIRECT_PATH}`) ?? false;
}
