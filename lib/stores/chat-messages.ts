import { t } from '@/constants/i18n';
import { getReplyId, sortThread, type Thread } from '@/lib/domain/chat/thread';
import type { ChatMessage, ChatProposal } from '@/types/chat';
import type { CoachReply } from '@/types/functions/chat';

import { getRecords, type Records, saveChanges } from './record-store';

// Delivery sorts the thread whenever it changes, so opening the screen finds it sorted.
const threadCache = new WeakMap<Records['chatMessage'], Thread>();

export function selectThread({ chatMessage: messages }: Records): Thread {
  const thread = threadCache.get(messages) ?? sortThread(messages.values());
  threadCache.set(messages, thread);
  return thread;
}

export function saveMessages(...messages: ChatMessage[]): Promise<void> {
  return saveChanges(messages.map((data) => ({ collection: 'chatMessage', id: data.id, data })));
}

function createProposal(reply: CoachReply): ChatProposal | null {
  if (reply.kind !== 'answer' || reply.change === null) return null;
  const workout = getRecords().workout.get(reply.change.workoutId);
  return workout ? { change: reply.change, workout, isApplied: false } : null;
}

/** Stores the question as sent, together with its reply. */
export function saveExchange(question: ChatMessage, reply: CoachReply): Promise<void> {
  const sentQuestion: ChatMessage = { ...question, state: 'sent' };
  return saveMessages(sentQuestion, {
    ...sentQuestion,
    id: getReplyId(question.id),
    role: 'coach',
    text: reply.kind === 'answer' ? reply.text : t('chat.emergency.message'),
    isEmergency: reply.kind === 'emergency',
    proposal: createProposal(reply),
  });
}
