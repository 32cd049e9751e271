import { finishRun, runUntil, startRun } from '../e2e/run-steps';
import { expect, test } from '../support/browser';
import { createSchedule } from '../support/schedule';

const ACCOUNT = { records: createSchedule(), settings: { locationAccess: 'granted' } };

test('after a workout', async ({ page, app }) => {
  await app.open({
    ...ACCOUNT,
    now: '2027-01-14T10:00:00Z',
    url: '/run/live?workoutId=intervals-1',
  });
  await startRun(page);
  await runUntil(page, app, 5100);
  await finishRun(page);
  await app.capture('post-run');
  await page.getByRole('button', { name: 'Salvar corrida' }).click();
  await app.capture('post-run-unrated');
  await page.getByRole('button', { name: 'Avaliar agora' }).click();
  await app.capture('post-run-rating');
  await page.getByRole('radio', { name: /Esforço 7/ }).click();
  await page.getByRole('radio', { name: /Cansaço 2/ }).click();
  await app.capture('post-run-rated');
  await app.setDevSettings({ isStorageFull: true });
  await page.getByRole('button', { name: 'Salvar corrida' }).click();
  await expect(page.getByText('Sem espaço para salvar')).toBeVisible();
  await app.capture('post-run-storage-full');
  await app.setDevSettings({ isStorageFull: false });
  await page.getByRole('button', { name: 'Tentar de novo' }).click();
  await page.waitForURL('/');
  await app.navigate('/runs');
  await page.getByRole('button', { name: /^Tiros.*\/km/ }).click();
  await expect(page.getByRole('img', { name: 'Mapa do percurso' })).toBeVisible();
  await app.capture('post-run-detail');
});

test('after a treadmill run and an accidental start', async ({ page, app }) => {
  await app.open({ ...ACCOUNT, url: '/run/live' });
  await page.getByRole('radio', { name: /Esteira/ }).click();
  await startRun(page);
  await finishRun(page);
  await app.capture('post-run-treadmill');
  await page.getByRole('button', { name: 'Salvar corrida' }).click();
  await app.capture('post-run-negligible');
});
