export interface CadenceService {
  /** Asks for the motion permission where one is needed. False when cadence cannot be measured. */
  start: () => Promise<boolean>;
  stop: () => void;
  /**
   * Steps per minute over the last 10 s, or null when the runner stands or the data is missing or
   * stale. It needs no timer, so the location task can call it while the screen is locked.
   */
  getCadenceSpm: (nowMs: number) => number | null;
}
