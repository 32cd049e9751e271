import { screen } from '@testing-library/react-native';

import { createEntitlement } from '@/tests/support/premium';
import { ACCOUNT_TOKEN, createPremiumServer } from '@/tests/support/premium-server';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { setDevSettings } from '@/tests/support/services';
import { preparePurchaseContract, reportPurchaseContract } from '@/types/functions/premium';

const START_TRIAL = 'Começar 7 dias grátis';

async function renderPaywall({ url = '/paywall', entitlement, settings } = {}) {
  const server = createPremiumServer();
  const { user, services } = await renderApp({
    url,
    settings,
    records: { profile: createProfile(), entitlement },
    services: { functions: server.functions },
  });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { ...server, user, billing: services.billing, pressButton };
}

const failCall = () => Promise.reject(new Error('outage'));

test('states the price and the renewal of the chosen plan', async () => {
  const { user } = await renderPaywall();
  await user.press(await screen.findByRole('radio', { name: /Mensal/ }));
  expect(screen.getByText(/Depois, R\$ 29,90 por mês, com renovação automática/)).toBeVisible();
});

test('derives the monthly cost and the saving of the annual plan from the prices', async () => {
  await renderPaywall();
  const option = await screen.findByRole('radio', { name: /Anual/ });
  expect(option).toHaveTextContent(/R\$\s16,66 por mês.*Economize 44%/);
});

test('returns to the feature that opened it after a purchase', async () => {
  const { pressButton } = await renderPaywall({ url: '/progress' });
  await pressButton('Conhecer o Premium');
  await pressButton(START_TRIAL);
  await pressButton('Continuar');
  expect(await screen.findByRole('heading', { name: 'Cadência' })).toBeVisible();
});

test.each([
  ['cancelled', /Compra cancelada/],
  ['refused', /A loja recusou o pagamento/],
  ['pending', /Pagamento em análise/],
  ['unavailable', /A loja não respondeu/],
])('explains a purchase that the store answers with %s', async (billingOutcome, message) => {
  const { pressButton } = await renderPaywall();
  await screen.findByRole('button', { name: START_TRIAL });
  setDevSettings({ billingOutcome });
  await pressButton(START_TRIAL);
  expect(await screen.findByText(message)).toBeVisible();
});

test("explains a subscription that is another account's", async () => {
  const { functions, pressButton } = await renderPaywall();
  functions.setHandler(reportPurchaseContract, () => ({ outcome: 'otherAccount' }));
  await pressButton(START_TRIAL);
  expect(await screen.findByText(/de outra conta do Passada/)).toBeVisible();
});

test('confirms a paid purchase whose first report failed', async () => {
  const { functions, grantTrial, pressButton } = await renderPaywall();
  functions.setHandler(reportPurchaseContract, failCall);
  await pressButton(START_TRIAL);
  await screen.findByText(/Sua compra está guardada na loja/);
  functions.setHandler(reportPurchaseContract, grantTrial);
  await pressButton('Confirmar compra');
  expect(await screen.findByText('Premium liberado')).toBeOnTheScreen();
});

test('starts no payment while the server is unreachable', async () => {
  const { functions, billing, pressButton } = await renderPaywall();
  functions.setHandler(preparePurchaseContract, failCall);
  await pressButton(START_TRIAL);
  await screen.findByText('Não deu certo. Tente de novo.');
  expect(await billing.getEntitlement()).toBeNull();
});

test('does not sell a second subscription to a store account that has one', async () => {
  const { billing, pressButton } = await renderPaywall();
  await screen.findByRole('button', { name: START_TRIAL });
  const { purchase } = await billing.purchase('monthly', { accountToken: ACCOUNT_TOKEN });
  await pressButton(START_TRIAL);
  await screen.findByText('Premium liberado');
  expect(await billing.getEntitlement()).toEqual(purchase);
});

test('offers no trial to an account that has used it', async () => {
  await renderPaywall({ entitlement: createEntitlement({ tier: 'free' }) });
  expect(await screen.findByText(/Você já usou o teste grátis. R\$ 199,90 por ano/)).toBeVisible();
});

test('says so when there is nothing to restore', async () => {
  const { pressButton } = await renderPaywall();
  await pressButton('Restaurar compras');
  expect(await screen.findByText(/Não encontramos uma assinatura ativa/)).toBeVisible();
});

test('allows no purchase while the prices load', async () => {
  await renderPaywall({ settings: { billingOutcome: 'slow' } });
  await screen.findByLabelText('Buscando os preços na loja');
  expect(screen.getByRole('button', { name: 'Assinar o Premium' })).toBeDisabled();
});

test('shows the prices when the connection returns', async () => {
  await renderPaywall({ settings: { isOffline: true } });
  await screen.findByText(/Os preços aparecem assim que ela voltar/);
  setDevSettings({ isOffline: false });
  expect(await screen.findByText('R$ 199,90')).toBeVisible();
});

test('loads the prices again after the store was unavailable', async () => {
  const { pressButton } = await renderPaywall({ settings: { billingOutcome: 'unavailable' } });
  await screen.findByText(/A loja não respondeu/);
  setDevSettings({ billingOutcome: 'success' });
  await pressButton('Tentar de novo');
  expect(await screen.findByText('R$ 199,90')).toBeVisible();
});
