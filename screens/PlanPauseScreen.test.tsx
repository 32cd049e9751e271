import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { createSchedule } from '@/tests/support/schedule';

test('a sixth day announces the reduced return', async () => {
  const { user } = await renderApp({ url: '/plan-pause', records: createSchedule() });
  await user.press(screen.getByRole('checkbox', { name: 'domingo, 17 de jan.' }));
  expect(screen.getByText(/Primeiro com metade do volume/)).toBeOnTheScreen();
});

test('the start can be moved to a past day', async () => {
  const { user } = await renderApp({ url: '/plan-pause', records: createSchedule() });
  await user.press(screen.getByRole('radio', { name: /Primeiro dia/ }));
  await user.press(screen.getByRole('checkbox', { name: 'segunda, 11 de jan.' }));
  expect(screen.getByRole('button', { name: 'Pausar por 4 dias' })).toBeOnTheScreen();
});

test('the end cannot be set before the start', async () => {
  await renderApp({ url: '/plan-pause', records: createSchedule() });
  expect(screen.getByRole('checkbox', { name: 'segunda, 11 de jan.' })).toBeDisabled();
});

test('a confirmed pause is shown on Home', async () => {
  const { user } = await renderApp({ url: '/plan-pause?reason=travel', records: createSchedule() });
  await user.press(screen.getByRole('button', { name: 'Pausar por 3 dias' }));
  expect(await screen.findByRole('heading', { name: 'Pausa por viagem' })).toBeOnTheScreen();
});

test('a plan cannot be paused on race day', async () => {
  await renderApp({ url: '/plan-pause', records: createSchedule(), now: '2027-03-07T10:00:00Z' });
  expect(screen.getByText('Não há o que pausar')).toBeOnTheScreen();
});
