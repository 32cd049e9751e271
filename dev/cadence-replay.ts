import {
  type AccelerationSample,
  estimateCadenceSpm,
} from '@/lib/domain/cadence/acceleration-cadence';
import { CADENCE_WINDOW_MS } from '@/lib/domain/cadence/cadence-window';

import { parseNumericCsv } from './numeric-csv';

const MIN_LAST_WINDOW_MS = 9000;
// A mean interval outside this range means that timestampMs is in another unit.
const MIN_SAMPLE_INTERVAL_MS = 0.5;
const MAX_SAMPLE_INTERVAL_MS = 1000;

/** One value per consecutive 10 s window. An incomplete last window is left out. */
export function replayCadence(csv: string): (number | null)[] {
  const samples = parseNumericCsv(csv, ['timestampMs', 'x', 'y', 'z']).sort(
    (a, b) => a.timestampMs - b.timestampMs,
  );
  if (samples.length < 2) throw new Error('The file must hold at least two samples.');
  const startMs = samples[0]?.timestampMs ?? 0;
  const durationMs = (samples.at(-1)?.timestampMs ?? 0) - startMs;
  const intervalMs = durationMs / (samples.length - 1);
  if (intervalMs < MIN_SAMPLE_INTERVAL_MS || intervalMs > MAX_SAMPLE_INTERVAL_MS) {
    throw new Error(
      `timestampMs must be in milliseconds, but its mean step is ${intervalMs.toPrecision(2)}.`,
    );
  }
  const windowCount = Math.floor((durationMs - MIN_LAST_WINDOW_MS) / CADENCE_WINDOW_MS) + 1;
  const windows = Array.from({ length: windowCount }, (): AccelerationSample[] => []);
  for (const sample of samples) {
    windows[Math.floor((sample.timestampMs - startMs) / CADENCE_WINDOW_MS)]?.push(sample);
  }
  return windows.map(estimateCadenceSpm);
}
