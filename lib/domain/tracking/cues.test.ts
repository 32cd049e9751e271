import { createSyntheticTrack } from '@/dev/synthetic-track';
import { createSegment, createWorkout } from '@/tests/support/records';
import {
  createIntervalWorkout,
  createRunWalkWorkout,
  replayRun,
  toFixEntries,
} from '@/tests/support/tracking';

import { createCueHistory, selectCues } from './cues';
import { reduceRun } from './run-state';

const createTrack = (legs) =>
  createSyntheticTrack({ legs: legs.map(([durationS, speedMps]) => ({ durationS, speedMps })) });

/** Each cue of `kind`, with the second at which it fires. */
function collectCues(kind, legs, { cadenceSpm = null, ...setup } = {}) {
  let state = replayRun([], setup);
  let history = createCueHistory(state);
  return toFixEntries(createTrack(legs)).flatMap((entry) => {
    state = reduceRun(state, entry);
    const selection = selectCues(history, state, cadenceSpm);
    history = selection.history;
    return selection.cues
      .filter((cue) => cue.kind === kind)
      .map((cue) => ({ ...cue, timeS: entry.timestampMs / 1000 }));
  });
}

const collectTimesS = (...parameters) => collectCues(...parameters).map((cue) => cue.timeS);

describe('progress cues', () => {
  it('announces each kilometre with its time', () => {
    expect(
      collectCues('split', [
        [250, 4],
        [410, 2.5],
      ]),
    ).toMatchObject([
      { km: 1, durationS: expect.closeTo(250) },
      { km: 2, durationS: expect.closeTo(400) },
    ]);
  });

  it('announces an auto-pause', () => {
    expect(
      collectTimesS('autoPause', [
        [60, 3],
        [30, 0],
      ]),
    ).toEqual([70]);
  });

  it('does not announce an auto-pause during a recovery', () => {
    expect(
      collectCues(
        'autoPause',
        [
          [60, 2],
          [60, 0],
        ],
        { workout: createRunWalkWorkout() },
      ),
    ).toEqual([]);
  });

  it('announces only the current step after a late batch', () => {
    const setup = { workout: createRunWalkWorkout() };
    const { cues } = selectCues(
      createCueHistory(replayRun([], setup)),
      replayRun(createTrack([[160, 2]]), setup),
      null,
    );
    expect(cues).toMatchObject([{ kind: 'step', step: { kind: 'run', repeatIndex: 1 } }]);
  });

  it('repeats nothing for a restored run', () => {
    const state = replayRun(createTrack([[700, 2]]), { workout: createIntervalWorkout() });
    expect(selectCues(createCueHistory(state), state, 150).cues).toEqual([]);
  });
});

describe('pace cues', () => {
  const workout = createWorkout({
    segments: [createSegment({ paceMinSec: 320, paceMaxSec: 345 })],
  });

  it.each([
    [2.5, 'slow'],
    [4, 'fast'],
  ])('at %p m/s says once that the runner is %s', (speedMps, verdict) => {
    expect(collectCues('offPace', [[240, speedMps]], { workout })).toMatchObject([
      { verdict, timeS: 25 },
    ]);
  });

  it('is silent inside the range', () => {
    expect(collectCues('offPace', [[240, 3]], { workout })).toEqual([]);
  });

  it('speaks again after the runner returns to the range and leaves it', () => {
    expect(
      collectCues(
        'offPace',
        [
          [60, 2.5],
          [90, 3],
          [60, 2.5],
        ],
        { workout },
      ),
    ).toHaveLength(2);
  });

  it('is silent in a run/walk workout', () => {
    expect(collectCues('offPace', [[450, 4]], { workout: createRunWalkWorkout() })).toEqual([]);
  });
});

describe('the cadence cue', () => {
  it('fires at most once every 3 minutes below 155 spm', () => {
    expect(collectTimesS('lowCadence', [[400, 2]], { cadenceSpm: 154 })).toEqual([15, 195, 375]);
  });

  it.each([155, 112, null])('does not fire at a cadence of %p', (cadenceSpm) => {
    expect(collectCues('lowCadence', [[400, 2]], { cadenceSpm })).toEqual([]);
  });

  it('waits through a recovery for the next running segment', () => {
    const segments = [
      createSegment({ kind: 'recovery', distanceM: null, durationS: 90 }),
      createSegment({ paceMinSec: 480, paceMaxSec: 520 }),
    ];
    const options = { cadenceSpm: 150, workout: createWorkout({ segments }) };
    expect(collectTimesS('lowCadence', [[120, 2]], options)).toEqual([105]);
  });
});
