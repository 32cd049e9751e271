import type { LocationFix } from '@/types/tracking';

/** `undetermined` means that the system can still show its prompt. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

export interface LocationService {
  /**
   * Registers the handler of background updates. Batches can be empty, late, repeated or out of
   * order, and a call can begin before the previous one has settled.
   */
  defineTask: (handleFixes: (fixes: LocationFix[]) => Promise<void>) => void;
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt, where the system still allows one. */
  requestAccess: () => Promise<LocationAccess>;
  /** Opens this app's page in the system settings, or the device's location switch. */
  openSettings: (page: 'app' | 'device') => Promise<void>;
  /** Foreground fixes, which warm the receiver up before a run. Resolves to the unsubscriber. */
  watchFixes: (listener: (fix: LocationFix) => void) => Promise<() => void>;
  /** Android rejects this call unless the app is in the foreground. */
  startUpdates: () => Promise<void>;
  stopUpdates: () => Promise<void>;
}
