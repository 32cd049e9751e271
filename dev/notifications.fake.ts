import type { LocalNotification, NotificationService } from '@/lib/services/notifications';

import { useDevSettings } from './settings';

export interface FakeNotificationService extends NotificationService {
  getScheduled: () => readonly LocalNotification[];
  tapNotification: (notification: LocalNotification) => void;
}

/** Keeps the schedule in memory and shows nothing. Its prompt is always accepted. */
export function createFakeNotificationService(): FakeNotificationService {
  const tapListeners = new Set<(path: string) => void>();
  let scheduled: readonly LocalNotification[] = [];
  return {
    getPermission: () => Promise.resolve(useDevSettings.getState().notificationAccess),
    requestPermission: () => {
      if (useDevSettings.getState().notificationAccess === 'undetermined') {
        useDevSettings.setState({ notificationAccess: 'granted' });
      }
      return Promise.resolve(useDevSettings.getState().notificationAccess);
    },
    replaceScheduled: (notifications) => {
      scheduled = notifications;
      return Promise.resolve();
    },
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    getScheduled: () => scheduled,
    tapNotification: ({ path }) => {
      for (const listener of tapListeners) listener(path);
    },
  };
}
