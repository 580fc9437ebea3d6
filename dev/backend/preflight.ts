import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { CommandError } from '../../scripts/run-command';

const INSTALL_HINTS = {
  java: 'Java is not on PATH. Install a JDK, version 17 or later.',
  firebase: 'The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14',
};

export async function assertPrerequisites(): Promise<void> {
  for (const [command, hint] of Object.entries(INSTALL_HINTS)) {
    if (!(await which(command, { nothrow: true }))) throw new CommandError(hint);
  }
}

export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer();
    try {
      await once(server.listen(port, host), 'listening');
    } catch (cause) {
      const message = `Port ${port} (${name}) is in use. Is "npm run dev" already running?`;
      throw new CommandError(message, { cause });
    }
    server.close();
  }
}
