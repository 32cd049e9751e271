import { once } from 'node:events';
import { appendFile, readFile, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

import { getStackPath } from './stack/paths';
import { LOOPBACK_HOST, type Stack } from './stack/stacks';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The first six-digit number in the text. */
  code: string | undefined;
}

function getInboxPath(stack: Stack): string {
  return getStackPath(stack, 'inbox.jsonl');
}

async function storeEmail(stack: Stack, stream: SMTPServerDataStream): Promise<ReceivedEmail> {
  const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  const email = {
    to: to?.[0]?.address ?? '',
    subject,
    text,
    html,
    code: /\b\d{6}\b/.exec(text)?.[0],
  };
  await appendFile(getInboxPath(stack), `${JSON.stringify(email)}\n`);
  return email;
}

/** Accepts every message, delivers none, and keeps them until the next start. */
export async function startSmtpSink(
  stack: Stack,
  onEmail: (email: ReceivedEmail) => void,
): Promise<void> {
  await writeFile(getInboxPath(stack), '');
  const sink = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      storeEmail(stack, stream).then((email) => {
        onEmail(email);
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message must not stop the stack.
  sink.on('error', (error) => console.error(`[smtp] ${error.message}`));
  await once(sink.listen(stack.ports.smtp, LOOPBACK_HOST), 'listening');
}

/** The messages sent to `address`, oldest first. */
export async function readInbox(stack: Stack, address: string): Promise<ReceivedEmail[]> {
  const lines = (await readFile(getInboxPath(stack), 'utf8')).split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line) as ReceivedEmail).filter(({ to }) => to === address);
}
