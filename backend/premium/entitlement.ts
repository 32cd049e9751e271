import { hasPremiumAccess, isStoreCheckDue } from '@/lib/domain/premium/entitlement';
import type { ReportOutcome } from '@/types/functions/premium';
import type { Entitlement, Purchase } from '@/types/premium';
import { SINGLETON_ID } from '@/types/records';

import { logFailure } from '../callable';
import type { Dependencies } from '../dependencies';
import { readRecord, runRecordTransaction } from '../records';
import {
  createBillingAccount,
  getBillingReference,
  isOwnedByOtherAccount,
} from './billing-account';
import { createEntitlement, judgeSubscription, revokeEntitlement } from './entitlement-rules';

export function preparePurchase(
  dependencies: Dependencies,
  userId: string,
): Promise<{ accountToken: string; isTrialAllowed: boolean }> {
  const reference = getBillingReference(dependencies, userId);
  return runRecordTransaction(dependencies, userId, async ({ transaction }) => {
    const account = (await transaction.get(reference)).data() ?? createBillingAccount();
    transaction.set(reference, account);
    return {
      accountToken: account.accountToken,
      isTrialAllowed: account.trialSubscriptionId === null,
    };
  });
}

/** Asks the store about `purchase`, binds it to the account and writes the entitlement. */
export async function reportPurchase(
  dependencies: Dependencies,
  userId: string,
  purchase: Purchase,
): Promise<{ outcome: ReportOutcome }> {
  const subscription = await dependencies.purchaseVerifier.verifyPurchase(purchase);
  const nowMs = dependencies.getNowMs();
  const reference = getBillingReference(dependencies, userId);

  return runRecordTransaction(dependencies, userId, async (records) => {
    const { transaction } = records;
    const account = (await transaction.get(reference)).data() ?? createBillingAccount();
    const previous = (await records.readRecord('entitlement', SINGLETON_ID)) ?? undefined;
    const isBound = subscription
      ? account.subscriptionId === subscription.id
      : account.purchase?.reference === purchase.reference;
    const writeEntitlement = (data: Entitlement): void =>
      records.writeRecords([{ collection: 'entitlement', id: SINGLETON_ID, data }]);

    if (
      !subscription ||
      (await isOwnedByOtherAccount(transaction, reference, account, subscription))
    ) {
      if (isBound && previous) writeEntitlement(revokeEntitlement(previous, nowMs));
      return { outcome: subscription ? 'otherAccount' : 'unknown' };
    }

    const outcome = judgeSubscription(subscription, account);
    const isGranted = outcome === 'active';
    // An ended subscription from one store must not displace a running one from the other.
    if (!isGranted && !isBound && hasPremiumAccess(previous, nowMs)) return { outcome };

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
    return { outcome };
  });
}

/** The entitlement, after a new check with the store if one is due. */
export async function loadEntitlement(
  dependencies: Dependencies,
  userId: string,
): Promise<Entitlement | undefined> {
  const readEntitlement = async (): Promise<Entitlement | undefined> =>
    (await readRecord(dependencies, userId, 'entitlement', SINGLETON_ID)) ?? undefined;

  const entitlement = await readEntitlement();
  if (!isStoreCheckDue(entitlement, dependencies.getNowMs())) return entitlement;
  const purchase = (await getBillingReference(dependencies, userId).get()).data()?.purchase;
  if (!purchase) return entitlement;
  // During a store outage the stored entitlement applies, and the check stays due.
  await reportPurchase(dependencies, userId, purchase).catch((error: unknown) =>
    logFailure('The subscription check', error),
  );
  return readEntitlement();
}
