import type { Clock } from '@/lib/services/clock';

import { useDevSettings } from './settings';

export const devClock: Clock = {
  getNowMs: () => Date.now() + useDevSettings.getState().clockOffsetMs,
};
