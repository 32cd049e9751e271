import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stat, type StatProps, StatRow } from '@/components/Stat';
import { spacing } from '@/constants/theme';
import { formatDuration, formatKm, formatNumber, formatPace } from '@/lib/domain/format';
import type { Run } from '@/types/run';

type RunStatName = 'distance' | 'time' | 'pace' | 'calories' | 'effort';

// Four large figures need this width, and more when the run lasts an hour or longer.
const MIN_WIDTH_FOR_LARGE_FIGURES = 390;
const MIN_WIDTH_FOR_ONE_ROW = 340;

export function RunStatRow(props: { run: Run; names: readonly RunStatName[] }): ReactElement {
  const { run, names } = props;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const hasRoom = scaledWidth >= MIN_WIDTH_FOR_LARGE_FIGURES && run.movingTimeS < 3600;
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
  const stats = names.map((name): StatProps => ({
    label: t(`common.metrics.${name}`),
    ...figures[name],
  }));
  if (stats.length < 4 || hasRoom) return <StatRow stats={stats} />;
  if (scaledWidth >= MIN_WIDTH_FOR_ONE_ROW) {
    return <StatRow stats={stats.map((stat) => ({ ...stat, variant: 'heading' }))} />;
  }
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <View key={stat.label} style={styles.cell}>
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%' },
});
