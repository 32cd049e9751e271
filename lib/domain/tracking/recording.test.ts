import { createSyntheticTrack } from '@/dev/synthetic-track';
import { formatDuration, formatKm, formatPace } from '@/lib/domain/format';
import { calculatePace } from '@/lib/domain/run-metrics';
import { createSegment, createWorkout } from '@/tests/support/records';
import { createEntry, createIntervalWorkout, replayRun } from '@/tests/support/tracking';

import { createRecording } from './recording';

const createTrack = (...legs) =>
  createSyntheticTrack({ legs: legs.map(([durationS, speedMps]) => ({ durationS, speedMps })) });

const record = (fixes, options) => createRecording(replayRun(fixes, options));

const roundEffort = ({ distanceM, durationS }) => [Math.round(distanceM), Math.round(durationS)];

describe('totals and splits', () => {
  it('interpolates splits between fixes 10 s apart', () => {
    const fixes = createTrack([833, 2500 / 833]).filter(
      (_, second) => second % 10 === 0 || second === 833,
    );
    const splits = record(fixes).splits.map((split) => [
      formatKm(split.distanceM),
      formatDuration(split.durationS),
    ]);
    expect(splits).toEqual([
      ['1,00', '5:33'],
      ['1,00', '5:33'],
      ['0,50', '2:47'],
    ]);
  });

  it('shows 10 km in 2,996 s as 5:00 /km', () => {
    const { distanceM, movingTimeS } = record(createTrack([2996, 10_000 / 2996]));
    expect(formatPace(calculatePace(distanceM, movingTimeS))).toBe('5:00');
  });

  it('adds no split for a remainder under 10 m', () => {
    expect(record(createTrack([402, 2.5])).splits).toHaveLength(1);
  });

  it('reports each lap and the remainder', () => {
    const { laps } = record(createTrack([300, 3]), {
      entries: [createEntry('lap', 100), createEntry('lap', 250)],
    });
    expect(laps.map(roundEffort)).toEqual([
      [300, 100],
      [450, 150],
      [150, 50],
    ]);
  });

  it('averages the cadence readings', () => {
    const entries = [160, 171].map((cadenceSpm, index) => ({
      ...createEntry('cadence', 10 + index),
      cadenceSpm,
    }));
    expect(record([], { entries }).avgCadenceSpm).toBe(166);
  });

  it('ignores fixes after the finish', () => {
    expect(
      record(createTrack([200, 3]), { entries: [createEntry('finish', 100)] }).distanceM,
    ).toBeCloseTo(300);
  });
});

describe('segment results', () => {
  const workout = createIntervalWorkout();

  it('counts the distance of recoveries', () => {
    const segments = [
      createSegment({ distanceM: 400, repeat: 4 }),
      createSegment({ kind: 'recovery', distanceM: 200, repeat: 4 }),
    ];
    const fixes = createTrack(
      ...Array(4)
        .fill([
          [100, 4],
          [100, 2],
        ])
        .flat(),
    );
    const { segmentResults } = record(fixes, { workout: createWorkout({ segments }) });
    expect(segmentResults.map(roundEffort)).toEqual(
      Array(4)
        .fill([
          [400, 100],
          [200, 100],
        ])
        .flat(),
    );
  });

  it('counts a timed recovery down while the runner stands', () => {
    const fixes = createTrack([600, 2], [100, 4], [90, 0], [100, 4]);
    const results = record(fixes, { workout }).segmentResults.slice(1, 4);
    expect(results.map(roundEffort)).toEqual([
      [400, 100],
      [0, 90],
      [400, 100],
    ]);
  });

  it('shares the distance of a tunnel between the steps that it spans', () => {
    const fixes = createTrack([900, 4]).filter((_, second) => second <= 750 || second >= 830);
    const entries = [createEntry('tick', 800)];
    const results = record(fixes, { workout, entries }).segmentResults.slice(2, 4);
    expect(results.map(roundEffort)).toEqual([
      [360, 90],
      [400, 100],
    ]);
  });

  it('keeps a skip that was made in a tunnel', () => {
    const fixes = createTrack([200, 2]).filter((_, second) => second <= 100 || second >= 150);
    const entries = [createEntry('skipStep', 120)];
    expect(record(fixes, { workout, entries }).segmentResults[0]).toMatchObject({
      durationS: 120,
      isSkipped: true,
    });
  });

  it('holds a timed warm-up while the runner stands', () => {
    const [warmup] = record(createTrack([300, 2], [60, 0], [400, 2]), { workout }).segmentResults;
    expect(roundEffort(warmup)).toEqual([1200, 600]);
  });

  it('marks a skipped step, with what was run of it', () => {
    const { segmentResults } = record(createTrack([300, 2]), {
      workout,
      entries: [createEntry('skipStep', 120)],
    });
    expect(segmentResults[0]).toMatchObject({
      distanceM: expect.closeTo(240),
      durationS: 120,
      isSkipped: true,
    });
  });

  it('counts a step that ends in its last tenth as run', () => {
    expect(record(createTrack([550, 2]), { workout }).segmentResults[0].isSkipped).toBe(false);
  });

  it('reports the steps that were not reached as skipped', () => {
    const { segmentResults } = record(createTrack([600, 2]), { workout });
    expect(segmentResults.filter((result) => result.isSkipped)).toHaveLength(13);
  });

  it('records the paces after the intensity adjustment', () => {
    const { segmentResults } = record([], {
      workout: createIntervalWorkout({ intensityFactor: 0.9 }),
    });
    expect(segmentResults[1]).toMatchObject({ paceMinSec: 326, paceMaxSec: 347 });
  });

  it('times a distance step on a treadmill by its target pace', () => {
    const { guidance } = replayRun([], {
      workout,
      isTreadmill: true,
      entries: [createEntry('tick', 730)],
    });
    expect(guidance.results.map((result) => result.durationS)).toEqual([600, 128]);
  });
});
