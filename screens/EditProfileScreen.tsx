import { Redirect, router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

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
import { toQuizAnswers } from '@/lib/domain/quiz/answers';
import { findAnswerErrors, findFirstInvalidStep } from '@/lib/domain/quiz/validation';
import { useDeviceStore } from '@/lib/stores/device-store';
import { saveProfile } from '@/lib/stores/profile-actions';
import type { Profile } from '@/types/profile';
import { QUIZ_STEPS, type QuizStep } from '@/types/quiz';

import { StepToggle } from './profile/StepToggle';
import { StepFields } from './quiz/StepFields';

function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const displayName = useDisplayName();
  const today = useDeviceStore((state) => state.today);
  const [savedAnswers, setSavedAnswers] = useState(toQuizAnswers(profile, displayName));
  const [answers, setAnswers] = useState(savedAnswers);
  const [expandedStep, setExpandedStep] = useState<QuizStep>();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isOfferingPlan, setIsOfferingPlan] = useState(false);
  const hasChanges = JSON.stringify(answers) !== JSON.stringify(savedAnswers);
  const leaveGuard = useLeaveGuard(hasChanges);
  const context = { today, savedRaceDate: savedAnswers.raceDate };
  const scrollRef = useRef<ScrollView>(null);
  const scrollTargetRef = useRef<QuizStep>(undefined);

  const expandStep = (step: QuizStep | undefined): void => {
    scrollTargetRef.current = step;
    setExpandedStep(step);
  };

  // A step's offset is known only once it has expanded and the previous one has collapsed.
  const handleStepLayout = (step: QuizStep, { nativeEvent }: LayoutChangeEvent): void => {
    if (step !== scrollTargetRef.current) return;
    scrollTargetRef.current = undefined;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.sm, animated: false });
  };

  const handleSave = async (): Promise<void> => {
    Keyboard.dismiss();
    const invalidStep = findFirstInvalidStep(answers, context);
    expandStep(invalidStep);
    setAreErrorsShown(invalidStep !== undefined);
    if (invalidStep) return;
    const { isTrainingChanged } = await saveProfile(answers);
    setSavedAnswers(answers);
    if (isTrainingChanged) setIsOfferingPlan(true);
    else showSuccessToast(t('profile.editor.saved'));
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('profile.editor.title')} />}
      footer={<Button label={t('common.save')} isDisabled={!hasChanges} onPress={handleSave} />}
    >
      {QUIZ_STEPS.map((step) => {
        const shownErrors = areErrorsShown ? findAnswerErrors(step, answers, context) : [];
        const isExpanded = step === expandedStep;
        return (
          <View key={step} onLayout={(event) => handleStepLayout(step, event)}>
            <StepToggle
              step={step}
              answers={answers}
              isExpanded={isExpanded}
              hasErrors={shownErrors.length > 0}
              onPress={() => expandStep(isExpanded ? undefined : step)}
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

/** A withdrawal on another phone can delete the profile, and saving must not restore it. */
export function EditProfileScreen(): ReactElement {
  const profile = useProfile();
  return profile ? <ProfileEditor profile={profile} /> : <Redirect href="/quiz" />;
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
