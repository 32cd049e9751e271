import { t } from '@/constants/i18n';
import { getPhaseName } from '@/constants/workout-text';
import { addDays, DAYS_PER_WEEK } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { Plan } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

/** `11 a 17 de jan.`, or `25 de jan. a 2 de fev.` across months. */
export function describeDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  const end = formatDate(endDate, 'dayMonth');
  if (startDate === endDate) return end;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return t('plan.dateRange', {
    start: formatDate(startDate, isSameMonth ? 'day' : 'dayMonth'),
    end,
  });
}

/** The week's dates and phase: `11 a 17 de jan. · Base`. */
export function describeWeek(plan: Plan, week: number): string {
  const startDate = addDays(plan.startDate, (week - 1) * DAYS_PER_WEEK);
  return t('plan.week.datesAndPhase', {
    dates: describeDateRange(startDate, addDays(startDate, DAYS_PER_WEEK - 1)),
    phase: getPhaseName(plan.phases[week - 1] ?? 'base'),
  });
}
