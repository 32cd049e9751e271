import { getServices } from '@/lib/services/services';
import {
  preparePurchaseContract,
  type ReportOutcome,
  reportPurchaseContract,
} from '@/types/functions/premium';
import type { Product, Purchase } from '@/types/premium';

import { syncNow } from './sync';

/** `unconfirmed` is a purchase that the store completed and that awaits the server's answer. */
export type PurchaseOutcome =
  | ReportOutcome
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'unconfirmed'
  | 'noPurchase'
  | 'storeUnavailable';

/** Has the server verify `purchase`, then pulls the entitlement that it wrote. */
export async function reportPurchase(purchase: Purchase): Promise<ReportOutcome> {
  const { outcome } = await getServices().functions.call(reportPurchaseContract, purchase);
  await syncNow();
  return outcome;
}

// The store keeps listing the purchase, so `startEntitlementRefresh` retries a failed report.
function confirmPurchase(purchase: Purchase): Promise<PurchaseOutcome> {
  return reportPurchase(purchase).catch(() => 'unconfirmed');
}

/** Rejects, before any charge, when the server cannot be reached. */
export async function purchaseProduct(product: Product): Promise<PurchaseOutcome> {
  const { billing, functions } = getServices();
  const options = await functions.call(preparePurchaseContract, {});
  try {
    // A store account that already subscribes must not be charged for a second subscription.
    const existingPurchase = await billing.getEntitlement();
    const existingOutcome = existingPurchase ? await confirmPurchase(existingPurchase) : 'inactive';
    if (existingOutcome !== 'inactive') return existingOutcome;

    const result = await billing.purchase(product, options);
    return result.status === 'purchased' ? await confirmPurchase(result.purchase) : result.status;
  } catch {
    return 'storeUnavailable';
  }
}

export async function restorePurchase(): Promise<PurchaseOutcome> {
  try {
    const purchase = await getServices().billing.restore();
    return purchase ? await confirmPurchase(purchase) : 'noPurchase';
  } catch {
    return 'storeUnavailable';
  }
}
