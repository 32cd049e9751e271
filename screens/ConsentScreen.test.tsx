import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRecords } from '@/lib/stores/record-store';
import {
  createAiConsent,
  createCoachRecords,
  WITHDRAWN_CONSENT,
} from '@/tests/support/coach-records';
import { createRun } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { withdrawHealthConsentContract } from '@/types/functions/consent';

async function openConsents({ records, settings } = {}) {
  const { user } = await renderApp({
    url: '/profile',
    records: createCoachRecords({ run: createRun(), ...records }),
    settings,
    prepare: ({ functions }) => {
      functions.setHandler(withdrawHealthConsentContract, () => WITHDRAWN_CONSENT);
    },
  });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  await pressButton(/Consentimentos/);
  return pressButton;
}

describe('the AI switch', () => {
  const isAiGranted = () => getRecords().consent.get('current').ai.isGranted;
  const setSwitch = (isOn) => fireEvent(screen.getByLabelText('Usar IA'), 'valueChange', isOn);

  it('withdraws the consent at once', async () => {
    await openConsents();
    setSwitch(false);
    await waitFor(() => expect(isAiGranted()).toBe(false));
  });

  it('says what is sent before it grants the consent', async () => {
    await openConsents({ records: { consent: createAiConsent(false) } });
    setSwitch(true);
    expect(await screen.findByText('O que é enviado')).toBeOnTheScreen();
    expect(isAiGranted()).toBe(false);
  });

  it('grants the consent once the runner agrees', async () => {
    const pressButton = await openConsents({ records: { consent: createAiConsent(false) } });
    setSwitch(true);
    await pressButton('Permitir e continuar');
    await waitFor(() => expect(isAiGranted()).toBe(true));
  });
});

describe('withdrawing the health consent', () => {
  async function withdrawConsent(options) {
    const pressButton = await openConsents(options);
    await pressButton('Retirar autorização');
    await pressButton('Retirar e apagar meus dados');
  }

  it('deletes the health records', async () => {
    await withdrawConsent();
    await screen.findByText('Seus dados de saúde foram apagados');
    const { profile, run, workout } = getRecords();
    expect([profile.size, run.size, workout.size]).toEqual([0, 0, 0]);
  });

  it('returns to the quiz', async () => {
    await withdrawConsent();
    expect(await screen.findByText('Quanto você corre hoje?')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    await withdrawConsent({ settings: { isOffline: true } });
    expect(
      await screen.findByText('Sem conexão. Confira a internet e tente de novo.'),
    ).toBeOnTheScreen();
  });
});
