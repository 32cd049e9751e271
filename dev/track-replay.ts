import { createRecording } from '@/lib/domain/tracking/recording';
import { insertEntries, replayRunLog } from '@/lib/domain/tracking/timeline';
import type { RunRecording } from '@/types/run';
import type { LocationFix, RunSetup } from '@/types/tracking';

import { parseNumericCsv } from './numeric-csv';

const REQUIRED_COLUMNS = ['timestampMs', 'lat', 'lng'] as const;
const OPTIONAL_COLUMNS = ['accuracyM', 'altitudeM', 'speedMps'] as const;
const DEFAULT_ACCURACY_M = 5;

export function createFreeRunSetup(startedAtMs: number): RunSetup {
  return {
    runId: 'replay',
    userId: 'replay',
    startedAtMs,
    workout: null,
    isTreadmill: false,
    isAutoPauseOn: true,
    isVoiceOn: true,
    isCadenceOn: false,
  };
}

/** Delivers the fixes one at a time, as the location task does, to a run that starts at the first. */
export function replayTrack(fixes: readonly LocationFix[]): RunRecording {
  const timeline = fixes.reduce(
    (current, fix) => insertEntries(current, [{ kind: 'fix', ...fix }]),
    replayRunLog(createFreeRunSetup(fixes[0]?.timestampMs ?? 0), []),
  );
  return createRecording(timeline.state);
}

/** The first line names the columns. An empty or absent accuracy means 5 m. */
export function parseTrackCsv(text: string): LocationFix[] {
  return parseNumericCsv(text, REQUIRED_COLUMNS, OPTIONAL_COLUMNS).map((row) => ({
    accuracyM: DEFAULT_ACCURACY_M,
    altitudeM: null,
    speedMps: null,
    ...row,
    timestampMs: Math.round(row.timestampMs),
  }));
}
