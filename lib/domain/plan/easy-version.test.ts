import { createDraft, NEVER_RUNS } from '@/tests/support/plans';

import { createEasyVersion } from './easy-version';

const [easyRun, fartlek, longRun] = createDraft().workouts;

test('a hard workout becomes one run at its warm-up pace', () => {
  expect(createEasyVersion(fartlek, 0.8)).toMatchObject({
    type: 'easy',
    paceZone: null,
    targetDistanceM: 3900,
    targetDurationS: null,
    segments: [{ kind: 'run', distanceM: 3900, paceMinSec: 423, paceMaxSec: 474 }],
  });
});

test('a long run is shortened and keeps its type', () => {
  expect(createEasyVersion(longRun, 0.5)).toMatchObject({ type: 'long', targetDistanceM: 3500 });
});

test('a run is never shortened below 1.5 km', () => {
  expect(createEasyVersion(easyRun, 0.1).targetDistanceM).toBe(1500);
});

test('a run/walk loses repeats and keeps its pattern', () => {
  const [runWalk] = createDraft(NEVER_RUNS).workouts;
  expect(createEasyVersion(runWalk, 0.5).segments.slice(1, 3)).toMatchObject([
    { durationS: 60, repeat: 4 },
    { durationS: 90, repeat: 4 },
  ]);
});
