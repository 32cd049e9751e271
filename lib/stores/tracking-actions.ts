import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createRecording, hasSignalGap } from '@/lib/domain/tracking/recording';
import { replayRunLog } from '@/lib/domain/tracking/timeline';
import { getServices } from '@/lib/services/services';
import { batteryGuideSeen } from '@/lib/storage/battery-guide';
import { deleteRunLog, readLatestRunSetup, readRunLogEntries } from '@/lib/storage/run-log';
import type { Workout } from '@/types/plan';
import type { RunCommand, RunSetup } from '@/types/tracking';

import { selectIsPremium, selectSettings } from './record-selectors';
import { getRecords, getUserId } from './record-store';
import {
  getSession,
  openSession,
  publishLiveRun,
  recordEntries,
  resetBatteryGuide,
  restoreRun,
  saveUnsavedEntries,
  startCadence,
} from './run-session';
import { closeSession, enqueueTracking, hasUnsavedRun, useTrackingStore } from './tracking-store';

const COUNTDOWN_MS = 3000;
const DOUBLE_TAP_INTERVAL_MS = 1000;

export async function shouldShowBatteryGuide(): Promise<boolean> {
  return Platform.OS === 'android' && (await batteryGuideSeen.read(getUserId())) === null;
}

/** A full disk must not keep the run from starting, so a failed write is ignored. */
export async function markBatteryGuideSeen(): Promise<void> {
  await batteryGuideSeen.write(getUserId(), true).catch(() => undefined);
}

/** Without this permission Android hides the service's notification, but the service still runs. */
async function requestNotificationPermission(): Promise<void> {
  const { notifications } = getServices();
  if (Platform.OS === 'android' && (await notifications.getPermission()) === 'undetermined') {
    await notifications.requestPermission();
  }
}

/**
 * Updates start at the tap and the run 3 s later, so the runner can lock the phone during the
 * countdown: Android cannot start its service from the background.
 */
export function startRun({
  workout,
  isTreadmill,
}: {
  workout: Workout | null;
  isTreadmill: boolean;
}): Promise<void> {
  return enqueueTracking(async () => {
    if (hasUnsavedRun()) return;
    const { clock, location } = getServices();
    const isCadenceOn = selectIsPremium(getRecords(), clock.getNowMs()) && (await startCadence());
    if (!isTreadmill) {
      try {
        await requestNotificationPermission();
        await location.startUpdates();
      } catch (error) {
        await closeSession();
        throw error;
      }
    }
    const settings = selectSettings(getRecords());
    const setup: RunSetup = {
      runId: randomUUID(),
      userId: getUserId(),
      startedAtMs: clock.getNowMs() + COUNTDOWN_MS,
      workout,
      isTreadmill,
      isAutoPauseOn: settings.autoPause,
      isVoiceOn: settings.audioCues,
      isCadenceOn,
    };
    openSession(replayRunLog(setup, []));
    await saveUnsavedEntries();
    publishLiveRun();
  });
}

/** For the countdown: discards the run and its log. */
export function cancelRun(): Promise<void> {
  return enqueueTracking(async () => {
    const runId = getSession()?.timeline.state.setup.runId;
    if (runId === undefined) return;
    await closeSession();
    await deleteRunLog(runId);
  });
}

async function recordCommand(kind: RunCommand): Promise<void> {
  const timeline = getSession()?.timeline;
  if (!timeline) return;
  // Strictly after the last entry, so that replaying the log keeps the order of the taps.
  const timestampMs = Math.max(getServices().clock.getNowMs(), timeline.state.clockMs + 1);
  const isDoubleTap =
    (kind === 'lap' || kind === 'skipStep') &&
    timeline.recent.some(
      ({ entry }) =>
        entry.kind === kind && timestampMs - entry.timestampMs < DOUBLE_TAP_INTERVAL_MS,
    );
  if (!isDoubleTap) await recordEntries([{ kind, timestampMs }]);
}

export function sendRunCommand(kind: Exclude<RunCommand, 'finish'>): Promise<void> {
  return enqueueTracking(async () => {
    const state = getSession()?.timeline.state;
    if (kind === 'resume' && state?.status === 'interrupted') {
      if (!state.setup.isTreadmill) await getServices().location.startUpdates();
      if (state.setup.isCadenceOn) await startCadence();
    }
    await recordCommand(kind);
    publishLiveRun();
  });
}

export function retryRunStorage(): Promise<void> {
  return enqueueTracking(async () => {
    await saveUnsavedEntries();
    publishLiveRun();
  });
}

/** Sets `recording`, even when the disk is full. */
export function finishRun(): Promise<void> {
  return enqueueTracking(async () => {
    await recordCommand('finish');
    const session = getSession();
    if (!session) return;
    const { setup } = session.timeline.state;
    // The sorted log includes fixes that came too late for the live state, which is the fallback.
    const { state } = await readRunLogEntries(setup.runId).then(
      (entries) => replayRunLog(setup, [...entries, ...session.unsavedEntries]),
      () => session.timeline,
    );
    const recording = createRecording(state);
    await closeSession(recording);
    if (hasSignalGap(recording.route)) await resetBatteryGuide(setup.userId);
  });
}

/** After a launch or a sign-in: loads the open account's unsaved run, if it has one. */
export function recoverRun(): Promise<void> {
  const userId = getUserId();
  useTrackingStore.setState({ isRecovering: true });
  return enqueueTracking(async () => {
    try {
      const { session, recording } = useTrackingStore.getState();
      if ((session?.timeline.state.setup ?? recording)?.userId === userId) return;
      await closeSession();
      const setup = await readLatestRunSetup(userId);
      if (setup) await restoreRun(setup, -Infinity);
    } finally {
      publishLiveRun();
      useTrackingStore.setState({ isRecovering: false });
    }
  });
}
