import { getWeekday } from '@/lib/domain/calendar';
import { createDraft, NEVER_RUNS } from '@/tests/support/plans';

import { isWalkOnly } from './effort';
import { getTotalDistanceM, isHardWorkout } from './segments';
import { getVolumeM, groupWorkoutsByWeek } from './weeks';

const EXPERIENCED = { level: 'over10k', preferredDays: [1, 2, 4, 5, 0] };

const MARATHON = {
  ...EXPERIENCED,
  goal: 'marathon',
  sessionMinutes: 100,
  longestRecentRunM: 24_000,
};

function getLongRuns(answers) {
  return createDraft(answers).workouts.filter(({ type }) => type === 'long');
}

function countHardWorkoutsByWeek(answers) {
  return groupWorkoutsByWeek(createDraft(answers).workouts).map(
    (workouts) => workouts.filter(isHardWorkout).length,
  );
}

describe('long runs', () => {
  test('grow, ease off in week 4 and end with the race', () => {
    expect(getLongRuns().map(({ targetDistanceM }) => targetDistanceM)).toEqual([
      7000, 7500, 8000, 6500, 8500, 9300, 10_000, 10_000,
    ]);
  });

  test('start from the longest recent run when it is given', () => {
    expect(getLongRuns({ longestRecentRunM: 5500 })[0].targetDistanceM).toBe(5500);
  });

  test('start from 80% of a recent race when no longest run is given', () => {
    const recentRace = { distance: '10k', timeS: 2990 };
    expect(getLongRuns({ recentRace })[0].targetDistanceM).toBe(8000);
  });

  test('start 20% shorter for a novice with a BMI of 30 or more', () => {
    const answers = { level: 'under5k', goal: '5k', weightKg: 95 };
    expect(getLongRuns(answers)[0].targetDistanceM).toBe(2400);
  });

  test.each([
    [[2, 4, 0], 0],
    [[1, 3, 6], 6],
    [[6, 0, 1], 6],
  ])('with preferred days %j fall on weekday %i', (preferredDays, expected) => {
    expect(getWeekday(getLongRuns({ preferredDays })[0].date)).toBe(expected);
  });
});

describe('hard workouts', () => {
  test.each([
    ['an experienced runner', EXPERIENCED, [1, 1, 2, 1, 2, 2, 2, 1]],
    ['a 60-year-old', { ...EXPERIENCED, age: 60 }, [1, 1, 1, 1, 1, 1, 1, 1]],
    ['an injured runner', { ...EXPERIENCED, injuries: ['knee'] }, [0, 0, 1, 1, 1, 1, 1, 1]],
    ['a runner under 5 km', { level: 'under5k' }, [0, 1, 1, 1, 1, 1, 1, 1]],
    ['a novice with a BMI of 32', { level: 'under5k', weightKg: 95 }, [0, 0, 1, 1, 1, 1, 1, 1]],
    ['two adjacent days', { preferredDays: [6, 0] }, [0, 0, 0, 0, 0, 0, 0, 0]],
    ['someone who never runs', NEVER_RUNS, [0, 0, 0, 0, 0, 0, 0, 0]],
  ])('per week for %s', (_, answers, expected) => {
    expect(countHardWorkoutsByWeek(answers)).toEqual(expected);
  });

  test('mix intervals and fartleks in two pace zones, and a race-pace workout', () => {
    const kinds = createDraft()
      .workouts.filter(isHardWorkout)
      .map(({ type, paceZone }) => `${type} ${paceZone}`);
    expect(new Set(kinds).size).toBe(5);
  });

  test('return with a threshold fartlek after an injury', () => {
    const first = createDraft({ injuries: ['knee'] }).workouts.find(isHardWorkout);
    expect(first).toMatchObject({ type: 'fartlek', paceZone: 'threshold' });
  });

  test('rehearse the race pace in the race week', () => {
    const { workouts } = createDraft({ recentRace: { distance: '10k', timeS: 2990 } });
    expect(workouts.findLast(isHardWorkout).segments[1]).toMatchObject({
      paceMinSec: 290,
      paceMaxSec: 302,
    });
  });

  test('warm up for 15 minutes at a high volume', () => {
    expect(createDraft(MARATHON).workouts.find(isHardWorkout).segments[0].durationS).toBe(900);
  });

  test.each([{ injuries: ['achilles'] }, { injuryNotes: 'Fascite plantar' }])(
    'keep to threshold pace with %j',
    (answers) => {
      const hardWorkouts = createDraft(answers).workouts.filter(isHardWorkout);
      expect(new Set(hardWorkouts.map(({ paceZone }) => paceZone))).toEqual(new Set(['threshold']));
    },
  );
});

test('the day before the long run stays short when every run reaches the time limit', () => {
  const answers = { level: 'over10k', preferredDays: [2, 4, 6, 0], sessionMinutes: 45 };
  const [, , saturday] = groupWorkoutsByWeek(createDraft(answers).workouts)[6];
  expect(saturday.targetDistanceM).toBe(5000);
});

describe('week 7', () => {
  test('of a marathon plan falls to the volume that the race week must grow from', () => {
    const volumesM = groupWorkoutsByWeek(createDraft(MARATHON).workouts).map(getVolumeM);
    expect(volumesM.slice(5, 7).map((volumeM) => Math.round(volumeM / 1000))).toEqual([71, 58]);
  });

  test.each([
    ['over10k', 'taper'],
    ['from5to10k', 'peak'],
  ])('of a half marathon plan at level %s is a %s week', (level, expected) => {
    expect(createDraft({ level, goal: 'half', sessionMinutes: 90 }).plan.phases[6]).toBe(expected);
  });
});

describe('week 1', () => {
  const getTypes = (answers) =>
    createDraft(answers)
      .workouts.slice(0, 3)
      .map(({ type }) => type);

  test.each([{ injuries: ['hip'] }, { injuryNotes: 'Operei o menisco' }])(
    'is all easy with %j',
    (answers) => {
      expect(getTypes(answers)).toEqual(['easy', 'easy', 'easy']);
    },
  );

  test.each([' Nenhuma. ', 'não tenho', 'sem lesões', 'Não sinto nenhuma dor'])(
    'is unchanged by the note "%s"',
    (injuryNotes) => {
      expect(getTypes({ injuryNotes })).toEqual(['easy', 'fartlek', 'long']);
    },
  );
});

describe('run/walk', () => {
  test('builds from 1 to 25 minutes of continuous running', () => {
    const runMinutes = getLongRuns(NEVER_RUNS)
      .slice(0, 7)
      .map(({ segments }) => segments[1].durationS / 60);
    expect(runMinutes).toEqual([1, 1.5, 3, 5, 8, 15, 25]);
  });

  test('has a time target and no distance target', () => {
    expect(createDraft(NEVER_RUNS).workouts[0]).toMatchObject({
      targetDistanceM: null,
      targetDurationS: 1740,
    });
  });

  test('warms up with at least 5 minutes of walking in weeks 1 to 7', () => {
    const workouts = createDraft({ ...NEVER_RUNS, injuries: ['knee'] }).workouts.slice(0, 21);
    expect(Math.min(...workouts.map(({ segments }) => segments[0].durationS))).toBe(300);
  });

  test('turns the days after the third into walks', () => {
    const { workouts } = createDraft({ ...NEVER_RUNS, preferredDays: [1, 2, 3, 4, 5] });
    expect(workouts.slice(0, 5).map(isWalkOnly)).toEqual([false, true, false, true, false]);
  });

  test.each([
    [800, { durationS: 60, repeat: 8 }],
    [2000, { durationS: 240, repeat: 3 }],
  ])('serves a runner whose longest recent run is %i m', (longestRecentRunM, expected) => {
    const answers = { level: 'under5k', goal: '5k', longestRecentRunM };
    expect(createDraft(answers).workouts[0].segments[1]).toMatchObject(expected);
  });
});

describe('the race', () => {
  test('falls on the last preferred day without a race date', () => {
    const race = createDraft({ preferredDays: [1, 3, 5] }).workouts.at(-1);
    expect(race).toMatchObject({ isRace: true, date: '2027-03-05' });
  });

  test('replaces the last preferred day when the race date is another day', () => {
    const { workouts } = createDraft({ preferredDays: [1, 3, 5], raceDate: '2027-03-07' });
    expect(workouts.slice(-3).map(({ date }) => date)).toEqual([
      '2027-03-01',
      '2027-03-03',
      '2027-03-07',
    ]);
  });

  test('has a walk break in every kilometre at runWalk readiness', () => {
    const race = createDraft({ level: 'under5k', sessionMinutes: 30 }).workouts.at(-1);
    expect(race.segments).toMatchObject([
      { distanceM: 900, repeat: 9 },
      { distanceM: 100, repeat: 9, paceMinSec: 630 },
      { distanceM: 1000, repeat: 1 },
    ]);
  });

  test('gives way to a shorter long run when the goal is out of reach', () => {
    const last = createDraft({ level: 'under5k', goal: 'half' }).workouts.at(-1);
    expect([last.isRace, getTotalDistanceM(last.segments)]).toEqual([false, 5500]);
  });
});
