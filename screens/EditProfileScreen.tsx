import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FadeIn } from '@/components/FadeIn';
import { navigateBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { spacing } from '@/constants/theme';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useDisplayName, useProfile } from '@/hooks/use-records';
import { EMPTY_ANSWERS, toQuizAnswers } from '@/lib/domain/quiz/answers';
import { findAnswerErrors, findFirstInvalidStep } from '@/lib/domain/quiz/validation';
import { useDeviceStore } from '@/lib/stores/device-store';
import { saveProfile } from '@/lib/stores/profile-actions';
import { QUIZ_STEPS, type QuizStep } from '@/types/quiz';

import { StepToggle } from './profile/StepToggle';
import { StepFields } from './quiz/StepFields';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const displayName = useDisplayName();
  const today = useDeviceStore((state) => state.today);
  const [savedAnswers, setSavedAnswers] = useState(
    profile ? toQuizAnswers(profile, displayName) : EMPTY_ANSWERS,
  );
  const [answers, setAnswers] = useState(savedAnswers);
  const [expandedStep, setExpandedStep] = useState<QuizStep>();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isOfferingPlan, setIsOfferingPlan] = useState(false);
  const hasChanges = JSON.stringify(answers) !== JSON.stringify(savedAnswers);
  const leaveGuard = useLeaveGuard(hasChanges);
  const context = { today, savedRaceDate: savedAnswers.raceDate };

  const handleSave = async (): Promise<void> => {
    Keyboard.dismiss();
    const invalidStep = findFirstInvalidStep(answers, context);
    setExpandedStep(invalidStep);
    setAreErrorsShown(invalidStep !== undefined);
    if (invalidStep) return;
    const { isTrainingChanged } = await saveProfile(answers);
    setSavedAnswers(answers);
    if (isTrainingChanged) setIsOfferingPlan(true);
    else showSuccessToast(t('profile.editor.saved'));
  };

  return (
    <Screen
      header={<ScreenHeader title={t('profile.editor.title')} />}
      footer={<Button label={t('common.save')} isDisabled={!hasChanges} onPress={handleSave} />}
    >
      {QUIZ_STEPS.map((step) => {
        const shownErrors = areErrorsShown ? findAnswerErrors(step, answers, context) : [];
        const isExpanded = step === expandedStep;
        return (
          <View key={step}>
            <StepToggle
              step={step}
              answers={answers}
              isExpanded={isExpanded}
              hasErrors={shownErrors.length > 0}
              onPress={() => setExpandedStep(isExpanded ? undefined : step)}
            />
            {isExpanded && (
              <FadeIn style={styles.fields}>
                <StepFields
                  step={step}
                  answers={answers}
                  shownErrors={shownErrors}
                  onChange={(changes) => setAnswers((current) => ({ ...current, ...changes }))}
                />
              </FadeIn>
            )}
          </View>
        );
      })}
      <ConfirmSheet
        isVisible={isOfferingPlan}
        title={t('profile.editor.newPlanTitle')}
        message={t('profile.editor.newPlanMessage')}
        confirmLabel={t('profile.editor.newPlanConfirm')}
        cancelLabel={t('common.notNow')}
        onConfirm={() => {
          setIsOfferingPlan(false);
          router.replace('/plan-creation/generating');
        }}
        onClose={() => {
          setIsOfferingPlan(false);
          navigateBack();
        }}
      />
      <ConfirmSheet
        isVisible={leaveGuard.isAsking}
        isDestructive
        title={t('profile.editor.discardTitle')}
        message={t('profile.editor.discardMessage')}
        confirmLabel={t('profile.editor.discardConfirm')}
        cancelLabel={t('profile.editor.discardCancel')}
        onConfirm={leaveGuard.confirmLeave}
        onClose={leaveGuard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
