import { z } from 'zod';

import { defineAccountValue } from '@/lib/storage/account-values';

import { getUserId } from './record-store';

const storedDraft = defineAccountValue('chatDraft', z.string());

export async function loadChatDraft(): Promise<string> {
  return (await storedDraft.read(getUserId())) ?? '';
}

/** A failure is not reported: the text is still on screen, and sending it reports a full disk. */
export function saveChatDraft(text: string): void {
  storedDraft.write(getUserId(), text).catch(() => undefined);
}
