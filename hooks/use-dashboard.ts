import { useMemo } from 'react';

import { computeDashboard, type Dashboard } from '@/lib/domain/premium/dashboard';
import { useDeviceStore } from '@/lib/stores/device-store';
import { useRecordStore } from '@/lib/stores/record-store';

import { useActivePlan, useWorkoutProgress } from './use-records';

export function useDashboard(): Dashboard {
  const runs = useRecordStore((state) => state.records.run);
  const today = useDeviceStore((state) => state.today);
  const plan = useActivePlan();
  const workoutProgress = useWorkoutProgress(plan?.id);
  const planStartDate = plan?.startDate;
  return useMemo(
    () => computeDashboard({ runs: [...runs.values()], today, planStartDate, workoutProgress }),
    [runs, today, planStartDate, workoutProgress],
  );
}
