import { z } from 'zod';
import { create } from 'zustand';

import { toCalendarDate } from '@/lib/domain/calendar';
import { canReadHealth, canWriteHealth } from '@/lib/domain/health/health-access';
import {
  getImportedRunId,
  HEALTH_SYNC_WINDOW_MS,
  selectRunsToImport,
  type TimeRange,
} from '@/lib/domain/health/health-import';
import { createRunFromTotals } from '@/lib/domain/runs/create-run';
import { findOpenWorkout } from '@/lib/domain/runs/workout-link';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getServices } from '@/lib/services/services';
import { defineAccountValue } from '@/lib/storage/account-values';
import type { HealthAccess, HealthRun } from '@/types/health';

import { subscribeToForeground, useDeviceStore } from './device-store';
import { getPlanState } from './plan-state';
import { selectProfile, selectSettings } from './record-selectors';
import { getRecords, getUserId, isRecordDeleted, saveRecord, useRecordStore } from './record-store';
import { updateSettings } from './settings-actions';
import { syncNow } from './sync';
import { hasUnsavedRun } from './tracking-store';

const ownRunSchema = z.object({
  id: z.string(),
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  isWritten: z.boolean(),
});
type OwnRun = z.infer<typeof ownRunSchema>;

/** The recent runs recorded in the app. A deleted one stays, so a watch's copy is still skipped. */
const storedOwnRuns = defineAccountValue('healthOwnRuns', z.array(ownRunSchema));

interface HealthState {
  /** Null until the health store has answered. */
  access: HealthAccess | null;
  lastSyncedAtMs: number | null;
  hasFailed: boolean;
  /** True while a sync waits for the previous one to finish. */
  isSyncQueued: boolean;
}

const INITIAL_STATE: HealthState = {
  access: null,
  lastSyncedAtMs: null,
  hasFailed: false,
  isSyncQueued: false,
};

export const useHealthStore = create<HealthState>(() => INITIAL_STATE);

const enqueue = createSerialQueue();

/** Checked after each wait: the runner can switch the sync off, or sign out, while it runs. */
function isSyncEnabled(userId: string): boolean {
  return useRecordStore.getState().userId === userId && selectSettings(getRecords()).healthSync;
}

async function updateOwnRuns(userId: string, sinceMs: number): Promise<OwnRun[]> {
  const storedRuns = (await storedOwnRuns.read(userId)) ?? [];
  if (!isSyncEnabled(userId)) return [];
  const storedIds = new Set(storedRuns.map(({ id }) => id));
  const addedRuns = [...getRecords().run.values()]
    .filter(({ id, source }) => source !== 'health' && !storedIds.has(id))
    .map(({ id, startedAt, endedAt }) => ({
      id,
      startedAtMs: Date.parse(startedAt),
      endedAtMs: Date.parse(endedAt),
      isWritten: false,
    }));
  const ownRuns = [...storedRuns, ...addedRuns].filter(({ endedAtMs }) => endedAtMs >= sinceMs);
  await storedOwnRuns.write(userId, ownRuns);
  return ownRuns;
}

/** Waits for a sync that is under way, which would store the runs again. */
export function forgetOwnRuns(userId: string): Promise<void> {
  return enqueue(() => storedOwnRuns.remove(userId));
}

async function exportRuns(userId: string, ownRuns: OwnRun[]): Promise<void> {
  for (const ownRun of ownRuns) {
    const run = getRecords().run.get(ownRun.id);
    // Health Connect rejects an interval of zero length.
    const isWritable = run !== undefined && ownRun.endedAtMs > ownRun.startedAtMs;
    if (ownRun.isWritten || !isWritable || !isSyncEnabled(userId)) continue;
    await getServices().health.writeRun(run);
    ownRun.isWritten = true;
    await storedOwnRuns.write(userId, ownRuns);
  }
}

function selectNewRuns(healthRuns: HealthRun[], ownRuns: OwnRun[]): HealthRun[] {
  const runs = getRecords().run;
  const storedRanges = [...runs.values()].map(({ startedAt, endedAt }): TimeRange => ({
    startedAtMs: Date.parse(startedAt),
    endedAtMs: Date.parse(endedAt),
  }));
  return selectRunsToImport({
    healthRuns,
    knownRanges: [...ownRuns, ...storedRanges],
    isKnownRunId: (runId) => runs.has(runId) || isRecordDeleted('run', runId),
  });
}

async function importRuns(userId: string, sinceMs: number, ownRuns: OwnRun[]): Promise<number> {
  const healthRuns = await getServices().health.readRuns(sinceMs);
  if (selectNewRuns(healthRuns, ownRuns).length === 0) return 0;
  // Another phone may have imported or deleted these runs. Offline, the import goes ahead.
  await syncNow().catch(() => undefined);

  let importedCount = 0;
  for (const healthRun of selectNewRuns(healthRuns, ownRuns)) {
    const profile = selectProfile(getRecords());
    // A watch's copy of the run being recorded is a duplicate only once that run is saved.
    if (!profile || !isSyncEnabled(userId) || hasUnsavedRun()) break;
    const date = toCalendarDate(healthRun.startedAtMs);
    const run = createRunFromTotals({
      ...healthRun,
      id: getImportedRunId(healthRun),
      userId,
      source: 'health',
      workout: findOpenWorkout(getPlanState()?.progress ?? [], date),
      weightKg: profile.weightKg,
    });
    await saveRecord('run', run.id, run);
    importedCount += 1;
  }
  return importedCount;
}

export async function refreshHealthAccess(): Promise<HealthAccess> {
  const access = await getServices().health.getAccess();
  useHealthStore.setState({ access });
  return access;
}

async function exchangeRuns(userId: string): Promise<number> {
  useHealthStore.setState({ isSyncQueued: false });
  if (!isSyncEnabled(userId)) return 0;
  const nowMs = getServices().clock.getNowMs();
  const sinceMs = nowMs - HEALTH_SYNC_WINDOW_MS;
  const access = await refreshHealthAccess();
  const ownRuns = await updateOwnRuns(userId, sinceMs);
  const importedCount = canReadHealth(access) ? await importRuns(userId, sinceMs, ownRuns) : 0;
  if (canWriteHealth(access)) await exportRuns(userId, ownRuns);
  useHealthStore.setState({ lastSyncedAtMs: nowMs, hasFailed: false });
  return importedCount;
}

/** Imports and writes whatever access allows. Resolves to the number of imported runs. */
export async function syncHealth(): Promise<number> {
  const userId = getUserId();
  useHealthStore.setState({ isSyncQueued: true });
  try {
    return await enqueue(() => exchangeRuns(userId));
  } catch (error) {
    useHealthStore.setState({ hasFailed: true });
    throw error;
  }
}

/** A failure shows in `hasFailed`. */
function requestHealthSync(): void {
  // Each imported run requests a sync, and Health Connect limits the rate of reads.
  if (useHealthStore.getState().isSyncQueued) return;
  // Both health stores refuse reads in the background.
  const canSync = selectSettings(getRecords()).healthSync && useDeviceStore.getState().isForeground;
  if (canSync) syncHealth().catch(() => undefined);
}

export async function requestHealthAccess(): Promise<void> {
  useHealthStore.setState({ access: await getServices().health.requestAccess() });
  requestHealthSync();
}

export async function setHealthSyncEnabled(healthSync: boolean): Promise<void> {
  if (healthSync) await requestHealthAccess();
  await updateSettings({ healthSync });
}

/** Syncs at launch, in the foreground and when the runs change. Returns the function that stops it. */
export function startHealthSync(): () => void {
  requestHealthSync();
  const stopWatchingForeground = subscribeToForeground(requestHealthSync);
  const stopWatchingRecords = useRecordStore.subscribe(({ records }, { records: previous }) => {
    const isSwitched = selectSettings(records).healthSync !== selectSettings(previous).healthSync;
    if (isSwitched || records.run !== previous.run) requestHealthSync();
  });
  return () => {
    stopWatchingForeground();
    stopWatchingRecords();
    useHealthStore.setState(INITIAL_STATE);
  };
}
