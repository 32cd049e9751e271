import { create } from 'zustand';

/** The switches of the dev panel. The fakes read them; tests set them. */
export interface DevSettings {
  /** Added to the system time by the dev clock, in the app and in the back end. */
  clockOffsetMs: number;
  isOffline: boolean;
  isScreenLocked: boolean;
  isStorageFull: boolean;
  locationAccess: 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';
  /** Seconds of running per real second. The replay advances the dev clock to match. */
  gpsReplaySpeed: number;
  gpsQuality: 'perfect' | 'typical' | 'poor' | 'lost';
  /** `workout` follows the pace of the current segment. */
  runnerMotion: 'workout' | 'slow' | 'walking' | 'standing';
  cadence: 'normal' | 'low' | 'unavailable';
  modelBehavior: 'normal' | 'outage' | 'slow' | 'refusal' | 'malformed';
  billingOutcome:
    'success' | 'slow' | 'cancelled' | 'pending' | 'refused' | 'expired' | 'unavailable';
  notificationAccess: 'granted' | 'undetermined' | 'denied';
  healthAccess: 'granted' | 'partial' | 'denied' | 'unavailable';
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  clockOffsetMs: 0,
  isOffline: false,
  isScreenLocked: false,
  isStorageFull: false,
  locationAccess: 'undetermined',
  gpsReplaySpeed: 1,
  gpsQuality: 'typical',
  runnerMotion: 'workout',
  cadence: 'normal',
  modelBehavior: 'normal',
  billingOutcome: 'success',
  notificationAccess: 'undetermined',
  healthAccess: 'granted',
};

export const useDevSettings = create<DevSettings>(() => DEFAULT_DEV_SETTINGS);
