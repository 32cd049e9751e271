import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { colors } from '@/constants/theme';
import { addDays, DAYS_PER_WEEK } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import { canStartWorkout } from '@/lib/domain/plan-changes/workout-change';

import { UndoSkipButton } from './UndoSkipButton';
import type { WorkoutSectionProps } from './WorkoutFooter';
import { WorkoutResultStats } from './WorkoutStats';

/** What became of the workout, or when it opens. Renders nothing for one that is simply due. */
export function WorkoutOutcome({ state, progress }: WorkoutSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { workout, status, run } = progress;
  const canStart = canStartWorkout(state, progress);
  if (run) {
    return (
      <Card accentColor={colors.success} isTinted>
        <AppText variant="label" color={colors.success}>
          {t('workout.result', { date: formatDate(run.date, 'short') })}
        </AppText>
        <WorkoutResultStats run={run} />
      </Card>
    );
  }
  if (status === 'skipped') {
    const message = t('workout.skipReason', { reason: workout.skipReason ?? '' });
    // In the footer, Undo would take the second tap of a double tap on the Skip sheet's button.
    return (
      <Banner icon={SkipForward} color={colors.textSecondary} message={message}>
        <UndoSkipButton state={state} workout={workout} />
      </Banner>
    );
  }
  if (status === 'missed') {
    const message = t(canStart ? 'workout.missedThisWeekMessage' : 'workout.missedMessage');
    return <Banner icon={CalendarX} message={message} />;
  }
  if (canStart) return null;
  const weekStartDate = addDays(state.plan.startDate, (workout.week - 1) * DAYS_PER_WEEK);
  const message = t('workout.startsLater', { date: formatDate(weekStartDate, 'dayFullMonth') });
  return <Banner icon={CalendarClock} color={colors.textSecondary} message={message} />;
}
