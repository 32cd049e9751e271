import type { Clock } from './clock';

export const systemClock: Clock = { getNowMs: () => Date.now() };
