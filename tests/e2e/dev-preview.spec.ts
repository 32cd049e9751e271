import { expect, test } from '../support/browser';

test.use({ viewport: { width: 1280, height: 900 } });

test("the dev panel's switches reach the app in the phone frame", async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await phone.getByRole('button', { name: 'Continuar com e-mail' }).waitFor();

  await page.getByRole('group', { name: 'Offline' }).getByRole('button', { name: 'on' }).click();

  await expect(phone.getByText('Conecte-se para entrar')).toBeVisible();
});
