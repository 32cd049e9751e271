import '@/constants/i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { type Services, setServices } from '@/lib/services/services';
import { defineTrackingTask } from '@/lib/stores/tracking-task';

const routes = require.context('./app', true, /\.tsx?$/);

function App(): ReactElement {
  return <ExpoRoot context={routes} />;
}

export function startApp(services: Services): void {
  setServices(services);
  // An Android headless launch renders nothing, and an event for an undefined task unregisters
  // the task, so it is defined while the entry file is evaluated.
  defineTrackingTask();
  void preventAutoHideAsync();
  registerRootComponent(App);
}
