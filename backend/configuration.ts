import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { parseConfiguration } from '@/lib/domain/configuration';

const settingsSchema = z.object({
  MAIL_FROM: z.string(),
  MODEL_BASE_URL: z.url(),
  MODEL_NAME: z.string(),
  APPLICATION_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
});

const secretsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MODEL_API_KEY: z.string(),
  APP_STORE_PRIVATE_KEY: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: z.string(),
});

const configurationSchema = settingsSchema.extend(secretsSchema.shape);
export type Configuration = z.infer<typeof configurationSchema>;

// Declaring the parameters makes `firebase deploy` ask for each one that has no value.
const SETTINGS = Object.keys(settingsSchema.shape).map((name) => defineString(name));
export const SECRETS = Object.keys(secretsSchema.shape).map((name) => defineSecret(name));

/** Values exist only at run time, not while `firebase deploy` loads the code. */
export function readConfiguration(): Configuration {
  const entries = [...SETTINGS, ...SECRETS].map((parameter) => [parameter.name, parameter.value()]);
  return parseConfiguration(configurationSchema, Object.fromEntries(entries) as Configuration);
}
