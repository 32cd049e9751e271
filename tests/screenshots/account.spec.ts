import { randomUUID } from 'node:crypto';

import { createSignInEmail } from '@/backend/account/sign-in-email';

import { expect, test } from '../support/browser';
import { createRun } from '../support/records';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

const headers = { 'access-control-allow-origin': '*' };

test('sign-in and restore', async ({ page, app }) => {
  await app.open();
  await app.capture('account-welcome');
  await app.setDevSettings({ isOffline: true });
  await app.capture('account-welcome-offline');
  await app.setDevSettings({ isOffline: false });

  await pressButton(page, 'Continuar com e-mail');
  await app.capture('account-email');
  await page.getByLabel('E-mail', { exact: true }).fill('marina@');
  await pressButton(page, 'Enviar código');
  await app.capture('account-email-invalid');

  const email = `marina.albuquerque.${randomUUID().slice(0, 8)}@corredores.passada.test`;
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await pressButton(page, 'Enviar código');
  const codeField = page.getByLabel('Código de acesso');
  await codeField.fill('482');
  await app.capture('account-code');
  await codeField.fill('000000');
  await expect(page.getByText('Código incorreto')).toBeVisible();
  await app.capture('account-code-wrong');

  const heldPulls = [];
  await page.route('**/syncPull', (route) => heldPulls.push(route));
  await codeField.fill(await app.readSignInCode(email));
  await expect(page.getByText('Preparando sua conta')).toBeVisible();
  await app.capture('account-restore');
  await page.route('**/syncPull', (route) => route.fulfill({ status: 503, headers }));
  await heldPulls[0].fulfill({ status: 503, headers });
  await expect(page.getByText('Não deu para buscar seus dados')).toBeVisible();
  await app.capture('account-restore-failed');
  await app.setDevSettings({ isOffline: true });
  await app.capture('account-restore-offline');
});

test('sync states and session renewal', async ({ page, app }) => {
  const account = await app.open({ persona: 'free' });
  await pressButton(page, 'Sincronização: Tudo sincronizado');
  await app.capture('sync-synced');
  await app.setDevSettings({ isOffline: true });
  await app.capture('sync-offline');
  await account.dependencies.auth.updateUser(account.userId, { disabled: true });
  await app.setDevSettings({ isOffline: false });
  await expect(page.getByRole('heading', { name: 'Sessão expirada' })).toBeVisible();
  await app.capture('sync-expired');
  await pressButton(page, 'Fechar');
  await app.capture('account-expired-home');
  await pressButton(page, 'Entrar de novo');
  await app.capture('account-renewal');
});

test('a run in conflict', async ({ page, app }) => {
  const { userId } = await app.open({ persona: 'free' });
  await page.route('**/syncPush', (route) => {
    const results = route
      .request()
      .postDataJSON()
      .data.changes.map(({ collection, id }) => {
        const data = createRun({ id, userId, rpe: 4 });
        const record = { formatVersion: 1, collection, id, cursor: 1, data };
        return collection === 'run' ? { status: 'conflict', record } : { status: 'rejected' };
      });
    return route.fulfill({ headers, json: { result: { results } } });
  });
  await app.navigate('/run/manual');
  await page.getByRole('textbox', { name: 'Distância' }).fill('5,2');
  await page.getByRole('textbox', { name: 'Tempo' }).fill('31:10');
  await pressButton(page, /^Salvar/);
  await page.getByRole('tab', { name: 'Hoje' }).click();
  await pressButton(page, 'Sincronização: Corrida com duas versões');
  await app.capture('sync-conflict');
  await pressButton(page, /^Corrida de/);
  await page.getByRole('radio', { name: 'Neste celular' }).click();
  await app.capture('sync-conflict-run');
});

test('sign-out and deletion', async ({ page, app }) => {
  await app.open({ persona: 'free', url: '/profile' });
  await page.getByRole('button', { name: 'Excluir conta' }).evaluate((row) => row.scrollIntoView());
  await app.capture('account-section');
  await pressButton(page, 'Sair da conta');
  await app.capture('account-sign-out');
  await pressButton(page, 'Cancelar');
  await pressButton(page, 'Excluir conta');
  await app.capture('account-delete');
  await app.setDevSettings({ isOffline: true });
  await pressButton(page, 'Excluir para sempre');
  await expect(page.getByText('Conecte-se à internet')).toBeVisible();
  await app.capture('account-delete-offline');
  await app.setDevSettings({ isOffline: false });
  await pressButton(page, 'Excluir para sempre');
  await expect(page.getByText('Sua conta foi excluída')).toBeVisible();
  await app.capture('account-deleted');
});

test('the sign-in e-mail', async ({ page, app }) => {
  await page.setContent(createSignInEmail('marina@passada.test', '482913').html);
  await app.capture('account-sign-in-email');
});
