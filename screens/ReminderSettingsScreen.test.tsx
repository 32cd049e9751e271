import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createCoachRecords } from '@/tests/support/coach-records';
import { renderApp } from '@/tests/support/render-app';

const PROMPT_TITLE = 'Quer um lembrete nos dias de treino?';

function openApp(url, notificationAccess) {
  return renderApp({ url, records: createCoachRecords(), settings: { notificationAccess } });
}

describe('the settings screen', () => {
  it('reschedules the reminders at a new time', async () => {
    const { user } = await openApp('/settings/reminders', 'granted');
    await user.press(screen.getByRole('button', { name: /Horário/ }));
    fireEvent.changeText(screen.getByLabelText('HH:MM'), '18:30');
    await user.press(screen.getByRole('button', { name: 'Confirmar' }));
    expect(await screen.findByText('Quinta, 14 de jan., às 18:30')).toBeOnTheScreen();
  });

  it('cancels the reminders when they are switched off', async () => {
    const { services } = await openApp('/settings/reminders', 'granted');
    await screen.findByText('Próximos lembretes');
    fireEvent(screen.getByLabelText('Lembretes de treino'), 'valueChange', false);
    await waitFor(() => expect(services.notifications.getScheduled()).toEqual([]));
  });

  it('asks for a missing permission', async () => {
    const { user } = await openApp('/settings/reminders', 'undetermined');
    await user.press(await screen.findByRole('button', { name: 'Permitir notificações' }));
    expect(await screen.findByText('Próximos lembretes')).toBeOnTheScreen();
  });

  it('leads to the system settings when the permission is denied', async () => {
    const { user } = await openApp('/settings/reminders', 'denied');
    await user.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('the Home prompt', () => {
  it('schedules the reminders when it is accepted', async () => {
    const { user, services } = await openApp('/', 'undetermined');
    await user.press(await screen.findByRole('button', { name: 'Ativar' }));
    await waitFor(() => expect(services.notifications.getScheduled()).toHaveLength(4));
  });

  it('disappears when it is dismissed', async () => {
    const { user } = await openApp('/', 'undetermined');
    await screen.findByText(PROMPT_TITLE);
    await user.press(screen.getByRole('button', { name: 'Agora não' }));
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

it('opens the workout of the reminder that launched the app', async () => {
  await renderApp({
    records: createCoachRecords(),
    prepare: ({ notifications }) =>
      jest.spyOn(notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
        listener('/workout/easy');
        return () => undefined;
      }),
  });
  expect(screen).toHavePathname('/workout/easy');
});

it('opens the workout of a tapped reminder', async () => {
  const { notifications } = (await openApp('/', 'granted')).services;
  await act(async () => notifications.tapNotification(notifications.getScheduled()[0]));
  expect(screen).toHavePathname('/workout/easy');
});
