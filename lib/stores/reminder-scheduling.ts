import { z } from 'zod';
import { create } from 'zustand';

import { describeReminder } from '@/constants/reminder-text';
import { getUpcomingReminders, type Reminder } from '@/lib/domain/reminders/reminder-schedule';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import type { LocalNotification, NotificationPermission } from '@/lib/services/notifications';
import { getServices } from '@/lib/services/services';
import { defineAccountValue } from '@/lib/storage/account-values';
import { SINGLETON_ID } from '@/types/records';

import { subscribeToForeground } from './device-store';
import { getPlanState } from './plan-state';
import { selectSettings } from './record-selectors';
import { getRecords, getUserId, useRecordStore } from './record-store';
import { useSessionStore } from './session-store';

const SOURCE_COLLECTIONS = [
  'plan',
  'workout',
  'adjustment',
  'run',
  'settings',
  'entitlement',
] as const;

interface ReminderState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  upcoming: Reminder[];
  isPromptDismissed: boolean;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  upcoming: [],
  isPromptDismissed: true,
}));

const storedPromptDismissal = defineAccountValue('isReminderPromptDismissed', z.boolean());
const enqueue = createSerialQueue();
/** What the system holds, as JSON. Null when that is unknown. */
let scheduledJson: string | null = null;

function toNotification(reminder: Reminder): LocalNotification {
  const target =
    reminder.kind === 'trialEnd'
      ? { id: reminder.kind, path: '/profile' }
      : { id: `${reminder.kind}-${reminder.workout.id}`, path: `/workout/${reminder.workout.id}` };
  return { ...target, ...describeReminder(reminder), fireAtMs: reminder.fireAtMs };
}

function getAccountReminders(): Reminder[] {
  if (useSessionStore.getState().status !== 'signedIn') return [];
  const records = getRecords();
  return getUpcomingReminders({
    progress: getPlanState()?.progress ?? [],
    settings: selectSettings(records),
    entitlement: records.entitlement.get(SINGLETON_ID),
    nowMs: getServices().clock.getNowMs(),
  });
}

async function updateSchedule(): Promise<void> {
  const { notifications } = getServices();
  const permission = await notifications.getPermission();
  const upcoming = getAccountReminders();
  useReminderStore.setState({ permission, upcoming });

  const schedule = permission === 'granted' ? upcoming.map(toNotification) : [];
  const json = JSON.stringify(schedule);
  if (json === scheduledJson) return;
  scheduledJson = null;
  await notifications.replaceScheduled(schedule);
  scheduledJson = json;
}

/** A failed update is repeated by the next change or return to the foreground. */
function requestScheduleUpdate(): void {
  enqueue(updateSchedule).catch(() => undefined);
}

export async function requestReminderPermission(): Promise<NotificationPermission> {
  const permission = await getServices().notifications.requestPermission();
  await enqueue(updateSchedule);
  return permission;
}

export async function dismissReminderPrompt(): Promise<void> {
  useReminderStore.setState({ isPromptDismissed: true });
  await storedPromptDismissal.write(getUserId(), true);
}

/** Keeps the system's scheduled notifications in step with the records, until it is stopped. */
export function startReminderScheduling(): () => void {
  scheduledJson = null;
  requestScheduleUpdate();
  void storedPromptDismissal.read(getUserId()).then((isDismissed) => {
    useReminderStore.setState({ isPromptDismissed: isDismissed === true });
  });
  const stopWatchingForeground = subscribeToForeground(requestScheduleUpdate);
  const stopWatchingRecords = useRecordStore.subscribe(({ records }, previous) => {
    if (SOURCE_COLLECTIONS.some((name) => records[name] !== previous.records[name])) {
      requestScheduleUpdate();
    }
  });
  return () => {
    stopWatchingForeground();
    stopWatchingRecords();
    // Empties the schedule after a sign-out. Android also stops this task when it destroys the
    // activity of a signed-in runner, whose reminders must stay.
    requestScheduleUpdate();
  };
}
