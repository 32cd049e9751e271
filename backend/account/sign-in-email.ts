import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/types/functions/account';

import type { MailMessage } from '../services/mailer';

const TITLE = 'Seu código de acesso';
const INSTRUCTION = `Digite este código no Passada para entrar. Ele vale por ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos.`;
const WARNING =
  'Não compartilhe o código com ninguém. Se você não pediu para entrar, pode ignorar este e-mail.';
const TAGLINE = 'Da primeira passada à linha de chegada.';

// Mail clients support only tables and inline styles. The colours are those of the app's theme.
function createHtml(code: string): string {
  return `<!doctype html>
<html lang="pt-BR">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${TITLE}</title>
</head>
<body style="margin:0;background:#000000">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#000000">
<tr><td align="center" style="padding:40px 20px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<tr><td style="padding:0 4px 20px;color:#FFD700;font-size:24px;font-weight:700;letter-spacing:-0.4px">Passada</td></tr>
<tr><td bgcolor="#141414" style="padding:28px;border:1px solid #262626;border-radius:28px">
<h1 style="margin:0;color:#FFFFFF;font-size:24px;letter-spacing:-0.5px">${TITLE}</h1>
<p style="margin:12px 0 24px;color:#A9A9A9;font-size:15px;line-height:22px">${INSTRUCTION}</p>
<p style="margin:0;padding:18px 0 18px 8px;border-radius:20px;background:#FFD700;color:#000000;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:24px 0 0;color:#A9A9A9;font-size:13px;line-height:19px">${WARNING}</p>
</td></tr>
<tr><td style="padding:20px 4px 0;color:#8A8A8A;font-size:13px">${TAGLINE}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>`;
}

export function createSignInEmail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} é o seu código do Passada`,
    text: [`${TITLE}: ${code}`, INSTRUCTION, WARNING].join('\n\n'),
    html: createHtml(code),
  };
}
