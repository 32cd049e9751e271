import { toInstant } from '@/lib/domain/calendar';
import { type ChatMessage, CONTEXT_LIMITS, MAX_QUESTION_LENGTH } from '@/types/chat';
import type { CoachChatInput } from '@/types/functions/chat';
import type { Instant } from '@/types/primitives';

/** Newest first, as the inverted list draws it. */
export type Thread = readonly ChatMessage[];

/** Every phone derives the same id, so a reply that two of them fetch is stored once. */
export function getReplyId(questionId: string): string {
  return `${questionId}-reply`;
}

/** A reply shares its question's time and extends its id, so it sorts right after it. */
export function sortThread(messages: Iterable<ChatMessage>): Thread {
  return [...messages].sort((a, b) => {
    const isNewer = a.createdAt === b.createdAt ? a.id > b.id : a.createdAt > b.createdAt;
    return isNewer ? -1 : 1;
  });
}

/** `nowMs`, unless the clock was set back: a new message always ends the thread. */
export function getNextMessageTime(thread: Thread, nowMs: number): Instant {
  const [newest] = thread;
  return toInstant(newest ? Math.max(nowMs, Date.parse(newest.createdAt) + 1) : nowMs);
}

export function findOldestPending(thread: Thread): ChatMessage | undefined {
  return thread.findLast(({ state }) => state === 'pending');
}

/** The delivered messages that precede `question`, oldest first. */
export function getHistory(thread: Thread, question: ChatMessage): CoachChatInput['history'] {
  return thread
    .filter(({ state, createdAt }) => state === 'sent' && createdAt < question.createdAt)
    .slice(0, CONTEXT_LIMITS.messageCount)
    .reverse()
    .map(({ role, text }) => ({ role, text }));
}

export type QuestionError = 'empty' | 'tooLong';

export function validateQuestion(text: string): QuestionError | null {
  const { length } = text.trim();
  if (length === 0) return 'empty';
  return length > MAX_QUESTION_LENGTH ? 'tooLong' : null;
}
