import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClient } from '../../apps/mobile/lib/firebase/client';
import { connectEmulators } from '../../dev/app/connect-emulators';
import { backendAddresses } from './backend-addresses';
import { createId } from './ids';
import { addTeardown } from './teardown';

export function createSignedOutClient(): FirebaseClient {
  return connectEmulators(backendAddresses, (options) => {
    const app = initializeApp(options, createId());
    addTeardown(() => deleteApp(app));
    return {
      auth: initializeAuth(app, { persistence: inMemoryPersistence }),
      db: getFirestore(app),
      functions: getFunctions(app),
    };
  });
}
