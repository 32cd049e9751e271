import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as routeStorage from '@/lib/storage/route-storage';
import { getRecords } from '@/lib/stores/record-store';
import { useTrackingStore } from '@/lib/stores/tracking-store';
import { createRecording, createSegmentResult } from '@/tests/support/recordings';
import { createRun } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { createSchedule } from '@/tests/support/schedule';
import { setDevSettings } from '@/tests/support/services';

const TREADMILL_RECORDING = { isTreadmill: true, distanceM: 0, movingTimeS: 1548, route: [] };
const ACCIDENTAL_RECORDING = { distanceM: 20, movingTimeS: 15, route: [] };
let user;

async function openPostRun(recording = {}, runs = []) {
  ({ user } = await renderApp({ records: createSchedule({ run: runs }) }));
  await act(async () => {
    useTrackingStore.setState({ recording: createRecording(recording) });
    router.navigate('/run/review');
  });
}

async function press(name, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

async function rateAndSave() {
  await press(/Esforço 6/, 'radio');
  await press('Salvar corrida');
}

function getSavedRun() {
  return getRecords().run.get('run-1');
}

test('shows 363 kcal for 5 km at 70 kg', async () => {
  await openPostRun();
  expect(screen.getByLabelText('Calorias: 363 kcal')).toBeOnTheScreen();
});

test('counts the repeats that were on pace', async () => {
  const segmentResults = [{}, {}, { durationS: 170 }].map(createSegmentResult);
  await openPostRun({ workoutId: 'intervals-1', segmentResults });
  expect(screen.getByText('2 de 3 tiros no ritmo')).toBeOnTheScreen();
});

test('says that a workout stays open after less than half of it', async () => {
  await openPostRun({ workoutId: 'easy-1', distanceM: 2000 });
  expect(screen.getByText(/segue em aberto/)).toBeOnTheScreen();
});

test('announces a new record', async () => {
  const earlierRun = createRun({
    id: 'earlier',
    distanceM: 8000,
    bestEffortsS: { '1k': 300, '5k': 1900 },
  });
  await openPostRun({}, [earlierRun]);
  expect(screen.getByRole('heading', { name: 'Novo recorde pessoal' })).toBeOnTheScreen();
});

test('saves the effort, the fatigue and the pain areas', async () => {
  await openPostRun();
  await press(/Cansaço 2/, 'radio');
  await press(/Sentiu dor/);
  await press('Joelho', 'checkbox');
  await rateAndSave();
  expect(getSavedRun()).toMatchObject({ rpe: 6, fatigue: 2, painAreas: ['knee'] });
});

test('saving leads to Home', async () => {
  await openPostRun();
  await rateAndSave();
  expect(screen).toHavePathname('/');
});

test('leaving before rating asks first and keeps the run with no effort', async () => {
  await openPostRun();
  await act(async () => router.back());
  await press('Salvar sem avaliar');
  expect(getSavedRun()).toMatchObject({ distanceM: 5000, rpe: null });
});

test('going back after rating saves the run', async () => {
  await openPostRun();
  await press(/Esforço 6/, 'radio');
  await act(async () => router.back());
  expect(getSavedRun().rpe).toBe(6);
});

test('a run with almost no distance can be discarded', async () => {
  await openPostRun(ACCIDENTAL_RECORDING);
  await rateAndSave();
  await press('Descartar corrida');
  expect([getSavedRun(), useTrackingStore.getState().recording]).toEqual([undefined, null]);
});

test('a failed discard does not offer to save the run instead', async () => {
  await openPostRun(ACCIDENTAL_RECORDING);
  await rateAndSave();
  jest.spyOn(routeStorage, 'deleteRoutes').mockRejectedValueOnce(new Error('disk I/O error'));
  await press('Descartar corrida');
  expect(screen.queryByRole('button', { name: 'Tentar de novo' })).toBeNull();
});

test('a run with almost no distance can be kept', async () => {
  await openPostRun(ACCIDENTAL_RECORDING);
  await rateAndSave();
  await press('Guardar mesmo assim');
  expect(getSavedRun().distanceM).toBe(20);
});

test('a treadmill run takes the typed distance', async () => {
  await openPostRun(TREADMILL_RECORDING);
  await user.type(screen.getByLabelText('Distância'), '4,3');
  await rateAndSave();
  expect(getSavedRun()).toMatchObject({ distanceM: 4300, avgPaceSecPerKm: 360, isTreadmill: true });
});

test('an impossible treadmill distance is refused beside its field', async () => {
  await openPostRun(TREADMILL_RECORDING);
  await user.type(screen.getByLabelText('Distância'), '43');
  await rateAndSave();
  expect(screen.getByRole('alert')).toHaveTextContent(/recorde mundial/);
});

test('a treadmill run with no distance asks before it is saved', async () => {
  await openPostRun(TREADMILL_RECORDING);
  await rateAndSave();
  expect(screen.getByText('Salvar sem a distância?')).toBeOnTheScreen();
});

test('a full disk prompts a retry that keeps the rating', async () => {
  await openPostRun();
  setDevSettings({ isStorageFull: true });
  await rateAndSave();
  await screen.findByText('Sem espaço para salvar');
  setDevSettings({ isStorageFull: false });
  await press('Tentar de novo');
  expect(getSavedRun().rpe).toBe(6);
});

test('a recording whose run was stored before a kill is cleared without asking again', async () => {
  await openPostRun({}, [createRun({ rpe: 6 })]);
  expect(screen).toHavePathname('/');
  expect(useTrackingStore.getState().recording).toBeNull();
});
