import { getMidPace, isWalk } from '@/lib/domain/plan/segments';
import { getCurrentStep } from '@/lib/domain/tracking/guidance';
import { createRecording } from '@/lib/domain/tracking/recording';
import { createRunState, reduceRun } from '@/lib/domain/tracking/run-state';
import type { Workout } from '@/types/plan';
import type { RunRecording } from '@/types/run';

import { getLoopPosition } from '../park-loop';

const FIX_INTERVAL_S = 5;
const FIX_ACCURACY_M = 5;
const WALKING_CADENCE_SPM = 118;

export interface RunSimulation {
  runId: string;
  userId: string;
  startedAtMs: number;
  workout: Workout;
  loopIndex: number;
  /** Multiplies the middle of each pace range: above 1 is slower. */
  paceScale: number;
  /** Null records no cadence. */
  cadenceSpm: number | null;
}

/** Slow waves of a few percent, as hills and effort cause, that differ from run to run. */
function getPaceVariation(distanceM: number, phase: number): number {
  return 1 + 0.025 * Math.sin(distanceM / 430 + phase) + 0.015 * Math.sin(distanceM / 110 + phase);
}

/** Feeds the app's own tracker with the fixes of a runner who follows `workout` round a park. */
export function simulateRun(simulation: RunSimulation): RunRecording {
  const { runId, userId, startedAtMs, workout, loopIndex, paceScale, cadenceSpm } = simulation;
  let state = createRunState({
    runId,
    userId,
    startedAtMs,
    workout,
    isTreadmill: false,
    isAutoPauseOn: true,
    isVoiceOn: false,
    isCadenceOn: cadenceSpm !== null,
  });
  let timestampMs = startedAtMs;
  let distanceM = 0;
  for (let step = getCurrentStep(state.guidance); step; step = getCurrentStep(state.guidance)) {
    const paceSecPerKm = getMidPace(step) * paceScale * getPaceVariation(distanceM, startedAtMs);
    const speedMps = 1000 / paceSecPerKm;
    const position = getLoopPosition(loopIndex, distanceM);
    state = reduceRun(state, {
      kind: 'fix',
      timestampMs,
      ...position,
      accuracyM: FIX_ACCURACY_M,
      speedMps,
    });
    if (cadenceSpm !== null) {
      const stepCadenceSpm = isWalk(step) ? WALKING_CADENCE_SPM : cadenceSpm;
      state = reduceRun(state, { kind: 'cadence', timestampMs, cadenceSpm: stepCadenceSpm });
    }
    timestampMs += FIX_INTERVAL_S * 1000;
    distanceM += FIX_INTERVAL_S * speedMps;
  }
  return createRecording(state);
}
