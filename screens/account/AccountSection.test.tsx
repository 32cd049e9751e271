import { screen, waitFor } from '@testing-library/react-native';

import { createFakeAuthService, FAKE_AUTH_USER } from '@/dev/auth.fake';
import { FunctionCallError } from '@/lib/domain/errors';
import { readEncodedRoute, writeEncodedRoute } from '@/lib/storage/route-storage';
import { getRecords, saveRecord } from '@/lib/stores/record-store';
import { createProfile, createRun, USER_ID } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { setDevSettings } from '@/tests/support/services';
import { deleteAccountContract } from '@/types/functions/account';
import { getRoutesContract } from '@/types/functions/sync';

const waitForWelcome = () => waitFor(() => expect(screen).toHavePathname('/welcome'));

async function renderProfile(options) {
  const run = ['run-1', 'run-2'].map((id) => createRun({ id, routeThumbnail: 'outline' }));
  const app = await renderApp({
    url: '/profile',
    records: { profile: createProfile(), run },
    prepare: () => writeEncodedRoute(USER_ID, 'run-1', 'stored'),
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

  test('holds the records and every route, downloaded if needed', async () => {
    const app = await renderProfile();
    app.services.functions.setHandler(getRoutesContract, ({ runIds }) => ({
      routes: runIds.map((runId) => ({ runId, encodedRoute: 'downloaded' })),
    }));
    expect(await exportData(app)).toMatchObject({
      isComplete: true,
      account: { email: 'runner@passada.test' },
      records: { profile: [{ goal: '10k' }], run: [{ id: 'run-1' }, { id: 'run-2' }] },
      routes: { 'run-1': 'stored', 'run-2': 'downloaded' },
    });
  });

  test('is marked incomplete when made offline', async () => {
    const app = await renderProfile({ settings: { isOffline: true } });
    expect(await exportData(app)).toMatchObject({
      isComplete: false,
      routes: { 'run-1': 'stored' },
    });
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
    await screen.findByText('Sua conta foi excluída.');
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

  test('offers to erase the phone alone when the session has expired', async () => {
    const app = await renderProfile();
    await confirmDeletion(app, failWith('unauthenticated'));
    await app.pressButton('Apagar só deste celular');
    await waitForWelcome();
    expect(await app.services.keyValueStorage.getAllKeys()).toEqual([]);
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
