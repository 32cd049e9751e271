import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { StatRow } from '@/components/Stat';
import { t } from '@/constants/i18n';
import { colors, spacing } from '@/constants/theme';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/lib/domain/calendar';
import { formatDuration, formatKm } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { type RunTotals, type RunWeek, sumRuns } from '@/lib/domain/runs/history';
import type { CalendarDate } from '@/types/primitives';

/** `5:37 h` from one hour up, and `42 min` below it. */
function formatTotalTime(durationS: number): { value: string; unit: string } {
  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return { value: String(minutes), unit: t('common.units.min') };
  return { value: formatDuration(minutes * 60).slice(0, -':00'.length), unit: t('common.units.h') };
}

export function MonthTotalsCard(props: { totals: RunTotals; today: CalendarDate }): ReactElement {
  const { runCount, distanceM, movingTimeS } = props.totals;
  return (
    <Card accentColor={colors.accent} isTinted>
      <StatRow
        stats={[
          {
            label: t('runs.history.monthDistance', { month: formatDate(props.today, 'month') }),
            value: formatKm(distanceM, 1),
            unit: t('common.units.km'),
          },
          { label: t('runs.history.runCount', { count: runCount }), value: String(runCount) },
          { label: t('common.metrics.time'), ...formatTotalTime(movingTimeS) },
        ]}
      />
    </Card>
  );
}

function describeWeek(startDate: CalendarDate, today: CalendarDate): string {
  if (startDate === getWeekStart(today)) return t('runs.history.thisWeek');
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const isOneMonth = formatDate(startDate, 'month') === formatDate(endDate, 'month');
  const start = formatDate(startDate, isOneMonth ? 'day' : 'dayMonth');
  const end = formatDate(endDate, isOneMonth ? 'dayFullMonth' : 'dayMonth');
  const year = endDate.slice(0, 4);
  return today.startsWith(year)
    ? t('runs.history.weekRange', { start, end })
    : t('runs.history.weekRangeWithYear', { start, end, year });
}

export function WeekHeader({ week, today }: { week: RunWeek; today: CalendarDate }): ReactElement {
  return (
    <Row isSpread style={styles.week}>
      <AppText role="heading" variant="label" style={styles.weekTitle}>
        {describeWeek(week.startDate, today)}
      </AppText>
      <AppText variant="micro" isTabular>
        {formatKm(sumRuns(week.runs).distanceM, 1)} {t('common.units.km')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  weekTitle: { flexShrink: 1 },
});
