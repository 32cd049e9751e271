import { openURL } from 'expo-linking';

import { getServices } from '@/lib/services/services';
import { requestStoreCheck } from '@/lib/stores/entitlement-refresh';
import type { Entitlement, Store } from '@/types/premium';

const STORE_URLS: Record<Store, Record<'manage' | 'refund', string>> = {
  appStore: {
    manage: 'https://apps.apple.com/account/subscriptions',
    refund: 'https://reportaproblem.apple.com',
  },
  googlePlay: {
    manage: 'https://play.google.com/store/account/subscriptions',
    refund: 'https://play.google.com/store/account/orderhistory',
  },
};

/** Opens the store that sold the subscription, which can differ from this phone's store. */
export async function openStorePage(
  page: 'manage' | 'refund',
  entitlement: Entitlement | undefined,
): Promise<void> {
  // A cancellation sends no store event, so it is looked up on the return to the app.
  requestStoreCheck();
  await openURL(STORE_URLS[entitlement?.store ?? getServices().billing.store][page]);
}
