import { clampValue } from '@/lib/domain/math';
import {
  expandSegments,
  getStepDurationS,
  getTargetSegments,
  type WorkoutStep,
} from '@/lib/domain/plan/segments';
import type { SegmentResult } from '@/types/run';
import type { RunSetup } from '@/types/tracking';

import { getEffortBetween, interpolateTotals, type Totals, ZERO_TOTALS } from './totals';

// Sums of fractional seconds can fall just short of a whole number.
const ROUNDING_TOLERANCE = 1e-6;
const MIN_COMPLETION_RATIO = 0.9;

/** The runner's position in the workout. The current step is the first one without a result. */
export interface Guidance {
  steps: readonly WorkoutStep[];
  results: readonly SegmentResult[];
  stepStart: Totals;
}

/** A treadmill reports no distance, so each of its steps is timed. */
export function createGuidance({
  workout,
  isTreadmill,
}: Pick<RunSetup, 'workout' | 'isTreadmill'>): Guidance {
  const steps = expandSegments(workout ? getTargetSegments(workout) : []).map((step) =>
    isTreadmill
      ? { ...step, distanceM: null, durationS: Math.round(getStepDurationS(step)) }
      : step,
  );
  return { steps, results: [], stepStart: ZERO_TOTALS };
}

/** Undefined in a free run and after the last step. */
export function getCurrentStep({ steps, results }: Guidance): WorkoutStep | undefined {
  return steps[results.length];
}

/** A timed recovery keeps counting down while the runner stands. */
function getStepCounter(step: WorkoutStep): keyof Totals {
  if (step.distanceM !== null) return 'distanceM';
  return step.kind === 'recovery' ? 'activeTimeS' : 'movingTimeS';
}

/** In metres or in seconds, as the step is prescribed. */
export function getStepAmount(step: WorkoutStep): number {
  return step.distanceM ?? step.durationS ?? 0;
}

export function getRemainingAmount(step: WorkoutStep, stepStart: Totals, totals: Totals): number {
  const counter = getStepCounter(step);
  const amount = getStepAmount(step);
  return clampValue(amount - (totals[counter] - stepStart[counter]), 0, amount);
}

function endStep(guidance: Guidance, step: WorkoutStep, end: Totals, isSkipped: boolean): Guidance {
  const { stepStart } = guidance;
  const effort = getEffortBetween(stepStart, end);
  const result: SegmentResult = {
    kind: step.kind,
    distanceM: effort.distanceM,
    durationS:
      getStepCounter(step) === 'activeTimeS'
        ? end.activeTimeS - stepStart.activeTimeS
        : effort.durationS,
    paceMinSec: step.paceMinSec,
    paceMaxSec: step.paceMaxSec,
    isSkipped,
  };
  return { ...guidance, results: [...guidance.results, result], stepStart: end };
}

/** Ends every step that `totals` completes, at the interpolated moment since `lastFixTotals`. */
export function advanceGuidance(
  guidance: Guidance,
  lastFixTotals: Totals,
  totals: Totals,
): Guidance {
  const step = getCurrentStep(guidance);
  const { stepStart } = guidance;
  if (!step || getRemainingAmount(step, stepStart, totals) > ROUNDING_TOLERANCE) return guidance;
  const counter = getStepCounter(step);
  const from = stepStart.activeTimeS > lastFixTotals.activeTimeS ? stepStart : lastFixTotals;
  const end = interpolateTotals(from, totals, counter, stepStart[counter] + getStepAmount(step));
  return advanceGuidance(endStep(guidance, step, end, false), lastFixTotals, totals);
}

/** Ends the current step early. One that was nearly complete counts as run. */
export function skipStep(guidance: Guidance, totals: Totals): Guidance {
  const step = getCurrentStep(guidance);
  if (!step) return guidance;
  const remainingRatio = getRemainingAmount(step, guidance.stepStart, totals) / getStepAmount(step);
  return endStep(guidance, step, totals, 1 - remainingRatio < MIN_COMPLETION_RATIO);
}

/** Keeps the step's start at or before `totals` when a stop has taken its last seconds back. */
export function rewindGuidance(guidance: Guidance, totals: Totals): Guidance {
  const { stepStart } = guidance;
  return {
    ...guidance,
    stepStart: {
      distanceM: Math.min(stepStart.distanceM, totals.distanceM),
      movingTimeS: Math.min(stepStart.movingTimeS, totals.movingTimeS),
      activeTimeS: stepStart.activeTimeS,
    },
  };
}
