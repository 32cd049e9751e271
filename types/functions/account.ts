import { z } from 'zod';

import type { FunctionContract } from '../function-contract';
import { idSchema } from '../primitives';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const requestCodeContract = {
  name: 'requestCode',
  input: z.object({ email: emailSchema }),
  /** The time until another code can be sent. */
  output: z.object({ resendDelayS: z.int().nonnegative() }),
} satisfies FunctionContract;

export const verifyCodeContract = {
  name: 'verifyCode',
  input: z.object({
    email: emailSchema,
    code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
  }),
  output: z.discriminatedUnion('status', [
    z.object({ status: z.literal('verified'), customToken: z.string() }),
    z.object({ status: z.literal('wrong'), remainingAttemptCount: z.int().nonnegative() }),
    z.object({ status: z.literal('locked') }),
    z.object({ status: z.literal('expired') }),
  ]),
} satisfies FunctionContract;
export type CodeVerification = z.infer<typeof verifyCodeContract.output>;

export const deleteAccountContract = {
  name: 'deleteAccount',
  /** A fresh code from Sign in with Apple, with which the server revokes the app's token. */
  input: z.object({ appleAuthorizationCode: z.string().max(512).nullable() }),
  output: z.object({}),
} satisfies FunctionContract;

export const MAX_CHECKED_ACCOUNT_COUNT = 20;

/** Needs no sign-in, since a deleted account has none. An id is random and names nobody. */
export const findDeletedAccountsContract = {
  name: 'findDeletedAccounts',
  input: z.object({ userIds: z.array(idSchema).min(1).max(MAX_CHECKED_ACCOUNT_COUNT) }),
  output: z.object({ deletedUserIds: z.array(idSchema) }),
} satisfies FunctionContract;

/** The `details` of an `unauthenticated` error whose token belongs to a deleted account. */
export const accountDeletedDetailsSchema = z.object({ reason: z.literal('accountDeleted') });
