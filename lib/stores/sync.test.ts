import { FunctionCallError } from '@/lib/domain/errors';
import { getRunSyncState } from '@/lib/domain/sync/envelope';
import { writeEncodedRoute } from '@/lib/storage/route-storage';
import { createRun, createWorkout, USER_ID } from '@/tests/support/records';
import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';
import { syncPullContract, syncPushContract } from '@/types/functions/sync';

import { getRecords, openRecords, saveChanges, saveRecord, useRecordStore } from './record-store';
import { retrySync, syncNow } from './sync';
import { startSyncScheduler } from './sync-scheduler';

let functions;

beforeEach(async () => {
  ({ functions } = await openTestAccount());
});

const saveRun = (id = 'run-1') => saveRecord('run', id, createRun({ id }));
const getSyncState = (id) => getRunSyncState(useRecordStore.getState().envelopes.get(`run:${id}`));
const countPulls = () => functions.getInputs(syncPullContract).length;
const listPushedIds = () =>
  functions.getInputs(syncPushContract).map(({ changes }) => changes.map(({ id }) => id));

function servePull(record, beforeResponse) {
  functions.setHandler(syncPullContract, async ({ epoch }) => {
    await beforeResponse?.();
    const records = [{ formatVersion: 1, id: record.data.id, cursor: 5000, ...record }];
    return { epoch, cursor: 5000, records, hasMore: false };
  });
}

function rejectPushesOf(rejectedId) {
  functions.setHandler(syncPushContract, ({ changes }) => ({
    results: changes.map(({ id }) =>
      id === rejectedId ? { status: 'rejected' } : { status: 'accepted', cursor: 1 },
    ),
  }));
}

describe('push', () => {
  test('a sync with no changes is one call', async () => {
    await syncNow();
    expect([listPushedIds().length, countPulls()]).toEqual([0, 1]);
  });

  test('a run is local until its push is accepted', async () => {
    await saveRun();
    const stateBeforeSync = getSyncState('run-1');
    await syncNow();
    expect([stateBeforeSync, getSyncState('run-1')]).toEqual(['local', 'synced']);
  });

  test('a run travels with its route', async () => {
    await writeEncodedRoute(USER_ID, 'run-1', 'route');
    await saveRun();
    await syncNow();
    expect(functions.getInputs(syncPushContract)[0].changes[0].encodedRoute).toBe('route');
  });

  test('a batch holds at most 200 records', async () => {
    const ids = Array.from({ length: 201 }, (_, index) => `workout-${index}`);
    await saveChanges(ids.map((id) => ({ collection: 'workout', id, data: null })));
    await syncNow();
    expect(listPushedIds().map((batch) => batch.length)).toEqual([200, 1]);
  });

  test('long routes go in separate batches', async () => {
    for (const id of ['run-1', 'run-2']) {
      await writeEncodedRoute(USER_ID, id, 'x'.repeat(180_000));
      await saveRun(id);
    }
    await syncNow();
    expect(listPushedIds()).toEqual([['run-1'], ['run-2']]);
  });

  test('a run over the size limit does not block the next', async () => {
    await writeEncodedRoute(USER_ID, 'run-1', 'x'.repeat(1_000_000));
    await saveRun('run-1');
    await saveRun('run-2');
    await syncNow();
    expect([getSyncState('run-1'), getSyncState('run-2')]).toEqual(['local', 'synced']);
  });

  test('a rejected record is not sent by later syncs', async () => {
    rejectPushesOf('run-1');
    await saveRun('run-1');
    await syncNow();
    await saveRun('run-2');
    await syncNow();
    expect(listPushedIds()).toEqual([['run-1'], ['run-2']]);
  });

  test('a manual retry sends a rejected record again', async () => {
    rejectPushesOf('run-1');
    await saveRun();
    await syncNow();
    await retrySync();
    expect(listPushedIds()).toEqual([['run-1'], ['run-1']]);
  });

  test('an edit made during its own push is pushed too', async () => {
    const saveWorkout = (skipReason) =>
      saveRecord('workout', 'workout-1', createWorkout({ skipReason }));
    functions.setHandler(syncPushContract, async ({ changes: [change] }) => {
      if (change.data.skipReason === 'first') await saveWorkout('second');
      return { results: [{ status: 'accepted', cursor: 7 }] };
    });
    await saveWorkout('first');
    await syncNow();
    expect(functions.getInputs(syncPushContract)[1].changes).toMatchObject([
      { baseCursor: 7, data: { skipReason: 'second' } },
    ]);
  });

  test.each([
    ['pending', []],
    ['failed', []],
    ['sent', [['message-1']]],
  ])('a chat message in state %s makes the pushes %j', async (state, expectedPushes) => {
    const createdAt = '2027-01-12T10:00:00.000Z';
    const message = { id: 'message-1', userId: USER_ID, role: 'user', text: 'Oi', createdAt };
    await saveRecord('chatMessage', message.id, { ...message, state });
    await syncNow();
    expect(listPushedIds()).toEqual(expectedPushes);
  });
});

describe('pull', () => {
  test('a pulled record does not enter the outbox', async () => {
    servePull({ collection: 'run', data: createRun() });
    await syncNow();
    expect([getSyncState('run-1'), listPushedIds()]).toEqual(['synced', []]);
  });

  test('a pulled record does not replace an unpushed edit', async () => {
    rejectPushesOf('workout-1');
    await saveRecord('workout', 'workout-1', createWorkout({ skipReason: 'local' }));
    servePull({ collection: 'workout', data: createWorkout({ skipReason: 'server' }) });
    await syncNow();
    expect(getRecords().workout.get('workout-1').skipReason).toBe('local');
  });

  test('a record of an unknown collection is kept for a later version of the app', async () => {
    servePull({ collection: 'shoe', formatVersion: 2, data: { id: 'shoe-1', brand: 'A' } });
    await syncNow();
    await openRecords(USER_ID);
    expect(useRecordStore.getState().unreadableTexts.get('shoe:shoe-1')).toContain('"brand":"A"');
  });

  test('a page that could not be stored is pulled again', async () => {
    servePull({ collection: 'run', data: createRun() });
    setDevSettings({ isStorageFull: true });
    await expect(syncNow()).rejects.toThrow('disk is full');
    setDevSettings({ isStorageFull: false });
    await syncNow();
    expect(functions.getInputs(syncPullContract).map(({ cursor }) => cursor)).toEqual([0, 0]);
  });

  test('a response for the previous account is not stored in the next', async () => {
    servePull({ collection: 'workout', data: createWorkout() }, () => openRecords('runner-2'));
    await expect(syncNow()).rejects.toThrow('no longer open');
    expect(getRecords().workout.size).toBe(0);
  });
});

describe('scheduler', () => {
  async function startScheduler() {
    registerCleanup(startSyncScheduler());
    await jest.advanceTimersByTimeAsync(0);
  }

  function failPulls(code) {
    functions.setHandler(syncPullContract, () => {
      throw new FunctionCallError(code, 'Simulated failure.');
    });
  }

  test('edits in quick succession share one push', async () => {
    await startScheduler();
    await saveRun('run-1');
    await saveRun('run-2');
    await jest.advanceTimersByTimeAsync(500);
    expect(listPushedIds()).toEqual([['run-1', 'run-2']]);
  });

  test('reconnecting pushes what was saved offline', async () => {
    setDevSettings({ isOffline: true });
    await startScheduler();
    await saveRun();
    await jest.advanceTimersByTimeAsync(60_000);
    setDevSettings({ isOffline: false });
    await jest.advanceTimersByTimeAsync(0);
    expect(getSyncState('run-1')).toBe('synced');
  });

  test('returning to the foreground pulls', async () => {
    await startScheduler();
    setDevSettings({ isScreenLocked: true });
    setDevSettings({ isScreenLocked: false });
    await jest.advanceTimersByTimeAsync(0);
    expect(countPulls()).toBe(2);
  });

  test('a failure is retried after 2, 4 and 8 seconds', async () => {
    failPulls('unavailable');
    await startScheduler();
    const pullCounts = [];
    for (const delayMs of [1999, 1, 3999, 1, 7999, 1]) {
      await jest.advanceTimersByTimeAsync(delayMs);
      pullCounts.push(countPulls());
    }
    expect(pullCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test('an expired session is not retried on a timer', async () => {
    failPulls('unauthenticated');
    await startScheduler();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(countPulls()).toBe(1);
  });
});
