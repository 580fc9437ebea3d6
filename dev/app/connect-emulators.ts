import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClient } from '@crosspaws/mobile/lib/firebase/client';
import type { FirebaseOptions } from 'firebase/app';
import type { BackendAddresses } from '../backend/addresses';

/** Creates a client with `createClient` and points it at the emulators of `addresses`. */
export function connectEmulators(
  { projectId, host, ports }: BackendAddresses,
  createClient: (options: FirebaseOptions) => FirebaseClient,
): FirebaseClient {
  const client = createClient({ projectId, apiKey: 'emulator' });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
