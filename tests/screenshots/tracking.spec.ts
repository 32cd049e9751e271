import { finishRun, replayUntil, runUntil, startRun } from '../e2e/run-steps';
import { test } from '../support/browser';
import { createSegment, createWorkout } from '../support/records';
import { createIntervalWorkout, createRunWalkWorkout } from '../support/tracking';

const WORKOUT_URL = '/run/live?workoutId=workout-1';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function replayUntilText(page, app, text, gpsReplaySpeed) {
  return replayUntil(app, () => page.getByText(text).isVisible(), gpsReplaySpeed);
}

test('location explainers', async ({ page, app }) => {
  await app.open({ persona: 'free' });
  for (const locationAccess of ['undetermined', 'denied', 'approximate', 'servicesOff']) {
    await app.setDevSettings({ locationAccess });
    await app.navigate('/run/live');
    await page.getByRole('button', { name: 'Correr na esteira' }).waitFor();
    await app.capture(`live-access-${locationAccess}`);
    await pressButton(page, 'Voltar');
  }
});

test('a premium interval workout', async ({ page, app }) => {
  const records = { workout: createIntervalWorkout() };
  await app.open({
    persona: 'premium',
    records,
    url: WORKOUT_URL,
    settings: { locationAccess: 'granted' },
  });
  await page.getByText('GPS forte').waitFor();
  await app.capture('live-preparation');
  await startRun(page);
  await replayUntilText(page, app, 'Tiro 2 de 6');
  await replayUntilText(page, app, 'No ritmo', 5);
  await app.capture('live-interval');
  await app.setDevSettings({ runnerMotion: 'slow', cadence: 'low' });
  await replayUntilText(page, app, 'Cadência baixa', 5);
  await app.capture('live-low-cadence');
  await replayUntilText(page, app, 'Acelere', 5);
  await app.capture('live-off-pace');
  await pressButton(page, 'Pular etapa');
  await app.capture('live-recovery');
  await pressButton(page, 'Encerrar');
  await app.capture('live-finish-sheet');
});

test('a free run and its faults', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/run/live', settings: { locationAccess: 'granted' } });
  await app.capture('live-free-preparation');
  await startRun(page);
  await app.capture('live-free-start');
  await runUntil(page, app, 1300);
  await app.capture('live-free');
  await pressButton(page, 'Pausar');
  await app.capture('live-paused');
  await pressButton(page, 'Retomar');
  await app.setDevSettings({ runnerMotion: 'standing' });
  await replayUntilText(page, app, 'Pausa automática', 10);
  await app.capture('live-auto-paused');
  await app.setDevSettings({ runnerMotion: 'workout' });
  await runUntil(page, app, 1500);
  await app.setDevSettings({ gpsQuality: 'lost' });
  await replayUntilText(page, app, 'Sinal de GPS fraco');
  await app.capture('live-weak-signal');
  await app.setDevSettings({ gpsQuality: 'typical', isStorageFull: true });
  await page.getByText('Celular sem espaço').waitFor();
  await app.capture('live-storage-full');
  await app.setDevSettings({ isStorageFull: false });
  await page.getByText('Celular sem espaço').waitFor({ state: 'hidden' });
  await pressButton(page, 'Bloquear toques');
  await app.capture('live-locked');
  await page.reload();
  await page.getByText('Sua corrida está salva').waitFor();
  await app.capture('live-interrupted');
  await pressButton(page, 'Retomar corrida');
  await finishRun(page);
});

test('a run/walk workout', async ({ page, app }) => {
  const records = { workout: createRunWalkWorkout() };
  await app.open({
    persona: 'free',
    records,
    url: WORKOUT_URL,
    settings: { locationAccess: 'granted' },
  });
  await pressButton(page, 'Começar');
  await page.getByText('Prepare-se').waitFor();
  await page.screenshot({ path: 'screenshots/live-countdown-390x844.png' });
  await replayUntilText(page, app, 'Corrida leve 2 de 3', 10);
  await app.capture('live-run-walk');
  await replayUntilText(page, app, 'Treino concluído');
  await app.capture('live-workout-complete');
});

test('a treadmill workout', async ({ page, app }) => {
  await app.open({
    persona: 'premium',
    records: { workout: createIntervalWorkout() },
    url: WORKOUT_URL,
  });
  await pressButton(page, 'Correr na esteira');
  await app.capture('live-treadmill-preparation');
  await startRun(page);
  await app.capture('live-treadmill');
});

test('a step of more than an hour', async ({ page, app }) => {
  const segments = [createSegment({ distanceM: null, durationS: 5400 })];
  await app.open({
    persona: 'free',
    records: { workout: createWorkout({ type: 'long', segments }) },
    url: WORKOUT_URL,
  });
  await startRun(page);
  await replayUntilText(page, app, /No ritmo|Acelere|Segure/, 10);
  await app.capture('live-long-step');
});

test('a free treadmill run', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/run/live' });
  await pressButton(page, 'Correr na esteira');
  await startRun(page);
  await app.capture('live-treadmill-free');
});
