import { listMails } from './dev-server';
import { waitUntil } from './wait-until';

/** The latest code that the local SMTP server received for `email`. */
export function readSignInCode(email: string): Promise<string> {
  return waitUntil(async () => {
    const mails = await listMails(email);
    const code = mails.at(-1)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
    return code;
  });
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
