import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/IconDisc';
import { useReducedMotion } from '@/components/use-reduced-motion';
import { colors } from '@/constants/theme';

const BADGE_SIZE = 52;
const DURATION_MS = 1300;
const DELAY_MS = 250;
const CONFETTI_COUNT = 24;
const CONFETTI_COLORS = [colors.accent, colors.easy, colors.accent, colors.long, colors.intervals];

function ConfettiPiece(props: { index: number; progress: Animated.Value }): ReactElement {
  const { index, progress } = props;
  const distance = 56 + 26 * (index % 4);
  const style = {
    backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
    opacity: progress.interpolate({ inputRange: [0, 0.1, 0.8, 1], outputRange: [0, 1, 1, 0] }),
    transform: [
      { rotate: `${(index * 360) / CONFETTI_COUNT}deg` },
      { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [0, distance] }) },
      { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '400deg'] }) },
    ],
  };
  return <Animated.View style={[styles.piece, style]} />;
}

/** A trophy that pops in with a burst of confetti, once. */
export function CelebrationBadge(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    const animation = Animated.timing(progress, {
      toValue: 1,
      delay: DELAY_MS,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress]);

  const badge = <IconDisc icon={Trophy} size={BADGE_SIZE} />;
  if (isMotionReduced) return badge;
  const scale = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.7, 1.2, 1] });
  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={{ transform: [{ scale }] }}>{badge}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 5, height: 10, borderRadius: 2 },
});
