import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { formatDate } from '@/lib/domain/format-date';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import type { CalendarDate } from '@/types/primitives';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { BADGE_SIZE, WorkoutStatusBadge } from './WorkoutStatusBadge';

export const DAY_PILL_HEIGHT = 86;
// Seven pills share the width of the screen, which leaves no room for larger text.
const MAX_TEXT_SCALE = 1.15;

interface DayPillProps {
  date: CalendarDate;
  /** Undefined on a day with no workout. */
  progress: WorkoutProgress | undefined;
  isSelected: boolean;
  isToday: boolean;
  isDimmed?: boolean;
  onSelect: (date: CalendarDate) => void;
}

/** One day of a week strip. It fills the width of its parent. */
export function DayPill({
  date,
  progress,
  isSelected,
  isToday,
  isDimmed = false,
  onSelect,
}: DayPillProps): ReactElement {
  const { t } = useTranslation();
  const category = progress ? getWorkoutCategory(progress.workout) : 'rest';
  const label = [
    isToday && t('home.day.today'),
    formatDate(date, 'medium'),
    t(`common.workoutCategories.${category}`),
    progress && t(`workout.statuses.${progress.status}`),
  ];
  const unselectedColor = isToday ? colors.accent : undefined;
  const textColor = isSelected ? colors.onAccent : unselectedColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      hasHaptics
      onPress={() => onSelect(date)}
      style={[
        styles.pill,
        isToday && styles.today,
        isSelected ? styles.selected : isDimmed && styles.dimmed,
      ]}
    >
      <AppText variant="label" color={textColor} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {formatDate(date, 'weekdayAbbreviation')}
      </AppText>
      <AppText variant="heading" color={textColor} maxFontSizeMultiplier={MAX_TEXT_SCALE} isTabular>
        {formatDate(date, 'day')}
      </AppText>
      <View style={styles.badgeSlot}>
        {progress ? (
          <WorkoutStatusBadge progress={progress} isOnAccent={isSelected} />
        ) : (
          <View style={styles.restDot} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'stretch',
    height: DAY_PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: 2,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.accentDark },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  dimmed: { opacity: 0.45 },
  badgeSlot: { height: BADGE_SIZE, justifyContent: 'center', marginTop: 1 },
  restDot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
});
