import { expect } from '@playwright/test';

/** From any tab: buys the trial through the dashboard's teaser, and ends on the dashboard. */
export async function buyTrial(page) {
  await page.getByRole('tab', { name: 'Progresso' }).click();
  await page.getByRole('button', { name: 'Conhecer o Premium' }).click();
  await page.getByRole('button', { name: 'Começar 7 dias grátis' }).click();
  await expect(page.getByRole('heading', { name: 'Premium liberado' })).toBeVisible();
  await page.getByRole('button', { name: 'Continuar', exact: true }).click();
}
