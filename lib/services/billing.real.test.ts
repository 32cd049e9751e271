import { Platform } from 'react-native';

import { createBilling } from './billing.real';

const mockModule = {
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getPurchaseReference: jest.fn(),
  restorePurchaseReference: jest.fn(),
};
jest.mock('@/modules/store-billing', () => ({ loadStoreBillingModule: () => mockModule }));

const EXPECTED_STORE = { ios: 'appStore', android: 'googlePlay' }[Platform.OS];
const PRICES = { displayPrice: 'R$ 29,90', price: 29.9, currencyCode: 'BRL' };
const OPTIONS = { accountToken: 'token-1', isTrialAllowed: false };

test.each([
  ['P1W', 7],
  ['P7D', 7],
  ['P4W2D', 30],
  [null, null],
  [undefined, null],
])('reads the trial period %s as %s days', async (trialPeriod, trialDayCount) => {
  mockModule.getProducts.mockResolvedValue([
    { id: 'passada_premium_monthly', trialPeriod, ...PRICES },
  ]);
  expect(await createBilling().getProducts()).toEqual([
    { product: 'monthly', trialDayCount, ...PRICES },
  ]);
});

test("passes the store's product id and the account's options to the store", async () => {
  mockModule.purchase.mockResolvedValue({ status: 'cancelled' });
  await createBilling().purchase('annual', OPTIONS);
  expect(mockModule.purchase).toHaveBeenLastCalledWith('passada_premium_annual', 'token-1', false);
});

test("names the platform's store in a completed purchase", async () => {
  mockModule.purchase.mockResolvedValue({ status: 'purchased', reference: 'abc' });
  expect(await createBilling().purchase('annual', OPTIONS)).toEqual({
    status: 'purchased',
    purchase: { store: EXPECTED_STORE, reference: 'abc' },
  });
});

test('restores nothing when the store account has no subscription', async () => {
  mockModule.restorePurchaseReference.mockResolvedValue(null);
  expect(await createBilling().restore()).toBeNull();
});

test('does not take a failed query for the absence of a subscription', async () => {
  mockModule.getPurchaseReference.mockRejectedValue(new Error('response code 2'));
  await expect(createBilling().getEntitlement()).rejects.toThrow('response code 2');
});
