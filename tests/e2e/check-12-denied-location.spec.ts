import { expect, test } from '../support/browser';

test('12. Denied location: the explainer offers the manual log', async ({ page, app }) => {
  await app.open({ persona: 'free', settings: { locationAccess: 'denied' } });

  await page.getByRole('button', { name: /^Iniciar/ }).click();

  await expect(page.getByRole('heading', { name: 'Sem acesso à localização' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Abrir ajustes' })).toBeVisible();
  await page.getByRole('button', { name: 'Registrar manualmente' }).click();
  await expect(page.getByRole('heading', { name: 'Registrar corrida' })).toBeVisible();
  await expect(page).toHaveURL(/\/run\/manual\?workoutId=/);
});
