import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getWorkoutProgress } from '@/lib/domain/plan/workout-status';
import { getRecords } from '@/lib/stores/record-store';
import { renderApp } from '@/tests/support/render-app';
import { createSchedule } from '@/tests/support/schedule';
import { setDevSettings } from '@/tests/support/services';

let user;

async function openManualLog({ query = '', ...options } = {}) {
  ({ user } = await renderApp({
    url: '/runs',
    records: createSchedule(),
    settings: { locationAccess: 'denied' },
    ...options,
  }));
  await act(async () => router.navigate(`/run/manual${query}`));
}

async function press(name, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

async function fillTotals(distanceText = '4,3', durationText = '25:48') {
  await user.paste(screen.getByLabelText('Distância'), distanceText);
  await user.paste(screen.getByLabelText('Tempo'), durationText);
}

async function pickValue(rowName, format, text) {
  await press(rowName);
  await user.paste(screen.getByLabelText(format), text);
  await press('Confirmar');
}

async function saveRun() {
  await press('Salvar corrida');
  return [...getRecords().run.values()][0];
}

test('4,3 in 25:48 is 4,300 m at 6:00 per km', async () => {
  await openManualLog();
  await fillTotals('4,3', '25:48');
  expect(await saveRun()).toMatchObject({
    distanceM: 4300,
    avgPaceSecPerKm: 360,
    source: 'manual',
  });
});

test('returns to the history after saving', async () => {
  await openManualLog();
  await fillTotals();
  await saveRun();
  expect(screen).toHavePathname('/runs');
});

test("a run at 21:30 on Sunday completes Sunday's workout although it is Monday in UTC", async () => {
  await openManualLog({ now: '2027-01-18T01:30:00Z' });
  await fillTotals();
  const run = await saveRun();
  const [progress] = getWorkoutProgress([getRecords().workout.get('long-1')], [run], '2027-01-18');
  expect([run.startedAt, progress.status]).toEqual(['2027-01-18T00:30:00.000Z', 'done']);
});

test('links the run to the workout of the chosen date', async () => {
  await openManualLog({ now: '2027-01-15T15:00:00Z' });
  await fillTotals();
  await pickValue(/Data/, 'AAAA-MM-DD', '2027-01-14');
  expect((await saveRun()).workoutId).toBe('intervals-1');
});

test('links the run to the given workout', async () => {
  await openManualLog({ query: '?workoutId=long-1' });
  await fillTotals();
  expect((await saveRun()).workoutId).toBe('long-1');
});

test('the link to the workout can be removed', async () => {
  await openManualLog();
  await fillTotals();
  await press(/Contar para o treino/, 'checkbox');
  expect((await saveRun()).workoutId).toBeNull();
});

test('shows an error beside each empty field', async () => {
  await openManualLog();
  await saveRun();
  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

test('refuses a start in the future', async () => {
  await openManualLog();
  await fillTotals();
  await pickValue(/Início/, 'HH:MM', '18:00');
  expect(await saveRun()).toBeUndefined();
});

test('refuses a start that makes the run end in the future', async () => {
  await openManualLog();
  await fillTotals();
  await pickValue(/Início/, 'HH:MM', '06:50');
  expect(await saveRun()).toBeUndefined();
});

test('a two-hour run starts two hours ago by default', async () => {
  await openManualLog();
  await fillTotals('20', '2h');
  expect((await saveRun()).startedAt).toBe('2027-01-12T08:00:00.000Z');
});

test('shows the records that the totals would set before they are saved', async () => {
  await openManualLog();
  await fillTotals('10', '30');
  expect(screen.getByLabelText('5 km: 15:00')).toBeOnTheScreen();
});

test('asks before discarding what was typed', async () => {
  await openManualLog();
  await fillTotals();
  await press('Voltar');
  expect(screen.getByText('Descartar este registro?')).toBeOnTheScreen();
});

test('keeps the form when the disk is full', async () => {
  await openManualLog();
  await fillTotals();
  setDevSettings({ isStorageFull: true });
  await saveRun();
  expect(screen.getByDisplayValue('25:48')).toBeOnTheScreen();
});
