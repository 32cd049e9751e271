import {
  createIntensityStep,
  createRatedRunPair,
  createRunOn,
  createScheduleState,
} from '@/tests/support/schedule';

import { proposeIntensityStep } from './proposals';

function proposeStep(runs, stateOptions = {}) {
  return proposeIntensityStep(
    createScheduleState({ runs, today: runs.at(-1).date, ...stateOptions }),
  );
}

function createRatedRuns(...ratings) {
  return ratings.map((rating, index) => createRunOn(`2027-01-${11 + index}`, rating));
}

describe('a step down', () => {
  test.each([
    ['RPE 9 twice', [{ rpe: 9 }, { rpe: 9 }]],
    ['fatigue 4 twice', [{ fatigue: 4 }, { fatigue: 4 }]],
    ['RPE 10 and then fatigue 5', [{ rpe: 10 }, { rpe: 5, fatigue: 5 }]],
    ['RPE 9 on both sides of an unrated run', [{ rpe: 9 }, {}, { rpe: 9 }]],
  ])('follows %s', (_, ratings) => {
    expect(proposeStep(createRatedRuns(...ratings)).direction).toBe('down');
  });

  test.each([
    ['one run', [{ rpe: 9 }]],
    ['RPE 8 with fatigue 3', [{ rpe: 9 }, { rpe: 8, fatigue: 3 }]],
    ['an easy run in between', [{ rpe: 9 }, { rpe: 4 }, { rpe: 9 }]],
    ['a race', [{ rpe: 9 }, { rpe: 10, isRace: true }]],
  ])('does not follow %s', (_, ratings) => {
    expect(proposeStep(createRatedRuns(...ratings))).toBeNull();
  });

  test('covers the next hard workout and all later ones', () => {
    const runs = ['2027-02-19', '2027-02-20'].map((date) => createRunOn(date, { rpe: 9 }));
    expect(proposeStep(runs).workoutIds).toEqual(['intervals-7', 'intervals-8']);
  });

  test('leaves the rehearsal of the race pace unchanged', () => {
    const runs = ['2027-02-19', '2027-02-20'].map((date) => createRunOn(date, { rpe: 9 }));
    const workouts = { 'intervals-8': { paceZone: 'race' } };
    expect(proposeStep(runs, { workouts }).workoutIds).toEqual(['intervals-7']);
  });

  test('takes its id from the last run, in whatever order the runs are stored', () => {
    const runs = createRatedRunPair({ rpe: 9 }).reverse();
    expect(proposeStep(runs, { today: '2027-01-12' }).id).toBe('intensity-run-2027-01-12');
  });

  test('restarts the count', () => {
    const runs = createRatedRuns({ rpe: 9 }, { rpe: 9 }, { rpe: 9 });
    const adjustments = [createIntensityStep({ runIds: [runs[0].id, runs[1].id] })];
    expect(proposeStep(runs, { adjustments })).toBeNull();
  });

  test('is not proposed at a factor of 0.8', () => {
    const adjustments = ['a', 'b', 'c', 'd'].map((id) => createIntensityStep({ id }));
    expect(proposeStep(createRatedRunPair({ rpe: 9 }), { adjustments })).toBeNull();
  });

  test('is not proposed 8 days after the last run', () => {
    expect(proposeStep(createRatedRunPair({ rpe: 9 }), { today: '2027-01-20' })).toBeNull();
  });

  test('ignores the runs from before the plan', () => {
    const runs = ['2027-01-10', '2027-01-11'].map((date) => createRunOn(date, { rpe: 9 }));
    expect(proposeStep(runs)).toBeNull();
  });
});

describe('a step up', () => {
  const REPEAT = {
    kind: 'run',
    distanceM: 400,
    paceMinSec: 320,
    paceMaxSec: 360,
    isSkipped: false,
  };

  function createOnTargetRuns({ intervalsRun, longRun } = {}) {
    const steady = { rpe: 5, fatigue: 2, avgPaceSecPerKm: 440 };
    return [
      createRunOn('2027-01-12', { ...steady, workoutId: 'easy-1' }),
      createRunOn('2027-01-14', {
        rpe: 8,
        fatigue: 3,
        workoutId: 'intervals-1',
        distanceM: 5400,
        segmentResults: [{ ...REPEAT, durationS: 136 }],
        ...intervalsRun,
      }),
      createRunOn('2027-01-17', { ...steady, workoutId: 'long-1', distanceM: 7000, ...longRun }),
    ];
  }

  test('follows three runs on target', () => {
    expect(proposeStep(createOnTargetRuns()).direction).toBe('up');
  });

  test('does not follow two', () => {
    expect(proposeStep(createOnTargetRuns().slice(1))).toBeNull();
  });

  test.each([
    ['under 90% of the target', { intervalsRun: { distanceM: 5399 } }],
    ['with a slow repeat', { intervalsRun: { segmentResults: [{ ...REPEAT, durationS: 160 }] } }],
    ['whose repeats were not measured', { intervalsRun: { segmentResults: [] } }],
    ['with an average pace out of range', { longRun: { avgPaceSecPerKm: 380 } }],
    ['with pain', { longRun: { painAreas: ['knee'] } }],
    ['with fatigue 4', { longRun: { fatigue: 4 } }],
    ['with no workout', { longRun: { workoutId: null } }],
  ])('does not follow a run %s', (_, overrides) => {
    expect(proposeStep(createOnTargetRuns(overrides))).toBeNull();
  });
});
