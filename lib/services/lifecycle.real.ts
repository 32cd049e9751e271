import { AppState } from 'react-native';

import type { LifecycleService } from './lifecycle';

export const appStateLifecycle: LifecycleService = {
  subscribe: (listener) => {
    // iOS reports `inactive` behind a system prompt, while the app is still on screen.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state !== 'background');
    });
    return () => {
      subscription.remove();
    };
  },
};
