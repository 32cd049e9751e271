import { screen } from '@testing-library/react-native';

import { FunctionCallError } from '@/lib/domain/errors';
import { saveRecord } from '@/lib/stores/record-store';
import { createProfile, createRun, USER_ID } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { syncPullContract } from '@/types/functions/sync';

const records = { profile: createProfile() };
const findIndicator = (status) => screen.findByRole('button', { name: `Sincronização: ${status}` });

test('counts the changes that wait for a connection', async () => {
  const { user } = await renderApp({
    records,
    settings: { isOffline: true },
    prepare: () => saveRecord('run', 'run-1', createRun()),
  });
  await user.press(await findIndicator('Sem conexão'));
  expect(screen.getByText('1 alteração para enviar')).toBeOnTheScreen();
});

test('a failed sync can be retried from the sheet', async () => {
  const handlePull = jest
    .fn(({ epoch, cursor }) => ({ epoch, cursor, records: [], hasMore: false }))
    .mockRejectedValueOnce(new FunctionCallError('unavailable', 'Simulated failure.'));
  const { user } = await renderApp({
    records,
    prepare: ({ functions }) => functions.setHandler(syncPullContract, handlePull),
  });
  await user.press(await findIndicator('Não deu para sincronizar'));
  await user.press(screen.getByRole('button', { name: 'Sincronizar agora' }));
  expect(await screen.findByRole('heading', { name: 'Tudo sincronizado' })).toBeOnTheScreen();
});

test('reports a record that cannot be read', async () => {
  const { user } = await renderApp({
    records,
    prepare: ({ keyValueStorage }) =>
      keyValueStorage.multiSet([[`account:${USER_ID}:record:run:run-1`, '{']]),
  });
  await user.press(await findIndicator('Alguns dados não sincronizaram'));
  expect(screen.getByText('Não puderam ser lidos')).toBeOnTheScreen();
});
