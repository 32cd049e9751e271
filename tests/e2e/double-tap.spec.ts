import { expect, test } from '../support/browser';
import { createProfile } from '../support/records';
import { createSchedule } from '../support/schedule';
import { getOption } from './quiz-steps';

test('a double tap on Continuar advances the quiz by one step', async ({ page, app }) => {
  await app.open({ persona: 'new' });
  await getOption(page, 'De 5 a 10 km').click();

  await page.getByRole('button', { name: 'Continuar' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Qual é a sua meta?' })).toBeVisible();
  await expect(page.getByText('Escolha uma meta.')).toBeHidden();
});

test('a double tap on a notice dismisses only that notice', async ({ page, app }) => {
  // The missed workout of 2027-01-12 and the edited profile each produce a notice.
  const profile = createProfile({ sessionMinutes: 30, updatedAt: '2027-01-12T09:00:00.000Z' });
  await app.open({ records: { ...createSchedule(), profile }, now: '2027-01-13T10:00:00Z' });
  const dismissButtons = page.getByRole('button', { name: 'Dispensar aviso' });
  await expect(dismissButtons).toHaveCount(2);

  await dismissButtons.first().dblclick();

  await expect(dismissButtons).toHaveCount(1);
});

test('a double tap that sends a support message shows no error', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/support' });
  await page.getByRole('textbox', { name: 'Como podemos ajudar?' }).fill('O GPS parou.');

  await page.getByRole('button', { name: 'Enviar mensagem' }).dblclick();

  await expect(page.getByText('Em análise')).toBeVisible();
  await expect(page.getByText('Escreva sua mensagem.')).toBeHidden();
});

test('a double tap that closes the discard sheet does not submit the form', async ({
  page,
  app,
}) => {
  await app.open({ persona: 'free', url: '/run/manual' });
  await page.getByRole('textbox', { name: 'Distância' }).fill('5');
  await page.getByRole('button', { name: 'Voltar' }).click();

  await page.getByRole('button', { name: 'Continuar preenchendo' }).dblclick();

  await expect(page.getByRole('textbox', { name: 'Tempo' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
