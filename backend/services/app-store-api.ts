import { z } from 'zod';

import { findProduct } from '@/lib/domain/premium/products';

import { type AppleSigningKey, createAppleJwt } from './apple-jwt';
import type { StoreSubscription } from './purchase-verifier';

/** The key is an In-App Purchase key from App Store Connect. */
export interface AppStoreConfiguration extends AppleSigningKey {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
}

export const APP_STORE_URLS = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
};

const REQUEST_TIMEOUT_MS = 10_000;
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
const OFFER_TYPE_INTRODUCTORY = 1;

// The signatures are not checked: these payloads come straight from Apple over TLS.
const jwsPayloadSchema = z
  .string()
  .transform((jws): unknown =>
    JSON.parse(Buffer.from(jws.split('.')[1] ?? '', 'base64url').toString()),
  );

const lastTransactionSchema = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      originalPurchaseDate: z.number(),
      expiresDate: z.number(),
      appAccountToken: z.string().toLowerCase().optional(),
      offerType: z.int().optional(),
      offerDiscountType: z.string().optional(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({
      autoRenewStatus: z.int(),
      recentSubscriptionStartDate: z.number().optional(),
      gracePeriodExpiresDate: z.number().optional(),
    }),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function toSubscriptions(last: z.infer<typeof lastTransactionSchema>): StoreSubscription[] {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = last;
  const product = findProduct(transaction.productId);
  if (!product) return [];
  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  const graceEndMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return [
    {
      id: last.originalTransactionId,
      previousId: null,
      product,
      isActive: status === STATUS_ACTIVE || isInGracePeriod,
      isTrial:
        !isInGracePeriod &&
        transaction.offerType === OFFER_TYPE_INTRODUCTORY &&
        transaction.offerDiscountType === 'FREE_TRIAL',
      willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
      startedAtMs: renewal.recentSubscriptionStartDate ?? transaction.originalPurchaseDate,
      expiresAtMs: graceEndMs ?? transaction.expiresDate,
      accountToken: transaction.appAccountToken ?? null,
    },
  ];
}

/** Calls Get All Subscription Statuses of the App Store Server API. */
export async function verifyAppStorePurchase(
  configuration: AppStoreConfiguration,
  transactionId: string,
): Promise<StoreSubscription | null> {
  const token = createAppleJwt(configuration, {
    iss: configuration.issuerId,
    aud: 'appstoreconnect-v1',
    bid: configuration.bundleId,
  });
  const fetchStatuses = (baseUrl: string): Promise<Response> =>
    fetch(`${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
      headers: { Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });

  // App Review and TestFlight buy in the sandbox. Production answers 404 for those transactions,
  // and 401 for every request until the app's first release.
  const productionResponse = await fetchStatuses(configuration.productionUrl);
  const isInSandbox = [401, 404].includes(productionResponse.status);
  const response = isInSandbox ? await fetchStatuses(configuration.sandboxUrl) : productionResponse;

  const isUnknown = [400, 404].includes(response.status) && productionResponse.status !== 401;
  if (isUnknown) return null;
  if (!response.ok) {
    throw new Error(
      `The App Store Server API returned HTTP ${response.status} (production: HTTP ${productionResponse.status}).`,
    );
  }
  const subscriptions = statusResponseSchema
    .parse(await response.json())
    .data.flatMap((group) => group.lastTransactions)
    .flatMap(toSubscriptions);
  return subscriptions.find(({ isActive }) => isActive) ?? subscriptions[0] ?? null;
}
