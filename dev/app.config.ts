// Expo compiles only this file; the hook lets it import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function getDevAppConfig(): ExpoConfig {
  return {
    ...createAppConfig('../assets/images'),
    name: 'Passada Dev',
    platforms: ['ios', 'android', 'web'],
    // Route types come from the root project, which holds app/.
    experiments: { typedRoutes: false },
    web: { lang: 'pt-BR' },
  };
}
