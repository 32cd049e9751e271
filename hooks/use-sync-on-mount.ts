import { useEffect } from 'react';

import { syncNow } from '@/lib/stores/sync';

/** For a screen that shows records which the server changes, such as a support agent's reply. */
export function useSyncOnMount(): void {
  useEffect(() => {
    // After a failure the screen keeps showing the stored records.
    syncNow().catch(() => undefined);
  }, []);
}
