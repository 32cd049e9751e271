import { Linking, NativeModules } from 'react-native';

import { createRun } from '@/tests/support/records';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.passada' } } }));

// Only the native module is replaced, so the library's own argument checks run.
const native = {
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
};
NativeModules.HealthConnect = native;
const service = jest.requireActual('./health.real').createHealthService();

const READ_GRANTS = ['ExerciseSession', 'Distance'].map((recordType) => ({
  accessType: 'read',
  recordType,
}));
const WRITE_GRANTS = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned'].map((recordType) => ({
  accessType: 'write',
  recordType,
}));

function createSession(overrides = {}) {
  return {
    startTime: '2027-01-12T10:00:00Z',
    endTime: '2027-01-12T10:32:00Z',
    exerciseType: 56,
    metadata: { dataOrigin: 'com.example.watch' },
    ...overrides,
  };
}

/** The token is the index of the next page; the last page has an empty one. */
function mockPages(...pages) {
  native.readRecords.mockImplementation(async (_, { pageToken = '0' }) => {
    const index = Number(pageToken);
    return { records: pages[index], pageToken: index + 1 < pages.length ? String(index + 1) : '' };
  });
}

function mockTotals({ activeTimeS }) {
  native.aggregateRecord.mockImplementation(async ({ recordType }) =>
    recordType === 'Distance'
      ? { DISTANCE: { inMeters: 5012.5, inKilometers: 5.0125, inMiles: 3.1146 } }
      : { EXERCISE_DURATION_TOTAL: { inSeconds: activeTimeS } },
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  native.getSdkStatus.mockResolvedValue(3);
  mockTotals({ activeTimeS: 1800 });
});

describe('access', () => {
  it.each([
    ['granted', [...READ_GRANTS, ...WRITE_GRANTS]],
    ['readOnly', READ_GRANTS],
    ['writeOnly', [READ_GRANTS[0], ...WRITE_GRANTS]],
    ['denied', []],
  ])('is %s for the matching grants', async (expected, grants) => {
    native.getGrantedPermissions.mockResolvedValue(grants);
    expect(await service.getAccess()).toBe(expected);
  });

  it.each([
    ['unavailable', 1],
    ['notInstalled', 2],
  ])('is %s, with no prompt, at SDK status %d', async (expected, status) => {
    native.getSdkStatus.mockResolvedValue(status);
    expect(await service.requestAccess()).toBe(expected);
    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  it('leads to the Play Store when Health Connect is not installed', async () => {
    native.getSdkStatus.mockResolvedValue(2);
    await service.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('readRuns', () => {
  it('returns metres and active seconds', async () => {
    mockPages([createSession({ exerciseType: 57 })]);
    expect(await service.readRuns(0)).toEqual([
      {
        startedAtMs: 1_799_748_000_000,
        endedAtMs: 1_799_749_920_000,
        movingTimeS: 1800,
        distanceM: 5012.5,
        isTreadmill: true,
      },
    ]);
  });

  it("aggregates only the distance that the session's app recorded", async () => {
    mockPages([createSession()]);
    await service.readRuns(0);
    expect(native.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Distance',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-12T10:00:00Z',
        endTime: '2027-01-12T10:32:00Z',
      },
      dataOriginFilter: ['com.example.watch'],
    });
  });

  it('uses the elapsed time when the active time is missing', async () => {
    mockPages([createSession()]);
    mockTotals({ activeTimeS: 0 });
    expect(await service.readRuns(0)).toMatchObject([{ movingTimeS: 1920 }]);
  });

  it('follows the page token until it is empty', async () => {
    mockPages([createSession()], [], [createSession()]);
    expect(await service.readRuns(0)).toHaveLength(2);
  });

  it.each([
    ["the app's own sessions", { metadata: { dataOrigin: 'app.passada' } }],
    ['other sports', { exerciseType: 8 }],
  ])('leaves out %s', async (_, overrides) => {
    mockPages([createSession(overrides)]);
    expect(await service.readRuns(0)).toEqual([]);
  });
});

describe('writeRun', () => {
  it('inserts the session, metres and kilocalories separately, under the run id', async () => {
    await service.writeRun(createRun());
    const metadata = { clientRecordId: 'run-1' };
    expect(native.insertRecords.mock.calls.map(([records]) => records)).toMatchObject([
      [{ recordType: 'ExerciseSession', exerciseType: 56, metadata }],
      [{ recordType: 'Distance', distance: { value: 5000, unit: 'meters' }, metadata }],
      [
        {
          recordType: 'ActiveCaloriesBurned',
          energy: { value: 363, unit: 'kilocalories' },
          metadata,
        },
      ],
    ]);
  });
});
