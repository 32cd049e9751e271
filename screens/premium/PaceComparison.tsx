import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, spacing } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { formatPace } from '@/lib/domain/format';
import type {
  CategoryComparison,
  PaceCategory,
  PacePair,
} from '@/lib/domain/premium/pace-comparison';

import { LabeledBar } from './LabeledBar';

// Paces differ by a few percent, which bars that start at zero would not show.
const BAR_DIFFERENCE_GAIN = 5;
const MIN_BAR_RATIO = 0.3;
/** On a narrower screen, the chip does not fit beside the large figure. */
const MIN_LARGE_FIGURE_WIDTH = 375;

function PaceChangeChip({ baselinePace, currentPace }: PacePair): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.abs(currentPace - baselinePace);
  if (seconds === 0) {
    return <Chip icon={Minus} color={colors.textSecondary} label={t('dashboard.pace.unchanged')} />;
  }
  return currentPace < baselinePace ? (
    <Chip
      icon={TrendingUp}
      color={colors.success}
      label={t('dashboard.pace.faster', { seconds })}
    />
  ) : (
    <Chip
      icon={TrendingDown}
      color={colors.warning}
      label={t('dashboard.pace.slower', { seconds })}
    />
  );
}

interface PaceComparisonProps extends PacePair {
  baselineLabel: string;
  currentLabel: string;
}

/** The current pace with its change, over one bar per period. The faster bar is longer. */
export function PaceComparison({
  baselineLabel,
  currentLabel,
  ...paces
}: PaceComparisonProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_LARGE_FIGURE_WIDTH;
  const { baselinePace, currentPace } = paces;
  const fastestPace = Math.min(baselinePace, currentPace);
  const getBarRatio = (pace: number): number =>
    Math.max(MIN_BAR_RATIO, 1 - BAR_DIFFERENCE_GAIN * (1 - fastestPace / pace));
  return (
    <>
      <Row isSpread isWrapping gap={spacing.xs}>
        <Figure
          variant={isNarrow ? 'figure' : 'largeFigure'}
          value={formatPace(currentPace)}
          unit={t('common.units.pace')}
        />
        <PaceChangeChip {...paces} />
      </Row>
      <LabeledBar
        label={currentLabel}
        value={formatPace(currentPace)}
        progress={getBarRatio(currentPace)}
      />
      <LabeledBar
        label={baselineLabel}
        value={formatPace(baselinePace)}
        progress={getBarRatio(baselinePace)}
        color={colors.muted}
      />
    </>
  );
}

interface CategoryRowProps {
  category: PaceCategory;
  description?: string;
  children: ReactNode;
}

export function CategoryRow({ category, description, children }: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { icon: Icon, color } =
    category === 'free'
      ? { ...WORKOUT_APPEARANCE.easy, color: colors.textSecondary }
      : WORKOUT_APPEARANCE[category];
  return (
    <Row accessible isWrapping gap={spacing.sm} style={styles.categoryRow}>
      <Icon size={18} color={color} />
      <View style={styles.categoryText}>
        <AppText variant="captionStrong">{t(`dashboard.pace.categories.${category}`)}</AppText>
        {description !== undefined && (
          <AppText variant="caption" isTabular>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

export function CategoryComparisonRow({
  comparison,
}: {
  comparison: CategoryComparison;
}): ReactElement {
  const { t } = useTranslation();
  const description = t('dashboard.pace.change', {
    baseline: formatPace(comparison.baselinePace),
    current: formatPace(comparison.currentPace),
  });
  return (
    <CategoryRow category={comparison.category} description={description}>
      <PaceChangeChip {...comparison} />
    </CategoryRow>
  );
}

const styles = StyleSheet.create({
  categoryRow: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  categoryText: { flexGrow: 1 },
});
