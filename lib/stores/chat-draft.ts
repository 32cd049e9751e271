import { z } from 'zod';

import { defineAccountValue } from '@/lib/storage/account-values';

import { getUserId } from './record-store';

export const storedChatDraft = defineAccountValue('chatDraft', z.string());

export async function loadChatDraft(): Promise<string> {
  return (await storedChatDraft.read(getUserId())) ?? '';
}

/** A failure is not reported: the text is still on screen, and sending it reports a full disk. */
export function saveChatDraft(text: string): void {
  storedChatDraft.write(getUserId(), text).catch(() => undefined);
}
