import { expect, test } from '../support/browser';

test('9. Dashboard paywall: a free runner buys the trial and the dashboard opens', async ({
  page,
  app,
}) => {
  await app.open({ persona: 'free' });
  await page.getByRole('tab', { name: 'Progresso' }).click();
  await expect(page.getByText('Veja o quanto você evoluiu')).toBeVisible();

  await page.getByRole('button', { name: 'Conhecer o Premium' }).click();
  await expect(page.getByRole('radio', { name: /Anual/ })).toContainText('R$ 199,90');
  await page.getByRole('button', { name: 'Começar 7 dias grátis' }).click();
  await expect(page.getByText(/Teste grátis até 19 de janeiro de 2027/)).toBeVisible();
  await page.getByRole('button', { name: 'Continuar', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Constância no plano' })).toBeVisible();
  await expect(page.getByText('Veja o quanto você evoluiu')).toBeHidden();
});
