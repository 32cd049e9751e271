import { create } from 'zustand';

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

const useStoreCheck = create(() => ({ isRequested: false }));

/** Makes the next refresh ask the store, even when no check is due. */
export function requestStoreCheck(): void {
  useStoreCheck.setState({ isRequested: true });
}

function getEntitlement(): Entitlement | undefined {
  return getRecords().entitlement.get(SINGLETON_ID);
}

/** True when the phone's store lists a purchase and the server grants access for it. */
async function reportCurrentPurchase(): Promise<boolean> {
  const purchase = await getServices().billing.getEntitlement();
  return purchase !== null && (await reportPurchase(purchase)) === 'active';
}

async function refreshEntitlement(): Promise<void> {
  const { clock, functions } = getServices();
  const entitlement = getEntitlement();
  const nowMs = clock.getNowMs();
  const needsCheck = useStoreCheck.getState().isRequested || isStoreCheckDue(entitlement, nowMs);
  if (!needsCheck && hasPremiumAccess(entitlement, nowMs)) return;
  useStoreCheck.setState({ isRequested: false });

  // The store lists a paid purchase until it ends, so one whose report failed is found here.
  const isConfirmed = await reportCurrentPurchase().catch(() => false);
  // It lists neither a refunded purchase nor one from the other store, so the server checks those.
  if (!isConfirmed && entitlement && needsCheck) {
    await functions.call(refreshEntitlementContract, {});
    await syncNow();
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

  const scheduleRefresh = (): void => {
    lastAttemptMs = getServices().clock.getNowMs();
    void enqueue(async () => {
      if (isStopped || !useDeviceStore.getState().isOnline) return;
      // A failure leaves the stored entitlement in force until the next trigger.
      await refreshEntitlement().catch(requestStoreCheck);
    });
  };

  const stopFunctions = [
    subscribeToAvailability(scheduleRefresh),
    getServices().billing.subscribe(() => {
      requestStoreCheck();
      scheduleRefresh();
    }),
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
