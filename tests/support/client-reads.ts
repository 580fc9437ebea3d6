import { memoize } from 'es-toolkit';
import type { FirebaseApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { backendAddresses } from './backend-addresses';
import type { TestOwner } from './owners';

// The SDK logs a warning for every denied request.
setLogLevel('error');

const getLiteDb = memoize((app: FirebaseApp) => {
  const db = getFirestore(app);
  connectFirestoreEmulator(db, backendAddresses.host, backendAddresses.ports.firestore);
  return db;
});

/** Reads under the security rules. Firestore Lite opens no stream that the emulator could corrupt. */
export function fetchDocumentAs({ firebase }: TestOwner, collectionPath: string, id: string) {
  return getDoc(doc(getLiteDb(firebase.auth.app), collectionPath, id));
}
