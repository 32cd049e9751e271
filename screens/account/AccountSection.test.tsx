import { screen, waitFor } from '@testing-library/react-native';

import { createFakeAuthService, FAKE_AUTH_USER } from '@/dev/auth.fake';
import { FunctionCallError } from '@/lib/domain/errors';
import { encodeRoute } from '@/lib/domain/runs/route-codec';
import { readEncodedRoute, writeEncodedRoute } from '@/lib/storage/route-storage';
import { getRecords, saveRecord } from '@/lib/stores/record-store';
import { createProfile, createRun, USER_ID } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { setDevSettings } from '@/tests/support/services';
import { deleteAccountContract } from '@/types/functions/account';
import { getRoutesContract } from '@/types/functions/sync';

const waitForWelcome = () => waitFor(() => expect(screen).toHavePathname('/welcome'));

function encodeRouteAt(lat) {
  const point = { lat, lng: -46.6, timestampMs: 0, altitudeM: null, distanceM: 0, movingTimeS: 0 };
  return encodeRoute([[point, point]]);
}

async function renderProfile(options) {
  const run = ['run-1', 'run-2'].map((id) => createRun({ id, routeThumbnail: 'outline' }));
  const app = await renderApp({
    url: '/profile',
    records: { profile: createProfile(), run },
    prepare: () => writeEncodedRoute(USER_ID, 'run-1', encodeRouteAt(-23.1)),
    ...options,
  });
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

describe('sign-out', () => {
  const withUnsyncedRun = {
    settings: { isOffline: true },
    prepare: () => saveRecord('run', 'run-3', createRun({ id: 'run-3' })),
  };

  test('says that unsynced records stay on the phone', async () => {
    const { pressButton } = await renderProfile(withUnsyncedRun);
    await pressButton(/Sair da conta/);
    expect(screen.getByText(/1 alteração ainda não foi sincronizada/)).toBeOnTheScreen();
  });

  test("keeps an unsynced run for the account's next sign-in", async () => {
    const { pressButton } = await renderProfile(withUnsyncedRun);
    await pressButton(/Sair da conta/);
    await pressButton('Sair');
    await waitForWelcome();
    setDevSettings({ isOffline: false });
    await pressButton('Continuar com o Google');
    await waitFor(() => expect(getRecords().run.has('run-3')).toBe(true));
  });
});

describe('export', () => {
  async function exportData({ pressButton, services }) {
    await pressButton(/Exportar meus dados/);
    await waitFor(() => expect(services.fileSharing.sharedFiles).toHaveLength(1));
    return JSON.parse(services.fileSharing.sharedFiles[0].content);
  }

  const listFirstPositions = ({ features }) =>
    features.map(({ properties, geometry }) => [properties.runId, geometry.coordinates[0][0]]);

  test('holds the account and its records', async () => {
    expect(await exportData(await renderProfile())).toMatchObject({
      isComplete: true,
      account: {
        email: 'runner@passada.test',
        records: { profile: [{ goal: '10k' }], run: [{ id: 'run-1' }, { id: 'run-2' }] },
      },
    });
  });

  test('holds the coordinates of every route, downloaded if needed', async () => {
    const app = await renderProfile();
    app.services.functions.setHandler(getRoutesContract, ({ runIds }) => ({
      routes: runIds.map((runId) => ({ runId, encodedRoute: encodeRouteAt(-23.2) })),
    }));
    expect(listFirstPositions(await exportData(app))).toEqual([
      ['run-1', [-46.6, -23.1]],
      ['run-2', [-46.6, -23.2]],
    ]);
  });

  test('holds the stored routes and is marked incomplete when made offline', async () => {
    const app = await renderProfile({ settings: { isOffline: true } });
    expect(await exportData(app)).toMatchObject({
      isComplete: false,
      features: [{ properties: { runId: 'run-1' } }],
    });
  });

  test('is marked incomplete when a route cannot be downloaded', async () => {
    const app = await renderProfile();
    app.services.functions.setHandler(getRoutesContract, () => {
      throw new FunctionCallError('network', 'Simulated failure.');
    });
    expect(await exportData(app)).toMatchObject({ isComplete: false });
  });
});

describe('deletion', () => {
  async function confirmDeletion({ pressButton, services }, handleDeletion = () => ({})) {
    services.functions.setHandler(deleteAccountContract, handleDeletion);
    await pressButton('Excluir conta');
    await pressButton('Excluir para sempre');
  }

  const failWith = (code, details) => () =>
    Promise.reject(new FunctionCallError(code, 'Simulated failure.', details));
  const renderAppleAccount = () =>
    renderProfile({
      services: { auth: createFakeAuthService({ ...FAKE_AUTH_USER, isLinkedToApple: true }) },
    });

  test('warns that a store subscription continues', async () => {
    const { pressButton } = await renderProfile();
    await pressButton('Excluir conta');
    expect(screen.getByText(/não cancela uma assinatura/)).toBeOnTheScreen();
  });

  test('leaves nothing of the account on the phone', async () => {
    const app = await renderProfile();
    await confirmDeletion(app);
    await screen.findByText(/Sua conta foi excluída/);
    expect(await app.services.keyValueStorage.getAllKeys()).toEqual([]);
    expect(await readEncodedRoute(USER_ID, 'run-1')).toBeNull();
  });

  test('keeps the local data when the server fails', async () => {
    await confirmDeletion(await renderProfile(), failWith('internal'));
    expect(await screen.findByText(/Não foi possível concluir a exclusão/)).toBeOnTheScreen();
    expect(getRecords().run.size).toBe(2);
  });

  test('finishes when an earlier attempt already deleted the server account', async () => {
    const handleDeletion = failWith('unauthenticated', { reason: 'accountDeleted' });
    await confirmDeletion(await renderProfile(), handleDeletion);
    await waitForWelcome();
  });

  test('removes an earlier export', async () => {
    const app = await renderProfile();
    await app.pressButton(/Exportar meus dados/);
    await waitFor(() => expect(app.services.fileSharing.sharedFiles).toHaveLength(1));
    await confirmDeletion(app);
    await screen.findByText(/Sua conta foi excluída/);
    expect(app.services.fileSharing.sharedFiles).toEqual([]);
  });

  test('offers a new sign-in when the session has expired', async () => {
    const app = await renderProfile();
    await confirmDeletion(app, failWith('unauthenticated'));
    await app.pressButton('Entrar de novo');
    expect(screen).toHavePathname('/session/renew');
  });

  test("goes ahead when Apple's prompt cannot be shown", async () => {
    const app = await renderAppleAccount();
    app.services.socialSignIn.requestCredential = () => Promise.reject(new Error('No account.'));
    await confirmDeletion(app);
    await waitForWelcome();
  });

  test("sends Apple's authorization code for an Apple account", async () => {
    const app = await renderAppleAccount();
    await confirmDeletion(app);
    await waitForWelcome();
    expect(app.services.functions.getInputs(deleteAccountContract)).toEqual([
      { appleAuthorizationCode: 'code' },
    ]);
  });

  test("stops when the runner cancels Apple's prompt", async () => {
    const app = await renderAppleAccount();
    app.services.socialSignIn.requestCredential = async () => null;
    await confirmDeletion(app);
    expect(app.services.functions.getInputs(deleteAccountContract)).toEqual([]);
  });
});
