import { z } from 'zod';

import { toInstant } from '@/lib/domain/calendar';
import { findPlanRequestViolations } from '@/lib/domain/plan/plan-request';
import { getPlanStartDate } from '@/lib/domain/plan/schedule';
import { createTemplatePlan } from '@/lib/domain/plan/template-plan';
import { describeSchemaIssues } from '@/lib/domain/schema-issues';
import type { PlanWithWorkouts, Readiness } from '@/types/plan';
import { calendarDateSchema, idSchema } from '@/types/primitives';
import { trainingProfileSchema } from '@/types/profile';

type PlanResult = (PlanWithWorkouts & { readiness: Readiness }) | { error: string };

const inputSchema = z.object({
  profile: trainingProfileSchema.extend({ userId: idSchema.default('runner') }),
  startDate: calendarDateSchema,
});

/** What `plan:print` outputs for one input line. A race date postpones `startDate` to match. */
export function createPlanResult(line: string, lineNumber: number): PlanResult {
  const createError = (problems: readonly string[]): PlanResult => ({
    error: `line ${lineNumber}: ${problems.join('; ')}`,
  });
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return createError(['not valid JSON']);
  }
  const input = inputSchema.safeParse(json);
  if (!input.success) return createError(describeSchemaIssues(input.error));

  const { profile, startDate } = input.data;
  const violations = findPlanRequestViolations(profile, startDate);
  if (violations.length > 0) return createError(violations);

  const { plan, workouts } = createTemplatePlan({
    profile,
    startDate: getPlanStartDate(profile.raceDate, startDate),
    planId: `plan-${lineNumber}`,
    userId: profile.userId,
    createdAt: toInstant(Date.parse(startDate)),
  });
  return { plan, workouts, readiness: plan.readiness };
}
