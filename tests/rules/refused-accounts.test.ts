import { readFileSync } from 'node:fs';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { union, uniq } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import { RULES_PATH } from '../../scripts/paths';
import { listDefinedCollectionPaths } from '../support/defined-collections';
import { buildProfile } from '../support/documents';
import { createId } from '../support/ids';
import { REFUSED_ACCOUNT_KINDS, setUpRulesEnvironment } from '../support/rules';

const UID = 'owner';
const RULES_SOURCE = readFileSync(RULES_PATH, 'utf8');

function listRuleMatches(pattern: RegExp): string[] {
  return uniq([...RULES_SOURCE.matchAll(pattern)].map(([, name]) => name));
}

const PATHS_WITH_RULES = listRuleMatches(/match \/(\w+)\/\{\w+\} \{/g);
const PATHS = union(PATHS_WITH_RULES, listDefinedCollectionPaths());
const ID_FIELDS = listRuleMatches(/data\.(\w+Id)\b/g);
const ID_LIST_FIELDS = listRuleMatches(/data\.(\w+Ids)\b/g);
const TIME_FIELDS = listRuleMatches(/data\.(\w+At)\b/g);

/** Grants `UID` every role that a rule reads: each id field names it, or a document like this. */
const MOST_PERMISSIVE_DOCUMENT = {
  ...Object.fromEntries(ID_FIELDS.map((field) => [field, UID])),
  ...Object.fromEntries(ID_LIST_FIELDS.map((field) => [field, [UID]])),
  ...Object.fromEntries(TIME_FIELDS.map((field) => [field, Date.now() + DAY_MS])),
  visibility: 'public',
  status: 'member',
};

const rules = setUpRulesEnvironment();

function attemptReads(db: Firestore, path: string): Promise<unknown>[] {
  const ownDocuments = query(
    collection(db, path),
    ...ID_FIELDS.map((field) => where(field, '==', UID)),
    where('visibility', '==', 'public'),
    limit(1),
  );
  return [
    getDoc(doc(db, path, UID)),
    getDoc(doc(db, path, `absent_${UID}`)),
    getDocs(ownDocuments),
    ...ID_LIST_FIELDS.map((field) =>
      getDocs(query(ownDocuments, where(field, 'array-contains', UID))),
    ),
  ];
}

beforeAll(async () => {
  const documentPaths = PATHS.flatMap((path) => [`${path}/${UID}`, `${path}/${UID}_${UID}`]);
  await Promise.all(
    documentPaths.map((path) => rules.seedDocument(path, MOST_PERMISSIVE_DOCUMENT)),
  );
});

// Without this control, a refusal below could be caused by the document instead of the account.
test.each(PATHS_WITH_RULES)('a verified account reads the seeded document of %s', async (path) => {
  await assertSucceeds(Promise.any(attemptReads(rules.getDb(UID), path)));
});

describe.each(REFUSED_ACCOUNT_KINDS)('the %s account', (kind) => {
  test.each(PATHS)('cannot read %s', async (path) => {
    const db = await rules.getUntrustedDb(kind, UID);

    await Promise.all(attemptReads(db, path).map((read) => assertFails(read)));
  });

  test.each(PATHS)('cannot delete from %s', async (path) => {
    await assertFails(deleteDoc(doc(await rules.getUntrustedDb(kind, UID), path, UID)));
  });

  test('cannot create its profile', async () => {
    const uid = createId();
    const db = await rules.getUntrustedDb(kind, uid);

    await assertFails(setDoc(doc(db, 'profiles', uid), buildProfile(uid)));
  });
});

test.each([
  ['whose address changed after the proof', { email: 'other@example.com' }],
  ['of a session that began before the proof', { auth_time: 99, provedAt: 100_000 }],
])('refuses a token %s', async (_description, tokenClaims) => {
  await assertFails(getDoc(doc(rules.getDb(createId(), tokenClaims), 'profiles', UID)));
});
