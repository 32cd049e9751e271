import fc from 'fast-check';

import { GPS_NOISE_MODELS } from '@/dev/gps-noise';
import { COURSES, createSyntheticTrack } from '@/dev/synthetic-track';
import { createFreeRunSetup } from '@/dev/track-replay';
import { createEntry, createRunWalkWorkout, toFixEntries } from '@/tests/support/tracking';

import { createRecording } from './recording';
import { insertEntries, replayRunLog } from './timeline';

const setup = { ...createFreeRunSetup(0), workout: createRunWalkWorkout() };

const entries = [
  ...toFixEntries(
    createSyntheticTrack({
      legs: [
        { durationS: 150, speedMps: 3 },
        { durationS: 40, speedMps: 0 },
        { durationS: 210, speedMps: 3.5 },
      ],
      course: COURSES.grid,
      noise: GPS_NOISE_MODELS.poor,
    }),
  ),
  createEntry('lap', 90),
  createEntry('pause', 250),
  createEntry('resume', 280),
].sort((a, b) => a.timestampMs - b.timestampMs);

function deliverBatches(batches) {
  return batches.reduce(insertEntries, replayRunLog(setup, []));
}

it('gives the result of the sorted log when entries arrive late, reordered and repeated', () => {
  const expected = createRecording(replayRunLog(setup, entries).state);
  const delaysS = fc.array(fc.nat(45), { minLength: entries.length, maxLength: entries.length });
  fc.assert(
    fc.property(delaysS, (delays) => {
      const batches = Array.from({ length: 450 }, () => []);
      entries.forEach((entry, index) => {
        const arrivalS = entry.timestampMs / 1000 + delays[index];
        batches[arrivalS].unshift(entry);
        if (index % 7 === 0) batches[arrivalS + 3].push(entry);
      });
      expect(createRecording(deliverBatches(batches).state)).toEqual(expected);
    }),
    { seed: 4, numRuns: 10 },
  );
});

it('leaves the live state alone for an entry older than the reorder window', () => {
  const timeline = replayRunLog(setup, entries);
  expect(insertEntries(timeline, [createEntry('lap', 5)])).toBe(timeline);
});

it('keeps 120 entries however long the run is', () => {
  expect(deliverBatches(entries.map((entry) => [entry])).recent).toHaveLength(120);
});

it('ignores a fix from before the start', () => {
  const cachedFix = { ...entries[300], timestampMs: -60_000 };
  expect(insertEntries(replayRunLog(setup, []), [cachedFix]).state.route).toBeNull();
});
