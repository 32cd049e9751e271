import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { createRunOn, createSchedule } from '@/tests/support/schedule';

const EASY_RUN = createRunOn('2027-01-12', { workoutId: 'easy-1' });
const RACE = createRunOn('2027-03-07', {
  workoutId: 'long-8',
  distanceM: 10_000,
  movingTimeS: 3500,
});

function renderCompletion(run, now = '2027-03-08T10:00:00Z') {
  return renderApp({ url: '/plan-completion', records: createSchedule({ run }), now });
}

test('shows the race time', async () => {
  await renderCompletion([EASY_RUN, RACE]);
  expect(screen.getByText('58:20')).toBeOnTheScreen();
});

test('shows the totals', async () => {
  await renderCompletion([EASY_RUN, RACE]);
  expect(screen.getByLabelText('Distância: 15,0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Treinos feitos: 2 de 24')).toBeOnTheScreen();
});

test('leads to the next distance after the race', async () => {
  const { user } = await renderCompletion([RACE]);
  await user.press(screen.getByRole('button', { name: 'Próxima meta: Meia maratona' }));
  expect(screen).toHavePathnameWithParams('/quiz?goal=half');
});

test('offers the same goal when the race was not run', async () => {
  await renderCompletion([EASY_RUN]);
  expect(screen.getByRole('button', { name: 'Novo plano: 10 km' })).toBeOnTheScreen();
});

test('shows no result while the plan is under way', async () => {
  await renderCompletion([EASY_RUN], '2027-01-13T10:00:00Z');
  expect(screen.getByText('Ainda há caminho pela frente')).toBeOnTheScreen();
});
