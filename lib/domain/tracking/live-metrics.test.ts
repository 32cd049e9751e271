import { GPS_NOISE_MODELS } from '@/dev/gps-noise';
import { createSyntheticTrack } from '@/dev/synthetic-track';
import { getPaceVerdict } from '@/lib/domain/run-metrics';
import { createSegment } from '@/tests/support/records';
import {
  createEntry,
  createIntervalWorkout,
  replayRun,
  toFixEntries,
} from '@/tests/support/tracking';

import { getCurrentPace, getFixSignal } from './live-metrics';
import { reduceRun } from './run-state';

const createTrack = (...legs) =>
  createSyntheticTrack({ legs: legs.map(([durationS, speedMps]) => ({ durationS, speedMps })) });

describe('getCurrentPace', () => {
  it.each([1, 2, 3, 4, 5])(
    'stays within 15 s of 5:00 /km under ± 3 m of noise, seed %i',
    (seed) => {
      // The standard deviation of a uniform ± 3 m.
      const noise = { ...GPS_NOISE_MODELS.perfect, whiteNoiseM: Math.sqrt(3), accuracyM: 5 };
      const fixes = createSyntheticTrack({
        legs: [{ durationS: 600, speedMps: 10 / 3 }],
        noise,
        seed,
      });
      let state = replayRun(fixes.slice(0, 30));
      const errorsS = toFixEntries(fixes.slice(30)).map((entry) => {
        state = reduceRun(state, entry);
        return Math.abs(getCurrentPace(state) - 300);
      });
      expect(Math.max(...errorsS)).toBeLessThanOrEqual(15);
    },
  );

  it("shows an interval's pace 8 s after it begins", () => {
    const state = replayRun(createTrack([600, 2], [8, 4]), { workout: createIntervalWorkout() });
    expect(getCurrentPace(state)).toBe(250);
  });

  it('is unknown in the first seconds', () => {
    expect(getCurrentPace(replayRun(createTrack([5, 3])))).toBeNull();
  });

  it('is unknown while the runner stands', () => {
    expect(getCurrentPace(replayRun(createTrack([60, 3], [15, 0])))).toBeNull();
  });

  it('is unknown while the signal is lost', () => {
    expect(
      getCurrentPace(replayRun(createTrack([60, 3]), { entries: [createEntry('tick', 75)] })),
    ).toBeNull();
  });
});

it.each([
  [15, 'strong'],
  [16, 'fair'],
  [31, 'weak'],
])('rates an accuracy of %i m as %s', (accuracyM, signal) => {
  expect(getFixSignal({ accuracyM, timestampMs: 0 }, 0)).toBe(signal);
});

it('rates an accurate fix that is 11 s old as weak', () => {
  expect(getFixSignal({ accuracyM: 4, timestampMs: 0 }, 11_000)).toBe('weak');
});

it.each([
  [304, 'fast'],
  [305, 'onTarget'],
  [335, 'onTarget'],
  [336, 'slow'],
])('rates %i s/km against 5:10-5:30 as %s', (paceSecPerKm, verdict) => {
  expect(getPaceVerdict(paceSecPerKm, createSegment({ paceMinSec: 310, paceMaxSec: 330 }))).toBe(
    verdict,
  );
});
