import { type Proposal, proposeIntensityStep } from '@/lib/domain/adaptation/proposals';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getServices } from '@/lib/services/services';
import type { AdjustmentMarker, EasingAdjustment } from '@/types/adaptation';

import { createAdjustmentStamp, updatePlan } from './plan-updates';
import { selectIsPremium } from './record-selectors';
import { getRecords, useRecordStore } from './record-store';

const OBSERVED_COLLECTIONS = ['run', 'entitlement', 'adjustment', 'workout'] as const;

export function createMarker(
  state: PlanState,
  kind: AdjustmentMarker['kind'],
  targetId: string,
): AdjustmentMarker {
  return { ...createAdjustmentStamp(state), id: `${kind}-${targetId}`, kind, targetId };
}

export function undoAdjustment(adjustmentId: string): Promise<void> {
  return updatePlan((state) => ({ adjustments: [createMarker(state, 'undo', adjustmentId)] }));
}

export function dismissNotice(noticeId: string): Promise<void> {
  return updatePlan((state) => ({ adjustments: [createMarker(state, 'dismissal', noticeId)] }));
}

export function acceptEasing(proposal: Proposal<EasingAdjustment>): Promise<void> {
  return updatePlan((state) => ({
    adjustments: [{ ...proposal, ...createAdjustmentStamp(state) }],
  }));
}

/** Takes the Premium step if one is due, and aligns the workouts with adjustments from a sync. */
export function adaptPlan(): Promise<void> {
  return updatePlan((state) => {
    const isPremium = selectIsPremium(getRecords(), getServices().clock.getNowMs());
    const proposal = isPremium ? proposeIntensityStep(state) : null;
    return { adjustments: proposal ? [{ ...proposal, ...createAdjustmentStamp(state) }] : [] };
  });
}

/** Adapts the plan now and after each relevant change. Returns the function that stops it. */
export function startAdaptation(): () => void {
  const adaptInBackground = (): void => {
    // A failed write loses nothing: the next change or launch derives the same step again.
    adaptPlan().catch(() => undefined);
  };
  adaptInBackground();
  return useRecordStore.subscribe(({ records }, previous) => {
    if (OBSERVED_COLLECTIONS.some((name) => records[name] !== previous.records[name])) {
      adaptInBackground();
    }
  });
}
