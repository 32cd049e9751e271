import { createPause, createScheduleState } from '@/tests/support/schedule';

import { getDefaultPausePeriod, getSelectablePeriod, setPeriodBoundary } from './pause';

const PERIOD = { startDate: '2027-01-20', endDate: '2027-02-10' };

describe('getSelectablePeriod', () => {
  test("offers a start from the plan's first day to the eve of the race", () => {
    expect(getSelectablePeriod(createScheduleState(), PERIOD, 'startDate')).toEqual({
      startDate: '2027-01-11',
      endDate: '2027-03-06',
    });
  });

  test('offers no start that overlaps a pause that has ended', () => {
    const state = createScheduleState({ today: '2027-01-16', adjustments: [createPause()] });
    expect(getSelectablePeriod(state, PERIOD, 'startDate').startDate).toBe('2027-01-15');
  });

  test('offers an end that makes 1 to 28 days', () => {
    expect(getSelectablePeriod(createScheduleState(), PERIOD, 'endDate')).toEqual({
      startDate: '2027-01-20',
      endDate: '2027-02-16',
    });
  });

  test('offers no end on race day', () => {
    const period = { startDate: '2027-03-01', endDate: '2027-03-02' };
    expect(getSelectablePeriod(createScheduleState(), period, 'endDate').endDate).toBe(
      '2027-03-06',
    );
  });
});

test.each([
  ['inside the period keeps the end', '2027-01-25', '2027-02-10'],
  ['after the end moves the end to it', '2027-02-15', '2027-02-15'],
  ['more than 28 days before the end shortens the period', '2027-01-11', '2027-02-07'],
])('a start %s', (_, startDate, expectedEndDate) => {
  expect(setPeriodBoundary(PERIOD, 'startDate', startDate)).toEqual({
    startDate,
    endDate: expectedEndDate,
  });
});

describe('getDefaultPausePeriod', () => {
  test('ends on the eve of the race', () => {
    expect(getDefaultPausePeriod(createScheduleState({ today: '2027-03-05' }))).toEqual({
      startDate: '2027-03-05',
      endDate: '2027-03-06',
    });
  });

  test('is null on race day', () => {
    expect(getDefaultPausePeriod(createScheduleState({ today: '2027-03-07' }))).toBeNull();
  });
});
