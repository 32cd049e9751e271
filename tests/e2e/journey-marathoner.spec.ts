import { expect, test } from '../support/browser';
import { buyTrial } from './paywall-steps';
import { completeQuiz, getOption } from './quiz-steps';
import { getTodayCard, logWeeks, setPlanDay } from './schedule-steps';

const RUN = { rpe: 5, paceMinPerKm: 6.5 };
const WEEKDAYS = ['tuesday', 'thursday', 'friday', 'sunday'];

test('a premium marathoner falls ill offline and still reaches the race', async ({ page, app }) => {
  await app.open({ persona: 'new' });
  await getOption(page, 'Mais de 10 km').click();
  await page.getByLabel('Maior corrida dos últimos 30 dias').fill('22');
  await completeQuiz(page, {
    level: 'Mais de 10 km',
    goal: 'Maratona',
    days: ['Terça', 'Quinta', 'Sexta', 'Domingo'],
    minutes: 100,
  });
  await page.getByRole('button', { name: 'Permitir e continuar' }).click();
  await page.getByRole('button', { name: 'Aceitar plano' }).click();
  await buyTrial(page);
  await page.getByRole('tab', { name: 'Hoje' }).click();

  await test.step('two strained runs lower the intensity offline', async () => {
    await app.setDevSettings({ isOffline: true });
    await logWeeks(page, app, { ...RUN, weeks: [1], weekdays: ['tuesday', 'thursday'], rpe: 9 });
    await expect(page.getByText('A intensidade agora é 0,95')).toBeVisible();
    await logWeeks(page, app, { ...RUN, weeks: [1], weekdays: ['friday', 'sunday'] });
  });

  await test.step('a pause of two weeks survives a restart', async () => {
    await setPlanDay(app, 2, 'tuesday');
    await page.getByRole('tab', { name: 'Plano' }).click();
    await page.getByRole('button', { name: 'Pausar o plano', exact: true }).click();
    await page.getByRole('checkbox', { name: 'domingo, 31 de jan.' }).click();
    await page.getByRole('button', { name: 'Pausar por 13 dias' }).click();
    await page.getByRole('tab', { name: 'Hoje' }).click();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Pausa por doença' })).toBeVisible();
  });

  await test.step('the return is eased', async () => {
    await app.setDevSettings({ isOffline: false });
    await setPlanDay(app, 4, 'tuesday');
    await expect(getTodayCard(page)).toContainText('Aliviado');
  });

  await logWeeks(page, app, { ...RUN, weeks: [4, 5, 6, 7, 8], weekdays: WEEKDAYS });

  await page.getByRole('button', { name: 'Ver meu resultado' }).click();
  await expect(page.getByRole('heading', { name: 'Meta cumprida!' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Treinos feitos: 24 de 32' })).toBeVisible();
});
