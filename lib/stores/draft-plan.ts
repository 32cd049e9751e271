import { randomUUID } from 'expo-crypto';

import { toInstant } from '@/lib/domain/calendar';
import { buildPlan, type PlanRequest } from '@/lib/domain/plan/build-plan';
import { getPlanStartDate, isRaceDateTooClose } from '@/lib/domain/plan/schedule';
import { createTemplatePlan } from '@/lib/domain/plan/template-plan';
import { isPlanFinished } from '@/lib/domain/plan-changes/plan-state';
import { getServices } from '@/lib/services/services';
import {
  generatePlanContract,
  type GeneratePlanOutput,
  getPlanQuotaContract,
  PLAN_GENERATION_TIMEOUT_MS,
} from '@/types/functions/plan';
import type { Plan, PlanWithWorkouts } from '@/types/plan';
import type { Instant } from '@/types/primitives';
import { type Profile, type TrainingProfile, trainingProfileSchema } from '@/types/profile';
import { type RecordChange, SINGLETON_ID } from '@/types/records';

import { getToday } from './device-store';
import { getPlanState } from './plan-state';
import { selectPlanWorkouts, selectProfile } from './record-selectors';
import { getRecords, getUserId, type Records, saveChanges, saveRecord } from './record-store';

function selectPlansByStatus(records: Pick<Records, 'plan'>, status: Plan['status']): Plan[] {
  return [...records.plan.values()].filter((plan) => plan.status === status);
}

/** Two phones can each make a draft before they sync; the newer one is shown. */
export function selectDraftPlan(records: Pick<Records, 'plan'>): Plan | undefined {
  return selectPlansByStatus(records, 'draft')
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .at(-1);
}

function getNow(): Instant {
  return toInstant(getServices().clock.getNowMs());
}

function getSavedProfile(): Profile {
  const profile = selectProfile(getRecords());
  if (!profile) throw new Error('A plan was requested with no saved profile.');
  return profile;
}

function createPlanRequest(profile: TrainingProfile, planId: string): PlanRequest {
  const startDate = getPlanStartDate(profile.raceDate, getToday());
  return { profile, planId, startDate, userId: getUserId(), createdAt: getNow() };
}

function listDraftDeletions(keptPlanId?: string): RecordChange[] {
  const records = getRecords();
  return selectPlansByStatus(records, 'draft')
    .filter(({ id }) => id !== keptPlanId)
    .flatMap((plan): RecordChange[] => [
      { collection: 'plan', id: plan.id, data: null },
      ...selectPlanWorkouts(records, plan.id).map(({ id }): RecordChange => ({
        collection: 'workout',
        id,
        data: null,
      })),
    ]);
}

/** Stores the draft in place of any other. */
export function saveDraftPlan({ plan, workouts }: PlanWithWorkouts): Promise<void> {
  return saveChanges([
    ...listDraftDeletions(plan.id),
    ...workouts.map((data): RecordChange => ({ collection: 'workout', id: data.id, data })),
    { collection: 'plan', id: plan.id, data: plan },
  ]);
}

export function saveTemplateDraft(): Promise<void> {
  return saveDraftPlan(createTemplatePlan(createPlanRequest(getSavedProfile(), randomUUID())));
}

export function discardDraftPlan(): Promise<void> {
  return saveChanges(listDraftDeletions());
}

/** Repeat `planId` on a retry, so that a request that timed out is not counted twice. */
export function requestAiPlan(planId: string): Promise<GeneratePlanOutput> {
  const profile = trainingProfileSchema.parse(getSavedProfile());
  return getServices().functions.call(
    generatePlanContract,
    { planId, profile, today: getToday() },
    { timeoutMs: PLAN_GENERATION_TIMEOUT_MS },
  );
}

export async function fetchRemainingRegenerations(): Promise<number> {
  return (await getServices().functions.call(getPlanQuotaContract, {})).remainingCount;
}

export function updateTrainingProfile(answers: Partial<TrainingProfile>): Promise<void> {
  return saveRecord('profile', SINGLETON_ID, {
    ...getSavedProfile(),
    ...answers,
    updatedAt: getNow(),
  });
}

/** The draft's own outline, laid out from today with no race date. The workout ids are kept. */
function rebuildFromToday({ id, outline, source, profile }: Plan): PlanWithWorkouts {
  return buildPlan(outline, source, createPlanRequest({ ...profile, raceDate: null }, id));
}

/** Moves a draft from an earlier day to today. A race date is given up only by `clearRaceDate`. */
export async function refreshDraftStartDate(): Promise<void> {
  const draft = selectDraftPlan(getRecords());
  if (draft && draft.profile.raceDate === null && draft.startDate < getToday()) {
    await saveDraftPlan(rebuildFromToday(draft));
  }
}

/** Removes a race date that is too close from the profile and from the draft. */
export async function clearRaceDate(): Promise<void> {
  const today = getToday();
  const draft = selectDraftPlan(getRecords());
  if (draft && isRaceDateTooClose(draft.profile.raceDate, today)) {
    await saveDraftPlan(rebuildFromToday(draft));
  }
  if (isRaceDateTooClose(getSavedProfile().raceDate, today)) {
    await updateTrainingProfile({ raceDate: null });
  }
}

/** Activates the draft and closes the active plan, whose runs are kept. */
export async function acceptDraftPlan(): Promise<void> {
  await refreshDraftStartDate();
  const records = getRecords();
  const draft = selectDraftPlan(records);
  if (!draft || draft.startDate < getToday()) {
    throw new Error('acceptDraftPlan requires a draft that starts today or later.');
  }
  const state = getPlanState();
  const finishedPlanId = state && isPlanFinished(state) ? state.plan.id : null;
  const changedPlans: Plan[] = [
    ...selectPlansByStatus(records, 'active').map((plan): Plan => ({
      ...plan,
      status: plan.id === finishedPlanId ? 'completed' : 'abandoned',
    })),
    { ...draft, status: 'active', acceptedAt: getNow() },
  ];
  await saveChanges([
    ...listDraftDeletions(draft.id),
    ...changedPlans.map((data): RecordChange => ({ collection: 'plan', id: data.id, data })),
  ]);
}
