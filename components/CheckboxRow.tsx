import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      hasHaptics
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
      </View>
      <AppText variant="caption" color={colors.text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bar,
    borderWidth: 2,
    borderColor: colors.textTertiary,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
});
