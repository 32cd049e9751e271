import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { finishRun, startRun } from '@/lib/stores/tracking-actions';
import { useTrackingStore } from '@/lib/stores/tracking-store';
import { advanceSeconds, openLiveRun, pressButton, startLiveRun } from '@/tests/support/live-run';
import { killTracker } from '@/tests/support/kill-tracker';
import { renderApp } from '@/tests/support/render-app';
import { createProfile, createWorkout } from '@/tests/support/records';
import { setDevSettings } from '@/tests/support/services';
import { createIntervalWorkout } from '@/tests/support/tracking';

const PREMIUM = {
  tier: 'premium',
  product: 'annual',
  expiresAt: '2028-01-01T00:00:00.000Z',
  trialUsed: true,
};

const getStat = (name) => screen.getByRole('group', { name });

describe('location access', () => {
  it('explains the need before the system prompt', async () => {
    const { user } = await openLiveRun({ settings: { locationAccess: 'undetermined' } });
    expect(await screen.findByText('Vamos medir a sua corrida')).toBeOnTheScreen();
    await pressButton(user, 'Permitir localização');
    expect(await screen.findByText('GPS forte', {}, { timeout: 2000 })).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Sem acesso à localização'],
    ['approximate', 'Falta a localização exata'],
    ['servicesOff', 'A localização está desligada'],
  ])('offers the settings and the manual log when access is %s', async (locationAccess, title) => {
    await openLiveRun({ settings: { locationAccess } });
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Abrir ajustes' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Registrar manualmente' })).toBeOnTheScreen();
  });

  it('continues when the runner returns from the settings with access', async () => {
    await openLiveRun({ settings: { locationAccess: 'denied' } });
    await screen.findByText('Sem acesso à localização');
    setDevSettings({ isScreenLocked: true });
    setDevSettings({ isScreenLocked: false, locationAccess: 'granted' });
    expect(await screen.findByRole('button', { name: 'Começar' })).toBeOnTheScreen();
  });

  it('does not start when location was switched off just before the tap', async () => {
    const { user } = await openLiveRun();
    await screen.findByRole('button', { name: 'Começar' });
    setDevSettings({ locationAccess: 'servicesOff' });
    await pressButton(user, 'Começar');
    expect(await screen.findByText('A localização está desligada')).toBeOnTheScreen();
  });
});

it('discards a run that is cancelled during the countdown', async () => {
  const { user } = await openLiveRun();
  await pressButton(user, 'Começar');
  await pressButton(user, 'Cancelar');
  await screen.findByRole('button', { name: 'Começar' });
  expect(useTrackingStore.getState().session).toBeNull();
});

describe('a run in progress', () => {
  it('shows the distance, the pace and the calories', async () => {
    await startLiveRun();
    await advanceSeconds(36);
    expect(getStat('Distância: 0,10 km')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: 'Ritmo atual: 6:00 /km' })).toBeOnTheScreen();
    expect(getStat('Calorias: 7 kcal')).toBeOnTheScreen();
  });

  it('holds the time while paused', async () => {
    const { user } = await startLiveRun();
    await advanceSeconds(10);
    await pressButton(user, 'Pausar');
    await advanceSeconds(20);
    expect(getStat('Tempo: 0:10')).toBeOnTheScreen();
  });

  it('labels the countdown of a continuous run, to tell it from the distance covered', async () => {
    await startLiveRun({ workout: createWorkout() });
    expect(screen.getByText('Corrida leve · faltam')).toBeOnTheScreen();
  });

  it('shows the next step with its target after a skip', async () => {
    const { user } = await startLiveRun({ workout: createIntervalWorkout() });
    await pressButton(user, 'Pular etapa');
    expect(await screen.findByText('Tiro 1 de 6')).toBeOnTheScreen();
    expect(screen.getByText('alvo 5:10–5:30 /km')).toBeOnTheScreen();
    expect(screen.getByText('A seguir: Trote · 90 s')).toBeOnTheScreen();
  });

  it('warns of a weak signal', async () => {
    await startLiveRun();
    setDevSettings({ gpsQuality: 'lost' });
    await advanceSeconds(12);
    expect(screen.getByText('Sinal de GPS fraco')).toBeOnTheScreen();
  });

  it('prompts a retry while the disk is full', async () => {
    const { user } = await startLiveRun();
    setDevSettings({ isStorageFull: true, gpsQuality: 'lost' });
    await pressButton(user, 'Pausar');
    await screen.findByText('Celular sem espaço');
    setDevSettings({ isStorageFull: false });
    await pressButton(user, 'Tentar de novo');
    expect(screen.queryByText('Celular sem espaço')).toBeNull();
  });

  it('renders nothing new while the screen is locked', async () => {
    await startLiveRun();
    setDevSettings({ isScreenLocked: true });
    await advanceSeconds(60);
    expect(getStat('Tempo: 0:00')).toBeOnTheScreen();
  });

  it('ignores a short tap while touches are locked', async () => {
    const { user } = await startLiveRun();
    await pressButton(user, 'Bloquear toques');
    await pressButton(user, 'Segure para desbloquear');
    expect(screen.queryByRole('button', { name: 'Encerrar' })).toBeNull();
  });

  it('unlocks touches after a one-second hold', async () => {
    const { user } = await startLiveRun();
    await pressButton(user, 'Bloquear toques');
    await user.longPress(screen.getByRole('button', { name: 'Segure para desbloquear' }), {
      duration: 1000,
    });
    expect(await screen.findByRole('button', { name: 'Encerrar' })).toBeOnTheScreen();
  });

  it('asks before leaving on Back', async () => {
    await startLiveRun();
    act(() => router.back());
    expect(await screen.findByText('Encerrar a corrida?')).toBeOnTheScreen();
  });

  it('opens Post-Run after a confirmed finish', async () => {
    const { user } = await startLiveRun();
    await pressButton(user, 'Encerrar');
    await pressButton(user, 'Encerrar corrida');
    expect(screen).toHavePathname('/run/review');
  });
});

describe('cadence', () => {
  it('is a locked tile for a free runner', async () => {
    await startLiveRun();
    expect(screen.getByRole('button', { name: 'Cadência: recurso Premium' })).toBeOnTheScreen();
  });

  it('shows a premium runner the cue when it is low', async () => {
    await startLiveRun({ records: { entitlement: PREMIUM }, settings: { cadence: 'low' } });
    await advanceSeconds(17);
    expect(screen.getByText('Cadência baixa: encurte o passo')).toBeOnTheScreen();
  });
});

it('guides a treadmill run by time and speed, with no location access', async () => {
  const { user } = await openLiveRun({
    workout: createIntervalWorkout(),
    settings: { locationAccess: 'denied' },
  });
  await pressButton(user, 'Correr na esteira');
  await pressButton(user, 'Começar');
  await advanceSeconds(13);
  expect(screen.getByRole('timer', { name: 'Faltam: 9:50' })).toBeOnTheScreen();
  expect(getStat('Alvo em km/h: 8,5')).toBeOnTheScreen();
});

describe('after a kill', () => {
  function relaunchAfter(beforeKill) {
    return renderApp({
      records: { profile: createProfile() },
      settings: { locationAccess: 'granted', gpsQuality: 'perfect' },
      prepare: async ({ location }) => {
        await startRun({ workout: null, isTreadmill: false });
        await jest.advanceTimersByTimeAsync(39_000);
        await beforeKill?.();
        killTracker();
        await location.stopUpdates();
        jest.setSystemTime(Date.now() + 300_000);
      },
    });
  }

  it('resumes the run with the gap as a pause', async () => {
    const { user } = await relaunchAfter();
    await pressButton(user, 'Retomar corrida');
    await advanceSeconds(10);
    expect(getStat(/^Tempo: 0:4[56]$/)).toBeOnTheScreen();
  });

  it('finishes the run', async () => {
    const { user } = await relaunchAfter();
    await pressButton(user, 'Encerrar corrida');
    expect(await screen.findByRole('button', { name: 'Salvar corrida' })).toBeOnTheScreen();
  });

  it('reopens Post-Run for a run that was finished but not saved', async () => {
    await relaunchAfter(finishRun);
    expect(await screen.findByRole('button', { name: 'Salvar corrida' })).toBeOnTheScreen();
  });
});
