import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createClaim, createEntitlement, createGuaranteeRuns } from '@/tests/support/premium';
import { createPremiumServer } from '@/tests/support/premium-server';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { submitClaimContract } from '@/types/functions/premium';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const SLOWER_RUNS = createGuaranteeRuns({ baselinePace: 400, currentPace: 405 });

async function renderGuarantee(records, settings) {
  const server = createPremiumServer();
  const { user } = await renderApp({
    url: '/guarantee',
    settings,
    records: {
      profile: createProfile(),
      entitlement: createEntitlement(),
      run: SLOWER_RUNS,
      ...records,
    },
    services: { functions: server.functions },
  });
  return { ...server, user };
}

const findRequestButton = () => screen.findByRole('button', { name: 'Solicitar garantia' });

test('disables the request until the requirements are met', async () => {
  await renderGuarantee({ run: SLOWER_RUNS.slice(0, 5) });
  expect(await findRequestButton()).toBeDisabled();
  expect(screen.getByLabelText('Corridas: 5 de 8')).toBeVisible();
});

test('disables the request offline', async () => {
  await renderGuarantee({}, { isOffline: true });
  expect(await findRequestButton()).toBeDisabled();
});

test('shows a submitted claim as under review', async () => {
  const { functions, publish, user } = await renderGuarantee();
  functions.setHandler(submitClaimContract, () => {
    publish('claim', createClaim());
    return { isSubmitted: true };
  });
  await user.press(await findRequestButton());
  expect(await screen.findByText('Pedido em análise')).toBeVisible();
});

test.each([
  ['Evolua ou peça o reembolso', { entitlement: null }],
  ['Você evoluiu', { run: createGuaranteeRuns({ baselinePace: 400, currentPace: 390 }) }],
  [
    'Faltam corridas comparáveis',
    { run: SLOWER_RUNS.map((run) => ({ ...run, source: 'manual' })) },
  ],
  [
    'Houve pausas longas.',
    { claim: createClaim({ status: 'rejected', reply: 'Houve pausas longas.' }) },
  ],
])('shows "%s"', async (text, records) => {
  await renderGuarantee(records);
  expect(await screen.findByText(text)).toBeVisible();
});

test('sends an approved claim to the store that sold the subscription', async () => {
  const { user } = await renderGuarantee({
    entitlement: createEntitlement({ tier: 'free', store: 'appStore' }),
    claim: createClaim({ status: 'approved' }),
  });
  await user.press(await screen.findByRole('button', { name: 'Pedir reembolso na loja' }));
  expect(openURL).toHaveBeenCalledWith('https://reportaproblem.apple.com');
});
