import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity, colors, radii } from '@/constants/theme';

import { AccentGlow } from './AccentGlow';
import { useReducedMotion } from './use-reduced-motion';

// The lanes run in from the left edge, bend around this centre and leave through the top.
const ARTWORK_WIDTH = 390;
const ARTWORK_HEIGHT = 350;
const BEND_CENTER = { x: 150, y: 88 };
const LANE_RADII = [110, 130, 150, 170, 190, 210, 230, 250];
const RUNNER_LANE_RADIUS = 170;
const RUNNER_SIZE = 40;
const RESTING_ANGLE_RAD = 0.98;
const LAP_DURATION_MS = 2600;

function createLanePath(radius: number): string {
  const { x, y } = BEND_CENTER;
  return `M0 ${y + radius} H${x} A${radius} ${radius} 0 0 0 ${x + radius} ${y} V0`;
}

function getBendPoint(angleRad: number): { x: number; y: number } {
  return {
    x: BEND_CENTER.x + RUNNER_LANE_RADIUS * Math.sin(angleRad),
    y: BEND_CENTER.y + RUNNER_LANE_RADIUS * Math.cos(angleRad),
  };
}

const BEND_START = getBendPoint(0);
const RESTING_POINT = getBendPoint(RESTING_ANGLE_RAD);
const TRAIL_PATH = `M0 ${BEND_START.y} H${BEND_START.x} A${RUNNER_LANE_RADIUS} ${RUNNER_LANE_RADIUS} 0 0 0 ${RESTING_POINT.x} ${RESTING_POINT.y}`;

/** Points about 22 units apart, so that a linear interpolation moves at an even speed. */
const LAP_POINTS = [
  ...Array.from({ length: 8 }, (_, index) => ({
    x: BEND_START.x - 22 * (8 - index),
    y: BEND_START.y,
  })),
  ...Array.from({ length: 13 }, (_, index) => getBendPoint((index / 12) * (Math.PI / 2))),
  ...Array.from({ length: 5 }, (_, index) => ({
    x: BEND_CENTER.x + RUNNER_LANE_RADIUS,
    y: BEND_CENTER.y - 22 * (index + 1),
  })),
];

/** The running-track lanes of Welcome and Generating. Pass it as a `Screen`'s background. */
export function TrackArtwork({ isRunning = false }: { isRunning?: boolean }): ReactElement {
  const scale = useWindowDimensions().width / ARTWORK_WIDTH;
  const isMotionReduced = useReducedMotion();
  const isAnimated = isRunning && !isMotionReduced;
  const [lapProgress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isAnimated) return;
    const animation = Animated.loop(
      Animated.timing(lapProgress, {
        toValue: LAP_POINTS.length - 1,
        duration: LAP_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return animation.stop;
  }, [isAnimated, lapProgress]);

  const getRunnerOffset = (axis: 'x' | 'y'): number | Animated.AnimatedInterpolation<number> =>
    isAnimated
      ? lapProgress.interpolate({
          inputRange: LAP_POINTS.map((_, index) => index),
          outputRange: LAP_POINTS.map((point) => point[axis] * scale),
        })
      : RESTING_POINT[axis] * scale;

  return (
    <View aria-hidden>
      <AccentGlow centerX="78%" />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width={ARTWORK_WIDTH * scale}
          height={ARTWORK_HEIGHT * scale}
          viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
          fill="none"
          stroke={colors.accent}
        >
          {LANE_RADII.map((radius) => (
            <Path
              key={radius}
              d={createLanePath(radius)}
              strokeWidth={1.2}
              strokeOpacity={0.42 - Math.abs(radius - RUNNER_LANE_RADIUS) / 240}
            />
          ))}
          <Path d={isAnimated ? createLanePath(RUNNER_LANE_RADIUS) : TRAIL_PATH} strokeWidth={4} />
        </Svg>
      </View>
      <Animated.View
        style={[
          styles.halo,
          {
            transform: [{ translateX: getRunnerOffset('x') }, { translateY: getRunnerOffset('y') }],
          },
        ]}
      >
        <View style={styles.runner} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    left: -RUNNER_SIZE / 2,
    top: -RUNNER_SIZE / 2,
    width: RUNNER_SIZE,
    height: RUNNER_SIZE,
    padding: 11,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, 0.2),
  },
  runner: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
});
