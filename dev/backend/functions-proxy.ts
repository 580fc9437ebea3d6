import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { proxy } from 'hono/proxy';
import { getFunctionUrl, getListenHost, LOOPBACK_HOST, type BackendAddresses } from './addresses';
import { startHttpServer } from './http-server';

const PREFLIGHT_MAX_AGE_S = 3600;

/**
 * Serves the Functions emulator's usual URLs on `addresses.ports.functions` and forwards each
 * request to the emulated `dispatch` function. Resolves to its stop function.
 */
export function startFunctionsProxy(addresses: BackendAddresses, emulatorPort: number) {
  const { projectId, ports } = addresses;
  const dispatchUrl = getFunctionUrl(
    { projectId, host: LOOPBACK_HOST, ports: { ...ports, functions: emulatorPort } },
    'dispatch',
  );
  const app = new Hono();
  app.options('*', cors({ maxAge: PREFLIGHT_MAX_AGE_S }));
  app.all(`/${projectId}/:region/:name`, async ({ req }) =>
    proxy(`${dispatchUrl}/${req.param('name')}`, {
      raw: req.raw,
      // A deployed function runs to completion after its caller disconnects.
      signal: null,
    }),
  );
  return startHttpServer(app, getListenHost(addresses), ports.functions);
}
