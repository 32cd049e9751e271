import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswerError } from '@/lib/domain/quiz/validation';
import type { QuizStep } from '@/types/quiz';

import { BodyStep } from './BodyStep';
import { DaysStep } from './DaysStep';
import { DurationStep } from './DurationStep';
import { GoalStep } from './GoalStep';
import { InjuriesStep } from './InjuriesStep';
import { LevelStep } from './LevelStep';
import type { StepProps } from './step-props';

const STEP_COMPONENTS: Record<QuizStep, ComponentType<StepProps>> = {
  level: LevelStep,
  goal: GoalStep,
  days: DaysStep,
  duration: DurationStep,
  body: BodyStep,
  injuries: InjuriesStep,
};

interface StepFieldsProps extends Omit<StepProps, 'getErrorMessage'> {
  step: QuizStep;
  shownErrors: readonly AnswerError[];
}

/** The fields of one step, shared by the quiz and the profile editor. */
export function StepFields({
  step,
  shownErrors,
  answers,
  onChange,
}: StepFieldsProps): ReactElement {
  const { t } = useTranslation();
  const Fields = STEP_COMPONENTS[step];
  const getErrorMessage = (...errors: AnswerError[]): string | undefined => {
    const error = errors.find((candidate) => shownErrors.includes(candidate));
    return error && t(`quiz.errors.${error}`, { count: answers.daysPerWeek ?? 0 });
  };
  return <Fields answers={answers} getErrorMessage={getErrorMessage} onChange={onChange} />;
}
