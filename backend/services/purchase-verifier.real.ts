import { type AppStoreConfiguration, verifyAppStorePurchase } from './app-store-api';
import { createGooglePlayVerifier, type GooglePlayConfiguration } from './google-play-api';
import type { PurchaseVerifier } from './purchase-verifier';

export interface PurchaseVerifierConfiguration {
  appStore: AppStoreConfiguration;
  googlePlay: GooglePlayConfiguration;
}

export function createPurchaseVerifier({
  appStore,
  googlePlay,
}: PurchaseVerifierConfiguration): PurchaseVerifier {
  const verifyGooglePlayPurchase = createGooglePlayVerifier(googlePlay);
  return {
    verifyPurchase: ({ store, reference }) =>
      store === 'appStore'
        ? verifyAppStorePurchase(appStore, reference)
        : verifyGooglePlayPurchase(reference),
  };
}
