import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import { toInstant } from '@/lib/domain/calendar';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getServices } from '@/lib/services/services';
import { defineAccountValue } from '@/lib/storage/account-values';
import { createTicketContract } from '@/types/functions/premium';
import { type PendingTicket, pendingTicketSchema } from '@/types/premium';

import { subscribeToAvailability, useDeviceStore } from './device-store';
import { getUserId, useRecordStore } from './record-store';
import { syncNow } from './sync';

const storedTickets = defineAccountValue('pendingTickets', z.array(pendingTicketSchema));

/** The open account's unsent tickets, oldest first. */
export const usePendingTickets = create<PendingTicket[]>(() => []);

const enqueueUpdate = createSerialQueue();
const enqueueDelivery = createSerialQueue();

function isAccountOpen(userId: string): boolean {
  return useRecordStore.getState().userId === userId;
}

function updatePendingTickets(
  userId: string,
  updateTickets: (tickets: PendingTicket[]) => PendingTicket[],
): Promise<void> {
  return enqueueUpdate(async () => {
    const tickets = (await storedTickets.read(userId)) ?? [];
    const updatedTickets = updateTickets(tickets);
    if (updatedTickets !== tickets) await storedTickets.write(userId, updatedTickets);
    if (isAccountOpen(userId)) usePendingTickets.setState(updatedTickets, true);
  });
}

async function sendPendingTickets(userId: string): Promise<void> {
  await updatePendingTickets(userId, (tickets) => tickets);
  for (const { id, text } of usePendingTickets.getState()) {
    if (!isAccountOpen(userId) || !useDeviceStore.getState().isOnline) return;
    await getServices().functions.call(createTicketContract, { id, text });
    await syncNow();
    await updatePendingTickets(userId, (tickets) => tickets.filter((ticket) => ticket.id !== id));
  }
}

/** After a rejection the unsent tickets stay pending, and resending one is harmless. */
export function deliverTickets(): Promise<void> {
  const userId = getUserId();
  return enqueueDelivery(() => sendPendingTickets(userId));
}

function deliverInBackground(): void {
  deliverTickets().catch(() => undefined);
}

/** Resolves once the ticket is stored on the phone. It is sent now, or when a connection returns. */
export async function submitTicket(text: string): Promise<void> {
  const createdAt = toInstant(getServices().clock.getNowMs());
  const ticket = pendingTicketSchema.parse({ id: randomUUID(), text, createdAt });
  await updatePendingTickets(getUserId(), (tickets) => [...tickets, ticket]);
  deliverInBackground();
}

/** Sends pending tickets at launch and on reconnection. Returns the function that stops it. */
export function startTicketDelivery(): () => void {
  deliverInBackground();
  const stopListening = subscribeToAvailability(deliverInBackground);
  return () => {
    stopListening();
    usePendingTickets.setState([], true);
  };
}
