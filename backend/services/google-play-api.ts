import type { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';

import { findProduct } from '@/lib/domain/premium/products';

import type { StoreSubscription } from './purchase-verifier';

export interface GooglePlayConfiguration {
  baseUrl: string;
  packageName: string;
  /** Credentials with `GOOGLE_PLAY_SCOPE`. */
  auth: Pick<GoogleAuth, 'getRequestHeaders'>;
}

export const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';
export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const REQUEST_TIMEOUT_MS = 10_000;
/** A malformed token, an unknown token, and a token that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const timestampMsSchema = z.iso.datetime().transform((timestamp) => Date.parse(timestamp));

// `startTime` and `expiryTime` are absent while the first payment is pending.
const playSubscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  startTime: timestampMsSchema.default(0),
  linkedPurchaseToken: z.string().optional(),
  canceledStateContext: z.object({ replacementCancellation: z.object({}).optional() }).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timestampMsSchema.default(0),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
type PlaySubscription = z.infer<typeof playSubscriptionSchema>;

function isEntitled(subscription: PlaySubscription, expiresAtMs: number): boolean {
  switch (subscription.subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return true;
    case 'SUBSCRIPTION_STATE_CANCELED':
      // A replaced subscription continues under a new token, so the old token grants nothing.
      return (
        !subscription.canceledStateContext?.replacementCancellation && Date.now() < expiresAtMs
      );
    default:
      return false;
  }
}

/** Returns a function that calls `purchases.subscriptionsv2.get` and acknowledges the purchase. */
export function createGooglePlayVerifier({
  baseUrl,
  packageName,
  auth,
}: GooglePlayConfiguration): (purchaseToken: string) => Promise<StoreSubscription | null> {
  const requestPurchases = async (method: 'GET' | 'POST', path: string): Promise<Response> =>
    fetch(`${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      headers: await auth.getRequestHeaders(),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });

  const assertSuccess = (response: Response, methodName: string): void => {
    if (response.ok) return;
    throw new Error(`Google Play's ${methodName} returned HTTP ${response.status}.`);
  };

  return async (purchaseToken) => {
    const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await requestPurchases('GET', `subscriptionsv2/${tokenPath}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    assertSuccess(response, 'subscriptionsv2.get');

    const subscription = playSubscriptionSchema.parse(await response.json());
    const [lineItem] = subscription.lineItems;
    const product = lineItem && findProduct(lineItem.productId);
    if (!product) return null;

    const isActive = isEntitled(subscription, lineItem.expiryTime);
    // Google refunds a purchase that is not acknowledged within 3 days.
    if (isActive && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      const path = `subscriptions/${lineItem.productId}/${tokenPath}:acknowledge`;
      assertSuccess(await requestPurchases('POST', path), 'subscriptions.acknowledge');
    }
    return {
      id: purchaseToken,
      previousId: subscription.linkedPurchaseToken ?? null,
      product,
      isActive,
      isTrial: lineItem.offerPhase?.freeTrial !== undefined,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      startedAtMs: subscription.startTime,
      expiresAtMs: lineItem.expiryTime,
      accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    };
  };
}
