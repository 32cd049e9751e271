import { create } from 'zustand';

import { createSerialQueue } from '@/lib/domain/serial-queue';
import type { CueHistory } from '@/lib/domain/tracking/cues';
import type { RunState } from '@/lib/domain/tracking/run-state';
import type { Timeline } from '@/lib/domain/tracking/timeline';
import { getServices } from '@/lib/services/services';
import { deleteRunLog } from '@/lib/storage/run-log';
import type { RunRecording } from '@/types/run';
import type { RunLogEntry } from '@/types/tracking';

type StorageFault = 'full' | 'failed';

/** The run in progress. It changes with every fix, so screens select `liveRun` instead. */
export interface RunSession {
  timeline: Timeline;
  cueHistory: CueHistory;
  cadenceSpm: number | null;
  /** The device time of the last location callback. */
  lastDeliveryMs: number;
  /** The newest timestamp among the delivered fixes, accepted or not. */
  lastFixMs: number;
  /** Entries that the log has not accepted yet. Changed in place, so a long backlog is not copied. */
  unsavedEntries: RunLogEntry[];
  storageFault: StorageFault | null;
  stopTimer: () => void;
}

/** What Live Run shows. It is published once a second, and only in the foreground. */
export interface LiveRun extends Pick<RunSession, 'cadenceSpm' | 'storageFault'> {
  state: RunState;
  /** The seconds until the start, or 0 once the run has started. */
  countdownS: number;
  lastCadenceCueMs: number;
}

interface TrackingState {
  session: RunSession | null;
  liveRun: LiveRun | null;
  /** The finished run, until Post-Run saves or discards it. */
  recording: RunRecording | null;
  /** True while a launch looks for a run in the log. */
  isRecovering: boolean;
  /** True until a session is closed. A late location callback must not reopen a log after that. */
  isFreshRuntime: boolean;
}

export const useTrackingStore = create<TrackingState>(() => ({
  session: null,
  liveRun: null,
  recording: null,
  isRecovering: false,
  isFreshRuntime: true,
}));

/** The location task, the timer and the screen's buttons change the session one at a time. */
export const enqueueTracking = createSerialQueue();

/** True from the start of a run until `clearRecording`. */
export function hasUnsavedRun(): boolean {
  const { session, recording, isRecovering } = useTrackingStore.getState();
  return isRecovering || session !== null || recording !== null;
}

export async function stopSensors(): Promise<void> {
  const { cadence, location } = getServices();
  cadence.stop();
  // If this fails, the task stops the updates when it next runs and finds no active run.
  await location.stopUpdates().catch(() => undefined);
}

/** Drops the run from memory and leaves its log as it is. */
export async function closeSession(recording: RunRecording | null = null): Promise<void> {
  useTrackingStore.getState().session?.stopTimer();
  useTrackingStore.setState({ session: null, liveRun: null, recording, isFreshRuntime: false });
  await stopSensors();
}

export function clearRecording(): Promise<void> {
  return enqueueTracking(async () => {
    const { recording } = useTrackingStore.getState();
    if (recording) await deleteRunLog(recording.runId);
    useTrackingStore.setState({ recording: null });
  });
}

/** For sign-out. The log stays, so the run is offered again when its owner signs back in. */
export function stopTrackingForAccount(): Promise<void> {
  return enqueueTracking(() => closeSession());
}
