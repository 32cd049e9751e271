import { sign } from 'node:crypto';

const TOKEN_LIFETIME_S = 300;
/** Apple refuses a token whose `iat` is ahead of its own clock. */
const CLOCK_SKEW_ALLOWANCE_S = 30;

export interface AppleSigningKey {
  keyId: string;
  /** The contents of the `.p8` file. */
  privateKey: string;
}

function encodeJwtPart(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** A short-lived ES256 token, with which Apple's server APIs authenticate the developer. */
export function createAppleJwt(key: AppleSigningKey, claims: Record<string, string>): string {
  const issuedAtS = Math.floor(Date.now() / 1000) - CLOCK_SKEW_ALLOWANCE_S;
  const header = encodeJwtPart({ alg: 'ES256', kid: key.keyId, typ: 'JWT' });
  const payload = encodeJwtPart({ ...claims, iat: issuedAtS, exp: issuedAtS + TOKEN_LIFETIME_S });
  const signature = sign('sha256', Buffer.from(`${header}.${payload}`), {
    key: key.privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${header}.${payload}.${signature.toString('base64url')}`;
}
