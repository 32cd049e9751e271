// The dev entry in a browser: a fake device, the emulators and a fake store.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { type Href, router } from 'expo-router';
import { browserLocalPersistence } from 'firebase/auth';

import { sqliteDatabase } from '@/lib/services/database.real';
import { signIn, useSessionStore } from '@/lib/stores/session-store';
import { startApp } from '@/start-app';

import { createEmulatorServices } from './emulator-services';
import { createFakeDeviceServices } from './fake-services';
import { BrowserPreview } from './panel/BrowserPreview';
import { type DevSettings, useDevSettings } from './settings';
import { DEV_SETTINGS_KEY, loadDevSettings, persistDevSettings } from './settings-storage';
import { discardStaleTestLogins } from './stale-logins';

const MIN_PREVIEW_WIDTH = 760;

/** What the browser tests drive the app with, as `window.devControls`. */
const devControls = {
  getSessionStatus: () => useSessionStore.getState().status,
  navigate: (href: Href) => router.navigate(href),
  setSettings: (settings: Partial<DevSettings>) => useDevSettings.setState(settings),
  signIn: (customToken: string) => signIn({ provider: 'email', customToken }),
};

persistDevSettings();
// The panel and the framed app are two documents, which share the switches through storage.
addEventListener('storage', ({ key }) => {
  if (key === DEV_SETTINGS_KEY) loadDevSettings();
});

// A wide window shows the preview, whose frame loads this entry again at the width of a phone.
if (innerWidth >= MIN_PREVIEW_WIDTH) {
  registerRootComponent(BrowserPreview);
} else {
  Object.assign(window, { devControls });
  discardStaleTestLogins();
  startApp({
    ...createFakeDeviceServices({ database: sqliteDatabase, keyValueStorage: AsyncStorage }),
    ...createEmulatorServices(location.hostname, browserLocalPersistence),
  });
}
