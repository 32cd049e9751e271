import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '@/hooks/use-records';
import { useRecordStore } from '@/lib/stores/record-store';
import { useTrackingStore } from '@/lib/stores/tracking-store';

import { ActiveRun } from './live-run/ActiveRun';
import { LoadingRun } from './live-run/LoadingRun';
import { RunPreparation } from './live-run/RunPreparation';

/** A run in progress, or one that awaits its rating, takes precedence over `workoutId`. */
export function LiveRunScreen(): ReactElement {
  const { workoutId = '' } = useLocalSearchParams<{ workoutId?: string }>();
  const workout = useRecordStore((state) => state.records.workout.get(workoutId));
  const profile = useProfile();
  const liveRun = useTrackingStore((state) => state.liveRun);
  const hasRecording = useTrackingStore((state) => state.recording !== null);
  const isRecovering = useTrackingStore((state) => state.isRecovering);

  if (isRecovering) return <LoadingRun />;
  if (hasRecording) return <Redirect href="/run/review" />;
  if (liveRun) return <ActiveRun liveRun={liveRun} />;
  if (!profile) return <Redirect href="/quiz" />;
  return <RunPreparation workout={workout ?? null} />;
}
