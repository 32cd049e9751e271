import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet } from 'react-native';

import { Row } from '@/components/Row';
import { useReducedMotion } from '@/components/use-reduced-motion';
import { colors, radii, typography } from '@/constants/theme';

import { ChatBubble } from './ChatBubble';

const CYCLE_DURATION_MS = 1200;
/** Where in the cycle each dot is brightest. */
const DOT_PEAKS = [0.3, 0.5, 0.7];
const PULSE_HALF_WIDTH = 0.25;
const DIM_OPACITY = 0.35;

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [cycle] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(cycle, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return animation.stop;
  }, [cycle, isMotionReduced]);

  return (
    <ChatBubble author="coach">
      <Row accessible role="status" aria-label={t('chat.typing')} gap={6} style={styles.dots}>
        {DOT_PEAKS.map((peak) => {
          const opacity = cycle.interpolate({
            inputRange: [peak - PULSE_HALF_WIDTH, peak, peak + PULSE_HALF_WIDTH],
            outputRange: [DIM_OPACITY, 1, DIM_OPACITY],
            extrapolate: 'clamp',
          });
          return <Animated.View key={peak} style={[styles.dot, { opacity }]} />;
        })}
      </Row>
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  dots: { height: typography.body.lineHeight },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
});
