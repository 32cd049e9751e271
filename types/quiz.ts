import { z } from 'zod';

import { calendarDateSchema } from './primitives';
import { bodyAreaSchema, goalSchema, levelSchema, sexSchema } from './profile';

/** The quiz as the runner filled it in. Typed numbers stay text until they are validated. */
export const quizAnswersSchema = z.object({
  level: levelSchema.nullable(),
  longestRunKm: z.string(),
  recentRaceDistance: goalSchema.nullable(),
  recentRaceTime: z.string(),
  goal: goalSchema.nullable(),
  raceDate: calendarDateSchema.nullable(),
  daysPerWeek: z.int().nullable(),
  preferredDays: z.array(z.int()),
  sessionMinutes: z.int(),
  displayName: z.string(),
  age: z.string(),
  weightKg: z.string(),
  heightCm: z.string(),
  sex: sexSchema.nullable(),
  hasHealthConsent: z.boolean(),
  hasGuardianConsent: z.boolean(),
  injuries: z.array(bodyAreaSchema),
  injuryNotes: z.string(),
});
export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

export const quizStepSchema = z.enum(['level', 'goal', 'days', 'duration', 'body', 'injuries']);
export type QuizStep = z.infer<typeof quizStepSchema>;
export const QUIZ_STEPS = quizStepSchema.options;
