import { formatDate } from '@/lib/domain/format-date';
import { getTargetSegments, getTotalDurationS } from '@/lib/domain/plan/segments';
import type { Reminder } from '@/lib/domain/reminders/reminder-schedule';

import { t } from './i18n';
import { describeMinutes, getWorkoutTitle } from './workout-text';

export function describeReminder(reminder: Reminder): { title: string; body: string } {
  if (reminder.kind === 'trialEnd') {
    const bodyKey = reminder.willRenew ? 'renewingBody' : 'cancelledBody';
    return {
      title: t('reminders.notifications.trialEnd.title'),
      body: t(`reminders.notifications.trialEnd.${bodyKey}`, {
        date: formatDate(reminder.endDate, 'dayFullMonth'),
      }),
    };
  }
  const { kind, workout } = reminder;
  const textKey = kind === 'workout' && workout.isRace ? 'race' : kind;
  const values = {
    workout: getWorkoutTitle(workout),
    duration: describeMinutes(getTotalDurationS(getTargetSegments(workout))),
  };
  return {
    title: t(`reminders.notifications.${textKey}.title`, values),
    body: t(`reminders.notifications.${textKey}.body`, values),
  };
}
