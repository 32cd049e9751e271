import { createPause, createRunOn, createScheduleState } from '@/tests/support/schedule';

import { findAbsence, getPauseEffects } from './training-break';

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

  test('shortens a long run that comes first after a short break', () => {
    expect(getVolumeRatios(createScheduleState(), '2027-01-14', '2027-01-16')).toEqual({
      'long-1': 0.75,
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

  test.each([
    [6, '2027-01-23', 1.003],
    [14, '2027-01-31', 1.027],
    [28, '2027-02-14', 1.069],
  ])('slows the return after %i days', (_, endDate, expectedRatio) => {
    const { easings } = getPauseEffects(createScheduleState(), {
      startDate: '2027-01-18',
      endDate,
    });
    expect(easings[0].paceRatio).toBeCloseTo(expectedRatio, 3);
  });

  test('restores the paces once the return is over', () => {
    const period = { startDate: '2027-01-18', endDate: '2027-01-23' };
    const { easings } = getPauseEffects(createScheduleState(), period);
    expect(easings.at(-1)).toMatchObject({ original: { id: 'long-4' }, paceRatio: 1 });
  });

  test('counts two short pauses with no run between them as one long break', () => {
    const skipped = { status: 'skipped', skipReason: 'Pausa por doença' };
    const state = createScheduleState({
      today: '2027-01-15',
      adjustments: [createPause()],
      workouts: { 'easy-1': skipped, 'intervals-1': skipped },
    });
    expect(getVolumeRatios(state, '2027-01-15', '2027-01-17')['easy-2']).toBe(0.5);
  });

  test('counts the missed workouts that lead into the pause', () => {
    const state = createScheduleState({ today: '2027-01-15' });
    expect(getVolumeRatios(state, '2027-01-15', '2027-01-17')['easy-2']).toBe(0.5);
  });

  test('does not count a missed workout that a run followed', () => {
    const state = createScheduleState({ today: '2027-01-15', runs: [createRunOn('2027-01-14')] });
    expect(getVolumeRatios(state, '2027-01-15', '2027-01-17')).toEqual({});
  });

  test('never eases the race', () => {
    expect(getVolumeRatios(createScheduleState(), '2027-02-22', '2027-03-03')).toEqual({
      'intervals-8': 0.5,
    });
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

  test('does not count the days of a long pause', () => {
    const adjustments = [createPause({ endDate: '2027-01-18' })];
    expect(findAbsence(createScheduleState({ adjustments, today: '2027-01-20' }))).toBeNull();
  });

  test('counts the days of a short pause once a later workout is missed', () => {
    const adjustments = [createPause({ startDate: '2027-01-13', endDate: '2027-01-15' })];
    expect(findAbsence(createScheduleState({ runs, adjustments, today: '2027-01-19' }))).toEqual({
      startDate: '2027-01-13',
      endDate: '2027-01-18',
    });
  });

  test('is null when a short pause covers every unrun workout', () => {
    const adjustments = [createPause({ startDate: '2027-01-14', endDate: '2027-01-17' })];
    expect(findAbsence(createScheduleState({ runs, adjustments, today: '2027-01-19' }))).toBeNull();
  });
});
