import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRecords } from '@/lib/stores/record-store';
import { createCoachRecords, createSettings } from '@/tests/support/coach-records';
import { renderApp } from '@/tests/support/render-app';
import { setDevSettings } from '@/tests/support/services';

function openHealthSettings({ healthAccess = 'granted', healthSync = true, prepare } = {}) {
  return renderApp({
    url: '/settings/health',
    records: createCoachRecords({ settings: createSettings({ healthSync }) }),
    settings: { healthAccess },
    prepare,
  });
}

it("imports the watch's runs when the sync is switched on", async () => {
  await openHealthSettings({ healthSync: false });
  fireEvent(screen.getByLabelText('Sincronizar corridas'), 'valueChange', true);
  await waitFor(() => expect([...getRecords().run.values()]).toMatchObject([{ source: 'health' }]));
});

it.each([
  ['unavailable', 'Indisponível neste aparelho'],
  ['denied', 'Acesso não permitido'],
  ['partial', 'Para importar corridas, permita também a leitura de exercícios e de distância.'],
])('explains %s access', async (healthAccess, text) => {
  await openHealthSettings({ healthAccess });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('offers the installation of a missing Health Connect', async () => {
  await openHealthSettings({
    prepare: ({ health }) => jest.spyOn(health, 'getAccess').mockResolvedValue('notInstalled'),
  });
  expect(await screen.findByRole('button', { name: 'Abrir a Play Store' })).toBeOnTheScreen();
});

it('shows access that was granted in the system settings', async () => {
  await openHealthSettings({ healthAccess: 'denied' });
  setDevSettings({ isScreenLocked: true, healthAccess: 'granted' });
  setDevSettings({ isScreenLocked: false });
  expect(await screen.findAllByLabelText('Permitido')).toHaveLength(2);
});

it('shows that the last sync failed', async () => {
  await openHealthSettings({
    prepare: ({ health }) => jest.spyOn(health, 'readRuns').mockRejectedValue(new Error('Busy.')),
  });
  expect(await screen.findByText(/A última sincronização não terminou/)).toBeOnTheScreen();
});
