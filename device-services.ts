import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createCadenceService } from '@/lib/services/cadence.real';
import { systemClock } from '@/lib/services/clock.real';
import { createConnectivityService } from '@/lib/services/connectivity.real';
import { createCueService } from '@/lib/services/cues.real';
import { sqliteDatabase } from '@/lib/services/database.real';
import { SystemDateTimePicker } from '@/lib/services/date-time-picker.real';
import { createFileSharingService } from '@/lib/services/file-sharing.real';
import { createHealthService } from '@/lib/services/health.real';
import { appStateLifecycle } from '@/lib/services/lifecycle.real';
import { createLocationService } from '@/lib/services/location.real';
import { createNotificationService } from '@/lib/services/notifications.real';
import { NativeRouteMap } from '@/lib/services/route-map.real';
import type { Services } from '@/lib/services/services';

type DeviceServices = Omit<Services, 'auth' | 'billing' | 'functions' | 'socialSignIn'>;

/** The services that need only the phone. Both phone entries, production and dev, use them. */
export function createDeviceServices(): DeviceServices {
  // Android's map crashes without a Google Maps key. Apple Maps needs none.
  const hasMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY);
  return {
    cadence: createCadenceService(),
    clock: systemClock,
    connectivity: createConnectivityService(),
    cues: createCueService(),
    database: sqliteDatabase,
    fileSharing: createFileSharingService(),
    health: createHealthService(),
    keyValueStorage: AsyncStorage,
    lifecycle: appStateLifecycle,
    location: createLocationService(),
    notifications: createNotificationService(),
    DateTimePicker: SystemDateTimePicker,
    RouteMap: hasMap ? NativeRouteMap : null,
  };
}
