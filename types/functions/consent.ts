import { z } from 'zod';

import type { FunctionContract } from '../function-contract';
import type { OwnerCollection } from '../records';
import { consentSchema } from '../settings';

/** The collections that may be stored only with the `healthData` consent. */
export const HEALTH_COLLECTIONS = [
  'profile',
  'plan',
  'workout',
  'adjustment',
  'run',
  'chatMessage',
] as const satisfies readonly OwnerCollection[];

/** Erases the server's health data and returns the stored consent. Safe to repeat. */
export const withdrawHealthConsentContract = {
  name: 'withdrawHealthConsent',
  input: z.object({}),
  output: consentSchema,
} satisfies FunctionContract;
