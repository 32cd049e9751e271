import type { Product, Purchase, Store } from '@/types/premium';

export interface StoreProduct {
  product: Product;
  /** The recurring price as the store formats it, such as `R$ 29,90`. */
  displayPrice: string;
  /** The recurring price in units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** Null when the store offers no free trial to this store account. */
  trialDayCount: number | null;
}

export interface PurchaseOptions {
  /** The UUID that the store records with the purchase. */
  accountToken: string;
  /** Google Play omits the trial when false. The App Store applies it regardless. */
  isTrialAllowed: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' | 'cancelled' | 'refused' };

/** The phone's app store. Each asynchronous method rejects when the store cannot be reached. */
export interface Billing {
  store: Store;
  getProducts: () => Promise<StoreProduct[]>;
  purchase: (product: Product, options: PurchaseOptions) => Promise<PurchaseResult>;
  /** Like `getEntitlement`, after a refresh that can prompt for the store's password. */
  restore: () => Promise<Purchase | null>;
  /** The store account's current subscription. It grants nothing until the server verifies it. */
  getEntitlement: () => Promise<Purchase | null>;
  /** Calls `listener` when a purchase changes outside `purchase`. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
}
