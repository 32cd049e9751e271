import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getRecords } from '@/lib/stores/record-store';
import { createEntitlement } from '@/tests/support/premium';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { createRatedRunPair, createRunOn, createSchedule } from '@/tests/support/schedule';

const PAGE_WIDTH = Dimensions.get('window').width;

function scrollWeekStrip(pageCount) {
  fireEvent.scroll(screen.getByTestId('week-strip'), {
    nativeEvent: {
      contentOffset: { x: pageCount * PAGE_WIDTH, y: 0 },
      contentSize: { width: 8 * PAGE_WIDTH, height: 86 },
      layoutMeasurement: { width: PAGE_WIDTH, height: 86 },
    },
  });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('the week', () => {
  test("starts on the plan's start weekday", async () => {
    const records = createSchedule();
    await renderApp({
      records: { ...records, plan: { ...records.plan, startDate: '2027-01-09' } },
    });
    const days = within(screen.getByTestId('week-strip')).getAllByRole('radio');
    expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
      'sábado, 9 de jan., Descanso',
      'domingo, 10 de jan., Descanso',
      'segunda, 11 de jan., Descanso',
      'Hoje, terça, 12 de jan., Rodagem leve, Planejado',
      'quarta, 13 de jan., Descanso',
      'quinta, 14 de jan., Tiros, Planejado',
      'sexta, 15 de jan., Descanso',
    ]);
  });

  test('shows the workout of the tapped day', async () => {
    const { user } = await renderApp({ records: createSchedule() });
    await user.press(screen.getByRole('radio', { name: /quinta, 14/ }));
    expect(screen.getByText('5 × 400 m')).toBeOnTheScreen();
  });

  test('follows a swipe', async () => {
    await renderApp({ records: createSchedule() });
    scrollWeekStrip(1);
    expect(screen.getByRole('heading', { name: 'Semana 2 de 8' })).toBeOnTheScreen();
  });

  test('returns when a drag passes half a page and comes back', async () => {
    await renderApp({ records: createSchedule() });
    scrollWeekStrip(0.6);
    scrollWeekStrip(0);
    expect(screen.getByRole('heading', { name: 'Semana 1 de 8' })).toBeOnTheScreen();
  });

  test('moves to the next one', async () => {
    const { user } = await renderApp({ records: createSchedule() });
    await user.press(getButton('Próxima semana'));
    expect(screen.getByRole('heading', { name: 'Semana 2 de 8' })).toBeOnTheScreen();
  });

  test('follows the date across midnight', async () => {
    await renderApp({ records: createSchedule(), now: '2027-01-18T02:59:50Z' });
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(screen.getByRole('heading', { name: 'Semana 2 de 8' })).toBeOnTheScreen();
  });
});

test("Start opens Live Run for today's workout", async () => {
  const { user } = await renderApp({ records: createSchedule() });
  await user.press(getButton('Iniciar treino'));
  expect(screen).toHavePathnameWithParams('/run/live?workoutId=easy-1');
});

test.each([
  ['before the start', '2027-01-08', 'Seu plano começa em 3 dias'],
  ['on a rest day', '2027-01-11', 'Dia de descanso'],
  ['after a missed workout', '2027-01-13', 'O treino de terça ficou para trás'],
  ['on race day', '2027-03-07', 'Hoje é o dia da prova'],
  ['after the end date', '2027-03-08', 'Você chegou ao fim do plano'],
])('Home %s', async (_, date, expectedText) => {
  await renderApp({ records: createSchedule(), now: `${date}T10:00:00Z` });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['2027-01-17', 1],
  ['2027-01-18', 0],
])('on %s Home shows the injury warning %i times', async (date, expectedCount) => {
  const records = createSchedule({ profile: { injuries: ['knee'] } });
  await renderApp({ records, now: `${date}T10:00:00Z` });
  expect(screen.queryAllByText('Cuidado: joelho')).toHaveLength(expectedCount);
});

test('a done workout opens its run', async () => {
  const run = createRunOn('2027-01-12', { workoutId: 'easy-1' });
  const { user } = await renderApp({ records: createSchedule({ run }) });
  await user.press(getButton('Ver corrida'));
  expect(screen).toHavePathname('/run/run-2027-01-12');
});

test('a runner with no plan is sent to generate one', async () => {
  const { user } = await renderApp({ records: { profile: createProfile() } });
  await user.press(getButton('Criar meu plano'));
  expect(screen).toHavePathname('/plan-creation/generating');
});

test('an edited profile offers a new plan', async () => {
  const profile = createProfile({ sessionMinutes: 30, updatedAt: '2027-01-12T09:00:00.000Z' });
  const { user } = await renderApp({ records: { ...createSchedule(), profile } });
  await user.press(getButton('Criar plano novo'));
  expect(screen).toHavePathname('/plan-creation/generating');
});

describe('the fatigue card', () => {
  const records = createSchedule({ run: createRatedRunPair({ rpe: 9 }) });

  test('swaps the next hard workout for an easy run', async () => {
    const { user } = await renderApp({ records });
    await user.press(getButton('Trocar por treino leve'));
    expect(getRecords().workout.get('intervals-1').type).toBe('easy');
  });

  test('can be dismissed', async () => {
    const { user } = await renderApp({ records });
    await user.press(getButton('Dispensar aviso'));
    expect(screen.queryByText('Que tal pegar mais leve?')).not.toBeOnTheScreen();
  });

  test('opens the paywall', async () => {
    const { user } = await renderApp({ records });
    await user.press(getButton('Automático no Premium'));
    expect(screen).toHavePathname('/paywall');
  });
});

test('the Premium step can be undone from its card', async () => {
  const run = createRatedRunPair({ rpe: 9 });
  const { user } = await renderApp({
    records: createSchedule({ run, entitlement: createEntitlement() }),
  });
  await user.press(await screen.findByRole('button', { name: 'Desfazer' }));
  expect(getRecords().workout.get('intervals-1').intensityFactor).toBe(1);
});

test('the pain card makes the next 7 days easy', async () => {
  const run = createRatedRunPair({ painAreas: ['knee'] });
  const { user } = await renderApp({ records: createSchedule({ run }) });
  await user.press(getButton('Fazer uma semana leve'));
  expect(getRecords().workout.get('long-1').targetDistanceM).toBe(4900);
});

test('repeated chest pain offers no training', async () => {
  await renderApp({
    records: createSchedule({ run: createRatedRunPair({ painAreas: ['chest'] }) }),
  });
  expect(screen.getByText(/procure um médico já/)).toBeOnTheScreen();
  expect(screen.queryByText('Fazer uma semana leve')).not.toBeOnTheScreen();
});

test('a long absence offers a return at half the volume', async () => {
  const { user } = await renderApp({ records: createSchedule(), now: '2027-01-19T10:00:00Z' });
  await user.press(getButton('Voltar aos poucos'));
  expect(screen.getByLabelText('Distância: 2,5 km')).toBeOnTheScreen();
});
