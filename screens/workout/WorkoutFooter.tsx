import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/theme';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { canStartWorkout } from '@/lib/domain/plan-changes/workout-change';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';

import { MoveSheet } from './MoveSheet';
import { SkipSheet } from './SkipSheet';
import { openRun, startWorkout } from './workout-routes';

export interface WorkoutSectionProps {
  state: PlanState;
  progress: WorkoutProgress;
}

function OpenWorkoutActions({ state, progress }: WorkoutSectionProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'skip' | 'move' | null>(null);
  const { workout, status } = progress;
  const canStart = canStartWorkout(state, progress);
  const sheetProps = { state, workout, onClose: () => setOpenSheet(null) };
  return (
    <Row gap={spacing.sm} isWrapping>
      <Button
        variant="secondary"
        label={t('workout.skip.action')}
        onPress={() => setOpenSheet('skip')}
        style={styles.action}
      />
      {(canStart || status === 'planned') && (
        <Button
          variant="secondary"
          label={t('workout.move.action')}
          onPress={() => setOpenSheet('move')}
          style={styles.action}
        />
      )}
      {canStart && (
        <Button
          icon={Play}
          isIconFilled
          label={t('workout.start')}
          onPress={() => startWorkout(workout.id)}
          style={styles.mainAction}
        />
      )}
      <SkipSheet {...sheetProps} isVisible={openSheet === 'skip'} />
      <MoveSheet {...sheetProps} isVisible={openSheet === 'move'} />
    </Row>
  );
}

export function WorkoutFooter({ state, progress }: WorkoutSectionProps): ReactElement {
  const { t } = useTranslation();
  const { run } = progress;
  if (run) return <Button label={t('home.day.openRun')} onPress={() => openRun(run.id)} />;
  return <OpenWorkoutActions state={state} progress={progress} />;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.lg },
  mainAction: { flexGrow: 6 },
});
