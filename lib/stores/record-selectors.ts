import { hasPremiumAccess } from '@/lib/domain/premium/entitlement';
import type { Plan, Workout } from '@/types/plan';
import type { Profile } from '@/types/profile';
import { SINGLETON_ID } from '@/types/records';
import { type ConsentKind, DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import type { Records } from './record-store';

export function selectProfile(records: Records): Profile | undefined {
  return records.profile.get(SINGLETON_ID);
}

export function selectSettings(records: Records): Omit<Settings, 'userId'> {
  return records.settings.get(SINGLETON_ID) ?? DEFAULT_SETTINGS;
}

/** Null until the runner has been asked. */
export function selectConsent(records: Records, kind: ConsentKind): boolean | null {
  return records.consent.get(SINGLETON_ID)?.[kind]?.isGranted ?? null;
}

export function selectIsPremium(records: Records, nowMs: number): boolean {
  return hasPremiumAccess(records.entitlement.get(SINGLETON_ID), nowMs);
}

/** Two phones can each accept a plan before they sync; the one accepted last is in force. */
export function selectActivePlan(records: Pick<Records, 'plan'>): Plan | undefined {
  const getAcceptedAtMs = (plan: Plan): number => Date.parse(plan.acceptedAt ?? plan.createdAt);
  return [...records.plan.values()]
    .filter((plan) => plan.status === 'active')
    .sort((a, b) => getAcceptedAtMs(a) - getAcceptedAtMs(b) || (a.id < b.id ? -1 : 1))
    .at(-1);
}

/** In date order. */
export function selectPlanWorkouts(records: Pick<Records, 'workout'>, planId: string): Workout[] {
  return [...records.workout.values()]
    .filter((workout) => workout.planId === planId)
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}
