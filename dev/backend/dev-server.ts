import { once } from 'node:events';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { getListenHost, LOOPBACK_HOST, type BackendAddresses } from './addresses';
import type { SentMail } from './dev-server-client';
import { startHttpServer } from './http-server';
import type { Log } from './log';
import { createMailServer } from './mail-server';
import { createMediaRoutes } from './media-routes';
import { BASEMAP_PATH } from './paths';
import { createPushRoutes } from './push-routes';

interface DevServerOptions {
  addresses: BackendAddresses;
  log: Log;
}

function createApp({ addresses, log }: DevServerOptions, mails: SentMail[]) {
  const app = new Hono();
  app.use(cors());
  app.route('/media', createMediaRoutes());
  app.route('/pushes', createPushRoutes(log));
  app.get('/mails', (context) => {
    const to = context.req.query('to');
    return context.json(mails.filter((mail) => !to || mail.to === to));
  });
  app.get('/addresses', (context) => context.json(addresses));
  app.get('/basemap.json', serveStatic({ path: BASEMAP_PATH }));
  return app;
}

/** Serves the state of the fakes over HTTP and receives mail. Resolves to its stop function. */
export async function startDevServer(options: DevServerOptions) {
  const { ports } = options.addresses;
  const host = getListenHost(options.addresses);
  const mails: SentMail[] = [];
  const mailServer = createMailServer((mail) => {
    mails.push(mail);
    options.log(`[mail] ${mail.to}: ${mail.subject}\n${mail.text.trim()}`);
  });
  await once(mailServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  const stopHttpServer = await startHttpServer(createApp(options, mails), host, ports.devServer);

  return async function stopDevServer(): Promise<void> {
    await stopHttpServer();
    await new Promise<void>((resolve) => mailServer.close(resolve));
  };
}
