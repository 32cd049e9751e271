import type { PlanWithWorkouts } from '@/types/plan';

import { checkRace, checkSpacing } from './validation/calendar-checks';
import { type Check, measurePlan } from './validation/measured-plan';
import { checkWeek } from './validation/week-checks';
import { checkWorkout } from './validation/workout-checks';

function describeViolations(subject: string, checks: readonly Check[]): string[] {
  return checks
    .filter(([isSatisfied]) => !isSatisfied)
    .map(([, violation]) => `${subject}: ${violation}`);
}

/**
 * One message per broken rule; none for a safe plan. It measures the finished workouts and shares
 * only the limits with `expandOutline`, so a fault in the expander cannot hide itself.
 */
export function validatePlan(draft: PlanWithWorkouts): string[] {
  const plan = measurePlan(draft);
  return [
    ...plan.weeks.flatMap((week) => [
      ...describeViolations(`week ${week.week}`, checkWeek(plan, week)),
      ...week.workouts.flatMap((workout) =>
        describeViolations(`workout on ${workout.date}`, checkWorkout(plan, week, workout)),
      ),
    ]),
    ...describeViolations('plan', [...checkSpacing(plan), ...checkRace(plan)]),
  ];
}
