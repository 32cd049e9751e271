import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type StatProps, StatRow } from '@/components/Stat';
import { t } from '@/constants/i18n';
import { colors, spacing } from '@/constants/theme';
import { formatKm } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { getPlanEndDate } from '@/lib/domain/plan/schedule';
import { getPeakDistanceM, getVolumeM } from '@/lib/domain/plan/weeks';
import type { Plan, PlanWithWorkouts } from '@/types/plan';

const MAX_PREDICTION_SHOWN_IN_MINUTES = 99;

function formatHours(totalMinutes: number): string {
  return t('planCreation.overview.hoursAndMinutes', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  });
}

function createPredictionStat({ minS, maxS }: NonNullable<Plan['prediction']>): StatProps {
  const label = t('planCreation.overview.prediction');
  const minMinutes = Math.floor(minS / 60);
  const maxMinutes = Math.ceil(maxS / 60);
  return maxMinutes > MAX_PREDICTION_SHOWN_IN_MINUTES
    ? { label, value: `${formatHours(minMinutes)}–${formatHours(maxMinutes)}` }
    : { label, value: `${minMinutes}–${maxMinutes}`, unit: t('common.units.min') };
}

export function PlanSummary({ plan, workouts }: PlanWithWorkouts): ReactElement {
  const unit = t('common.units.km');
  const stats = [
    { label: t('planCreation.overview.workoutCount'), value: String(workouts.length) },
    {
      label: t('planCreation.overview.totalDistance'),
      value: formatKm(getVolumeM(workouts), 0),
      unit,
    },
    plan.prediction
      ? createPredictionStat(plan.prediction)
      : {
          label: t('planCreation.overview.longestRun'),
          value: formatKm(getPeakDistanceM(workouts), 1),
          unit,
        },
  ];
  const goal = t(`common.goals.${plan.goal}`);
  const title =
    plan.readiness === 'notReady'
      ? t('planCreation.overview.baseTitle', { goal: goal.toLowerCase() })
      : t('planCreation.overview.title', { goal });
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>
          {t('planCreation.overview.dates', {
            start: formatDate(plan.startDate, 'dayFullMonth'),
            end: formatDate(getPlanEndDate(plan.startDate), 'dayFullMonth'),
          })}
        </AppText>
      </View>
      <StatRow stats={stats} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.xs },
  heading: { gap: 2 },
});
