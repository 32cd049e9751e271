import { createEntitlement, createGuaranteeRuns, createPacedRun } from '@/tests/support/premium';

import { evaluateGuarantee } from './guarantee';

const DAY_28_MS = Date.parse('2027-01-07T09:00:00Z');
const slowerRuns = createGuaranteeRuns({ baselinePace: 400, currentPace: 405 });

function evaluateRuns(runs, nowMs = DAY_28_MS) {
  return evaluateGuarantee(createEntitlement(), runs, nowMs);
}

test.each([
  [405, 'claimable'],
  [400, 'claimable'],
  [399, 'improved'],
])('after 28 days and 8 runs, going from 400 to %i s/km is %s', (currentPace, status) => {
  const runs = createGuaranteeRuns({ baselinePace: 400, currentPace });
  expect(evaluateRuns(runs)).toMatchObject({ status, paces: { baselinePace: 400, currentPace } });
});

test('is in progress until 28 whole days have passed', () => {
  expect(evaluateRuns(slowerRuns, DAY_28_MS - 1)).toMatchObject({
    status: 'inProgress',
    dayCount: 27,
  });
});

test('is in progress with 7 runs', () => {
  expect(evaluateRuns(slowerRuns.slice(1))).toMatchObject({ status: 'inProgress', runCount: 7 });
});

test.each([
  ['from before premium', '2026-12-09'],
  ['dated in the future', '2027-01-08'],
])('does not count a run %s', (_, date) => {
  expect(evaluateRuns([createPacedRun(date, 400)]).runCount).toBe(0);
});

test.each([
  ['week 2', '2026-12-23'],
  ['week 5', '2027-01-07'],
])('leaves %s out of the comparison', (_, date) => {
  const { paces } = evaluateRuns(
    [...slowerRuns, createPacedRun(date, 200)],
    DAY_28_MS + 86_400_000,
  );
  expect(paces).toEqual({ baselinePace: 400, currentPace: 405 });
});

test('manual runs count toward the 8 but give no comparison', () => {
  const runs = slowerRuns.map((run) => ({ ...run, source: 'manual' }));
  expect(evaluateRuns(runs)).toMatchObject({ status: 'notComparable', runCount: 8 });
});

test('does not apply once premium has ended', () => {
  expect(evaluateGuarantee(createEntitlement({ tier: 'free' }), slowerRuns, DAY_28_MS)).toBeNull();
});
