import { format } from 'date-fns/format';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { CalendarDate } from '@/types/primitives';

import { toLocalDateTime } from './calendar';

const DATE_PATTERNS = {
  /** 28 */
  day: 'd',
  /** qui */
  weekdayAbbreviation: 'EEEEEE',
  /** quinta */
  weekday: 'EEE',
  /** qui., 28 */
  weekdayDay: "EEEEEE'.,' d",
  /** 28 de jan. */
  dayMonth: "d 'de' MMM'.'",
  /** 28 de janeiro */
  dayFullMonth: "d 'de' MMMM",
  /** qui., 28 de jan. */
  short: "EEEEEE'.,' d 'de' MMM'.'",
  /** quinta, 28 de jan. */
  medium: "EEE, d 'de' MMM'.'",
  /** 28 de janeiro de 2027 */
  full: "d 'de' MMMM 'de' yyyy",
  /** janeiro */
  month: 'MMMM',
  /** janeiro de 2027 */
  monthYear: "MMMM 'de' yyyy",
} as const;

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  // date-fns omits the accent from Saturday's abbreviation.
  return format(toLocalDateTime(date), DATE_PATTERNS[style], { locale: ptBR }).replace(
    /^sab\b/,
    'sáb',
  );
}

/** The local time, `HH:mm`. */
export function formatTimeOfDay(timestampMs: number): string {
  return format(timestampMs, 'HH:mm');
}
