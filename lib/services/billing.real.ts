import { Platform } from 'react-native';

import { findProduct } from '@/lib/domain/premium/products';
import { loadStoreBillingModule, type NativeProduct } from '@/modules/store-billing';
import { type Purchase, STORE_PRODUCT_IDS } from '@/types/premium';

import type { Billing, StoreProduct } from './billing';

const PRODUCT_IDS = Object.values(STORE_PRODUCT_IDS);

/** `P1W` is 7, and `P4W2D` is 30. */
function countPeriodDays(period: string): number {
  const readCount = (unit: string): number =>
    Number(RegExp(`(\\d+)${unit}`).exec(period)?.[1] ?? 0);
  return readCount('Y') * 365 + readCount('M') * 30 + readCount('W') * 7 + readCount('D');
}

function toStoreProducts({ id, trialPeriod, ...prices }: NativeProduct): StoreProduct[] {
  const product = findProduct(id);
  const trialDayCount = trialPeriod ? countPeriodDays(trialPeriod) : null;
  return product ? [{ product, trialDayCount, ...prices }] : [];
}

export function createBilling(): Billing {
  const nativeModule = loadStoreBillingModule();
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  const toPurchase = (reference: string | null): Purchase | null =>
    reference ? { store, reference } : null;
  return {
    store,
    getProducts: async () => (await nativeModule.getProducts(PRODUCT_IDS)).flatMap(toStoreProducts),
    purchase: async (product, { accountToken, isTrialAllowed }) => {
      const productId = STORE_PRODUCT_IDS[product];
      const result = await nativeModule.purchase(productId, accountToken, isTrialAllowed);
      return result.status === 'purchased'
        ? { status: 'purchased', purchase: { store, reference: result.reference } }
        : result;
    },
    restore: async () => toPurchase(await nativeModule.restorePurchaseReference(PRODUCT_IDS)),
    getEntitlement: async () => toPurchase(await nativeModule.getPurchaseReference(PRODUCT_IDS)),
    subscribe: (listener) => {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => {
        subscription.remove();
      };
    },
  };
}
