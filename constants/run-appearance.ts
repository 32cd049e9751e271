import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { getWorkoutCategory, type WorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Run } from '@/types/run';

import { t } from './i18n';
import { colors } from './theme';
import { WORKOUT_APPEARANCE } from './workout-appearance';

type RunOrigin = Run['source'] | 'treadmill';

const ORIGIN_ICONS: Record<RunOrigin, LucideIcon> = {
  gps: MapPin,
  manual: PencilLine,
  health: Heart,
  treadmill: Gauge,
};

/** Null for a run that is linked to no workout. */
export function getRunCategory({ workoutType, isRace }: Run): WorkoutCategory | null {
  return workoutType === null ? null : getWorkoutCategory({ type: workoutType, isRace });
}

export function getRunAppearance(run: Run): {
  name: string;
  color: string;
  originName: string;
  originIcon: LucideIcon;
} {
  const category = getRunCategory(run);
  const origin = run.isTreadmill ? 'treadmill' : run.source;
  return {
    name: category ? t(`common.workoutCategories.${category}`) : t('runs.freeRun'),
    color: category ? WORKOUT_APPEARANCE[category].color : colors.text,
    originName: t(`runs.origins.${origin}`),
    originIcon: ORIGIN_ICONS[origin],
  };
}
