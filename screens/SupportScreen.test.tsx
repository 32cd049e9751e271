import { screen } from '@testing-library/react-native';

import { FunctionCallError } from '@/lib/domain/errors';
import { createTicket } from '@/tests/support/premium';
import { createPremiumServer } from '@/tests/support/premium-server';
import { createProfile } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { setDevSettings } from '@/tests/support/services';
import { createTicketContract } from '@/types/functions/premium';

const FIELD_LABEL = 'Como podemos ajudar?';

async function renderSupport({ url = '/support', settings, ticket, error } = {}) {
  const { functions, publish } = createPremiumServer();
  functions.setHandler(createTicketContract, (input) => {
    if (error) throw error;
    publish('ticket', createTicket(input));
    return {};
  });
  if (ticket) publish('ticket', ticket);
  const records = { profile: createProfile() };
  return (await renderApp({ url, settings, records, services: { functions } })).user;
}

async function sendMessage(user, text) {
  await user.paste(await screen.findByLabelText(FIELD_LABEL), text);
  await user.press(screen.getByRole('button', { name: 'Enviar mensagem' }));
}

test('keeps a message written offline pending until the connection returns', async () => {
  await sendMessage(await renderSupport({ settings: { isOffline: true } }), 'O GPS parou.');
  expect(await screen.findByText('Pendente')).toBeVisible();
  setDevSettings({ isOffline: false });
  expect(await screen.findByText('Em análise')).toBeVisible();
});

test.each([
  ['resource-exhausted', /O limite é de 10 mensagens por dia/],
  ['internal', 'Não deu certo. Tente de novo.'],
])('explains a resend that fails with %s', async (code, message) => {
  const user = await renderSupport({ error: new FunctionCallError(code, 'Refused.') });
  await sendMessage(user, 'O GPS parou.');
  await user.press(await screen.findByRole('button', { name: 'Enviar agora' }));
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("shows the support agent's reply", async () => {
  await renderSupport({ ticket: createTicket({ status: 'answered', reply: 'Já corrigimos.' }) });
  expect(await screen.findByText('Já corrigimos.')).toBeVisible();
});

test.each([
  ['Escreva sua mensagem.', '   '],
  ['Use até 2.000 caracteres. Sua mensagem tem 2.001.', 'a'.repeat(2001)],
])('refuses a message with "%s"', async (error, text) => {
  await sendMessage(await renderSupport(), text);
  expect(await screen.findByText(error)).toBeVisible();
});

test('keeps the text when the phone has no space for it', async () => {
  await sendMessage(await renderSupport({ settings: { isStorageFull: true } }), 'O GPS parou.');
  await screen.findByText(/O celular está sem espaço/);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('O GPS parou.');
});

test('asks before leaving with unsent text', async () => {
  const user = await renderSupport({ url: '/profile' });
  await user.press(await screen.findByRole('button', { name: 'Suporte' }));
  await user.paste(await screen.findByLabelText(FIELD_LABEL), 'O GPS');
  await user.press(screen.getByRole('button', { name: 'Voltar' }));
  expect(await screen.findByText('Descartar a mensagem?')).toBeOnTheScreen();
});
