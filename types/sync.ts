import { z } from 'zod';

import { idSchema } from './primitives';

/** A server timestamp in ms that strictly increases with each write to one account. */
export const cursorSchema = z.int().nonnegative();

// `collection` and `data` stay loose, so that a record from a newer app can be carried and kept.
export const versionedRecordSchema = z.object({
  formatVersion: z.int().positive(),
  collection: z.string().regex(/^[A-Za-z]{1,40}$/),
  id: idSchema,
  /** Null is a tombstone. */
  data: z.unknown(),
});

export const serverRecordSchema = versionedRecordSchema.extend({ cursor: cursorSchema });
export type ServerRecord = z.infer<typeof serverRecordSchema>;

/** A record as the phone stores it. The envelopes in state `pending` are the outbox. */
export const envelopeSchema = versionedRecordSchema.extend({
  state: z.enum(['pending', 'synced', 'conflict']),
  /** The server version that `data` is, or that it was edited from. Null for a new record. */
  cursor: cursorSchema.nullable(),
  /** By the phone's clock. Null when `data` is an unedited copy of the server version. */
  editedAtMs: z.number().nullable(),
  /** The server's version of a run in state `conflict`. */
  conflictingRecord: serverRecordSchema.optional(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

/** How far the phone has pulled. */
export const syncPositionSchema = z.object({
  /** Identifies the server's copy of the account. It changes when that copy is reset. */
  epoch: z.string(),
  cursor: cursorSchema,
  /** True once a pull has reached the last page. */
  isRestored: z.boolean(),
});
export type SyncPosition = z.infer<typeof syncPositionSchema>;
