import type { RunLogEntry, RunSetup } from '@/types/tracking';

import { createRunState, reduceRun, type RunState } from './run-state';

const REORDER_WINDOW_SIZE = 120;

// At one timestamp, a fix counts after a resume and before a pause or a finish.
const KIND_ORDER: readonly RunLogEntry['kind'][] = [
  'resume',
  'fix',
  'tick',
  'cadence',
  'lap',
  'skipStep',
  'mute',
  'unmute',
  'pause',
  'interrupt',
  'finish',
];

/** A run's state, with the last entries kept so that a late one can be sorted in among them. */
export interface Timeline {
  state: RunState;
  recent: readonly { entry: RunLogEntry; stateBefore: RunState }[];
}

function compareEntries(a: RunLogEntry, b: RunLogEntry): number {
  return a.timestampMs - b.timestampMs || KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind);
}

function sortUniqueEntries(entries: readonly RunLogEntry[]): RunLogEntry[] {
  return [...entries].sort(compareEntries).filter((entry, index, sorted) => {
    const previous = sorted[index - 1];
    return !previous || compareEntries(previous, entry) !== 0;
  });
}

function appendEntries(timeline: Timeline, sortedEntries: readonly RunLogEntry[]): Timeline {
  let { state } = timeline;
  const recent = [...timeline.recent];
  sortedEntries.forEach((entry, index) => {
    if (sortedEntries.length - index <= REORDER_WINDOW_SIZE)
      recent.push({ entry, stateBefore: state });
    state = reduceRun(state, entry);
  });
  return { state, recent: recent.slice(-REORDER_WINDOW_SIZE) };
}

/** `entries` can be in any order and can repeat. */
export function replayRunLog(setup: RunSetup, entries: readonly RunLogEntry[]): Timeline {
  return appendEntries({ state: createRunState(setup), recent: [] }, sortUniqueEntries(entries));
}

/**
 * Gives the same state as replaying the whole log, at a cost that does not grow with it. An entry
 * older than the last 120 takes effect only in a replay.
 */
export function insertEntries(timeline: Timeline, entries: readonly RunLogEntry[]): Timeline {
  const { recent } = timeline;
  const windowStartMs = (recent[0]?.stateBefore ?? timeline.state).clockMs;
  const isWindowFull = recent.length === REORDER_WINDOW_SIZE;
  const newEntries = sortUniqueEntries(
    entries.filter(({ timestampMs }) => !isWindowFull || timestampMs > windowStartMs),
  );
  const [oldest] = newEntries;
  if (!oldest) return timeline;

  const keptCount = recent.findLastIndex(({ entry }) => compareEntries(entry, oldest) < 0) + 1;
  const undone = recent.slice(keptCount);
  return appendEntries(
    { state: undone[0]?.stateBefore ?? timeline.state, recent: recent.slice(0, keptCount) },
    sortUniqueEntries([...undone.map(({ entry }) => entry), ...newEntries]),
  );
}
