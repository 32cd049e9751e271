import type { Product, Purchase } from '@/types/premium';

/** A subscription as its store reports it. */
export interface StoreSubscription {
  /** Stable across renewals: the original transaction id, or the purchase token. */
  id: string;
  /** The id of the subscription that this one replaced. */
  previousId: string | null;
  product: Product;
  isActive: boolean;
  isTrial: boolean;
  willRenew: boolean;
  startedAtMs: number;
  /** The end of the current period, or of the store's grace period. */
  expiresAtMs: number;
  /** The UUID that the app passed when buying. Null for a purchase made outside the app. */
  accountToken: string | null;
}

export interface PurchaseVerifier {
  /** Null when the store knows no such subscription for this app. Rejects on a store failure. */
  verifyPurchase: (purchase: Purchase) => Promise<StoreSubscription | null>;
}
