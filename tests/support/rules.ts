import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type TokenOptions } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDocs,
  getFirestore,
  limit,
  query,
  setDoc,
  setLogLevel,
  type EmulatorMockTokenOptions,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import { RULES_PATH } from '../../scripts/paths';
import { backendAddresses } from './backend-addresses';
import { createId } from './ids';

/** The emulator applies no rules to a request with this token. */
const ADMIN_TOKEN = 'owner';

/** Runs `unlimitedQuery` with a limit, which every list rule requires. */
export function fetchPage(unlimitedQuery: Query) {
  return getDocs(query(unlimitedQuery, limit(100)));
}

/**
 * Call once per file. The file gets its own project id, so its writes fire no trigger. Its clients
 * are Firestore Lite, which has no cache and no stream: every result is the emulator's reply.
 */
export function setUpRulesEnvironment() {
  const { host, ports } = backendAddresses;
  const projectId = `demo-rules-${createId()}`;
  // Creating a client costs more than a test, so each identity keeps its client.
  const dbByToken = new Map<string, Firestore>();

  function getDbWithToken(mockUserToken?: EmulatorMockTokenOptions | string): Firestore {
    const key = JSON.stringify(mockUserToken ?? null);
    const existingDb = dbByToken.get(key);
    if (existingDb) return existingDb;
    const db = getFirestore(initializeApp({ projectId }, createId()));
    connectFirestoreEmulator(db, host, ports.firestore, { mockUserToken });
    dbByToken.set(key, db);
    return db;
  }

  beforeAll(async () => {
    // The SDK logs a warning for every denied request.
    setLogLevel('error');
    const rules = readFileSync(RULES_PATH, 'utf8');
    await initializeTestEnvironment({
      projectId,
      firestore: { host, port: ports.firestore, rules },
    });
  });
  afterAll(() => Promise.all([...dbByToken.values()].map((db) => deleteApp(db.app))));

  return {
    getDb: (uid: string, tokenClaims?: TokenOptions) =>
      getDbWithToken({ ...tokenClaims, sub: uid }),
    getSignedOutDb: () => getDbWithToken(),
    seedDocument: (documentPath: string, data: object) =>
      setDoc(doc(getDbWithToken(ADMIN_TOKEN), documentPath), data),
  };
}
