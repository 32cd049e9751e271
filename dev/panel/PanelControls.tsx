import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

interface PanelRowProps {
  label: string;
  children: ReactNode;
}

export function PanelRow({ label, children }: PanelRowProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { width: 120, color: colors.textSecondary, fontSize: 13 },
  controls: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  button: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.accent },
  pressed: { opacity: 0.7 },
  text: { color: colors.text, fontSize: 13 },
  selectedText: { color: colors.onAccent },
});
