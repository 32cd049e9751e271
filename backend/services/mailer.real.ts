import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

// Nodemailer's defaults are minutes long, and the runner is waiting on the sign-in screen.
const TIMEOUT_MS = 10_000;

/** `url` is an `smtp://` or `smtps://` URL with the credentials in it. */
export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}
