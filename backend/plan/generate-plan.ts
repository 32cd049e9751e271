import type { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { MS_PER_DAY, toInstant } from '@/lib/domain/calendar';
import { buildPlan, type PlanRequest } from '@/lib/domain/plan/build-plan';
import { findPlanRequestViolations } from '@/lib/domain/plan/plan-request';
import { getPlanStartDate } from '@/lib/domain/plan/schedule';
import {
  DAILY_REGENERATION_LIMIT,
  type GeneratePlanInput,
  type GeneratePlanOutput,
  PLAN_GENERATION_TIMEOUT_MS,
} from '@/types/functions/plan';
import { type Plan, planOutlineSchema } from '@/types/plan';

import { updateConditionally } from '../conditional-update';
import {
  type DailyQuota,
  getQuotaDate,
  getRemainingQuota,
  releaseQuota,
  reserveQuota,
} from '../daily-quota';
import type { Dependencies } from '../dependencies';
import { requestModelPlan } from './model-plan';

/** Leaves time for a cold start and the network before the app stops waiting. */
const MODEL_TIMEOUT_MS = PLAN_GENERATION_TIMEOUT_MS - 7000;

/** Holds the date of the account's first generated plan. */
function getFirstPlanReference({ firestore }: Dependencies, userId: string): DocumentReference {
  return firestore.doc(`users/${userId}/quotas/firstPlan`);
}

/** The first plan is not a regeneration, so the day on which it is made allows one more. */
async function loadQuota(dependencies: Dependencies, userId: string): Promise<DailyQuota> {
  const firstPlan = await getFirstPlanReference(dependencies, userId).get();
  const isFirstDay = !firstPlan.exists || firstPlan.get('date') === getQuotaDate(dependencies);
  return { userId, name: 'plan', limit: DAILY_REGENERATION_LIMIT + (isFirstDay ? 1 : 0) };
}

function getOutlineReference(
  { firestore }: Dependencies,
  userId: string,
  planId: string,
): DocumentReference {
  return firestore.doc(`users/${userId}/planOutlines/${planId}`);
}

/** The outline answers a retry of the same request. Its notes can describe health, so it expires. */
async function recordGeneration(
  dependencies: Dependencies,
  { id, userId, outline }: Plan,
): Promise<void> {
  const expiresAt = new Date(dependencies.getNowMs() + MS_PER_DAY);
  await Promise.all([
    getOutlineReference(dependencies, userId, id).set({ outline, expiresAt }),
    updateConditionally(getFirstPlanReference(dependencies, userId), (firstPlan) => ({
      result: undefined,
      data: firstPlan ? undefined : { date: getQuotaDate(dependencies) },
    })),
  ]);
}

export async function getPlanQuota(
  dependencies: Dependencies,
  userId: string,
): Promise<{ remainingCount: number }> {
  const remainingCount = await getRemainingQuota(
    dependencies,
    await loadQuota(dependencies, userId),
  );
  return { remainingCount: Math.min(DAILY_REGENERATION_LIMIT, remainingCount) };
}

export async function generatePlan(
  dependencies: Dependencies,
  userId: string,
  { planId, profile, today }: GeneratePlanInput,
): Promise<GeneratePlanOutput> {
  const violations = findPlanRequestViolations(profile, today);
  if (violations.length > 0) throw new HttpsError('invalid-argument', violations.join('; '));
  const request: PlanRequest = {
    profile,
    planId,
    userId,
    startDate: getPlanStartDate(profile.raceDate, today),
    createdAt: toInstant(dependencies.getNowMs()),
  };

  const reference = getOutlineReference(dependencies, userId, planId);
  const [stored, quota] = await Promise.all([reference.get(), loadQuota(dependencies, userId)]);
  if (stored.exists) {
    const outline = planOutlineSchema.parse(stored.get('outline'));
    return { status: 'generated', ...buildPlan(outline, 'ai', request) };
  }

  const { isGranted } = await reserveQuota(dependencies, quota, planId);
  if (!isGranted) throw new HttpsError('resource-exhausted', 'The daily plan limit is reached.');
  try {
    const draft = await requestModelPlan(dependencies.model, request, MODEL_TIMEOUT_MS);
    if (draft) {
      await recordGeneration(dependencies, draft.plan);
      return { status: 'generated', ...draft };
    }
  } catch (error) {
    await releaseQuota(dependencies, quota, planId);
    throw error;
  }
  await releaseQuota(dependencies, quota, planId);
  return { status: 'refused' };
}
