import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  isDisabled = false,
  style,
}: ChoiceChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hasHaptics
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
    >
      <AppText variant="bodyStrong" color={isSelected ? colors.onAccent : colors.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
});
