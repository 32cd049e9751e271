import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthAccess, HealthRun } from '@/types/health';
import type { Run } from '@/types/run';

import type { HealthService } from './health';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const AUTHORIZATION_TYPES = { toRead: [WORKOUT_TYPE], toShare: [WORKOUT_TYPE] } as const;
const PAGE_SIZE = 100;
const HEALTH_APP_URL = 'x-apple-health://';

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  // A query before the first prompt crashes the library.
  const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION_TYPES);
  if (requestStatus !== AuthorizationRequestStatus.unnecessary) return 'denied';
  // HealthKit hides whether reading was refused: a refused read returns no workouts.
  const canWrite = authorizationStatusFor(WORKOUT_TYPE) === AuthorizationStatus.sharingAuthorized;
  return canWrite ? 'granted' : 'readOnly';
}

async function requestAccess(): Promise<HealthAccess> {
  if (isHealthDataAvailable()) await requestAuthorization(AUTHORIZATION_TYPES);
  return getAccess();
}

/** The library reports `duration` in seconds and `totalDistance` in metres. */
function toHealthRun(workout: WorkoutProxyTyped): HealthRun {
  return {
    startedAtMs: workout.startDate.getTime(),
    endedAtMs: workout.endDate.getTime(),
    movingTimeS: Math.round(workout.duration.quantity),
    distanceM: workout.totalDistance?.quantity ?? 0,
    isTreadmill: workout.metadata.HKIndoorWorkout === true,
  };
}

async function readRuns(sinceMs: number): Promise<HealthRun[]> {
  const ownBundleId = currentAppSource().bundleIdentifier;
  const filter = {
    workoutActivityType: WorkoutActivityType.running,
    date: { startDate: new Date(sinceMs), strictStartDate: true },
  };
  const runs: HealthRun[] = [];
  let anchor: string | undefined;
  for (;;) {
    const page = await queryWorkoutSamplesWithAnchor({ filter, anchor, limit: PAGE_SIZE });
    // Deletions count toward `limit`, so a page with no workouts may not be the last one.
    if (page.workouts.length === 0 && page.deletedSamples.length === 0) return runs;
    const externalWorkouts = page.workouts.filter(
      (workout) => workout.sourceRevision.source.bundleIdentifier !== ownBundleId,
    );
    runs.push(...externalWorkouts.map(toHealthRun));
    anchor = page.newAnchor;
  }
}

async function writeRun(run: Run): Promise<void> {
  await saveWorkoutSample(
    WorkoutActivityType.running,
    [],
    new Date(run.startedAt),
    new Date(run.endedAt),
    { distance: run.distanceM, energyBurned: run.calories },
    {
      // The library's types name these `HKSyncIdentifier` and `HKSyncVersion`, which HealthKit
      // ignores: github.com/kingstinct/react-native-healthkit/issues/38.
      HKMetadataKeySyncIdentifier: run.id,
      HKMetadataKeySyncVersion: 1,
      HKIndoorWorkout: run.isTreadmill,
    },
  );
}

export function createHealthService(): HealthService {
  return {
    provider: 'healthKit',
    getAccess,
    requestAccess,
    openSettings: async () => {
      await Linking.openURL(HEALTH_APP_URL);
    },
    readRuns,
    writeRun,
  };
}
