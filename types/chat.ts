import { z } from 'zod';

import { workoutChangeSchema } from './adaptation';
import { phaseSchema, PLAN_WEEK_COUNT, planSchema, segmentSchema, workoutSchema } from './plan';
import { calendarDateSchema, idSchema, instantSchema } from './primitives';
import { trainingProfileSchema } from './profile';
import { runSchema } from './run';

export const DAILY_MESSAGE_LIMITS = { free: 10, premium: 100 } as const;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 1500;

/** The most that one request sends to the model. */
export const CONTEXT_LIMITS = { messageCount: 10, runCount: 10, workoutCount: 24 } as const;

export const chatMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'coach']),
  text: z.string().max(MAX_REPLY_LENGTH),
  /** Orders the thread. A reply has the time of its question. */
  createdAt: instantSchema,
  state: z.enum(['pending', 'sent', 'failed']),
  /** True when the message failed because the daily limit was reached. */
  isOverLimit: z.boolean().default(false),
  /** True for the fixed reply to an emergency. */
  isEmergency: z.boolean().default(false),
  isReported: z.boolean().default(false),
  proposal: z
    .object({
      change: workoutChangeSchema,
      /** The workout when the change was proposed, so that the card reads the same afterwards. */
      workout: workoutSchema,
      isApplied: z.boolean(),
    })
    .nullable()
    .default(null),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatProposal = NonNullable<ChatMessage['proposal']>;

/** Minutes per km, as `5:30` or `5:20–5:40`. */
const paceTextSchema = z.string().regex(/^[\d:–]{1,11}$/);

const contextWorkoutSchema = workoutSchema
  .pick({ id: true, date: true, week: true, type: true, isRace: true })
  .extend({
    status: z.enum(['planned', 'skipped', 'done', 'missed']),
    distanceM: z.int(),
    durationS: z.int(),
    mainSet: segmentSchema.pick({ repeat: true, distanceM: true, durationS: true }).nullable(),
    /** Null for a workout that is run by effort. */
    targetPace: paceTextSchema.nullable(),
    canEase: z.boolean(),
    /** The dates to which the plan's rules allow a move with no warning. */
    safeMoveDates: z.array(calendarDateSchema).max(7),
  });
export type ContextWorkout = z.infer<typeof contextWorkoutSchema>;

const contextRunSchema = runSchema
  .pick({
    date: true,
    workoutType: true,
    distanceM: true,
    movingTimeS: true,
    avgCadenceSpm: true,
    rpe: true,
    fatigue: true,
    painAreas: true,
  })
  .extend({ pace: paceTextSchema });

/** What the model knows about the runner. It has no free text, so it cannot carry a name. */
export const coachContextSchema = z.object({
  today: calendarDateSchema,
  profile: trainingProfileSchema.omit({ injuryNotes: true }).nullable(),
  plan: planSchema
    .pick({ goal: true, startDate: true, readiness: true, prediction: true })
    .extend({
      /** Below 1 before the plan starts, and above 8 after it ends. */
      currentWeek: z.int(),
      weeks: z.array(z.object({ phase: phaseSchema, distanceM: z.int() })).max(PLAN_WEEK_COUNT),
      workouts: z.array(contextWorkoutSchema).max(CONTEXT_LIMITS.workoutCount),
    })
    .nullable(),
  /** Newest first. */
  recentRuns: z.array(contextRunSchema).max(CONTEXT_LIMITS.runCount),
});
export type CoachContext = z.infer<typeof coachContextSchema>;
