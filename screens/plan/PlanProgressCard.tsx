import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { colors, spacing } from '@/constants/theme';
import { formatKm } from '@/lib/domain/format';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { summarizePlan } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanEndDate } from '@/lib/domain/plan/schedule';

import { describeDateRange } from './plan-text';

export function PlanProgressCard({ state }: { state: PlanState }): ReactElement {
  const { t } = useTranslation();
  const { goal, startDate } = state.plan;
  const { doneCount, workoutCount, distanceM, plannedDistanceM } = summarizePlan(state);
  return (
    <Card accentColor={colors.accent} isTinted>
      <View>
        <AppText role="heading" variant="subtitle">
          {t('plan.title', { goal: t(`common.goals.${goal}`) })}
        </AppText>
        <AppText variant="caption">
          {describeDateRange(startDate, getPlanEndDate(startDate))}
        </AppText>
      </View>
      <ProgressBar progress={doneCount / Math.max(1, workoutCount)} />
      <Row isSpread isWrapping gap={spacing.xs}>
        <AppText variant="captionStrong">
          {t('plan.doneCount', { doneCount, workoutCount })}
        </AppText>
        <AppText variant="caption">
          {t('plan.distanceProgress', {
            distance: formatKm(distanceM, 0),
            plannedDistance: formatKm(plannedDistanceM, 0),
          })}
        </AppText>
      </Row>
    </Card>
  );
}
