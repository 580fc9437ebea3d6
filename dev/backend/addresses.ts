import { z } from 'zod';

const backendAddressesSchema = z.object({
  projectId: z.string(),
  /** Where clients reach the backend: loopback, or this computer's LAN address. */
  host: z.string(),
  ports: z.object({
    auth: z.number(),
    firestore: z.number(),
    functions: z.number(),
    devServer: z.number(),
    smtp: z.number(),
  }),
});

/** Plain JSON, so that it can reach an app bundle or another process in one variable. */
export type BackendAddresses = z.infer<typeof backendAddressesSchema>;

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_ADDRESSES: BackendAddresses = {
  projectId: 'demo-crosspaws',
  host: LOOPBACK_HOST,
  ports: { auth: 9099, firestore: 8080, functions: 5001, devServer: 4010, smtp: 2525 },
};

const FUNCTIONS_REGION = 'us-central1';

/** Parses `JSON.stringify(addresses)`. An absent value means the backend of `npm run dev`. */
export function parseBackendAddresses(json: string | null | undefined): BackendAddresses {
  return json ? backendAddressesSchema.parse(JSON.parse(json)) : DEV_ADDRESSES;
}

/** The interface that servers bind: loopback, or all of them when `host` is a LAN address. */
export function getListenHost({ host }: BackendAddresses): string {
  return host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}

export function getDevServerUrl({ host, ports }: BackendAddresses): string {
  return `http://${host}:${ports.devServer}`;
}

export function getMediaBaseUrl(addresses: BackendAddresses): string {
  return `${getDevServerUrl(addresses)}/media`;
}

export function getFunctionsUrl({ projectId, host, ports }: BackendAddresses): string {
  return `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`;
}
