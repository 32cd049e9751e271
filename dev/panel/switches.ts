import type { DevSettings } from '../settings';

type SwitchName = Exclude<keyof DevSettings, 'clockOffsetMs'>;

export interface DevSwitch<Value> {
  label: string;
  values: Value[];
  /** A phone keeps its real device services, so the other switches have no effect there. */
  worksOnPhone?: boolean;
}

export const SWITCHES: { [Name in SwitchName]: DevSwitch<DevSettings[Name]> } = {
  isOffline: { label: 'Offline', values: [false, true], worksOnPhone: true },
  isStorageFull: { label: 'Storage full', values: [false, true], worksOnPhone: true },
  isScreenLocked: { label: 'Screen locked', values: [false, true] },
  gpsReplaySpeed: { label: 'GPS replay speed', values: [1, 5, 20, 60] },
  gpsQuality: { label: 'GPS quality', values: ['perfect', 'typical', 'poor', 'lost'] },
  runnerMotion: { label: 'Runner', values: ['workout', 'slow', 'walking', 'standing'] },
  cadence: { label: 'Cadence', values: ['normal', 'low', 'unavailable'] },
  locationAccess: {
    label: 'Location access',
    values: ['undetermined', 'granted', 'denied', 'approximate', 'servicesOff'],
  },
  notificationAccess: {
    label: 'Notification access',
    values: ['undetermined', 'granted', 'denied'],
  },
  healthAccess: { label: 'Health access', values: ['granted', 'partial', 'denied', 'unavailable'] },
  modelBehavior: {
    label: 'Model',
    values: ['normal', 'outage', 'slow', 'refusal', 'malformed'],
    worksOnPhone: true,
  },
  billingOutcome: {
    label: 'Purchase',
    values: ['success', 'cancelled', 'pending', 'refused', 'expired', 'slow', 'unavailable'],
    worksOnPhone: true,
  },
};

export const SWITCH_NAMES = Object.keys(SWITCHES) as SwitchName[];
