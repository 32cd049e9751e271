import { DEV_SETTINGS_KEY } from '@/dev/settings-storage';

import { expect, test } from '../support/browser';
import { readDistanceM, readMovingTimeS, replayUntil, startRun } from './run-steps';

const LOCKED_DURATION_MS = 300_000;
const WALKING_SPEED_MPS = 1.3;

function readDevClockMs(page) {
  return page.evaluate(
    (key) => Date.now() + JSON.parse(localStorage[key]).clockOffsetMs,
    DEV_SETTINGS_KEY,
  );
}

test('4. Locked-screen run: distance, time and the route continue', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/run/live', settings: { runnerMotion: 'walking' } });
  await startRun(page);

  await app.setDevSettings({ isScreenLocked: true });
  const unlockAtMs = (await readDevClockMs(page)) + LOCKED_DURATION_MS;
  await replayUntil(app, async () => (await readDevClockMs(page)) >= unlockAtMs);
  await app.setDevSettings({ isScreenLocked: false });

  await expect.poll(() => readMovingTimeS(page)).toBeGreaterThanOrEqual(300);
  const [distanceM, movingTimeS] = [await readDistanceM(page), await readMovingTimeS(page)];
  expect(Math.abs(distanceM / movingTimeS - WALKING_SPEED_MPS)).toBeLessThan(0.1);
  await expect(page.getByTestId('route-section')).toHaveCount(1);
  await expect.poll(() => readMovingTimeS(page)).toBeGreaterThan(movingTimeS);
  await replayUntil(app, async () => (await readDistanceM(page)) > distanceM);
});
