import '@/lib/stores/account-tasks';
import '@/lib/stores/chat-draft';

import { readFileSync } from 'node:fs';

import { createRecording } from '@/lib/domain/tracking/recording';
import { replayRunLog } from '@/lib/domain/tracking/timeline';
import { getRecords, openRecords, useRecordStore } from '@/lib/stores/record-store';
import { loadRoute } from '@/lib/stores/route-download';
import { getPushableEnvelopes } from '@/lib/stores/sync-push';
import storedTexts from '@/tests/fixtures/format-v1/async-storage.json';
import { USER_ID } from '@/tests/support/records';
import { setUpServices } from '@/tests/support/services';
import { loadSqlJs, sqlJsDatabase } from '@/tests/support/sql-database';

import './battery-guide';
import './quiz-draft';
import { migrateDatabase } from './database-schema';
import { readLatestRunSetup, readRunLogEntries } from './run-log';
import { readSession } from './session-storage';

// The fixture is what the first release stored. When a test here fails, convert the stored data
// in the app; never edit the fixture.

// Most account values are private to their modules, so their definitions are collected by name.
jest.mock('./account-values', () => {
  const accountValues = jest.requireActual('./account-values');
  const definitions = {};
  return {
    ...accountValues,
    definitions,
    defineAccountValue: (name, ...rest) =>
      (definitions[name] = accountValues.defineAccountValue(name, ...rest)),
  };
});

/** The stored values under `prefix`, by the rest of their keys. */
function listStoredValues(prefix) {
  return Object.entries(storedTexts)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
}

beforeEach(async () => {
  const { keyValueStorage } = setUpServices();
  await keyValueStorage.multiSet(Object.entries(storedTexts));
  await loadSqlJs();
  const connection = await sqlJsDatabase.open();
  await connection.execAsync(readFileSync('tests/fixtures/format-v1/sqlite.sql', 'utf8'));
  await migrateDatabase(connection);
  await openRecords(USER_ID);
});

test('the session opens', async () => {
  expect(await readSession()).toMatchObject({ id: USER_ID, email: 'runner@passada.test' });
});

test('every record opens with all its fields and its sync state', () => {
  const storedEnvelopes = listStoredValues(`account:${USER_ID}:record:`).map(
    ([key, { data, state, cursor, editedAtMs }]) => [key, { data, state, cursor, editedAtMs }],
  );
  expect(Object.fromEntries(useRecordStore.getState().envelopes)).toMatchObject(
    Object.fromEntries(storedEnvelopes),
  );
});

test('a deleted run stays deleted', () => {
  expect([...getRecords().run.keys()]).toEqual(['run-conflict', 'run-gps', 'run-unsynced']);
});

test('unsynced records are still in the outbox', () => {
  expect(getPushableEnvelopes().map(({ collection }) => collection)).toEqual(['run', 'workout']);
});

test("a conflict keeps the server's version", () => {
  const { conflictingRecord } = useRecordStore.getState().envelopes.get('run:run-conflict');
  expect(conflictingRecord.data.rpe).toBe(4);
});

test.each(listStoredValues(`account:${USER_ID}:value:v1:`))(
  'the account value %s opens',
  async (name, value) => {
    const { definitions } = jest.requireMock('./account-values');
    expect({ value: await definitions[name].read(USER_ID) }).toMatchObject({ value });
  },
);

test('a route opens with its pause', async () => {
  const startMs = Date.parse('2027-01-11T10:00:00Z');
  const createPoint = (offsetMs, lat, lng, altitudeM, distanceM, movingTimeS) => {
    return { timestampMs: startMs + offsetMs, lat, lng, altitudeM, distanceM, movingTimeS };
  };
  expect(await loadRoute('run-gps')).toEqual([
    [
      createPoint(0, -23.58741, -46.65712, 760, 0, 0),
      createPoint(5000, -23.58753, -46.65705, 761, 15, 5),
    ],
    [
      createPoint(65_500, -23.5877, -46.6569, null, 15, 5),
      createPoint(70_500, -23.58781, -46.65681, 759, 30, 10),
    ],
  ]);
});

test('the log of an unsaved run replays', async () => {
  const setup = await readLatestRunSetup(USER_ID);
  const { state } = replayRunLog(setup, await readRunLogEntries(setup.runId));
  expect(createRecording(state)).toMatchObject({
    runId: 'run-recording',
    distanceM: expect.closeTo(180, -1),
    movingTimeS: 60,
    avgCadenceSpm: 168,
  });
});
