import {
  type Phase,
  type Plan,
  PLAN_WEEK_COUNT,
  type PlanOutline,
  type PlanWithWorkouts,
  type Readiness,
} from '@/types/plan';
import type { Instant } from '@/types/primitives';
import { type Goal, trainingProfileSchema } from '@/types/profile';

import { expandOutline, type ExpansionRequest } from './expand-outline';
import { needsRunWalk } from './health-conditions';
import { getTrainingPaces } from './paces';
import { isMarathonTaperWeek, RACE_WEEK, RECOVERY_WEEK } from './plan-limits';
import { predictFinishTime } from './prediction';
import { getMidPace } from './segments';

export interface PlanRequest extends ExpansionRequest {
  userId: string;
  createdAt: Instant;
}

/** The lighter weeks are fixed, so an outline can neither hide one nor claim another. */
function getPhase(proposed: Phase, week: number, goal: Goal, readiness: Readiness): Phase {
  if (week === RECOVERY_WEEK) return 'recovery';
  if (week === RACE_WEEK || isMarathonTaperWeek(goal, week)) {
    return readiness === 'notReady' ? 'recovery' : 'taper';
  }
  return proposed === 'recovery' || proposed === 'taper' ? 'build' : proposed;
}

/** A draft plan and its workouts. */
export function buildPlan(
  outline: PlanOutline,
  source: Plan['source'],
  request: PlanRequest,
): PlanWithWorkouts {
  const { profile } = request;
  const { workouts, readiness } = expandOutline(outline, request);
  const plan: Plan = {
    id: request.planId,
    userId: request.userId,
    goal: profile.goal,
    startDate: request.startDate,
    weeks: PLAN_WEEK_COUNT,
    status: 'draft',
    source,
    methodNotes: outline.methodNotes,
    baselinePaceSecPerKm: needsRunWalk(profile)
      ? null
      : Math.round(getMidPace(getTrainingPaces(profile).easy)),
    phases: outline.weeks.map(({ phase }, index) =>
      getPhase(phase, index + 1, profile.goal, readiness),
    ),
    readiness,
    prediction: readiness === 'ready' ? predictFinishTime(profile) : null,
    profile: trainingProfileSchema.parse(profile),
    outline,
    createdAt: request.createdAt,
    acceptedAt: null,
  };
  return { plan, workouts };
}
