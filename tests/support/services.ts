import { act } from '@testing-library/react-native';

import { createFakeAuthService, FAKE_AUTH_USER } from '@/dev/auth.fake';
import { createFakeDeviceServices } from '@/dev/fake-services';
import { createFakeFunctionsService } from '@/dev/functions.fake';
import { createMemoryKeyValueStorage } from '@/dev/key-value-storage.fake';
import { useDevSettings } from '@/dev/settings';
import { setServices } from '@/lib/services/services';
import { startDeviceMonitoring } from '@/lib/stores/device-store';

import { DEFAULT_NOW } from './constants';
import { toRecordChanges } from './record-changes';
import { USER_ID } from './records';
import { sqlJsDatabase } from './sql-database';
import { openStoredAccount } from './stored-account';

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

/** Runs `cleanUp` after the current test. */
export function registerCleanup(cleanUp) {
  cleanups.push(cleanUp);
}

export function createTestServices(overrides = {}) {
  const storage = { database: sqlJsDatabase, keyValueStorage: createMemoryKeyValueStorage() };
  return {
    ...createFakeDeviceServices(storage),
    auth: createFakeAuthService(),
    functions: createFakeFunctionsService(),
    ...overrides,
  };
}

/** Installs the fakes and Jest's fake timers. The clock moves only when the timers do. */
export function setUpServices({ now = DEFAULT_NOW, settings = {}, services: overrides } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  useDevSettings.setState(settings);
  const services = createTestServices(overrides);
  setServices(services);
  return services;
}

/** Opens `USER_ID`'s account on a phone that has already synced `records`. */
export async function loadTestAccount({ records = {}, settings = {}, services, now } = {}) {
  const testServices = setUpServices({
    now,
    settings: { ...settings, isStorageFull: false },
    services: { auth: createFakeAuthService(FAKE_AUTH_USER), ...services },
  });
  await openStoredAccount(toRecordChanges(records, USER_ID));
  return testServices;
}

/** For testing stores without UI. Neither sync nor the account's background tasks are started. */
export async function openTestAccount(options = {}) {
  const services = await loadTestAccount(options);
  useDevSettings.setState(options.settings ?? {});
  registerCleanup(startDeviceMonitoring());
  return services;
}

export function setDevSettings(settings) {
  act(() => useDevSettings.setState(settings));
}
