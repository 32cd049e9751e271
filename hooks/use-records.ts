import { useMemo } from 'react';

import { getWorkoutProgress, type WorkoutProgress } from '@/lib/domain/plan/workout-status';
import { useDeviceStore } from '@/lib/stores/device-store';
import {
  selectActivePlan,
  selectConsent,
  selectIsPremium,
  selectPlanWorkouts,
  selectProfile,
  selectSettings,
} from '@/lib/stores/record-selectors';
import { useRecordStore } from '@/lib/stores/record-store';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';
import { SINGLETON_ID } from '@/types/records';
import type { ConsentKind, Settings } from '@/types/settings';

export function useProfile(): Profile | undefined {
  return useRecordStore((state) => selectProfile(state.records));
}

export function useDisplayName(): string {
  return useRecordStore((state) => state.records.user.get(SINGLETON_ID)?.displayName ?? '');
}

export function useSettings(): Omit<Settings, 'userId'> {
  return useRecordStore((state) => selectSettings(state.records));
}

export function useConsent(kind: ConsentKind): boolean | null {
  return useRecordStore((state) => selectConsent(state.records, kind));
}

export function useIsPremium(): boolean {
  const nowMs = useDeviceStore((state) => state.nowMs);
  return useRecordStore((state) => selectIsPremium(state.records, nowMs));
}

export function useActivePlan(): Plan | undefined {
  return useRecordStore((state) => selectActivePlan(state.records));
}

/** The plan's workouts in date order, each with its status. */
export function useWorkoutProgress(planId: string | undefined): WorkoutProgress[] {
  const workouts = useRecordStore((state) => state.records.workout);
  const runs = useRecordStore((state) => state.records.run);
  const today = useDeviceStore((state) => state.today);
  return useMemo(
    () =>
      planId === undefined
        ? []
        : getWorkoutProgress(
            selectPlanWorkouts({ workout: workouts }, planId),
            runs.values(),
            today,
          ),
    [planId, workouts, runs, today],
  );
}
