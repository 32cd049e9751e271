import { expect, test } from '../support/browser';
import { createRunOn, createSchedule } from '../support/schedule';

async function deleteRunOfDay(page, dayName) {
  await page.getByRole('radio', { name: dayName }).click();
  await page.getByRole('button', { name: 'Ver corrida' }).click();
  await page.getByRole('button', { name: 'Excluir corrida' }).click();
  await page.getByRole('button', { name: 'Excluir', exact: true }).click();
  await page.getByRole('tab', { name: 'Hoje' }).click();
}

test('11. Run deletion: the workout returns to planned or missed according to its date', async ({
  page,
  app,
}) => {
  const run = [
    createRunOn('2027-01-12', { workoutId: 'easy-1', workoutType: 'easy' }),
    createRunOn('2027-01-14', { workoutId: 'intervals-1', workoutType: 'intervals' }),
  ];
  await app.open({ records: createSchedule({ run }), now: '2027-01-14T13:00:00Z' });

  await deleteRunOfDay(page, 'Hoje, quinta, 14 de jan., Tiros, Concluído');
  await deleteRunOfDay(page, 'terça, 12 de jan., Rodagem leve, Concluído');

  await expect(
    page.getByRole('radio', { name: 'quinta, 14 de jan., Tiros, Planejado' }),
  ).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'terça, 12 de jan., Rodagem leve, Perdido' }),
  ).toBeVisible();
});
