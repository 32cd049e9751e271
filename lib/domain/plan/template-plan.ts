import type { PlanWithWorkouts } from '@/types/plan';

import { buildPlan, type PlanRequest } from './build-plan';
import { createTemplateOutline } from './template-outline';
import { validatePlan } from './validate-plan';

/** The rule-based draft plan. It needs no connection. */
export function createTemplatePlan(request: PlanRequest): PlanWithWorkouts {
  const draft = buildPlan(createTemplateOutline(request.profile), 'template', request);
  const violations = validatePlan(draft);
  if (violations.length > 0) {
    throw new Error(`The template plan is invalid: ${violations.join('; ')}.`);
  }
  return draft;
}
