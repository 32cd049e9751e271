// The dev entry on a phone: the real device, the emulators and a fake store.
import 'expo-sqlite/localStorage/install';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';

import { createDeviceServices } from '@/device-services';
import { startApp } from '@/start-app';

import { createFakeBilling } from './billing.fake';
import { devClock } from './clock.fake';
import { createFakeConnectivityService } from './connectivity.fake';
import { createEmulatorServices } from './emulator-services';
import { PhonePanelHost } from './panel/PhonePanelHost';
import { persistDevSettings } from './settings-storage';
import { createFakeSocialSignInService } from './social-sign-in.fake';
import { LOOPBACK_HOST } from './stack/stacks';
import { discardStaleTestLogins } from './stale-logins';
import { createFillableDatabase, createFillableKeyValueStorage } from './storage-full.fake';

// The emulators run on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const device = createDeviceServices();

persistDevSettings();
discardStaleTestLogins();
AppRegistry.setWrapperComponentProvider(() => PhonePanelHost);
startApp({
  ...device,
  ...createEmulatorServices(host, getReactNativePersistence(AsyncStorage)),
  billing: createFakeBilling(),
  clock: devClock,
  connectivity: createFakeConnectivityService(device.connectivity),
  database: createFillableDatabase(device.database),
  keyValueStorage: createFillableKeyValueStorage(device.keyValueStorage),
  socialSignIn: createFakeSocialSignInService(),
});
