import {
  type AccelerationSample,
  estimateCadenceSpm,
} from '@/lib/domain/cadence/acceleration-cadence';
import { CADENCE_WINDOW_MS } from '@/lib/domain/cadence/cadence-window';

const CSV_HEADER = 'timestampMs,x,y,z';
const MIN_LAST_WINDOW_MS = 9000;

function parseSamples(csv: string): AccelerationSample[] {
  const [header, ...lines] = csv.trim().split(/\r?\n/);
  if (header?.replace(/\s/g, '') !== CSV_HEADER) {
    throw new Error(`The first line must be "${CSV_HEADER}".`);
  }
  return lines.map((line, index) => {
    const [timestampMs = NaN, x = NaN, y = NaN, z = NaN] = line.split(',').map(parseFloat);
    if (![timestampMs, x, y, z].every(Number.isFinite)) {
      throw new Error(`Line ${index + 2} must hold four numbers.`);
    }
    return { timestampMs, x, y, z };
  });
}

/** One value per consecutive 10 s window. An incomplete last window is left out. */
export function replayCadence(csv: string): (number | null)[] {
  const samples = parseSamples(csv).sort((a, b) => a.timestampMs - b.timestampMs);
  const startMs = samples[0]?.timestampMs ?? 0;
  const durationMs = (samples.at(-1)?.timestampMs ?? 0) - startMs;
  const windowCount = Math.floor((durationMs - MIN_LAST_WINDOW_MS) / CADENCE_WINDOW_MS) + 1;
  const windows = Array.from({ length: windowCount }, (): AccelerationSample[] => []);
  for (const sample of samples) {
    windows[Math.floor((sample.timestampMs - startMs) / CADENCE_WINDOW_MS)]?.push(sample);
  }
  return windows.map(estimateCadenceSpm);
}
