import { encodeRoute } from '@/lib/domain/runs/route-codec';
import { readEncodedRoute } from '@/lib/storage/route-storage';
import { createRun, USER_ID } from '@/tests/support/records';
import { openTestAccount, setDevSettings } from '@/tests/support/services';
import { getRoutesContract } from '@/types/functions/sync';

import { deleteRecord } from './record-store';
import { loadRoute } from './route-download';

const ROUTE = [
  [{ timestampMs: 1000, lat: -23.5, lng: -46.5, altitudeM: 760, distanceM: 0, movingTimeS: 0 }],
];
const RESPONSE = { routes: [{ runId: 'run-1', encodedRoute: encodeRoute(ROUTE) }] };

let functions;

beforeEach(async () => {
  const run = [createRun({ routeThumbnail: 'outline' }), createRun({ id: 'manual-run' })];
  ({ functions } = await openTestAccount({ records: { run } }));
  functions.setHandler(getRoutesContract, () => RESPONSE);
});

test('a downloaded route opens offline afterwards', async () => {
  await loadRoute('run-1');
  setDevSettings({ isOffline: true });
  expect(await loadRoute('run-1')).toEqual(ROUTE);
});

test('a route that is only on the server rejects offline', async () => {
  setDevSettings({ isOffline: true });
  await expect(loadRoute('run-1')).rejects.toMatchObject({ code: 'network' });
});

test('a run without a route needs no connection', async () => {
  setDevSettings({ isOffline: true });
  expect(await loadRoute('manual-run')).toBeNull();
});

test('a full disk does not hide a downloaded route', async () => {
  setDevSettings({ isStorageFull: true });
  expect(await loadRoute('run-1')).toEqual(ROUTE);
});

test('the route of a run deleted during the download is not stored', async () => {
  functions.setHandler(getRoutesContract, async () => {
    await deleteRecord('run', 'run-1');
    return RESPONSE;
  });
  await loadRoute('run-1');
  expect(await readEncodedRoute(USER_ID, 'run-1')).toBeNull();
});
