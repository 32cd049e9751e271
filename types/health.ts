/** What this phone's health store lets the app do. */
export type HealthAccess =
  | 'granted'
  | 'readOnly'
  | 'writeOnly'
  | 'denied'
  /** Health Connect is missing or outdated, and the Play Store offers it. */
  | 'notInstalled'
  | 'unavailable';

/** A run that another app or a watch recorded in the health store. */
export interface HealthRun {
  startedAtMs: number;
  endedAtMs: number;
  /** Without pauses. */
  movingTimeS: number;
  /** 0 when the source stored no distance. */
  distanceM: number;
  isTreadmill: boolean;
}
