import { useEffect } from 'react';

import { useIsPremium } from '@/hooks/use-records';
import { refreshChatQuota, useChatDeliveryStore } from '@/lib/stores/chat-delivery';
import { useDeviceStore } from '@/lib/stores/device-store';
import type { ChatQuota } from '@/types/functions/chat';

/** Today's count as the server last gave it. Null until it has. */
export function useChatQuota(): ChatQuota | null {
  const quota = useChatDeliveryStore((state) => state.quota);
  const isOnline = useDeviceStore((state) => state.isOnline);
  const today = useDeviceStore((state) => state.today);
  const isPremium = useIsPremium();

  useEffect(() => {
    if (isOnline) void refreshChatQuota();
  }, [isOnline, today, isPremium]);

  return quota?.date === today ? quota : null;
}
