import { createCoachMessages } from '@/backend/chat/coach-prompt';
import { FunctionCallError } from '@/lib/domain/errors';
import {
  createAiConsent,
  createChatMessage,
  createCoachRecords,
} from '@/tests/support/coach-records';
import { createProfile, createRun, createWorkout, USER_ID } from '@/tests/support/records';
import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';
import { coachChatContract } from '@/types/functions/chat';

import { retryQuestion, sendQuestion } from './chat-actions';
import { startChatDelivery, useChatDeliveryStore } from './chat-delivery';
import { selectThread } from './chat-messages';
import { closeRecords, deleteRecord, getRecords, openRecords } from './record-store';

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

function echoQuestion({ text }) {
  return {
    reply: { kind: 'answer', text: `Re: ${text}`, change: null },
    quota: { limit: 10, remainingCount: 9 },
  };
}

function failWith(code) {
  return () => {
    throw new FunctionCallError(code, 'Test failure.');
  };
}

async function startChat({ records, settings, handler = echoQuestion } = {}) {
  const { functions } = await openTestAccount({ records: createCoachRecords(records), settings });
  functions.setHandler(coachChatContract, handler);
  registerCleanup(startChatDelivery());
  await flushTasks();
  return functions;
}

async function sendAndFlush(...texts) {
  for (const text of texts) await sendQuestion(text);
  await flushTasks();
}

function listThread() {
  return selectThread(getRecords())
    .map(({ text, state }) => `${text} (${state})`)
    .reverse();
}

it('keeps an offline message pending across a restart', async () => {
  await startChat({ settings: { isOffline: true } });
  await sendAndFlush('Um');
  await closeRecords();
  await openRecords(USER_ID);
  expect(listThread()).toEqual(['Um (pending)']);
});

it('sends a message that was pending at launch', async () => {
  await startChat({
    records: { chatMessage: createChatMessage({ text: 'Um', state: 'pending' }) },
  });
  expect(listThread()).toEqual(['Um (sent)', 'Re: Um (sent)']);
});

it('sends offline messages in order, each with the replies before it', async () => {
  const functions = await startChat({ settings: { isOffline: true } });
  await sendAndFlush('Um', 'Dois');
  setDevSettings({ isOffline: false });
  await flushTasks();
  expect(functions.getInputs(coachChatContract)).toMatchObject([
    { text: 'Um', history: [] },
    { text: 'Dois', history: [{ text: 'Um' }, { text: 'Re: Um' }] },
  ]);
});

it('marks a message failed when the model is unavailable', async () => {
  await startChat({ handler: failWith('unavailable') });
  await sendAndFlush('Um');
  expect(listThread()).toEqual(['Um (failed)']);
});

it('leaves a message pending when the connection drops during the request', async () => {
  const handler = () => {
    setDevSettings({ isOffline: true });
    return failWith('network')();
  };
  await startChat({ handler });
  await sendAndFlush('Um');
  expect(listThread()).toEqual(['Um (pending)']);
});

it('retries a failed message under the same id', async () => {
  const question = createChatMessage({ state: 'failed' });
  const functions = await startChat({ records: { chatMessage: question } });
  await retryQuestion(question);
  await flushTasks();
  expect(functions.getInputs(coachChatContract)).toMatchObject([{ messageId: 'message-1' }]);
});

it('sends nothing after AI consent is withdrawn', async () => {
  const chatMessage = createChatMessage({ state: 'pending' });
  const functions = await startChat({ records: { chatMessage, consent: createAiConsent(false) } });
  expect(functions.getInputs(coachChatContract)).toEqual([]);
});

it('reports a reply that could not be stored', async () => {
  const handler = (input) => {
    setDevSettings({ isStorageFull: true });
    return echoQuestion(input);
  };
  await startChat({ handler });
  await sendAndFlush('Um');
  expect(useChatDeliveryStore.getState().storageError.message).toMatch(/disk is full/);
});

it('does not store a reply in the account that was opened during the request', async () => {
  const handler = async (input) => {
    await closeRecords();
    await openRecords('runner-2');
    return echoQuestion(input);
  };
  await startChat({ handler });
  await sendAndFlush('Um');
  expect(listThread()).toEqual([]);
});

it('does not restore a question that was deleted during the request', async () => {
  const handler = async (input) => {
    await deleteRecord('chatMessage', input.messageId);
    return echoQuestion(input);
  };
  await startChat({ handler });
  await sendAndFlush('Um');
  expect(listThread()).toEqual([]);
});

it.each([
  ['offline', { settings: { isOffline: true } }],
  ['over the limit', { handler: failWith('resource-exhausted') }],
  ['without AI consent', { records: { consent: createAiConsent(false) } }],
])('answers an emergency %s', async (_, options) => {
  await startChat(options);
  await sendAndFlush('to com dor no peito');
  expect(selectThread(getRecords())[0]).toMatchObject({
    isEmergency: true,
    text: expect.stringContaining('SAMU (192)'),
  });
});

it("sends the model no name, e-mail address or route from the runner's records", async () => {
  const note = 'Marina Souza, marina@example.com, -23.5874 -46.6576';
  const records = {
    user: {
      id: USER_ID,
      authId: USER_ID,
      displayName: 'Marina Souza',
      createdAt: '2027-01-11T09:00:00.000Z',
      locale: 'pt-BR',
    },
    profile: createProfile({ injuryNotes: note }),
    workout: createWorkout({ status: 'skipped', skipReason: note }),
    run: createRun({ routeThumbnail: 'route-outline' }),
  };
  const functions = await startChat({ records });
  await sendAndFlush('Como foi minha semana?');

  const [input] = functions.getInputs(coachChatContract);
  const prompt = JSON.stringify(createCoachMessages(input));
  expect(input.context).toMatchObject({ plan: { workouts: [{}] }, recentRuns: [{}] });
  expect(prompt).not.toMatch(/Marina|Souza|@|23\.58|46\.65|route-outline|runner-1/);
});
