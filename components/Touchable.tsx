import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type PressAction, usePressHandler } from './use-press-handler';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  onPress: PressAction;
  /** For a choice among options. */
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: press feedback, and one action at a time. */
export function Touchable({
  onPress,
  hasHaptics = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { handlePress } = usePressHandler(onPress);
  return (
    <Pressable
      role="button"
      onPress={() => {
        if (hasHaptics) void selectionAsync();
        handlePress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] } });
