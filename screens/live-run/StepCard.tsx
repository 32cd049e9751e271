import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { getSegmentColor, SegmentChart } from '@/components/SegmentChart';
import { t } from '@/constants/i18n';
import { colors, spacing } from '@/constants/theme';
import { formatDuration, formatKm, formatNumber } from '@/lib/domain/format';
import { isEffortBased } from '@/lib/domain/plan/effort';
import type { WorkoutStep } from '@/lib/domain/plan/segments';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import { getPaceVerdict } from '@/lib/domain/run-metrics';
import { getRemainingAmount, getStepAmount } from '@/lib/domain/tracking/guidance';
import {
  getCurrentPace,
  getTreadmillSpeedKmh,
  hasPaceTarget,
} from '@/lib/domain/tracking/live-metrics';
import type { RunState } from '@/lib/domain/tracking/run-state';
import type { Workout } from '@/types/plan';

import { HeroCard, type HeroFigure } from './HeroCard';
import { PaceGauge } from './PaceGauge';
import { getStepTitle, summarizeStep } from './step-text';
import { formatLivePace } from './total-stats';
import { useCompactLayout } from './use-compact-layout';

const MAX_REMAINDER_SHOWN_IN_METERS = 999;

function getRemainingFigure(step: WorkoutStep, remainingAmount: number): HeroFigure {
  const label = t('liveRun.step.remaining');
  if (step.distanceM === null) return { label, value: formatDuration(remainingAmount) };
  return remainingAmount > MAX_REMAINDER_SHOWN_IN_METERS
    ? { label, value: formatKm(remainingAmount), unit: t('common.units.km') }
    : { label, value: formatNumber(remainingAmount), unit: t('common.units.m') };
}

function getPaceFigure(paceSecPerKm: number | null, target: WorkoutStep | null): HeroFigure {
  const figure = formatLivePace(paceSecPerKm);
  if (!target || paceSecPerKm === null) return { ...figure, label: t('liveRun.currentPace') };
  const verdict = getPaceVerdict(paceSecPerKm, target);
  const color = verdict === 'onTarget' ? colors.success : colors.warning;
  return { ...figure, color, label: t(`liveRun.step.verdict.${verdict}`) };
}

function getSpeedFigure(step: WorkoutStep, workout: Workout): HeroFigure | null {
  if (isEffortBased(workout)) return null;
  const value = formatNumber(getTreadmillSpeedKmh(step), 1);
  return { value, color: colors.accent, label: t('liveRun.step.targetSpeed') };
}

interface StepCardProps {
  state: RunState;
  workout: Workout;
  step: WorkoutStep;
}

export function StepCard({ state, workout, step }: StepCardProps): ReactElement {
  const isCompact = useCompactLayout();
  const { guidance, totals, setup } = state;
  const stepIndex = guidance.results.length;
  const nextStep = guidance.steps[stepIndex + 1];
  const category = getWorkoutCategory(workout);
  const chartColor = getSegmentColor(step, category);
  // The chart's grey for recoveries is too dim for text.
  const color = chartColor === colors.muted ? colors.textSecondary : chartColor;
  const remainingAmount = getRemainingAmount(step, guidance.stepStart, totals);
  const paceSecPerKm = getCurrentPace(state);
  const hasGauge = !setup.isTreadmill && hasPaceTarget(workout, step);
  const stepTitle = getStepTitle(step, workout);
  const hint = step.kind === 'recovery' ? 'recover' : 'byFeel';

  return (
    <HeroCard
      title={
        guidance.steps.length > 1 ? stepTitle : t('liveRun.step.onlyStepTitle', { name: stepTitle })
      }
      color={color}
      note={nextStep && t('liveRun.step.next', { step: summarizeStep(nextStep, workout) })}
      main={getRemainingFigure(step, remainingAmount)}
      side={
        setup.isTreadmill
          ? getSpeedFigure(step, workout)
          : getPaceFigure(paceSecPerKm, hasGauge ? step : null)
      }
    >
      {hasGauge ? (
        <PaceGauge paceSecPerKm={paceSecPerKm} step={step} />
      ) : (
        <View style={styles.progress}>
          <ProgressBar progress={1 - remainingAmount / getStepAmount(step)} color={color} />
          {!setup.isTreadmill && (
            <AppText variant="caption" color={colors.text} align="center">
              {t(`liveRun.step.${hint}`)}
            </AppText>
          )}
        </View>
      )}
      {guidance.steps.length > 1 && (
        <SegmentChart
          segments={workout.segments}
          category={category}
          height={isCompact ? 16 : 26}
          currentStepIndex={stepIndex}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm, paddingTop: spacing.xs } });
