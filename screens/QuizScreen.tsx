import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { showFailureToast } from '@/components/toast';
import { colors, spacing } from '@/constants/theme';
import {
  type AnswerError,
  findAnswerErrors,
  findFirstInvalidStep,
} from '@/lib/domain/quiz/validation';
import { useDeviceStore } from '@/lib/stores/device-store';
import { saveProfile } from '@/lib/stores/profile-actions';
import { updateAnswers, useQuizStore } from '@/lib/stores/quiz-store';
import { QUIZ_STEPS, quizStepSchema } from '@/types/quiz';

import { QuizHeader } from './quiz/QuizHeader';
import { StepFields } from './quiz/StepFields';

/** Errors of fields that are below the fold on a small phone. */
const TRAILING_ERRORS: readonly AnswerError[] = [
  'longestRunInvalid',
  'raceTimeInvalid',
  'raceDateInvalid',
  'preferredDaysMismatch',
  'healthConsentMissing',
  'guardianConsentMissing',
];

/** Shown at once, since another step or the passing of time causes them. */
const INDIRECT_ERRORS: readonly AnswerError[] = [
  'goalAboveLevel',
  'raceDateInvalid',
  'dayCountTooLow',
];

export function QuizScreen(): ReactElement {
  const { t } = useTranslation();
  const step = quizStepSchema.catch('level').parse(useLocalSearchParams().step);
  const stepIndex = QUIZ_STEPS.indexOf(step);
  const nextStep = QUIZ_STEPS[stepIndex + 1];
  const answers = useQuizStore((state) => state.answers);
  const today = useDeviceStore((state) => state.today);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const errors = findAnswerErrors(step, answers, { today });

  const showErrors = (firstError: AnswerError): void => {
    setAreErrorsShown(true);
    // The next frame has the messages laid out.
    requestAnimationFrame(() => {
      if (TRAILING_ERRORS.includes(firstError)) scrollRef.current?.scrollToEnd();
      else scrollRef.current?.scrollTo({ y: 0 });
    });
  };

  const submitAnswers = async (): Promise<void> => {
    // An earlier answer can expire while the quiz is open, as a race date does at midnight.
    const invalidStep = findFirstInvalidStep(answers, { today });
    if (invalidStep) {
      router.dismissTo(`/quiz/${invalidStep}`);
      return;
    }
    await saveProfile(answers);
    router.replace('/plan-creation/generating');
  };

  const handleContinue = async (): Promise<void> => {
    Keyboard.dismiss();
    if (errors[0]) showErrors(errors[0]);
    else if (nextStep) router.push(`/quiz/${nextStep}`, { dangerouslySingular: true });
    else await submitAnswers();
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={<QuizHeader stepIndex={stepIndex} />}
      footer={
        <Button label={t(nextStep ? 'common.continue' : 'quiz.submit')} onPress={handleContinue} />
      }
    >
      <AppText role="heading" variant="title" style={styles.title}>
        {t(`quiz.${step}.title`)}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.subtitle}>
        {t(`quiz.${step}.subtitle`)}
      </AppText>
      <StepFields
        step={step}
        answers={answers}
        shownErrors={errors.filter((error) => areErrorsShown || INDIRECT_ERRORS.includes(error))}
        onChange={(changes) => void updateAnswers(changes).catch(showFailureToast)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
  subtitle: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
