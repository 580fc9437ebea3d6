import { randomInt } from 'node:crypto';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { ServerServices } from './services';

const RANDOM_RESOLUTION = 2 ** 47;

/** Everything that a handler needs. Tests pass their own `now` and `random`. */
export interface ServerContext extends ServerServices {
  db: Firestore;
  auth: Auth;
  now: number;
  /** Uniform in [0, 1). */
  random: () => number;
}

export interface CallerContext extends ServerContext {
  uid: string;
  /** When the caller last entered a credential. */
  signedInAt: number;
}

function getSecureRandom(): number {
  return randomInt(RANDOM_RESOLUTION) / RANDOM_RESOLUTION;
}

export function createServerContext(services: ServerServices): ServerContext {
  return {
    ...services,
    db: getFirestore(),
    auth: getAuth(),
    now: Date.now(),
    random: getSecureRandom,
  };
}
