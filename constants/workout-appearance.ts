import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';

import type { WorkoutType } from '@/types/plan';

import { colors } from './theme';

/** A workout type as it is shown: the race looks different from other long runs. */
export type WorkoutCategory = WorkoutType | 'race';

export function getWorkoutCategory(workout: {
  type: WorkoutType;
  isRace: boolean;
}): WorkoutCategory {
  return workout.isRace ? 'race' : workout.type;
}

export const WORKOUT_APPEARANCE: Record<WorkoutCategory, { color: string; icon: LucideIcon }> = {
  easy: { color: colors.easy, icon: Footprints },
  long: { color: colors.long, icon: Route },
  intervals: { color: colors.intervals, icon: Zap },
  fartlek: { color: colors.fartlek, icon: Waves },
  race: { color: colors.accent, icon: Flag },
  rest: { color: colors.textSecondary, icon: Moon },
};
