import { z } from 'zod';

import { workoutSchema } from './plan';
import { calendarDateSchema, idSchema, instantSchema } from './primitives';

export const SKIP_REASON_MAX_LENGTH = 200;

/** A change to one workout, requested by the runner or proposed by the coach chat. */
export const workoutChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('move'), workoutId: idSchema, date: calendarDateSchema }),
  z.object({
    kind: z.literal('skip'),
    workoutId: idSchema,
    reason: z.string().trim().min(1).max(SKIP_REASON_MAX_LENGTH),
  }),
  z.object({ kind: z.literal('ease'), workoutId: idSchema }),
]);
export type WorkoutChange = z.infer<typeof workoutChangeSchema>;

/** Replaces `original`, the workout as generated, with its easy version at `volumeRatio`. */
const easingSchema = z.object({
  original: workoutSchema,
  volumeRatio: z.number().positive().max(1),
  /** Multiplies the paces in s/km. Absent means 1. */
  paceRatio: z.number().min(1).max(1.1).optional(),
});
export type Easing = z.infer<typeof easingSchema>;

const MAX_WORKOUT_COUNT = 56;
const workoutIdsSchema = z.array(idSchema).max(MAX_WORKOUT_COUNT);
const easingsSchema = z.array(easingSchema).max(MAX_WORKOUT_COUNT);
/** The runs that caused the adjustment. They count toward no later effort streak. */
const runIdsSchema = z.array(idSchema).max(3);

const baseSchema = z.object({ id: idSchema, planId: idSchema, createdAt: instantSchema });

const intensityAdjustmentSchema = baseSchema.extend({
  kind: z.literal('intensity'),
  direction: z.enum(['down', 'up']),
  runIds: runIdsSchema,
  workoutIds: workoutIdsSchema,
});
export type IntensityAdjustment = z.infer<typeof intensityAdjustmentSchema>;

const easingAdjustmentSchema = baseSchema.extend({
  kind: z.literal('easing'),
  reason: z.enum(['request', 'fatigue', 'pain']),
  runIds: runIdsSchema,
  easings: easingsSchema,
});
export type EasingAdjustment = z.infer<typeof easingAdjustmentSchema>;

/** `absence` is a break that the runner did not announce, recorded on their return. */
const pauseSchema = baseSchema.extend({
  kind: z.literal('pause'),
  reason: z.enum(['illness', 'travel', 'absence']),
  startDate: calendarDateSchema,
  /** The last day without training. */
  endDate: calendarDateSchema,
  skippedWorkoutIds: workoutIdsSchema,
  easings: easingsSchema,
});
export type Pause = z.infer<typeof pauseSchema>;

/**
 * Cancels the adjustment, or hides the Home notice, whose id is `targetId`. It is a record of its
 * own so that a second phone that writes the same adjustment cannot overwrite it.
 */
const markerSchema = baseSchema.extend({ kind: z.enum(['undo', 'dismissal']), targetId: idSchema });
export type AdjustmentMarker = z.infer<typeof markerSchema>;

/** A change to a plan after it was accepted, kept so that it can be explained and undone. */
export const adjustmentSchema = z.discriminatedUnion('kind', [
  intensityAdjustmentSchema,
  easingAdjustmentSchema,
  pauseSchema,
  markerSchema,
]);
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** An adjustment that changes workouts. */
export type WorkoutAdjustment = Exclude<Adjustment, AdjustmentMarker>;
