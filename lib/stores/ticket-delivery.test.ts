import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';
import { createTicketContract } from '@/types/functions/premium';

import {
  deliverTickets,
  startTicketDelivery,
  submitTicket,
  usePendingTickets,
} from './ticket-delivery';

async function openOfflineAccount() {
  const { functions } = await openTestAccount({ settings: { isOffline: true } });
  functions.setHandler(createTicketContract, () => ({}));
  return functions;
}

const getSentTexts = (functions) =>
  functions.getInputs(createTicketContract).map(({ text }) => text);

test('sends tickets written offline, in order, on reconnection', async () => {
  const functions = await openOfflineAccount();
  registerCleanup(startTicketDelivery());
  await submitTicket(' Primeira ');
  await submitTicket('Segunda');
  setDevSettings({ isOffline: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(getSentTexts(functions)).toEqual(['Primeira', 'Segunda']);
});

test('sends a stored ticket at the next launch', async () => {
  const functions = await openOfflineAccount();
  const stopDelivery = startTicketDelivery();
  await submitTicket('Antes de fechar o app');
  await jest.advanceTimersByTimeAsync(0);
  stopDelivery();
  setDevSettings({ isOffline: false });
  registerCleanup(startTicketDelivery());
  await jest.advanceTimersByTimeAsync(0);
  expect(getSentTexts(functions)).toEqual(['Antes de fechar o app']);
});

test('keeps a ticket pending when the server fails', async () => {
  await openTestAccount();
  await submitTicket('Ajuda');
  await expect(deliverTickets()).rejects.toThrow();
  expect(usePendingTickets.getState()).toMatchObject([{ text: 'Ajuda' }]);
});
