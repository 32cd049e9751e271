import { createWorkout } from '@/tests/support/records';

import { findOpenWorkout } from './workout-link';

test.each([
  ['planned', 'workout-1'],
  ['missed', 'workout-1'],
  ['done', undefined],
  ['skipped', undefined],
])('a %s workout on the date gives %s', (status, workoutId) => {
  expect(findOpenWorkout([{ workout: createWorkout(), status }], '2027-01-12')?.id).toBe(workoutId);
});

test('a workout on another date is not linked', () => {
  expect(
    findOpenWorkout([{ workout: createWorkout(), status: 'planned' }], '2027-01-13'),
  ).toBeNull();
});
