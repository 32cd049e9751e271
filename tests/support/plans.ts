import { createTemplatePlan } from '@/lib/domain/plan/template-plan';

import { createProfile, USER_ID } from './records';

/** A Monday. */
export const START_DATE = '2027-01-11';

export const NEVER_RUNS = { level: 'never', goal: '5k' };

/** `preferredDays` also sets `daysPerWeek`. */
export function createPlanRequest(answers = {}, overrides = {}) {
  const profile = createProfile(answers);
  return {
    profile: { ...profile, daysPerWeek: profile.preferredDays.length },
    startDate: START_DATE,
    planId: 'draft-1',
    userId: USER_ID,
    createdAt: '2027-01-11T09:00:00.000Z',
    ...overrides,
  };
}

export function createDraft(answers = {}, overrides = {}) {
  return createTemplatePlan(createPlanRequest(answers, overrides));
}

/** The records of an account that has answered the quiz and holds `draft`. */
export function createDraftRecords({ plan, workouts }) {
  return { profile: createProfile(plan.profile), plan: [plan], workout: workouts };
}

export function createAiConsent(isGranted) {
  const decision = { isGranted: true, version: 1, decidedAt: '2027-01-11T09:00:00.000Z' };
  const ai = isGranted === null ? null : { ...decision, isGranted };
  return { healthData: decision, guardian: null, ai };
}
