import { randomUUID } from 'expo-crypto';

import { t } from '@/constants/i18n';
import { addDays } from '@/lib/domain/calendar';
import { findOpenPause, type PausePeriod, withoutPause } from '@/lib/domain/plan-changes/pause';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getPauseEffects } from '@/lib/domain/plan-changes/training-break';
import type { Pause } from '@/types/adaptation';

import { createMarker } from './adaptation-actions';
import { createAdjustmentStamp, type PlanUpdate, updatePlan } from './plan-updates';

type PauseRequest = PausePeriod & Pick<Pause, 'reason'>;

/** Undoes `previous` and records `request` in its place. Either may be absent. */
function replacePause(state: PlanState, previous?: Pause, request?: PauseRequest): PlanUpdate {
  const baseState = previous ? withoutPause(state, previous) : state;
  const pause: Pause | undefined = request && {
    ...createAdjustmentStamp(state),
    ...getPauseEffects(baseState, request),
    id: randomUUID(),
    kind: 'pause',
    reason: request.reason,
    startDate: request.startDate,
    endDate: request.endDate,
  };
  const workouts = baseState.progress.flatMap(({ workout }) => {
    if (pause?.skippedWorkoutIds.includes(workout.id)) {
      const skipReason = t(`plan.pause.titles.${pause.reason}`);
      return [{ ...workout, status: 'skipped' as const, skipReason }];
    }
    return previous?.skippedWorkoutIds.includes(workout.id) ? [workout] : [];
  });
  const undoMarker = previous && createMarker(state, 'undo', previous.id);
  return { workouts, adjustments: [undoMarker, pause].filter((item) => item !== undefined) };
}

/** Replaces the pause that is under way or still to come, if there is one. */
export function pausePlan(request: PauseRequest): Promise<void> {
  return updatePlan((state) => replacePause(state, findOpenPause(state), request));
}

/** Records a break that has ended, which eases the workouts from today on. */
export function returnFromAbsence(period: PausePeriod): Promise<void> {
  return updatePlan((state) => replacePause(state, undefined, { ...period, reason: 'absence' }));
}

/** Ends the open pause yesterday, or cancels it when none of its days has passed. */
export function resumePlan(): Promise<void> {
  return updatePlan((state) => {
    const pause = findOpenPause(state);
    const hasElapsedDays = pause !== undefined && pause.startDate < state.today;
    const elapsedPart = hasElapsedDays
      ? { ...pause, endDate: addDays(state.today, -1) }
      : undefined;
    return replacePause(state, pause, elapsedPart);
  });
}
