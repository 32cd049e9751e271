import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAuthService, FAKE_AUTH_USER } from '@/dev/auth.fake';
import { FunctionCallError } from '@/lib/domain/errors';
import { writeCodeRequest } from '@/lib/storage/code-request-storage';
import { getRecords, saveRecord } from '@/lib/stores/record-store';
import { createProfile, createRun } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { requestCodeContract, verifyCodeContract } from '@/types/functions/account';
import { syncPushContract } from '@/types/functions/sync';

const BANNER_TITLE = 'Entre de novo para sincronizar';
const records = { profile: createProfile() };

/** Launches with no Firebase user and one unsynced run. */
function renderExpiredSession() {
  const auth = createFakeAuthService(null);
  return renderApp({
    records,
    services: { auth },
    prepare: async ({ functions }) => {
      functions.setHandler(requestCodeContract, () => ({ resendDelayS: 30 }));
      functions.setHandler(verifyCodeContract, () => ({ status: 'verified', customToken: 'a' }));
      functions.setHandler(syncPushContract, ({ changes }) => {
        if (!auth.getCurrentUser()) throw new FunctionCallError('unauthenticated', '');
        return { results: changes.map(() => ({ status: 'accepted', cursor: 9 })) };
      });
      await saveRecord('run', 'run-1', createRun());
    },
  });
}

test('a returning runner opens Home while Firebase is still waiting on the network', async () => {
  const auth = { ...createFakeAuthService(), subscribe: () => () => undefined };
  await renderApp({ records, services: { auth }, settings: { isOffline: true } });
  expect(screen.getByRole('button', { name: 'Sincronização: Sem conexão' })).toBeOnTheScreen();
});

test('an expired session asks for a sign-in and keeps the unsynced run', async () => {
  await renderExpiredSession();
  expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
  expect(getRecords().run.size).toBe(1);
});

test('a session that expires does not leave the Live Run screen', async () => {
  const { services } = await renderApp({ url: '/run/live', records });
  await act(async () => services.auth.setUser(null));
  expect(screen).toHavePathname('/run/live');
});

test('signing in again with a code returns to Home and syncs', async () => {
  const { user } = await renderExpiredSession();
  await user.press(await screen.findByRole('button', { name: 'Entrar de novo' }));
  await user.press(screen.getByRole('button', { name: 'Continuar com e-mail' }));
  fireEvent.changeText(await screen.findByLabelText('Código de acesso'), '123456');
  expect(
    await screen.findByRole('button', { name: 'Sincronização: Tudo sincronizado' }),
  ).toBeOnTheScreen();
});

test('a code requested before a restart can still be entered', async () => {
  const { user } = await renderExpiredSession();
  const expiresAtMs = Date.now() + 60_000;
  await writeCodeRequest({ email: FAKE_AUTH_USER.email, resendAtMs: 0, expiresAtMs });
  await user.press(await screen.findByRole('button', { name: 'Entrar de novo' }));
  expect(await screen.findByLabelText('Código de acesso')).toBeOnTheScreen();
});

test('signing in as another account shows nothing of the first', async () => {
  const { services } = await renderExpiredSession();
  await act(async () => services.auth.setUser({ ...FAKE_AUTH_USER, id: 'runner-2' }));
  await waitFor(() => expect(screen).toHavePathname('/quiz'));
  expect(getRecords().run.size).toBe(0);
});
