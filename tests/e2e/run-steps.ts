import { expect } from '../support/browser';

const FAST_REPLAY_SPEED = 60;
const REPLAY_TIMEOUT_MS = 90_000;

/** The figure that Live Run shows under `label`, such as `0,52` or `5:03`. */
async function readStat(page, label) {
  const stat = page.getByRole('group', { name: new RegExp(`^${label}: `) });
  return (await stat.getAttribute('aria-label')).split(' ')[1];
}

export async function readDistanceM(page) {
  return Number((await readStat(page, 'Distância')).replace(',', '.')) * 1000;
}

export async function readMovingTimeS(page) {
  const parts = (await readStat(page, 'Tempo')).split(':');
  return parts.reduce((totalS, part) => totalS * 60 + Number(part), 0);
}

/** From the Live Run screen, with location granted or not yet asked for, to the running clock. */
export async function startRun(page) {
  const allowButton = page.getByRole('button', { name: 'Permitir localização' });
  const startButton = page.getByRole('button', { name: 'Começar', exact: true });
  await allowButton.or(startButton).waitFor();
  if (await allowButton.isVisible()) await allowButton.click();
  await startButton.click();
  await page.getByRole('button', { name: 'Pausar' }).waitFor();
}

/** Replays the GPS faster than real time until `isReached` resolves to true. */
export async function replayUntil(app, isReached, gpsReplaySpeed = FAST_REPLAY_SPEED) {
  await app.setDevSettings({ gpsReplaySpeed });
  await expect.poll(isReached, { timeout: REPLAY_TIMEOUT_MS, intervals: [100] }).toBe(true);
  await app.setDevSettings({ gpsReplaySpeed: 1 });
}

/** Stops at or shortly after `distanceM`. */
export async function runUntil(page, app, distanceM) {
  await replayUntil(app, async () => (await readDistanceM(page)) >= distanceM);
}

export async function finishRun(page) {
  await page.getByRole('button', { name: 'Encerrar', exact: true }).click();
  await page.getByRole('button', { name: 'Encerrar corrida' }).click();
  await page.waitForURL('**/run/review');
}
