import { screen } from '@testing-library/react-native';

import { getRecords } from '@/lib/stores/record-store';
import { renderApp } from '@/tests/support/render-app';
import { createIntensityStep, createSchedule } from '@/tests/support/schedule';

async function renderWorkout(id, scheduleOptions, settings) {
  const { user } = await renderApp({
    url: `/workout/${id}`,
    records: createSchedule(scheduleOptions),
    settings,
  });
  return { user, pressButton: (name) => user.press(screen.getByRole('button', { name })) };
}

test('lists the repeats with their pace range', async () => {
  await renderWorkout('intervals-1');
  expect(screen.getByRole('listitem', { name: /400 m forte/ })).toHaveTextContent(/5:20–6:00/);
});

test('undoing an intensity step restores the pace range', async () => {
  const { pressButton } = await renderWorkout('intervals-1', { adjustment: createIntensityStep() });
  await screen.findByText('5:28–6:09');
  await pressButton('Desfazer: Aliviamos os treinos fortes');
  await pressButton('Desfazer ajuste');
  expect(screen.getByText('5:20–6:00')).toBeOnTheScreen();
});

test('explains the terms to a beginner without a tap', async () => {
  await renderWorkout('intervals-1', { profile: { level: 'under5k' } });
  expect(screen.getByText('Trecho rápido, seguido de uma pausa para respirar.')).toBeOnTheScreen();
});

test('opens the manual log linked to the workout', async () => {
  const { pressButton } = await renderWorkout('easy-1');
  await pressButton(/Registrar manualmente/);
  expect(screen.getByRole('checkbox', { name: /Contar para o treino/ })).toBeChecked();
});

test("next week's workout has its opening date in place of Start", async () => {
  await renderWorkout('easy-2');
  expect(screen.getByText(/a partir de 18 de janeiro/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Iniciar' })).not.toBeOnTheScreen();
});

test('an unknown id shows the not-found state', async () => {
  await renderWorkout('unknown');
  expect(screen.getByText('Treino não encontrado')).toBeOnTheScreen();
});

describe('Skip', () => {
  test('requires a reason', async () => {
    const { pressButton } = await renderWorkout('easy-1');
    await pressButton('Pular');
    await pressButton('Pular treino');
    expect(screen.getByText('Escolha um motivo.')).toBeOnTheScreen();
  });

  test('records a typed reason without stray spaces', async () => {
    const { user, pressButton } = await renderWorkout('easy-1');
    await pressButton('Pular');
    await user.press(screen.getByRole('radio', { name: 'Outro motivo' }));
    await user.paste(screen.getByLabelText('Qual foi o motivo?'), ' Plantão ');
    await pressButton('Pular treino');
    expect(getRecords().workout.get('easy-1')).toMatchObject({
      status: 'skipped',
      skipReason: 'Plantão',
    });
  });

  test('stays open with its reason when the save fails', async () => {
    const { user, pressButton } = await renderWorkout('easy-1', {}, { isStorageFull: true });
    await pressButton('Pular');
    await user.press(screen.getByRole('radio', { name: 'Clima' }));
    await pressButton('Pular treino');
    expect(screen.getByRole('radio', { name: 'Clima', checked: true })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const workouts = { 'easy-1': { status: 'skipped', skipReason: 'Clima' } };
    const { pressButton } = await renderWorkout('easy-1', { workouts });
    await pressButton('Restaurar treino');
    expect(screen.getByRole('button', { name: 'Iniciar' })).toBeOnTheScreen();
  });
});

describe('Move', () => {
  async function selectDay(dayName) {
    const { user, pressButton } = await renderWorkout('intervals-1');
    await pressButton('Mover');
    await user.press(screen.getByRole('radio', { name: dayName }));
    return pressButton;
  }

  test('warns about two demanding days in a row', async () => {
    await selectDay(/sábado/);
    expect(screen.getByText(/dois treinos puxados em dias seguidos/)).toBeOnTheScreen();
  });

  test('goes ahead after the warning', async () => {
    const pressButton = await selectDay(/sábado/);
    await pressButton('Mover mesmo assim');
    expect(screen.getByRole('heading', { name: 'Sábado, 16 de jan.' })).toBeOnTheScreen();
  });

  test('is disabled for an occupied day', async () => {
    await selectDay(/domingo/);
    expect(screen.getByRole('button', { name: 'Mover treino' })).toBeDisabled();
  });
});
