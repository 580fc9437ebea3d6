import { randomUUID } from 'node:crypto';
import type { FirebaseClient } from '@crosspaws/mobile/lib/firebase/client';
import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { connectEmulators } from '../app/connect-emulators';
import type { BackendAddresses } from '../backend/addresses';
import { getSeedEmail, TEST_PASSWORD } from '../seed/logins';

/** A signed-out client of the emulators, for a Node process. */
export function createNodeClient(addresses: BackendAddresses): FirebaseClient {
  return connectEmulators(addresses, (options) => {
    const app = initializeApp(options, randomUUID());
    return {
      auth: initializeAuth(app, { persistence: inMemoryPersistence }),
      db: getFirestore(app),
      functions: getFunctions(app),
    };
  });
}

export async function signInSeedOwner({ auth }: FirebaseClient, uid: string): Promise<void> {
  await signInWithEmailAndPassword(auth, getSeedEmail(uid), TEST_PASSWORD);
}
