import { addDays, countDaysBetween, getWeekday, getWeekStart, toCalendarDate } from './calendar';

it('takes the date of an instant from the local time zone', () => {
  expect(toCalendarDate(Date.parse('2027-01-11T00:30:00Z'))).toBe('2027-01-10');
});

it('reads a calendar date as that day, not as a UTC instant', () => {
  expect(getWeekday('2027-03-07')).toBe(0);
});

it('adds days across months', () => {
  expect(addDays('2027-01-11', 55)).toBe('2027-03-07');
});

it('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-11', '2027-01-09')).toBe(-2);
});

it('ends a week on Sunday', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});
