import { MS_PER_DAY } from '@/lib/domain/calendar';
import type { HealthRun } from '@/types/health';

/** How far back runs are read and written. Health Connect hides older records by default. */
export const HEALTH_SYNC_WINDOW_MS = 30 * MS_PER_DAY;

const MAX_OVERLAP_RATIO = 0.8;
const MIN_DISTANCE_M = 100;
const MAX_SPEED_M_PER_S = 12;

export type TimeRange = Pick<HealthRun, 'startedAtMs' | 'endedAtMs'>;

/**
 * Derived from the start time, because a health store's own ids differ from phone to phone. Every
 * phone therefore gives a run the same id, and one tombstone keeps it deleted on all of them.
 */
export function getImportedRunId({ startedAtMs }: TimeRange): string {
  return `health-${Math.floor(startedAtMs / 1000)}`;
}

/** True when the ranges share more than 80% of the shorter one. */
function isDuplicate(a: TimeRange, b: TimeRange): boolean {
  const overlapMs = Math.min(a.endedAtMs, b.endedAtMs) - Math.max(a.startedAtMs, b.startedAtMs);
  const shorterMs = Math.min(a.endedAtMs - a.startedAtMs, b.endedAtMs - b.startedAtMs);
  return overlapMs > MAX_OVERLAP_RATIO * shorterMs;
}

function isPlausibleRun({ distanceM, movingTimeS }: HealthRun): boolean {
  return distanceM >= MIN_DISTANCE_M && distanceM <= movingTimeS * MAX_SPEED_M_PER_S;
}

interface ImportSources {
  healthRuns: readonly HealthRun[];
  /** The times of the runs that the account has or had. */
  knownRanges: readonly TimeRange[];
  /** True for the id of a stored or a deleted run. */
  isKnownRunId: (runId: string) => boolean;
}

/** The health store's runs that are new to the account, oldest first. */
export function selectRunsToImport({
  healthRuns,
  knownRanges,
  isKnownRunId,
}: ImportSources): HealthRun[] {
  // A deleted import still covers its time, or a second app's copy of it would take its place.
  const earlierImports = healthRuns.filter((run) => isKnownRunId(getImportedRunId(run)));
  const coveredRanges = [...knownRanges, ...earlierImports];
  const candidates = healthRuns
    .filter(isPlausibleRun)
    .sort((a, b) => a.startedAtMs - b.startedAtMs || b.distanceM - a.distanceM);
  const newRuns: HealthRun[] = [];
  for (const candidate of candidates) {
    if (coveredRanges.some((range) => isDuplicate(range, candidate))) continue;
    newRuns.push(candidate);
    coveredRanges.push(candidate);
  }
  return newRuns;
}
