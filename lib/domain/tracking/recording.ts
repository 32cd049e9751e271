import { calculatePace } from '@/lib/domain/run-metrics';
import type { Lap, Route, RunRecording, SegmentResult, Split } from '@/types/run';

import { getCurrentStep, skipStep } from './guidance';
import { toRoute } from './live-route';
import type { RunState } from './run-state';
import { getEffortBetween, type Totals, ZERO_TOTALS } from './totals';

// A shorter remainder would show as 0,00 km with an arbitrary pace.
const MIN_REMAINDER_M = 10;
const MIN_SIGNAL_GAP_S = 60;

function getEfforts(marks: readonly Totals[]): Lap[] {
  return marks.map((mark, index) => getEffortBetween(marks[index - 1] ?? ZERO_TOTALS, mark));
}

function getEffortsWithRemainder(marks: readonly Totals[], totals: Totals): Lap[] {
  const remainderM = totals.distanceM - (marks.at(-1)?.distanceM ?? 0);
  return getEfforts(remainderM >= MIN_REMAINDER_M ? [...marks, totals] : marks);
}

function getSplits({ splitMarks, totals }: RunState): Split[] {
  return getEffortsWithRemainder(splitMarks, totals).map((effort, index) => ({
    ...effort,
    km: index + 1,
    paceSecPerKm: calculatePace(effort.distanceM, effort.durationS),
  }));
}

/** The steps that the runner did not reach are reported as skipped. */
function getSegmentResults(state: RunState): SegmentResult[] {
  let { guidance } = state;
  while (getCurrentStep(guidance)) guidance = skipStep(guidance, state.totals);
  return [...guidance.results];
}

export function createRecording(state: RunState): RunRecording {
  const { setup, totals, lapMarks, cadence } = state;
  return {
    runId: setup.runId,
    userId: setup.userId,
    workoutId: setup.workout?.id ?? null,
    isTreadmill: setup.isTreadmill,
    startedAtMs: setup.startedAtMs,
    endedAtMs: state.lastActiveMs,
    distanceM: totals.distanceM,
    movingTimeS: Math.max(0, Math.round(totals.movingTimeS)),
    avgCadenceSpm:
      cadence.readingCount > 0 ? Math.round(cadence.sumSpm / cadence.readingCount) : null,
    splits: getSplits(state),
    laps: lapMarks.length > 0 ? getEffortsWithRemainder(lapMarks, totals) : [],
    // With no measured distance there is no pace to compare with the target.
    segmentResults: setup.isTreadmill ? [] : getSegmentResults(state),
    route: toRoute(state.route),
  };
}

/** True when the runner moved for a minute or more with no fix. */
export function hasSignalGap(route: Route): boolean {
  return route.some((section) =>
    section.some(
      (point, index) =>
        point.movingTimeS - (section[index - 1] ?? point).movingTimeS >= MIN_SIGNAL_GAP_S,
    ),
  );
}
