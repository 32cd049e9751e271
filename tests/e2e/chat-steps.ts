export async function sendChatMessage(page, text) {
  await page.getByRole('textbox', { name: 'Mensagem para o treinador' }).fill(text);
  await page.getByRole('button', { name: 'Enviar', exact: true }).click();
}
