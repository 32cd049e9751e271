import { createGuidance } from '@/lib/domain/tracking/guidance';
import { createSegment, createWorkout } from '@/tests/support/records';
import { createIntervalWorkout, createRunWalkWorkout } from '@/tests/support/tracking';

import { describeCue } from './cue-text';

function describeStepAt(stepIndex, workout, isTreadmill = false) {
  const setup = { workout, isTreadmill };
  return describeCue({ kind: 'step', step: createGuidance(setup).steps[stepIndex] }, setup);
}

it.each([
  [0, 'Aquecimento. Dez minutos.'],
  [
    1,
    'Tiro um de seis. Quatrocentos metros. Ritmo de cinco minutos e vinte segundos por quilômetro.',
  ],
  [2, 'Trote. Um minuto e trinta segundos.'],
  [3, 'Tiro dois de seis. Quatrocentos metros.'],
])('describes step %i of an interval workout', (stepIndex, text) => {
  expect(describeStepAt(stepIndex, createIntervalWorkout())).toBe(text);
});

it('gives a time and a speed on a treadmill', () => {
  expect(describeStepAt(3, createIntervalWorkout(), true)).toBe(
    'Tiro dois de seis. Dois minutos e oito segundos. Velocidade onze vírgula três.',
  );
});

it('gives no pace in a run/walk workout', () => {
  expect(describeStepAt(0, createRunWalkWorkout())).toBe('Corrida leve um de três. Um minuto.');
});

it.each([
  [{ distanceM: 21_100 }, 'Vinte e um quilômetros e cem metros.'],
  [{ distanceM: 42_195 }, 'Quarenta e dois quilômetros e cento e noventa e cinco metros.'],
  [{ distanceM: null, durationS: 7260 }, 'Duas horas e um minuto.'],
])('spells %p', (amount, text) => {
  expect(describeStepAt(0, createWorkout({ segments: [createSegment(amount)] }))).toContain(text);
});

it('rounds a split to whole seconds', () => {
  expect(describeCue({ kind: 'split', km: 3, durationS: 299.6 }, {})).toBe(
    'Quilômetro três em cinco minutos.',
  );
});
