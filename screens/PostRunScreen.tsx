import { Redirect, router, Stack } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Screen } from '@/components/Screen';
import { showFailureToast } from '@/components/toast';
import { useProfile } from '@/hooks/use-records';
import { getRecords } from '@/lib/stores/record-store';
import { clearRecording, useTrackingStore } from '@/lib/stores/tracking-store';
import type { RunRecording } from '@/types/run';

import { RecordingReview } from './post-run/RecordingReview';

/** A kill between storing the run and deleting its log leaves a recording that is already saved. */
function getUnsavedRecording(): RunRecording | null {
  const { recording } = useTrackingStore.getState();
  return recording && !getRecords().run.has(recording.runId) ? recording : null;
}

export function PostRunScreen(): ReactElement {
  const profile = useProfile();
  // Kept from the first render, so that the screen stays whole while it closes after a save.
  const [recording] = useState(getUnsavedRecording);

  useEffect(() => {
    if (recording) return;
    if (useTrackingStore.getState().recording) clearRecording().catch(showFailureToast);
    router.dismissTo('/');
  }, [recording]);

  // Saving needs the profile's weight. The recording is kept until the quiz has provided it.
  if (recording && !profile) return <Redirect href="/quiz" />;
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false, animation: 'fade' }} />
      {recording && profile ? (
        <RecordingReview recording={recording} weightKg={profile.weightKg} />
      ) : (
        <Screen />
      )}
    </>
  );
}
