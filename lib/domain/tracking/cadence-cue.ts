import { isWalk } from '@/lib/domain/plan/segments';

import { getCurrentStep } from './guidance';
import type { RunState } from './run-state';

export const LOW_CADENCE_SPM = 155;
export const CADENCE_CUE_INTERVAL_MS = 180_000;
// Below this the runner is walking, whatever the segment asks for.
const MIN_RUNNING_CADENCE_SPM = 135;
// Until then, the 10 s average still includes the previous segment.
const MIN_STEP_TIME_S = 15;

/** False on a walk or a recovery, and while the cadence is unknown. */
export function isCadenceLow({ guidance, totals }: RunState, cadenceSpm: number | null): boolean {
  if (cadenceSpm === null) return false;
  const step = getCurrentStep(guidance);
  if (step && (step.kind === 'recovery' || isWalk(step))) return false;
  if (totals.movingTimeS - guidance.stepStart.movingTimeS < MIN_STEP_TIME_S) return false;
  return cadenceSpm >= MIN_RUNNING_CADENCE_SPM && cadenceSpm < LOW_CADENCE_SPM;
}
