import type { LifecycleService } from '@/lib/services/lifecycle';

import { useDevSettings } from './settings';

const MIN_CLOCK_JUMP_MS = 60_000;

/** The app rereads the clock on each lifecycle event, so a jump of the dev clock emits one too. */
export function createFakeLifecycleService(): LifecycleService {
  return {
    subscribe: (listener) => {
      listener(!useDevSettings.getState().isScreenLocked);
      return useDevSettings.subscribe((settings, previous) => {
        const hasClockJumped =
          Math.abs(settings.clockOffsetMs - previous.clockOffsetMs) >= MIN_CLOCK_JUMP_MS;
        if (hasClockJumped || settings.isScreenLocked !== previous.isScreenLocked) {
          listener(!settings.isScreenLocked);
        }
      });
    },
  };
}
