import { expect, test } from '../support/browser';
import { createSchedule } from '../support/schedule';
import { setPlanDay } from './schedule-steps';

test('scrolling the week strip updates the title', async ({ page, app }) => {
  await app.open({ records: createSchedule() });

  await page.getByTestId('week-strip').hover();
  await page.mouse.wheel(page.viewportSize().width, 0);

  await expect(page.getByRole('heading', { name: 'Semana 2 de 8' })).toBeVisible();
});

test('the strip shows the new week after the date changes on another tab', async ({
  page,
  app,
}) => {
  await app.open({ records: createSchedule(), url: '/plan' });

  await setPlanDay(app, 3, 'tuesday');
  await page.getByRole('tab', { name: 'Hoje' }).click();

  await expect(page.getByRole('radio', { name: 'Hoje, terça, 26 de jan.' })).toBeInViewport();
});
