import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { backendAddresses } from '../backend-addresses';
import { addTeardown } from '../teardown';

const REQUEST_LINE_PATTERN = /^POST \S+ HTTP\/1\.1\r\n/;

/** Adds `X-Forwarded-For`, as Google's front end does. Signed-out callables are limited by it. */
function createHeaderInjector(clientAddress: string): Transform {
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      const text = chunk
        .toString('latin1')
        .replace(REQUEST_LINE_PATTERN, `$&X-Forwarded-For: ${clientAddress}\r\n`);
      callback(null, Buffer.from(text, 'latin1'));
    },
  });
}

/** Forwards a free loopback port to an emulator, so that a test can cut one client's connection. */
export async function startTcpProxy(targetPort: number) {
  const { host } = backendAddresses;
  const clientAddress = [10, ...randomBytes(3)].join('.');
  const clientSockets = new Set<Socket>();
  let isConnected = true;
  let textOfUnansweredRequest: string | null = null;

  function forwardConnection(client: Socket): void {
    if (!isConnected) {
      client.resetAndDestroy();
      return;
    }
    const target = connect({ host, port: targetPort, noDelay: true });
    clientSockets.add(client);
    client.on('data', (chunk) => {
      if (textOfUnansweredRequest === null || !chunk.includes(textOfUnansweredRequest)) return;
      textOfUnansweredRequest = null;
      target.prependOnceListener('data', () => client.destroy());
    });
    // A socket error closes both sockets, which is how it reaches the client.
    pipeline(client, createHeaderInjector(clientAddress), target, client, () =>
      clientSockets.delete(client),
    );
  }

  function setConnected(value: boolean): void {
    isConnected = value;
    if (isConnected) return;
    for (const socket of clientSockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, forwardConnection).listen(0, host);
  await once(server, 'listening');
  addTeardown(async () => {
    setConnected(false);
    await once(server.close(), 'close');
  });

  return {
    port: (server.address() as AddressInfo).port,
    setConnected,
    /** Forwards the next request that contains `requestText`, then disconnects instead of replying. */
    loseNextReply(requestText: string) {
      textOfUnansweredRequest = requestText;
    },
  };
}
