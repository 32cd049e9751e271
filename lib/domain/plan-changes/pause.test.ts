import { createPause, createRunOn, createScheduleState } from '@/tests/support/schedule';

import { findAbsence, getDefaultPausePeriod, getPauseEffects, isValidPause } from './pause';

function getVolumeRatios(state, startDate, endDate) {
  const { easings } = getPauseEffects(state, { startDate, endDate });
  return Object.fromEntries(easings.map(({ original, volumeRatio }) => [original.id, volumeRatio]));
}

describe('getPauseEffects', () => {
  test('skips the workouts in the period that are not done', () => {
    const runs = [createRunOn('2027-01-12', { workoutId: 'easy-1' })];
    const period = { startDate: '2027-01-12', endDate: '2027-01-17' };
    const { skippedWorkoutIds } = getPauseEffects(createScheduleState({ runs }), period);
    expect(skippedWorkoutIds).toEqual(['intervals-1', 'long-1']);
  });

  test('leaves the later workouts unchanged after 5 days', () => {
    expect(getVolumeRatios(createScheduleState(), '2027-01-14', '2027-01-18')).toEqual({});
  });

  test('makes a hard first workout easy after a short break', () => {
    expect(getVolumeRatios(createScheduleState(), '2027-01-12', '2027-01-13')).toEqual({
      'intervals-1': 1,
    });
  });

  test('returns at 50% and then 75% for as many days as a long break lasted', () => {
    expect(getVolumeRatios(createScheduleState(), '2027-01-18', '2027-01-23')).toEqual({
      'long-2': 0.5,
      'easy-3': 0.5,
      'intervals-3': 0.75,
      'long-3': expect.closeTo(7700 / 8000),
      'long-4': expect.closeTo(8470 / 8500),
    });
  });

  test('limits the first full long run to 10% over the longest one before the break', () => {
    const ratios = getVolumeRatios(createScheduleState(), '2027-01-18', '2027-01-31');
    expect(ratios['long-6'] * 9500).toBeCloseTo(7700);
  });

  test('never eases the race', () => {
    expect(getVolumeRatios(createScheduleState(), '2027-02-22', '2027-03-03')).toEqual({
      'intervals-8': 0.5,
    });
  });
});

describe('isValidPause', () => {
  test.each([
    ['28 days', '2027-01-12', '2027-02-08', true],
    ['29 days', '2027-01-12', '2027-02-09', false],
    ['no days', '2027-01-12', '2027-01-11', false],
    ['a start before the plan', '2027-01-10', '2027-01-12', false],
    ['the day of the race', '2027-03-05', '2027-03-07', false],
  ])('for %s', (_, startDate, endDate, expected) => {
    expect(isValidPause(createScheduleState(), { startDate, endDate })).toBe(expected);
  });

  test('refuses an overlap with a pause that has ended', () => {
    const state = createScheduleState({ today: '2027-01-16', adjustments: [createPause()] });
    expect(isValidPause(state, { startDate: '2027-01-14', endDate: '2027-01-17' })).toBe(false);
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

describe('findAbsence', () => {
  const runs = [createRunOn('2027-01-12')];

  test('is null after 5 days without a run', () => {
    expect(findAbsence(createScheduleState({ runs, today: '2027-01-18' }))).toBeNull();
  });

  test('covers 6 days without a run', () => {
    expect(findAbsence(createScheduleState({ runs, today: '2027-01-19' }))).toEqual({
      startDate: '2027-01-13',
      endDate: '2027-01-18',
    });
  });

  test('also covers days whose workouts were skipped one by one', () => {
    const skipped = { status: 'skipped', skipReason: 'Doença' };
    const workouts = { 'intervals-1': skipped, 'long-1': skipped };
    expect(
      findAbsence(createScheduleState({ runs, workouts, today: '2027-01-19' })),
    ).not.toBeNull();
  });

  test('does not count the days of a pause', () => {
    const adjustments = [createPause({ endDate: '2027-01-18' })];
    expect(findAbsence(createScheduleState({ adjustments, today: '2027-01-20' }))).toBeNull();
  });
});
