import {
  type Phase,
  type Plan,
  PLAN_WEEK_COUNT,
  type PlanOutline,
  type PlanWithWorkouts,
  type Workout,
} from '@/types/plan';
import type { Instant } from '@/types/primitives';
import { type TrainingProfile, trainingProfileSchema } from '@/types/profile';

import { expandOutline, type ExpansionRequest } from './expand-outline';
import { needsRunWalk } from './health-conditions';
import { getTrainingPaces } from './paces';
import { isEarlyTaperWeek, RACE_WEEK, RECOVERY_WEEK } from './plan-limits';
import { predictFinishTime } from './prediction';
import { getMidPace } from './segments';
import { getLongestDistanceM, groupWorkoutsByWeek } from './weeks';

export interface PlanRequest extends ExpansionRequest {
  userId: string;
  createdAt: Instant;
}

/** The lighter weeks are fixed, so an outline can neither hide one nor claim another. */
function listPhases(
  outline: PlanOutline,
  profile: TrainingProfile,
  workouts: readonly Workout[],
): Phase[] {
  const weeks = groupWorkoutsByWeek(workouts);
  const hasRace = workouts.some(({ isRace }) => isRace);
  return outline.weeks.map(({ phase }, weekIndex) => {
    const week = weekIndex + 1;
    const previousLongRunM = getLongestDistanceM(weeks[weekIndex - 1] ?? []);
    if (week === RECOVERY_WEEK) return 'recovery';
    if (week === RACE_WEEK || isEarlyTaperWeek(profile, week, previousLongRunM)) {
      return hasRace ? 'taper' : 'recovery';
    }
    return phase === 'recovery' || phase === 'taper' ? 'build' : phase;
  });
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
    phases: listPhases(outline, profile, workouts),
    readiness,
    prediction: readiness === 'ready' ? predictFinishTime(profile) : null,
    profile: trainingProfileSchema.parse(profile),
    outline,
    createdAt: request.createdAt,
    acceptedAt: null,
  };
  return { plan, workouts };
}
