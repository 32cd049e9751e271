import type { CalendarDate } from '@/types/primitives';
import {
  type Goal,
  GOAL_DISTANCE_M,
  type Level,
  PROFILE_LIMITS,
  type TrainingProfile,
} from '@/types/profile';

import { addDays } from './calendar';
import { PLAN_SPAN_DAYS } from './plan/schedule';
import { calculatePace } from './run-metrics';

const MARATHON_MIN_DAYS_PER_WEEK = 4;
const MAX_DAYS_UNTIL_RACE = 365;

export function isGoalAllowed(level: Level, goal: Goal): boolean {
  if (level === 'never') return goal === '5k';
  return goal !== 'marathon' || level === 'over10k';
}

export function getMinDaysPerWeek(goal: Goal): number {
  return goal === 'marathon' ? MARATHON_MIN_DAYS_PER_WEEK : PROFILE_LIMITS.daysPerWeek.min;
}

/** The race is the last day of the plan, and a plan cannot start in the past. */
export function getRaceDateRange(today: CalendarDate): { min: CalendarDate; max: CalendarDate } {
  return { min: addDays(today, PLAN_SPAN_DAYS), max: addDays(today, MAX_DAYS_UNTIL_RACE) };
}

export function isRaceTimePlausible(distance: Goal, timeS: number): boolean {
  const paceSecPerKm = calculatePace(GOAL_DISTANCE_M[distance], timeS);
  const { min, max } = PROFILE_LIMITS.racePaceSecPerKm;
  return paceSecPerKm >= min && paceSecPerKm <= max;
}

/** The rules between answers, which `trainingProfileSchema` does not check. */
export function findProfileViolations(profile: TrainingProfile): string[] {
  const { level, goal, daysPerWeek, preferredDays, recentRace } = profile;
  const violations: string[] = [];
  if (!isGoalAllowed(level, goal)) {
    violations.push(`goal "${goal}" is not allowed at level "${level}"`);
  }
  if (daysPerWeek < getMinDaysPerWeek(goal)) {
    violations.push(`goal "${goal}" needs daysPerWeek of at least ${getMinDaysPerWeek(goal)}`);
  }
  if (preferredDays.length !== daysPerWeek || new Set(preferredDays).size !== daysPerWeek) {
    violations.push(`preferredDays must hold ${daysPerWeek} distinct weekdays`);
  }
  if (recentRace && !isRaceTimePlausible(recentRace.distance, recentRace.timeS)) {
    violations.push(`recentRace.timeS is not plausible for "${recentRace.distance}"`);
  }
  return violations;
}
