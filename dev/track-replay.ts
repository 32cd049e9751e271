import { createRecording } from '@/lib/domain/tracking/recording';
import { insertEntries, replayRunLog } from '@/lib/domain/tracking/timeline';
import type { RunRecording } from '@/types/run';
import type { LocationFix, RunSetup } from '@/types/tracking';

const CSV_COLUMNS = ['timestampMs', 'lat', 'lng', 'accuracyM', 'altitudeM', 'speedMps'];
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
  const [header = [], ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(',').map((cell) => cell.trim()));
  const columnIndexes = CSV_COLUMNS.map((name) => header.indexOf(name));
  if (!header.includes('timestampMs')) {
    throw new Error(`Line 1 must name the columns: ${CSV_COLUMNS.join(',')}.`);
  }
  return rows.flatMap((cells, rowIndex) => {
    if (cells.join('') === '') return [];
    const values = columnIndexes.map((index) => (cells[index] ? Number(cells[index]) : undefined));
    const [
      timestampMs,
      lat,
      lng,
      accuracyM = DEFAULT_ACCURACY_M,
      altitudeM = null,
      speedMps = null,
    ] = values;
    if (
      timestampMs === undefined ||
      lat === undefined ||
      lng === undefined ||
      values.includes(NaN)
    ) {
      throw new Error(
        `Line ${rowIndex + 2} needs numeric timestampMs, lat and lng: "${cells.join(',')}".`,
      );
    }
    return { timestampMs: Math.round(timestampMs), lat, lng, accuracyM, altitudeM, speedMps };
  });
}
