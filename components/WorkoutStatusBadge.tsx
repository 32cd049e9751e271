import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import type { WorkoutStatus } from '@/types/plan';

import { Chip } from './Chip';

export const BADGE_SIZE = 24;

const STATUS_APPEARANCE = {
  done: { icon: Check, color: colors.success },
  skipped: { icon: SkipForward, color: colors.textSecondary },
  missed: { icon: X, color: colors.warning },
};

interface WorkoutStatusBadgeProps {
  progress: WorkoutProgress;
  isOnAccent?: boolean;
}

/** The workout's type while it is planned, and its outcome afterwards. */
export function WorkoutStatusBadge({
  progress: { workout, status },
  isOnAccent = false,
}: WorkoutStatusBadgeProps): ReactElement {
  const typeAppearance = WORKOUT_APPEARANCE[getWorkoutCategory(workout)];
  const Icon = (status === 'planned' ? typeAppearance : STATUS_APPEARANCE[status]).icon;
  const keepsTypeColor = status === 'planned' || status === 'done';
  const { color } = keepsTypeColor ? typeAppearance : STATUS_APPEARANCE[status];
  const isFilled = status === 'done' && !isOnAccent;
  const backgroundColor = isOnAccent ? colors.onAccent : applyOpacity(color, isFilled ? 1 : 0.18);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon size={14} strokeWidth={2.4} color={isFilled ? colors.onAccent : color} />
    </View>
  );
}

/** Renders nothing for a planned workout. */
export function WorkoutStatusChip({ status }: { status: WorkoutStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'planned') return null;
  return <Chip label={t(`workout.statuses.${status}`)} {...STATUS_APPEARANCE[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
