import { formatDuration, formatKm, formatNumber, formatPace } from './format';
import { formatDate } from './format-date';

it('formats kilometres with a decimal comma', () => {
  expect(formatKm(5020)).toBe('5,02');
});

it('groups thousands with a dot', () => {
  expect(formatNumber(1234.5, 1)).toBe('1.234,5');
});

it('shows hours from one hour on', () => {
  expect(formatDuration(3930)).toBe('1:05:30');
});

it('carries a rounded second into the minutes', () => {
  expect(formatPace(299.6)).toBe('5:00');
});

it('shows a dash for an unknown pace', () => {
  expect(formatPace(null)).toBe('-:--');
});

it.each([
  ['2027-01-28', 'short', 'qui., 28 de jan.'],
  ['2027-01-30', 'short', 'sáb., 30 de jan.'],
  ['2027-01-28', 'medium', 'quinta, 28 de jan.'],
  ['2027-03-07', 'weekday', 'domingo'],
])('formats %s in the %s style', (date, style, expected) => {
  expect(formatDate(date, style)).toBe(expected);
});
