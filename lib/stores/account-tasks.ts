import { startAdaptation } from './adaptation-actions';
import { startChatDelivery } from './chat-delivery';
import { startEntitlementRefresh } from './entitlement-refresh';
import { startHealthErasure } from './health-erasure';
import { startHealthSync } from './health-sync';
import { startReminderScheduling } from './reminder-scheduling';
import { startTicketDelivery } from './ticket-delivery';

/** Starts the background work of the open account. Returns the function that stops it. */
export function startAccountTasks(): () => void {
  const stopFunctions = [
    startAdaptation(),
    startChatDelivery(),
    startEntitlementRefresh(),
    startHealthErasure(),
    startHealthSync(),
    startReminderScheduling(),
    startTicketDelivery(),
  ];
  return () => {
    for (const stopTask of stopFunctions) stopTask();
  };
}
