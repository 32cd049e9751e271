import { findProgress } from '@/lib/domain/plan-changes/plan-state';
import {
  createAdjustment,
  createIntensityStep,
  createRunOn,
  createScheduleState,
} from '@/tests/support/schedule';

import { getAdjustedWorkout, getWorkoutUpdates, stepIntensityFactor } from './adjustment-log';

const ORIGINAL = findProgress(createScheduleState(), 'intervals-1').workout;

function createEasing(id, volumeRatio) {
  const easings = [{ original: ORIGINAL, volumeRatio }];
  return createAdjustment({ id, kind: 'easing', reason: 'request', runIds: [], easings });
}

function createUndo(targetId) {
  return createAdjustment({ id: `undo-${targetId}`, kind: 'undo', targetId });
}

function adjustWorkout(adjustments, workout = ORIGINAL) {
  return getAdjustedWorkout(createScheduleState({ adjustments }), workout);
}

test.each([
  [1, 'down', 0.95],
  [0.85, 'down', 0.8],
  [0.8, 'down', 0.8],
  [1.05, 'up', 1.1],
  [1.1, 'up', 1.1],
])('stepIntensityFactor(%s, %s) is %s', (factor, direction, expected) => {
  expect(stepIntensityFactor(factor, direction)).toBe(expected);
});

test('intensity steps accumulate', () => {
  const steps = ['a', 'b', 'c'].map((id) => createIntensityStep({ id }));
  expect(adjustWorkout(steps).intensityFactor).toBe(0.85);
});

test('an undone step does not count', () => {
  const steps = ['a', 'b'].map((id) => createIntensityStep({ id }));
  expect(adjustWorkout([...steps, createUndo('a')]).intensityFactor).toBe(0.95);
});

test('steps from two phones that share a run count once', () => {
  const steps = [
    createIntensityStep({ id: 'a', runIds: ['run-1', 'run-2'] }),
    createIntensityStep({ id: 'b', runIds: ['run-1', 'run-3'] }),
  ];
  expect(adjustWorkout(steps).intensityFactor).toBe(0.95);
});

test('overlapping easings do not compound', () => {
  const workout = adjustWorkout([createEasing('a', 0.5), createEasing('b', 0.8)]);
  expect(workout).toMatchObject({ type: 'easy', targetDistanceM: 3000 });
});

test('undoing the stronger easing leaves the other in force', () => {
  const workout = adjustWorkout([createEasing('a', 0.5), createEasing('b', 0.8), createUndo('a')]);
  expect(workout.targetDistanceM).toBe(4800);
});

test('undoing an easing restores the workout on the date to which it was moved', () => {
  const moved = { ...adjustWorkout([createEasing('a', 0.5)]), date: '2027-01-15' };
  expect(adjustWorkout([createEasing('a', 0.5), createUndo('a')], moved)).toEqual({
    ...ORIGINAL,
    date: '2027-01-15',
  });
});

test('updates leave past and done workouts unchanged', () => {
  const state = createScheduleState({
    today: '2027-02-23',
    runs: [createRunOn('2027-02-23', { workoutId: 'intervals-7' })],
    adjustments: [createIntensityStep()],
  });
  expect(getWorkoutUpdates(state).map(({ id }) => id)).toEqual(['intervals-8']);
});

test('no update remains once the updates are stored', () => {
  const adjustments = [createIntensityStep(), createEasing('a', 0.5)];
  const updates = getWorkoutUpdates(createScheduleState({ adjustments }));
  const workouts = Object.fromEntries(updates.map((workout) => [workout.id, workout]));
  expect(getWorkoutUpdates(createScheduleState({ adjustments, workouts }))).toEqual([]);
});
