import { expect } from '@playwright/test';

import { addDays, toLocalDateTime } from '@/lib/domain/calendar';
import { formatDuration } from '@/lib/domain/format';

import { DEFAULT_NOW } from '../support/constants';

/** From any tab: opens a workout from the Plan tab. Only the current week starts expanded. */
export async function openWorkout(page, { name, collapsedWeek }) {
  await page.getByRole('tab', { name: 'Plano' }).click();
  if (collapsedWeek) {
    await page.getByRole('button', { name: `Semana ${collapsedWeek}`, expanded: false }).click();
  }
  await page.getByRole('button', { name }).last().click();
}

/** From Workout Detail: logs a run for the workout, and ends on Home. */
async function logRunForWorkout(page, { rpe, painArea, distanceKm = 5, paceMinPerKm = 7 }) {
  await page.getByRole('button', { name: 'Registrar manualmente' }).click();
  await page.getByRole('textbox', { name: 'Distância' }).fill(String(distanceKm));
  await page
    .getByRole('textbox', { name: 'Tempo' })
    .fill(formatDuration(distanceKm * paceMinPerKm * 60));
  await page.getByRole('radio', { name: `Esforço ${rpe} de 10` }).click();
  if (painArea) {
    await page.getByRole('button', { name: 'Sentiu dor?' }).click();
    await page.getByRole('checkbox', { name: painArea }).click();
  }
  await page.getByRole('button', { name: 'Salvar corrida' }).click();
  await expect(page.getByRole('button', { name: 'Conversar com o treinador' })).toBeVisible();
}

/** For the plan of `createSchedule`, on Sunday 2027-01-17: logs Thursday's and Sunday's runs. */
export async function logTwoRuns(page, { rpe }) {
  for (const name of [/Tiros 5 × 400 m Quinta/, /Longão Domingo/]) {
    await openWorkout(page, { name });
    await logRunForWorkout(page, { rpe });
  }
}

const DAY_OFFSETS = { tuesday: 0, thursday: 2, friday: 3, saturday: 4, sunday: 5 };

/** Sets the clock to the afternoon of a day of a plan that started on DEFAULT_NOW, a Tuesday. */
export async function setPlanDay(app, week, weekday) {
  const date = addDays(DEFAULT_NOW.slice(0, 10), (week - 1) * 7 + DAY_OFFSETS[weekday]);
  const nowMs = toLocalDateTime(date, '15:00').getTime();
  await app.setDevSettings({ clockOffsetMs: nowMs - Date.now() });
}

export function getTodayCard(page) {
  return page.getByRole('button', { name: /Treino de hoje|Dia de prova/ });
}

/** From Home: logs a run of the planned distance for today's workout, and ends on Home. */
export async function logTodayWorkout(page, runOptions) {
  const card = getTodayCard(page);
  const label = await card.getByRole('group', { name: /^Distância/ }).getAttribute('aria-label');
  const distanceKm = Number(label.split(' ')[1].replace(',', '.'));
  await card.click();
  await logRunForWorkout(page, { distanceKm, ...runOptions });
}

/** From Home: logs the workouts on `weekdays` in each of `weeks`. */
export async function logWeeks(page, app, { weeks, weekdays, ...runOptions }) {
  for (const week of weeks) {
    for (const weekday of weekdays) {
      await setPlanDay(app, week, weekday);
      await logTodayWorkout(page, runOptions);
    }
  }
}
