import type { ServerContext } from '@crosspaws/functions/core/context';
import { createSmtpMailSender } from '@crosspaws/functions/mail/smtp-mail-sender';
import { createGorushPushSender } from '@crosspaws/functions/notifications/gorush-push-sender';
import {
  verifyDeployment,
  type Deployment,
} from '@crosspaws/functions/operator/verify/verify-deployment';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { getFunctionsUrl, LOOPBACK_HOST } from '../../../dev/backend/addresses';
import { createFakeMediaStorage } from '../../../dev/backend/fake-media-storage';
import { findFreePort } from '../../../dev/backend/free-ports';
import { startHttpServer } from '../../../dev/backend/http-server';
import { backendAddresses } from '../../support/backend-addresses';
import { createTestContext } from '../../support/server-context';
import { addTeardown } from '../../support/teardown';

const GATEWAY_TOKEN = 'gateway-token';

async function startServer(app: Hono): Promise<string> {
  const port = await findFreePort();
  addTeardown(await startHttpServer(app, LOOPBACK_HOST, port));
  return `http://${LOOPBACK_HOST}:${port}`;
}

function runVerification(deployment: Deployment, overrides?: Partial<ServerContext>) {
  const pushSender = createGorushPushSender({
    url: deployment.pushGatewayUrl,
    accessToken: GATEWAY_TOKEN,
    iosBundleId: 'com.example.crosspaws',
  });
  return verifyDeployment(createTestContext({ pushSender, ...overrides }), deployment);
}

test('passes every check of a correct deployment', async () => {
  const gateway = new Hono();
  gateway.post('*', bearerAuth({ token: GATEWAY_TOKEN }), ({ json }) =>
    json({ counts: 1, logs: [{ error: 'BadDeviceToken' }] }),
  );

  const report = await runVerification({
    functionsUrl: getFunctionsUrl(backendAddresses),
    pushGatewayUrl: await startServer(gateway),
  });

  expect(report).toMatch(/^([\w ]+: OK\n?){8}$/);
});

describe('a faulty deployment', () => {
  let report: string;

  beforeAll(async () => {
    const functions = new Hono();
    functions.post('/presence/*', ({ text }) => text('Forbidden', 403));
    functions.post('/api/verifySignInCode', ({ json }) => json({ error: {} }, 500));
    functions.post('/api/*', ({ json }) =>
      json({ error: { details: { errorCode: 'unavailable' } } }, 503),
    );
    const openServer = new Hono();
    openServer.all('*', ({ json }) => json({ counts: 1, logs: [] }));
    const openUrl = await startServer(openServer);
    const mailSender = createSmtpMailSender({
      host: LOOPBACK_HOST,
      port: await findFreePort(),
      from: 'hello@example.com',
    });

    report = await runVerification(
      { functionsUrl: await startServer(functions), pushGatewayUrl: openUrl },
      { mailSender, mediaStorage: createFakeMediaStorage(openUrl) },
    ).catch(String);
  });

  test('fails the command', () => {
    expect(report).toMatch(/^\w*Error: /);
  });

  test.each([
    'api does not serve checkSession',
    'presence is not public',
    'routing is not deployed',
    'Service Account Token Creator',
    'Public bucket: Anyone can list it',
    'Private bucket: Anyone can read its files',
    'Mail: Error: connect ECONNREFUSED',
    'without PUSH_GATEWAY_TOKEN gets status 200',
    'Set core.sync to true',
  ])('is reported with "%s"', (problem) => {
    expect(report).toContain(problem);
  });
});
