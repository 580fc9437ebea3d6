import { writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { getListenHost, LOOPBACK_HOST, type BackendAddresses } from './addresses';
import { findFreePort } from './free-ports';

export interface EmulatorConfig {
  addresses: BackendAddresses;
  /** The Firebase project directory of this run, which also receives its logs. */
  runDirectory: string;
  rulesPath: string;
  withAuth: boolean;
  functionsDirectory?: string;
}

async function findFreeEndpoint() {
  return { host: LOOPBACK_HOST, port: await findFreePort() };
}

/** The CLI takes ports only from `firebase.json`, so each run writes its own. */
export async function writeEmulatorConfig(config: EmulatorConfig): Promise<void> {
  const { addresses, runDirectory, rulesPath, withAuth, functionsDirectory } = config;
  const { ports } = addresses;
  const host = getListenHost(addresses);
  const firebaseJson = {
    firestore: { rules: rulesPath },
    functions: functionsDirectory && { source: relative(runDirectory, functionsDirectory) },
    emulators: {
      auth: withAuth ? { host, port: ports.auth } : undefined,
      firestore: { host, port: ports.firestore, websocketPort: await findFreePort() },
      functions: functionsDirectory && { host, port: ports.functions },
      hub: await findFreeEndpoint(),
      logging: await findFreeEndpoint(),
      eventarc: await findFreeEndpoint(),
      tasks: await findFreeEndpoint(),
      ui: { enabled: false },
      // Rules tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  await writeFile(join(runDirectory, 'firebase.json'), JSON.stringify(firebaseJson, null, 2));
}
