import { createCoachRecords, createSettings } from '@/tests/support/coach-records';
import { createRun, USER_ID } from '@/tests/support/records';
import { openTestAccount, registerCleanup } from '@/tests/support/services';
import { syncPullContract } from '@/types/functions/sync';

import { startHealthSync, syncHealth, useHealthStore } from './health-sync';
import { closeRecords, deleteRecord, getRecords, openRecords, saveRecord } from './record-store';
import { useTrackingStore } from './tracking-store';

/** The same half hour as `createRun()`. */
const WATCH_RUN = {
  startedAtMs: Date.parse('2027-01-12T10:00:00Z'),
  endedAtMs: Date.parse('2027-01-12T10:30:00Z'),
  movingTimeS: 1750,
  distanceM: 5000,
  isTreadmill: false,
};
const WATCH_RUN_ID = 'health-1799748000';

async function openAccount({ run = [], externalRuns = [], healthSync = true, healthAccess } = {}) {
  const services = await openTestAccount({
    records: createCoachRecords({ run, settings: createSettings({ healthSync }) }),
    settings: { healthAccess: healthAccess ?? 'granted' },
    now: '2027-01-12T15:00:00Z',
  });
  services.health.externalRuns = externalRuns;
  return services;
}

const listRunIds = () => [...getRecords().run.keys()];

describe('import', () => {
  it("stores an outside run as a health run, linked to that day's workout", async () => {
    await openAccount({ externalRuns: [WATCH_RUN] });
    await syncHealth();
    expect(getRecords().run.get(WATCH_RUN_ID)).toMatchObject({
      source: 'health',
      workoutId: 'intervals',
      avgPaceSecPerKm: 350,
      calories: 363,
    });
  });

  it('stores one run when it imports twice', async () => {
    await openAccount({ externalRuns: [WATCH_RUN] });
    expect([await syncHealth(), await syncHealth()]).toEqual([1, 0]);
  });

  it('does not bring back a deleted import after a restart', async () => {
    await openAccount({ externalRuns: [WATCH_RUN] });
    await syncHealth();
    await deleteRecord('run', WATCH_RUN_ID);
    await closeRecords();
    await openRecords(USER_ID);
    await syncHealth();
    expect(listRunIds()).toEqual([]);
  });

  it('does not import a run that another phone deleted', async () => {
    const { functions } = await openAccount({ externalRuns: [WATCH_RUN] });
    const tombstone = { collection: 'run', id: WATCH_RUN_ID, data: null, cursor: 99 };
    functions.setHandler(syncPullContract, ({ epoch }) => ({
      epoch,
      cursor: 99,
      records: [{ ...tombstone, formatVersion: 1, editedAtMs: Date.now() }],
      hasMore: false,
    }));
    expect(await syncHealth()).toBe(0);
  });

  it('keeps one run when the store returns the run that was written to it', async () => {
    await openAccount({ run: createRun(), externalRuns: [WATCH_RUN] });
    await syncHealth();
    await syncHealth();
    expect(listRunIds()).toEqual(['run-1']);
  });

  it("does not replace a deleted run with the store's copy", async () => {
    await openAccount({ run: createRun(), externalRuns: [WATCH_RUN] });
    await syncHealth();
    await deleteRecord('run', 'run-1');
    await syncHealth();
    expect(listRunIds()).toEqual([]);
  });

  it('waits while a finished run is not saved yet', async () => {
    await openAccount({ externalRuns: [WATCH_RUN] });
    useTrackingStore.setState({ recording: { runId: 'run-1' } });
    expect(await syncHealth()).toBe(0);
  });

  it('reads the health store twice, however many runs it imports', async () => {
    const externalRuns = [1, 2, 3, 4, 5].map((dayCount) => ({
      ...WATCH_RUN,
      startedAtMs: WATCH_RUN.startedAtMs - dayCount * 86_400_000,
      endedAtMs: WATCH_RUN.endedAtMs - dayCount * 86_400_000,
    }));
    const { health } = await openAccount({ externalRuns });
    jest.spyOn(health, 'readRuns');
    registerCleanup(startHealthSync());
    await jest.advanceTimersByTimeAsync(0);
    expect(health.readRuns).toHaveBeenCalledTimes(2);
  });

  it('reads nothing without read access', async () => {
    await openAccount({ externalRuns: [WATCH_RUN], healthAccess: 'partial' });
    expect(await syncHealth()).toBe(0);
  });
});

describe('export', () => {
  it('writes a run as soon as it is saved', async () => {
    const { health } = await openAccount();
    registerCleanup(startHealthSync());
    await saveRecord('run', 'run-1', createRun());
    await jest.advanceTimersByTimeAsync(0);
    expect(health.writtenRuns).toMatchObject([{ id: 'run-1' }]);
  });

  it('writes a run once', async () => {
    const { health } = await openAccount({ run: createRun() });
    await syncHealth();
    await syncHealth();
    expect(health.writtenRuns).toHaveLength(1);
  });

  it.each([
    ['an imported run', { run: createRun({ source: 'health' }) }],
    ['a run while the sync is off', { run: createRun(), healthSync: false }],
    ['a run without write access', { run: createRun(), healthAccess: 'denied' }],
  ])('does not write %s', async (_, options) => {
    const { health } = await openAccount(options);
    await syncHealth();
    expect(health.writtenRuns).toEqual([]);
  });

  it('reports a failed write', async () => {
    const { health } = await openAccount({ run: createRun() });
    jest.spyOn(health, 'writeRun').mockRejectedValueOnce(new Error('Rate limited.'));
    await expect(syncHealth()).rejects.toThrow('Rate limited.');
    expect(useHealthStore.getState().hasFailed).toBe(true);
  });

  it('repeats a failed write at the next sync', async () => {
    const { health } = await openAccount({ run: createRun() });
    jest.spyOn(health, 'writeRun').mockRejectedValueOnce(new Error('Rate limited.'));
    await syncHealth().catch(() => undefined);
    await syncHealth();
    expect(health.writtenRuns).toHaveLength(1);
  });
});
