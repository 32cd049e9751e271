import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { markBatteryGuideSeen } from '@/lib/stores/tracking-actions';

import { createProfile } from './records';
import { renderApp } from './render-app';

const COUNTDOWN_S = 3;

export function advanceSeconds(durationS) {
  return act(() => jest.advanceTimersByTimeAsync(durationS * 1000));
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceSeconds(0);
}

/** Opens Live Run from Home, with location granted and a noiseless GPS. */
export async function openLiveRun({ workout, records, settings, hasSeenBatteryGuide = true } = {}) {
  const app = await renderApp({
    records: { profile: createProfile(), workout: workout ?? [], ...records },
    settings: { locationAccess: 'granted', gpsQuality: 'perfect', ...settings },
    prepare: hasSeenBatteryGuide ? markBatteryGuideSeen : undefined,
  });
  act(() => router.navigate({ pathname: '/run/live', params: { workoutId: workout?.id } }));
  return app;
}

/** Resolves at second 0 of the run. */
export async function startLiveRun(options) {
  const app = await openLiveRun(options);
  await pressButton(app.user, 'Começar');
  await advanceSeconds(COUNTDOWN_S);
  return app;
}
