import type { StatProps } from '@/components/Stat';
import { t } from '@/constants/i18n';
import { colors } from '@/constants/theme';
import { formatDuration, formatKm, formatPace } from '@/lib/domain/format';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { Totals } from '@/lib/domain/tracking/totals';

// Over a shorter distance the average is mostly noise.
const MIN_PACE_DISTANCE_M = 30;

/** An unknown pace is dimmed, so that it is not read as a figure. */
export function formatLivePace(paceSecPerKm: number | null): { value: string; color?: string } {
  const color = paceSecPerKm === null ? colors.textTertiary : undefined;
  return { value: formatPace(paceSecPerKm), color };
}

export function getTotalStats({
  distanceM,
  movingTimeS,
}: Totals): Record<'distance' | 'time' | 'averagePace', StatProps> {
  const paceSecPerKm =
    distanceM >= MIN_PACE_DISTANCE_M ? calculatePace(distanceM, movingTimeS) : null;
  return {
    distance: {
      label: t('common.metrics.distance'),
      value: formatKm(distanceM),
      unit: t('common.units.km'),
      isCentered: true,
    },
    time: { label: t('common.metrics.time'), value: formatDuration(movingTimeS), isCentered: true },
    averagePace: {
      label: t('common.metrics.averagePace'),
      ...formatLivePace(paceSecPerKm),
      unit: t('common.units.pace'),
      isCentered: true,
    },
  };
}
