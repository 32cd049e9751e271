import { HttpsError } from 'firebase-functions/v2/https';

import { buildPlan, type PlanRequest } from '@/lib/domain/plan/build-plan';
import { RACE_WEEK } from '@/lib/domain/plan/plan-limits';
import { isReadinessHigher } from '@/lib/domain/plan/readiness';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import { createTemplatePlan } from '@/lib/domain/plan/template-plan';
import { validatePlan } from '@/lib/domain/plan/validate-plan';
import { planOutlineSchema, type PlanWithWorkouts } from '@/types/plan';

import type { ModelClient, ModelMessage } from '../services/model-client';
import { createPlanMessages, createRetryMessages } from './plan-prompt';

const ATTEMPT_COUNT = 2;
const MAX_OUTPUT_TOKENS = 1500;
const LINK_PATTERN = /https?:|www\./i;

function listHardWeeks({ workouts }: PlanWithWorkouts): number[] {
  return [...new Set(workouts.filter(isHardWorkout).map(({ week }) => week))];
}

/** A model's plan must be safe, and no worse than the template in variety and readiness. */
function findPlanErrors(draft: PlanWithWorkouts, template: PlanWithWorkouts): string[] {
  const { methodNotes, readiness } = draft.plan;
  const hardWeeks = listHardWeeks(draft);
  const errors = [
    ...validatePlan(draft),
    ...listHardWeeks(template)
      // The race week may have no room for the workout that the model chose.
      .filter((week) => week !== RACE_WEEK && !hardWeeks.includes(week))
      .map((week) => `week ${week}: needs at least one hard workout`),
  ];
  if (isReadinessHigher(template.plan.readiness, readiness)) {
    errors.push(`readiness is "${readiness}"; the reference reaches "${template.plan.readiness}"`);
  }
  if (methodNotes.trim() === '' || LINK_PATTERN.test(methodNotes)) {
    errors.push('methodNotes must explain the plan and contain no link');
  }
  return errors;
}

/**
 * Null when the model declines or its output is invalid twice. Both attempts share `timeoutMs`.
 * Throws `unavailable` when the model does not answer.
 */
export async function requestModelPlan(
  model: ModelClient,
  request: PlanRequest,
  timeoutMs: number,
): Promise<PlanWithWorkouts | null> {
  const deadlineMs = performance.now() + timeoutMs;
  const template = createTemplatePlan(request);
  let messages: ModelMessage[] = createPlanMessages(template);

  for (let attempt = 1; attempt <= ATTEMPT_COUNT; attempt += 1) {
    const completion = await model.createCompletion({
      messages,
      schemaName: 'plan_outline',
      schema: planOutlineSchema,
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      timeoutMs: Math.max(0, Math.floor(deadlineMs - performance.now())),
    });
    if (completion.status === 'refused') return null;
    if (completion.status === 'unavailable') {
      throw new HttpsError('unavailable', 'The model did not answer.');
    }
    if (completion.status === 'invalid') {
      messages = [...messages, ...createRetryMessages(completion.content, completion.errors)];
      continue;
    }
    const draft = buildPlan(completion.output, 'ai', request);
    const errors = findPlanErrors(draft, template);
    if (errors.length === 0) return draft;
    messages = [...messages, ...createRetryMessages(JSON.stringify(completion.output), errors)];
  }
  return null;
}
