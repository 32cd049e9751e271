import { expect, test } from '../support/browser';
import { completeQuiz } from './quiz-steps';
import { getTodayCard, logTodayWorkout, logWeeks, setPlanDay } from './schedule-steps';

const RUN = { rpe: 4, paceMinPerKm: 11 };
const WEEKDAYS = ['tuesday', 'thursday', 'saturday'];

test('an injured beginner on the free tier goes from the quiz to a first 5K', async ({
  page,
  app,
}) => {
  await app.open({ persona: 'new' });
  await completeQuiz(page, {
    level: 'Ainda não corro',
    goal: '5 km',
    days: ['Terça', 'Quinta', 'Sábado'],
    age: '52',
    injuries: ['Joelho'],
  });
  await page.getByRole('button', { name: 'Permitir e continuar' }).click();
  await page.getByRole('button', { name: 'Aceitar plano' }).click();

  await test.step('knee pain on two runs leads to an easy week', async () => {
    const weekdays = ['tuesday', 'thursday'];
    await logWeeks(page, app, { ...RUN, weeks: [1], weekdays, painArea: 'Joelho' });
    await page.getByRole('button', { name: 'Fazer uma semana leve' }).click();
    await expect(page.getByText('Dor repetida')).toBeHidden();
    await setPlanDay(app, 1, 'saturday');
    await expect(getTodayCard(page)).toContainText('Aliviado');
    await logTodayWorkout(page, RUN);
  });

  await logWeeks(page, app, { ...RUN, weeks: [2, 3], weekdays: WEEKDAYS });

  await test.step('a week without running leads to a reduced return', async () => {
    await setPlanDay(app, 5, 'tuesday');
    await page.getByRole('button', { name: 'Voltar aos poucos' }).click();
    await expect(getTodayCard(page)).toContainText('Aliviado');
  });

  await logWeeks(page, app, { ...RUN, weeks: [5, 6, 7, 8], weekdays: WEEKDAYS });

  await page.getByRole('button', { name: 'Ver meu resultado' }).click();
  await expect(page.getByRole('heading', { name: 'Meta cumprida!' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Treinos feitos: 21 de 24' })).toBeVisible();
});
