import type { z } from 'zod';

import { adjustmentSchema } from './adaptation';
import { chatMessageSchema } from './chat';
import { planSchema, workoutSchema } from './plan';
import { entitlementSchema, guaranteeClaimSchema, supportTicketSchema } from './premium';
import { profileSchema, userSchema } from './profile';
import { runSchema } from './run';
import { consentSchema, settingsSchema } from './settings';

export const RECORD_FORMAT_VERSION = 1;

/** The id of the only record in `user`, `profile`, `settings`, `consent` and `entitlement`. */
export const SINGLETON_ID = 'current';

/** Written on the phone and pushed. */
export const ownerRecordSchemas = {
  user: userSchema,
  profile: profileSchema,
  settings: settingsSchema,
  consent: consentSchema,
  plan: planSchema,
  workout: workoutSchema,
  adjustment: adjustmentSchema,
  run: runSchema,
  chatMessage: chatMessageSchema,
};

/** Written only by the server. The phone pulls them. */
const serverRecordSchemas = {
  entitlement: entitlementSchema,
  claim: guaranteeClaimSchema,
  ticket: supportTicketSchema,
};

export const recordSchemas = { ...ownerRecordSchemas, ...serverRecordSchemas };

export type Collection = keyof typeof recordSchemas;
export type OwnerCollection = keyof typeof ownerRecordSchemas;
export type RecordData<C extends Collection> = z.infer<(typeof recordSchemas)[C]>;

/** A write to one record. A null `data` deletes it. */
export type RecordChange<C extends Collection = OwnerCollection> = {
  [K in C]: { collection: K; id: string; data: RecordData<K> | null };
}[C];
