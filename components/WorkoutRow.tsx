import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { describeMinutes, getWorkoutTitle } from '@/constants/workout-text';
import { capitalizeFirst, formatKm } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { getTotalDistanceM, getTotalDurationS } from '@/lib/domain/plan/segments';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Workout } from '@/types/plan';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';
import type { PressAction } from './use-press-handler';

interface WorkoutRowProps {
  workout: Workout;
  /** Replaces the distance. */
  trailing?: ReactNode;
  onPress?: PressAction;
}

/** Replaces the space between a figure and its unit with a no-break space. */
function preventUnitWrapping(text: string): string {
  return text.replace(/(\d) (h|min|s|km|m)\b/g, '$1\u00A0$2');
}

export function WorkoutRow({ workout, trailing, onPress }: WorkoutRowProps): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = WORKOUT_APPEARANCE[getWorkoutCategory(workout)];
  const title = preventUnitWrapping(getWorkoutTitle(workout));
  // The title of an interval session is only its repeats, and a row has no chip to name the type.
  const needsTypeName = workout.type === 'intervals' && workout.paceZone === 'interval';
  const content = (
    <>
      <IconDisc icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {needsTypeName
            ? t('workoutText.row.titleWithType', {
                type: t('common.workoutCategories.intervals'),
                title,
              })
            : title}
        </AppText>
        <AppText variant="caption">
          {t('workoutText.row.details', {
            weekday: capitalizeFirst(formatDate(workout.date, 'weekday')),
            duration: preventUnitWrapping(describeMinutes(getTotalDurationS(workout.segments))),
          })}
        </AppText>
      </View>
      {trailing ?? (
        <AppText variant="bodyStrong" color={colors.textSecondary} isTabular>
          {t('workoutText.amounts.km', { value: formatKm(getTotalDistanceM(workout.segments), 1) })}
        </AppText>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
