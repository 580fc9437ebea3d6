import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { SentMail } from './dev-server-client';

const CLOSE_TIMEOUT_MS = 100;

async function parseMail(stream: Readable, to: string): Promise<SentMail> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to, subject, text };
}

/** An SMTP server that accepts every message and relays none. */
export function createMailServer(onMail: (mail: SentMail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, { envelope }, callback) {
      parseMail(stream, envelope.rcptTo[0].address)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
}
