import { z } from 'zod';

import { type AppleSigningKey, createAppleJwt } from './apple-jwt';
import type { AppleTokenRevoker } from './apple-token-revoker';

export const APPLE_ID_URL = 'https://appleid.apple.com';

const TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** The key is a Sign in with Apple key, not the App Store Connect one. */
interface AppleSignInConfiguration extends AppleSigningKey {
  baseUrl: string;
  teamId: string;
  bundleId: string;
}

export function createAppleTokenRevoker(
  configuration: AppleSignInConfiguration,
): AppleTokenRevoker {
  const { baseUrl, teamId, bundleId } = configuration;

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const secret = createAppleJwt(configuration, { iss: teamId, aud: APPLE_ID_URL, sub: bundleId });
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response;
    const code = `HTTP ${response.status}`;
    throw Object.assign(new Error(`Apple answered ${path} with ${code}.`), { code });
  }

  return {
    revokeToken: async (authorizationCode) => {
      const response = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      const token = tokenResponseSchema.parse(await response.json()).refresh_token;
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
