import { expect } from '@playwright/test';

/** From any tab: opens a workout from the Plan tab. Only the current week starts expanded. */
export async function openWorkout(page, { name, collapsedWeek }) {
  await page.getByRole('tab', { name: 'Plano' }).click();
  if (collapsedWeek) {
    await page.getByRole('button', { name: `Semana ${collapsedWeek}`, expanded: false }).click();
  }
  await page.getByRole('button', { name }).last().click();
}

/** From Workout Detail: logs a 5 km run for the workout, and ends on Home. */
export async function logRunForWorkout(page, { rpe }) {
  await page.getByRole('button', { name: 'Registrar manualmente' }).click();
  await page.getByRole('textbox', { name: 'Distância' }).fill('5');
  await page.getByRole('textbox', { name: 'Tempo' }).fill('35:00');
  await page.getByRole('radio', { name: `Esforço ${rpe} de 10` }).click();
  await page.getByRole('button', { name: 'Salvar corrida' }).click();
  await expect(page.getByRole('button', { name: 'Conversar com o coach' })).toBeVisible();
}

/** For the plan of `createSchedule`, on Sunday 2027-01-17: logs Thursday's and Sunday's runs. */
export async function logTwoRuns(page, { rpe }) {
  for (const name of [/Tiros 5 × 400 m Quinta/, /Longão Domingo/]) {
    await openWorkout(page, { name });
    await logRunForWorkout(page, { rpe });
  }
}
