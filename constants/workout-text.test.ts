import { isHardWorkout } from '@/lib/domain/plan/segments';
import { createDraft, NEVER_RUNS } from '@/tests/support/plans';

import {
  describeMinutes,
  describeStepAmount,
  getWorkoutPurpose,
  getWorkoutTitle,
} from './workout-text';

test.each([
  [{ distanceM: 400, durationS: null }, '400 m'],
  [{ distanceM: 1000, durationS: null }, '1 km'],
  [{ distanceM: 21_097, durationS: null }, '21,1 km'],
  [{ distanceM: null, durationS: 90 }, '90 s'],
  [{ distanceM: null, durationS: 270 }, '4 min 30 s'],
  [{ distanceM: null, durationS: 600 }, '10 min'],
])('describes %j as %s', (amount, expected) => {
  expect(describeStepAmount(amount)).toBe(expected);
});

test('rounds 59 min 45 s up to the hour', () => {
  expect(describeMinutes(3585)).toBe('1 h');
});

test('titles hard workouts by their repeats', () => {
  expect(createDraft().workouts.filter(isHardWorkout).map(getWorkoutTitle).slice(0, 5)).toEqual([
    'Fartlek 8 × 30 s',
    'Fartlek 7 × 1 min',
    '4 × 400 m',
    'Fartlek 5 × 2 min',
    'Limiar 4 × 3 min',
  ]);
});

test('titles the race week’s rehearsal by its pace', () => {
  expect(getWorkoutTitle(createDraft().workouts.at(-3))).toBe('Ritmo de prova 3 × 400 m');
});

test.each([
  [0, 'Corrida e caminhada'],
  [1, 'Caminhada'],
  [-6, '25 min de corrida'],
  [-1, 'Prova de 5 km'],
])('titles a beginner’s workout at index %i "%s"', (index, expected) => {
  const { workouts } = createDraft({ ...NEVER_RUNS, preferredDays: [1, 2, 3, 4, 5] });
  expect(getWorkoutTitle(workouts.at(index))).toBe(expected);
});

test('the purpose of a fartlek explains the term', () => {
  expect(getWorkoutPurpose(createDraft().workouts[1])).toMatch(/^Fartlek é brincar com o ritmo/);
});
