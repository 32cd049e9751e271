import { createProfile } from '@/tests/support/records';
import {
  createAdjustment,
  createIntensityStep,
  createPause,
  createRatedRunPair,
  createRunOn,
  createScheduleState,
} from '@/tests/support/schedule';

import { getNotices } from './notices';

function findNotices({ isPremium = false, profile, ...stateOptions }) {
  return getNotices(createScheduleState(stateOptions), { isPremium, profile });
}

function getKinds(options) {
  return findNotices(options).map(({ kind }) => kind);
}

function getEasedIds([notice]) {
  return notice.proposal.easings.map(({ original }) => original.id);
}

describe('two strained runs', () => {
  const runs = createRatedRunPair({ rpe: 9 });

  test('offer a free runner a swap of the next hard workout', () => {
    expect(getEasedIds(findNotices({ runs }))).toEqual(['intervals-1']);
  });

  test('offer a Premium runner no swap', () => {
    expect(getKinds({ runs, isPremium: true })).toEqual([]);
  });

  test('offer a Premium runner the swap when the factor is at its minimum', () => {
    const adjustments = ['a', 'b', 'c', 'd'].map((id) => createIntensityStep({ id }));
    expect(getKinds({ runs, adjustments, isPremium: true })).toContain('fatigue');
  });

  test('offer to shorten the next workout when no hard one is left', () => {
    const workouts = { 'intervals-8': { type: 'easy' } };
    const lateRuns = ['2027-02-28', '2027-03-01'].map((date) => createRunOn(date, { rpe: 9 }));
    expect(getEasedIds(findNotices({ runs: lateRuns, workouts, today: '2027-03-01' }))).toEqual([
      'easy-8',
    ]);
  });

  describe('after a dismissal', () => {
    const adjustments = [
      createAdjustment({ kind: 'dismissal', targetId: 'fatigue-run-2027-01-12' }),
    ];

    test('show nothing', () => {
      expect(getKinds({ runs, adjustments })).toEqual([]);
    });

    test('show the card again after a third', () => {
      const threeRuns = [...runs, createRunOn('2027-01-13', { rpe: 9 })];
      expect(getKinds({ runs: threeRuns, adjustments, today: '2027-01-13' })).toEqual(['fatigue']);
    });
  });
});

describe('pain', () => {
  const runs = createRatedRunPair({ painAreas: ['knee'] });

  test.each([false, true])('in one area twice shows a card when isPremium is %s', (isPremium) => {
    expect(findNotices({ runs, isPremium })).toMatchObject([{ kind: 'pain', areas: ['knee'] }]);
  });

  test('in two different areas shows nothing', () => {
    expect(getKinds({ runs: [runs[0], { ...runs[1], painAreas: ['calf'] }] })).toEqual([]);
  });

  test('offers to ease the next 7 days', () => {
    expect(getEasedIds(findNotices({ runs }))).toEqual(['intervals-1', 'long-1', 'easy-2']);
  });

  test('is reported again when it continues after an easy week was accepted', () => {
    const [{ proposal }] = findNotices({ runs });
    const thirdRun = createRunOn('2027-01-14', { painAreas: ['knee'] });
    const adjustments = [createAdjustment(proposal)];
    expect(getKinds({ runs: [...runs, thirdRun], adjustments, today: '2027-01-14' })).toEqual([
      'pain',
    ]);
  });

  test('is not reported once its easy week is accepted', () => {
    const [{ proposal }] = findNotices({ runs });
    expect(getKinds({ runs, adjustments: [createAdjustment(proposal)] })).toEqual([]);
  });

  describe('with fatigue on the same runs', () => {
    const strainedRuns = createRatedRunPair({ rpe: 9, painAreas: ['knee'] });

    test('shows one card', () => {
      expect(getKinds({ runs: strainedRuns })).toEqual(['pain']);
    });

    test('shows no card once the easy week is accepted', () => {
      const [{ proposal }] = findNotices({ runs: strainedRuns });
      expect(getKinds({ runs: strainedRuns, adjustments: [createAdjustment(proposal)] })).toEqual(
        [],
      );
    });
  });

  test('is still reported when the same runs lowered the intensity', () => {
    const adjustments = [createIntensityStep({ runIds: runs.map(({ id }) => id) })];
    expect(getKinds({ runs, adjustments })).toEqual(['pain', 'intensity']);
  });
});

test('an intensity step is not shown during a pause', () => {
  const adjustments = [createIntensityStep(), createPause({ id: 'pause-1' })];
  expect(getKinds({ adjustments })).toEqual([]);
});

test('an intensity step is not shown after 7 days', () => {
  const adjustments = [createIntensityStep()];
  expect(getKinds({ adjustments, today: '2027-01-20' })).not.toContain('intensity');
});

test('the workout missed yesterday is shown', () => {
  expect(findNotices({ today: '2027-01-13' })).toMatchObject([
    { kind: 'missed', workout: { id: 'easy-1' } },
  ]);
});

test('a missed workout is not shown once a later one is done', () => {
  const runs = [createRunOn('2027-01-14', { workoutId: 'intervals-1' })];
  expect(getKinds({ runs, today: '2027-01-14' })).toEqual([]);
});

test('a missed workout is not shown during a pause', () => {
  const adjustments = [createPause({ startDate: '2027-01-13' })];
  expect(getKinds({ adjustments, today: '2027-01-13' })).toEqual([]);
});

test('a long absence replaces the missed workout', () => {
  expect(getKinds({ today: '2027-01-18' })).toEqual(['absence']);
});

test('a changed answer offers a new plan', () => {
  const profile = createProfile({ sessionMinutes: 30, updatedAt: '2027-01-12T09:00:00.000Z' });
  expect(getKinds({ profile })).toEqual(['profile']);
});

test('saving the same answers offers nothing', () => {
  const profile = createProfile({ updatedAt: '2027-01-12T09:00:00.000Z' });
  expect(getKinds({ profile })).toEqual([]);
});
