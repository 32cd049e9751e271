import Satellite from 'lucide-react-native/icons/satellite';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { colors } from '@/constants/theme';
import type { GpsSignal } from '@/lib/domain/tracking/live-metrics';

const SIGNAL_COLORS: Record<GpsSignal, string> = {
  searching: colors.textSecondary,
  strong: colors.success,
  fair: colors.accent,
  weak: colors.warning,
};

/** A null `signal` means a treadmill run. */
export function SignalChip({ signal }: { signal: GpsSignal | null }): ReactElement {
  const { t } = useTranslation();
  return signal ? (
    <Chip icon={Satellite} label={t(`liveRun.signal.${signal}`)} color={SIGNAL_COLORS[signal]} />
  ) : (
    <Chip icon={Timer} label={t('liveRun.treadmill')} color={colors.textSecondary} />
  );
}
