import { defineTask } from 'expo-task-manager';
import fc from 'fast-check';

import { GPS_NOISE_MODELS } from '@/dev/gps-noise';
import { useDevSettings } from '@/dev/settings';
import { COURSES, createSyntheticTrack } from '@/dev/synthetic-track';
import { createFreeRunSetup } from '@/dev/track-replay';
import { createRecording } from '@/lib/domain/tracking/recording';
import { createLocationService } from '@/lib/services/location.real';
import { getServices } from '@/lib/services/services';
import { appendRunLogEntries, deleteRunLogs, readRunLogEntries } from '@/lib/storage/run-log';
import { DEFAULT_NOW } from '@/tests/support/constants';
import { killTracker } from '@/tests/support/kill-tracker';
import { USER_ID } from '@/tests/support/records';
import { setUpServices } from '@/tests/support/services';
import { createRunWalkWorkout } from '@/tests/support/tracking';

import { useDeviceStore } from './device-store';
import { finishRun, sendRunCommand } from './tracking-actions';
import { useTrackingStore } from './tracking-store';
import { defineTrackingTask } from './tracking-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// Every test here runs the callback that the real service registers, on a locked phone with no
// account and no React tree. The fake timers never fire: only the system time moves.

const START_MS = Date.parse(DEFAULT_NOW);

const createTrack = (durationS, speedMps, options) =>
  createSyntheticTrack({ legs: [{ durationS, speedMps }], startMs: START_MS, ...options });

const getState = () => useTrackingStore.getState().session.timeline.state;

beforeEach(() => {
  const location = { ...createLocationService(), stopUpdates: jest.fn(async () => undefined) };
  setUpServices({ settings: { isScreenLocked: true }, services: { location } });
  useDeviceStore.setState({ isForeground: false });
  defineTrackingTask();
});

function writeStartRow(overrides) {
  return appendRunLogEntries(
    { ...createFreeRunSetup(START_MS), userId: USER_ID, ...overrides },
    [],
  );
}

function deliverBatch(fixes) {
  const locations = fixes.map((fix) => ({
    timestamp: fix.timestampMs,
    coords: {
      latitude: fix.lat,
      longitude: fix.lng,
      accuracy: fix.accuracyM,
      altitude: null,
      speed: fix.speedMps,
    },
  }));
  return defineTask.mock.lastCall[1]({ data: { locations }, error: null });
}

async function deliverEach(fixes) {
  for (const fix of fixes) {
    jest.setSystemTime(fix.timestampMs);
    await deliverBatch([fix]);
  }
}

async function finishAndGetRecording() {
  await finishRun();
  return useTrackingStore.getState().recording;
}

describe('cues on a locked phone', () => {
  const getSpokenTimesS = () =>
    getServices().cues.spokenCues.map((cue) => (cue.timestampMs - START_MS) / 1000);

  it('speaks once at each segment change', async () => {
    await writeStartRow({ workout: createRunWalkWorkout() });
    await deliverEach(createTrack(460, 1.8));
    expect(getSpokenTimesS()).toEqual([0, 60, 150, 210, 300, 360, 450]);
  });

  it('advances on fixes that are too inaccurate to use', async () => {
    await writeStartRow({ workout: createRunWalkWorkout() });
    await deliverEach(createTrack(70, 1.8).map((fix) => ({ ...fix, accuracyM: 80 })));
    expect(getSpokenTimesS()).toEqual([0, 60]);
  });

  it('advances on a callback that repeats an old fix', async () => {
    await writeStartRow({ workout: createRunWalkWorkout() });
    const fixes = createTrack(5, 1.8);
    await deliverEach(fixes);
    jest.setSystemTime(START_MS + 61_000);
    await deliverBatch(fixes.slice(-1));
    expect(getSpokenTimesS()).toEqual([0, 61]);
  });

  it('only vibrates when the voice is off', async () => {
    await writeStartRow({ workout: createRunWalkWorkout(), isVoiceOn: false });
    await deliverEach(createTrack(70, 1.8));
    expect(getServices().cues).toMatchObject({
      spokenCues: [],
      vibrationTimesMs: [START_MS, START_MS + 60_000],
    });
  });
});

describe('deliveries', () => {
  beforeEach(() => writeStartRow());

  it('handles overlapping callbacks with reordered and repeated batches', async () => {
    const fixes = createTrack(90, 3);
    jest.setSystemTime(START_MS + 90_000);
    await Promise.all(
      [fixes.slice(60), fixes.slice(0, 40).reverse(), fixes.slice(30, 70)].map(deliverBatch),
    );
    expect(getState().totals).toMatchObject({ distanceM: expect.closeTo(270), movingTimeS: 90 });
  });

  it('counts a batch that is minutes late in the final totals', async () => {
    const fixes = createTrack(400, 2.5, { course: COURSES.grid });
    await deliverEach([...fixes.slice(0, 20), ...fixes.slice(100)]);
    await deliverBatch(fixes.slice(20, 100));
    expect((await finishAndGetRecording()).distanceM).toBeCloseTo(1000, -1);
  });

  it('publishes nothing to the screen', async () => {
    await deliverEach(createTrack(30, 3));
    expect(useTrackingStore.getState().liveRun).toBeNull();
  });
});

it('stops the updates when there is no run', async () => {
  await deliverEach(createTrack(0, 0));
  expect(getServices().location.stopUpdates).toHaveBeenCalled();
});

describe('a kill', () => {
  it('restores the same run wherever it happens', async () => {
    const legs = [
      { durationS: 70, speedMps: 3 },
      { durationS: 30, speedMps: 0 },
      { durationS: 100, speedMps: 3.5 },
    ];
    const fixes = createSyntheticTrack({
      legs,
      course: COURSES.grid,
      noise: GPS_NOISE_MODELS.poor,
      startMs: START_MS,
    });
    const commandsBySecond = { 40: 'lap', 130: 'pause', 145: 'resume', 170: 'skipStep' };
    const recordRun = async (killSeconds) => {
      killTracker();
      await deleteRunLogs(USER_ID);
      await writeStartRow({ workout: createRunWalkWorkout() });
      for (const [second, fix] of fixes.entries()) {
        if (killSeconds.includes(second)) killTracker();
        await deliverEach([fix]);
        if (commandsBySecond[second]) await sendRunCommand(commandsBySecond[second]);
      }
      return createRecording(getState());
    };
    const expected = await recordRun([]);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(200), { minLength: 1, maxLength: 5 }),
        async (killSeconds) => {
          expect(await recordRun(killSeconds)).toEqual(expected);
        },
      ),
      { seed: 11, numRuns: 12 },
    );
  });

  it('keeps the average cadence', async () => {
    const getCadenceSpm = jest.spyOn(getServices().cadence, 'getCadenceSpm').mockReturnValue(160);
    await writeStartRow({ isCadenceOn: true });
    const fixes = createTrack(60, 3);
    await deliverEach(fixes.slice(0, 31));
    killTracker();
    getCadenceSpm.mockReturnValue(180);
    await deliverEach(fixes.slice(31));
    expect((await finishAndGetRecording()).avgCadenceSpm).toBe(170);
  });

  it('treats a fresh runtime after 3 minutes in a tunnel as signal loss', async () => {
    await writeStartRow();
    const fixes = createTrack(300, 3);
    await deliverEach(fixes.slice(0, 60));
    killTracker();
    await deliverEach(fixes.slice(240));
    expect(getState().totals.distanceM).toBeCloseTo(900);
  });

  it('ends at the last fix when the battery died and the runner finishes 2 hours later', async () => {
    await writeStartRow();
    const fixes = createTrack(720, 2000 / 720);
    await deliverEach(fixes);
    killTracker();
    await deliverEach([{ ...fixes[0], timestampMs: START_MS + 7_920_000 }]);
    expect(await finishAndGetRecording()).toMatchObject({
      distanceM: expect.closeTo(2000),
      movingTimeS: 720,
      endedAtMs: START_MS + 720_000,
    });
  });

  it('waits for the runner when a fix arrives first after a relaunch', async () => {
    await writeStartRow();
    const fixes = createTrack(60, 3);
    await deliverEach(fixes.slice(0, 30));
    killTracker();
    useDevSettings.setState({ isScreenLocked: false });
    await deliverEach(fixes.slice(59));
    expect(getState().status).toBe('interrupted');
  });
});

describe('a full disk', () => {
  const fixes = createTrack(200, 3);

  beforeEach(async () => {
    await writeStartRow();
    await deliverEach(fixes.slice(0, 50));
    useDevSettings.setState({ isStorageFull: true });
    await deliverEach(fixes.slice(50, 200));
  });

  it('finishes with the points that are only in memory', async () => {
    expect((await finishAndGetRecording()).route[0]).toHaveLength(200);
  });

  it('writes the backlog once there is space', async () => {
    useDevSettings.setState({ isStorageFull: false });
    await deliverEach(fixes.slice(200));
    const entries = await readRunLogEntries(getState().setup.runId);
    expect(entries.filter((entry) => entry.kind === 'fix')).toHaveLength(201);
  });
});
