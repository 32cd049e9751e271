import { hasPremiumAccess } from '@/lib/domain/premium/entitlement';
import type { ReportOutcome } from '@/types/functions/premium';
import type { Entitlement, Purchase } from '@/types/premium';
import { SINGLETON_ID } from '@/types/records';

import type { Dependencies } from '../dependencies';
import { runRecordTransaction } from '../records';
import type { StoreSubscription } from '../services/purchase-verifier';
import {
  createBillingAccount,
  getBillingReference,
  isOwnedByOtherAccount,
} from './billing-account';
import { createEntitlement, judgeSubscription, revokeEntitlement } from './entitlement-rules';

/**
 * Binds `purchase` to the account and writes the entitlement. `subscription` is the store's answer
 * for `purchase`, and is null when the store does not know it.
 */
export function applySubscription(
  dependencies: Dependencies,
  userId: string,
  purchase: Purchase,
  subscription: StoreSubscription | null,
): Promise<ReportOutcome> {
  const nowMs = dependencies.getNowMs();
  const reference = getBillingReference(dependencies, userId);

  return runRecordTransaction(dependencies, userId, async (records) => {
    const { transaction } = records;
    const account = (await transaction.get(reference)).data() ?? createBillingAccount();
    const previous = (await records.readRecord('entitlement', SINGLETON_ID)) ?? undefined;
    const isBound =
      account.purchase?.reference === purchase.reference ||
      account.subscriptionId === subscription?.id;
    const writeEntitlement = (data: Entitlement): void =>
      records.writeRecords([{ collection: 'entitlement', id: SINGLETON_ID, data }]);

    if (
      !subscription ||
      (await isOwnedByOtherAccount(transaction, reference, account, subscription))
    ) {
      if (isBound && previous) {
        writeEntitlement(revokeEntitlement(previous, nowMs));
        transaction.update(reference, { subscriptionId: null });
      }
      return subscription ? 'otherAccount' : 'unknown';
    }

    const outcome = judgeSubscription(subscription, account);
    const isGranted = outcome === 'active';
    // An ended subscription from one store must not displace a running one from the other.
    if (!isGranted && !isBound && hasPremiumAccess(previous, nowMs)) return outcome;

    const { store } = purchase;
    writeEntitlement(
      createEntitlement({ userId, store, subscription, isGranted, previous, nowMs }),
    );
    transaction.set(reference, {
      accountToken: account.accountToken,
      purchase,
      subscriptionId: subscription.id,
      trialSubscriptionId:
        account.trialSubscriptionId ?? (subscription.isTrial ? subscription.id : null),
    });
    return outcome;
  });
}
