import { randomUUID } from 'node:crypto';

import { getRecordReference } from '@/backend/record-documents';
import { readRecord, readRecords, writeRecords } from '@/backend/records';
import { getRoutes } from '@/backend/sync/get-routes';
import { createTestDependencies } from '@/tests/support/emulator';
import { createRun, createWorkout } from '@/tests/support/records';

import { createChange, pullPage, pushChanges } from './changes';

const MINUTE_MS = 60_000;

let nowMs;
let userId;
const dependencies = createTestDependencies({ getNowMs: () => nowMs });

beforeEach(() => {
  nowMs = 1_800_000_000_000;
  userId = randomUUID();
});

const push = (...changes) => pushChanges(dependencies, userId, changes);
const pull = (position) => pullPage(dependencies, userId, position);
const getStatuses = (results) => results.map(({ status }) => status);
const editWorkout = (skipReason, overrides) =>
  createChange('workout', createWorkout({ skipReason }), overrides);
const saveRun = (fields, overrides) =>
  createChange('run', createRun({ userId, ...fields }), overrides);
const deleteRun = (overrides) => createChange('run', null, { id: 'run-1', ...overrides });
const readRoutes = async () =>
  (await getRoutes(dependencies, userId, { runIds: ['run-1'] })).routes;

async function readSkipReason() {
  return (await readRecord(dependencies, userId, 'workout', 'workout-1')).skipReason;
}

describe('last edit wins', () => {
  test('a later edit replaces an earlier one', async () => {
    await push(editWorkout('earlier', { editAgeMs: 10 * MINUTE_MS }));
    await push(editWorkout('later', { editAgeMs: 5 * MINUTE_MS }));
    expect(await readSkipReason()).toBe('later');
  });

  test('an earlier edit that arrives later gets the winning record back', async () => {
    await push(editWorkout('later'));
    const [result] = await push(editWorkout('earlier', { editAgeMs: MINUTE_MS }));
    expect(result).toMatchObject({
      status: 'superseded',
      record: { data: { skipReason: 'later' } },
    });
  });

  test('an edit of the current version wins whatever its age', async () => {
    const [{ cursor }] = await push(editWorkout('first'));
    await push(editWorkout('second', { baseCursor: cursor, editAgeMs: 500 * MINUTE_MS }));
    expect(await readSkipReason()).toBe('second');
  });

  test('the same value chosen again beats an edit made in between', async () => {
    await push(editWorkout('rain'));
    nowMs += 10 * MINUTE_MS;
    await push(editWorkout('rain'));
    await push(editWorkout('work', { editAgeMs: 5 * MINUTE_MS }));
    expect(await readSkipReason()).toBe('rain');
  });

  test('after a reset, the newer of two uploaded copies wins', async () => {
    await push(editWorkout('newer', { baseCursor: nowMs - 1000, editAgeMs: null }));
    await push(editWorkout('older', { baseCursor: nowMs - 2000, editAgeMs: null }));
    expect(await readSkipReason()).toBe('newer');
  });

  test('a record in a newer format is not overwritten', async () => {
    await push(editWorkout('first'));
    const record = { collection: 'workout', id: 'workout-1' };
    await getRecordReference(dependencies, userId, record).update({ formatVersion: 2 });
    expect(getStatuses(await push(editWorkout('second')))).toEqual(['superseded']);
  });
});

describe('runs', () => {
  test('a repeated push is accepted under the same cursor', async () => {
    const firstResults = await push(saveRun());
    nowMs += MINUTE_MS;
    expect(await push(saveRun())).toEqual(firstResults);
  });

  test('different content under the same id is a conflict', async () => {
    const [{ cursor }] = await push(saveRun({ rpe: 6 }));
    const [result] = await push(saveRun({ rpe: 9 }, { baseCursor: cursor }));
    expect(result).toMatchObject({ status: 'conflict', record: { data: { rpe: 6 } } });
  });

  test('a conflicting push leaves the stored route', async () => {
    await push(saveRun({ rpe: 6 }, { encodedRoute: 'first' }));
    await push(saveRun({ rpe: 9 }, { encodedRoute: 'second' }));
    expect(await readRoutes()).toEqual([{ runId: 'run-1', encodedRoute: 'first' }]);
  });

  test('a deleted run cannot be pushed back', async () => {
    await push(deleteRun({ editAgeMs: MINUTE_MS }));
    const [result] = await push(saveRun());
    expect(result).toMatchObject({ status: 'superseded', record: { data: null } });
  });

  test('deleting a run removes its route', async () => {
    await push(saveRun({}, { encodedRoute: 'route' }));
    await push(deleteRun());
    expect(await readRoutes()).toEqual([]);
  });
});

describe('validation', () => {
  test.each([
    ['an id with a path separator', () => editWorkout('x', { id: 'a/b/c' })],
    ['data that breaks the schema', () => saveRun({ distanceM: -1 })],
    ['nested arrays', () => saveRun({ splits: [[1]] })],
    ['no data', () => saveRun({}, { data: undefined })],
    ['an unknown collection', () => editWorkout('x', { collection: 'constructor' })],
    ['an unknown format version', () => editWorkout('x', { formatVersion: 2 })],
    ["another account's userId", () => saveRun({ userId: 'someone-else' })],
    ['a value that is no change', () => 'text'],
  ])('a change with %s is rejected and does not block the next', async (_, createInvalidChange) => {
    const results = await push(createInvalidChange(), saveRun({ id: 'run-2' }));
    expect(getStatuses(results)).toEqual(['rejected', 'accepted']);
  });

  test.each(['entitlement', 'claim', 'ticket', 'quotas', 'roles'])(
    'a phone cannot write or delete a record in %s',
    async (collection) => {
      const data = { userId, tier: 'premium', product: null, expiresAt: null, trialUsed: false };
      const results = await push(
        createChange(collection, data, { id: 'current' }),
        createChange(collection, null, { id: 'current' }),
      );
      expect(getStatuses(results)).toEqual(['rejected', 'rejected']);
    },
  );

  test('fields outside the schema are not stored', async () => {
    await push(saveRun({ role: 'support' }));
    expect((await pull()).records[0].data).not.toHaveProperty('role');
  });
});

describe('pull', () => {
  function writeRuns(count, fields) {
    const changes = Array.from({ length: count }, (_, index) =>
      saveRun({ id: `run-${index}`, ...fields }),
    );
    return writeRecords(dependencies, userId, changes);
  }

  test('pages through records written in the same millisecond without missing one', async () => {
    await writeRuns(520);
    const firstPage = await pull();
    const secondPage = await pull(firstPage);
    expect([firstPage, secondPage].map((page) => [page.records.length, page.hasMore])).toEqual([
      [500, true],
      [20, false],
    ]);
  });

  test('ends a page at the byte limit', async () => {
    await writeRuns(80, { laps: Array(500).fill({ distanceM: 400, durationS: 100 }) });
    const page = await pull();
    expect(page.hasMore).toBe(true);
    expect(JSON.stringify(page.records.map(({ data }) => data)).length).toBeLessThan(1_001_000);
  });

  test('returns a write made after the server clock went back', async () => {
    await push(saveRun());
    const position = await pull();
    nowMs -= MINUTE_MS;
    await push(saveRun({ id: 'run-2' }));
    expect((await pull(position)).records.map(({ id }) => id)).toEqual(['run-2']);
  });

  test('starts over for a cursor from another epoch', async () => {
    await push(saveRun());
    expect((await pull({ epoch: 'old', cursor: nowMs * 2 })).records).toHaveLength(1);
  });

  test('parallel pushes get distinct cursors', async () => {
    const results = await Promise.all(['a', 'b', 'c'].map((id) => push(saveRun({ id }))));
    expect(new Set(results.map(([{ cursor }]) => cursor)).size).toBe(3);
  });
});

test('readRecords leaves out tombstones', async () => {
  await push(saveRun({ id: 'run-2' }), deleteRun());
  expect((await readRecords(dependencies, userId, 'run')).map(({ id }) => id)).toEqual(['run-2']);
});
