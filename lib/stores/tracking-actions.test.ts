import { useDevSettings } from '@/dev/settings';
import { readLatestRunSetup } from '@/lib/storage/run-log';
import { killTracker } from '@/tests/support/kill-tracker';
import { USER_ID } from '@/tests/support/records';
import { openTestAccount } from '@/tests/support/services';
import { createIntervalWorkout } from '@/tests/support/tracking';

import { openRecords } from './record-store';
import { finishRun, recoverRun, sendRunCommand, startRun } from './tracking-actions';
import {
  clearRecording,
  hasUnsavedRun,
  stopTrackingForAccount,
  useTrackingStore,
} from './tracking-store';
import { defineTrackingTask } from './tracking-task';

const COUNTDOWN_MS = 3000;
const FREE_RUN = { workout: null, isTreadmill: false };

let services;

beforeEach(async () => {
  services = await openTestAccount({ settings: { gpsQuality: 'perfect' } });
  defineTrackingTask();
});

const getLiveState = () => useTrackingStore.getState().liveRun.state;

async function runFor(durationS, options = FREE_RUN) {
  await startRun(options);
  await jest.advanceTimersByTimeAsync(COUNTDOWN_MS + durationS * 1000);
}

describe('startRun', () => {
  it('records a run whose screen was locked during the countdown', async () => {
    await startRun(FREE_RUN);
    useDevSettings.setState({ isScreenLocked: true });
    await jest.advanceTimersByTimeAsync(COUNTDOWN_MS + 36_000);
    useDevSettings.setState({ isScreenLocked: false });
    expect(getLiveState().totals).toMatchObject({
      distanceM: expect.closeTo(100, 0),
      movingTimeS: 36,
    });
  });

  it('starts one run on a double tap', async () => {
    const startUpdates = jest.spyOn(services.location, 'startUpdates');
    await Promise.all([startRun(FREE_RUN), startRun(FREE_RUN)]);
    expect(startUpdates).toHaveBeenCalledTimes(1);
  });

  it('leaves no run behind when the system refuses the updates', async () => {
    jest
      .spyOn(services.location, 'startUpdates')
      .mockRejectedValue(new Error('Not in the foreground'));
    await expect(startRun(FREE_RUN)).rejects.toThrow('Not in the foreground');
    expect(hasUnsavedRun()).toBe(false);
  });

  it('records a run that starts and ends on a full disk', async () => {
    useDevSettings.setState({ isStorageFull: true });
    await runFor(36);
    await finishRun();
    expect(useTrackingStore.getState().recording.distanceM).toBeCloseTo(100, 0);
  });

  it('leaves the motion sensors off for a free runner', async () => {
    const startCadence = jest.spyOn(services.cadence, 'start');
    await startRun(FREE_RUN);
    expect(startCadence).not.toHaveBeenCalled();
  });
});

it('skips one step on a double tap', async () => {
  await runFor(5, { workout: createIntervalWorkout(), isTreadmill: false });
  await Promise.all([sendRunCommand('skipStep'), sendRunCommand('skipStep')]);
  expect(getLiveState().guidance.results).toHaveLength(1);
});

it('keeps the order of a pause and a resume in the same millisecond', async () => {
  await runFor(5);
  await Promise.all([sendRunCommand('pause'), sendRunCommand('resume')]);
  expect(getLiveState().status).toBe('running');
});

describe('recoverRun', () => {
  it('restores the time of a treadmill run', async () => {
    await runFor(40, { workout: null, isTreadmill: true });
    killTracker();
    await jest.advanceTimersByTimeAsync(600_000);
    await recoverRun();
    expect(getLiveState().totals.movingTimeS).toBe(40);
  });

  it('restores a finished run that was not saved', async () => {
    await runFor(20);
    await finishRun();
    const { recording } = useTrackingStore.getState();
    killTracker();
    await recoverRun();
    expect(useTrackingStore.getState().recording).toEqual(recording);
  });

  it("does not offer another account's run", async () => {
    await runFor(20);
    await stopTrackingForAccount();
    await openRecords('runner-2');
    await recoverRun();
    expect(hasUnsavedRun()).toBe(false);
  });

  it("does not open another account's run for a late location callback", async () => {
    const defineTask = jest.spyOn(services.location, 'defineTask');
    defineTrackingTask();
    await runFor(20);
    killTracker();
    await openRecords('runner-2');
    await recoverRun();
    await defineTask.mock.lastCall[0]([]);
    expect(hasUnsavedRun()).toBe(false);
  });

  it('offers the run again when its owner signs back in', async () => {
    await runFor(20);
    await stopTrackingForAccount();
    await recoverRun();
    expect(getLiveState().status).toBe('interrupted');
  });
});

it('deletes the log when the recording is cleared', async () => {
  await runFor(5);
  await finishRun();
  await clearRecording();
  expect(await readLatestRunSetup(USER_ID)).toBeNull();
});
