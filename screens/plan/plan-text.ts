import { t } from '@/constants/i18n';
import { describeDistance, getWorkoutTitle } from '@/constants/workout-text';
import { addDays, DAYS_PER_WEEK } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { Plan, Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

/** The workout's title, or its distance where the title would repeat the category chip. */
export function getWorkoutHeadline(workout: Workout): string {
  const title = getWorkoutTitle(workout);
  const distanceM = workout.targetDistanceM;
  if (distanceM === null || title !== t(`common.workoutCategories.${workout.type}`)) return title;
  const key = workout.type === 'long' ? 'workout.longHeadline' : 'workout.easyHeadline';
  return t(key, { distance: describeDistance(distanceM) });
}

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

export function describeWeekDates(plan: Plan, week: number): string {
  const startDate = addDays(plan.startDate, (week - 1) * DAYS_PER_WEEK);
  return describeDateRange(startDate, addDays(startDate, DAYS_PER_WEEK - 1));
}
