import { describeCue } from '@/constants/cue-text';
import { isStorageFullError } from '@/lib/domain/errors';
import { createCueHistory, type Cue, selectCues } from '@/lib/domain/tracking/cues';
import { createRecording } from '@/lib/domain/tracking/recording';
import { isAutoPaused, reduceRun, type RunState } from '@/lib/domain/tracking/run-state';
import { insertEntries, replayRunLog, type Timeline } from '@/lib/domain/tracking/timeline';
import { getServices } from '@/lib/services/services';
import { batteryGuideSeen } from '@/lib/storage/battery-guide';
import { appendRunLogEntries, readRunLogEntries } from '@/lib/storage/run-log';
import type { RunLogEntry, RunSetup } from '@/types/tracking';

import { subscribeToForeground, useDeviceStore } from './device-store';
import { enqueueTracking, type RunSession, stopSensors, useTrackingStore } from './tracking-store';

// The functions here change the session, so they are called from inside `enqueueTracking`.

const TIMER_INTERVAL_MS = 1000;
const DELIVERY_TIMEOUT_MS = 2000;
const CADENCE_LOG_INTERVAL_MS = 10_000;
// On a full disk each attempt fails on its first batch, so a long backlog adds no cost.
const WRITE_BATCH_SIZE = 50;

export function getSession(): RunSession | null {
  return useTrackingStore.getState().session;
}

export function updateSession(changes: Partial<RunSession>): void {
  useTrackingStore.setState(({ session }) => ({ session: session && { ...session, ...changes } }));
}

export function publishLiveRun(): void {
  const session = getSession();
  if (!session || !useDeviceStore.getState().isForeground) return;
  const nowMs = getServices().clock.getNowMs();
  const state = reduceRun(session.timeline.state, { kind: 'tick', timestampMs: nowMs });
  const hasStarted = state.clockMs > state.setup.startedAtMs;
  useTrackingStore.setState({
    liveRun: {
      state,
      countdownS: hasStarted ? 0 : Math.round((state.setup.startedAtMs - nowMs) / 1000),
      cadenceSpm: session.cadenceSpm,
      lastCadenceCueMs: session.cueHistory.lastCadenceCueMs,
      storageFault: session.storageFault,
    },
  });
}

/** Never rejects: what the log refuses stays in memory for the next attempt. */
export async function saveUnsavedEntries(): Promise<void> {
  const session = getSession();
  if (!session) return;
  const { timeline, unsavedEntries } = session;
  try {
    do {
      const batch = unsavedEntries.slice(0, WRITE_BATCH_SIZE);
      await appendRunLogEntries(timeline.state.setup, batch);
      unsavedEntries.splice(0, batch.length);
    } while (unsavedEntries.length > 0);
    updateSession({ storageFault: null });
  } catch (error) {
    updateSession({ storageFault: isStorageFullError(error) ? 'full' : 'failed' });
  }
}

function playCues(cues: readonly Cue[], { setup, isVoiceOn }: RunState): void {
  if (cues.length === 0) return;
  const service = getServices().cues;
  service.vibrate();
  if (isVoiceOn) service.speak(cues.map((cue) => describeCue(cue, setup)).join(' '));
}

function readCadenceSpm(state: RunState): number | null {
  const { cadence, clock } = getServices();
  const isMeasuring = state.setup.isCadenceOn && state.status === 'running' && !isAutoPaused(state);
  return isMeasuring ? cadence.getCadenceSpm(clock.getNowMs()) : null;
}

function createCadenceEntries(
  { clockMs, cadence }: RunState,
  cadenceSpm: number | null,
): RunLogEntry[] {
  const isDue = clockMs - cadence.lastReadingMs >= CADENCE_LOG_INTERVAL_MS;
  return isDue && cadenceSpm !== null
    ? [{ kind: 'cadence', timestampMs: clockMs, cadenceSpm }]
    : [];
}

/** Applies the entries, plays the cues that they call for and appends them to the log. */
export async function recordEntries(candidates: readonly RunLogEntry[]): Promise<void> {
  const session = getSession();
  if (!session) return;
  const { startedAtMs } = session.timeline.state.setup;
  const entries = candidates.filter(({ timestampMs }) => timestampMs >= startedAtMs);
  if (entries.length === 0) return;

  const advanced = insertEntries(session.timeline, entries);
  const cadenceSpm = readCadenceSpm(advanced.state);
  const cadenceEntries = createCadenceEntries(advanced.state, cadenceSpm);
  const timeline = insertEntries(advanced, cadenceEntries);
  const { cues, history } = selectCues(session.cueHistory, timeline.state, cadenceSpm);
  updateSession({ timeline, cadenceSpm, cueHistory: history });
  playCues(cues, timeline.state);

  for (const entry of [...entries, ...cadenceEntries]) session.unsavedEntries.push(entry);
  await saveUnsavedEntries();
}

/** Drives a treadmill run, and a GPS run with no callbacks. Android stops timers while locked. */
async function handleTimerTick(): Promise<void> {
  const session = getSession();
  const nowMs = getServices().clock.getNowMs();
  const isRunning = session?.timeline.state.status === 'running';
  if (isRunning && nowMs - session.lastDeliveryMs >= DELIVERY_TIMEOUT_MS) {
    await recordEntries([{ kind: 'tick', timestampMs: nowMs }]);
  }
  publishLiveRun();
}

export function openSession(timeline: Timeline): void {
  const timer = setInterval(() => void enqueueTracking(handleTimerTick), TIMER_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(publishLiveRun);
  useTrackingStore.setState({
    session: {
      timeline,
      cueHistory: createCueHistory(timeline.state),
      cadenceSpm: null,
      lastDeliveryMs: 0,
      lastFixMs: timeline.state.clockMs,
      unsavedEntries: [],
      storageFault: null,
      stopTimer: () => {
        clearInterval(timer);
        unsubscribe();
      },
    },
  });
}

/** A run goes on without cadence when the sensor cannot start. */
export function startCadence(): Promise<boolean> {
  return getServices()
    .cadence.start()
    .catch(() => false);
}

/** Shows the guide before the next run. The flag is a hint, so a failed write is ignored. */
export async function resetBatteryGuide(userId: string): Promise<void> {
  await batteryGuideSeen.remove(userId).catch(() => undefined);
}

/**
 * Rebuilds a run from its log. If the last entry is older than `maxGapMs`, the app was killed:
 * the run is paused at that entry until the runner resumes or finishes it.
 */
export async function restoreRun(setup: RunSetup, maxGapMs: number): Promise<void> {
  const timeline = replayRunLog(setup, await readRunLogEntries(setup.runId));
  const { status, clockMs } = timeline.state;
  if (status === 'finished') {
    useTrackingStore.setState({ recording: createRecording(timeline.state) });
    await stopSensors();
    return;
  }
  openSession(timeline);
  const isAlive = status !== 'interrupted' && getServices().clock.getNowMs() - clockMs <= maxGapMs;
  if (isAlive) {
    if (setup.isCadenceOn) void startCadence();
  } else {
    await recordEntries([{ kind: 'interrupt', timestampMs: clockMs }]);
    await stopSensors();
    if (status === 'running') await resetBatteryGuide(setup.userId);
  }
  publishLiveRun();
}
