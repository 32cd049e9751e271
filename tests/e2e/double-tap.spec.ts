import { expect, test } from '../support/browser';
import { getOption } from './quiz-steps';

test('a double tap on Continuar advances the quiz by one step', async ({ page, app }) => {
  await app.open({ persona: 'new' });
  await getOption(page, 'De 5 a 10 km').click();

  await page.getByRole('button', { name: 'Continuar' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Qual é a sua meta?' })).toBeVisible();
  await expect(page.getByText('Escolha uma meta.')).toBeHidden();
});
