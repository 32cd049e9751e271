/** `denied` means that the system will not ask again; only its settings can change that. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt while the permission is undetermined. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Makes `notifications` the only scheduled ones. */
  replaceScheduled: (notifications: readonly LocalNotification[]) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
}
