import { clickContinue, getOption } from '../e2e/quiz-steps';
import { test } from '../support/browser';

test('quiz', async ({ page, app }) => {
  await app.open({ persona: 'new' });
  await clickContinue(page);
  await app.capture('quiz-1-level-error');
  await getOption(page, 'De 5 a 10 km').click();
  await app.capture('quiz-1-level');
  await page.getByRole('checkbox', { name: '5K' }).click();
  await clickContinue(page);
  await app.capture('quiz-1-race-time-error');
  await page.getByLabel('Seu tempo').fill('27:40');
  await clickContinue(page);

  await getOption(page, '10 km').click();
  await app.capture('quiz-2-goal');
  await page.getByRole('button', { name: /Data da prova/ }).click();
  await page.getByRole('button', { name: 'Confirmar' }).click();
  await app.capture('quiz-2-race-date');
  await clickContinue(page);

  await getOption(page, '3 dias').click();
  await page.getByRole('checkbox', { name: 'Terça' }).click();
  await page.getByRole('checkbox', { name: 'Quinta' }).click();
  await clickContinue(page);
  await app.capture('quiz-3-days-error');
  await page.getByRole('checkbox', { name: 'Domingo' }).click();
  await app.capture('quiz-3-days');
  await clickContinue(page);

  await app.capture('quiz-4-duration');
  await clickContinue(page);

  await page.getByRole('textbox', { name: 'Idade' }).fill('17');
  await page.getByLabel('Peso').fill('7');
  await clickContinue(page);
  await app.capture('quiz-5-body-errors');
  await page.getByLabel('Primeiro nome').fill('Corredora');
  await page.getByRole('textbox', { name: 'Idade' }).fill('32');
  await page.getByLabel('Peso').fill('62,5');
  await page.getByLabel('Altura').fill('1,68');
  await page.getByRole('checkbox', { name: /^Autorizo/ }).click();
  await app.capture('quiz-5-body');
  await clickContinue(page);

  await page.getByRole('checkbox', { name: 'Joelho' }).click();
  await app.capture('quiz-6-injuries');
});

test('account without a profile', async ({ page, app }) => {
  await app.open({ persona: 'new' });
  await page.getByRole('button', { name: 'Sua conta' }).click();
  await app.capture('quiz-account');
});
