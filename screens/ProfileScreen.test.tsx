import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRecords, saveRecord } from '@/lib/stores/record-store';
import { createSettings, WITHDRAWN_CONSENT } from '@/tests/support/coach-records';
import { createProfile, createRun } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { syncPushContract } from '@/types/functions/sync';

const USER = {
  id: 'runner-1',
  authId: 'runner-1',
  displayName: 'Ana',
  createdAt: '2027-01-04T12:00:00.000Z',
  locale: 'pt-BR',
};

async function renderProfile(records = {}, settings = {}) {
  const { user, services } = await renderApp({
    url: '/profile',
    records: { user: USER, profile: createProfile(), ...records },
    settings,
  });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { user, services, pressButton };
}

async function editField(label, text) {
  const { user, pressButton } = await renderProfile();
  await pressButton(/Meus dados e meta/);
  await pressButton(/Sobre você/);
  await user.paste(screen.getByLabelText(label), text);
  return pressButton;
}

it('totals the distance of every run', async () => {
  await renderProfile({ run: [createRun(), createRun({ id: 'run-2', distanceM: 7000 })] });
  expect(await screen.findByLabelText('No total: 12 km')).toBeOnTheScreen();
});

it.each([
  ['Avisos por voz', 'audioCues'],
  ['Pausa automática', 'autoPause'],
])('saves the %s switch', async (label, setting) => {
  await renderProfile();
  fireEvent(await screen.findByLabelText(label), 'valueChange', false);
  await waitFor(() => expect(getRecords().settings.get('current')?.[setting]).toBe(false));
});

it('pushes a changed switch to the server', async () => {
  const { services } = await renderProfile();
  fireEvent(await screen.findByLabelText('Avisos por voz'), 'valueChange', false);
  await waitFor(() =>
    expect(services.functions.getInputs(syncPushContract)).toMatchObject([
      { changes: [{ collection: 'settings', data: { audioCues: false } }] },
    ]),
  );
});

it.each([
  ['Às 07:00, nos dias de treino', { notificationAccess: 'granted' }],
  ['Falta permitir as notificações', { notificationAccess: 'denied' }],
  ['Sincronização ligada', { healthAccess: 'granted' }],
  ['Sem acesso neste celular', { healthAccess: 'denied' }],
])('shows "%s" for a switch that is on, with %j', async (status, devSettings) => {
  await renderProfile({ settings: createSettings({ healthSync: true }) }, devSettings);
  expect(await screen.findByText(status)).toBeOnTheScreen();
});

it('offers support to a runner with no profile', async () => {
  await renderApp({ url: '/settings/account' });
  expect(await screen.findByRole('button', { name: 'Suporte' })).toBeOnTheScreen();
});

describe('profile editor', () => {
  it('offers a new plan after a training answer changes', async () => {
    const pressButton = await editField('Peso', '68,5');
    await pressButton('Salvar');
    expect(await screen.findByText('Criar um plano com os novos dados?')).toBeOnTheScreen();
  });

  it('offers no plan when only the name changes', async () => {
    const pressButton = await editField('Primeiro nome', 'Bia');
    await pressButton('Salvar');
    expect(await screen.findByText('Perfil salvo')).toBeOnTheScreen();
  });

  it('saves nothing while an answer is invalid', async () => {
    const pressButton = await editField('Peso', '7');
    await pressButton('Salvar');
    expect(getRecords().profile.get('current').weightKg).toBe(70);
  });

  it('gives way to the quiz when another phone withdraws the health consent', async () => {
    await editField('Peso', '68,5');
    await act(() => saveRecord('consent', 'current', WITHDRAWN_CONSENT));
    expect(await screen.findByText('Quanto você corre hoje?')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    const pressButton = await editField('Peso', '68,5');
    await pressButton('Voltar');
    expect(await screen.findByText('Sair sem salvar?')).toBeOnTheScreen();
  });
});
