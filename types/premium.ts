import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';

export const productSchema = z.enum(['monthly', 'annual']);
export type Product = z.infer<typeof productSchema>;

export const entitlementSchema = z.object({
  userId: idSchema,
  tier: z.enum(['free', 'trial', 'premium']),
  product: productSchema.nullable(),
  expiresAt: instantSchema.nullable(),
  trialUsed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const guaranteeClaimSchema = z.object({
  id: idSchema,
  userId: idSchema,
  baselinePace: z.int().positive(),
  currentPace: z.int().positive(),
  requestedAt: instantSchema,
  status: z.enum(['submitted', 'approved', 'rejected']),
});
export type GuaranteeClaim = z.infer<typeof guaranteeClaimSchema>;

export const supportTicketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  text: z.string().max(2000),
  priority: z.enum(['normal', 'high']),
  status: z.enum(['open', 'answered', 'closed']),
  createdAt: instantSchema,
});
export type SupportTicket = z.infer<typeof supportTicketSchema>;
