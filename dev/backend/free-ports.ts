import { randomUUID } from 'node:crypto';
import { range, shuffle } from 'es-toolkit';
import getPort from 'get-port';
import { LOOPBACK_HOST, type BackendAddresses } from './addresses';

/** Below the ephemeral range, where an outgoing connection can take a port before its server binds. */
const CANDIDATE_PORTS = range(20_000, 32_768);

export function findFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST, port: shuffle(CANDIDATE_PORTS) });
}

/** Free ports and a new project id, which let several backends run side by side. */
export async function createIsolatedAddresses(): Promise<BackendAddresses> {
  return {
    projectId: `demo-crosspaws-${randomUUID().slice(0, 8)}`,
    host: LOOPBACK_HOST,
    ports: {
      auth: await findFreePort(),
      firestore: await findFreePort(),
      functions: await findFreePort(),
      devServer: await findFreePort(),
      smtp: await findFreePort(),
    },
  };
}
