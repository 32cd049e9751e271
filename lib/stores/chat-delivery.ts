import { create } from 'zustand';

import { createCoachContext } from '@/lib/domain/chat/coach-context';
import { findOldestPending, getHistory } from '@/lib/domain/chat/thread';
import { hasErrorCode, isNetworkError } from '@/lib/domain/errors';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getServices } from '@/lib/services/services';
import type { ChatMessage } from '@/types/chat';
import {
  type ChatQuota,
  coachChatContract,
  type CoachChatOutput,
  getChatQuotaContract,
} from '@/types/functions/chat';
import type { CalendarDate } from '@/types/primitives';

import { saveExchange, saveMessages, selectThread } from './chat-messages';
import { getToday, subscribeToAvailability, useDeviceStore } from './device-store';
import { getPlanState } from './plan-state';
import { selectConsent, selectProfile } from './record-selectors';
import { getRecords, useRecordStore } from './record-store';

const REPLY_TIMEOUT_MS = 40_000;

interface ChatDeliveryState {
  /** The message that awaits its reply. */
  sendingMessageId: string | null;
  /** The server's last count, and the date on which it was given. */
  quota: (ChatQuota & { date: CalendarDate }) | null;
  /** Why the outcome of a delivery could not be stored. Its message is still pending. */
  storageError: unknown;
}

const INITIAL_STATE: ChatDeliveryState = {
  sendingMessageId: null,
  quota: null,
  storageError: null,
};

export const useChatDeliveryStore = create<ChatDeliveryState>(() => INITIAL_STATE);

const enqueue = createSerialQueue();

function getOpenUserId(): string | null {
  return useRecordStore.getState().userId;
}

function setQuota(quota: ChatQuota): void {
  useChatDeliveryStore.setState({ quota: { ...quota, date: getToday() } });
}

/** Never rejects: the count is only informative, and the server enforces the limit. */
export async function refreshChatQuota(): Promise<void> {
  const userId = getOpenUserId();
  const quota = await getServices()
    .functions.call(getChatQuotaContract, {})
    .catch(() => null);
  if (quota && getOpenUserId() === userId) setQuota(quota);
}

function requestReply(question: ChatMessage): Promise<CoachChatOutput> {
  const records = getRecords();
  const input = {
    messageId: question.id,
    text: question.text,
    history: getHistory(selectThread(records), question),
    context: createCoachContext({
      today: getToday(),
      profile: selectProfile(records),
      planState: getPlanState(),
      runs: records.run.values(),
    }),
  };
  return getServices().functions.call(coachChatContract, input, { timeoutMs: REPLY_TIMEOUT_MS });
}

async function saveFailure(question: ChatMessage, error: unknown): Promise<void> {
  // A request that the connection or the system cut short is resent when the app is back.
  const { isOnline, isForeground } = useDeviceStore.getState();
  if (isNetworkError(error) && !(isOnline && isForeground)) return;
  const isOverLimit = hasErrorCode(error, 'resource-exhausted');
  await saveMessages({ ...question, state: 'failed', isOverLimit });
  void refreshChatQuota();
}

/** False when a sign-out or a withdrawal of consent removed the question during its request. */
function isStillStored(question: ChatMessage): boolean {
  return getRecords().chatMessage.has(question.id);
}

async function deliverMessage(question: ChatMessage): Promise<void> {
  let output: CoachChatOutput;
  try {
    output = await requestReply(question);
  } catch (error) {
    if (isStillStored(question)) await saveFailure(question, error);
    return;
  }
  if (!isStillStored(question)) return;
  setQuota(output.quota);
  await saveExchange(question, output.reply);
}

/** Sends one message. Storing its outcome changes the thread, which requests the next delivery. */
async function deliverOldestPending(): Promise<void> {
  const records = getRecords();
  const question = findOldestPending(selectThread(records));
  const canSend = useDeviceStore.getState().isOnline && selectConsent(records, 'ai') === true;
  if (!question || !canSend) return;
  useChatDeliveryStore.setState({ sendingMessageId: question.id, storageError: null });
  try {
    await deliverMessage(question);
  } catch (storageError) {
    useChatDeliveryStore.setState({ storageError });
  } finally {
    useChatDeliveryStore.setState({ sendingMessageId: null });
  }
}

export function requestChatDelivery(): void {
  void enqueue(deliverOldestPending);
}

/** Sends pending messages in order, whenever it can. Returns the function that stops it. */
export function startChatDelivery(): () => void {
  requestChatDelivery();
  const stopWatchingAvailability = subscribeToAvailability(requestChatDelivery);
  const stopWatchingRecords = useRecordStore.subscribe(({ records }, { records: previous }) => {
    if (records.chatMessage !== previous.chatMessage || records.consent !== previous.consent) {
      requestChatDelivery();
    }
  });
  return () => {
    stopWatchingAvailability();
    stopWatchingRecords();
    useChatDeliveryStore.setState(INITIAL_STATE);
  };
}
