import type { AppleTokenRevoker } from '@/backend/services/apple-token-revoker';

export function createFakeAppleTokenRevoker(): AppleTokenRevoker {
  return { revokeToken: () => Promise.resolve() };
}
