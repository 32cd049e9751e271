import { addDays } from '@/lib/domain/calendar';
import { getWorkoutProgress } from '@/lib/domain/plan/workout-status';
import { createPacedRun } from '@/tests/support/premium';
import { createWorkout } from '@/tests/support/records';

import { computeDashboard } from './dashboard';

const TODAY = '2027-01-12';

function createPastRun(daysAgo, paceSecPerKm = 400, overrides = {}) {
  return createPacedRun(addDays(TODAY, -daysAgo), paceSecPerKm, overrides);
}

function computeFromRecords({ runs = [], workouts = [], planStartDate }) {
  const workoutProgress = getWorkoutProgress(workouts, runs, TODAY);
  return computeDashboard({ runs, today: TODAY, planStartDate, workoutProgress });
}

describe('pace', () => {
  test('compares the last 28 days with the 28 before them', () => {
    const runs = [createPastRun(56, 600), createPastRun(55, 430), createPastRun(28, 410)];
    runs.push(createPastRun(27, 400), createPastRun(0, 390));
    expect(computeFromRecords({ runs }).paceTrend).toMatchObject({
      weekCount: 4,
      comparisons: [{ category: 'easy', baselinePace: 420, currentPace: 395 }],
    });
  });

  test.each([
    [20, 2],
    [7, 1],
  ])('with %i days of history, compares windows of %i weeks', (dayCount, weekCount) => {
    const runs = [createPastRun(dayCount, 410), createPastRun(0, 400)];
    expect(computeFromRecords({ runs }).paceTrend.weekCount).toBe(weekCount);
  });

  test('compares the last run with the earlier ones in the first week', () => {
    const runs = [createPastRun(0, 400), createPastRun(4, 420), createPastRun(2, 410)];
    expect(computeFromRecords({ runs }).paceTrend).toMatchObject({
      weekCount: null,
      comparisons: [{ category: 'easy', baselinePace: 415, currentPace: 400 }],
    });
  });

  test('does not take a manual run as the last run', () => {
    const runs = [createPastRun(4, 420), createPastRun(2, 410)];
    runs.push(createPastRun(0, 300, { source: 'manual' }));
    expect(computeFromRecords({ runs }).paceTrend.comparisons[0].currentPace).toBe(410);
  });

  test('gives the current pace after a single run', () => {
    expect(computeFromRecords({ runs: [createPastRun(2, 410)] }).paceTrend).toEqual({
      weekCount: null,
      comparisons: [],
      unmatchedPaces: [{ category: 'easy', paceSecPerKm: 410, runCount: 1 }],
    });
  });

  test('keeps a category that occurs only in the current window', () => {
    const runs = [
      createPastRun(30),
      createPastRun(0),
      createPastRun(2, 430, { workoutType: 'long' }),
    ];
    expect(computeFromRecords({ runs }).paceTrend.unmatchedPaces).toEqual([
      { category: 'long', paceSecPerKm: 430, runCount: 1 },
    ]);
  });
});

describe('volume', () => {
  test("sets a plan week's runs, linked or not, against its workouts", () => {
    const { volume } = computeFromRecords({
      planStartDate: '2027-01-05',
      workouts: [createWorkout({ date: '2027-01-11' }), createWorkout({ id: 'b', date: TODAY })],
      runs: [createPastRun(7), createPastRun(1)],
    });
    expect(volume.weeks.slice(0, 2)).toEqual([
      { startDate: '2027-01-05', doneM: 10_000, plannedM: 5000, isCurrent: false },
      { startDate: '2027-01-12', doneM: 0, plannedM: 5000, isCurrent: true },
    ]);
  });

  test.each([
    ['without a plan', undefined],
    ['before the plan starts', '2027-02-01'],
    ['after the plan has ended', '2026-11-01'],
  ])('ends on the current calendar week %s', (_, planStartDate) => {
    const { volume } = computeFromRecords({ planStartDate, runs: [createPastRun(0)] });
    expect(volume.weeks[7]).toEqual({
      startDate: '2027-01-11',
      doneM: 5000,
      plannedM: 0,
      isCurrent: true,
    });
  });
});

describe('cadence', () => {
  test('has one point per measured run in the first weeks', () => {
    const runs = [
      createPastRun(0, 400, { avgCadenceSpm: 166 }),
      createPastRun(1),
      createPastRun(2, 400, { avgCadenceSpm: 160 }),
    ];
    expect(computeFromRecords({ runs }).cadence).toEqual([
      { date: '2027-01-10', cadenceSpm: 160 },
      { date: '2027-01-12', cadenceSpm: 166 },
    ]);
  });

  test('has one point per week from the fourth week', () => {
    const runs = Array.from({ length: 28 }, (_, daysAgo) =>
      createPastRun(daysAgo, 400, { avgCadenceSpm: 170 - daysAgo }),
    );
    expect(computeFromRecords({ runs }).cadence).toEqual([
      { date: '2026-12-22', cadenceSpm: 146 },
      { date: '2026-12-29', cadenceSpm: 153 },
      { date: '2027-01-05', cadenceSpm: 160 },
      { date: '2027-01-12', cadenceSpm: 167 },
    ]);
  });
});

test('adherence leaves out a workout that is skipped in advance', () => {
  const workouts = [createWorkout({ date: '2027-01-20', status: 'skipped' })];
  expect(computeFromRecords({ workouts }).adherence.skippedCount).toBe(0);
});

test("adherence leaves out today's workout until it is run", () => {
  const workouts = [
    createWorkout({ id: 'done', date: '2027-01-05' }),
    createWorkout({ id: 'skipped', date: '2027-01-07', status: 'skipped' }),
    createWorkout({ id: 'missed', date: '2027-01-10' }),
    createWorkout({ id: 'today', date: TODAY }),
  ];
  const runs = [createPastRun(7, 400, { workoutId: 'done' })];
  expect(computeFromRecords({ workouts, runs }).adherence).toEqual({
    doneCount: 1,
    skippedCount: 1,
    missedCount: 1,
  });
});
