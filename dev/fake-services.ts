import type { Services } from '@/lib/services/services';

import { createFakeBilling } from './billing.fake';
import { createFakeCadenceService } from './cadence.fake';
import { devClock } from './clock.fake';
import { createFakeConnectivityService } from './connectivity.fake';
import { createFakeCueService } from './cues.fake';
import { FakeDateTimePicker } from './date-time-picker.fake';
import { createFakeFileSharingService } from './file-sharing.fake';
import { createFakeHealthService } from './health.fake';
import { createFakeLifecycleService } from './lifecycle.fake';
import { createFakeLocationService } from './location.fake';
import { createFakeNotificationService } from './notifications.fake';
import { createFakeSocialSignInService } from './social-sign-in.fake';
import { createFillableDatabase, createFillableKeyValueStorage } from './storage-full.fake';

type Storage = Pick<Services, 'database' | 'keyValueStorage'>;

/** A fake phone around real storage, for the browser and for Jest. */
export function createFakeDeviceServices(storage: Storage): Omit<Services, 'auth' | 'functions'> {
  return {
    billing: createFakeBilling(),
    cadence: createFakeCadenceService(),
    clock: devClock,
    connectivity: createFakeConnectivityService(),
    cues: createFakeCueService(),
    database: createFillableDatabase(storage.database),
    fileSharing: createFakeFileSharingService(),
    health: createFakeHealthService(),
    keyValueStorage: createFillableKeyValueStorage(storage.keyValueStorage),
    lifecycle: createFakeLifecycleService(),
    location: createFakeLocationService(),
    notifications: createFakeNotificationService(),
    socialSignIn: createFakeSocialSignInService(),
    DateTimePicker: FakeDateTimePicker,
    RouteMap: null,
  };
}
