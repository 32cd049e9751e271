import { expect, test } from '../support/browser';

const getIndicator = (page, status) =>
  page.getByRole('button', { name: `Sincronização: ${status}` });

test('a session survives a restart without a connection', async ({ page, app }) => {
  await app.open({ persona: 'free', settings: { isOffline: true } });

  await page.reload();

  await expect(getIndicator(page, 'Sem conexão')).toBeVisible({ timeout: 60_000 });
  await app.setDevSettings({ isOffline: false });
  await expect(getIndicator(page, 'Tudo sincronizado')).toBeVisible();
});
