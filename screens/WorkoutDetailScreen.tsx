import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { WorkoutStatusChip } from '@/components/WorkoutStatusBadge';
import { colors, spacing } from '@/constants/theme';
import { getWorkoutPurpose } from '@/constants/workout-text';
import { usePlanState } from '@/hooks/use-plan-state';
import { getWorkoutAdjustments, isWorkoutEased } from '@/lib/domain/adaptation/adjustment-log';
import { capitalizeFirst } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { findProgress } from '@/lib/domain/plan-changes/plan-state';

import { getAdjustmentAppearance } from './plan/adjustment-appearance';
import { AdjustmentList } from './plan/AdjustmentList';
import { getWorkoutHeadline } from './plan/plan-text';
import { Glossary } from './workout/Glossary';
import { RaceTips } from './workout/RaceTips';
import { SegmentList } from './workout/SegmentList';
import { AdjustmentChip, CategoryChip } from './workout/WorkoutChips';
import { WorkoutFooter } from './workout/WorkoutFooter';
import { WorkoutOptions } from './workout/WorkoutOptions';
import { WorkoutOutcome } from './workout/WorkoutOutcome';
import { WorkoutStats } from './workout/WorkoutStats';

function WorkoutNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <StateView
        icon={CalendarX}
        title={t('workout.notFound.title')}
        message={t('workout.notFound.message')}
      >
        <Button label={t('workout.notFound.action')} onPress={() => router.dismissTo('/plan')} />
      </StateView>
    </Screen>
  );
}

export function WorkoutDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = usePlanState();
  const progress = state && findProgress(state, id);
  if (!progress) return <WorkoutNotFound />;

  const { workout, status } = progress;
  const adjustments = status === 'planned' ? getWorkoutAdjustments(state, id) : [];
  const lastAdjustment = adjustments.at(-1);
  return (
    <Screen
      header={<ScreenHeader title={capitalizeFirst(formatDate(workout.date, 'medium'))} />}
      footer={status !== 'skipped' && <WorkoutFooter key={id} state={state} progress={progress} />}
    >
      <Row gap={spacing.sm} isWrapping>
        <CategoryChip workout={workout} />
        <AdjustmentChip workout={workout} isEased={isWorkoutEased(state, id)} />
        <WorkoutStatusChip status={status} />
      </Row>
      <View style={styles.introduction}>
        <AppText role="heading" variant="largeTitle">
          {getWorkoutHeadline(workout)}
        </AppText>
        <AppText color={colors.textSecondary}>{getWorkoutPurpose(workout)}</AppText>
        {lastAdjustment && (
          <AppText variant="caption" color={colors.accent}>
            {t('adaptation.explanation', {
              reason: getAdjustmentAppearance(lastAdjustment).reason,
            })}
          </AppText>
        )}
      </View>
      <WorkoutOutcome state={state} progress={progress} />
      <Card>
        {status === 'done' && <AppText variant="label">{t('workout.statuses.planned')}</AppText>}
        <WorkoutStats workout={workout} />
      </Card>
      <SegmentList workout={workout} />
      <AdjustmentList state={state} adjustments={adjustments} />
      {status === 'planned' && workout.isRace && <RaceTips plan={state.plan} />}
      <Glossary workout={workout} level={state.plan.profile.level} />
      <WorkoutOptions state={state} progress={progress} />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
