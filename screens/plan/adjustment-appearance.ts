import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pause from 'lucide-react-native/icons/pause';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { t } from '@/constants/i18n';
import type { WorkoutAdjustment } from '@/types/adaptation';

const ICONS = {
  down: TrendingDown,
  up: TrendingUp,
  request: Feather,
  fatigue: Feather,
  pain: HeartPulse,
  pause: Pause,
};

function getAppearanceKey(adjustment: WorkoutAdjustment): keyof typeof ICONS {
  if (adjustment.kind === 'pause') return 'pause';
  return adjustment.kind === 'intensity' ? adjustment.direction : adjustment.reason;
}

export function getAdjustmentAppearance(adjustment: WorkoutAdjustment): {
  icon: LucideIcon;
  title: string;
  reason: string;
} {
  const key = getAppearanceKey(adjustment);
  return {
    icon: ICONS[key],
    title: t(`adaptation.adjustments.${key}.title`),
    reason: t(`adaptation.adjustments.${key}.reason`),
  };
}
