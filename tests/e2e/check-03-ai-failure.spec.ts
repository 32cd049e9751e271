import { readRecords } from '@/backend/records';

import { expect, test } from '../support/browser';
import { completeQuiz } from './quiz-steps';

test('3. AI failure: "Usar plano básico" makes a plan with source template', async ({
  page,
  app,
}) => {
  const { dependencies, userId } = await app.open({
    persona: 'new',
    settings: { modelBehavior: 'outage' },
  });

  await completeQuiz(page);
  await page.getByRole('button', { name: 'Permitir e continuar' }).click();
  await page.getByRole('button', { name: 'Usar plano básico' }).click();
  await expect(page.getByText('Plano básico', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Aceitar plano' }).click();

  await expect
    .poll(() => readRecords(dependencies, userId, 'plan'))
    .toMatchObject([{ source: 'template', status: 'active' }]);
});
