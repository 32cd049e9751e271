import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';

/** A change to a plan after it was accepted, kept so that it can be explained and undone. */
export const adjustmentSchema = z.object({
  id: idSchema,
  planId: idSchema,
  createdAt: instantSchema,
});
export type Adjustment = z.infer<typeof adjustmentSchema>;
