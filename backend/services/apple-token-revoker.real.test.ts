import { generateKeyPairSync, verify } from 'node:crypto';

import { createAppleTokenRevoker } from './apple-token-revoker.real';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const revoker = createAppleTokenRevoker({
  baseUrl: 'https://apple.test',
  teamId: 'TEAM',
  bundleId: 'app.passada',
  keyId: 'KEY',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
});

let fetchMock;

beforeEach(() => {
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => Response.json({ refresh_token: 'refresh' }));
});

afterEach(() => jest.restoreAllMocks());

const listRequests = () =>
  fetchMock.mock.calls.map(([url, { body }]) => ({ url, ...Object.fromEntries(body) }));

test('exchanges the authorization code and revokes its refresh token', async () => {
  await revoker.revokeToken('code-1');
  expect(listRequests()).toMatchObject([
    { url: 'https://apple.test/auth/token', grant_type: 'authorization_code', code: 'code-1' },
    { url: 'https://apple.test/auth/revoke', token: 'refresh', token_type_hint: 'refresh_token' },
  ]);
});

test('authenticates with an ES256 client secret for the team and the app', async () => {
  await revoker.revokeToken('code-1');
  const [header, payload, signature] = listRequests()[0].client_secret.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  const signedText = Buffer.from(`${header}.${payload}`);
  expect(verify('sha256', signedText, key, Buffer.from(signature, 'base64url'))).toBe(true);
  expect(JSON.parse(Buffer.from(payload, 'base64url').toString())).toMatchObject({
    iss: 'TEAM',
    sub: 'app.passada',
    aud: 'https://appleid.apple.com',
  });
});

test('rejects when Apple refuses the code', async () => {
  fetchMock.mockResolvedValue(Response.json({ error: 'invalid_grant' }, { status: 400 }));
  await expect(revoker.revokeToken('code-1')).rejects.toThrow('HTTP 400');
});
