import {
  createCircularSection,
  createRecording,
  createSegmentResult,
} from '@/tests/support/recordings';
import { createWorkout } from '@/tests/support/records';
import { runSchema } from '@/types/run';

import { createRunFromRecording } from './create-run';

function createRecordedRun(overrides, workout = null) {
  return createRunFromRecording({ recording: createRecording(overrides), workout, weightKg: 70 });
}

test('70 kg over 5 km is 363 kcal', () => {
  expect(createRecordedRun().calories).toBe(363);
});

test('a run belongs to the local date on which it started, not the UTC date', () => {
  const run = createRecordedRun({ startedAtMs: Date.parse('2027-01-11T00:30:00Z') });
  expect(run.date).toBe('2027-01-10');
});

test('copies the type of the linked workout', () => {
  expect(createRecordedRun({}, createWorkout({ type: 'long', isRace: true }))).toMatchObject({
    workoutId: 'workout-1',
    workoutType: 'long',
    isRace: true,
  });
});

test('a six-hour recording with fractional totals gives a valid record', () => {
  const run = createRecordedRun({
    route: [createCircularSection(21_600)],
    distanceM: 64_797.4,
    movingTimeS: 21_599.6,
    avgCadenceSpm: 168.4,
  });
  expect(runSchema.safeParse(run).error).toBeUndefined();
});

test('the thumbnail holds the shape and no coordinates', () => {
  expect(createRecordedRun().routeThumbnail).toBe('M50 98L50 1');
});

test('a recording with no fix has no thumbnail', () => {
  expect(createRecordedRun({ route: [], distanceM: 0 }).routeThumbnail).toBeNull();
});

test('a treadmill run has no segment results to judge', () => {
  const run = createRecordedRun({
    isTreadmill: true,
    segmentResults: [createSegmentResult({ distanceM: 0 })],
  });
  expect(run.segmentResults).toEqual([]);
});
