import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';

import type { WorkoutCategory } from '@/lib/domain/plan/workout-category';

import { colors } from './theme';

export const WORKOUT_APPEARANCE: Record<WorkoutCategory, { color: string; icon: LucideIcon }> = {
  easy: { color: colors.easy, icon: Footprints },
  long: { color: colors.long, icon: Route },
  intervals: { color: colors.intervals, icon: Zap },
  fartlek: { color: colors.fartlek, icon: Waves },
  race: { color: colors.accent, icon: Flag },
  rest: { color: colors.textSecondary, icon: Moon },
};
