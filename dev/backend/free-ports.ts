import { randomUUID } from 'node:crypto';
import getPort from 'get-port';
import { LOOPBACK_HOST, type BackendAddresses } from './addresses';

export function findFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST });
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
