import * as Notifications from 'expo-notifications';

import { t } from '@/constants/i18n';

import type { NotificationPermission, NotificationService } from './notifications';

const CHANNEL_ID = 'reminders';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows no permission prompt until a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    replaceScheduled: async (notifications) => {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { id, fireAtMs, title, body, path } of notifications) {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { path } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAtMs,
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    subscribeToTaps: (listener) => {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        // The last response is kept until it is cleared, and the next subscriber would repeat it.
        Notifications.clearLastNotificationResponse();
        listener(path);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => {
        subscription.remove();
      };
    },
  };
}
