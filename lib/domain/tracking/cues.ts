import type { WorkoutStep } from '@/lib/domain/plan/segments';
import { getPaceVerdict, type PaceVerdict } from '@/lib/domain/run-metrics';

import { CADENCE_CUE_INTERVAL_MS, isCadenceLow } from './cadence-cue';
import { getCurrentStep } from './guidance';
import { getCurrentPace, hasPaceTarget } from './live-metrics';
import { isAutoPaused, type RunState } from './run-state';
import { getLastEffort } from './totals';

const PACE_CUE = { minStepTimeS: 15, minDurationMs: 10_000, intervalMs: 60_000 };

export type Cue =
  | { kind: 'start' | 'workoutComplete' | 'autoPause' | 'autoResume' | 'lowCadence' }
  | { kind: 'step'; step: WorkoutStep }
  | { kind: 'split'; km: number; durationS: number }
  | { kind: 'offPace'; verdict: 'fast' | 'slow' };

/** What has been announced. It is not logged, so replaying a log repeats no cue. */
export interface CueHistory {
  /** -1 before the first cue. */
  stepIndex: number;
  splitCount: number;
  isAutoPaused: boolean;
  pace: { verdict: PaceVerdict; sinceMs: number; isAnnounced: boolean };
  lastPaceCueMs: number;
  lastCadenceCueMs: number;
}

export function createCueHistory(state: RunState): CueHistory {
  const hasStarted = state.totals.activeTimeS > 0;
  // A restored run may have had a cue just before the kill.
  const lastCueMs = hasStarted ? state.clockMs : -Infinity;
  return {
    stepIndex: hasStarted ? state.guidance.results.length : -1,
    splitCount: state.splitMarks.length,
    isAutoPaused: isAutoPaused(state),
    pace: { verdict: 'onTarget', sinceMs: state.clockMs, isAnnounced: false },
    lastPaceCueMs: lastCueMs,
    lastCadenceCueMs: lastCueMs,
  };
}

function getStepCue({ guidance }: RunState): Cue {
  const step = getCurrentStep(guidance);
  if (step) return { kind: 'step', step };
  return { kind: guidance.steps.length > 0 ? 'workoutComplete' : 'start' };
}

/** After a late batch, only the current step and the last kilometre are announced. */
function getProgressCues(history: CueHistory, state: RunState): Cue[] {
  const { guidance, splitMarks } = state;
  const cues: Cue[] = [];
  if (guidance.results.length > history.stepIndex) cues.push(getStepCue(state));
  const split = getLastEffort(splitMarks);
  if (split && splitMarks.length > history.splitCount) {
    cues.push({ kind: 'split', km: splitMarks.length, durationS: split.durationS });
  }
  // Standing is expected during a recovery, and setting off right after one.
  const isExpected = cues.length > 0 || getCurrentStep(guidance)?.kind === 'recovery';
  if (isAutoPaused(state) !== history.isAutoPaused && !isExpected) {
    cues.push({ kind: history.isAutoPaused ? 'autoResume' : 'autoPause' });
  }
  return cues;
}

function getSettledVerdict(state: RunState): PaceVerdict {
  const { guidance, setup, totals } = state;
  const step = getCurrentStep(guidance);
  if (!setup.workout || step?.kind !== 'run' || !hasPaceTarget(setup.workout, step))
    return 'onTarget';
  if (totals.movingTimeS - guidance.stepStart.movingTimeS < PACE_CUE.minStepTimeS)
    return 'onTarget';
  const paceSecPerKm = getCurrentPace(state);
  return paceSecPerKm === null ? 'onTarget' : getPaceVerdict(paceSecPerKm, step);
}

/** One cue per departure from the range, once it has lasted, and at most one a minute. */
function getPaceCue({ pace, lastPaceCueMs }: CueHistory, nowMs: number): Cue | null {
  if (pace.verdict === 'onTarget' || pace.isAnnounced) return null;
  const isDue =
    nowMs - pace.sinceMs >= PACE_CUE.minDurationMs && nowMs - lastPaceCueMs >= PACE_CUE.intervalMs;
  return isDue ? { kind: 'offPace', verdict: pace.verdict } : null;
}

/** The cues that `state` calls for. Advice waits while there is progress to announce. */
export function selectCues(
  previous: CueHistory,
  state: RunState,
  cadenceSpm: number | null,
): { cues: Cue[]; history: CueHistory } {
  const { clockMs } = state;
  if (state.status !== 'running')
    return { cues: [], history: { ...previous, isAutoPaused: false } };
  const verdict = getSettledVerdict(state);
  const history: CueHistory = {
    ...previous,
    stepIndex: Math.max(previous.stepIndex, state.guidance.results.length),
    splitCount: Math.max(previous.splitCount, state.splitMarks.length),
    isAutoPaused: isAutoPaused(state),
    pace:
      verdict === previous.pace.verdict
        ? previous.pace
        : { verdict, sinceMs: clockMs, isAnnounced: false },
  };

  const progressCues = getProgressCues(previous, state);
  if (progressCues.length > 0 || history.isAutoPaused) return { cues: progressCues, history };

  const paceCue = getPaceCue(history, clockMs);
  if (paceCue) {
    const pace = { ...history.pace, isAnnounced: true };
    return { cues: [paceCue], history: { ...history, pace, lastPaceCueMs: clockMs } };
  }
  const isCadenceCueDue = clockMs - history.lastCadenceCueMs >= CADENCE_CUE_INTERVAL_MS;
  if (isCadenceCueDue && isCadenceLow(state, cadenceSpm)) {
    return { cues: [{ kind: 'lowCadence' }], history: { ...history, lastCadenceCueMs: clockMs } };
  }
  return { cues: [], history };
}
