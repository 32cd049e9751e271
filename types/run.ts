import { z } from 'zod';

import { segmentKindSchema, workoutTypeSchema } from './plan';
import { calendarDateSchema, idSchema, instantSchema } from './primitives';
import { bodyAreaSchema } from './profile';

export const MAX_SPLIT_COUNT = 500;
export const MAX_LAP_COUNT = 500;
export const MAX_SEGMENT_RESULT_COUNT = 200;

const effortSchema = z.object({
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
});

/** `km` counts from 1. The last split covers the remainder and can be shorter than 1,000 m. */
const splitSchema = effortSchema.extend({
  km: z.int().positive(),
  paceSecPerKm: z.int().nonnegative(),
});
export type Split = z.infer<typeof splitSchema>;

const lapSchema = effortSchema;
export type Lap = z.infer<typeof lapSchema>;

/** One repeat of a workout segment: what was run, and the pace range that was asked for. */
const segmentResultSchema = effortSchema.extend({
  kind: segmentKindSchema,
  paceMinSec: z.int().positive(),
  paceMaxSec: z.int().positive(),
  isSkipped: z.boolean(),
});
export type SegmentResult = z.infer<typeof segmentResultSchema>;

export const recordDistanceSchema = z.enum(['1k', '5k', '10k', 'half', 'marathon']);
export type RecordDistance = z.infer<typeof recordDistanceSchema>;

export const runSchema = z.object({
  id: idSchema,
  userId: idSchema,
  workoutId: idSchema.nullable(),
  /** The linked workout's type when the run was saved. */
  workoutType: workoutTypeSchema.nullable(),
  isRace: z.boolean(),
  /** The local date on which the run started. */
  date: calendarDateSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  distanceM: z.number().nonnegative(),
  movingTimeS: z.int().nonnegative(),
  /** 0 when the run has no distance. */
  avgPaceSecPerKm: z.int().nonnegative(),
  calories: z.int().nonnegative(),
  avgCadenceSpm: z.int().positive().nullable(),
  rpe: z.int().min(1).max(10).nullable(),
  fatigue: z.int().min(1).max(5).nullable(),
  painAreas: z.array(bodyAreaSchema).max(bodyAreaSchema.options.length),
  source: z.enum(['gps', 'manual', 'health']),
  isTreadmill: z.boolean(),
  splits: z.array(splitSchema).max(MAX_SPLIT_COUNT),
  laps: z.array(lapSchema).max(MAX_LAP_COUNT),
  segmentResults: z.array(segmentResultSchema).max(MAX_SEGMENT_RESULT_COUNT),
  /** The fastest time over each record distance that the run covers. */
  bestEffortsS: z.partialRecord(recordDistanceSchema, z.int().positive()),
  /** SVG path data: a coordinate-free outline for list rows. Null when the run has no route. */
  routeThumbnail: z.string().max(400).nullable(),
});
export type Run = z.infer<typeof runSchema>;

/** How the run felt. Every part is optional. */
export type RunRating = Pick<Run, 'rpe' | 'fatigue' | 'painAreas'>;

/** Derived from the stored record, not a field of the run. */
export type RunSyncState = 'local' | 'synced' | 'conflict';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** An accepted position, with the run's totals at that moment. */
export interface RoutePoint extends Coordinate {
  timestampMs: number;
  altitudeM: number | null;
  distanceM: number;
  movingTimeS: number;
}

/** One section per uninterrupted stretch: a pause starts a new section. */
export type Route = RoutePoint[][];

/** What the tracker measured, before the runner rates it. */
export interface RunRecording {
  runId: string;
  userId: string;
  workoutId: string | null;
  isTreadmill: boolean;
  startedAtMs: number;
  endedAtMs: number;
  /** 0 on a treadmill, where the runner enters the distance afterwards. */
  distanceM: number;
  movingTimeS: number;
  avgCadenceSpm: number | null;
  splits: Split[];
  laps: Lap[];
  segmentResults: SegmentResult[];
  route: Route;
}
