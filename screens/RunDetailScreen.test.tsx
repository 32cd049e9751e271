import { screen } from '@testing-library/react-native';

import { createRunFromRecording } from '@/lib/domain/runs/create-run';
import { encodeRoute } from '@/lib/domain/runs/route-codec';
import { getRecords } from '@/lib/stores/record-store';
import {
  createRecording,
  createSegmentResult,
  createStraightSection,
} from '@/tests/support/recordings';
import { renderApp } from '@/tests/support/render-app';
import { createSchedule } from '@/tests/support/schedule';
import { setDevSettings } from '@/tests/support/services';
import { getRoutesContract } from '@/types/functions/sync';

/** The run is synced and its route is on the server only. */
function renderRunDetail(overrides = {}, options = {}) {
  const recording = createRecording(overrides);
  const schedule = createSchedule();
  const workout = schedule.workout.find(({ id }) => id === recording.workoutId) ?? null;
  return renderApp({
    url: '/run/run-1',
    records: { ...schedule, run: createRunFromRecording({ recording, workout, weightKg: 70 }) },
    prepare: ({ functions }) =>
      functions.setHandler(getRoutesContract, () => ({
        routes: [{ runId: 'run-1', encodedRoute: encodeRoute(recording.route) }],
      })),
    ...options,
  });
}

test('shows the local date and time of a run that started on the next UTC day', async () => {
  await renderRunDetail({ startedAtMs: Date.parse('2027-01-11T00:30:00Z') });
  expect(screen.getByText('Domingo, 10 de jan., às 21:30')).toBeOnTheScreen();
});

test('marks the fastest whole km, not a faster remainder', async () => {
  await renderRunDetail({
    splits: [
      { km: 1, distanceM: 1000, durationS: 370, paceSecPerKm: 370 },
      { km: 2, distanceM: 1000, durationS: 350, paceSecPerKm: 350 },
      { km: 3, distanceM: 200, durationS: 60, paceSecPerKm: 300 },
    ],
  });
  expect(screen.getByLabelText(/o mais rápido/)).toHaveAccessibleName(/^Km 2: 5:50/);
});

test('shows a repeat against its target', async () => {
  const segmentResults = [{}, { kind: 'recovery' }, { durationS: 140 }].map(createSegmentResult);
  await renderRunDetail({ workoutId: 'intervals-1', segmentResults });
  expect(screen.getByRole('group', { name: 'Tiro 2' })).toHaveTextContent(
    /Lento.*5:50.*alvo 5:10–5:30/,
  );
});

test('a repeat that was cut short is incomplete, not skipped', async () => {
  const segmentResults = [{}, { distanceM: 250, durationS: 80, isSkipped: true }].map(
    createSegmentResult,
  );
  await renderRunDetail({ workoutId: 'intervals-1', segmentResults });
  expect(screen.getByRole('group', { name: 'Tiro 2' })).toHaveTextContent(/Incompleto/);
});

test('explains the records of a run that has only totals', async () => {
  await renderRunDetail({ isTreadmill: true });
  expect(screen.getByText(/pelo ritmo médio/)).toBeOnTheScreen();
});

test('shows the laps', async () => {
  await renderRunDetail({ laps: [{ distanceM: 400, durationS: 120 }] });
  expect(screen.getByRole('group', { name: 'Volta 1' })).toHaveTextContent(/5:00/);
});

test('downloads the route when the connection returns', async () => {
  await renderRunDetail({}, { settings: { isOffline: true } });
  await screen.findByText(/Conecte-se para baixar/);
  setDevSettings({ isOffline: false });
  expect(await screen.findByRole('img', { name: 'Mapa do percurso' })).toBeOnTheScreen();
});

test('exports a paused run as GPX with a gap', async () => {
  const points = createStraightSection([300, 300]);
  const { services, user } = await renderRunDetail({
    route: [points.slice(0, 11), points.slice(12)],
  });
  await user.press(await screen.findByRole('button', { name: 'Exportar GPX' }));
  expect(services.fileSharing.sharedFiles[0].content.match(/<trkseg>/g)).toHaveLength(2);
});

test.each([
  ['Excluir', 0],
  ['Cancelar', 1],
])('answering "%s" to the deletion leaves %i runs', async (answer, runCount) => {
  const { user } = await renderRunDetail();
  await user.press(screen.getByRole('button', { name: 'Excluir corrida' }));
  await user.press(screen.getByRole('button', { name: answer }));
  expect(getRecords().run.size).toBe(runCount);
});

test('explains a run that does not exist', async () => {
  await renderRunDetail({}, { url: '/run/unknown' });
  expect(screen.getByText('Corrida não encontrada')).toBeOnTheScreen();
});
