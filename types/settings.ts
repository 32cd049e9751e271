import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';

export const settingsSchema = z.object({
  userId: idSchema,
  remindersEnabled: z.boolean(),
  /** Local time, `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }),
  healthSync: z.boolean(),
  audioCues: z.boolean(),
  autoPause: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Omit<Settings, 'userId'> = {
  remindersEnabled: true,
  reminderTime: '07:00',
  healthSync: false,
  audioCues: true,
  autoPause: true,
};

/** The version of the consent texts that the app shows. */
export const CONSENT_VERSION = 1;

const consentDecisionSchema = z.object({
  isGranted: z.boolean(),
  version: z.int().positive(),
  decidedAt: instantSchema,
});

/** A null decision means that the runner has not been asked. */
export const consentSchema = z.object({
  healthData: consentDecisionSchema.nullable(),
  guardian: consentDecisionSchema.nullable(),
  ai: consentDecisionSchema.nullable(),
});
export type Consent = z.infer<typeof consentSchema>;
export type ConsentKind = keyof Consent;
