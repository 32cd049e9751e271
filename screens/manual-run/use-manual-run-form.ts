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
import { getToday } from '@/lib/stores/device-store';
import { useRecordStore } from '@/lib/stores/record-store';
import type { Workout } from '@/types/plan';
import type { Run, RunRating } from '@/types/run';

const DEFAULT_START_OFFSET_MS = 3_600_000;

interface ManualRunValues {
  startedAtMs: number;
  distanceText: string;
  durationText: string;
  isTreadmill: boolean;
  isLinked: boolean;
  rating: RunRating;
}

interface ManualRunForm {
  values: ManualRunValues;
  updateValues: (changes: Partial<ManualRunValues>) => void;
  isEdited: boolean;
  distanceError: EntryError | undefined;
  durationError: EntryError | undefined;
  /** The workout that the run can be linked to: the given one, or else the open one on its date. */
  workout: Workout | null;
  /** Null until the distance and the duration are valid. */
  run: Run | null;
}

/** An hour ago but still today, or the same time on the date of a workout that has passed. */
function createInitialValues(workout: Workout | undefined): ManualRunValues {
  const today = getToday();
  const midnightMs = toLocalDateTime(today, '00:00').getTime();
  const recentMs = Math.max(midnightMs, getServices().clock.getNowMs() - DEFAULT_START_OFFSET_MS);
  const date = workout && workout.date < today ? workout.date : today;
  return {
    startedAtMs: toLocalDateTime(date, formatTimeOfDay(recentMs)).getTime(),
    distanceText: '',
    durationText: '',
    isTreadmill: false,
    isLinked: true,
    rating: NO_RATING,
  };
}

export function useManualRunForm(workoutId: string | undefined): ManualRunForm {
  const profile = useProfile();
  const workoutProgress = useWorkoutProgress(useActivePlan()?.id);
  const givenWorkout = useRecordStore((state) => state.records.workout.get(workoutId ?? ''));
  // One id for every attempt, so that a repeated save cannot store the run twice.
  const [runId] = useState(() => randomUUID());
  const [initialValues] = useState(() => createInitialValues(givenWorkout));
  const [values, setValues] = useState(initialValues);

  const distance = parseDistanceField(values.distanceText);
  const duration = parseDurationField(values.durationText, distance.value);
  const workout =
    givenWorkout ?? findOpenWorkout(workoutProgress, toCalendarDate(values.startedAtMs));
  const run =
    profile && !distance.error && !duration.error
      ? createRunFromTotals({
          id: runId,
          userId: profile.userId,
          source: 'manual',
          startedAtMs: values.startedAtMs,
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
    isEdited: values !== initialValues,
    distanceError: distance.error,
    durationError: duration.error,
    workout,
    run,
  };
}
