import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CompletionRing } from '@/components/CompletionRing';
import { Row } from '@/components/Row';
import { WorkoutRow } from '@/components/WorkoutRow';
import { WorkoutStatusChip } from '@/components/WorkoutStatusBadge';
import { colors, spacing } from '@/constants/theme';
import { describeDistance, getPhaseName } from '@/constants/workout-text';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getWeekProgress, summarizeWeek } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanWeek } from '@/lib/domain/plan/schedule';

import { openWorkout } from '../workout/workout-routes';
import { ExpandableCard } from './ExpandableCard';
import { describeWeekDates } from './plan-text';

export function PlanWeekCard({ state, week }: { state: PlanState; week: number }): ReactElement {
  const { t } = useTranslation();
  const { doneCount, workoutCount, plannedDistanceM } = summarizeWeek(state, week);
  const currentWeek = getPlanWeek(state.plan.startDate, state.today);
  const isCurrent = week === currentWeek;
  return (
    <ExpandableCard
      isInitiallyExpanded={week === Math.max(1, currentWeek)}
      accentColor={isCurrent ? colors.accent : undefined}
      header={
        <>
          <CompletionRing doneCount={doneCount} totalCount={workoutCount} />
          <View style={styles.text}>
            <Row isSpread isWrapping gap={spacing.xs}>
              <AppText variant="heading" color={isCurrent ? colors.accent : undefined}>
                {t(isCurrent ? 'plan.week.currentTitle' : 'plan.week.title', { week })}
              </AppText>
              <AppText variant="captionStrong" color={colors.textSecondary} isTabular>
                {describeDistance(plannedDistanceM)}
              </AppText>
            </Row>
            <AppText variant="caption">
              {t('plan.week.datesAndPhase', {
                dates: describeWeekDates(state.plan, week),
                phase: getPhaseName(state.plan.phases[week - 1] ?? 'base'),
              })}
            </AppText>
          </View>
        </>
      }
    >
      {getWeekProgress(state, week).map(({ workout, status }) => (
        <WorkoutRow
          key={workout.id}
          workout={workout}
          trailing={status === 'planned' ? undefined : <WorkoutStatusChip status={status} />}
          onPress={() => openWorkout(workout.id)}
        />
      ))}
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
