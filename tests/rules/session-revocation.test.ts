import { SECOND_MS } from '@crosspaws/domain/core/time';
import { hashText } from '@crosspaws/functions/core/hash';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { buildDog, buildProfile, buildSettings } from '../support/documents';
import { setUpRulesEnvironment } from '../support/rules';

const UID = 'owner';
const REVOKED_AT_S = 1_700_000_000;
const EARLIER_SESSION = { auth_time: REVOKED_AT_S - 1 };

const rules = setUpRulesEnvironment();

beforeAll(async () => {
  await rules.seedDocument(`profiles/${UID}`, buildProfile(UID));
  await rules.seedDocument(`settings/${UID}`, buildSettings(UID));
  await rules.seedDocument(`sessionRevocations/${hashText(UID)}`, {
    validFrom: REVOKED_AT_S * SECOND_MS,
  });
});

describe('a session that began before the revocation', () => {
  test.each(['settings', 'profiles'])('cannot read %s', async (path) => {
    await assertFails(getDoc(doc(rules.getDb(UID, EARLIER_SESSION), path, UID)));
  });

  test('cannot write', async () => {
    const dog = buildDog(UID);

    await assertFails(setDoc(doc(rules.getDb(UID, EARLIER_SESSION), 'dogs', dog.id), dog));
  });
});

test('accepts a session that began in the second of the revocation', async () => {
  const db = rules.getDb(UID, { auth_time: REVOKED_AT_S });

  await assertSucceeds(getDoc(doc(db, 'settings', UID)));
});

test("accepts another user's earlier session", async () => {
  await assertSucceeds(getDoc(doc(rules.getDb('other', EARLIER_SESSION), 'profiles', UID)));
});
