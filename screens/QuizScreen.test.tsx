import { screen } from '@testing-library/react-native';

import { EMPTY_ANSWERS } from '@/lib/domain/quiz/answers';
import { savedQuizDraft } from '@/lib/storage/quiz-draft';
import { getRecords } from '@/lib/stores/record-store';
import { createProfile, createRun, USER_ID } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';

const VALID_ANSWERS = {
  ...EMPTY_ANSWERS,
  level: 'over10k',
  goal: 'half',
  daysPerWeek: 3,
  preferredDays: [2, 4, 0],
  displayName: ' Ana ',
  age: '32',
  weightKg: '72,5',
  heightCm: '1,70',
  hasHealthConsent: true,
};

function renderStep(step, changes = {}) {
  return renderApp({
    url: `/quiz/${step}`,
    prepare: () =>
      savedQuizDraft.write(USER_ID, { ...VALID_ANSWERS, ...changes, profileUpdatedAt: null }),
  });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

it('opens for a runner with no profile', async () => {
  await renderApp();
  expect(await screen.findByText('Quanto você corre hoje?')).toBeOnTheScreen();
});

it('stays on the step and explains an invalid answer', async () => {
  const { user } = await renderStep('body', { weightKg: '7' });
  await pressButton(user, 'Continuar');
  expect(screen.getByText('Digite um peso de 30 a 250 kg.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/quiz/body');
});

it('keeps an answer after Back', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('radio', { name: /Menos de 5 km/ }));
  await pressButton(user, 'Continuar');
  await pressButton(user, 'Voltar');
  expect(screen.getByRole('radio', { name: /Menos de 5 km/ })).toBeChecked();
});

it('stores an answer as it is typed', async () => {
  const { user } = await renderStep('body', { weightKg: '' });
  await user.type(await screen.findByLabelText('Peso'), '81');
  expect(await savedQuizDraft.read(USER_ID)).toMatchObject({ weightKg: '81' });
});

it('shows the stored answers after a restart', async () => {
  await renderStep('body');
  expect(await screen.findByLabelText('Peso')).toHaveDisplayValue('72,5');
});

it('disables fewer than 4 days for the marathon', async () => {
  await renderStep('days', { goal: 'marathon' });
  expect(await screen.findByRole('radio', { name: '3 dias por semana' })).toBeDisabled();
});

it('explains at once a goal that an earlier answer has ruled out', async () => {
  await renderStep('goal', { level: 'never' });
  expect(await screen.findByText(/ainda não é segura para o seu nível/)).toBeOnTheScreen();
});

it('saves the profile on submit', async () => {
  const { user } = await renderStep('injuries');
  await pressButton(user, 'Criar meu plano');
  expect(getRecords().profile.get('current')).toMatchObject({ weightKg: 72.5, heightCm: 170 });
});

it('records the health consent with its version and time', async () => {
  const { user } = await renderStep('injuries');
  await pressButton(user, 'Criar meu plano');
  expect(getRecords().consent.get('current').healthData).toEqual({
    isGranted: true,
    version: 1,
    decidedAt: expect.stringMatching(/^2027-01-12T10:00/),
  });
});

it('returns to an earlier step whose answer has expired', async () => {
  const { user } = await renderStep('injuries', { raceDate: '2027-02-01' });
  await pressButton(user, 'Criar meu plano');
  expect(screen).toHavePathname('/quiz/goal');
});

it('offers the 10K to a beginner who has just finished the 5K', async () => {
  const { user } = await renderApp({
    url: '/quiz?goal=10k',
    records: {
      profile: createProfile({ level: 'never', goal: '5k' }),
      run: [createRun({ isRace: true })],
    },
  });
  await pressButton(user, 'Continuar');
  expect(await screen.findByRole('radio', { name: /Mais fôlego/ })).toBeChecked();
});
