import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { createSmtpMailSender } from './smtp-mail-sender';

const HOST = '127.0.0.1';
const MAIL = { to: 'ana@example.com', subject: 'Tu código', text: 'Código: 123456' };

let server: SMTPServer;

async function startServer(options: SMTPServerOptions = {}) {
  const mails: (Email & { recipients: string[] })[] = [];
  const port = await getPort({ host: HOST });
  server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await PostalMime.parse(await text(stream))), recipients });
      callback();
    },
    ...options,
  });
  await new Promise<void>((resolve, reject) => {
    server.on('error', reject).listen(port, HOST, resolve);
  });
  return { mails, config: { host: HOST, port, from: 'Crosspaws <hello@example.com>' } };
}

afterEach(() => new Promise<void>((resolve) => server.close(resolve)));

test('a mail with accents arrives intact', async () => {
  const { mails, config } = await startServer();

  await createSmtpMailSender({ ...config, security: 'none' }).send(MAIL);

  expect(mails).toMatchObject([
    { recipients: [MAIL.to], subject: MAIL.subject, text: expect.stringContaining(MAIL.text) },
  ]);
});

test('by default, a server without STARTTLS receives nothing', async () => {
  const { mails, config } = await startServer();

  await expect(createSmtpMailSender(config).send(MAIL)).rejects.toThrow('STARTTLS');

  expect(mails).toEqual([]);
});

test('a server with an untrusted certificate receives nothing', async () => {
  // smtp-server warns about its built-in certificate, which this test relies on.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { mails, config } = await startServer({ disabledCommands: [] });

  await expect(createSmtpMailSender(config).send(MAIL)).rejects.toMatchObject({
    message: expect.stringContaining('certificate'),
  });

  expect(mails).toEqual([]);
});

test('the configured credentials are used to log in', async () => {
  const logins: unknown[] = [];
  const { config } = await startServer({
    onAuth({ username, password }, _session, callback) {
      logins.push({ user: username, password });
      callback(null, { user: username });
    },
  });
  const credentials = { user: 'crosspaws', password: 'test-password' };

  await createSmtpMailSender({ ...config, security: 'none', credentials }).send(MAIL);

  expect(logins).toEqual([credentials]);
});

test('a line break in the subject adds no header', async () => {
  const { mails, config } = await startServer();
  const subject = 'Hello\r\nBcc: eve@example.com';

  await createSmtpMailSender({ ...config, security: 'none' }).send({ ...MAIL, subject });

  expect(mails[0].bcc).toBeUndefined();
});
