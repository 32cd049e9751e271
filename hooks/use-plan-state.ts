import { useMemo } from 'react';

import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { useDeviceStore } from '@/lib/stores/device-store';
import { selectPlanState } from '@/lib/stores/plan-state';
import { useRecordStore } from '@/lib/stores/record-store';

/** Null when there is no active plan. */
export function usePlanState(): PlanState | null {
  const plan = useRecordStore((state) => state.records.plan);
  const workout = useRecordStore((state) => state.records.workout);
  const run = useRecordStore((state) => state.records.run);
  const adjustment = useRecordStore((state) => state.records.adjustment);
  const today = useDeviceStore((state) => state.today);
  return useMemo(
    () => selectPlanState({ plan, workout, run, adjustment }, today),
    [plan, workout, run, adjustment, today],
  );
}
