import {
  Accuracy,
  ActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { t } from '@/constants/i18n';
import { colors } from '@/constants/theme';
import type { LocationFix } from '@/types/tracking';

import type { LocationAccess, LocationService } from './location';

const TASK_NAME = 'run-tracking';

// Android's default distance filter is 25 m or more, which hides stops and corners.
const SAMPLING_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function toFix({ timestamp, coords }: LocationObject): LocationFix {
  return {
    // iOS timestamps have a fractional part.
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: coords.altitude,
    speedMps: coords.speed,
  };
}

async function resolveAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  // iOS reports a denial while location is off, and Android starts updates without an error.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  // Android reports an expired one-time grant as a denial, although it would prompt again.
  if (!permission.granted) return permission.canAskAgain ? 'undetermined' : 'denied';
  const isPrecise = permission.android?.accuracy === 'fine' || permission.ios?.accuracy === 'full';
  return isPrecise ? 'granted' : 'approximate';
}

export function createLocationService(): LocationService {
  return {
    defineTask: (handleFixes) => {
      // An iOS error arrives with no locations. It is transient, and still advances the clock.
      defineTask<{ locations?: LocationObject[] } | null | undefined>(TASK_NAME, ({ data }) =>
        handleFixes(data?.locations?.map(toFix) ?? []),
      );
    },
    getAccess: async () => resolveAccess(await getForegroundPermissionsAsync()),
    requestAccess: async () => resolveAccess(await requestForegroundPermissionsAsync()),
    // iOS has no public link to the device's location switch.
    openSettings: (page) =>
      page === 'device' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    watchFixes: async (listener) => {
      const subscription = await watchPositionAsync(SAMPLING_OPTIONS, (location) => {
        listener(toFix(location));
      });
      return () => {
        subscription.remove();
      };
    },
    startUpdates: () =>
      startLocationUpdatesAsync(TASK_NAME, {
        ...SAMPLING_OPTIONS,
        activityType: ActivityType.Fitness,
        // The native default is true, although the documented one is false.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // With a foreground service, Android needs no background location permission.
        foregroundService: {
          notificationTitle: t('liveRun.notification.title'),
          notificationBody: t('liveRun.notification.body'),
          notificationColor: colors.accent,
          killServiceOnDestroy: false,
        },
      }),
    stopUpdates: async () => {
      // Stopping a task that is not registered throws.
      if (await hasStartedLocationUpdatesAsync(TASK_NAME))
        await stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
