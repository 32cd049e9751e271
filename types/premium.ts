import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';

export const productSchema = z.enum(['monthly', 'annual']);
export type Product = z.infer<typeof productSchema>;

/** Both stores use the same product ids. */
export const STORE_PRODUCT_IDS: Record<Product, string> = {
  monthly: 'passada_premium_monthly',
  annual: 'passada_premium_annual',
};

export const storeSchema = z.enum(['appStore', 'googlePlay']);
export type Store = z.infer<typeof storeSchema>;

/** What the app reports. `reference` is an App Store transaction id or a Play purchase token. */
export const purchaseSchema = z.object({
  store: storeSchema,
  reference: z.string().regex(/^\w[\w.-]{0,999}$/),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const entitlementSchema = z.object({
  userId: idSchema,
  tier: z.enum(['free', 'trial', 'premium']),
  product: productSchema.nullable(),
  /** The end of the last period that the store confirmed. */
  expiresAt: instantSchema.nullable(),
  trialUsed: z.boolean(),
  store: storeSchema.nullable().default(null),
  willRenew: z.boolean().default(false),
  /** The start of uninterrupted access, trial included. The guarantee counts from it. */
  premiumSince: instantSchema.nullable().default(null),
  /** From this instant on, the server asks the store again before it relies on the record. */
  nextCheckAt: instantSchema.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const MAX_SUPPORT_TEXT_LENGTH = 2000;

export const supportTextSchema = z.string().trim().min(1).max(MAX_SUPPORT_TEXT_LENGTH);

export const guaranteeClaimSchema = z.object({
  id: idSchema,
  userId: idSchema,
  baselinePace: z.int().positive(),
  currentPace: z.int().positive(),
  requestedAt: instantSchema,
  status: z.enum(['submitted', 'approved', 'rejected']),
  /** The support agent's explanation of the decision. */
  reply: supportTextSchema.nullable().default(null),
});
export type GuaranteeClaim = z.infer<typeof guaranteeClaimSchema>;

export const supportTicketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  text: supportTextSchema,
  priority: z.enum(['normal', 'high']),
  status: z.enum(['open', 'answered', 'closed']),
  createdAt: instantSchema,
  reply: supportTextSchema.nullable().default(null),
});
export type SupportTicket = z.infer<typeof supportTicketSchema>;

/** A ticket that is stored on the phone and that the server has not confirmed yet. */
export const pendingTicketSchema = supportTicketSchema.pick({
  id: true,
  text: true,
  createdAt: true,
});
export type PendingTicket = z.infer<typeof pendingTicketSchema>;
