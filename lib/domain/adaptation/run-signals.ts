import { countDaysBetween } from '@/lib/domain/calendar';
import { findProgress, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { isEffortBased } from '@/lib/domain/plan/effort';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import { getCompletionRatio } from '@/lib/domain/plan/workout-status';
import { getSegmentVerdict } from '@/lib/domain/runs/segment-results';
import type { Workout } from '@/types/plan';
import type { BodyArea } from '@/types/profile';
import type { Run } from '@/types/run';

import { isWorkoutEased } from './adjustment-log';

const STRAINED_MIN_RPE = 9;
const STRAINED_MIN_FATIGUE = 4;
const ON_TARGET_MIN_COMPLETION_RATIO = 0.9;
const STREAK_LENGTHS = { strained: 2, onTarget: 3, pain: 2 };
/** A streak whose last run is older than this no longer describes the runner. */
export const MAX_SIGNAL_AGE_DAYS = 7;

/** Consecutive rated runs, oldest first. `lastRunId` makes the ids of what follows deterministic. */
export interface RunStreak {
  runs: Run[];
  lastRunId: string;
}

function isRated(run: Run): boolean {
  return run.rpe !== null || run.fatigue !== null || run.painAreas.length > 0;
}

function findLatestRuns(state: PlanState, runCount: number): RunStreak | null {
  const runs = state.runs.filter((run) => isRated(run) && !run.isRace).slice(-runCount);
  const lastRun = runs[runCount - 1];
  if (!lastRun || countDaysBetween(lastRun.date, state.today) > MAX_SIGNAL_AGE_DAYS) return null;
  return { runs, lastRunId: lastRun.id };
}

/** True when the run has caused an adjustment, after which the effort count restarts. */
function isCounted(state: PlanState, run: Run): boolean {
  return state.adjustments.some(
    (adjustment) => 'runIds' in adjustment && adjustment.runIds.includes(run.id),
  );
}

function isStrained(run: Run): boolean {
  return (run.rpe ?? 0) >= STRAINED_MIN_RPE || (run.fatigue ?? 0) >= STRAINED_MIN_FATIGUE;
}

function isPaceOnTarget(run: Run, workout: Workout): boolean {
  if (isEffortBased(workout)) return true;
  const workResults = run.segmentResults.filter(({ kind }) => kind === 'run');
  if (workResults.length > 0) {
    return workResults.every((result) => getSegmentVerdict(result) === 'onTarget');
  }
  // A manual or imported run has only an average, which says nothing about repeats.
  if (isHardWorkout(workout)) return false;
  return workout.segments
    .filter(({ kind }) => kind === 'run')
    .every(
      ({ paceMinSec, paceMaxSec }) =>
        run.avgPaceSecPerKm >= paceMinSec && run.avgPaceSecPerKm <= paceMaxSec,
    );
}

function isOnTarget(state: PlanState, run: Run): boolean {
  const workout = run.workoutId === null ? undefined : findProgress(state, run.workoutId)?.workout;
  if (!workout || isWorkoutEased(state, workout.id)) return false;
  return (
    !isStrained(run) &&
    run.painAreas.length === 0 &&
    getCompletionRatio(workout, run) >= ON_TARGET_MIN_COMPLETION_RATIO &&
    isPaceOnTarget(run, workout)
  );
}

export function findStrainedStreak(state: PlanState): RunStreak | null {
  const streak = findLatestRuns(state, STREAK_LENGTHS.strained);
  return streak?.runs.every((run) => isStrained(run) && !isCounted(state, run)) ? streak : null;
}

export function findOnTargetStreak(state: PlanState): RunStreak | null {
  const streak = findLatestRuns(state, STREAK_LENGTHS.onTarget);
  return streak?.runs.every((run) => isOnTarget(state, run) && !isCounted(state, run))
    ? streak
    : null;
}

/** Unlike the effort streaks, it never restarts: pain that continues is reported again. */
export function findPainStreak(state: PlanState): (RunStreak & { areas: BodyArea[] }) | null {
  const streak = findLatestRuns(state, STREAK_LENGTHS.pain);
  const areas = streak?.runs[0]?.painAreas.filter((area) =>
    streak.runs.every((run) => run.painAreas.includes(area)),
  );
  return streak && areas?.length ? { ...streak, areas } : null;
}
