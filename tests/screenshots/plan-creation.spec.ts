import { expect, test } from '../support/browser';
import { createAiConsent, createDraft, createDraftRecords, NEVER_RUNS } from '../support/plans';
import { createProfile } from '../support/records';

const GENERATING_URL = '/plan-creation/generating';
const OVERVIEW_URL = '/plan-creation/overview';
const RECENT_RACE = { distance: '5k', timeS: 1710 };

function getButton(page, name) {
  return page.getByRole('button', { name });
}

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('consent and an AI plan', async ({ page, app }) => {
  const profile = createProfile({ recentRace: RECENT_RACE });
  await app.open({ records: { profile, consent: createAiConsent(null) }, url: GENERATING_URL });
  await expect(getButton(page, 'Permitir e continuar')).toBeVisible();
  await app.capture('generating-consent');

  await getButton(page, 'Permitir e continuar').click();
  await expect(getButton(page, /restam 3 hoje/)).toBeVisible();
  await app.capture('overview-ai');
  await scrollTo(page.getByText('Meta ao seu alcance'));
  await app.capture('overview-weeks');
  await scrollTo(page.getByText('Por que este plano'));
  await app.capture('overview-method');
  await getButton(page, /^Fartlek/).click();
  await app.capture('overview-workout');
  await page.getByRole('dialog').getByRole('button', { name: 'Fechar' }).last().click();
  await getButton(page, /^Semana 8/).click();
  await scrollTo(getButton(page, /^Semana 8/));
  await app.capture('overview-race-week');
});

test('generation states', async ({ page, app }) => {
  await app.open({
    records: { profile: createProfile(), consent: createAiConsent(true) },
    settings: { modelBehavior: 'outage', isOffline: true },
    url: GENERATING_URL,
  });
  await expect(page.getByRole('heading', { name: 'Sem conexão' })).toBeVisible();
  await app.capture('generating-offline');

  await app.setDevSettings({ isOffline: false });
  await getButton(page, 'Tentar de novo').click();
  await expect(page.getByText('A IA não respondeu')).toBeVisible();
  await app.capture('generating-failure');

  await app.setDevSettings({ modelBehavior: 'refusal' });
  await getButton(page, 'Tentar de novo').click();
  await expect(page.getByText(/não entregou um plano válido/)).toBeVisible();
  await app.capture('overview-refusal');

  await app.setDevSettings({ modelBehavior: 'slow' });
  await getButton(page, /Gerar com IA/).click();
  await expect(page.getByText('Montando seu plano')).toBeVisible();
  await app.capture('generating');
});

const DRAFTS = {
  'injured-beginner': {
    ...NEVER_RUNS,
    age: 52,
    weightKg: 96.5,
    preferredDays: [1, 2, 4, 6],
    injuries: ['knee', 'achilles'],
  },
  'not-ready': { level: 'under5k', goal: 'half', preferredDays: [6, 0] },
  marathon: {
    level: 'over10k',
    goal: 'marathon',
    preferredDays: [1, 2, 3, 4, 6, 0],
    sessionMinutes: 110,
    longestRecentRunM: 24_000,
    recentRace: { distance: 'half', timeS: 6300 },
    raceDate: '2027-09-26',
  },
};

for (const [name, answers] of Object.entries(DRAFTS)) {
  test(`overview: ${name}`, async ({ page, app }) => {
    const startDate = answers.raceDate ? '2027-08-02' : '2027-01-12';
    const records = createDraftRecords(createDraft(answers, { startDate }));
    await app.open({ records, url: OVERVIEW_URL });
    await expect(getButton(page, 'Aceitar plano')).toBeVisible();
    await app.capture(`overview-${name}`);
    await scrollTo(page.getByText('Ajustado a você'));
    await app.capture(`overview-${name}-insights`);
  });
}

test('an outdated draft beside an active plan', async ({ page, app }) => {
  const { plan, workouts } = createDraft({}, { startDate: '2027-01-12' });
  await app.open({
    persona: 'free',
    records: { plan: [plan], workout: workouts },
    url: OVERVIEW_URL,
  });
  await expect(page.getByText('Suas respostas mudaram')).toBeVisible();
  await app.capture('overview-outdated');
  await getButton(page, 'Aceitar plano').click();
  await app.capture('overview-replace');
});

test('a race date that is too close', async ({ page, app }) => {
  const profile = createProfile({ raceDate: '2027-02-28' });
  await app.open({ records: { profile }, url: GENERATING_URL });
  await expect(getButton(page, 'Começar hoje, sem data')).toBeVisible();
  await app.capture('generating-race-date');
});
