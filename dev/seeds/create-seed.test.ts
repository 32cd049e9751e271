import { createSeed } from './create-seed';
import { RUNNER_HISTORIES } from './personas';

const DATES_OF_ONE_WEEK = [10, 11, 12, 13, 14, 15, 16].map((day) => `2027-01-${day}`);

function listSeeded(collection, { persona, date = '2027-01-12', runCount }) {
  const nowMs = Date.parse(`${date}T15:00:00Z`);
  return createSeed({ history: RUNNER_HISTORIES[persona], userId: 'runner-1', nowMs, runCount })
    .changes.filter((change) => change.collection === collection)
    .map(({ data }) => data);
}

describe.each([
  ['free', 3],
  ['premium', 6],
])('the %s runner', (persona, week) => {
  test.each(DATES_OF_ONE_WEEK)(`seeded on %s has a workout of week ${week} that day`, (date) => {
    const workouts = listSeeded('workout', { persona, date, runCount: 0 });

    expect(workouts).toContainEqual(expect.objectContaining({ date, week }));
  });
});

test("the premium runner's runs cover the eight weeks before today", () => {
  const dates = listSeeded('run', { persona: 'premium' }).map(({ date }) => date);

  expect([dates.at(-1), dates[0]]).toEqual(['2026-11-17', '2027-01-10']);
});

test('runCount sets the number of runs', () => {
  expect(listSeeded('run', { persona: 'premium', runCount: 40 })).toHaveLength(40);
});
