import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createLocationService } from './location.real';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/src/Location.types'),
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  ActivityType: jest.requireActual('expo-location/src/Location.types').LocationActivityType,
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const PRECISE = { ios: { ios: { accuracy: 'full' } }, android: { android: { accuracy: 'fine' } } };
const APPROXIMATE = {
  ios: { ios: { accuracy: 'reduced' } },
  android: { android: { accuracy: 'coarse' } },
};
const GRANTED = { status: 'granted', granted: true };

const service = createLocationService();

beforeEach(() => jest.resetAllMocks());

async function deliverTaskEvent(body) {
  const handleFixes = jest.fn();
  service.defineTask(handleFixes);
  await defineTask.mock.calls[0][1](body);
  return handleFixes.mock.calls[0][0];
}

it.each([
  ['granted', { ...GRANTED, ...PRECISE[Platform.OS] }, true],
  ['approximate', { ...GRANTED, ...APPROXIMATE[Platform.OS] }, true],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }, true],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }, true],
  ['servicesOff', { ...GRANTED, ...PRECISE[Platform.OS] }, false],
])('reports access as %s', async (access, permission, areServicesOn) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesOn);
  expect(await service.getAccess()).toBe(access);
});

it('offers the prompt again when a one-time grant has expired', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  expect(await service.getAccess()).toBe('undetermined');
});

it('starts undeferred 1 Hz updates that never pause, with a foreground service', async () => {
  await service.startUpdates();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('run-tracking', {
    accuracy: 6,
    activityType: 3,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Corrida em andamento',
      notificationBody: 'O Passada está gravando o seu percurso.',
      notificationColor: '#FFD700',
      killServiceOnDestroy: false,
    },
  });
});

it.each([
  [true, 1],
  [false, 0],
])('with a registered task %p, stops it %i times', async (isRegistered, callCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
  await service.stopUpdates();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

it('converts a location to a fix with a whole timestamp', async () => {
  const coords = { latitude: -23.5, longitude: -46.6, accuracy: 4, altitude: 760, speed: -1 };
  expect(await deliverTaskEvent({ data: { locations: [{ timestamp: 1000.6, coords }] } })).toEqual([
    { timestampMs: 1001, lat: -23.5, lng: -46.6, accuracyM: 4, altitudeM: 760, speedMps: -1 },
  ]);
});

it('delivers an error as an empty batch', async () => {
  expect(
    await deliverTaskEvent({ data: null, error: { code: 0, message: 'kCLErrorDomain' } }),
  ).toEqual([]);
});
