import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { BackendAddresses } from './addresses';
import { setBackendEnvironment } from './environment';
import { translateTransactionErrors } from './transaction-errors';

/** Initialises the default `firebase-admin` app against the emulators. Safe to call again. */
export function connectAdmin(addresses: BackendAddresses): void {
  setBackendEnvironment(addresses);
  if (getApps().length > 0) return;
  initializeApp({ projectId: addresses.projectId });
  translateTransactionErrors(getFirestore());
}
