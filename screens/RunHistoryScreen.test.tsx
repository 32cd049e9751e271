import { screen } from '@testing-library/react-native';

import { addDays } from '@/lib/domain/calendar';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { createRunOn } from '@/tests/support/schedule';

function renderHistory(runs) {
  return renderApp({ url: '/runs', records: { profile: createProfile(), run: runs } });
}

test('offers a first run when there is none', async () => {
  await renderHistory([]);
  expect(screen.getByRole('button', { name: 'Iniciar corrida livre' })).toBeOnTheScreen();
});

test('totals the current month', async () => {
  await renderHistory(['2027-01-12', '2027-01-03', '2026-12-30'].map((date) => createRunOn(date)));
  expect(screen.getByLabelText('Em janeiro: 10,0 km')).toBeOnTheScreen();
});

test('names the weeks, newest first', async () => {
  await renderHistory(['2026-12-15', '2027-01-12', '2027-01-03'].map((date) => createRunOn(date)));
  const headings = screen.getAllByRole('heading', { name: /semana| a / });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Esta semana',
    '28 de dez. a 3 de jan.',
    '14 a 20 de dezembro de 2026',
  ]);
});

test('marks only the run that holds a record', async () => {
  await renderHistory([createRunOn('2027-01-11', { distanceM: 8000 }), createRunOn('2027-01-12')]);
  expect(screen.getByRole('button', { name: /^Recorde$/ })).toHaveTextContent(/8,00/);
});

test('opens the run that holds a record', async () => {
  const { user } = await renderHistory([createRunOn('2027-01-11')]);
  await user.press(screen.getByRole('button', { name: 'Recordes pessoais' }));
  await user.press(screen.getByRole('button', { name: /Mais longa/ }));
  expect(screen).toHavePathname('/run/run-2027-01-11');
});

test('renders only the first rows of a long history', async () => {
  await renderHistory(
    Array.from({ length: 500 }, (_, index) => createRunOn(addDays('2027-01-12', -index))),
  );
  expect(screen.getAllByText('Corrida livre').length).toBeLessThan(50);
});
