import { sumBy } from '@/lib/domain/math';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { Lap, Run } from '@/types/run';

export const MIN_COMPARABLE_DISTANCE_M = 1500;

/** `free` is a run that is linked to no workout. */
const PACE_CATEGORIES = ['easy', 'long', 'intervals', 'fartlek', 'race', 'free'] as const;
export type PaceCategory = (typeof PACE_CATEGORIES)[number];

export interface CategoryPace {
  category: PaceCategory;
  paceSecPerKm: number;
  runCount: number;
}

export interface PacePair {
  baselinePace: number;
  currentPace: number;
}

export interface CategoryComparison extends PacePair {
  category: PaceCategory;
  /** The number of runs in both periods. */
  runCount: number;
}

function getPaceCategory({ isRace, workoutType }: Run): PaceCategory {
  if (isRace) return 'race';
  return workoutType === null || workoutType === 'rest' ? 'free' : workoutType;
}

/** The parts of the run whose pace counts. Empty when the run is not comparable. */
function getComparableEfforts(run: Run): Lap[] {
  const isMeasured = run.source !== 'manual' && !run.isTreadmill;
  if (!isMeasured || run.distanceM < MIN_COMPARABLE_DISTANCE_M) return [];
  // Warm-ups and recoveries vary from week to week, so a hard workout counts its work segments.
  const efforts = isHardWorkout({ type: run.workoutType })
    ? run.segmentResults.filter(({ kind, isSkipped }) => kind === 'run' && !isSkipped)
    : [{ distanceM: run.distanceM, durationS: run.movingTimeS }];
  return efforts.filter(({ distanceM, durationS }) => distanceM > 0 && durationS > 0);
}

/** Total time over total distance, for each category that has a comparable run. */
export function getCategoryPaces(runs: readonly Run[]): CategoryPace[] {
  return PACE_CATEGORIES.flatMap((category) => {
    const effortsPerRun = runs
      .filter((run) => getPaceCategory(run) === category)
      .map(getComparableEfforts)
      .filter((efforts) => efforts.length > 0);
    const efforts = effortsPerRun.flat();
    const paceSecPerKm = calculatePace(
      sumBy(efforts, ({ distanceM }) => distanceM),
      sumBy(efforts, ({ durationS }) => durationS),
    );
    return paceSecPerKm > 0 ? [{ category, paceSecPerKm, runCount: effortsPerRun.length }] : [];
  });
}

/** Compares each category that occurs in both periods with itself. */
export function compareCategories(
  baselineRuns: readonly Run[],
  currentRuns: readonly Run[],
): CategoryComparison[] {
  const baselines = getCategoryPaces(baselineRuns);
  return getCategoryPaces(currentRuns).flatMap(({ category, paceSecPerKm, runCount }) => {
    const baseline = baselines.find((other) => other.category === category);
    if (!baseline) return [];
    return {
      category,
      baselinePace: baseline.paceSecPerKm,
      currentPace: paceSecPerKm,
      runCount: baseline.runCount + runCount,
    };
  });
}

/** Compares each category's last comparable run with its earlier ones. `runs` is oldest first. */
export function compareLastRuns(runs: readonly Run[]): CategoryComparison[] {
  const comparableRuns = runs.filter((run) => getComparableEfforts(run).length > 0);
  return PACE_CATEGORIES.flatMap((category) => {
    const categoryRuns = comparableRuns.filter((run) => getPaceCategory(run) === category);
    return compareCategories(categoryRuns.slice(0, -1), categoryRuns.slice(-1));
  });
}

/**
 * Averages the categories with the same weights in both periods, so that a change in the mix of
 * workouts cannot pass for a change in pace. Null without a comparison.
 */
export function combineComparisons(comparisons: readonly CategoryComparison[]): PacePair | null {
  const totalRunCount = sumBy(comparisons, ({ runCount }) => runCount);
  if (totalRunCount === 0) return null;
  const averagePace = (key: keyof PacePair): number =>
    Math.round(sumBy(comparisons, (item) => item[key] * item.runCount) / totalRunCount);
  return { baselinePace: averagePace('baselinePace'), currentPace: averagePace('currentPace') };
}
