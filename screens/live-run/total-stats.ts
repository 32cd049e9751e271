import type { StatProps } from '@/components/Stat';
import { t } from '@/constants/i18n';
import { formatDuration, formatKm, formatPace } from '@/lib/domain/format';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { Totals } from '@/lib/domain/tracking/totals';

// Over a shorter distance the average is mostly noise.
const MIN_PACE_DISTANCE_M = 30;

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
      value: formatPace(paceSecPerKm),
      unit: t('common.units.pace'),
      isCentered: true,
    },
  };
}
