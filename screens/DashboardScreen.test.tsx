import { screen } from '@testing-library/react-native';

import { createEntitlement, createPacedRun } from '@/tests/support/premium';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { createSchedule } from '@/tests/support/schedule';

const RUNS = [createPacedRun('2026-12-01', 422), createPacedRun('2027-01-10', 409)];

function renderDashboard({ entitlement = createEntitlement(), run = RUNS, settings } = {}) {
  return renderApp({
    url: '/progress',
    settings,
    records: { profile: createProfile(), entitlement, run },
  });
}

test('compares the pace of the two 4-week windows', async () => {
  await renderDashboard();
  expect(await screen.findByLabelText('Últimas 4 semanas: 6:49')).toBeVisible();
  expect(screen.getByLabelText('4 semanas anteriores: 7:02')).toBeVisible();
  expect(screen.getByText('13 s mais rápido')).toBeVisible();
});

test('shows a starting point after a single run', async () => {
  await renderDashboard({ run: RUNS.slice(1) });
  expect(await screen.findByText(/Este é o seu ponto de partida/)).toBeVisible();
});

test('compares two runs of the trial week', async () => {
  await renderDashboard({ run: [createPacedRun('2027-01-08', 422), RUNS[1]] });
  expect(await screen.findByLabelText('Última corrida: 6:49')).toBeVisible();
  expect(screen.getByLabelText('Corridas anteriores: 7:02')).toBeVisible();
});

test('says what to do before the first run', async () => {
  await renderDashboard({ run: [] });
  expect(await screen.findByText(/Corra ao menos 1,5 km com GPS/)).toBeVisible();
});

test.each([
  ['2027-01-12', 'Ver o treino de hoje', '/workout/easy-1'],
  ['2027-01-13', 'Fazer uma corrida livre', '/run/live'],
])('before the first run, on %s "%s" opens %s', async (date, name, pathname) => {
  const records = createSchedule({ entitlement: createEntitlement() });
  const { user } = await renderApp({ url: '/progress', records, now: `${date}T10:00:00Z` });
  await user.press(await screen.findByRole('button', { name }));
  expect(screen).toHavePathname(pathname);
});

test('gives a free runner the teaser and no pace', async () => {
  await renderDashboard({ entitlement: null });
  expect(await screen.findByText('Veja o quanto você evoluiu')).toBeOnTheScreen();
  expect(screen.queryByText('6:49', { includeHiddenElements: true })).toBeNull();
});

test('stays open offline a day after an unchecked renewal', async () => {
  const expiresAt = '2027-01-11T10:00:00.000Z';
  const entitlement = createEntitlement({ expiresAt, nextCheckAt: expiresAt });
  await renderDashboard({ entitlement, settings: { isOffline: true } });
  expect(await screen.findByText('13 s mais rápido')).toBeVisible();
});

test('locks when a cancelled subscription ends', async () => {
  const entitlement = createEntitlement({
    expiresAt: '2027-01-11T10:00:00.000Z',
    willRenew: false,
  });
  await renderDashboard({ entitlement });
  expect(await screen.findByText('Veja o quanto você evoluiu')).toBeOnTheScreen();
});
