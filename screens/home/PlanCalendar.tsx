import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { colors } from '@/constants/theme';
import { countDaysBetween } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { isPlanWeek } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanWeek } from '@/lib/domain/plan/schedule';

import { QuickLinks } from './QuickLinks';
import { SelectedDay } from './SelectedDay';
import { WeekNavigator } from './WeekNavigator';
import { WeekStrip } from './WeekStrip';
import { WeekSummaryCard } from './WeekSummaryCard';

interface PlanCalendarProps {
  state: PlanState;
  /** Shown under the selected day. */
  children: ReactNode;
}

/** The selected week and day. It opens on today, or on the first workout before the plan starts. */
export function PlanCalendar({ state, children }: PlanCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { startDate } = state.plan;
  const daysUntilStart = countDaysBetween(state.today, startDate);
  const hasStarted = daysUntilStart <= 0;
  const [selectedDate, setSelectedDate] = useState(
    hasStarted ? state.today : (state.progress[0]?.workout.date ?? startDate),
  );
  const week = getPlanWeek(startDate, selectedDate);
  const selection = { state, selectedDate, onSelectDate: setSelectedDate };
  return (
    <>
      {!hasStarted && (
        <>
          <Banner
            icon={CalendarClock}
            color={colors.accent}
            title={t('home.beforeStart.title', { count: daysUntilStart })}
            message={t('home.beforeStart.message', { date: formatDate(startDate, 'dayFullMonth') })}
          />
          <QuickLinks />
        </>
      )}
      <WeekNavigator {...selection} />
      <WeekStrip {...selection} />
      <SelectedDay state={state} date={selectedDate} />
      {children}
      {isPlanWeek(week) && <WeekSummaryCard state={state} week={week} />}
      {hasStarted && <QuickLinks />}
    </>
  );
}
