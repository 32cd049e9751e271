import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useActivePlan, useProfile, useWorkoutProgress } from '@/hooks/use-records';
import { toCalendarDate, toLocalDateTime } from '@/lib/domain/calendar';
import { formatTimeOfDay } from '@/lib/domain/format-date';
import { createRunFromTotals, NO_RATING } from '@/lib/domain/runs/create-run';
import {
  type EntryError,
  parseDistanceField,
  parseDurationField,
} from '@/lib/domain/runs/run-entry';
import { findOpenWorkout } from '@/lib/domain/runs/workout-link';
import { getServices } from '@/lib/services/services';
import { useRecordStore } from '@/lib/stores/record-store';
import type { Workout } from '@/types/plan';
import type { Run, RunRating } from '@/types/run';

const MS_PER_MINUTE = 60_000;
const DEFAULT_START_OFFSET_MS = 60 * MS_PER_MINUTE;

interface ManualRunValues {
  /** Null until the runner picks a date or a time. */
  pickedStartMs: number | null;
  distanceText: string;
  durationText: string;
  isTreadmill: boolean;
  isLinked: boolean;
  rating: RunRating;
}

const INITIAL_VALUES: ManualRunValues = {
  pickedStartMs: null,
  distanceText: '',
  durationText: '',
  isTreadmill: false,
  isLinked: true,
  rating: NO_RATING,
};

interface ManualRunForm {
  values: ManualRunValues;
  updateValues: (changes: Partial<ManualRunValues>) => void;
  isEdited: boolean;
  startedAtMs: number;
  /** Reads the clock, so its answer can change between renders. */
  isEndInFuture: () => boolean;
  distanceError: EntryError | undefined;
  durationError: EntryError | undefined;
  /** The workout that the run can be linked to: the given one, or else the open one on its date. */
  workout: Workout | null;
  /** Null until the distance and the duration are valid. */
  run: Run | null;
}

/**
 * An hour ago but still today, or the same time on the date of a workout that has passed. It is
 * earlier when the run would otherwise end after `nowMs`.
 */
function getDefaultStartMs(
  nowMs: number,
  durationMs: number,
  workout: Workout | undefined,
): number {
  const today = toCalendarDate(nowMs);
  const midnightMs = toLocalDateTime(today, '00:00').getTime();
  const time = formatTimeOfDay(Math.max(midnightMs, nowMs - DEFAULT_START_OFFSET_MS));
  const date = workout && workout.date < today ? workout.date : today;
  const latestStartMs = Math.floor((nowMs - durationMs) / MS_PER_MINUTE) * MS_PER_MINUTE;
  return Math.min(toLocalDateTime(date, time).getTime(), latestStartMs);
}

export function useManualRunForm(workoutId: string | undefined): ManualRunForm {
  const profile = useProfile();
  const workoutProgress = useWorkoutProgress(useActivePlan()?.id);
  const givenWorkout = useRecordStore((state) => state.records.workout.get(workoutId ?? ''));
  // One id for every attempt, so that a repeated save cannot store the run twice.
  const [runId] = useState(() => randomUUID());
  const { clock } = getServices();
  const [openedAtMs] = useState(() => clock.getNowMs());
  const [values, setValues] = useState(INITIAL_VALUES);

  const distance = parseDistanceField(values.distanceText);
  const duration = parseDurationField(values.durationText, distance.value);
  const durationMs = (duration.value ?? 0) * 1000;
  const startedAtMs =
    values.pickedStartMs ?? getDefaultStartMs(openedAtMs, durationMs, givenWorkout);
  const workout = givenWorkout ?? findOpenWorkout(workoutProgress, toCalendarDate(startedAtMs));
  const run =
    profile && !distance.error && !duration.error
      ? createRunFromTotals({
          id: runId,
          userId: profile.userId,
          source: 'manual',
          startedAtMs,
          distanceM: distance.value,
          movingTimeS: duration.value,
          isTreadmill: values.isTreadmill,
          workout: values.isLinked ? workout : null,
          weightKg: profile.weightKg,
          rating: values.rating,
        })
      : null;

  return {
    values,
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    isEdited: values !== INITIAL_VALUES,
    startedAtMs,
    isEndInFuture: () => startedAtMs + durationMs > clock.getNowMs(),
    distanceError: distance.error,
    durationError: duration.error,
    workout,
    run,
  };
}
