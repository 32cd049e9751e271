export interface LifecycleService {
  /**
   * Calls `listener` with the current value and on every change. A locked screen is not the
   * foreground. Returns the unsubscriber.
   */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}
