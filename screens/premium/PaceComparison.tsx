import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ProgressBar } from '@/components/ProgressBar';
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

interface LabeledBarProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  progress: number;
  color?: string;
  trackColor?: string;
}

export function LabeledBar({ label, value, ...barProps }: LabeledBarProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.bar}>
      <Row isSpread>
        <AppText variant="caption" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="captionStrong" isTabular>
          {value}
        </AppText>
      </Row>
      <ProgressBar {...barProps} />
    </View>
  );
}

interface PaceComparisonProps extends PacePair {
  baselineLabel: string;
  currentLabel: string;
}

/** The current pace with its change, over one bar per period. A bar's length is the speed. */
export function PaceComparison({
  baselineLabel,
  currentLabel,
  ...paces
}: PaceComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { baselinePace, currentPace } = paces;
  const fastestPace = Math.min(baselinePace, currentPace);
  return (
    <>
      <Row isSpread isWrapping gap={spacing.xs}>
        <Figure
          variant="largeFigure"
          value={formatPace(currentPace)}
          unit={t('common.units.pace')}
        />
        <PaceChangeChip {...paces} />
      </Row>
      <LabeledBar
        label={currentLabel}
        value={formatPace(currentPace)}
        progress={fastestPace / currentPace}
        trackColor={colors.transparent}
      />
      <LabeledBar
        label={baselineLabel}
        value={formatPace(baselinePace)}
        progress={fastestPace / baselinePace}
        color={colors.muted}
        trackColor={colors.transparent}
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
  bar: { gap: 6 },
  text: { flexShrink: 1 },
  categoryRow: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  categoryText: { flexGrow: 1 },
});
