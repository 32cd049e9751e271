import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO } from '@/constants/logo';
import { colors } from '@/constants/theme';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={LOGO.viewBox}>
      <Path
        d={LOGO.lanePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={LOGO.laneWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...LOGO.runner} fill={colors.accent} />
    </Svg>
  );
}
