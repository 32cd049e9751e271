import { createEntitlement } from '@/tests/support/premium';

import { hasPremiumAccess, isStoreCheckDue } from './entitlement';

const expiresAt = '2027-02-10T10:00:00.000Z';

test.each([
  ['during the period', { willRenew: false }, '2027-02-10T09:59:59Z', true],
  ['at the end of a cancelled subscription', { willRenew: false }, '2027-02-10T10:00:00Z', false],
  ['within 3 days of an unchecked renewal', { willRenew: true }, '2027-02-13T09:59:59Z', true],
  ['3 days after an unchecked renewal', { willRenew: true }, '2027-02-13T10:00:00Z', false],
  ['after a refund inside the period', { tier: 'free' }, '2027-02-01T10:00:00Z', false],
])('access %s', (_, fields, now, expected) => {
  const entitlement = createEntitlement({ expiresAt, ...fields });
  expect(hasPremiumAccess(entitlement, Date.parse(now))).toBe(expected);
});

test('an account that never subscribed has no access', () => {
  expect(hasPremiumAccess(undefined, 0)).toBe(false);
});

test('an account that never subscribed needs no store check', () => {
  expect(isStoreCheckDue(undefined, Date.parse(expiresAt))).toBe(false);
});
