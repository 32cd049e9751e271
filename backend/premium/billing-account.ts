import { randomUUID } from 'node:crypto';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Purchase } from '@/types/premium';

import type { Dependencies } from '../dependencies';
import { getAccountReference } from '../record-documents';
import type { StoreSubscription } from '../services/purchase-verifier';

const BILLING_COLLECTION = 'billing';

/** `users/{userId}/billing/current`. No client can read it. */
export interface BillingAccount {
  /** The UUID that the app passes to the store with each purchase of this account. */
  accountToken: string;
  /** The purchase behind the entitlement, kept so that the store can be asked again. */
  purchase: Purchase | null;
  subscriptionId: string | null;
  /** The subscription that had the account's one trial. */
  trialSubscriptionId: string | null;
}

export function getBillingReference(
  dependencies: Dependencies,
  userId: string,
): DocumentReference<BillingAccount> {
  const collection = getAccountReference(dependencies, userId).collection(BILLING_COLLECTION);
  return collection.doc('current') as DocumentReference<BillingAccount>;
}

export function createBillingAccount(): BillingAccount {
  return {
    accountToken: randomUUID(),
    purchase: null,
    subscriptionId: null,
    trialSubscriptionId: null,
  };
}

export function getSubscriptionIds({ id, previousId }: StoreSubscription): string[] {
  return previousId === null ? [id] : [id, previousId];
}

/** The users whose entitlement comes from `subscription`, or from the one that it replaced. */
export async function findBoundUserIds(
  { firestore }: Dependencies,
  subscription: StoreSubscription,
): Promise<string[]> {
  const { docs } = await firestore
    .collectionGroup(BILLING_COLLECTION)
    .where('subscriptionId', 'in', getSubscriptionIds(subscription))
    .get();
  return docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
}

/**
 * A subscription belongs to the account whose token it carries. With no such account (bought in
 * the store itself, or for an account since deleted), it belongs to the first that reports it.
 */
export async function isOwnedByOtherAccount(
  transaction: Transaction,
  reference: DocumentReference<BillingAccount>,
  account: BillingAccount,
  subscription: StoreSubscription,
): Promise<boolean> {
  if (subscription.accountToken === account.accountToken) return false;
  const accounts = reference.firestore.collectionGroup(BILLING_COLLECTION);
  const snapshots = await Promise.all([
    transaction.get(accounts.where('accountToken', '==', subscription.accountToken)),
    transaction.get(accounts.where('subscriptionId', 'in', getSubscriptionIds(subscription))),
  ]);
  return snapshots.some(({ docs }) => docs.some(({ ref }) => ref.path !== reference.path));
}
