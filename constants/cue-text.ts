import { capitalizeFirst } from '@/lib/domain/format';
import { isEffortBased } from '@/lib/domain/plan/effort';
import { getMidPace, type WorkoutStep } from '@/lib/domain/plan/segments';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Cue } from '@/lib/domain/tracking/cues';
import { getTreadmillSpeedKmh, hasPaceTarget } from '@/lib/domain/tracking/live-metrics';
import type { Workout } from '@/types/plan';
import type { RunSetup } from '@/types/tracking';

import { t } from './i18n';
import { cues } from './strings/cues';
import { getStepName } from './workout-text';

type Unit = 'hours' | 'minutes' | 'seconds' | 'kilometers' | 'meters';

const PACE_ROUNDING_S = 5;

/** Speech engines misread figures such as `5:30` and `400 m`. Spells the integers from 0 to 999. */
function spellNumber(value: number): string {
  const { belowTwenty, tens, hundreds, oneHundred } = cues.numbers;
  if (value < 20) return belowTwenty[value] ?? '';
  if (value === 100) return oneHundred;
  const [words, base] = value < 100 ? [tens, 10] : [hundreds, 100];
  const word = words[Math.floor(value / base)] ?? '';
  return value % base === 0 ? word : word + cues.conjunction + spellNumber(value % base);
}

function spellQuantities(quantities: [Unit, number][]): string {
  return quantities
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => {
      const feminineWord = unit === 'hours' ? cues.numbers.feminine[count] : undefined;
      return t(`cues.units.${unit}`, { count, value: feminineWord ?? spellNumber(count) });
    })
    .join(cues.conjunction);
}

function spellDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  return spellQuantities([
    ['hours', Math.floor(totalS / 3600)],
    ['minutes', Math.floor(totalS / 60) % 60],
    ['seconds', totalS % 60],
  ]);
}

function spellDistance(distanceM: number): string {
  return spellQuantities([
    ['kilometers', Math.floor(distanceM / 1000)],
    ['meters', distanceM % 1000],
  ]);
}

function spellSpeed(speedKmh: number): string {
  const tenthCount = Math.round(speedKmh * 10);
  const whole = spellNumber(Math.floor(tenthCount / 10));
  if (tenthCount % 10 === 0) return whole;
  return t('cues.decimal', { whole, tenths: spellNumber(tenthCount % 10) });
}

/** A treadmill needs a new speed at every step; outdoors a block's pace is said once. */
function describeTarget(step: WorkoutStep, workout: Workout, isTreadmill: boolean): string | null {
  if (isTreadmill && !isEffortBased(workout)) {
    return t('cues.speed', { speed: spellSpeed(getTreadmillSpeedKmh(step)) });
  }
  if (step.kind !== 'run' || step.repeatIndex > 0 || !hasPaceTarget(workout, step)) return null;
  const paceSecPerKm = Math.round(getMidPace(step) / PACE_ROUNDING_S) * PACE_ROUNDING_S;
  return t('cues.pace', { duration: spellDuration(paceSecPerKm) });
}

function describeStep(step: WorkoutStep, workout: Workout, isTreadmill: boolean): string {
  const name = getStepName(step, getWorkoutCategory(workout));
  const title =
    step.kind === 'run' && step.repeat > 1
      ? t('cues.repeat', {
          name,
          number: spellNumber(step.repeatIndex + 1),
          total: spellNumber(step.repeat),
        })
      : name;
  const amount =
    step.distanceM === null ? spellDuration(step.durationS ?? 0) : spellDistance(step.distanceM);
  return [title, amount, describeTarget(step, workout, isTreadmill)]
    .filter((sentence) => sentence !== null)
    .map((sentence) => `${capitalizeFirst(sentence)}.`)
    .join(' ');
}

/** The words to speak. They lead with the action and spell every figure out. */
export function describeCue(cue: Cue, { workout, isTreadmill }: RunSetup): string {
  switch (cue.kind) {
    case 'step':
      return workout ? describeStep(cue.step, workout, isTreadmill) : '';
    case 'split':
      return t('cues.split', { km: spellNumber(cue.km), duration: spellDuration(cue.durationS) });
    case 'offPace':
      return t(`cues.offPace.${cue.verdict}`);
    default:
      return t(`cues.${cue.kind}`);
  }
}
