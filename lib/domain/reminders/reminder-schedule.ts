import { addDays, toCalendarDate, toLocalDateTime } from '@/lib/domain/calendar';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import type { Workout } from '@/types/plan';
import type { Entitlement } from '@/types/premium';
import type { CalendarDate } from '@/types/primitives';
import type { Settings } from '@/types/settings';

const RACE_EVE_TIME = '18:00';
const TRIAL_NOTICE_TIME = '10:00';
// The App Store renews up to 24 hours before a trial ends, so one day's notice is too late.
const TRIAL_NOTICE_DAY_COUNT = 2;

export type Reminder = { fireAtMs: number } & (
  | { kind: 'workout' | 'raceEve'; workout: Workout }
  | { kind: 'trialEnd'; endDate: CalendarDate; willRenew: boolean }
);

interface ReminderSources {
  progress: readonly WorkoutProgress[];
  settings: Pick<Settings, 'remindersEnabled' | 'reminderTime'>;
  entitlement: Entitlement | undefined;
  nowMs: number;
}

function getWorkoutReminders({ workout, status }: WorkoutProgress, time: string): Reminder[] {
  if (status !== 'planned' || workout.type === 'rest') return [];
  const reminders: Reminder[] = [
    { kind: 'workout', workout, fireAtMs: toLocalDateTime(workout.date, time).getTime() },
  ];
  if (workout.isRace) {
    const fireAtMs = toLocalDateTime(addDays(workout.date, -1), RACE_EVE_TIME).getTime();
    reminders.push({ kind: 'raceEve', workout, fireAtMs });
  }
  return reminders;
}

function getTrialReminders(entitlement: Entitlement | undefined): Reminder[] {
  if (entitlement?.tier !== 'trial' || entitlement.expiresAt === null) return [];
  const endDate = toCalendarDate(Date.parse(entitlement.expiresAt));
  const noticeDate = addDays(endDate, -TRIAL_NOTICE_DAY_COUNT);
  const fireAtMs = toLocalDateTime(noticeDate, TRIAL_NOTICE_TIME).getTime();
  return [{ kind: 'trialEnd', endDate, willRenew: entitlement.willRenew, fireAtMs }];
}

/** Soonest first. The trial notice concerns a charge, so `remindersEnabled` does not silence it. */
export function getUpcomingReminders({
  progress,
  settings,
  entitlement,
  nowMs,
}: ReminderSources): Reminder[] {
  const workoutReminders = settings.remindersEnabled
    ? progress.flatMap((entry) => getWorkoutReminders(entry, settings.reminderTime))
    : [];
  return [...workoutReminders, ...getTrialReminders(entitlement)]
    .filter((reminder) => reminder.fireAtMs > nowMs)
    .sort((a, b) => a.fireAtMs - b.fireAtMs);
}
