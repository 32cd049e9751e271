import { createSchedule } from '@/tests/support/schedule';
import { openTestAccount } from '@/tests/support/services';

import { getRecords } from './record-store';
import { applyWorkoutChange } from './workout-actions';

beforeEach(() => openTestAccount({ records: createSchedule() }));

test('an easing swaps a hard workout for an easy run at 80% of its volume', async () => {
  await applyWorkoutChange({ kind: 'ease', workoutId: 'intervals-1' });
  expect(getRecords().workout.get('intervals-1')).toMatchObject({
    type: 'easy',
    targetDistanceM: 4800,
  });
});

test('the second of two simultaneous moves to one date is refused', async () => {
  const moveToFriday = (workoutId) =>
    applyWorkoutChange({ kind: 'move', workoutId, date: '2027-01-15' });
  await expect(Promise.all([moveToFriday('easy-1'), moveToFriday('long-1')])).rejects.toThrow(
    'Cannot move workoutId long-1: dateOccupied.',
  );
});
