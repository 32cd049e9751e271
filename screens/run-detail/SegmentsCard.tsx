import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRunCategory } from '@/constants/run-appearance';
import { colors } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { getStepName } from '@/constants/workout-text';
import { formatPaceRange } from '@/lib/domain/format';
import { isEffortBased } from '@/lib/domain/plan/effort';
import { isWalk } from '@/lib/domain/plan/segments';
import type { WorkoutCategory } from '@/lib/domain/plan/workout-category';
import { getSegmentVerdict, type SegmentVerdict } from '@/lib/domain/runs/segment-results';
import type { Workout } from '@/types/plan';
import type { Run, SegmentResult } from '@/types/run';

import { EffortRow } from './EffortRow';
import { SectionCard } from './SectionCard';

const VERDICT_COLORS: Record<SegmentVerdict, string> = {
  onTarget: colors.success,
  fast: colors.warning,
  slow: colors.warning,
  skipped: colors.textSecondary,
};

function getMarkerColor({ kind }: SegmentResult, category: WorkoutCategory): string {
  if (kind === 'recovery') return colors.muted;
  return kind === 'run' ? WORKOUT_APPEARANCE[category].color : colors.easy;
}

interface SegmentsCardProps {
  run: Run;
  workout: Workout | undefined;
}

export function SegmentsCard({ run, workout }: SegmentsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const category = getRunCategory(run);
  if (!category || run.segmentResults.length === 0) return null;
  const hasPaceTargets = !workout || !isEffortBased(workout);
  const repeats = run.segmentResults.filter((result) => result.kind === 'run');
  return (
    <SectionCard title={t('runs.detail.segments')}>
      {run.segmentResults.map((result, index) => {
        const name = getStepName(result, category);
        const isNumbered = result.kind === 'run' && repeats.length > 1;
        const hasTarget = hasPaceTargets && result.kind !== 'recovery' && !isWalk(result);
        const verdict = getSegmentVerdict(result);
        const isIncomplete = result.isSkipped && result.durationS > 0;
        const verdictLabel = t(
          isIncomplete ? 'runs.detail.incomplete' : `runs.detail.verdicts.${verdict}`,
        );
        return (
          <EffortRow
            key={index}
            title={isNumbered ? `${name} ${repeats.indexOf(result) + 1}` : name}
            effort={result}
            markerColor={getMarkerColor(result, category)}
            target={
              hasTarget ? t('runs.detail.target', { range: formatPaceRange(result) }) : undefined
            }
            verdict={
              hasTarget || result.isSkipped
                ? { label: verdictLabel, color: VERDICT_COLORS[verdict] }
                : undefined
            }
          />
        );
      })}
    </SectionCard>
  );
}
