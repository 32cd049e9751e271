import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred on one line. */
export function Row({
  gap = spacing.md,
  isSpread = false,
  isWrapping = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { gap }, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
