import { hasPremiumAccess, isStoreCheckDue } from '@/lib/domain/premium/entitlement';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getServices } from '@/lib/services/services';
import { refreshEntitlementContract } from '@/types/functions/premium';
import type { Entitlement } from '@/types/premium';
import { SINGLETON_ID } from '@/types/records';

import { subscribeToAvailability, useDeviceStore } from './device-store';
import { reportPurchase } from './purchase-actions';
import { getRecords } from './record-store';
import { syncNow } from './sync';

const RETRY_INTERVAL_MS = 5 * 60_000;

function getEntitlement(): Entitlement | undefined {
  return getRecords().entitlement.get(SINGLETON_ID);
}

async function refreshEntitlement(hasStoreChanged: boolean): Promise<void> {
  const { billing, clock, functions } = getServices();
  if (isStoreCheckDue(getEntitlement(), clock.getNowMs())) {
    await functions.call(refreshEntitlementContract, {});
    await syncNow();
  }
  // The store lists a paid purchase until it ends, so one whose report failed is found here.
  if (hasStoreChanged || !hasPremiumAccess(getEntitlement(), clock.getNowMs())) {
    const purchase = await billing.getEntitlement();
    if (purchase) await reportPurchase(purchase);
  }
}

/**
 * Brings in purchases, renewals and refunds: at launch, on reconnection, on a return to the app, on
 * a store event and when a check falls due. Returns the function that stops it.
 */
export function startEntitlementRefresh(): () => void {
  const enqueue = createSerialQueue();
  let isStopped = false;
  let lastAttemptMs = 0;

  const scheduleRefresh = (hasStoreChanged = false): void => {
    lastAttemptMs = getServices().clock.getNowMs();
    void enqueue(async () => {
      if (isStopped || !useDeviceStore.getState().isOnline) return;
      // A failure leaves the stored entitlement in force until the next trigger.
      await refreshEntitlement(hasStoreChanged).catch(() => undefined);
    });
  };

  const stopFunctions = [
    subscribeToAvailability(scheduleRefresh),
    getServices().billing.subscribe(() => scheduleRefresh(true)),
    useDeviceStore.subscribe(({ nowMs }) => {
      const canRetry = nowMs - lastAttemptMs >= RETRY_INTERVAL_MS;
      if (canRetry && isStoreCheckDue(getEntitlement(), nowMs)) scheduleRefresh();
    }),
  ];
  scheduleRefresh();
  return () => {
    isStopped = true;
    for (const stopListening of stopFunctions) stopListening();
  };
}
