import { z } from 'zod';

import { workoutChangeSchema } from '../adaptation';
import {
  chatMessageSchema,
  coachContextSchema,
  CONTEXT_LIMITS,
  MAX_QUESTION_LENGTH,
  MAX_REPLY_LENGTH,
} from '../chat';
import type { FunctionContract } from '../function-contract';
import { idSchema } from '../primitives';

const chatQuotaSchema = z.object({ limit: z.int(), remainingCount: z.int() });
export type ChatQuota = z.infer<typeof chatQuotaSchema>;

export const coachReplySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('answer'),
    text: z.string().trim().min(1).max(MAX_REPLY_LENGTH),
    change: workoutChangeSchema.nullable(),
  }),
  /** The app shows its fixed text. */
  z.object({ kind: z.literal('emergency') }),
]);
export type CoachReply = z.infer<typeof coachReplySchema>;

/** Fails with `resource-exhausted` (HTTP 429) at the daily limit. */
export const coachChatContract = {
  name: 'coachChat',
  input: z.object({
    /** A repeated id gets the same reply and is not counted again. */
    messageId: idSchema,
    text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
    /** Oldest first. */
    history: z
      .array(chatMessageSchema.pick({ role: true, text: true }))
      .max(CONTEXT_LIMITS.messageCount),
    context: coachContextSchema,
  }),
  output: z.object({ reply: coachReplySchema, quota: chatQuotaSchema }),
} satisfies FunctionContract;
export type CoachChatInput = z.infer<typeof coachChatContract.input>;
export type CoachChatOutput = z.infer<typeof coachChatContract.output>;

export const getChatQuotaContract = {
  name: 'getChatQuota',
  input: z.object({}),
  output: chatQuotaSchema,
} satisfies FunctionContract;
