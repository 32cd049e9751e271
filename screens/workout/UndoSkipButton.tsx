import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showErrorToast, showSuccessToast } from '@/components/toast';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { findUndoSkipRefusal } from '@/lib/domain/plan-changes/workout-change';
import { undoSkip } from '@/lib/stores/workout-actions';
import type { Workout } from '@/types/plan';

interface UndoSkipButtonProps {
  state: PlanState;
  workout: Workout;
}

export function UndoSkipButton({ state, workout }: UndoSkipButtonProps): ReactElement {
  const { t } = useTranslation();
  const restoreWorkout = async (): Promise<void> => {
    const refusal = findUndoSkipRefusal(state, workout);
    if (refusal) {
      showErrorToast(t(`workout.changeChecks.${refusal}`));
      return;
    }
    await undoSkip(workout.id);
    showSuccessToast(t('workout.skip.undone'));
  };
  return (
    <Button
      variant="secondary"
      icon={Undo2}
      label={t('workout.skip.undo')}
      onPress={restoreWorkout}
    />
  );
}
