import { expect, test } from '../support/browser';
import { createCoachRecords } from '../support/coach-records';
import { sendChatMessage } from './chat-steps';

test('10. Chat limit: a free runner gets a limit notice on the 11th message', async ({
  page,
  app,
}) => {
  await app.open({ records: createCoachRecords(), url: '/chat' });
  for (let sentCount = 1; sentCount <= 10; sentCount += 1) {
    await sendChatMessage(page, `Pergunta ${sentCount}`);
    await expect(page.getByText(` ${10 - sentCount} de 10 mensagens`)).toBeVisible();
  }

  await sendChatMessage(page, 'Pergunta 11');

  await expect(page.getByText('Não enviada: limite do dia')).toBeVisible();
  await expect(page.getByText('Limite de hoje atingido')).toBeVisible();
});
