import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

const SIZE = 52;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface CompletionRingProps {
  doneCount: number;
  totalCount: number;
}

export function CompletionRing({ doneCount, totalCount }: CompletionRingProps): ReactElement {
  return (
    <View style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.track} />
          {doneCount > 0 && (
            <Circle
              {...CIRCLE}
              stroke={doneCount === totalCount ? colors.success : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * doneCount) / totalCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.15} isTabular>
        {doneCount}/{totalCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG arc starts at 3 o'clock.
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
