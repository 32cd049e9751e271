import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { getServices } from '@/lib/services/services';

/** Opens the screen that a tapped reminder points to. */
export function useReminderNavigation(): void {
  useEffect(
    () =>
      getServices().notifications.subscribeToTaps((path) => {
        router.navigate(path as Href);
      }),
    [],
  );
}
