import { isStoreCheckDue } from '@/lib/domain/premium/entitlement';
import type { ReportOutcome } from '@/types/functions/premium';
import type { Entitlement, Purchase } from '@/types/premium';
import { SINGLETON_ID } from '@/types/records';

import { logFailure } from '../callable';
import type { Dependencies } from '../dependencies';
import { readRecord, runRecordTransaction } from '../records';
import type { StoreSubscription } from '../services/purchase-verifier';
import { applySubscription } from './apply-subscription';
import { createBillingAccount, findBoundUserIds, getBillingReference } from './billing-account';
import { reserveCall } from './call-limit';
import { scheduleCheckRetry } from './entitlement-rules';

function postponeCheck(dependencies: Dependencies, userId: string): Promise<void> {
  return runRecordTransaction(dependencies, userId, async (records) => {
    const entitlement = await records.readRecord('entitlement', SINGLETON_ID);
    if (!entitlement) return;
    const data = scheduleCheckRetry(entitlement, dependencies.getNowMs());
    records.writeRecords([{ collection: 'entitlement', id: SINGLETON_ID, data }]);
  });
}

/** Asks the store about the account's purchase. If the store fails, the tier stays as it is. */
async function checkSubscription(dependencies: Dependencies, userId: string): Promise<void> {
  const purchase = (await getBillingReference(dependencies, userId).get()).data()?.purchase;
  if (!purchase) return;
  let subscription: StoreSubscription | null;
  try {
    subscription = await dependencies.purchaseVerifier.verifyPurchase(purchase);
  } catch (error) {
    logFailure('The subscription check', error);
    return postponeCheck(dependencies, userId);
  }
  await applySubscription(dependencies, userId, purchase, subscription);
}

/** Without this, a subscription that changes accounts would serve both until the daily check. */
async function checkPreviousAccounts(
  dependencies: Dependencies,
  userId: string,
  subscription: StoreSubscription,
): Promise<void> {
  for (const boundUserId of await findBoundUserIds(dependencies, subscription)) {
    if (boundUserId === userId) continue;
    // Another account's failure, such as `accountDeleted`, must not reach this caller.
    await checkSubscription(dependencies, boundUserId).catch((error: unknown) =>
      logFailure("The previous account's check", error),
    );
  }
}

export async function preparePurchase(
  dependencies: Dependencies,
  userId: string,
): Promise<{ accountToken: string; isTrialAllowed: boolean }> {
  await reserveCall(dependencies, userId, 'preparePurchase');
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

export async function reportPurchase(
  dependencies: Dependencies,
  userId: string,
  purchase: Purchase,
): Promise<{ outcome: ReportOutcome }> {
  await reserveCall(dependencies, userId, 'reportPurchase');
  const subscription = await dependencies.purchaseVerifier.verifyPurchase(purchase);
  const outcome = await applySubscription(dependencies, userId, purchase, subscription);
  if (subscription && outcome === 'active') {
    await checkPreviousAccounts(dependencies, userId, subscription);
  }
  return { outcome };
}

/** Checks with the store, whether or not a check is due. */
export async function refreshEntitlement(
  dependencies: Dependencies,
  userId: string,
): Promise<Record<string, never>> {
  await reserveCall(dependencies, userId, 'refreshEntitlement');
  await checkSubscription(dependencies, userId);
  return {};
}

/**
 * The entitlement, after a check with the store if one is due. That check has no call limit,
 * because exhausting the limit would hide a refund.
 */
export async function loadEntitlement(
  dependencies: Dependencies,
  userId: string,
): Promise<Entitlement | undefined> {
  const readEntitlement = async (): Promise<Entitlement | undefined> =>
    (await readRecord(dependencies, userId, 'entitlement', SINGLETON_ID)) ?? undefined;

  const entitlement = await readEntitlement();
  if (!isStoreCheckDue(entitlement, dependencies.getNowMs())) return entitlement;
  await checkSubscription(dependencies, userId);
  return readEntitlement();
}
