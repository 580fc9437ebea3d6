import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const UID = 'owner';
const NEW_UID = 'new-owner';

const rules = setUpRulesEnvironment();

function buildOwnedDocument(uid: string) {
  return { id: uid, uid, ownerId: uid, recipientId: uid };
}

describe.each([
  'abuseReports',
  'accountDeletions',
  'homes',
  'notificationJobs',
  'openReportLocks',
  'pushDeliveries',
  'pushTokens',
  'migrations',
  'rateLimits',
  'sessionRevocations',
  'sharingPeriods',
  'signInCodes',
  'uploads',
  'vaccinationReminders',
  'withdrawnTexts',
  'collectionWithoutRules',
])('%s', (path) => {
  beforeAll(() => rules.seedDocument(`${path}/${UID}`, buildOwnedDocument(UID)));

  test('denies a read by the user whom the document describes', async () => {
    await assertFails(getDoc(doc(rules.getDb(UID), path, UID)));
  });

  test('denies a read when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path, UID)));
  });

  test('denies a list', async () => {
    await assertFails(fetchPage(collection(rules.getDb(UID), path)));
  });

  test('denies a create', async () => {
    await assertFails(
      setDoc(doc(rules.getDb(NEW_UID), path, NEW_UID), buildOwnedDocument(NEW_UID)),
    );
  });

  test('denies an update', async () => {
    await assertFails(updateDoc(doc(rules.getDb(UID), path, UID), { count: 0 }));
  });

  test('denies a delete', async () => {
    await assertFails(deleteDoc(doc(rules.getDb(UID), path, UID)));
  });
});
