import { screen } from '@testing-library/react-native';

import { createDraft, createDraftRecords } from '@/tests/support/plans';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { getPlanQuotaContract } from '@/types/functions/plan';

const TODAY = '2027-01-12';

function renderOverview({ answers, startDate = TODAY, records, remainingCount = 3 } = {}) {
  return renderApp({
    url: '/plan-creation/overview',
    records: { ...createDraftRecords(createDraft(answers, { startDate })), ...records },
    prepare: ({ functions }) =>
      functions.setHandler(getPlanQuotaContract, () => ({ remainingCount })),
  });
}

const findButton = (name) => screen.findByRole('button', { name });

test('lists all 8 weeks', async () => {
  await renderOverview();
  expect(await screen.findAllByRole('button', { name: /Semana \d ·/ })).toHaveLength(8);
});

test('shows a prediction when there is a race time', async () => {
  await renderOverview({ answers: { recentRace: { distance: '10k', timeS: 3600 } } });
  expect(await screen.findByLabelText('Previsão: 58–61 min')).toBeOnTheScreen();
});

test.each([
  ['the first long run', {}, 'Primeiro longão: 7 km'],
  ['the long run’s extra time', {}, /menos o longão, que chega a 1 h 15 min/],
  ['an injury warning', { injuries: ['knee'] }, 'Cuidado: joelho'],
  ['a referral for chest pain', { injuries: ['chest'] }, /avaliação médica/],
  ['a referral for described chest pain', { injuryNotes: 'Aperto no peito' }, /avaliação médica/],
  ['the effect of age', { age: 62 }, /mais suaves.*no máximo um treino forte/],
  ['the effect of weight', { level: 'under5k', weightKg: 95 }, /poupar as articulações/],
  [
    'advice against a marathon under 18',
    { level: 'over10k', goal: 'marathon', preferredDays: [2, 4, 5, 0], age: 17 },
    /maratona antes dos 18 anos/,
  ],
  ['the cost of adjacent days', { preferredDays: [6, 0] }, /o plano não tem tiros/],
])('shows %s', async (_, answers, text) => {
  await renderOverview({ answers });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('one tap applies the readiness fix', async () => {
  const { user } = await renderOverview({ answers: { level: 'under5k', goal: 'half' } });
  await user.press(await findButton('Mudar a meta para 10 km'));
  expect(await screen.findByText('10 km em 8 semanas')).toBeOnTheScreen();
});

test('accepting opens Home', async () => {
  const { user } = await renderOverview();
  await user.press(await findButton('Aceitar plano'));
  await screen.findByText(/Semana 1 de 8/);
  expect(screen).toHavePathname('/');
});

test('asks before replacing a plan in progress', async () => {
  const draft = createDraft({}, { startDate: TODAY });
  const active = createDraft({}, { planId: 'active-1' });
  const records = {
    plan: [draft.plan, { ...active.plan, status: 'active' }],
    workout: [...draft.workouts, ...active.workouts],
  };
  const { user } = await renderOverview({ records });
  await user.press(await findButton('Aceitar plano'));
  expect(await screen.findByText('Trocar de plano?')).toBeOnTheScreen();
});

test('regeneration is disabled at the daily limit', async () => {
  await renderOverview({ remainingCount: 0 });
  expect(await findButton('Novos planos só amanhã')).toBeDisabled();
});

test('a draft from an earlier day is shown starting today', async () => {
  await renderOverview({ startDate: '2027-01-08' });
  expect(await screen.findByText('12 de janeiro a 8 de março')).toBeOnTheScreen();
});

test('a draft whose race date no longer fits can start today instead', async () => {
  const answers = { raceDate: '2027-03-07' };
  const { user } = await renderOverview({ answers, startDate: '2027-01-11' });
  await user.press(await findButton('Começar hoje, sem data'));
  expect(await screen.findByText('12 de janeiro a 8 de março')).toBeOnTheScreen();
});

test('warns when the answers changed after the draft was made', async () => {
  await renderOverview({ records: { profile: createProfile({ injuries: ['knee'] }) } });
  expect(await screen.findByText('Suas respostas mudaram')).toBeOnTheScreen();
});
