import { expect, test } from '../support/browser';
import { createProfile, createRun } from '../support/records';

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('history and run detail', async ({ page, app }) => {
  const { records } = await app.open({ persona: 'premium', url: '/runs' });
  await expect(page.getByRole('heading', { name: 'Corridas' })).toBeVisible();
  await app.capture('runs-history');
  await page.getByRole('button', { name: 'Recordes pessoais' }).click();
  await app.capture('runs-records');
  await page.getByRole('button', { name: 'Fechar' }).click();

  await app.navigate(`/run/${records.run.findLast((run) => run.workoutType === 'intervals').id}`);
  await expect(page.getByRole('img', { name: 'Mapa do percurso' })).toBeVisible();
  await app.capture('runs-detail');
  await scrollTo(page.getByRole('heading', { name: 'Ritmo' }));
  await app.capture('runs-detail-pace');
  await scrollTo(page.getByRole('heading', { name: 'Etapas do treino' }));
  await app.capture('runs-detail-segments');
  await scrollTo(page.getByRole('button', { name: 'Excluir corrida' }));
  await app.capture('runs-detail-end');
  await page.getByRole('button', { name: 'Excluir corrida' }).click();
  await app.capture('runs-detail-delete');
});

test('run detail offline, with long figures, and not found', async ({ page, app }) => {
  const run = createRun({
    distanceM: 42_310,
    movingTimeS: 19_815,
    avgPaceSecPerKm: 468,
    calories: 3068,
    rpe: 10,
    bestEffortsS: { '1k': 401, '5k': 2150, '10k': 4410, half: 9520, marathon: 19_760 },
    routeThumbnail: 'M10 90L30 20L80 10L90 70L10 90',
  });
  await app.open({
    records: { profile: createProfile(), run },
    settings: { isOffline: true },
    url: '/run/run-1',
  });
  await expect(page.getByText('Conecte-se para baixar')).toBeVisible();
  await app.capture('runs-detail-offline');
  await app.navigate('/run/unknown');
  await expect(page.getByText('Corrida não encontrada')).toBeVisible();
  await app.capture('runs-detail-not-found');
});

test('empty history and the manual log', async ({ page, app }) => {
  await app.open({
    records: { profile: createProfile() },
    settings: { isOffline: true },
    url: '/runs',
  });
  await expect(page.getByText('Sua primeira corrida começa aqui')).toBeVisible();
  await app.capture('runs-history-empty');
  await page.getByRole('button', { name: 'Registrar corrida' }).click();
  await app.capture('runs-manual');
  await page.getByRole('button', { name: 'Salvar corrida' }).click();
  await app.capture('runs-manual-errors');
  await page.getByRole('textbox', { name: 'Distância' }).fill('14,3');
  await page.getByRole('textbox', { name: 'Tempo' }).fill('1:25:48');
  await app.capture('runs-manual-filled');
  await page.getByRole('radio', { name: /Esforço 7/ }).click();
  await page.getByRole('button', { name: /Sentiu dor/ }).click();
  await page.getByRole('checkbox', { name: 'Peito' }).click();
  await scrollTo(page.getByRole('button', { name: /Sentiu dor/ }));
  await app.capture('runs-manual-pain');
  await page.getByRole('button', { name: 'Salvar corrida' }).click();
  await expect(page.getByText('No aparelho')).toBeVisible();
  await app.capture('runs-history-unsynced');
  await page.getByRole('button', { name: /Corrida livre/ }).click();
  await expect(page.getByText('Registro manual')).toBeVisible();
  await app.capture('runs-detail-manual');
});
