import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, LocaleConfig } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { calendarLocale } from '@/constants/strings/plan';
import { applyOpacity, colors, fonts, radii, sizes, typography } from '@/constants/theme';
import { addDays } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import { countPauseDays, type PausePeriod } from '@/lib/domain/plan-changes/pause';
import type { CalendarDate } from '@/types/primitives';

Object.assign(LocaleConfig, {
  locales: { 'pt-BR': calendarLocale },
  defaultLocale: 'pt-BR',
});

const MONDAY = 1;

const CALENDAR_THEME = {
  calendarBackground: colors.transparent,
  monthTextColor: colors.text,
  textMonthFontFamily: fonts.semibold,
  textMonthFontSize: typography.heading.fontSize,
  textMonthFontWeight: 'normal',
  textSectionTitleColor: colors.textSecondary,
  textDayHeaderFontFamily: fonts.medium,
  textDayHeaderFontSize: typography.caption.fontSize,
  weekVerticalMargin: 1,
} as const;

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** Replaces the library's day, which is smaller than a touch target and is labelled in English. */
function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactElement | null {
  if (!date) return null;
  // Only the dates that can be picked have a marking with `disabled: false`.
  const { disabled = true, selected = false, startingDay, endingDay } = marking;
  const isBoundary = startingDay || endingDay;
  const color = disabled ? colors.muted : colors.text;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={formatDate(date.dateString, 'medium')}
      disabled={disabled}
      hasHaptics
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        selected && styles.selected,
        startingDay && styles.start,
        endingDay && styles.end,
      ]}
    >
      <AppText variant="bodyStrong" color={isBoundary ? colors.onAccent : color} isTabular>
        {date.day}
      </AppText>
    </Touchable>
  );
}

function renderArrow(direction: 'left' | 'right'): ReactElement {
  const Icon = direction === 'left' ? ChevronLeft : ChevronRight;
  return <Icon size={24} color={colors.text} />;
}

function listDates(period: PausePeriod): CalendarDate[] {
  return Array.from({ length: countPauseDays(period) }, (_, index) =>
    addDays(period.startDate, index),
  );
}

interface PeriodCalendarProps {
  period: PausePeriod;
  /** The calendar turns to its month whenever it changes. */
  visibleDate: CalendarDate;
  /** The dates that can be picked. It contains `period`. */
  selectablePeriod: PausePeriod;
  onSelectDate: (date: CalendarDate) => void;
}

export function PeriodCalendar({
  period,
  visibleDate,
  selectablePeriod,
  onSelectDate,
}: PeriodCalendarProps): ReactElement {
  const markings = listDates(selectablePeriod).map((date) => {
    const marking = {
      disabled: false,
      selected: date >= period.startDate && date <= period.endDate,
      startingDay: date === period.startDate,
      endingDay: date === period.endDate,
    };
    return [date, marking] as const;
  });
  return (
    <Calendar
      initialDate={visibleDate}
      firstDay={MONDAY}
      monthFormat={calendarLocale.monthFormat}
      markedDates={Object.fromEntries(markings)}
      dayComponent={CalendarDay}
      renderArrow={renderArrow}
      theme={CALENDAR_THEME}
      hideExtraDays
      onDayPress={({ dateString }) => onSelectDate(dateString)}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: applyOpacity(colors.text) },
  start: {
    backgroundColor: colors.text,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
  end: {
    backgroundColor: colors.text,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
});
