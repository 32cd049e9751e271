import { expect, test } from '../support/browser';
import { createSchedule } from '../support/schedule';
import { buyTrial } from './paywall-steps';
import { logTwoRuns, openWorkout } from './schedule-steps';

test('7. Premium adaptation: two runs with RPE 9 slow the next intervals workout', async ({
  page,
  app,
}) => {
  await app.open({ records: createSchedule(), now: '2027-01-17T13:00:00Z' });
  await buyTrial(page);

  await logTwoRuns(page, { rpe: 9 });

  await expect(page.getByRole('heading', { name: 'Aliviamos os treinos fortes' })).toBeVisible();
  await openWorkout(page, { name: /Tiros 5 × 400 m Quinta/, collapsedWeek: 2 });
  await expect(page.getByRole('heading', { name: 'Quinta, 21 de jan.' })).toBeVisible();
  await expect(page.getByText('Intensidade 0,95')).toBeVisible();
  // The plan was generated with 5:20–6:00.
  await expect(page.getByText('5:28–6:09')).toBeVisible();
});
