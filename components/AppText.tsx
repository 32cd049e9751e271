import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, type TextVariant, typography } from '@/constants/theme';

const MAX_TEXT_SCALE = 1.6;
// Titles and figures are large already, and at full scale they overflow a small phone.
const MAX_LARGE_TEXT_SCALE = 1.15;
const LARGE_FONT_SIZE = 22;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to white, or to grey for `caption`, `label` and `micro`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures that change or line up. */
  isTabular?: boolean;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label', 'micro'];

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[typography[variant], { color, textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
