import { expect, test } from '../support/browser';
import { clickContinue, getOption } from './quiz-steps';

test('2. Goal cap: someone who has never run can choose only the 5K', async ({ page, app }) => {
  await app.open({ persona: 'new' });

  await getOption(page, 'Ainda não corro').click();
  await clickContinue(page);

  await expect(getOption(page, '5 km')).toBeEnabled();
  await expect(getOption(page, '10 km')).toBeDisabled();
  await expect(getOption(page, 'Meia maratona')).toBeDisabled();
  await expect(getOption(page, 'Maratona')).toBeDisabled();
});
