import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';

import { colors } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: string;
  trackColor?: string;
  height?: number;
}

/** Fills the width of its parent. It is decorative, so show the figure as text beside it. */
export function ProgressBar({
  progress,
  color = colors.accent,
  trackColor = colors.track,
  height = 8,
}: ProgressBarProps): ReactElement {
  return (
    <Bar
      aria-hidden
      animated={false}
      progress={progress}
      width={null}
      height={height}
      borderRadius={height / 2}
      borderWidth={0}
      color={color}
      unfilledColor={trackColor}
    />
  );
}
