import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeSocialSignInService } from '@/dev/social-sign-in.fake';
import { FunctionCallError } from '@/lib/domain/errors';
import { readCodeRequest } from '@/lib/storage/code-request-storage';
import { requestSignInCode, useSignInStore } from '@/lib/stores/sign-in-store';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { setDevSettings } from '@/tests/support/services';
import { requestCodeContract, verifyCodeContract } from '@/types/functions/account';
import { syncPullContract } from '@/types/functions/sync';

const VERIFIED = { status: 'verified', customToken: 'token' };

const getButton = (name) => screen.getByRole('button', { name });
const waitForPathname = (pathname) => waitFor(() => expect(screen).toHavePathname(pathname));
const enterCode = (text) => fireEvent.changeText(screen.getByLabelText('Código de acesso'), text);

async function renderWelcome(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  app.services.functions.setHandler(requestCodeContract, () => ({ resendDelayS: 30 }));
  app.services.functions.setHandler(verifyCodeContract, () => VERIFIED);
  return app;
}

async function submitEmail({ user }, email = 'marina@passada.test') {
  await user.press(getButton('Continuar com e-mail'));
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await user.press(getButton('Enviar código'));
}

describe('Welcome', () => {
  test('asks for a connection when offline', async () => {
    await renderWelcome({ settings: { isOffline: true } });
    expect(screen.getByText('Conecte-se para entrar')).toBeOnTheScreen();
  });

  test('shows a refusal and stays', async () => {
    const { services, user } = await renderWelcome();
    services.auth.signIn = () => Promise.reject(new FunctionCallError('permission-denied', ''));
    await user.press(getButton('Continuar com o Google'));
    expect(await screen.findByText(/Não foi possível entrar/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/welcome');
  });

  test('shows no error when the runner cancels the provider', async () => {
    const { services, user } = await renderWelcome();
    services.socialSignIn.requestCredential = async () => null;
    await user.press(getButton('Continuar com a Apple'));
    expect(screen.queryByText(/Não foi possível entrar/)).toBeNull();
  });

  test('offers only the configured providers', async () => {
    const socialSignIn = { ...createFakeSocialSignInService(), providers: ['apple'] };
    await renderWelcome({ services: { socialSignIn } });
    expect(screen.queryByText('Continuar com o Google')).toBeNull();
  });
});

describe('e-mail code', () => {
  test('an invalid address gets a message beside its field', async () => {
    await submitEmail(await renderWelcome(), 'marina@');
    expect(screen.getByRole('alert')).toHaveTextContent(/Digite um e-mail válido/);
  });

  test('the address is sent without capitals or stray spaces', async () => {
    const app = await renderWelcome();
    await submitEmail(app, ' Marina@Passada.test ');
    expect(app.services.functions.getInputs(requestCodeContract)).toEqual([
      { email: 'marina@passada.test' },
    ]);
  });

  test('the rate limit is explained', async () => {
    const app = await renderWelcome();
    app.services.functions.setHandler(requestCodeContract, () => {
      throw new FunctionCallError('resource-exhausted', '');
    });
    await submitEmail(app);
    expect(await screen.findByText(/Muitos códigos foram pedidos/)).toBeOnTheScreen();
  });

  test('a code pasted with spaces takes a new runner to the quiz', async () => {
    await submitEmail(await renderWelcome());
    enterCode(' 123 456 ');
    await waitForPathname('/quiz');
  });

  test.each([
    [{ status: 'wrong', remainingAttemptCount: 4 }, 'Código incorreto. Restam 4 tentativas.'],
    [{ status: 'wrong', remainingAttemptCount: 0 }, /foi bloqueado/],
    [{ status: 'expired' }, /não vale mais/],
  ])('the refusal %j is explained', async (verification, message) => {
    const app = await renderWelcome();
    app.services.functions.setHandler(verifyCodeContract, () => verification);
    await submitEmail(app);
    enterCode('000000');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a code typed offline is kept for the retry', async () => {
    const app = await renderWelcome();
    await submitEmail(app);
    setDevSettings({ isOffline: true });
    enterCode('123456');
    await screen.findByRole('alert');
    setDevSettings({ isOffline: false });
    await app.user.press(getButton('Entrar'));
    await waitForPathname('/quiz');
  });

  test('another code can be requested after the countdown', async () => {
    await submitEmail(await renderWelcome());
    expect(getButton('Reenviar código em 0:30')).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(31_000));
    expect(getButton('Reenviar código')).toBeEnabled();
  });
});

describe('a restart after requesting a code', () => {
  function restartAfter(elapsedMs) {
    return renderWelcome({
      prepare: async ({ functions }) => {
        functions.setHandler(requestCodeContract, () => ({ resendDelayS: 30 }));
        await requestSignInCode('marina@passada.test');
        useSignInStore.setState({ codeRequest: null });
        jest.setSystemTime(Date.now() + elapsedMs);
      },
    });
  }

  test('returns to the code screen with the address', async () => {
    await restartAfter(9 * 60_000);
    expect(await screen.findByText('marina@passada.test')).toBeOnTheScreen();
  });

  test('stays on Welcome once the code has expired', async () => {
    await restartAfter(10 * 60_000);
    expect(screen).toHavePathname('/welcome');
  });

  test('Back discards the stored request', async () => {
    const { user } = await restartAfter(0);
    await user.press(await screen.findByRole('button', { name: 'Voltar' }));
    expect(await readCodeRequest()).toBeNull();
  });

  test('signing in discards the stored request', async () => {
    await restartAfter(0);
    await waitForPathname('/sign-in/code');
    enterCode('123456');
    await waitForPathname('/quiz');
    expect(await readCodeRequest()).toBeNull();
  });
});

describe('first pull on a new phone', () => {
  const profileRecord = {
    formatVersion: 1,
    collection: 'profile',
    id: 'current',
    cursor: 1,
    data: createProfile(),
  };
  const lastPage = { epoch: 'epoch-1', cursor: 1, records: [profileRecord], hasMore: false };

  async function signInWithPull(handlePull) {
    const app = await renderWelcome();
    app.services.functions.setHandler(syncPullContract, handlePull);
    await app.user.press(getButton('Continuar com o Google'));
    return app;
  }

  test('a returning runner waits for the last page and lands on Home', async () => {
    let sendLastPage;
    await signInWithPull(
      jest
        .fn(() => new Promise((resolve) => (sendLastPage = () => resolve(lastPage))))
        .mockReturnValueOnce({ ...lastPage, records: [], hasMore: true }),
    );
    expect(await screen.findByText('Preparando sua conta')).toBeOnTheScreen();
    await act(async () => sendLastPage());
    await waitForPathname('/');
  });

  test('a failed pull offers a retry instead of the quiz', async () => {
    const { user } = await signInWithPull(
      jest.fn(() => lastPage).mockRejectedValueOnce(new FunctionCallError('unavailable', '')),
    );
    await user.press(await screen.findByRole('button', { name: 'Tentar de novo' }));
    await waitForPathname('/');
  });
});
