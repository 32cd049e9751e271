import * as Notifications from 'expo-notifications';

import { createNotificationService } from './notifications.real';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'workout-1', fireAtMs: 5000, title: 'Tiros', body: 'Hoje', path: '/plan' };
const RESPONSE = { notification: { request: { content: { data: { path: '/plan' } } } } };

function expectCallOrder(first, second) {
  expect(first.mock.invocationCallOrder[0]).toBeLessThan(second.mock.invocationCallOrder[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expected, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await createNotificationService().getPermission()).toBe(expected);
});

it('creates the channel before it asks for permission', async () => {
  await createNotificationService().requestPermission();
  expectCallOrder(Notifications.setNotificationChannelAsync, Notifications.requestPermissionsAsync);
});

it('schedules a date trigger on the channel', async () => {
  await createNotificationService().replaceScheduled([REMINDER]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'workout-1',
    content: { title: 'Tiros', body: 'Hoje', sound: true, data: { path: '/plan' } },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

it('cancels the previous schedule first', async () => {
  await createNotificationService().replaceScheduled([REMINDER]);
  expectCallOrder(
    Notifications.cancelAllScheduledNotificationsAsync,
    Notifications.scheduleNotificationAsync,
  );
});

it('reports the tap that launched the app only to the first subscriber', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const service = createNotificationService();
  const listener = jest.fn();
  service.subscribeToTaps(listener)();
  service.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/plan']]);
});

it('reports a tap while the app is open', () => {
  const listener = jest.fn();
  createNotificationService().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);
  expect(listener).toHaveBeenCalledWith('/plan');
});
