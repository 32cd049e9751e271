import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from './primitives';
import { goalSchema } from './profile';

export const PLAN_WEEK_COUNT = 8;

export const phaseSchema = z.enum(['base', 'build', 'recovery', 'peak', 'taper']);
export type Phase = z.infer<typeof phaseSchema>;

export const readinessSchema = z.enum(['ready', 'runWalk', 'notReady']);
export type Readiness = z.infer<typeof readinessSchema>;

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
  paceZone: z.enum(['threshold', 'interval']).nullable(),
});
export type Workout = z.infer<typeof workoutSchema>;

export type WorkoutStatus = Workout['status'] | 'done' | 'missed';
