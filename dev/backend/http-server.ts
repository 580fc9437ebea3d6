import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** Resolves, once `app` is listening, to a function that stops the server. */
export async function startHttpServer(app: Hono, host: string, port: number) {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  // Closing an idle connection races with a busy client that is about to reuse it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');
  return async function stopHttpServer(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  };
}
