import { type ReactElement, useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** A soft gold light at the top of a screen. Pass it as a `Screen`'s background. */
export function AccentGlow({ centerX = '50%' }: { centerX?: string }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height={440}>
      <Defs>
        <RadialGradient id={gradientId} cx={centerX} cy="18%" r="70%">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
