import { z } from 'zod';

import type { FunctionContract } from '../function-contract';
import { planWithWorkoutsSchema } from '../plan';
import { calendarDateSchema } from '../primitives';
import { trainingProfileSchema } from '../profile';

export const DAILY_REGENERATION_LIMIT = 3;

/** How long the app waits for `generatePlan`. */
export const PLAN_GENERATION_TIMEOUT_MS = 45_000;

/** Fails with `resource-exhausted` at the daily limit, and `unavailable` when the model is down. */
export const generatePlanContract = {
  name: 'generatePlan',
  input: z.object({
    /** Also the idempotency key: a repeated id gets the same outline and uses no regeneration. */
    planId: z.uuid(),
    profile: trainingProfileSchema,
    /** In the runner's time zone. */
    today: calendarDateSchema,
  }),
  output: z.discriminatedUnion('status', [
    planWithWorkoutsSchema.extend({ status: z.literal('generated') }),
    /** The model declined, or its output was invalid twice. The app builds the template. */
    z.object({ status: z.literal('refused') }),
  ]),
} satisfies FunctionContract;
export type GeneratePlanInput = z.infer<typeof generatePlanContract.input>;
export type GeneratePlanOutput = z.infer<typeof generatePlanContract.output>;

export const getPlanQuotaContract = {
  name: 'getPlanQuota',
  input: z.object({}),
  output: z.object({ remainingCount: z.int().min(0) }),
} satisfies FunctionContract;
