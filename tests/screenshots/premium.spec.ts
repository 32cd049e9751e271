import { writeRecords } from '@/backend/records';
import { createTemplatePlan } from '@/lib/domain/plan/template-plan';

import { expect, test } from '../support/browser';
import {
  createClaim,
  createEntitlement,
  createGuaranteeRuns,
  createPacedRun,
  createTicket,
} from '../support/premium';
import { toRecordChanges } from '../support/record-changes';
import { createProfile, USER_ID } from '../support/records';

const SLOWER_RUNS = createGuaranteeRuns({ baselinePace: 400, currentPace: 405 });

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function captureText({ page, app }, name, text) {
  const element = page.getByText(text).filter({ visible: true }).first();
  await expect(element).toBeVisible();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await app.capture(name);
}

/** Writes records on the server, and reconnects so that the app pulls them. */
async function publishRecords(app, { dependencies, userId }, records) {
  await writeRecords(dependencies, userId, toRecordChanges(records, userId));
  await app.setDevSettings({ isOffline: true });
  await app.setDevSettings({ isOffline: false });
}

test('paywall', async ({ page, app }) => {
  const capture = (name, text) => captureText({ page, app }, name, text);
  await app.open({ persona: 'free', url: '/progress' });
  await capture('dashboard-free', 'Veja o quanto você evoluiu');

  await app.setDevSettings({ isOffline: true, billingOutcome: 'unavailable' });
  await pressButton(page, 'Conhecer o Premium');
  await capture('paywall-offline', 'Os preços aparecem');
  await app.setDevSettings({ isOffline: false });
  await capture('paywall-unavailable', 'A loja não respondeu');
  await app.setDevSettings({ billingOutcome: 'slow' });
  await pressButton(page, 'Tentar de novo');
  await app.capture('paywall-loading');
  await capture('paywall', 'Começar 7 dias grátis');

  await page.getByRole('link', { name: 'Regras' }).click();
  await capture('paywall-rules', 'Regras da garantia');
  await page.getByRole('dialog').getByRole('button', { name: 'Fechar' }).click();

  for (const [billingOutcome, text] of [
    ['cancelled', 'Compra cancelada'],
    ['refused', 'A loja recusou'],
    ['pending', 'Pagamento em análise'],
  ]) {
    await app.setDevSettings({ billingOutcome });
    await pressButton(page, 'Começar 7 dias grátis');
    await capture(`paywall-${billingOutcome}`, text);
  }
  await app.setDevSettings({ billingOutcome: 'success' });
  await capture('paywall-success', 'Premium liberado');
  await pressButton(page, 'Continuar');
  await capture('dashboard-trial', 'Volume semanal');

  await app.setDevSettings({ billingOutcome: 'expired' });
  await pressButton(page, 'Conhecer o Premium');
  await capture('paywall-trial-used', 'Você já usou o teste');

  await app.setDevSettings({ billingOutcome: 'success' });
  await page.route(/reportPurchase/, (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await pressButton(page, 'Assinar o Premium');
  await capture('paywall-unconfirmed', 'Sua compra está guardada');
});

test('dashboard', async ({ page, app }) => {
  const capture = (name, text) => captureText({ page, app }, name, text);
  await app.open({ persona: 'premium', url: '/progress' });
  await capture('dashboard', 'Ritmo nas rodagens');
  await capture('dashboard-scrolled', 'Constância no plano');
  await app.navigate('/profile');
  await capture('subscription-premium', 'Premium anual');
});

test('trial week', async ({ page, app }) => {
  const capture = (name, text) => captureText({ page, app }, name, text);
  const profile = createProfile();
  const { plan, workouts } = createTemplatePlan({
    profile,
    startDate: '2027-01-07',
    planId: 'plan-1',
    userId: USER_ID,
    createdAt: '2027-01-07T09:00:00.000Z',
  });
  const entitlement = createEntitlement({ tier: 'trial' });
  const records = { profile, entitlement, plan: { ...plan, status: 'active' }, workout: workouts };
  const account = await app.open({ records, url: '/progress' });
  await capture('dashboard-trial-start', 'Corra ao menos');

  const run = [
    createPacedRun('2027-01-07', 421, { avgCadenceSpm: 152, workoutId: workouts[0].id }),
    createPacedRun('2027-01-10', 436, { avgCadenceSpm: 158, workoutType: 'long' }),
    createPacedRun('2027-01-11', 412, { avgCadenceSpm: 161 }),
  ];
  await publishRecords(app, account, { run });
  await capture('dashboard-trial-week', 'Última corrida');
  await capture('dashboard-trial-week-scrolled', 'Constância no plano');
});

test('short history and guarantee', async ({ page, app }) => {
  const capture = (name, text) => captureText({ page, app }, name, text);
  const records = { profile: createProfile(), entitlement: createEntitlement() };
  const account = await app.open({ records, url: '/progress' });
  await capture('dashboard-empty', 'Corra ao menos');
  const firstRun = createPacedRun('2027-01-11', 410, { avgCadenceSpm: 162 });
  await publishRecords(app, account, { run: firstRun });
  await capture('dashboard-first-run', 'Este é o seu ponto de partida');

  await app.navigate('/guarantee');
  await capture('guarantee-in-progress', 'Sua garantia está contando');
  const reply = 'Conferimos suas corridas das quatro primeiras semanas.';
  for (const [name, text, changedRecords] of [
    [
      'not-comparable',
      'Faltam corridas',
      { run: SLOWER_RUNS.map((run) => ({ ...run, source: 'manual' })) },
    ],
    [
      'improved',
      'Você evoluiu',
      { run: createGuaranteeRuns({ baselinePace: 400, currentPace: 388 }) },
    ],
    ['claimable', 'Você pode solicitar', { run: SLOWER_RUNS }],
    ['submitted', 'Pedido em análise', { claim: createClaim() }],
    ['approved', 'Pedido aprovado', { claim: createClaim({ status: 'approved', reply }) }],
    ['rejected', 'Pedido não aprovado', { claim: createClaim({ status: 'rejected', reply }) }],
  ]) {
    await publishRecords(app, account, changedRecords);
    await capture(`guarantee-${name}`, text);
  }
});

test('support', async ({ page, app }) => {
  const capture = (name, text) => captureText({ page, app }, name, text);
  const account = await app.open({ records: { profile: createProfile() }, url: '/guarantee' });
  await capture('guarantee-free', 'Evolua ou peça o reembolso');
  await app.navigate('/support');
  await pressButton(page, 'Enviar mensagem');
  await capture('support-empty', 'Escreva sua mensagem.');

  const reply = 'Desative a economia de bateria para o Passada nos ajustes do celular. '.repeat(2);
  const ticket = createTicket({ status: 'answered', priority: 'high', reply });
  await publishRecords(app, account, { ticket });
  await expect(page.getByText('Respondida')).toBeVisible();
  await app.setDevSettings({ isOffline: true });
  await page.getByLabel('Como podemos ajudar?').fill('Como troco o dia do longão?');
  await pressButton(page, 'Enviar mensagem');
  await capture('support-offline', 'Pendente');
  await app.setDevSettings({ isOffline: false });
  await expect(page.getByText('Em análise')).toBeVisible();
  await capture('support-tickets', 'Resposta do suporte');
});
