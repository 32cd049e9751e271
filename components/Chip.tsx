import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  color?: string;
}

/** A read-only status or category. In a column, wrap it in a `Row` so that it does not stretch. */
export function Chip({ label, icon: Icon, color = colors.accent }: ChipProps): ReactElement {
  return (
    <Row gap={6} style={[styles.chip, { backgroundColor: applyOpacity(color) }]}>
      {Icon && <Icon size={14} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
