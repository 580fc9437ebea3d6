import type { BackendAddresses } from './addresses';

/** Points `firebase-admin` in this process, and in every child process, at the emulators. */
export function setBackendEnvironment(addresses: BackendAddresses): void {
  const { projectId, host, ports } = addresses;
  Object.assign(process.env, {
    DEV_BACKEND: JSON.stringify(addresses),
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    // Google's auth library otherwise probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  });
}
