import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Replaces the check mark and the padlock. */
  trailing?: ReactNode;
}

/** One option of a single choice. */
export function OptionCard({
  title,
  description,
  isSelected,
  isDisabled = false,
  onPress,
  leading,
  trailing,
}: OptionCardProps): ReactElement {
  const unselectedColor = isDisabled ? colors.textSecondary : colors.text;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      hasHaptics
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="heading" color={isSelected ? colors.accent : unselectedColor}>
          {title}
        </AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      {trailing ?? (
        <>
          {isSelected && <CircleCheck size={24} color={colors.accent} />}
          {isDisabled && <Lock size={18} color={colors.textSecondary} />}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.07) },
  text: { flex: 1, gap: 2 },
});
