import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { showSuccessToast } from '@/components/toast';
import { spacing } from '@/constants/theme';
import { canPausePlan } from '@/lib/domain/plan-changes/pause';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { checkWorkoutChange } from '@/lib/domain/plan-changes/workout-change';
import { applyWorkoutChange } from '@/lib/stores/workout-actions';
import { SKIP_REASON_MAX_LENGTH } from '@/types/adaptation';
import type { Workout } from '@/types/plan';

import { ChangeCheckBanner } from './ChangeCheckBanner';

const REASONS = ['fatigue', 'pain', 'time', 'weather', 'illness', 'travel', 'other'] as const;

export interface WorkoutSheetProps {
  state: PlanState;
  workout: Workout;
  isVisible: boolean;
  onClose: () => void;
}

export function SkipSheet({ state, workout, isVisible, onClose }: WorkoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<(typeof REASONS)[number] | null>(null);
  const [otherText, setOtherText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const presetText = selectedReason ? t(`workout.skip.reasons.${selectedReason}`) : '';
  const reason = selectedReason === 'other' ? otherText.trim() : presetText;
  const change = { kind: 'skip', workoutId: workout.id, reason } as const;
  const isReasonMissing = hasSubmitted && reason === '';
  const isPauseReason = selectedReason === 'illness' || selectedReason === 'travel';

  const skipWorkout = async (): Promise<void> => {
    setHasSubmitted(true);
    if (reason === '') return;
    await applyWorkoutChange(change);
    onClose();
    showSuccessToast(t('workout.skip.done'));
  };

  const openPause = (): void => {
    onClose();
    router.navigate({ pathname: '/plan-pause', params: { reason: selectedReason } });
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('workout.skip.title')}
      message={t('workout.skip.message')}
      onClose={onClose}
    >
      <Row role="radiogroup" isWrapping gap={spacing.sm}>
        {REASONS.map((option) => (
          <ChoiceChip
            key={option}
            label={t(`workout.skip.reasons.${option}`)}
            isSelected={option === selectedReason}
            onPress={() => setSelectedReason(option)}
          />
        ))}
      </Row>
      {selectedReason === 'other' ? (
        <TextField
          autoFocus
          label={t('workout.skip.otherLabel')}
          value={otherText}
          maxLength={SKIP_REASON_MAX_LENGTH}
          error={isReasonMissing ? t('workout.skip.otherRequired') : undefined}
          onChangeText={setOtherText}
        />
      ) : (
        <FieldError message={isReasonMissing ? t('workout.skip.reasonRequired') : undefined} />
      )}
      <ChangeCheckBanner check={checkWorkoutChange(change, state)} />
      <Button label={t('workout.skip.confirm')} onPress={skipWorkout} />
      {isPauseReason && canPausePlan(state) && (
        <Button variant="ghost" label={t('workout.skip.pauseSuggestion')} onPress={openPause} />
      )}
    </BottomSheet>
  );
}
