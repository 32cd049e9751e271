import { z } from 'zod';

import type { FunctionContract } from '../function-contract';
import { purchaseSchema, supportTextSchema } from '../premium';
import { idSchema } from '../primitives';

export const DAILY_TICKET_LIMIT = 10;

/** Returns the UUID that the app passes to the store, which ties the purchase to the account. */
export const preparePurchaseContract = {
  name: 'preparePurchase',
  input: z.object({}),
  output: z.object({ accountToken: z.uuid(), isTrialAllowed: z.boolean() }),
} satisfies FunctionContract;

const reportOutcomeSchema = z.enum(['active', 'inactive', 'trialUsed', 'otherAccount', 'unknown']);
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>;

export const reportPurchaseContract = {
  name: 'reportPurchase',
  input: purchaseSchema,
  output: z.object({ outcome: reportOutcomeSchema }),
} satisfies FunctionContract;

export const refreshEntitlementContract = {
  name: 'refreshEntitlement',
  input: z.object({}),
  output: z.object({}),
} satisfies FunctionContract;

export const submitClaimContract = {
  name: 'submitClaim',
  input: z.object({}),
  output: z.object({ isSubmitted: z.boolean() }),
} satisfies FunctionContract;

export const createTicketContract = {
  name: 'createTicket',
  input: z.object({ id: idSchema, text: supportTextSchema }),
  output: z.object({}),
} satisfies FunctionContract;

/** For the support console. Requires the `support` role. */
export const answerTicketContract = {
  name: 'answerTicket',
  input: z.object({
    userId: idSchema,
    ticketId: idSchema,
    status: z.enum(['answered', 'closed']),
    reply: supportTextSchema,
  }),
  output: z.object({}),
} satisfies FunctionContract;

/** For the support console. Requires the `support` role. */
export const decideClaimContract = {
  name: 'decideClaim',
  input: z.object({
    userId: idSchema,
    status: z.enum(['approved', 'rejected']),
    reply: supportTextSchema,
  }),
  output: z.object({}),
} satisfies FunctionContract;
