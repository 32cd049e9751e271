import { addDays, countDaysBetween, DAYS_PER_WEEK } from '@/lib/domain/calendar';
import { PLAN_WEEK_COUNT } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';

/** The number of days from a plan's first date to its last. */
export const PLAN_SPAN_DAYS = PLAN_WEEK_COUNT * DAYS_PER_WEEK - 1;

export function getPlanEndDate(startDate: CalendarDate): CalendarDate {
  return addDays(startDate, PLAN_SPAN_DAYS);
}

/** Counts from 1. Below 1 before the plan starts, and above 8 after it ends. */
export function getPlanWeek(startDate: CalendarDate, date: CalendarDate): number {
  return Math.floor(countDaysBetween(startDate, date) / DAYS_PER_WEEK) + 1;
}

export function getPlanWeekDates(startDate: CalendarDate, week: number): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(startDate, (week - 1) * DAYS_PER_WEEK + dayIndex),
  );
}

/** Today, or 55 days before the race. With a race that is too close, it is before today. */
export function getPlanStartDate(raceDate: CalendarDate | null, today: CalendarDate): CalendarDate {
  return raceDate === null ? today : addDays(raceDate, -PLAN_SPAN_DAYS);
}

export function isRaceDateTooClose(raceDate: CalendarDate | null, today: CalendarDate): boolean {
  return getPlanStartDate(raceDate, today) < today;
}
