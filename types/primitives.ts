import { z } from 'zod';

/** Ids become storage keys and Firestore document names, so path separators are excluded. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** A calendar date (`YYYY-MM-DD`) with no time zone. Never pass one to `new Date`. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` prints it. */
export const instantSchema = z.iso.datetime();
export type Instant = z.infer<typeof instantSchema>;
