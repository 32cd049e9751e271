import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from './primitives';
import { goalSchema, trainingProfileSchema } from './profile';

export const PLAN_WEEK_COUNT = 8;

export const phaseSchema = z.enum(['base', 'build', 'recovery', 'peak', 'taper']);
export type Phase = z.infer<typeof phaseSchema>;

const readinessSchema = z.enum(['ready', 'runWalk', 'notReady']);
export type Readiness = z.infer<typeof readinessSchema>;

const paceZoneSchema = z.enum(['threshold', 'interval', 'race']);
export type PaceZone = z.infer<typeof paceZoneSchema>;

export const workIntervalSchema = z.enum([
  '200m',
  '400m',
  '800m',
  '1000m',
  '30s',
  '60s',
  '120s',
  '180s',
  '300s',
]);
export type WorkInterval = z.infer<typeof workIntervalSchema>;

const hardWorkoutOutlineSchema = z.object({
  type: z.enum(['intervals', 'fartlek']),
  paceZone: paceZoneSchema.exclude(['race']),
  repeatCount: z.int().min(3).max(12),
  workInterval: workIntervalSchema,
  recoveryS: z.literal([60, 90, 120, 180]),
});
export type HardWorkoutOutline = z.infer<typeof hardWorkoutOutlineSchema>;

const weekOutlineSchema = z.object({
  phase: phaseSchema,
  /** Over the previous week. */
  volumeGrowthPercent: z.int().min(0).max(10),
  /** Over the longest run of the previous 4 weeks. */
  longRunGrowthPercent: z.int().min(0).max(10),
  /** Relative sizes, applied cyclically to the week's easy runs. */
  easyRunSizes: z.array(z.int().min(1).max(3)).max(5),
  hardWorkouts: z.array(hardWorkoutOutlineSchema).max(2),
});
export type WeekOutline = z.infer<typeof weekOutlineSchema>;

/** What the model or the template chooses. Dates, distances and paces are derived from it. */
export const planOutlineSchema = z.object({
  methodNotes: z.string().max(400),
  weeks: z.array(weekOutlineSchema).length(PLAN_WEEK_COUNT),
});
export type PlanOutline = z.infer<typeof planOutlineSchema>;

export const planSchema = z.object({
  id: idSchema,
  userId: idSchema,
  goal: goalSchema,
  startDate: calendarDateSchema,
  weeks: z.literal(PLAN_WEEK_COUNT),
  status: z.enum(['draft', 'active', 'completed', 'abandoned']),
  source: z.enum(['ai', 'template']),
  methodNotes: z.string().max(400),
  baselinePaceSecPerKm: z.int().positive().nullable(),
  /** One phase per week. */
  phases: z.array(phaseSchema).length(PLAN_WEEK_COUNT),
  readiness: readinessSchema,
  /** The finish time range of the goal race; null when there is no basis for one. */
  prediction: z.object({ minS: z.int().positive(), maxS: z.int().positive() }).nullable(),
  /** The answers and the outline that the plan was built from. They rebuild an outdated draft. */
  profile: trainingProfileSchema,
  outline: planOutlineSchema,
  createdAt: instantSchema,
  acceptedAt: instantSchema.nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export const segmentKindSchema = z.enum(['warmup', 'run', 'recovery', 'cooldown']);
export type SegmentKind = z.infer<typeof segmentKindSchema>;

/**
 * Exactly one of `durationS` and `distanceM` is set, per repeat. A `run` followed by a `recovery`
 * with the same `repeat` is one interleaved block. `paceMinSec` is the faster bound, in s/km.
 */
export const segmentSchema = z.object({
  kind: segmentKindSchema,
  durationS: z.int().positive().nullable(),
  distanceM: z.int().positive().nullable(),
  paceMinSec: z.int().positive(),
  paceMaxSec: z.int().positive(),
  repeat: z.int().min(1).max(60),
});
export type Segment = z.infer<typeof segmentSchema>;

export const workoutTypeSchema = z.enum(['easy', 'long', 'intervals', 'fartlek', 'rest']);
export type WorkoutType = z.infer<typeof workoutTypeSchema>;

export const workoutSchema = z.object({
  id: idSchema,
  planId: idSchema,
  week: z.int().min(1).max(PLAN_WEEK_COUNT),
  date: calendarDateSchema,
  type: workoutTypeSchema,
  /** Base paces. `intensityFactor` is applied on read, so adjustments never compound. */
  segments: z.array(segmentSchema).max(30),
  targetDistanceM: z.int().positive().nullable(),
  targetDurationS: z.int().positive().nullable(),
  /** `done` and `missed` are derived from the linked runs and the date. */
  status: z.enum(['planned', 'skipped']),
  intensityFactor: z.number().min(0.8).max(1.1),
  skipReason: z.string().max(200).nullable(),
  isRace: z.boolean(),
  /** The zone of the `run` segments in a hard workout. */
  paceZone: paceZoneSchema.nullable(),
});
export type Workout = z.infer<typeof workoutSchema>;

export type WorkoutStatus = Workout['status'] | 'done' | 'missed';

export const planWithWorkoutsSchema = z.object({
  plan: planSchema,
  workouts: z.array(workoutSchema),
});
export type PlanWithWorkouts = z.infer<typeof planWithWorkoutsSchema>;
