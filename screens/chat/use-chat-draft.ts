import { useEffect, useState } from 'react';

import { loadChatDraft, saveChatDraft } from '@/lib/stores/chat-draft';

/** The unsent text. It survives Back and a restart. */
export function useChatDraft(): [string, (text: string) => void] {
  const [draft, setDraft] = useState<string | null>(null);
  useEffect(() => {
    void loadChatDraft().then((storedText) => {
      setDraft((typedText) => typedText ?? storedText);
    });
  }, []);

  const updateDraft = (text: string): void => {
    setDraft(text);
    saveChatDraft(text);
  };
  return [draft ?? '', updateDraft];
}
