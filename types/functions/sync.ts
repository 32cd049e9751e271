import { z } from 'zod';

import type { FunctionContract } from '../function-contract';
import { idSchema } from '../primitives';
import { cursorSchema, serverRecordSchema, versionedRecordSchema } from '../sync';

export const SYNC_LIMITS = {
  pushRecordCount: 200,
  /** Below Firestore's 1 MiB document limit, so any record or route that arrives can be stored. */
  pushBytes: 1_000_000,
  pullRecordCount: 500,
  pullBytes: 1_000_000,
  routeCount: 10,
} as const;

export const pushedChangeSchema = versionedRecordSchema.extend({
  baseCursor: cursorSchema.nullable(),
  /** The time from the edit to the push. Null for an unedited copy of version `baseCursor`. */
  editAgeMs: z.number().nonnegative().nullable(),
  encodedRoute: z.string().nullable(),
});
export type PushedChange = z.infer<typeof pushedChangeSchema>;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), cursor: cursorSchema }),
  z.object({ status: z.literal('superseded'), record: serverRecordSchema }),
  z.object({ status: z.literal('conflict'), record: serverRecordSchema }),
  z.object({ status: z.literal('rejected') }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** The account that the phone has open. A token of another account is refused. */
const accountInputSchema = z.object({ expectedUserId: idSchema });

export const syncPushContract = {
  name: 'syncPush',
  input: accountInputSchema.extend({
    /** Each is parsed with `pushedChangeSchema` on its own, so that one cannot block the rest. */
    changes: z.array(z.unknown()).max(SYNC_LIMITS.pushRecordCount),
  }),
  /** One result per change, in order. */
  output: z.object({ results: z.array(pushResultSchema) }),
} satisfies FunctionContract;

export const syncPullContract = {
  name: 'syncPull',
  input: accountInputSchema.extend({ epoch: z.string().max(64).nullable(), cursor: cursorSchema }),
  output: z.object({
    epoch: z.string(),
    cursor: cursorSchema,
    records: z.array(serverRecordSchema),
    hasMore: z.boolean(),
  }),
} satisfies FunctionContract;
export type PullPage = z.infer<typeof syncPullContract.output>;

export const getRoutesContract = {
  name: 'getRoutes',
  input: z.object({ runIds: z.array(idSchema).min(1).max(SYNC_LIMITS.routeCount) }),
  /** Runs without a route are left out. */
  output: z.object({ routes: z.array(z.object({ runId: idSchema, encodedRoute: z.string() })) }),
} satisfies FunctionContract;
