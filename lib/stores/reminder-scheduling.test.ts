import { createCoachRecords } from '@/tests/support/coach-records';
import { createRun, createWorkout } from '@/tests/support/records';
import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';

import { getRecords, saveChanges, saveRecord } from './record-store';
import { startReminderScheduling } from './reminder-scheduling';
import { useSessionStore } from './session-store';
import { updateSettings } from './settings-actions';
import { applyWorkoutChange } from './workout-actions';

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

let notifications;
let stopScheduling;

async function startScheduling(notificationAccess = 'granted') {
  ({ notifications } = await openTestAccount({
    records: createCoachRecords(),
    settings: { notificationAccess },
    now: '2027-01-12T08:00:00Z',
  }));
  useSessionStore.setState({ status: 'signedIn' });
  stopScheduling = startReminderScheduling();
  registerCleanup(stopScheduling);
  await flushTasks();
}

async function listScheduledIds() {
  await flushTasks();
  return notifications.getScheduled().map(({ id }) => id);
}

async function getFireTime(notificationId) {
  await flushTasks();
  const { fireAtMs } = notifications.getScheduled().find(({ id }) => id === notificationId);
  return new Date(fireAtMs).toISOString();
}

it('names the workout and links to it', async () => {
  await startScheduling();
  expect(notifications.getScheduled()[0]).toEqual({
    id: 'workout-intervals',
    fireAtMs: Date.parse('2027-01-12T10:00:00Z'),
    title: 'Treino de hoje: 6 × 400 m',
    body: 'Cerca de 13 min. Toque para ver as etapas.',
    path: '/workout/intervals',
  });
});

it('follows a move', async () => {
  await startScheduling();
  await applyWorkoutChange({ kind: 'move', workoutId: 'easy', date: '2027-01-15' });
  expect(await getFireTime('workout-easy')).toBe('2027-01-15T10:00:00.000Z');
});

it('follows a skip', async () => {
  await startScheduling();
  await applyWorkoutChange({ kind: 'skip', workoutId: 'easy', reason: 'Viagem' });
  expect(await listScheduledIds()).not.toContain('workout-easy');
});

it('follows a finished run', async () => {
  await startScheduling();
  await saveRecord('run', 'run-1', createRun({ workoutId: 'intervals' }));
  expect(await listScheduledIds()).not.toContain('workout-intervals');
});

it('follows a new plan', async () => {
  await startScheduling();
  const plan = {
    ...getRecords().plan.get('plan-1'),
    id: 'plan-2',
    acceptedAt: '2027-01-12T08:00:00.000Z',
  };
  await saveChanges([
    { collection: 'plan', id: 'plan-2', data: plan },
    { collection: 'workout', id: 'new', data: createWorkout({ id: 'new', planId: 'plan-2' }) },
  ]);
  expect(await listScheduledIds()).toEqual(['workout-new']);
});

it('follows a change of time', async () => {
  await startScheduling();
  await updateSettings({ reminderTime: '18:45' });
  expect(await getFireTime('workout-easy')).toBe('2027-01-14T21:45:00.000Z');
});

it('schedules on return from the system settings with the permission granted', async () => {
  await startScheduling('denied');
  setDevSettings({ isScreenLocked: true, notificationAccess: 'granted' });
  setDevSettings({ isScreenLocked: false });
  expect(await listScheduledIds()).toHaveLength(5);
});

it('leaves the system alone when a change affects no reminder', async () => {
  await startScheduling();
  const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled');
  await updateSettings({ audioCues: false });
  await flushTasks();
  expect(replaceScheduled).not.toHaveBeenCalled();
});

it('cancels every reminder at sign-out', async () => {
  await startScheduling();
  useSessionStore.setState({ status: 'signedOut' });
  stopScheduling();
  expect(await listScheduledIds()).toEqual([]);
});

it('keeps the reminders when the app closes signed in', async () => {
  await startScheduling();
  stopScheduling();
  expect(await listScheduledIds()).toHaveLength(5);
});
