import { randomUUID } from 'expo-crypto';

import { t } from '@/constants/i18n';
import type { chat } from '@/constants/strings/chat';
import { isEmergencyMessage } from '@/lib/domain/chat/emergency';
import { getNextMessageTime } from '@/lib/domain/chat/thread';
import { getServices } from '@/lib/services/services';
import { type ChatMessage, type ChatProposal, MAX_QUESTION_LENGTH } from '@/types/chat';
import type { Instant } from '@/types/primitives';

import { saveExchange, saveMessages, selectThread } from './chat-messages';
import { getRecords, getUserId } from './record-store';
import { submitTicket } from './ticket-delivery';
import { applyWorkoutChange } from './workout-actions';

export type ReportReason = keyof typeof chat.report.reasons;

function getNextTime(): Instant {
  return getNextMessageTime(selectThread(getRecords()), getServices().clock.getNowMs());
}

/**
 * Resolves once the question is stored; delivery follows by itself. An emergency is answered on
 * the phone, so it needs no connection, quota or consent, and is accepted at any length.
 */
export function sendQuestion(text: string): Promise<void> {
  const question: ChatMessage = {
    id: randomUUID(),
    userId: getUserId(),
    role: 'user',
    text: text.trim().slice(0, MAX_QUESTION_LENGTH),
    createdAt: getNextTime(),
    state: 'pending',
    isOverLimit: false,
    isEmergency: false,
    isReported: false,
    proposal: null,
  };
  return isEmergencyMessage(text)
    ? saveExchange(question, { kind: 'emergency' })
    : saveMessages(question);
}

/** Moves the question to the end of the thread, where the runner will see its reply. */
export function retryQuestion(question: ChatMessage): Promise<void> {
  return saveMessages({
    ...question,
    createdAt: getNextTime(),
    state: 'pending',
    isOverLimit: false,
  });
}

export async function applyProposal(reply: ChatMessage, proposal: ChatProposal): Promise<void> {
  await applyWorkoutChange(proposal.change);
  await saveMessages({ ...reply, proposal: { ...proposal, isApplied: true } });
}

export async function reportReply(reply: ChatMessage, reason: ReportReason): Promise<void> {
  await submitTicket(
    t('chat.report.ticket', { reason: t(`chat.report.reasons.${reason}`), reply: reply.text }),
  );
  await saveMessages({ ...reply, isReported: true });
}
