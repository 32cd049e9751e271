import * as healthKit from '@kingstinct/react-native-healthkit';

import { createRun } from '@/tests/support/records';

import { createHealthService } from './health.real';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { running: 37 },
  authorizationStatusFor: jest.fn(),
  currentAppSource: () => ({ bundleIdentifier: 'app.passada' }),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const service = createHealthService();

function createSample({ bundleIdentifier = 'com.apple.health', ...overrides } = {}) {
  return {
    startDate: new Date(1_000_000),
    endDate: new Date(2_900_000),
    duration: { unit: 's', quantity: 1800.4 },
    totalDistance: { unit: 'meters', quantity: 5012.5 },
    metadata: {},
    sourceRevision: { source: { bundleIdentifier } },
    ...overrides,
  };
}

/** The anchor is the index of the next page. */
function mockPages(...pages) {
  healthKit.queryWorkoutSamplesWithAnchor.mockImplementation(async ({ anchor = '0' }) => ({
    workouts: [],
    deletedSamples: [],
    ...pages[Number(anchor)],
    newAnchor: String(Number(anchor) + 1),
  }));
}

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
});

describe('access', () => {
  it.each([
    ['before the first prompt', 1, 0, 'denied'],
    ['when writing was refused', 2, 1, 'readOnly'],
    ['when writing was allowed', 2, 2, 'granted'],
  ])('is reported %s', async (_, requestStatus, sharingStatus, expected) => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(requestStatus);
    healthKit.authorizationStatusFor.mockReturnValue(sharingStatus);
    expect(await service.getAccess()).toBe(expected);
  });

  it('is not requested on a device without HealthKit', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);
    expect(await service.requestAccess()).toBe('unavailable');
    expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('readRuns', () => {
  it('returns metres and whole seconds', async () => {
    mockPages({ workouts: [createSample({ metadata: { HKIndoorWorkout: true } })] });
    expect(await service.readRuns(0)).toEqual([
      {
        startedAtMs: 1_000_000,
        endedAtMs: 2_900_000,
        movingTimeS: 1800,
        distanceM: 5012.5,
        isTreadmill: true,
      },
    ]);
  });

  it('asks only for runs that start from sinceMs', async () => {
    mockPages();
    await service.readRuns(5000);
    expect(healthKit.queryWorkoutSamplesWithAnchor.mock.calls[0][0].filter).toEqual({
      workoutActivityType: 37,
      date: { startDate: new Date(5000), strictStartDate: true },
    });
  });

  it('follows the anchor past a page that holds only deletions', async () => {
    const page = { workouts: [createSample()] };
    mockPages(page, { deletedSamples: [{ uuid: 'deleted' }] }, page);
    expect(await service.readRuns(0)).toHaveLength(2);
  });

  it("leaves out the app's own workouts", async () => {
    mockPages({ workouts: [createSample({ bundleIdentifier: 'app.passada' })] });
    expect(await service.readRuns(0)).toEqual([]);
  });

  it('reports a missing distance as 0', async () => {
    mockPages({ workouts: [createSample({ totalDistance: undefined })] });
    expect(await service.readRuns(0)).toMatchObject([{ distanceM: 0 }]);
  });
});

describe('writeRun', () => {
  it('saves metres and kilocalories under the run id', async () => {
    await service.writeRun(createRun());
    expect(healthKit.saveWorkoutSample).toHaveBeenCalledWith(
      37,
      [],
      new Date('2027-01-12T10:00:00Z'),
      new Date('2027-01-12T10:30:00Z'),
      { distance: 5000, energyBurned: 363 },
      { HKMetadataKeySyncIdentifier: 'run-1', HKMetadataKeySyncVersion: 1, HKIndoorWorkout: false },
    );
  });
});
