import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { describeReminder } from '@/constants/reminder-text';
import { colors } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { getWorkoutTitle } from '@/constants/workout-text';
import { toCalendarDate } from '@/lib/domain/calendar';
import { capitalizeFirst } from '@/lib/domain/format';
import { formatDate, formatTimeOfDay } from '@/lib/domain/format-date';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Reminder } from '@/lib/domain/reminders/reminder-schedule';

const SHOWN_REMINDER_COUNT = 4;

function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const { icon, color } =
    reminder.kind === 'trialEnd'
      ? { icon: Crown, color: colors.accent }
      : WORKOUT_APPEARANCE[getWorkoutCategory(reminder.workout)];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={
        reminder.kind === 'workout'
          ? getWorkoutTitle(reminder.workout)
          : describeReminder(reminder).title
      }
      description={t('reminders.upcomingTime', {
        date: capitalizeFirst(formatDate(toCalendarDate(reminder.fireAtMs), 'medium')),
        time: formatTimeOfDay(reminder.fireAtMs),
      })}
    />
  );
}

export function UpcomingReminders({ reminders }: { reminders: Reminder[] }): ReactElement {
  const { t } = useTranslation();
  if (reminders.length === 0) {
    return (
      <Card shape="row">
        <AppText color={colors.textSecondary}>{t('reminders.noUpcoming')}</AppText>
      </Card>
    );
  }
  return (
    <ListGroup title={t('reminders.upcoming')}>
      {reminders.slice(0, SHOWN_REMINDER_COUNT).map((reminder) => (
        <ReminderRow key={`${reminder.kind}-${reminder.fireAtMs}`} reminder={reminder} />
      ))}
    </ListGroup>
  );
}
