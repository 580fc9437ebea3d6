import { SECOND_MS } from '@crosspaws/domain/core/time';
import { createTransport } from 'nodemailer';
import type { MailSender } from '../core/services';

/** A user waits for the sign-in code, and nodemailer's defaults are up to ten minutes. */
const TIMEOUT_MS = 10 * SECOND_MS;

export const SMTP_SECURITY_MODES = ['starttls', 'tls', 'none'] as const;

export interface SmtpConfig {
  host: string;
  port: number;
  /** The `From` header, such as `Crosspaws <hello@example.com>`. */
  from: string;
  /** `starttls`, the default, sends nothing to a server that cannot upgrade the connection. */
  security?: (typeof SMTP_SECURITY_MODES)[number];
  credentials?: { user: string; password: string };
}

export function createSmtpMailSender(config: SmtpConfig): MailSender {
  const { host, port, from, security = 'starttls', credentials } = config;
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: credentials && { user: credentials.user, pass: credentials.password },
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      // nodemailer parses a string as an address list; an object is always one recipient.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
