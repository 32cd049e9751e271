import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser';
import { completeQuiz } from './quiz-steps';

const WEEK_HEADER = /Semana \d/;
const WORKOUT_ROW = /(Terça|Quinta|Domingo) · \d/;

async function signInWithEmail(page, app) {
  const email = `${randomUUID().slice(0, 8)}@passada.test`;
  await page.getByRole('button', { name: 'Continuar com e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await page.getByLabel('Código de acesso').fill(await app.readSignInCode(email));
}

test('1. New install: the accepted plan has 8 weeks of 3 workouts, some of them hard', async ({
  page,
  app,
}) => {
  await app.open();
  await signInWithEmail(page, app);
  await completeQuiz(page, { level: 'De 5 a 10 km', goal: '10 km' });
  await page.getByRole('button', { name: 'Permitir e continuar' }).click();
  await expect(page.getByText('Criado por IA para você')).toBeVisible();
  await page.getByRole('button', { name: 'Aceitar plano' }).click();
  await page.getByRole('tab', { name: 'Plano' }).click();

  const collapsedWeeks = page.getByRole('button', { name: WEEK_HEADER, expanded: false });
  await expect(collapsedWeeks).toHaveCount(7);
  for (let week = 2; week <= 8; week += 1) {
    await collapsedWeeks.first().click();
    await expect(page.getByRole('button', { name: WORKOUT_ROW })).toHaveCount(3 * week);
  }
  await expect(page.getByRole('button', { name: /^Tiros \d/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fartlek \d/ }).first()).toBeVisible();
});
