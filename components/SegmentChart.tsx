import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { expandSegments, getStepDurationS, isWalk } from '@/lib/domain/plan/segments';
import type { WorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Segment } from '@/types/plan';

const HEIGHT_RATIOS = { hard: 1, steady: 0.7, gentle: 0.36, recovery: 0.24 };
const DENSE_STEP_COUNT = 24;

export function getSegmentColor(segment: Segment, category: WorkoutCategory): string {
  if (segment.kind === 'recovery' || isWalk(segment)) return colors.muted;
  return segment.kind === 'run' ? WORKOUT_APPEARANCE[category].color : colors.easy;
}

function getHeightRatio(segment: Segment, category: WorkoutCategory): number {
  if (segment.kind === 'recovery') return HEIGHT_RATIOS.recovery;
  if (segment.kind !== 'run' || isWalk(segment)) return HEIGHT_RATIOS.gentle;
  return category === 'easy' || category === 'long' ? HEIGHT_RATIOS.steady : HEIGHT_RATIOS.hard;
}

const STRIDE_BAR_COUNT = 18;

/** A continuous run has one step, which would be a single slab, so it is drawn as even strides. */
function getBarSteps(segments: readonly Segment[]): Segment[] {
  const steps = expandSegments(segments);
  const [onlyStep] = steps.length === 1 ? steps : [];
  return onlyStep ? Array<Segment>(STRIDE_BAR_COUNT).fill(onlyStep) : steps;
}

interface SegmentChartProps {
  segments: readonly Segment[];
  category: WorkoutCategory;
  height?: number;
  /** During a run, the steps after this index are dimmed. */
  currentStepIndex?: number;
}

/** One bar per step: its width is the duration and its height the effort. */
export function SegmentChart({
  segments,
  category,
  height = 52,
  currentStepIndex = Infinity,
}: SegmentChartProps): ReactElement {
  const { t } = useTranslation();
  const steps = getBarSteps(segments);
  const lastLitIndex = segments.length === 1 ? Infinity : currentStepIndex;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.segmentChart')}
      style={[styles.chart, { height, gap: steps.length > DENSE_STEP_COUNT ? 1 : 3 }]}
    >
      {steps.map((step, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index > lastLitIndex && styles.upcoming,
            {
              flexGrow: getStepDurationS(step),
              height: height * getHeightRatio(step, category),
              backgroundColor: getSegmentColor(step, category),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flexBasis: 3, flexShrink: 1, borderRadius: radii.bar },
  upcoming: { opacity: 0.3 },
});
