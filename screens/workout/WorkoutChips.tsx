import Feather from 'lucide-react-native/icons/feather';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { formatNumber } from '@/lib/domain/format';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Workout } from '@/types/plan';

export function CategoryChip({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const category = getWorkoutCategory(workout);
  return (
    <Chip label={t(`common.workoutCategories.${category}`)} {...WORKOUT_APPEARANCE[category]} />
  );
}

interface AdjustmentChipProps {
  workout: Workout;
  isEased: boolean;
}

/** Renders nothing for a workout that is as it was generated. */
export function AdjustmentChip({ workout, isEased }: AdjustmentChipProps): ReactElement | null {
  const { t } = useTranslation();
  if (isEased) return <Chip icon={Feather} label={t('workout.eased')} />;
  if (workout.intensityFactor === 1) return null;
  const factor = formatNumber(workout.intensityFactor, 2);
  return <Chip icon={Sparkles} label={t('workout.intensity', { factor })} />;
}
