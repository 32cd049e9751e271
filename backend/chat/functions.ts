import { coachChatContract, getChatQuotaContract } from '@/types/functions/chat';

import { type Callable, defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { answerChatMessage, getChatQuota } from './coach-chat';

export function createChatFunctions(dependencies: Dependencies): Record<string, Callable> {
  return {
    coachChat: defineCallable(dependencies, coachChatContract, answerChatMessage),
    getChatQuota: defineCallable(dependencies, getChatQuotaContract, getChatQuota),
  };
}
