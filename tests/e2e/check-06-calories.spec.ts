import { expect, test } from '../support/browser';
import { createProfile } from '../support/records';
import { finishRun, startRun } from './run-steps';

// A treadmill run, because its distance can be exactly 5.00 km. The formula gives
// round(70 × 5 × 1.036) = 363 kcal.
test('6. Calories: 70 kg over 5.00 km shows 363 kcal', async ({ page, app }) => {
  await app.open({
    records: { profile: createProfile({ weightKg: 70 }) },
    settings: { locationAccess: 'granted' },
    now: '2027-01-12T10:00:00Z',
    url: '/run/live',
  });
  await page.getByRole('radio', { name: /Esteira/ }).click();
  await startRun(page);
  await app.setDevSettings({ clockOffsetMs: Date.parse('2027-01-12T10:35:00Z') - Date.now() });
  await page.getByRole('timer', { name: /^Tempo: 3\d:/ }).waitFor();
  await finishRun(page);

  await page.getByRole('textbox', { name: 'Distância' }).fill('5,00');

  await expect(page.getByRole('group', { name: 'Calorias: 363 kcal' })).toBeVisible();
});
