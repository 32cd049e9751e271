import { countDaysBetween } from '@/lib/domain/calendar';
import { sumBy } from '@/lib/domain/math';
import type { Plan, PlanWithWorkouts, Workout } from '@/types/plan';

import { getTotalDistanceM, getTotalDurationS } from '../segments';
import { groupWorkoutsByWeek } from '../weeks';

export interface MeasuredWorkout extends Workout {
  /** Days since the plan's start date. */
  dayIndex: number;
  distanceM: number;
  durationS: number;
}

export interface MeasuredWeek {
  week: number;
  workouts: MeasuredWorkout[];
  volumeM: number;
  durationS: number;
  longestM: number;
  /** 0 in a week with no long run. */
  longRunM: number;
}

export interface MeasuredPlan extends Omit<Plan, 'weeks'> {
  /** In date order. */
  workouts: MeasuredWorkout[];
  weeks: MeasuredWeek[];
}

/** Whether the rule holds, and what to report when it does not. */
export type Check = [isSatisfied: boolean, violation: string];

const FLOATING_POINT_TOLERANCE = 1e-6;

export function isAtMost(value: number, limit: number): boolean {
  return value <= limit + FLOATING_POINT_TOLERANCE;
}

export function measurePlan({ plan, workouts }: PlanWithWorkouts): MeasuredPlan {
  const measured = workouts
    .map((workout) => ({
      ...workout,
      dayIndex: countDaysBetween(plan.startDate, workout.date),
      distanceM: getTotalDistanceM(workout.segments),
      durationS: getTotalDurationS(workout.segments),
    }))
    .sort((a, b) => a.dayIndex - b.dayIndex);
  const weeks = groupWorkoutsByWeek(measured).map((weekWorkouts, weekIndex) => ({
    week: weekIndex + 1,
    workouts: weekWorkouts,
    volumeM: sumBy(weekWorkouts, ({ distanceM }) => distanceM),
    durationS: sumBy(weekWorkouts, ({ durationS }) => durationS),
    longestM: Math.max(0, ...weekWorkouts.map(({ distanceM }) => distanceM)),
    longRunM: weekWorkouts.find(({ type }) => type === 'long')?.distanceM ?? 0,
  }));
  return { ...plan, workouts: measured, weeks };
}
