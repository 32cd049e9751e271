import { memo, type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { DAY_PILL_HEIGHT, DayPill } from '@/components/DayPill';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/theme';
import { clampValue } from '@/lib/domain/math';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getDayProgress } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanWeek, getPlanWeekDates } from '@/lib/domain/plan/schedule';
import { PLAN_WEEK_COUNT } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

const WEEKS = Array.from({ length: PLAN_WEEK_COUNT }, (_, index) => index + 1);

const MemoizedDayPill = memo(DayPill);

interface WeekPageProps {
  state: PlanState;
  week: number;
  width: number;
  /** Null on the pages that are out of view, so that a selection does not render them again. */
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
}

function WeekPage({ state, week, width, selectedDate, onSelectDate }: WeekPageProps): ReactElement {
  return (
    <Row role="radiogroup" aria-hidden={!selectedDate} gap={0} style={[styles.week, { width }]}>
      {getPlanWeekDates(state.plan.startDate, week).map((date) => (
        <View key={date} style={styles.day}>
          <MemoizedDayPill
            date={date}
            progress={getDayProgress(state, date)[0]}
            isSelected={date === selectedDate}
            isToday={date === state.today}
            onSelect={onSelectDate}
          />
        </View>
      ))}
    </Row>
  );
}

const MemoizedWeekPage = memo(WeekPage);

export interface WeekStripHandle {
  scrollToWeek: (week: number) => void;
}

interface WeekStripProps {
  ref: Ref<WeekStripHandle>;
  state: PlanState;
  pageWidth: number;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  /** Called when a scroll brings another week over more than half of the strip. */
  onWeekChange: (week: number) => void;
}

/**
 * One page per plan week. It does not use react-native-calendars' `WeekCalendar`, which reports
 * only the first page change of a drag and cannot be limited to the plan's weeks.
 */
export function WeekStrip({
  ref,
  state,
  pageWidth,
  selectedDate,
  onSelectDate,
  onWeekChange,
}: WeekStripProps): ReactElement {
  const selectedWeek = getPlanWeek(state.plan.startDate, selectedDate);
  const [initialIndex] = useState(selectedWeek - 1);
  const listRef = useRef<FlatList<number>>(null);

  useImperativeHandle(ref, () => ({
    scrollToWeek: (week) => listRef.current?.scrollToIndex({ index: week - 1, animated: false }),
  }));

  const reportVisibleWeek = ({ contentOffset }: NativeScrollEvent): void => {
    const week = clampValue(Math.round(contentOffset.x / pageWidth) + 1, 1, PLAN_WEEK_COUNT);
    if (week !== selectedWeek) onWeekChange(week);
  };

  return (
    <FlatList
      ref={listRef}
      testID="week-strip"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={WEEKS}
      keyExtractor={String}
      renderItem={({ item: week }) => (
        <MemoizedWeekPage
          state={state}
          week={week}
          width={pageWidth}
          selectedDate={week === selectedWeek ? selectedDate : null}
          onSelectDate={onSelectDate}
        />
      )}
      getItemLayout={(_, index) => ({ length: pageWidth, offset: pageWidth * index, index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      onScroll={({ nativeEvent }) => reportVisibleWeek(nativeEvent)}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, height: DAY_PILL_HEIGHT, marginHorizontal: -spacing.screen },
  week: { paddingHorizontal: spacing.screen - 2 },
  day: { flex: 1 },
});
