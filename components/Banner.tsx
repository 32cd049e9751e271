import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  color?: string;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** An inline notice, such as offline, weak GPS or an injury warning. */
export function Banner({
  icon: Icon,
  title,
  message,
  color = colors.warning,
  children,
}: BannerProps): ReactElement {
  const tint = {
    borderColor: applyOpacity(color, 0.35),
    backgroundColor: applyOpacity(color, 0.1),
  };
  return (
    <View style={[styles.banner, tint]}>
      <Row accessible role="status" aria-live="polite" style={styles.row}>
        <Icon size={18} color={color} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={title === undefined ? color : colors.text}>
            {message}
          </AppText>
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  row: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
});
