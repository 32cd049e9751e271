import { HttpsError } from 'firebase-functions/v2/https';
import type { z } from 'zod';

import { toInstant } from '@/lib/domain/calendar';
import { hasPremiumAccess } from '@/lib/domain/premium/entitlement';
import {
  type answerTicketContract,
  type createTicketContract,
  DAILY_TICKET_LIMIT,
  type decideClaimContract,
} from '@/types/functions/premium';
import type { SupportTicket } from '@/types/premium';
import { SINGLETON_ID } from '@/types/records';

import { reserveQuota } from '../daily-quota';
import type { Dependencies } from '../dependencies';
import { runRecordTransaction } from '../records';
import { loadEntitlement } from './entitlement';

type EmptyOutput = Record<string, never>;

/** The phone chooses `id`, so a resent ticket is stored once. */
export async function createTicket(
  dependencies: Dependencies,
  userId: string,
  { id, text }: z.output<typeof createTicketContract.input>,
): Promise<EmptyOutput> {
  const quota = { userId, name: 'tickets', limit: DAILY_TICKET_LIMIT };
  if (!(await reserveQuota(dependencies, quota, id)).isGranted) {
    throw new HttpsError('resource-exhausted', `The limit is ${quota.limit} tickets a day.`);
  }
  const entitlement = await loadEntitlement(dependencies, userId);
  const nowMs = dependencies.getNowMs();
  const ticket: SupportTicket = {
    id,
    userId,
    text,
    priority: hasPremiumAccess(entitlement, nowMs) ? 'high' : 'normal',
    status: 'open',
    createdAt: toInstant(nowMs),
    reply: null,
  };
  await runRecordTransaction(dependencies, userId, async (records) => {
    if (await records.readRecord('ticket', id)) return;
    records.writeRecords([{ collection: 'ticket', id, data: ticket }]);
  });
  return {};
}

// Read from the user record, not from the ID token, so that a withdrawn role ends at once.
async function assertSupportRole({ auth }: Dependencies, agentId: string): Promise<void> {
  const { customClaims } = await auth.getUser(agentId);
  if (customClaims?.support === true) return;
  throw new HttpsError('permission-denied', 'The caller lacks the support role.');
}

export async function answerTicket(
  dependencies: Dependencies,
  agentId: string,
  { userId, ticketId, status, reply }: z.output<typeof answerTicketContract.input>,
): Promise<EmptyOutput> {
  await assertSupportRole(dependencies, agentId);
  await runRecordTransaction(dependencies, userId, async (records) => {
    const ticket = await records.readRecord('ticket', ticketId);
    if (!ticket) throw new HttpsError('not-found', `User ${userId} has no ticket ${ticketId}.`);
    records.writeRecords([
      { collection: 'ticket', id: ticketId, data: { ...ticket, status, reply } },
    ]);
  });
  return {};
}

export async function decideClaim(
  dependencies: Dependencies,
  agentId: string,
  { userId, status, reply }: z.output<typeof decideClaimContract.input>,
): Promise<EmptyOutput> {
  await assertSupportRole(dependencies, agentId);
  await runRecordTransaction(dependencies, userId, async (records) => {
    const claim = await records.readRecord('claim', SINGLETON_ID);
    if (!claim) throw new HttpsError('not-found', `User ${userId} has no claim.`);
    records.writeRecords([
      { collection: 'claim', id: SINGLETON_ID, data: { ...claim, status, reply } },
    ]);
  });
  return {};
}
