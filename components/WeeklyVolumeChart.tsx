import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { formatKm } from '@/lib/domain/format';
import { getVolumeM, groupWorkoutsByWeek } from '@/lib/domain/plan/weeks';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Workout } from '@/types/plan';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

const MAX_BAR_HEIGHT = 104;
/** Below this, whole kilometres would make growth of 10% look far steeper. */
const MIN_VOLUME_SHOWN_WHOLE_M = 15_000;
/** From the bottom of a bar to its top. */
const STACKED_CATEGORIES = ['easy', 'fartlek', 'intervals', 'long', 'race'] as const;

interface WeekBarProps {
  week: number;
  workouts: readonly Workout[];
  maxVolumeM: number;
  currentWeek: number | undefined;
}

function WeekBar({ week, workouts, maxVolumeM, currentWeek }: WeekBarProps): ReactElement {
  const { t } = useTranslation();
  const volumeM = getVolumeM(workouts);
  const hasFraction = maxVolumeM < MIN_VOLUME_SHOWN_WHOLE_M;
  const isCurrent = week === currentWeek;
  const isDimmed = currentWeek !== undefined && !isCurrent;
  const blocks = STACKED_CATEGORIES.map((category) => ({
    category,
    distanceM: getVolumeM(workouts.filter((workout) => getWorkoutCategory(workout) === category)),
  })).filter(({ distanceM }) => distanceM > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('workoutText.volumeChart.weekDescription', {
        week,
        distance: formatKm(volumeM, 1),
      })}
      style={styles.column}
    >
      {workouts.some(({ isRace }) => isRace) && <Flag size={14} color={colors.accent} />}
      <AppText
        variant={hasFraction ? 'micro' : 'captionStrong'}
        color={isDimmed ? colors.textSecondary : colors.text}
        numberOfLines={1}
        adjustsFontSizeToFit
        isTabular
      >
        {formatKm(volumeM, hasFraction ? 1 : 0)}
      </AppText>
      <View
        style={[
          styles.bar,
          isDimmed && styles.dimmed,
          { height: (MAX_BAR_HEIGHT * volumeM) / maxVolumeM },
        ]}
      >
        {blocks.map(({ category, distanceM }) => (
          <View
            key={category}
            style={[
              styles.block,
              { flexGrow: distanceM, backgroundColor: WORKOUT_APPEARANCE[category].color },
            ]}
          />
        ))}
      </View>
      <AppText variant="micro" color={isCurrent ? colors.accent : undefined}>
        {t('workoutText.volumeChart.week', { week })}
      </AppText>
    </View>
  );
}

interface WeeklyVolumeChartProps {
  workouts: readonly Workout[];
  /** Dims the other weeks. */
  currentWeek?: number;
}

/** A card with one bar per plan week, stacked by workout type. */
export function WeeklyVolumeChart({ workouts, currentWeek }: WeeklyVolumeChartProps): ReactElement {
  const { t } = useTranslation();
  const weeks = groupWorkoutsByWeek(workouts);
  const maxVolumeM = Math.max(1, ...weeks.map(getVolumeM));
  const legendCategories = STACKED_CATEGORIES.filter(
    (category) =>
      category !== 'race' && workouts.some((workout) => getWorkoutCategory(workout) === category),
  );
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('workoutText.volumeChart.title')}
      </AppText>
      <Row gap={6} style={styles.bars}>
        {weeks.map((weekWorkouts, weekIndex) => (
          <WeekBar
            key={weekIndex}
            week={weekIndex + 1}
            workouts={weekWorkouts}
            maxVolumeM={maxVolumeM}
            currentWeek={currentWeek}
          />
        ))}
      </Row>
      <Row isWrapping style={styles.legend}>
        {legendCategories.map((category) => (
          <Row key={category} gap={6}>
            <View style={[styles.dot, { backgroundColor: WORKOUT_APPEARANCE[category].color }]} />
            <AppText variant="caption">{t(`workoutText.volumeChart.legend.${category}`)}</AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { alignSelf: 'stretch', flexDirection: 'column-reverse', gap: 2, marginBottom: 2 },
  block: { flexBasis: 0, borderRadius: radii.bar },
  dimmed: { opacity: 0.4 },
  legend: { justifyContent: 'center', rowGap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
