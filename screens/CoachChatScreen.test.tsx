import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { FunctionCallError } from '@/lib/domain/errors';
import { getRecords } from '@/lib/stores/record-store';
import {
  createAiConsent,
  createChatMessage,
  createChatMessages,
  createCoachRecords,
} from '@/tests/support/coach-records';
import { renderApp } from '@/tests/support/render-app';
import { coachChatContract, getChatQuotaContract } from '@/types/functions/chat';
import { createTicketContract } from '@/types/functions/premium';

const ANSWER = {
  reply: { kind: 'answer', text: 'Vá com calma.', change: null },
  quota: { limit: 10, remainingCount: 6 },
};

function openChat({ records, settings, handler = () => ANSWER, remainingCount = 7 } = {}) {
  return renderApp({
    url: '/chat',
    records: createCoachRecords(records),
    settings,
    prepare: ({ functions }) => {
      functions.setHandler(coachChatContract, handler);
      functions.setHandler(getChatQuotaContract, () => ({ limit: 10, remainingCount }));
    },
  });
}

function openProposal(change) {
  const [workout] = createCoachRecords().workout;
  const proposal = { change: { workoutId: workout.id, ...change }, workout, isApplied: false };
  return openChat({ records: { chatMessage: createChatMessage({ role: 'coach', proposal }) } });
}

const getField = () => screen.getByLabelText('Mensagem para o treinador');

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function sendText(user, text) {
  fireEvent.changeText(getField(), text);
  await pressButton(user, 'Enviar');
}

describe('sending', () => {
  it('shows the reply and the new count', async () => {
    const { user } = await openChat();
    await sendText(user, 'Posso correr?');
    expect(await screen.findByText('Vá com calma.')).toBeOnTheScreen();
    expect(screen.getByText('IA · restam 6 de 10 mensagens')).toBeOnTheScreen();
  });

  it('shows the typing indicator until the reply arrives', async () => {
    const response = {};
    const { user } = await openChat({
      handler: () => new Promise((resolve) => (response.resolve = resolve)),
    });
    await pressButton(user, 'O que é fartlek?');
    expect(await screen.findByLabelText('O treinador está escrevendo')).toBeOnTheScreen();
    await act(async () => response.resolve(ANSWER));
    await waitFor(() => expect(screen.queryByLabelText('O treinador está escrevendo')).toBeNull());
  });

  it('marks an offline message as pending', async () => {
    const { user } = await openChat({ settings: { isOffline: true } });
    await sendText(user, 'Posso correr?');
    expect(await screen.findByText('pendente')).toBeOnTheScreen();
  });

  it('retries a failed message', async () => {
    const chatMessage = createChatMessage({ state: 'failed' });
    const { user } = await openChat({ records: { chatMessage } });
    await pressButton(user, /Tentar de novo/);
    expect(await screen.findByText('Vá com calma.')).toBeOnTheScreen();
  });

  it('shows the limit notice for a message over the limit', async () => {
    const handler = () => {
      throw new FunctionCallError('resource-exhausted', 'Test failure.');
    };
    const { user } = await openChat({ handler, remainingCount: 0 });
    await sendText(user, 'Mais uma');
    expect(await screen.findByText('Não enviada: limite do dia')).toBeOnTheScreen();
    expect(screen.getByText('Limite de hoje atingido')).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  it.each([
    ['empty', '  ', 'Escreva sua pergunta antes de enviar.'],
    ['oversized', 'a'.repeat(1200), 'Longa demais: 1.200 de 1.000 caracteres.'],
  ])('is kept, with an error, when it is %s', async (_, text, error) => {
    const { user } = await openChat();
    await sendText(user, text);
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(getField().props.value).toBe(text);
  });

  it('is kept, with an error, when the disk is full', async () => {
    const { user } = await openChat({ settings: { isStorageFull: true } });
    await sendText(user, 'Posso correr?');
    expect(await screen.findByText(/sem espaço/)).toBeOnTheScreen();
    expect(getField().props.value).toBe('Posso correr?');
  });

  it('is kept when an oversized message is answered as an emergency', async () => {
    const text = `${'a '.repeat(600)}desmaiei`;
    const { user } = await openChat();
    await sendText(user, text);
    await screen.findByText('Pare agora e peça ajuda');
    expect(getField().props.value).toBe(text);
  });

  it('is kept after leaving the screen', async () => {
    await openChat();
    fireEvent.changeText(getField(), 'Posso corr');
    act(() => router.replace('/settings/reminders'));
    act(() => router.replace('/chat'));
    expect(await screen.findByDisplayValue('Posso corr')).toBeOnTheScreen();
  });
});

describe('AI consent', () => {
  const records = { consent: createAiConsent(false) };

  it('sends the question once it is granted', async () => {
    const { user } = await openChat({ records });
    await sendText(user, 'Posso correr?');
    await pressButton(user, 'Permitir e continuar');
    expect(await screen.findByText('Vá com calma.')).toBeOnTheScreen();
  });

  it('sends nothing when it is declined', async () => {
    const { user, services } = await openChat({ records });
    await sendText(user, 'Posso correr?');
    await pressButton(user, 'Continuar sem IA');
    expect(services.functions.getInputs(coachChatContract)).toEqual([]);
  });
});

describe('an emergency', () => {
  it('offers a call to SAMU without asking for consent', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { user } = await openChat({ records: { consent: createAiConsent(false) } });
    await sendText(user, 'n consigo respirar');
    await pressButton(user, 'Ligar para o SAMU (192)');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:192');
  });

  it.each([
    ['in an oversized message', `${'a '.repeat(600)}desmaiei`, {}],
    ['when the disk is full', 'desmaiei', { isStorageFull: true }],
  ])('is answered %s', async (_, text, settings) => {
    const { user } = await openChat({ settings });
    await sendText(user, text);
    expect(await screen.findByText('Pare agora e peça ajuda')).toBeOnTheScreen();
  });
});

describe('a proposal', () => {
  const getWorkoutDate = () => getRecords().workout.get('intervals').date;

  it('changes nothing until it is applied', async () => {
    const change = { kind: 'move', workoutId: 'intervals', date: '2027-01-13' };
    const handler = () => ({ ...ANSWER, reply: { ...ANSWER.reply, change } });
    const { user } = await openChat({ handler });
    await sendText(user, 'Dormi mal');
    expect(await screen.findByText('Mover 6 × 400 m')).toBeOnTheScreen();
    expect(getWorkoutDate()).toBe('2027-01-12');
  });

  it('is applied with one tap', async () => {
    const { user } = await openProposal({ kind: 'move', date: '2027-01-13' });
    await pressButton(user, 'Aplicar no plano');
    expect(await screen.findByText('Aplicado')).toBeOnTheScreen();
    expect(getWorkoutDate()).toBe('2027-01-13');
  });

  it('asks to be applied despite a warning', async () => {
    await openProposal({ kind: 'move', date: '2027-01-16' });
    expect(screen.getByRole('button', { name: 'Aplicar mesmo assim' })).toBeOnTheScreen();
  });

  it("cannot be applied when the plan's rules refuse it", async () => {
    await openProposal({ kind: 'move', date: '2027-01-20' });
    expect(screen.getByText('Mover 6 × 400 m')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Aplicar/ })).toBeNull();
  });
});

it('reports a reply to support', async () => {
  const chatMessage = createChatMessage({ role: 'coach', text: 'Corra o dobro.' });
  const { user, services } = await openChat({ records: { chatMessage } });
  await pressButton(user, 'Denunciar resposta');
  await user.press(screen.getByRole('radio', { name: 'Pode fazer mal à saúde' }));
  await pressButton(user, 'Enviar denúncia');
  await screen.findByText('Resposta denunciada');
  expect(services.functions.getInputs(createTicketContract)[0].text).toBe(
    'Denúncia de uma resposta do treinador. Motivo: Pode fazer mal à saúde.\n\nCorra o dobro.',
  );
});

it.each([20, 1000])('opens a thread of %d by mounting its 10 newest messages', async (count) => {
  await openChat({ records: { chatMessage: createChatMessages(count) } });
  const messages = screen.getAllByText(/^Mensagem \d+$/);
  expect(messages).toHaveLength(10);
  expect(messages[0]).toHaveTextContent(`Mensagem ${count - 1}`);
});
