import { expect, test } from '../support/browser';
import { createSchedule } from '../support/schedule';
import { buyTrial } from './paywall-steps';
import { logTwoRuns, openWorkout } from './schedule-steps';

test('8. Free adaptation: two runs with RPE 9 show a suggestion and change no target', async ({
  page,
  app,
}) => {
  await app.open({ records: createSchedule(), now: '2027-01-17T13:00:00Z' });
  await buyTrial(page);
  await app.setDevSettings({ billingOutcome: 'expired' });
  await expect(page.getByRole('button', { name: 'Conhecer o Premium' })).toBeVisible();

  await logTwoRuns(page, { rpe: 9 });

  await expect(page.getByRole('heading', { name: 'Que tal pegar mais leve?' })).toBeVisible();
  await openWorkout(page, { name: /Tiros 5 × 400 m Quinta/, collapsedWeek: 2 });
  await expect(page.getByRole('heading', { name: 'Quinta, 21 de jan.' })).toBeVisible();
  await expect(page.getByText('5:20–6:00')).toBeVisible();
  await expect(page.getByText('Intensidade')).toHaveCount(0);
});
