import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StatRow } from '@/components/Stat';
import { formatDuration, formatKm, formatNumber, formatPace } from '@/lib/domain/format';
import type { Run } from '@/types/run';

type RunStatName = 'distance' | 'time' | 'pace' | 'calories' | 'effort';

// Four large figures need this width, and more when the run lasts an hour or longer.
const MIN_WIDTH_FOR_LARGE_FIGURES = 390;

export function RunStatRow(props: { run: Run; names: readonly RunStatName[] }): ReactElement {
  const { run, names } = props;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasRoom = width >= MIN_WIDTH_FOR_LARGE_FIGURES && run.movingTimeS < 3600;
  const figures: Record<RunStatName, { value: string; unit?: string }> = {
    distance: { value: formatKm(run.distanceM), unit: t('common.units.km') },
    time: { value: formatDuration(run.movingTimeS) },
    pace: { value: formatPace(run.avgPaceSecPerKm), unit: t('common.units.pace') },
    calories: { value: formatNumber(run.calories), unit: t('common.units.kcal') },
    effort:
      run.rpe === null
        ? { value: '–' }
        : { value: String(run.rpe), unit: t('common.units.outOfTen') },
  };
  return (
    <StatRow
      stats={names.map((name) => ({
        label: t(`common.metrics.${name}`),
        variant: hasRoom || names.length < 4 ? 'subtitle' : 'heading',
        ...figures[name],
      }))}
    />
  );
}
