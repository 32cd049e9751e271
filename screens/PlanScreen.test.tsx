import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { createRunOn, createSchedule } from '@/tests/support/schedule';

test('only the current week starts expanded', async () => {
  await renderApp({ url: '/plan', records: createSchedule(), now: '2027-01-19T10:00:00Z' });
  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Semana 2 · atual/);
});

test('a week shows the status of its workouts', async () => {
  const run = createRunOn('2027-01-14', { workoutId: 'intervals-1' });
  await renderApp({ url: '/plan', records: createSchedule({ run }), now: '2027-01-15T10:00:00Z' });
  expect(screen.getByRole('button', { name: /Rodagem leve/ })).toHaveTextContent(/Perdido/);
  expect(screen.getByRole('button', { name: /5 × 400 m/ })).toHaveTextContent(/Concluído/);
});

test('a workout of another week opens its detail', async () => {
  const { user } = await renderApp({ url: '/plan', records: createSchedule() });
  await user.press(screen.getByRole('button', { name: /Semana 8/ }));
  await user.press(screen.getByRole('button', { name: /Prova de 10 km/ }));
  expect(screen).toHavePathname('/workout/long-8');
});

test('automatic adaptation opens the paywall for a free runner', async () => {
  const { user } = await renderApp({ url: '/plan', records: createSchedule() });
  await user.press(screen.getByRole('button', { name: /Ajuste automático/ }));
  expect(screen).toHavePathname('/paywall');
});
