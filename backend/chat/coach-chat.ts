import type { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { MS_PER_DAY } from '@/lib/domain/calendar';
import { isEmergencyMessage } from '@/lib/domain/chat/emergency';
import { hasPremiumAccess } from '@/lib/domain/premium/entitlement';
import { DAILY_MESSAGE_LIMITS } from '@/types/chat';
import {
  type ChatQuota,
  type CoachChatInput,
  type CoachChatOutput,
  type CoachReply,
  coachReplySchema,
} from '@/types/functions/chat';

import { type DailyQuota, getRemainingQuota, releaseQuota, reserveQuota } from '../daily-quota';
import type { Dependencies } from '../dependencies';
import { loadEntitlement } from '../premium/entitlement';
import { coachOutputSchema, createCoachMessages, toCoachReply } from './coach-prompt';

const MODEL_TIMEOUT_MS = 25_000;
const MAX_OUTPUT_TOKENS = 1000;
/** Longer than a request can last, so only the lock of a crashed request expires. */
const LOCK_DURATION_MS = 60_000;
/** A reply is kept only to answer a resend, and it can describe the runner's health. */
const REPLY_RETENTION_MS = MS_PER_DAY;

/** A document with no reply is the lock of the request that is producing it. */
const replyDocumentSchema = z.object({
  reply: coachReplySchema.nullable(),
  startedAtMs: z.number(),
});

async function loadDailyQuota(dependencies: Dependencies, userId: string): Promise<DailyQuota> {
  const entitlement = await loadEntitlement(dependencies, userId);
  const tier = hasPremiumAccess(entitlement, dependencies.getNowMs()) ? 'premium' : 'free';
  return { userId, name: 'chat', limit: DAILY_MESSAGE_LIMITS[tier] };
}

/** Returns the stored reply of a resent message. Otherwise locks the message and returns null. */
function readReplyOrLock(
  { firestore, getNowMs }: Dependencies,
  reference: DocumentReference,
): Promise<CoachReply | null> {
  return firestore.runTransaction(async (transaction) => {
    const stored = replyDocumentSchema.optional().parse((await transaction.get(reference)).data());
    if (stored?.reply) return stored.reply;
    const nowMs = getNowMs();
    if (stored && nowMs < stored.startedAtMs + LOCK_DURATION_MS) {
      throw new HttpsError('aborted', `messageId ${reference.id} is already being answered.`);
    }
    const expiresAt = new Date(nowMs + REPLY_RETENTION_MS);
    transaction.set(reference, { reply: null, startedAtMs: nowMs, expiresAt });
    return null;
  });
}

async function requestReply({ model }: Dependencies, input: CoachChatInput): Promise<CoachReply> {
  const completion = await model.createCompletion({
    messages: createCoachMessages(input),
    schemaName: 'coach_reply',
    schema: coachOutputSchema,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
  const reply = completion.status === 'completed' && toCoachReply(completion.output, input.context);
  if (!reply) {
    throw new HttpsError('unavailable', `No usable reply; model status: ${completion.status}.`);
  }
  return reply;
}

async function getCountedReply(
  dependencies: Dependencies,
  quota: DailyQuota,
  input: CoachChatInput,
): Promise<CoachReply> {
  const { messageId } = input;
  const reference = dependencies.firestore.doc(`users/${quota.userId}/coachReplies/${messageId}`);
  const storedReply = await readReplyOrLock(dependencies, reference);
  if (storedReply) return storedReply;

  if (!(await reserveQuota(dependencies, quota, messageId)).isGranted) {
    await reference.delete();
    throw new HttpsError('resource-exhausted', `The daily limit of ${quota.limit} was reached.`);
  }
  try {
    const reply = await requestReply(dependencies, input);
    await reference.update({ reply });
    return reply;
  } catch (error) {
    await releaseQuota(dependencies, quota, messageId);
    await reference.delete();
    throw error;
  }
}

async function readChatQuota(dependencies: Dependencies, quota: DailyQuota): Promise<ChatQuota> {
  return { limit: quota.limit, remainingCount: await getRemainingQuota(dependencies, quota) };
}

export async function getChatQuota(dependencies: Dependencies, userId: string): Promise<ChatQuota> {
  return readChatQuota(dependencies, await loadDailyQuota(dependencies, userId));
}

export async function answerChatMessage(
  dependencies: Dependencies,
  userId: string,
  input: CoachChatInput,
): Promise<CoachChatOutput> {
  const quota = await loadDailyQuota(dependencies, userId);
  const reply: CoachReply = isEmergencyMessage(input.text)
    ? { kind: 'emergency' }
    : await getCountedReply(dependencies, quota, input);
  return { reply, quota: await readChatQuota(dependencies, quota) };
}
