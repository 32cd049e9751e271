import { createRun } from '@/tests/support/records';

import { groupRunsByWeek, sumMonth } from './history';

function createRunOn(date, time = '10:00') {
  return createRun({ id: `${date} ${time}`, date, startedAt: `${date}T${time}:00.000Z` });
}

test('a week runs from Monday to Sunday, newest first', () => {
  const weeks = groupRunsByWeek(
    ['2027-01-04', '2027-01-11', '2027-01-10'].map((date) => createRunOn(date)),
  );
  expect(weeks.map(({ startDate, runs }) => [startDate, runs.map((run) => run.date)])).toEqual([
    ['2027-01-11', ['2027-01-11']],
    ['2027-01-04', ['2027-01-10', '2027-01-04']],
  ]);
});

test('the later of two runs on one day comes first', () => {
  const [week] = groupRunsByWeek([createRunOn('2027-01-12'), createRunOn('2027-01-12', '21:00')]);
  expect(week.runs[0].id).toBe('2027-01-12 21:00');
});

test('month totals leave out other months and years', () => {
  const runs = ['2027-01-01', '2027-01-31', '2026-12-31', '2026-01-15'].map((date) =>
    createRunOn(date),
  );
  expect(sumMonth(runs, '2027-01-12')).toEqual({
    runCount: 2,
    distanceM: 10_000,
    movingTimeS: 3600,
  });
});
