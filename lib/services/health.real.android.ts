import Constants from 'expo-constants';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  readRecords,
  RecordingMethod,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { toInstant } from '@/lib/domain/calendar';
import type { HealthAccess, HealthRun } from '@/types/health';
import type { Run } from '@/types/run';

import type { HealthService } from './health';

type Session = RecordResult<'ExerciseSession'>;

const READ_PERMISSIONS: Permission[] = [
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'Distance' },
];
const WRITE_PERMISSIONS: Permission[] = [
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'Distance' },
  { accessType: 'write', recordType: 'ActiveCaloriesBurned' },
];
const RUNNING_TYPES: number[] = [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL];
const INSTALLATION_URL = 'market://details?id=com.google.android.apps.healthdata';

async function getAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'notInstalled';
  await initialize();
  const grants = await getGrantedPermissions();
  const isGranted = ({ accessType, recordType }: Permission): boolean =>
    grants.some((grant) => grant.accessType === accessType && grant.recordType === recordType);
  const canWrite = WRITE_PERMISSIONS.every(isGranted);
  if (READ_PERMISSIONS.every(isGranted)) return canWrite ? 'granted' : 'readOnly';
  return canWrite ? 'writeOnly' : 'denied';
}

async function requestAccess(): Promise<HealthAccess> {
  const access = await getAccess();
  if (access === 'unavailable' || access === 'notInstalled') return access;
  await requestPermission([...READ_PERMISSIONS, ...WRITE_PERMISSIONS]);
  return getAccess();
}

async function openSettings(): Promise<void> {
  if ((await getAccess()) === 'notInstalled') await Linking.openURL(INSTALLATION_URL);
  else openHealthConnectSettings();
}

async function readSessions(sinceMs: number): Promise<Session[]> {
  const sessions: Session[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: toInstant(sinceMs) },
      pageToken,
    });
    sessions.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return sessions;
}

/** A session holds neither its distance nor its active time; both are aggregated from its app. */
async function toHealthRun({
  startTime,
  endTime,
  exerciseType,
  metadata,
}: Session): Promise<HealthRun> {
  const filters = {
    timeRangeFilter: { operator: 'between', startTime, endTime } as const,
    dataOriginFilter: metadata?.dataOrigin ? [metadata.dataOrigin] : [],
  };
  const distance = await aggregateRecord({ recordType: 'Distance', ...filters });
  const duration = await aggregateRecord({ recordType: 'ExerciseSession', ...filters });
  const startedAtMs = Date.parse(startTime);
  const endedAtMs = Date.parse(endTime);
  // The library reports a missing total as 0.
  const activeTimeS = duration.EXERCISE_DURATION_TOTAL.inSeconds;
  return {
    startedAtMs,
    endedAtMs,
    movingTimeS: activeTimeS > 0 ? activeTimeS : Math.round((endedAtMs - startedAtMs) / 1000),
    distanceM: distance.DISTANCE.inMeters,
    isTreadmill: exerciseType === ExerciseType.RUNNING_TREADMILL,
  };
}

async function readRuns(sinceMs: number): Promise<HealthRun[]> {
  const ownPackageName = Constants.expoConfig?.android?.package;
  const sessions = (await readSessions(sinceMs)).filter(
    ({ exerciseType, metadata }) =>
      RUNNING_TYPES.includes(exerciseType) && metadata?.dataOrigin !== ownPackageName,
  );
  return Promise.all(sessions.map(toHealthRun));
}

async function writeRun(run: Run): Promise<void> {
  const recordingMethod =
    run.source === 'manual'
      ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
      : RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED;
  const interval = {
    startTime: run.startedAt,
    endTime: run.endedAt,
    metadata: { clientRecordId: run.id, recordingMethod },
  };
  const exerciseType = run.isTreadmill ? ExerciseType.RUNNING_TREADMILL : ExerciseType.RUNNING;
  // `insertRecords` takes one record type per call.
  await insertRecords([{ ...interval, recordType: 'ExerciseSession', exerciseType }]);
  await insertRecords([
    { ...interval, recordType: 'Distance', distance: { value: run.distanceM, unit: 'meters' } },
  ]);
  await insertRecords([
    {
      ...interval,
      recordType: 'ActiveCaloriesBurned',
      energy: { value: run.calories, unit: 'kilocalories' },
    },
  ]);
}

export function createHealthService(): HealthService {
  return { provider: 'healthConnect', getAccess, requestAccess, openSettings, readRuns, writeRun };
}
