import { act, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { useDevSettings } from '@/dev/settings';
import { closeRecords } from '@/lib/stores/record-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { defineTrackingTask } from '@/lib/stores/tracking-task';

import { loadTestAccount, setUpServices } from './services';

/**
 * Launches the app at `url`, on its real routes and stores, with every service faked. `prepare`
 * runs before the launch, with the account open.
 */
export async function renderApp({ url = '/', isSignedIn = true, prepare, ...options } = {}) {
  const services = isSignedIn ? await loadTestAccount(options) : setUpServices(options);
  defineTrackingTask();
  await prepare?.(services);
  if (isSignedIn) {
    await closeRecords();
    if (options.settings?.isStorageFull) useDevSettings.setState({ isStorageFull: true });
  }
  const view = renderRouter('./app', { initialUrl: url });
  await waitFor(() => expect(useSessionStore.getState().status).not.toBe('loading'));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { ...view, services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
