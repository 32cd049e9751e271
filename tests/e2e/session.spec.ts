import { deleteAccount } from '@/backend/account/delete-account';

import { expect, test } from '../support/browser';

const getIndicator = (page, status) =>
  page.getByRole('button', { name: `Sincronização: ${status}` });

test('a session survives a restart without a connection', async ({ page, app }) => {
  await app.open({ persona: 'free', settings: { isOffline: true } });
  // This screen waits for SQLite. A reload while the browser creates its files would damage them.
  await app.navigate('/run/live');
  await expect(page.getByText('Esteira').first()).toBeVisible();
  await app.navigate('/');

  await page.reload();

  await expect(getIndicator(page, 'Sem conexão')).toBeVisible({ timeout: 60_000 });
  await app.setDevSettings({ isOffline: false });
  await expect(getIndicator(page, 'Tudo sincronizado')).toBeVisible();
});

test('an account that is deleted elsewhere is erased on reconnection', async ({ page, app }) => {
  const { dependencies, userId } = await app.open({
    persona: 'free',
    settings: { isOffline: true },
  });
  await deleteAccount(dependencies, userId, { appleAuthorizationCode: null });

  await app.setDevSettings({ isOffline: false });

  await expect(page.getByText('Sua conta foi excluída')).toBeVisible();
});
