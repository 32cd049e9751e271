import { COURSES, createSyntheticTrack } from '@/dev/synthetic-track';
import { createEntry, replayRun } from '@/tests/support/tracking';

import { applyOffset } from './geometry';
import { getRunSignal } from './live-metrics';
import { createRecording, hasSignalGap } from './recording';
import { isAutoPaused } from './run-state';

const createTrack = (...legs) =>
  createSyntheticTrack({ legs: legs.map(([durationS, speedMps]) => ({ durationS, speedMps })) });

describe('a manual pause', () => {
  const record = () =>
    createRecording(
      replayRun(createTrack([300, 10 / 3], [100, 2], [300, 10 / 3]), {
        entries: [createEntry('pause', 300), createEntry('resume', 400)],
      }),
    );

  it('counts neither the distance nor the time of the pause', () => {
    expect(record()).toMatchObject({ distanceM: expect.closeTo(2000), movingTimeS: 600 });
  });

  it('leaves a gap in the route', () => {
    const sections = record().route.map((points) => [
      points[0].timestampMs,
      points.at(-1).timestampMs,
    ]);
    expect(sections).toEqual([
      [0, 300_000],
      [400_000, 700_000],
    ]);
  });

  it('resumes the timer where it stopped', () => {
    const entries = [
      createEntry('pause', 60),
      createEntry('resume', 180),
      createEntry('tick', 181),
    ];
    expect(replayRun([], { entries }).totals.movingTimeS).toBe(61);
  });

  it('ends the run at the pause when the runner finishes without resuming', () => {
    const entries = [createEntry('pause', 60), createEntry('finish', 900)];
    expect(createRecording(replayRun([], { entries })).endedAtMs).toBe(60_000);
  });
});

describe('auto-pause', () => {
  it('does not begin after 9 s of standing', () => {
    expect(isAutoPaused(replayRun(createTrack([60, 3], [9, 0])))).toBe(false);
  });

  it('begins after 10 s of standing', () => {
    expect(isAutoPaused(replayRun(createTrack([60, 3], [10, 0])))).toBe(true);
  });

  it.each([
    [0.45, true],
    [0.55, false],
  ])('at %p m/s is %p', (speedMps, isExpected) => {
    const fixes = createTrack([60, speedMps]).map((fix) => ({ ...fix, speedMps: null }));
    expect(isAutoPaused(replayRun(fixes))).toBe(isExpected);
  });

  it('does not count the 10 s that triggered it', () => {
    expect(replayRun(createTrack([60, 3], [30, 0])).totals.movingTimeS).toBe(60);
  });

  it('ends when the runner sets off, and counts the time from the departure', () => {
    expect(replayRun(createTrack([30, 0], [1200, 2.5])).totals).toMatchObject({
      distanceM: expect.closeTo(3000),
      movingTimeS: 1200,
    });
  });

  it('does not take drift during the stop for the departure', () => {
    // The position drifts 12 m ahead over the 40 s stop.
    const fixes = createTrack([60, 3], [40, 0], [60, 3]).map((fix, second) => ({
      ...fix,
      ...applyOffset(fix, { eastM: 0.3 * Math.min(40, Math.max(0, second - 60)), northM: 0 }),
      accuracyM: 10,
      speedMps: null,
    }));
    expect(replayRun(fixes).totals.movingTimeS).toBe(120);
  });

  it('does not take an unknown speed of 0 for a stop', () => {
    const fixes = createTrack([120, 1.3]).map((fix) => ({ ...fix, speedMps: 0 }));
    expect(replayRun(fixes).totals.movingTimeS).toBe(120);
  });

  it('does not take a U-turn for a stop', () => {
    const fixes = createSyntheticTrack({
      legs: [{ durationS: 120, speedMps: 1.3 }],
      course: COURSES.shuttle,
    });
    expect(replayRun(fixes.map((fix) => ({ ...fix, speedMps: null }))).totals.movingTimeS).toBe(
      120,
    );
  });

  it('counts the time of a stop when it is switched off', () => {
    const state = replayRun(createTrack([60, 3], [30, 0], [60, 3]), { isAutoPauseOn: false });
    expect(state.totals.movingTimeS).toBe(150);
  });
});

describe('60 s with no fix', () => {
  const fixes = createTrack([600, 3]).filter((_, second) => second <= 200 || second >= 260);
  const replayUntilGap = () =>
    replayRun(fixes.slice(0, 201), { entries: [createEntry('tick', 230)] });

  it('keeps the distance and the time', () => {
    expect(replayRun(fixes).totals).toMatchObject({
      distanceM: expect.closeTo(1800),
      movingTimeS: 600,
    });
  });

  it('reports a weak signal', () => {
    expect(getRunSignal(replayUntilGap())).toBe('weak');
  });

  it('does not auto-pause', () => {
    expect(replayUntilGap().totals.movingTimeS).toBe(230);
  });

  it('is a signal gap in the recording', () => {
    expect(hasSignalGap(createRecording(replayRun(fixes)).route)).toBe(true);
  });
});

it('does not take a long stop for a signal gap', () => {
  const { route } = createRecording(replayRun(createTrack([60, 3], [120, 0], [60, 3])));
  expect(hasSignalGap(route)).toBe(false);
});
