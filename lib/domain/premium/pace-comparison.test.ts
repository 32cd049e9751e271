import { createPacedRun } from '@/tests/support/premium';

import { combineComparisons, compareCategories, getCategoryPaces } from './pace-comparison';

const createPace = (paceSecPerKm, overrides) =>
  createPacedRun('2027-01-12', paceSecPerKm, overrides);

function createResult(kind, distanceM, durationS, isSkipped = false) {
  return { kind, distanceM, durationS, isSkipped, paceMinSec: 290, paceMaxSec: 310 };
}

test('a category pace is total time over total distance', () => {
  const runs = [createPace(300), createPace(0, { distanceM: 10_000, movingTimeS: 4500 })];
  expect(getCategoryPaces(runs)).toEqual([{ category: 'easy', paceSecPerKm: 400, runCount: 2 }]);
});

test.each([
  ['a manual run', { source: 'manual' }],
  ['a treadmill run', { isTreadmill: true }],
  ['a run under 1.5 km', { distanceM: 1499 }],
  ['a hard workout with no segment results', { workoutType: 'intervals' }],
])('%s is not comparable', (_, overrides) => {
  expect(getCategoryPaces([createPace(360, overrides)])).toEqual([]);
});

test('an imported run of exactly 1.5 km is comparable', () => {
  const run = createPace(0, { source: 'health', distanceM: 1500, movingTimeS: 540 });
  expect(getCategoryPaces([run])).toEqual([{ category: 'easy', paceSecPerKm: 360, runCount: 1 }]);
});

test('a hard workout counts only the work segments that were run', () => {
  const segmentResults = [
    createResult('warmup', 1500, 660),
    createResult('run', 400, 118),
    createResult('recovery', 200, 100),
    createResult('run', 400, 122),
    createResult('run', 50, 40, true),
  ];
  expect(getCategoryPaces([createPace(400, { workoutType: 'intervals', segmentResults })])).toEqual(
    [{ category: 'intervals', paceSecPerKm: 300, runCount: 1 }],
  );
});

test.each([
  ['an easy run with a long run', {}, { workoutType: 'long' }],
  ['an easy run with a free run', {}, { workoutType: null }],
  ['a long run with the race', { workoutType: 'long' }, { workoutType: 'long', isRace: true }],
])('does not compare %s', (_, baseline, current) => {
  expect(compareCategories([createPace(400, baseline)], [createPace(380, current)])).toEqual([]);
});

test('a change in the mix of workouts is not a change in pace', () => {
  const easy = createPace(400);
  const long = createPace(440, { workoutType: 'long' });
  const comparisons = compareCategories([easy, long, long, long], [easy, easy, easy, long]);
  expect(combineComparisons(comparisons)).toEqual({ baselinePace: 420, currentPace: 420 });
});
