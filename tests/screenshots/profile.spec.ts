import { getOption } from '../e2e/quiz-steps';
import { expect, test } from '../support/browser';

test('profile of a free runner', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/profile' });
  await app.capture('profile-free');
  await page.getByText('Unidades').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await app.capture('profile-settings');
  await page.getByText('No celular').evaluate((title) => title.scrollIntoView({ block: 'start' }));
  await app.capture('profile-phone');
  await page.getByText('Excluir').first().scrollIntoViewIfNeeded();
  await app.capture('profile-account');
});

test('profile of a premium runner', async ({ app }) => {
  await app.open({ persona: 'premium', url: '/profile' });
  await app.capture('profile-premium');
});

test('profile editor', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/profile' });
  await page.getByRole('button', { name: /^Meus dados e meta/ }).click();
  await app.capture('profile-editor');
  await page.getByRole('button', { name: /^Tempo por treino/ }).click();
  await app.capture('profile-editor-expanded');
  await getOption(page, '90 min').click();
  await page.getByRole('button', { name: 'Voltar' }).click();
  await app.capture('profile-editor-discard');
  await page.getByRole('button', { name: 'Continuar editando' }).click();
  await page.getByRole('button', { name: 'Salvar' }).click();
  await app.capture('profile-editor-new-plan');
});

test('consent and documents', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/legal/terms' });
  await app.capture('legal-terms');
  await app.navigate('/legal/privacy');
  await app.capture('legal-privacy');
  await app.navigate('/missing');
  await app.capture('not-found');
  await app.navigate('/settings/privacy');
  await app.capture('consent');
  await page.getByRole('button', { name: 'Retirar autorização' }).click();
  await app.capture('consent-withdrawal');
  await app.setDevSettings({ isOffline: true });
  await page.getByRole('button', { name: 'Retirar e apagar' }).click();
  await expect(page.getByText('Confira a internet')).toBeVisible();
  await app.capture('consent-withdrawal-offline');
  await app.setDevSettings({ isOffline: false });
  await page.getByRole('button', { name: 'Retirar e apagar' }).click();
  await expect(page.getByText('Quanto você corre hoje?')).toBeVisible();
  await app.capture('consent-withdrawn');
  await app.navigate('/settings/account');
  await app.capture('profile-missing');
});
