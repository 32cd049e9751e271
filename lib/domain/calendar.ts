import type { CalendarDate, Instant } from '@/types/primitives';

export const DAYS_PER_WEEK = 7;
export const MS_PER_DAY = 86_400_000;

/** 0 is Sunday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

// Calendar arithmetic runs in UTC, where every day has 24 hours.
function parseUtcMs(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(parseUtcMs(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (parseUtcMs(to) - parseUtcMs(from)) / MS_PER_DAY;
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(parseUtcMs(date)).getUTCDay();
}

/** The Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -((getWeekday(date) + 6) % DAYS_PER_WEEK));
}

/** The date at `timestampMs` in the device's time zone. */
export function toCalendarDate(timestampMs: number): CalendarDate {
  const offsetMs = new Date(timestampMs).getTimezoneOffset() * 60_000;
  return new Date(timestampMs - offsetMs).toISOString().slice(0, 10);
}

/** `date` at `time` (`HH:mm`) in the device's time zone. Noon exists on every date. */
export function toLocalDateTime(date: CalendarDate, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

export function toInstant(timestampMs: number): Instant {
  return new Date(timestampMs).toISOString();
}
