import { getApps, initializeApp } from 'firebase-admin/app';
import type { BackendAddresses } from './addresses';
import { setBackendEnvironment } from './environment';

/** Initialises the default `firebase-admin` app against the emulators. Safe to call again. */
export function connectAdmin(addresses: BackendAddresses): void {
  setBackendEnvironment(addresses);
  if (getApps().length === 0) initializeApp({ projectId: addresses.projectId });
}
