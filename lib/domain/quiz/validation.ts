import { parseDecimal, parseHeightCm } from '@/lib/domain/parse-input';
import { getMinDaysPerWeek, getRaceDateRange, isGoalAllowed } from '@/lib/domain/profile-rules';
import type { CalendarDate } from '@/types/primitives';
import { PROFILE_LIMITS } from '@/types/profile';
import { QUIZ_STEPS, type QuizAnswers, type QuizStep } from '@/types/quiz';

import {
  hasRunningHistory,
  needsGuardianConsent,
  normalizeDisplayName,
  parseLongestRunM,
  parseRaceTimeS,
} from './answers';

export interface ValidationContext {
  today: CalendarDate;
  /** The race date of the plan in progress, which stays valid as it approaches. */
  savedRaceDate?: CalendarDate | null;
}

type Rule = (answers: QuizAnswers, context: ValidationContext) => boolean;

function isInRange(value: number | null, { min, max }: { min: number; max: number }): boolean {
  return value !== null && value >= min && value <= max;
}

/** Each step's rules, named after the error that a failure shows. */
const STEP_RULES = {
  level: {
    levelMissing: ({ level }) => level !== null,
    longestRunInvalid: (answers) =>
      !hasRunningHistory(answers) ||
      answers.longestRunKm.trim() === '' ||
      isInRange(parseLongestRunM(answers.longestRunKm), PROFILE_LIMITS.longestRecentRunM),
    raceTimeInvalid: (answers) =>
      !hasRunningHistory(answers) ||
      answers.recentRaceDistance === null ||
      parseRaceTimeS(answers.recentRaceTime, answers.recentRaceDistance) !== null,
  },
  goal: {
    goalMissing: ({ goal }) => goal !== null,
    goalAboveLevel: ({ level, goal }) => !level || !goal || isGoalAllowed(level, goal),
    raceDateInvalid: ({ raceDate }, { today, savedRaceDate }) => {
      const { min, max } = getRaceDateRange(today);
      return (
        raceDate === null || raceDate === savedRaceDate || (raceDate >= min && raceDate <= max)
      );
    },
  },
  days: {
    dayCountMissing: ({ daysPerWeek }) => isInRange(daysPerWeek, PROFILE_LIMITS.daysPerWeek),
    dayCountTooLow: ({ goal, daysPerWeek }) =>
      !goal || !daysPerWeek || daysPerWeek >= getMinDaysPerWeek(goal),
    preferredDaysMismatch: ({ daysPerWeek, preferredDays }) =>
      daysPerWeek === null || preferredDays.length === daysPerWeek,
  },
  duration: {},
  body: {
    nameMissing: ({ displayName }) => normalizeDisplayName(displayName) !== '',
    ageInvalid: ({ age }) =>
      Number.isInteger(parseDecimal(age)) && isInRange(parseDecimal(age), PROFILE_LIMITS.age),
    weightInvalid: ({ weightKg }) => isInRange(parseDecimal(weightKg), PROFILE_LIMITS.weightKg),
    heightInvalid: ({ heightCm }) => isInRange(parseHeightCm(heightCm), PROFILE_LIMITS.heightCm),
    healthConsentMissing: ({ hasHealthConsent }) => hasHealthConsent,
    guardianConsentMissing: (answers) =>
      !needsGuardianConsent(answers) || answers.hasGuardianConsent,
  },
  injuries: {},
} satisfies Record<QuizStep, Record<string, Rule>>;

export type AnswerError = { [Step in QuizStep]: keyof (typeof STEP_RULES)[Step] }[QuizStep];

export function findAnswerErrors(
  step: QuizStep,
  answers: QuizAnswers,
  context: ValidationContext,
): AnswerError[] {
  return Object.entries<Rule>(STEP_RULES[step])
    .filter(([, isSatisfied]) => !isSatisfied(answers, context))
    .map(([error]) => error as AnswerError);
}

export function findFirstInvalidStep(
  answers: QuizAnswers,
  context: ValidationContext,
): QuizStep | undefined {
  return QUIZ_STEPS.find((step) => findAnswerErrors(step, answers, context).length > 0);
}
