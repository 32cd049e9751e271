import { readRecords } from '@/backend/records';

import { expect, test } from '../support/browser';
import { createProfile } from '../support/records';
import { finishRun, runUntil, startRun } from './run-steps';

const SYNC_TIMEOUT_MS = 30_000;

test('5. Offline run: it is local, then synced after reconnecting', async ({ page, app }) => {
  const { dependencies, userId } = await app.open({
    records: { profile: createProfile() },
    settings: { isOffline: true, locationAccess: 'granted' },
    url: '/run/live',
  });
  await startRun(page);
  await runUntil(page, app, 500);
  await finishRun(page);
  await page.getByRole('radio', { name: /^Esforço 6 de 10/ }).click();
  await page.getByRole('radio', { name: /^Cansaço 2 de 5/ }).click();
  await page.getByRole('button', { name: 'Salvar corrida' }).click();

  await page.getByRole('tab', { name: 'Corridas' }).click();
  await expect(page.getByText('No aparelho')).toBeVisible();

  await app.setDevSettings({ isOffline: false });

  await expect(page.getByText('No aparelho')).toBeHidden({ timeout: SYNC_TIMEOUT_MS });
  await page.getByRole('button', { name: /^Corrida livre .* km/ }).click();
  await expect(page.getByText('Sincronizada')).toBeVisible();
  expect(await readRecords(dependencies, userId, 'run')).toMatchObject([{ rpe: 6 }]);
});
