import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { colors, radii, spacing } from '@/constants/theme';
import { formatKm, formatPace } from '@/lib/domain/format';
import { clampValue } from '@/lib/domain/math';
import type { Split } from '@/types/run';

import { SectionCard } from './SectionCard';

const FULL_SPLIT_M = 1000;
// The pace of a shorter remainder is mostly noise.
const MIN_SHOWN_SPLIT_M = 50;
// Splits differ by a few percent, which bars in plain proportion to speed would not show.
const BAR_CONTRAST_EXPONENT = 2.5;
const MIN_BAR_RATIO = 0.08;

function SplitRow(props: {
  split: Split;
  bestPaceSecPerKm: number;
  isFastest: boolean;
}): ReactElement {
  const { split, bestPaceSecPerKm, isFastest } = props;
  const { t } = useTranslation();
  const km = split.distanceM < FULL_SPLIT_M ? formatKm(split.distanceM) : String(split.km);
  const pace = formatPace(split.paceSecPerKm);
  const speedRatio = bestPaceSecPerKm / Math.max(1, split.paceSecPerKm);
  const barRatio = clampValue(speedRatio ** BAR_CONTRAST_EXPONENT, MIN_BAR_RATIO, 1);
  return (
    <Row
      accessible
      role="group"
      aria-label={t(isFastest ? 'runs.detail.fastestSplit' : 'runs.detail.split', { km, pace })}
      gap={spacing.sm}
    >
      <AppText variant="captionStrong" color={colors.textSecondary} isTabular style={styles.km}>
        {km}
      </AppText>
      <View style={styles.barArea}>
        <View
          style={[styles.bar, isFastest && styles.fastestBar, { width: `${barRatio * 100}%` }]}
        />
      </View>
      <AppText
        variant="bodyStrong"
        color={isFastest ? colors.accent : colors.text}
        align="right"
        isTabular
        style={styles.pace}
      >
        {pace}
      </AppText>
    </Row>
  );
}

export function SplitsCard({ splits }: { splits: readonly Split[] }): ReactElement | null {
  const { t } = useTranslation();
  const shownSplits = splits.filter((split) => split.distanceM >= MIN_SHOWN_SPLIT_M);
  if (shownSplits.length === 0) return null;
  const fullSplits = shownSplits.filter((split) => split.distanceM >= FULL_SPLIT_M);
  const bestPaceSecPerKm = Math.min(...fullSplits.map((split) => split.paceSecPerKm));
  const fastestSplit = fullSplits.find((split) => split.paceSecPerKm === bestPaceSecPerKm);
  return (
    <SectionCard title={t('runs.detail.splits')} note={t('runs.detail.paceUnit')}>
      <View style={styles.rows}>
        {shownSplits.map((split) => (
          <SplitRow
            key={split.km}
            split={split}
            bestPaceSecPerKm={bestPaceSecPerKm}
            isFastest={split === fastestSplit}
          />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  km: { minWidth: 32 },
  barArea: { flex: 1 },
  bar: { height: 12, borderRadius: radii.bar, backgroundColor: colors.muted },
  fastestBar: { backgroundColor: colors.accent },
  pace: { minWidth: 44 },
});
