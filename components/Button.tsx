import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { type PressAction, usePressHandler } from './use-press-handler';

type ButtonVariant = 'primary' | 'secondary' | 'light' | 'danger' | 'ghost';

const CONTENT_COLORS: Record<ButtonVariant, string> = {
  primary: colors.onAccent,
  secondary: colors.text,
  light: colors.onAccent,
  danger: colors.error,
  ghost: colors.textSecondary,
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: PressAction;
  variant?: ButtonVariant;
  icon?: ComponentType<LucideProps>;
  isIconFilled?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconFilled = false,
  isCompact = variant === 'ghost',
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { isPending, handlePress } = usePressHandler(onPress);
  const isBusy = isLoading || isPending;
  const color = isDisabled ? colors.textTertiary : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && variant !== 'ghost' ? styles.secondary : styles[variant],
        style,
      ]}
    >
      {isBusy && <Spinner color={color} />}
      {Icon && !isBusy && <Icon size={20} color={color} fill={isIconFilled ? color : 'none'} />}
      <AppText
        variant={variant === 'primary' && !isCompact ? 'heading' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.track },
  light: { backgroundColor: colors.text },
  danger: { backgroundColor: applyOpacity(colors.error) },
  ghost: {},
});
