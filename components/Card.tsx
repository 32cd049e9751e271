import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { Touchable } from './Touchable';
import type { PressAction } from './use-press-handler';

interface CardProps {
  /** `row` is the smaller shape, for list items. */
  shape?: 'card' | 'row';
  /** Colours the border. */
  accentColor?: string;
  /** Fades `accentColor` down from the top edge. */
  isTinted?: boolean;
  onPress?: PressAction;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  shape = 'card',
  accentColor,
  isTinted = false,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const borderColor = accentColor ? applyOpacity(accentColor, 0.3) : colors.border;
  const cardStyle = [styles.surface, styles[shape], { borderColor }, style];
  const content = (
    <>
      {accentColor && isTinted && (
        <LinearGradient
          colors={[applyOpacity(accentColor, 0.1), applyOpacity(accentColor, 0)]}
          locations={[0, 0.7]}
          style={styles.tint}
        />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.md, borderWidth: 1, backgroundColor: colors.card, overflow: 'hidden' },
  card: { padding: spacing.screen, borderRadius: radii.card },
  row: { padding: spacing.lg, borderRadius: radii.row },
  tint: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
