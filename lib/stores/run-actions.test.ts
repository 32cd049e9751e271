import { createRunFromRecording } from '@/lib/domain/runs/create-run';
import { readEncodedRoute } from '@/lib/storage/route-storage';
import { createRecording } from '@/tests/support/recordings';
import { USER_ID } from '@/tests/support/records';
import { openTestAccount } from '@/tests/support/services';

import { getRecords } from './record-store';
import { loadRoute } from './route-download';
import { deleteRuns, discardRecordedRun, saveRecordedRun } from './run-actions';
import { useTrackingStore } from './tracking-store';

const recording = createRecording();
const run = createRunFromRecording({ recording, workout: null, weightKg: 70 });
let services;

beforeEach(async () => {
  services = await openTestAccount();
  useTrackingStore.setState({ recording });
});

async function failAfterStoringRoute() {
  jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('I/O error'));
  await expect(saveRecordedRun(run, recording.route)).rejects.toThrow('I/O error');
}

test('stores the route with the run', async () => {
  await saveRecordedRun(run, recording.route);
  expect((await loadRoute('run-1'))[0]).toHaveLength(51);
});

test('clears the recording once the run is stored', async () => {
  await saveRecordedRun(run, recording.route);
  expect(useTrackingStore.getState().recording).toBeNull();
});

test('keeps the recording when the run cannot be stored', async () => {
  await failAfterStoringRoute();
  expect(useTrackingStore.getState().recording).toBe(recording);
});

test('an interrupted save can be repeated', async () => {
  await failAfterStoringRoute();
  await saveRecordedRun(run, recording.route);
  expect([...getRecords().run.keys()]).toEqual(['run-1']);
});

test('a repeated save does not overwrite the stored run', async () => {
  await saveRecordedRun({ ...run, rpe: 6 }, recording.route);
  await saveRecordedRun(run, recording.route);
  expect(getRecords().run.get('run-1').rpe).toBe(6);
});

test('discarding after an interrupted save leaves no route', async () => {
  await failAfterStoringRoute();
  await discardRecordedRun('run-1');
  expect(await readEncodedRoute(USER_ID, 'run-1')).toBeNull();
});

test('deleting a run deletes its route', async () => {
  await saveRecordedRun(run, recording.route);
  await deleteRuns(['run-1']);
  expect(await readEncodedRoute(USER_ID, 'run-1')).toBeNull();
});

test('another account cannot read the route', async () => {
  await saveRecordedRun(run, recording.route);
  expect(await readEncodedRoute('runner-2', 'run-1')).toBeNull();
});
