import { createFreeRunSetup } from '@/dev/track-replay';
import { replayRunLog } from '@/lib/domain/tracking/timeline';

import { createSegment, createWorkout } from './records';

/** A 10-minute warm-up, 6 × 400 m with 90 s jogs, and an 8-minute cool-down. */
export function createIntervalWorkout(overrides = {}) {
  const easyPace = { distanceM: null, paceMinSec: 405, paceMaxSec: 440 };
  return createWorkout({
    type: 'intervals',
    paceZone: 'interval',
    segments: [
      createSegment({ ...easyPace, kind: 'warmup', durationS: 600 }),
      createSegment({ distanceM: 400, paceMinSec: 310, paceMaxSec: 330, repeat: 6 }),
      createSegment({ ...easyPace, kind: 'recovery', durationS: 90, repeat: 6 }),
      createSegment({ ...easyPace, kind: 'cooldown', durationS: 480 }),
    ],
    ...overrides,
  });
}

/** 3 × (60 s jog, 90 s walk). */
export function createRunWalkWorkout() {
  const timed = { distanceM: null, repeat: 3 };
  return createWorkout({
    segments: [
      createSegment({ ...timed, durationS: 60, paceMinSec: 480, paceMaxSec: 540 }),
      createSegment({
        ...timed,
        kind: 'recovery',
        durationS: 90,
        paceMinSec: 660,
        paceMaxSec: 780,
      }),
    ],
  });
}

export function toFixEntries(fixes) {
  return fixes.map((fix) => ({ kind: 'fix', ...fix }));
}

/** `createEntry('pause', 60)` is a pause at second 60 of a run that started at 0. */
export function createEntry(kind, timeS) {
  return { kind, timestampMs: timeS * 1000 };
}

/** The state of a run that started at 0, after its fixes and any other entries. */
export function replayRun(fixes, { entries = [], ...setup } = {}) {
  return replayRunLog({ ...createFreeRunSetup(0), ...setup }, [...toFixEntries(fixes), ...entries])
    .state;
}
