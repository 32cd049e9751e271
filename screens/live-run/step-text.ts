import { t } from '@/constants/i18n';
import { describeStepAmount, getStepName } from '@/constants/workout-text';
import type { WorkoutStep } from '@/lib/domain/plan/segments';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Workout } from '@/types/plan';

/** `Tiro 4 de 6`, or the name alone for a step that is not a repeated effort. */
export function getStepTitle(step: WorkoutStep, workout: Workout): string {
  const name = getStepName(step, getWorkoutCategory(workout));
  return step.kind === 'run' && step.repeat > 1
    ? t('liveRun.step.repeat', { name, number: step.repeatIndex + 1, total: step.repeat })
    : name;
}

/** `Trote · 90 s` */
export function summarizeStep(step: WorkoutStep, workout: Workout): string {
  return t('liveRun.step.summary', {
    name: getStepName(step, getWorkoutCategory(workout)),
    amount: describeStepAmount(step),
  });
}
