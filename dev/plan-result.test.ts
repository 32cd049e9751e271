import { createPlanResult } from './plan-result';

const QUIZ_ANSWERS = {
  level: 'from5to10k',
  goal: '10k',
  daysPerWeek: 3,
  preferredDays: [2, 4, 0],
  sessionMinutes: 60,
  age: 32,
  weightKg: 70,
  heightCm: 172,
};

function createLine(answers = {}) {
  return JSON.stringify({ profile: { ...QUIZ_ANSWERS, ...answers }, startDate: '2027-01-11' });
}

test('builds a plan from the required answers alone', () => {
  expect(createPlanResult(createLine(), 1)).toMatchObject({
    plan: { source: 'template', startDate: '2027-01-11', weeks: 8 },
    workouts: { length: 24 },
    readiness: 'ready',
  });
});

test('starts 55 days before a later race date', () => {
  expect(createPlanResult(createLine({ raceDate: '2027-03-14' }), 1).plan.startDate).toBe(
    '2027-01-18',
  );
});

test.each([
  ['{', 'line 3: not valid JSON'],
  [createLine({ age: 9 }), 'line 3: profile.age: Too small: expected number to be >=14'],
  [createLine({ level: 'never' }), 'line 3: goal "10k" is not allowed at level "never"'],
  [
    createLine({ raceDate: '2027-03-06' }),
    'line 3: raceDate must be at least 55 days after 2027-01-11',
  ],
])('names the line and the problem of invalid input %#', (line, error) => {
  expect(createPlanResult(line, 3)).toEqual({ error });
});
