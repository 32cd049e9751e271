import { screen, waitFor } from '@testing-library/react-native';

import { readEncodedRoute, writeEncodedRoute } from '@/lib/storage/route-storage';
import { encodeRoute } from '@/lib/domain/runs/route-codec';
import { getRecords, saveRecord } from '@/lib/stores/record-store';
import { syncNow } from '@/lib/stores/sync';
import { createProfile, createRun, USER_ID } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { syncPushContract } from '@/types/functions/sync';

const TITLE = 'Esta corrida tem duas versões';
const LOCAL_ROUTE = encodeRoute([
  [{ timestampMs: 1000, lat: -23.5, lng: -46.5, altitudeM: 760, distanceM: 0, movingTimeS: 0 }],
]);
const SERVER_RECORD = {
  formatVersion: 1,
  collection: 'run',
  id: 'run-1',
  cursor: 50,
  data: createRun({ rpe: 4 }),
};

/** The phone's version has RPE 8 and the server's RPE 4. */
function renderConflict(url = '/run/run-1') {
  return renderApp({
    url,
    records: { profile: createProfile() },
    prepare: async ({ functions }) => {
      functions.setHandler(syncPushContract, ({ changes }) => ({
        results: changes.map(({ id, data }) =>
          id === 'run-1' && data !== null
            ? { status: 'conflict', record: SERVER_RECORD }
            : { status: 'accepted', cursor: 60 },
        ),
      }));
      await writeEncodedRoute(USER_ID, 'run-1', LOCAL_ROUTE);
      await saveRecord('run', 'run-1', createRun({ rpe: 8 }));
      await syncNow();
    },
  });
}

async function resolveConflict(choice) {
  const { user } = await renderConflict();
  await user.press(await screen.findByRole('radio', { name: new RegExp(choice) }));
  await user.press(screen.getByRole('button', { name: 'Confirmar escolha' }));
  await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());
}

test.each([
  ['Neste celular', [8]],
  ['Na sua conta', [4]],
  ['Manter as duas', [4, 8]],
])('choosing "%s" keeps the runs with RPE %j', async (choice, expectedEfforts) => {
  await resolveConflict(choice);
  expect([...getRecords().run.values()].map(({ rpe }) => rpe).sort()).toEqual(expectedEfforts);
});

test("keeping the phone's version opens it with its route", async () => {
  await resolveConflict('Neste celular');
  const [runId] = getRecords().run.keys();
  expect(screen).toHavePathname(`/run/${runId}`);
  expect(await readEncodedRoute(USER_ID, runId)).toBe(LOCAL_ROUTE);
});

test("keeping the server's version drops the phone's route", async () => {
  await resolveConflict('Na sua conta');
  expect(await readEncodedRoute(USER_ID, 'run-1')).toBeNull();
});

test('the Home indicator leads to the run in conflict', async () => {
  const { user } = await renderConflict('/');
  await user.press(screen.getByRole('button', { name: 'Sincronização: Corrida com duas versões' }));
  await user.press(screen.getByRole('button', { name: /Corrida de 12 de jan/ }));
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
