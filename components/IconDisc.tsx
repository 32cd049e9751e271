import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '@/constants/theme';

interface IconDiscProps {
  icon: LucideIcon;
  color?: string;
  backgroundColor?: string;
  size?: number;
}

export function IconDisc({
  icon: Icon,
  color = colors.accent,
  backgroundColor = applyOpacity(color),
  size = 40,
}: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
