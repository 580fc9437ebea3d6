import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import type { PushToken } from '../core/services';
import { createGorushPushSender } from './gorush-push-sender';

const HOST = '127.0.0.1';
const DATA = { targetType: 'event', targetId: 'picnic' };
const SUCCESS = { status: 200, body: { counts: 1, logs: [], success: 'ok' } };
const BAD_GATEWAY = { status: 502, body: {} };

type Reply = { status: number; body: object } | 'disconnect' | 'hang';

let server: Server;

function createFailureReply(error: string): Reply {
  const log = { type: 'failed-push', platform: 'ios', token: '*****', message: 'Body', error };
  return { status: 200, body: { counts: 1, logs: [log], success: 'ok' } };
}

/** Answers the n-th request with `replies[n]`. */
async function startGateway(replies: Reply[], timeoutMs?: number) {
  const requests: { authorization?: string; notifications: unknown[] }[] = [];
  server = createServer(async (request, response) => {
    const reply = replies[requests.length];
    const { notifications } = JSON.parse(await text(request));
    requests.push({ authorization: request.headers.authorization, notifications });
    if (reply === 'hang') return;
    if (reply === 'disconnect') response.destroy();
    else response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  const port = await getPort({ host: HOST });
  await once(server.listen(port, HOST), 'listening');

  const sender = createGorushPushSender({
    url: `http://${HOST}:${port}/api/push`,
    accessToken: 'test-token',
    iosBundleId: 'app.crosspaws',
    timeoutMs,
  });
  const sendPush = (platform: PushToken['platform'] = 'ios') =>
    sender.send({ value: 'device-1', platform }, 'Title', 'Body', DATA);
  return { requests, sendPush };
}

afterEach(async () => {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
});

describe('request', () => {
  const content = { tokens: ['device-1'], title: 'Title', message: 'Body', data: { body: DATA } };

  test('an iOS push names the bundle id as its topic', async () => {
    const { requests, sendPush } = await startGateway([SUCCESS]);

    await sendPush('ios');

    expect(requests[0].notifications).toEqual([
      {
        ...content,
        platform: 1,
        topic: 'app.crosspaws',
        push_type: 'alert',
        sound: 'default',
        collapse_id: expect.stringMatching(/^\w{1,64}$/),
      },
    ]);
  });

  test('an Android push uses the updates channel, with no topic', async () => {
    const { requests, sendPush } = await startGateway([SUCCESS]);

    await sendPush('android');

    const notification = { channel_id: 'updates', tag: expect.any(String) };
    expect(requests[0].notifications).toEqual([
      { ...content, platform: 2, android: { priority: 'high', notification } },
    ]);
  });

  test('the access token is sent as a bearer token', async () => {
    const { requests, sendPush } = await startGateway([SUCCESS]);

    await sendPush();

    expect(requests[0].authorization).toBe('Bearer test-token');
  });
});

describe('reply', () => {
  test('an empty log means that the push was sent', async () => {
    const { sendPush } = await startGateway([SUCCESS]);

    await expect(sendPush()).resolves.toBe('sent');
  });

  test.each([
    'BadDeviceToken',
    'Unregistered',
    'ExpiredToken',
    'InvalidRegistration',
    'NotRegistered',
    'Requested entity was not found.',
    'The registration token is not a valid FCM registration token',
  ])('%j rejects the token', async (error) => {
    const { sendPush } = await startGateway([createFailureReply(error)]);

    await expect(sendPush()).resolves.toBe('token-rejected');
  });

  test.each(['ExpiredProviderToken', 'DeviceTokenNotForTopic', 'max capacity reached'])(
    '%j is an error of the gateway, not of the token',
    async (error) => {
      const { sendPush } = await startGateway([createFailureReply(error)]);

      await expect(sendPush()).rejects.toThrow(error);
    },
  );

  test('a push that Gorush dropped for a disabled platform is an error', async () => {
    const { sendPush } = await startGateway([{ status: 200, body: { counts: 0, logs: [] } }]);

    await expect(sendPush('ios')).rejects.toThrow('platform ios disabled');
  });
});

test.each<[Reply, string]>([
  [createFailureReply('PayloadTooLarge'), 'PermanentPushError'],
  [createFailureReply('DeviceTokenNotForTopic'), 'PermanentPushError'],
  [createFailureReply('SenderId mismatch'), 'PermanentPushError'],
  [{ status: 200, body: { counts: 0, logs: [] } }, 'PermanentPushError'],
  [{ status: 400, body: {} }, 'PermanentPushError'],
  [createFailureReply('ExpiredProviderToken'), 'Error'],
  [createFailureReply('max capacity reached'), 'Error'],
  [{ status: 429, body: {} }, 'Error'],
])('the reply %j is thrown as %s', async (reply, name) => {
  const { sendPush } = await startGateway([reply, reply, reply]);

  await expect(sendPush()).rejects.toMatchObject({ name });
});

describe('transport failure', () => {
  test.each<Reply>([BAD_GATEWAY, 'disconnect'])('%j is retried unchanged', async (reply) => {
    const { requests, sendPush } = await startGateway([reply, SUCCESS]);

    await sendPush();

    expect(requests[1]).toEqual(requests[0]);
  });

  test('the third failure is thrown', async () => {
    const { sendPush } = await startGateway([BAD_GATEWAY, BAD_GATEWAY, BAD_GATEWAY, SUCCESS]);

    await expect(sendPush()).rejects.toThrow('status 502');
  });

  test('a refused access token is not retried', async () => {
    const { sendPush } = await startGateway([{ status: 401, body: {} }, SUCCESS]);

    await expect(sendPush()).rejects.toThrow('status 401');
  });

  test('a gateway that never answers times out', async () => {
    const { sendPush } = await startGateway(['hang'], 200);

    await expect(sendPush()).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
