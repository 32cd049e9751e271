import { act, screen } from '@testing-library/react-native';

import { useDevSettings } from '@/dev/settings';
import { recoverRun, shouldShowBatteryGuide } from '@/lib/stores/tracking-actions';
import { openLiveRun, pressButton, startLiveRun } from '@/tests/support/live-run';
import { killTracker } from '@/tests/support/kill-tracker';

it('shows the battery guide before the first run only', async () => {
  const { user } = await openLiveRun({ hasSeenBatteryGuide: false });
  await pressButton(user, 'Começar');
  await pressButton(user, 'Entendi, começar');
  await screen.findByText('Prepare-se');
  expect(await shouldShowBatteryGuide()).toBe(false);
});

it('shows the battery guide again after the system killed a run', async () => {
  await startLiveRun();
  await act(() => {
    killTracker();
    return recoverRun();
  });
  expect(await shouldShowBatteryGuide()).toBe(true);
});

it("asks to show the service's notification", async () => {
  await startLiveRun();
  expect(useDevSettings.getState().notificationAccess).toBe('granted');
});

it('starts when notifications are denied', async () => {
  await startLiveRun({ settings: { notificationAccess: 'denied' } });
  expect(screen.getByRole('button', { name: 'Pausar' })).toBeOnTheScreen();
});
