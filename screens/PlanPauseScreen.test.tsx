import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { createSchedule } from '@/tests/support/schedule';

test('a sixth day announces the reduced return', async () => {
  const { user } = await renderApp({ url: '/plan-pause', records: createSchedule() });
  for (let dayCount = 3; dayCount < 6; dayCount += 1) {
    await user.press(screen.getByRole('button', { name: 'Um dia a mais' }));
  }
  expect(screen.getByText(/Primeiro com metade do volume/)).toBeOnTheScreen();
});

test('a confirmed pause is shown on Home', async () => {
  const { user } = await renderApp({ url: '/plan-pause?reason=travel', records: createSchedule() });
  await user.press(screen.getByRole('button', { name: 'Pausar plano' }));
  expect(await screen.findByRole('heading', { name: 'Pausa por viagem' })).toBeOnTheScreen();
});

test('a plan cannot be paused on race day', async () => {
  await renderApp({ url: '/plan-pause', records: createSchedule(), now: '2027-03-07T10:00:00Z' });
  expect(screen.getByText('Não há o que pausar')).toBeOnTheScreen();
});
