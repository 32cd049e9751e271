import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SegmentChart } from '@/components/SegmentChart';
import { colors } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { describeMinutes, getWorkoutTitle } from '@/constants/workout-text';
import { getTargetSegments, getTotalDurationS } from '@/lib/domain/plan/segments';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Workout } from '@/types/plan';

/** What the runner is about to start. A null `workout` is a free run. */
export function RunSummaryCard({ workout }: { workout: Workout | null }): ReactElement {
  const { t } = useTranslation();
  if (!workout) {
    return (
      <Card accentColor={colors.accent} isTinted>
        <AppText role="heading" variant="title">
          {t('liveRun.freeRun')}
        </AppText>
        <AppText color={colors.textSecondary}>{t('liveRun.setup.freeRunPurpose')}</AppText>
      </Card>
    );
  }
  const category = getWorkoutCategory(workout);
  const { color } = WORKOUT_APPEARANCE[category];
  const segments = getTargetSegments(workout);
  return (
    <Card accentColor={color} isTinted>
      <AppText variant="label" color={color}>
        {t('liveRun.setup.workoutLabel', {
          duration: describeMinutes(getTotalDurationS(segments)),
        })}
      </AppText>
      <AppText role="heading" variant="title">
        {getWorkoutTitle(workout)}
      </AppText>
      <SegmentChart segments={segments} category={category} height={36} />
    </Card>
  );
}
