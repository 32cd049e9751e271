import { createRunOn, createScheduleState } from '@/tests/support/schedule';

import { isPlanFinished } from './plan-state';
import { getDayProgress, getLongerGoal, summarizePlan, summarizeWeek } from './plan-summary';

function createRaceDayState(distanceM) {
  const runs = [createRunOn('2027-03-07', { workoutId: 'long-8', distanceM })];
  return createScheduleState({ runs, today: '2027-03-07' });
}

test('a week totals its linked and free runs', () => {
  const runs = [
    createRunOn('2027-01-12', { workoutId: 'easy-1' }),
    createRunOn('2027-01-13', { distanceM: 3000 }),
    createRunOn('2027-01-18'),
  ];
  expect(summarizeWeek(createScheduleState({ runs }), 1)).toEqual({
    workoutCount: 3,
    doneCount: 1,
    plannedDistanceM: 18_000,
    distanceM: 8000,
    movingTimeS: 3600,
    longestRunM: 5000,
  });
});

test('a plan excludes the runs before and after its 8 weeks', () => {
  const runs = ['2027-01-10', '2027-01-11', '2027-03-07', '2027-03-08'].map((date) =>
    createRunOn(date),
  );
  expect(summarizePlan(createScheduleState({ runs })).distanceM).toBe(10_000);
});

test('a day lists a moved workout before the skipped one', () => {
  const workouts = { 'easy-1': { status: 'skipped' }, 'intervals-1': { date: '2027-01-12' } };
  const dayProgress = getDayProgress(createScheduleState({ workouts }), '2027-01-12');
  expect(dayProgress.map(({ workout }) => workout.id)).toEqual(['intervals-1', 'easy-1']);
});

test('a plan is not finished on race day before the race', () => {
  expect(isPlanFinished(createScheduleState({ today: '2027-03-07' }))).toBe(false);
});

test('a plan is finished once the race is done', () => {
  expect(isPlanFinished(createRaceDayState(10_000))).toBe(true);
});

test('a plan is finished the day after its end date', () => {
  expect(isPlanFinished(createScheduleState({ today: '2027-03-08' }))).toBe(true);
});

test('a finished 10K leads to the half marathon', () => {
  expect(getLongerGoal(createRaceDayState(9800))).toBe('half');
});

test('a race abandoned at 6 km leads to no longer goal', () => {
  expect(getLongerGoal(createRaceDayState(6000))).toBeNull();
});
