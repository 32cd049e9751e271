import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';

import { durationsMs } from '@/constants/theme';

import { useReducedMotion } from './use-reduced-motion';

interface FadeInProps {
  /** How far below its place the content starts. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its content in on mount. Change its `key` to play it again. */
export function FadeIn({ offsetY = 12, style, children }: FadeInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationsMs.transition,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : offsetY, 0],
  });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
