import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { colors } from '@/constants/theme';
import { countDaysBetween } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getWeekProgress } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanWeek } from '@/lib/domain/plan/schedule';
import type { CalendarDate } from '@/types/primitives';

import { QuickLinks } from './QuickLinks';
import { SelectedDay } from './SelectedDay';
import { WeekNavigator } from './WeekNavigator';
import { WeekStrip, type WeekStripHandle } from './WeekStrip';
import { WeekSummaryCard } from './WeekSummaryCard';

interface PlanCalendarProps {
  state: PlanState;
  /** Shown under the selected day. */
  children: ReactNode;
}

/** Today in the current week, and the first workout's date in any other. */
function getDefaultDate(state: PlanState, week: number): CalendarDate {
  const { startDate } = state.plan;
  if (week === getPlanWeek(startDate, state.today)) return state.today;
  return getWeekProgress(state, week)[0]?.workout.date ?? startDate;
}

/** The selected week and day. It opens on the current week, or on week 1 before the plan starts. */
export function PlanCalendar({ state, children }: PlanCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const stripRef = useRef<WeekStripHandle>(null);
  const { startDate } = state.plan;
  const daysUntilStart = countDaysBetween(state.today, startDate);
  const hasStarted = daysUntilStart <= 0;
  const [selectedDate, setSelectedDate] = useState(
    hasStarted ? state.today : getDefaultDate(state, 1),
  );
  const week = getPlanWeek(startDate, selectedDate);

  const selectWeek = (nextWeek: number): void => setSelectedDate(getDefaultDate(state, nextWeek));
  const showWeek = (nextWeek: number): void => {
    selectWeek(nextWeek);
    stripRef.current?.scrollToWeek(nextWeek);
  };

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
      <WeekNavigator state={state} week={week} onShowWeek={showWeek} />
      <WeekStrip
        // A new width changes the offset of every page.
        key={width}
        ref={stripRef}
        state={state}
        pageWidth={width}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        onWeekChange={selectWeek}
      />
      <SelectedDay state={state} date={selectedDate} />
      {children}
      <WeekSummaryCard state={state} week={week} />
      {hasStarted && <QuickLinks />}
    </>
  );
}
