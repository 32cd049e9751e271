import { router } from 'expo-router';
import { useEffect } from 'react';

import { recoverRun } from '@/lib/stores/tracking-actions';
import { useTrackingStore } from '@/lib/stores/tracking-store';

function openUnsavedRun(): void {
  const { session, recording } = useTrackingStore.getState();
  if (session) router.navigate('/run/live');
  else if (recording) router.navigate('/run/review');
}

/** After a launch, a run in progress opens Live Run and a finished one opens Post-Run. */
export function useRunRecovery(): void {
  useEffect(() => {
    // An unreadable log stays on disk, and the next launch reads it again.
    recoverRun().then(openUnsavedRun, () => undefined);
  }, []);
}
