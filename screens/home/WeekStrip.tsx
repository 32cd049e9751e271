import { createContext, memo, type ReactElement, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarProvider, type DateData, WeekCalendar } from 'react-native-calendars';

import { DAY_PILL_HEIGHT, DayPill } from '@/components/DayPill';
import { colors, spacing } from '@/constants/theme';
import { getWeekday } from '@/lib/domain/calendar';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getDayProgress, isPlanWeek } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanWeek } from '@/lib/domain/plan/schedule';
import type { CalendarDate } from '@/types/primitives';

const CALENDAR_THEME = { calendarBackground: colors.background };

const MemoizedDayPill = memo(DayPill);

export interface WeekSelection {
  state: PlanState;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

// The calendar memoizes its days and passes them no props of ours.
const WeekSelectionContext = createContext<WeekSelection | null>(null);

function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const selection = use(WeekSelectionContext);
  if (!selection || !dateData) return null;
  const { state, selectedDate, onSelectDate } = selection;
  const date = dateData.dateString;
  const week = getPlanWeek(state.plan.startDate, date);
  const weekDistance = Math.abs(week - getPlanWeek(state.plan.startDate, selectedDate));
  // The calendar mounts five weeks on each side; outside the plan only the adjacent ones are drawn.
  if (weekDistance > 1 && !isPlanWeek(week)) return null;
  return (
    <View aria-hidden={weekDistance > 0} style={styles.day}>
      <MemoizedDayPill
        date={date}
        progress={getDayProgress(state, date)[0]}
        isSelected={date === selectedDate}
        isToday={date === state.today}
        isDimmed={!isPlanWeek(week)}
        onSelect={onSelectDate}
      />
    </View>
  );
}

/** Each page is one plan week, so it starts on the weekday on which the plan started. */
export function WeekStrip(selection: WeekSelection): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <WeekSelectionContext value={selection}>
      <View testID="week-strip" style={styles.strip}>
        <CalendarProvider date={selection.selectedDate} onDateChanged={selection.onSelectDate}>
          <WeekCalendar
            // The calendar reads its width once.
            key={width}
            firstDay={getWeekday(selection.state.plan.startDate)}
            calendarWidth={width}
            calendarHeight={DAY_PILL_HEIGHT}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            allowShadow={false}
            hideDayNames
            style={styles.week}
          />
        </CalendarProvider>
      </View>
    </WeekSelectionContext>
  );
}

const styles = StyleSheet.create({
  strip: { height: DAY_PILL_HEIGHT, marginHorizontal: -spacing.screen },
  week: {
    marginTop: 0,
    marginBottom: 0,
    paddingLeft: spacing.screen - 2,
    paddingRight: spacing.screen - 2,
  },
  day: { alignSelf: 'stretch' },
});
