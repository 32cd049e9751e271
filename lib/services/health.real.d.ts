import type { HealthService } from './health';

/** Metro resolves this module to `health.real.ios.ts` or `health.real.android.ts`. */
export function createHealthService(): HealthService;
