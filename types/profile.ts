import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from './primitives';

export const PROFILE_LIMITS = {
  age: { min: 14, max: 90 },
  weightKg: { min: 30, max: 250 },
  heightCm: { min: 120, max: 230 },
  daysPerWeek: { min: 2, max: 6 },
  sessionMinutes: { min: 20, max: 120 },
  longestRecentRunM: { min: 500, max: 60_000 },
  racePaceSecPerKm: { min: 150, max: 720 },
  injuryNotesLength: 500,
  displayNameLength: 40,
} as const;

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const levelSchema = z.enum(['never', 'under5k', 'from5to10k', 'over10k']);
export type Level = z.infer<typeof levelSchema>;

export const goalSchema = z.enum(['5k', '10k', 'half', 'marathon']);
export type Goal = z.infer<typeof goalSchema>;

export const GOAL_DISTANCE_M: Record<Goal, number> = {
  '5k': 5000,
  '10k': 10_000,
  half: 21_097,
  marathon: 42_195,
};

export const sexSchema = z.enum(['female', 'male', 'other']);

/** Used for both a profile's injuries and a run's pain areas. */
export const bodyAreaSchema = z.enum([
  'knee',
  'itBand',
  'shin',
  'calf',
  'achilles',
  'plantarFascia',
  'ankle',
  'thigh',
  'hip',
  'back',
  'chest',
  'other',
]);
export type BodyArea = z.infer<typeof bodyAreaSchema>;

/** The quiz answers that shape a plan. They hold nothing that identifies the runner. */
export const trainingProfileSchema = z.object({
  level: levelSchema,
  goal: goalSchema,
  daysPerWeek: createRangeSchema(PROFILE_LIMITS.daysPerWeek).int(),
  /** 0 is Sunday. */
  preferredDays: z.array(z.int().min(0).max(6)).max(PROFILE_LIMITS.daysPerWeek.max),
  sessionMinutes: createRangeSchema(PROFILE_LIMITS.sessionMinutes).int(),
  age: createRangeSchema(PROFILE_LIMITS.age).int(),
  weightKg: createRangeSchema(PROFILE_LIMITS.weightKg),
  heightCm: createRangeSchema(PROFILE_LIMITS.heightCm),
  sex: sexSchema.nullable().default(null),
  injuries: z.array(bodyAreaSchema).max(bodyAreaSchema.options.length).default([]),
  injuryNotes: z.string().max(PROFILE_LIMITS.injuryNotesLength).default(''),
  /** The longest run of the last 30 days. */
  longestRecentRunM: createRangeSchema(PROFILE_LIMITS.longestRecentRunM).nullable().default(null),
  recentRace: z
    .object({ distance: goalSchema, timeS: z.int().positive() })
    .nullable()
    .default(null),
  raceDate: calendarDateSchema.nullable().default(null),
});
export type TrainingProfile = z.infer<typeof trainingProfileSchema>;

export const profileSchema = trainingProfileSchema.extend({
  userId: idSchema,
  updatedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = z.object({
  id: idSchema,
  authId: idSchema,
  displayName: z.string().max(PROFILE_LIMITS.displayNameLength),
  createdAt: instantSchema,
  locale: z.literal('pt-BR'),
});
