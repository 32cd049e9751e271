import { createRun, createWorkout, USER_ID } from '@/tests/support/records';
import { openTestAccount, setDevSettings } from '@/tests/support/services';

import {
  closeRecords,
  deleteRecord,
  getRecords,
  isRecordDeleted,
  openRecords,
  saveChanges,
  saveRecord,
  useRecordStore,
} from './record-store';

const RUN_KEY = `account:${USER_ID}:record:run:run-1`;

let storage;

beforeEach(async () => {
  ({ keyValueStorage: storage } = await openTestAccount());
});

async function relaunch() {
  await closeRecords();
  await openRecords(USER_ID);
}

test('a saved record survives a relaunch', async () => {
  await saveRecord('run', 'run-1', createRun({ rpe: 6 }));
  await relaunch();
  expect(getRecords().run.get('run-1').rpe).toBe(6);
});

test('a deletion leaves a tombstone that survives a relaunch', async () => {
  await saveRecord('run', 'run-1', createRun());
  await deleteRecord('run', 'run-1');
  await relaunch();
  expect([getRecords().run.size, isRecordDeleted('run', 'run-1')]).toEqual([0, true]);
});

test('saving a run writes only its own key', async () => {
  await saveRecord('run', 'run-2', createRun({ id: 'run-2' }));
  const multiSet = jest.spyOn(storage, 'multiSet');
  await saveRecord('run', 'run-1', createRun());
  expect(multiSet.mock.calls).toEqual([[[[RUN_KEY, expect.any(String)]]]]);
});

test('saving a run keeps the identity of the other collections', async () => {
  const workouts = getRecords().workout;
  await saveRecord('run', 'run-1', createRun());
  expect(getRecords().workout).toBe(workouts);
});

test('one invalid change rejects the whole batch', async () => {
  const saving = saveChanges([
    { collection: 'workout', id: 'workout-1', data: createWorkout() },
    { collection: 'run', id: 'run-1', data: createRun({ distanceM: -1 }) },
  ]);
  await expect(saving).rejects.toThrow();
  await relaunch();
  expect(getRecords().workout.size).toBe(0);
});

test('a save on a full disk rejects and publishes nothing', async () => {
  setDevSettings({ isStorageFull: true });
  await expect(saveRecord('run', 'run-1', createRun())).rejects.toThrow('disk is full');
  expect(getRecords().run.size).toBe(0);
});

describe('with a second account', () => {
  test('nothing of the first is loaded', async () => {
    await saveRecord('run', 'run-1', createRun());
    await openRecords('runner-2');
    expect(getRecords().run.size).toBe(0);
  });

  test('a record that names the first is refused', async () => {
    await openRecords('runner-2');
    await expect(saveRecord('run', 'run-1', createRun())).rejects.toThrow('another account');
  });

  test('a save that the first started during the switch is refused', async () => {
    const opening = openRecords('runner-2');
    const saving = saveRecord('workout', 'workout-1', createWorkout());
    await opening;
    await expect(saving).rejects.toThrow('no longer open');
  });
});

describe.each([
  ['damaged JSON', '{"formatVersion":1,'],
  [
    'a newer format',
    '{"formatVersion":2,"collection":"run","id":"run-1","data":{},"state":"synced","cursor":1,"editedAtMs":null}',
  ],
])('a stored record with %s', (_, text) => {
  beforeEach(async () => {
    await saveRecord('run', 'run-2', createRun({ id: 'run-2' }));
    await storage.multiSet([[RUN_KEY, text]]);
    await relaunch();
  });

  test('does not keep the other records from loading', () => {
    expect([...getRecords().run.keys()]).toEqual(['run-2']);
  });

  test('is reported', () => {
    expect([...useRecordStore.getState().unreadableTexts.keys()]).toEqual(['run:run-1']);
  });

  test('is set aside when its key is written again', async () => {
    await saveRecord('run', 'run-1', createRun());
    const entries = await storage.multiGet(await storage.getAllKeys());
    expect(entries).toContainEqual([expect.stringContaining(':unreadable:run:run-1'), text]);
  });
});
