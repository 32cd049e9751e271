import { sendChatMessage } from '../e2e/chat-steps';
import { expect, test } from '../support/browser';
import { createAiConsent, createCoachRecords, createSettings } from '../support/coach-records';

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

async function captureText(page, app, name, text) {
  await expect(page.getByText(text).last()).toBeVisible();
  await app.capture(name);
}

test('coach chat', async ({ page, app }) => {
  await app.open({ persona: 'free', records: { consent: createAiConsent(true) }, url: '/chat' });
  await captureText(page, app, 'chat-empty', '10 de 10 mensagens');

  await sendChatMessage(page, 'Dormi mal. Faço o treino hoje mesmo assim?');
  await expect(page.getByText('Aplicar no plano')).toBeVisible();
  await app.setDevSettings({ isOffline: true });
  await sendChatMessage(page, 'E o que eu como antes do longão?');
  await captureText(page, app, 'chat-proposal-offline', 'pendente');

  await clickButton(page, 'Aplicar no plano');
  await app.setDevSettings({ isOffline: false });
  await captureText(page, app, 'chat-applied', 'pão com geleia');

  await clickButton(page, 'Denunciar resposta');
  await page.getByRole('radio').first().click();
  await app.capture('chat-report');
  await clickButton(page, 'Fechar');

  await app.setDevSettings({ modelBehavior: 'outage' });
  await sendChatMessage(page, 'Como foi minha semana?');
  await expect(page.getByText('Não enviada')).toBeVisible();
  await sendChatMessage(page, 'Quero contar como foi o treino. '.repeat(40));
  await captureText(page, app, 'chat-failed-long-text', 'Longa demais');

  await sendChatMessage(page, 'to com uma dor forte no peito');
  await captureText(page, app, 'chat-emergency', 'Pare agora');

  await app.setDevSettings({ modelBehavior: 'slow' });
  await sendChatMessage(page, 'Qual é o próximo treino?');
  await expect(page.getByLabel('O treinador está escrevendo')).toBeVisible();
  await app.capture('chat-typing');
});

test('coach chat consent and limit', async ({ page, app }) => {
  await app.open({
    records: createCoachRecords({ consent: createAiConsent(false) }),
    url: '/chat',
  });
  await captureText(page, app, 'chat-no-consent', 'Ver o que é enviado');
  await clickButton(page, 'Ver o que é enviado');
  await clickButton(page, 'Permitir e continuar');

  for (let remainingCount = 9; remainingCount >= 0; remainingCount -= 1) {
    await sendChatMessage(page, 'Qual é o próximo treino?');
    await expect(page.getByText(` ${remainingCount} de 10 mensagens`)).toBeVisible();
  }
  await sendChatMessage(page, 'E a previsão para a prova?');
  await captureText(page, app, 'chat-limit', 'limite do dia');
});

test('reminder and health settings', async ({ page, app }) => {
  async function changeSystemSettings(settings) {
    await app.setDevSettings({ ...settings, isScreenLocked: true });
    await app.setDevSettings({ isScreenLocked: false });
  }

  await app.open({ persona: 'free', records: { settings: createSettings() } });
  await page.setViewportSize({ width: 360, height: 640 });
  await page
    .getByText('Quer um lembrete')
    .evaluate((title) => title.scrollIntoView({ block: 'start' }));
  await app.capture('reminders-prompt');
  await app.navigate('/settings/reminders');
  await captureText(page, app, 'reminders-undetermined', 'Falta permitir');
  await changeSystemSettings({ notificationAccess: 'denied' });
  await captureText(page, app, 'reminders-denied', 'Notificações bloqueadas');
  await changeSystemSettings({ notificationAccess: 'granted' });
  await captureText(page, app, 'reminders-granted', 'Próximos lembretes');

  await app.navigate('/settings/health');
  await captureText(page, app, 'health-off', 'Todas as corridas');
  await page.getByRole('switch', { name: 'Sincronizar corridas' }).click();
  await captureText(page, app, 'health-granted', 'Última sincronização');
  await changeSystemSettings({ healthAccess: 'partial' });
  await captureText(page, app, 'health-partial', 'Acesso parcial');
  await changeSystemSettings({ healthAccess: 'denied' });
  await captureText(page, app, 'health-denied', 'Acesso não permitido');
  await changeSystemSettings({ healthAccess: 'unavailable' });
  await captureText(page, app, 'health-unavailable', 'Indisponível neste aparelho');
});
