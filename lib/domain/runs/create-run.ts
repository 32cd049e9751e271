import { toCalendarDate, toInstant } from '@/lib/domain/calendar';
import { calculateCalories, calculatePace } from '@/lib/domain/run-metrics';
import type { Workout } from '@/types/plan';
import {
  MAX_LAP_COUNT,
  MAX_SEGMENT_RESULT_COUNT,
  MAX_SPLIT_COUNT,
  type Run,
  type RunRating,
  type RunRecording,
} from '@/types/run';

import { findBestEfforts } from './best-efforts';
import { createRouteThumbnail } from './route-thumbnail';

export const NO_RATING: RunRating = { rpe: null, fatigue: null, painAreas: [] };

interface RunContext {
  /** The workout to link the run to. */
  workout: Pick<Workout, 'id' | 'type' | 'isRace'> | null;
  weightKg: number;
  rating?: RunRating;
}

interface RunTotalsInput extends RunContext {
  id: string;
  userId: string;
  source: Run['source'];
  startedAtMs: number;
  /** Defaults to `movingTimeS` after the start. */
  endedAtMs?: number;
  distanceM: number;
  movingTimeS: number;
  isTreadmill?: boolean;
}

/** A run with no route: logged by hand, or imported from the health store. */
export function createRunFromTotals(totals: RunTotalsInput): Run {
  const { workout, startedAtMs } = totals;
  const distanceM = Math.round(totals.distanceM);
  const movingTimeS = Math.round(totals.movingTimeS);
  return {
    id: totals.id,
    userId: totals.userId,
    workoutId: workout?.id ?? null,
    workoutType: workout?.type ?? null,
    isRace: workout?.isRace ?? false,
    date: toCalendarDate(startedAtMs),
    startedAt: toInstant(startedAtMs),
    endedAt: toInstant(totals.endedAtMs ?? startedAtMs + movingTimeS * 1000),
    distanceM,
    movingTimeS,
    avgPaceSecPerKm: calculatePace(distanceM, movingTimeS),
    calories: calculateCalories(totals.weightKg, distanceM),
    avgCadenceSpm: null,
    ...(totals.rating ?? NO_RATING),
    source: totals.source,
    isTreadmill: totals.isTreadmill ?? false,
    splits: [],
    laps: [],
    segmentResults: [],
    bestEffortsS: findBestEfforts([], { distanceM, movingTimeS }),
    routeThumbnail: null,
  };
}

/** For a treadmill, pass the recording with `distanceM` set to the distance that was entered. */
export function createRunFromRecording(input: RunContext & { recording: RunRecording }): Run {
  const { recording, ...context } = input;
  const { runId, userId, startedAtMs, endedAtMs, distanceM, movingTimeS, isTreadmill } = recording;
  const run = {
    ...createRunFromTotals({
      ...context,
      id: runId,
      userId,
      source: isTreadmill ? 'manual' : 'gps',
      startedAtMs,
      endedAtMs,
      distanceM,
      movingTimeS,
      isTreadmill,
    }),
    avgCadenceSpm: recording.avgCadenceSpm === null ? null : Math.round(recording.avgCadenceSpm),
  };
  // A treadmill gives no distance per km, lap or segment, so there is no pace to compare.
  if (isTreadmill) return run;
  return {
    ...run,
    splits: recording.splits.slice(0, MAX_SPLIT_COUNT),
    laps: recording.laps.slice(0, MAX_LAP_COUNT),
    segmentResults: recording.segmentResults.slice(0, MAX_SEGMENT_RESULT_COUNT),
    bestEffortsS: findBestEfforts(recording.route.flat(), { distanceM, movingTimeS }),
    routeThumbnail: createRouteThumbnail(recording.route),
  };
}
