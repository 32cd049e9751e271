import {
  createAdjustment,
  createPause,
  createRunOn,
  createScheduleState,
} from '@/tests/support/schedule';

import { findProgress } from './plan-state';
import { canStartWorkout, checkWorkoutChange, findUndoSkipRefusal } from './workout-change';

const SKIPPED = { status: 'skipped', skipReason: 'Clima' };

function checkMove(workoutId, date, stateOptions) {
  return checkWorkoutChange({ kind: 'move', workoutId, date }, createScheduleState(stateOptions));
}

describe('a move', () => {
  test('to a free day of the same week is allowed', () => {
    expect(checkMove('intervals-1', '2027-01-15')).toEqual({ verdict: 'allowed' });
  });

  test.each([
    ['sameDate', 'intervals-1', '2027-01-14'],
    ['dateInPast', 'intervals-1', '2027-01-11'],
    ['dateInAnotherWeek', 'intervals-1', '2027-01-18'],
    ['dateOccupied', 'intervals-1', '2027-01-17'],
    ['raceMustBeLast', 'long-8', '2027-03-03'],
    ['workoutNotFound', 'unknown', '2027-01-15'],
  ])('is refused with %s', (reason, workoutId, date) => {
    expect(checkMove(workoutId, date)).toEqual({ verdict: 'refusal', reason });
  });

  test('past the race is refused', () => {
    const workouts = { 'long-8': { date: '2027-03-06' } };
    expect(checkMove('easy-8', '2027-03-07', { workouts }).reason).toBe('raceMustBeLast');
  });

  test('into a pause is refused', () => {
    const adjustments = [createPause()];
    expect(checkMove('long-1', '2027-01-13', { adjustments }).reason).toBe('dateInPause');
  });

  test('of a hard workout to the day before the long run warns', () => {
    expect(checkMove('intervals-1', '2027-01-16')).toEqual({
      verdict: 'warning',
      reason: 'consecutiveDemandingDays',
    });
  });

  test('warns across a week boundary', () => {
    expect(checkMove('intervals-2', '2027-01-18').reason).toBe('consecutiveDemandingDays');
  });

  test('of an easy run next to the long run does not warn', () => {
    expect(checkMove('easy-1', '2027-01-16')).toEqual({ verdict: 'allowed' });
  });

  test('ignores a skipped neighbor', () => {
    const workouts = { 'long-1': SKIPPED };
    expect(checkMove('intervals-1', '2027-01-16', { workouts })).toEqual({ verdict: 'allowed' });
  });

  test('counts a done workout on the date on which it was run', () => {
    const runs = [createRunOn('2027-01-12', { workoutId: 'long-1' })];
    expect(checkMove('intervals-1', '2027-01-13', { runs }).reason).toBe(
      'consecutiveDemandingDays',
    );
  });

  test('of a hard workout to 2 days before the race warns', () => {
    expect(checkMove('intervals-8', '2027-03-05').reason).toBe('hardWorkoutNearRace');
  });

  test('of a missed workout to later in its week is allowed', () => {
    expect(checkMove('easy-1', '2027-01-15', { today: '2027-01-13' })).toEqual({
      verdict: 'allowed',
    });
  });

  test('of a done workout is refused', () => {
    const runs = [createRunOn('2027-01-12', { workoutId: 'easy-1' })];
    expect(checkMove('easy-1', '2027-01-13', { runs }).reason).toBe('alreadyDone');
  });
});

describe('a skip', () => {
  const checkSkip = (workoutId, state) =>
    checkWorkoutChange({ kind: 'skip', workoutId, reason: 'Dor' }, state);

  test('of the race warns', () => {
    expect(checkSkip('long-8', createScheduleState()).reason).toBe('skipsRace');
  });

  test('of a skipped workout is refused', () => {
    const state = createScheduleState({ workouts: { 'easy-1': SKIPPED } });
    expect(checkSkip('easy-1', state).reason).toBe('alreadySkipped');
  });

  test('with no plan is refused', () => {
    expect(checkSkip('easy-1', null).reason).toBe('workoutNotFound');
  });

  test('cannot be undone once another workout has its date', () => {
    const state = createScheduleState({
      workouts: { 'intervals-1': SKIPPED, 'easy-1': { date: '2027-01-14' } },
    });
    const { workout } = findProgress(state, 'intervals-1');
    expect(findUndoSkipRefusal(state, workout)).toBe('dateOccupied');
  });
});

describe('an easing', () => {
  const checkEasing = (workoutId, state) => checkWorkoutChange({ kind: 'ease', workoutId }, state);

  test('of the race is refused', () => {
    expect(checkEasing('long-8', createScheduleState()).reason).toBe('raceCannotBeEased');
  });

  test('of a missed workout is refused', () => {
    const state = createScheduleState({ today: '2027-01-13' });
    expect(checkEasing('easy-1', state).reason).toBe('workoutInPast');
  });

  test('of an eased workout is refused', () => {
    const original = findProgress(createScheduleState(), 'easy-1').workout;
    const easings = [{ original, volumeRatio: 0.8 }];
    const adjustments = [
      createAdjustment({ kind: 'easing', reason: 'request', runIds: [], easings }),
    ];
    expect(checkEasing('easy-1', createScheduleState({ adjustments })).reason).toBe('alreadyEased');
  });
});

test.each([
  ['later this week', 'long-2', true],
  ['missed this week', 'easy-2', true],
  ['missed last week', 'long-1', false],
  ['of next week', 'easy-3', false],
])('canStartWorkout for a workout %s', (_, workoutId, expected) => {
  const state = createScheduleState({ today: '2027-01-20' });
  expect(canStartWorkout(state, findProgress(state, workoutId))).toBe(expected);
});
