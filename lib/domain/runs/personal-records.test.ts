import { createRun } from '@/tests/support/records';

import { getPersonalRecords, getRecordsHeldBy } from './personal-records';

const FAST_RUN = createRun({ id: 'fast', bestEffortsS: { '1k': 280, '5k': 1500 } });
const LONG_RUN = createRun({
  id: 'long',
  distanceM: 12_000,
  bestEffortsS: { '1k': 300, '5k': 1700, '10k': 3500 },
});

test('each record goes to the run with the best value', () => {
  const records = getPersonalRecords([LONG_RUN, FAST_RUN]);
  expect(records.map(({ kind, run, value }) => [kind, run.id, value])).toEqual([
    ['1k', 'fast', 280],
    ['5k', 'fast', 1500],
    ['10k', 'long', 3500],
    ['longest', 'long', 12_000],
  ]);
});

test('equalling a record does not take it', () => {
  const laterRun = { ...FAST_RUN, id: 'later', startedAt: '2027-01-14T10:00:00.000Z' };
  expect(getRecordsHeldBy(laterRun, [FAST_RUN])).toEqual([]);
});

test('a run that is not saved yet can hold a record', () => {
  expect(getRecordsHeldBy(FAST_RUN, [LONG_RUN]).map(({ kind }) => kind)).toEqual(['1k', '5k']);
});

test('a run under 1 km sets no record', () => {
  expect(getPersonalRecords([createRun({ distanceM: 400 })])).toEqual([]);
});
