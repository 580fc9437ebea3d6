import { deleteApp } from 'firebase/app';
import type { FirebaseClient } from '../../apps/mobile/lib/firebase/client';
import { createNodeClient } from '../../dev/walkers/node-client';
import { backendAddresses } from './backend-addresses';
import { addTeardown } from './teardown';

export function createSignedOutClient(): FirebaseClient {
  const client = createNodeClient(backendAddresses);
  addTeardown(() => deleteApp(client.auth.app));
  return client;
}
