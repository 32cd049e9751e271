import { act, screen } from '@testing-library/react-native';

import { FunctionCallError } from '@/lib/domain/errors';
import { selectDraftPlan } from '@/lib/stores/draft-plan';
import { getRecords } from '@/lib/stores/record-store';
import { createAiConsent, createDraft } from '@/tests/support/plans';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { setDevSettings } from '@/tests/support/services';
import { generatePlanContract } from '@/types/functions/plan';

function generateAiPlan({ planId, profile, today }) {
  const { plan, workouts } = createDraft(profile, { planId, startDate: today });
  return { status: 'generated', plan: { ...plan, source: 'ai' }, workouts };
}

function failWith(code) {
  return () => {
    throw new FunctionCallError(code, 'The test handler failed.');
  };
}

function renderGenerating({ handler = generateAiPlan, consent = true, answers, settings } = {}) {
  return renderApp({
    url: '/plan-creation/generating',
    records: { profile: createProfile(answers), consent: createAiConsent(consent) },
    settings,
    prepare: ({ functions }) => functions.setHandler(generatePlanContract, handler),
  });
}

const findButton = (name) => screen.findByRole('button', { name });

test('sends nothing to the model before the runner consents', async () => {
  const { services } = await renderGenerating({ consent: null });
  await findButton('Permitir e continuar');
  expect(services.functions.getInputs(generatePlanContract)).toEqual([]);
});

test('consenting leads to an AI plan', async () => {
  const { user } = await renderGenerating({ consent: null });
  await user.press(await findButton('Permitir e continuar'));
  expect(await screen.findByText('Criado por IA para você')).toBeOnTheScreen();
});

test('declining leads to the template', async () => {
  const { user } = await renderGenerating({ consent: null });
  await user.press(await findButton('Continuar sem IA'));
  expect(await screen.findByText('Plano básico')).toBeOnTheScreen();
});

test('a refusal builds the template at once and says so', async () => {
  await renderGenerating({ handler: () => ({ status: 'refused' }) });
  expect(await screen.findByText(/não entregou um plano válido/)).toBeOnTheScreen();
});

test('a retry after a timeout repeats the planId', async () => {
  const handler = jest.fn(generateAiPlan).mockImplementationOnce(failWith('deadline-exceeded'));
  const { user } = await renderGenerating({ handler });
  await user.press(await findButton('Tentar de novo'));
  await screen.findByText('Criado por IA para você');
  expect(handler.mock.calls[1][0].planId).toBe(handler.mock.calls[0][0].planId);
});

test('the template works offline', async () => {
  const { user } = await renderGenerating({ settings: { isOffline: true } });
  await user.press(await findButton('Usar plano básico'));
  expect(await screen.findByText('Plano básico')).toBeOnTheScreen();
});

test('the daily limit offers no retry', async () => {
  await renderGenerating({ handler: failWith('resource-exhausted') });
  await screen.findByText('Limite de hoje atingido');
  expect(screen.queryByRole('button', { name: 'Tentar de novo' })).toBeNull();
});

test('a plan that could not be saved can be retried', async () => {
  const { user } = await renderGenerating({ settings: { isOffline: true } });
  setDevSettings({ isStorageFull: true });
  await user.press(await findButton('Usar plano básico'));
  await screen.findByText('O plano não foi salvo');
  setDevSettings({ isStorageFull: false });
  await user.press(await findButton('Tentar de novo'));
  expect(await screen.findByText('Plano básico')).toBeOnTheScreen();
});

test('a plan that arrives after the runner left is not saved', async () => {
  let sendResponse;
  const handler = (input) =>
    new Promise((resolve) => (sendResponse = () => resolve(generateAiPlan(input))));
  const { user } = await renderGenerating({ handler });
  await user.press(await findButton('Fechar'));
  await act(async () => sendResponse());
  expect(selectDraftPlan(getRecords())).toBeUndefined();
});

test('a race date under 55 days away can be dropped to start today', async () => {
  const { user } = await renderGenerating({ answers: { raceDate: '2027-03-07' } });
  await user.press(await findButton('Começar hoje, sem data'));
  expect(await screen.findByText('12 de janeiro a 8 de março')).toBeOnTheScreen();
});
