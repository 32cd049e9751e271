import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { WorkoutStatusChip } from '@/components/WorkoutStatusBadge';
import { colors, spacing } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { isWorkoutEased } from '@/lib/domain/adaptation/adjustment-log';
import { formatDate } from '@/lib/domain/format-date';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';

import { getWorkoutHeadline } from '../plan/plan-text';
import { UndoSkipButton } from '../workout/UndoSkipButton';
import { openRun, openWorkout, startWorkout } from '../workout/workout-routes';
import { AdjustmentChip, CategoryChip } from '../workout/WorkoutChips';
import type { WorkoutSectionProps } from '../workout/WorkoutFooter';
import { WorkoutResultStats, WorkoutStats } from '../workout/WorkoutStats';

function WorkoutCardBody({ state, progress }: WorkoutSectionProps): ReactElement {
  const { t } = useTranslation();
  const { workout, status, run } = progress;
  if (run) return <WorkoutResultStats run={run} />;
  if (status === 'skipped') {
    return (
      <AppText color={colors.textSecondary}>
        {t('workout.skipReason', { reason: workout.skipReason ?? '' })}
      </AppText>
    );
  }
  const isEased = isWorkoutEased(state, workout.id);
  return (
    <>
      {(isEased || workout.intensityFactor !== 1) && (
        <Row>
          <AdjustmentChip workout={workout} isEased={isEased} />
        </Row>
      )}
      <WorkoutStats workout={workout} isPacePreferred />
    </>
  );
}

function WorkoutCardAction({ state, progress }: WorkoutSectionProps): ReactElement {
  const { t } = useTranslation();
  const { workout, status, run } = progress;
  if (run) {
    return (
      <Button variant="secondary" label={t('home.day.openRun')} onPress={() => openRun(run.id)} />
    );
  }
  if (status === 'skipped') return <UndoSkipButton state={state} workout={workout} />;
  return workout.date === state.today ? (
    <Button
      icon={Play}
      isIconFilled
      label={t(workout.isRace ? 'home.day.startRace' : 'home.day.start')}
      onPress={() => startWorkout(workout.id)}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('home.day.openWorkout')}
      onPress={() => openWorkout(workout.id)}
    />
  );
}

export function WorkoutCard({ state, progress }: WorkoutSectionProps): ReactElement {
  const { t } = useTranslation();
  const { workout, status } = progress;
  const todayLabel = t(workout.isRace ? 'home.day.raceDay' : 'home.day.todayWorkout');
  const accentColors = {
    planned: WORKOUT_APPEARANCE[getWorkoutCategory(workout)].color,
    done: colors.success,
    skipped: undefined,
    missed: undefined,
  };
  return (
    <Card accentColor={accentColors[status]} isTinted>
      <Touchable
        accessibilityHint={t('home.day.openWorkout')}
        onPress={() => openWorkout(workout.id)}
        style={styles.summary}
      >
        <Row isSpread isWrapping gap={spacing.sm}>
          <CategoryChip workout={workout} />
          {status === 'planned' ? (
            <AppText variant="label">
              {workout.date === state.today ? todayLabel : formatDate(workout.date, 'short')}
            </AppText>
          ) : (
            <WorkoutStatusChip status={status} />
          )}
        </Row>
        <Row>
          <AppText variant="title" style={styles.title}>
            {getWorkoutHeadline(workout)}
          </AppText>
          <ChevronRight size={20} color={colors.textSecondary} />
        </Row>
        <WorkoutCardBody state={state} progress={progress} />
      </Touchable>
      <WorkoutCardAction state={state} progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md }, title: { flex: 1 } });
