import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type TextVariant, typography } from '@/constants/theme';

import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: string;
}

/** A number with its unit, small and grey, on the same baseline. */
export function Figure({ value, unit, variant = 'subtitle', color }: FigureProps): ReactElement {
  const isHuge = typography[variant].fontSize >= typography.largeFigure.fontSize;
  return (
    <View style={styles.figure}>
      <AppText variant={variant} color={color} isTabular numberOfLines={1}>
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText variant={isHuge ? 'lead' : 'caption'} color={colors.textSecondary}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

export interface StatProps extends FigureProps {
  label: string;
  isCentered?: boolean;
}

export function Stat({ label, isCentered = false, ...figure }: StatProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figure.value} ${figure.unit ?? ''}`.trim()}
      style={[styles.stat, isCentered && styles.centered]}
    >
      <Figure {...figure} />
      <AppText variant="label">{label}</AppText>
    </View>
  );
}

/** Stats side by side. They wrap when large text leaves no room. */
export function StatRow({ stats }: { stats: readonly StatProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  stat: { flexGrow: 1 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});
