import { createDraft, NEVER_RUNS } from '@/tests/support/plans';
import { createSegment } from '@/tests/support/records';

import { validatePlan } from './validate-plan';

// The default draft trains on Tuesday (easy), Thursday (hard) and Sunday (long) from 11 January.
const WEEK_2_EASY = '2027-01-19';
const WEEK_2_LONG = '2027-01-24';
const WEEK_3_HARD = '2027-01-28';
const WEEK_4_EASY = '2027-02-02';
const WEEK_4_LONG = '2027-02-07';
const WEEK_8_HARD = '2027-03-02';
const WEEK_8_EASY = '2027-03-04';
const RACE = '2027-03-07';

const createRun = (distanceM) => ({ segments: [createSegment({ distanceM })] });

function createRepeats({ repeat = 4, distanceM = 400, warmupS = 600 }) {
  return {
    segments: [
      createSegment({ kind: 'warmup', distanceM: null, durationS: warmupS }),
      createSegment({ distanceM, repeat, paceMinSec: 330, paceMaxSec: 345 }),
      createSegment({ kind: 'recovery', distanceM: null, durationS: 90, repeat }),
    ],
  };
}

function validateWithChange(date, change, draft = createDraft()) {
  const workouts = draft.workouts.map((workout) =>
    workout.date === date ? { ...workout, ...change } : workout,
  );
  return validatePlan({ ...draft, workouts }).join('\n');
}

function validateForProfile(answers) {
  const { plan, workouts } = createDraft();
  return validatePlan({
    plan: { ...plan, profile: { ...plan.profile, ...answers } },
    workouts,
  }).join('\n');
}

test.each([
  ['week 2: volume grows more than 10%', WEEK_2_EASY, createRun(6500)],
  ['week 2: a workout exceeds the longest of the previous 4 weeks', WEEK_2_LONG, createRun(7800)],
  ['week 2: the long run is not the longest workout', WEEK_2_LONG, createRun(4000)],
  ['week 2: the long run exceeds its share', WEEK_2_EASY, createRun(1500)],
  ['week 2: has the wrong number of long runs', WEEK_2_LONG, { type: 'easy' }],
  ['week 2: has too many hard workouts', WEEK_2_EASY, { type: 'intervals' }],
  ['week 2: hard running exceeds 20%', WEEK_2_EASY, { type: 'fartlek' }],
  ['week 2: workout count differs', WEEK_2_EASY, { week: 3 }],
  ['week 4: volume is not reduced enough', WEEK_4_EASY, createRun(6400)],
  ['week 4: the long run is not reduced enough', WEEK_4_LONG, createRun(6900)],
  ['week 8: volume before the long run exceeds 60%', WEEK_8_EASY, createRun(11_000)],
  ['duration exceeds the time limit', WEEK_2_EASY, createRun(8500)],
  ['distance exceeds the ceiling', WEEK_2_LONG, createRun(15_100)],
  ['is shorter than the minimum workout', WEEK_2_EASY, createRun(1000)],
  ['date is not a preferred day', WEEK_2_EASY, { date: '2027-01-18' }],
  ['date is outside its week', WEEK_2_EASY, { date: '2027-03-09' }],
  ['two workouts share a date', WEEK_2_EASY, { date: WEEK_2_LONG }],
  ['invalid amount', WEEK_2_EASY, { segments: [createSegment({ durationS: 60 })] }],
  [
    'not part of a run and recovery pair',
    WEEK_2_EASY,
    { segments: [createSegment({ repeat: 2 })] },
  ],
  ['hard distance exceeds its share', WEEK_3_HARD, createRepeats({ repeat: 6 })],
  ['has fewer than 3 repeats', WEEK_3_HARD, createRepeats({ repeat: 2 })],
  ['a repeat at interval pace exceeds 5 minutes', WEEK_3_HARD, createRepeats({ distanceM: 1000 })],
  ['warm-up and cool-down total under 8 minutes', WEEK_3_HARD, createRepeats({ warmupS: 420 })],
  ['hard or long workouts fall on consecutive days', WEEK_3_HARD, { date: '2027-01-25' }],
  ['the race is under 3 days after a hard workout', WEEK_8_HARD, { date: '2027-03-05' }],
  ['the race is not the last workout', RACE, { date: '2027-03-01' }],
  ['the race distance differs from the goal', RACE, createRun(9000)],
])('reports "%s"', (violation, date, change) => {
  expect(validateWithChange(date, change)).toContain(violation);
});

test.each([
  ['week 1: has too many hard workouts', { injuries: ['knee'] }],
  ['week 1: has the wrong number of long runs', { injuries: ['knee'] }],
  ['paceZone must be threshold', { injuries: ['calf'] }],
  ['the race is not on raceDate', { raceDate: '2027-03-06' }],
])('reports "%s" for %j', (violation, answers) => {
  expect(validateForProfile(answers)).toContain(violation);
});

test.each(['has more than 3 run/walk days', 'run/walk falls on 3 days in a row'])(
  'reports "%s" when a beginner’s walk becomes a run',
  (violation) => {
    const draft = createDraft({ ...NEVER_RUNS, preferredDays: [1, 2, 3, 4, 5] });
    expect(validateWithChange('2027-01-12', createRun(1600), draft)).toContain(violation);
  },
);

test('reports a race in a notReady plan', () => {
  const draft = createDraft({ level: 'under5k', goal: 'half' });
  expect(validateWithChange(RACE, { isRace: true }, draft)).toBe(
    'plan: a notReady plan schedules a race',
  );
});

test('reports a marathon whose week 7 long run does not taper', () => {
  const answers = {
    level: 'over10k',
    goal: 'marathon',
    preferredDays: [2, 4, 5, 0],
    sessionMinutes: 90,
  };
  expect(validateWithChange('2027-02-28', createRun(20_000), createDraft(answers))).toContain(
    'week 7: the long run is not reduced enough',
  );
});
