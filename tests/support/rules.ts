import { readFileSync } from 'node:fs';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { blockCollection, buildBlock } from '@crosspaws/domain/moderation/block';
import { hashText } from '@crosspaws/functions/core/hash';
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
const SIGNED_IN_AT = 1_600_000_000_000;

/** Accounts that no rule admits, even to their own documents. */
export const REFUSED_ACCOUNT_KINDS = ['unverified', 'revoked'] as const;
export const UNTRUSTED_ACCOUNT_KINDS = [...REFUSED_ACCOUNT_KINDS, 'unrelated', 'blocked'] as const;

function buildUnverifiedToken(uid: string) {
  return {
    sub: uid,
    email: `${uid}@example.com`,
    // Firebase's own flag proves nothing: a victim can click the link for somebody else's account.
    email_verified: true,
    auth_time: SIGNED_IN_AT / SECOND_MS,
  };
}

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

  /** Firestore as a verified account. `tokenClaims` override those of its ID token. */
  function getDb(uid: string, tokenClaims?: TokenOptions): Firestore {
    const token = buildUnverifiedToken(uid);
    return getDbWithToken({ ...token, provedEmail: token.email, provedAt: 0, ...tokenClaims });
  }

  function seedDocument(documentPath: string, data: object): Promise<void> {
    return setDoc(doc(getDbWithToken(ADMIN_TOKEN), documentPath), data);
  }

  /**
   * 'unverified' and 'revoked' are sessions of `ownerUid` itself, and leave `getDb(ownerUid)` valid.
   * 'unrelated' and 'blocked' (by `ownerUid`) are verified accounts whose uid is `kind`.
   */
  async function getUntrustedDb(
    kind: (typeof UNTRUSTED_ACCOUNT_KINDS)[number],
    ownerUid: string,
  ): Promise<Firestore> {
    switch (kind) {
      case 'unverified':
        return getDbWithToken(buildUnverifiedToken(ownerUid));
      case 'revoked':
        await seedDocument(`sessionRevocations/${hashText(ownerUid)}`, { validFrom: SIGNED_IN_AT });
        return getDb(ownerUid, { auth_time: SIGNED_IN_AT / SECOND_MS - 1 });
      case 'unrelated':
        return getDb(kind);
      case 'blocked': {
        const block = buildBlock(ownerUid, kind, SIGNED_IN_AT);
        await seedDocument(`${blockCollection.path}/${block.id}`, block);
        return getDb(kind);
      }
    }
  }

  return { getDb, getUntrustedDb, getSignedOutDb: () => getDbWithToken(), seedDocument };
}
