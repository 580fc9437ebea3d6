import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, query, setDoc, where } from 'firebase/firestore/lite';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';
import { seedCircleRoles } from './circle-roles';

const rules = setUpRulesEnvironment();

beforeAll(() => seedCircleRoles(rules));

function listMemberships(uid: string, status: string) {
  const memberships = collection(rules.getDb(uid), 'circleMemberships');
  return fetchPage(
    query(memberships, where('circleId', '==', 'walkers'), where('status', '==', status)),
  );
}

test('allows any signed-in user to list circles', async () => {
  await assertSucceeds(fetchPage(collection(rules.getDb('nonMember'), 'circles')));
});

test.each(['circles/walkers', 'circleMemberships/walkers_member'])(
  'denies a read of %s when signed out',
  async (path) => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path)));
  },
);

test.each([
  ['admin', 'member'],
  ['member', 'member'],
  ['admin', 'pending'],
])('allows the %s to list memberships with status %s', async (uid, status) => {
  await assertSucceeds(listMemberships(uid, status));
});

test.each([
  ['requester', 'member'],
  ['nonMember', 'member'],
  ['member', 'pending'],
  ['requester', 'pending'],
])('denies the %s a list of memberships with status %s', async (uid, status) => {
  await assertFails(listMemberships(uid, status));
});

test('allows a requester to read their own request', async () => {
  await assertSucceeds(
    getDoc(doc(rules.getDb('requester'), 'circleMemberships/walkers_requester')),
  );
});

test.each(['walkers_member', 'walkers_absent'])(
  'denies a non-member a read of the membership %s',
  async (id) => {
    await assertFails(getDoc(doc(rules.getDb('nonMember'), 'circleMemberships', id)));
  },
);

test.each([
  ['member', 'circles/walkers', { adminId: 'member' }],
  ['admin', 'circles/walkers', { memberCount: 99 }],
  ['nonMember', 'circles/new', { id: 'new', adminId: 'nonMember' }],
  ['requester', 'circleMemberships/walkers_requester', { status: 'member' }],
  ['admin', 'circleMemberships/walkers_requester', { status: 'member' }],
  [
    'nonMember',
    'circleMemberships/walkers_nonMember',
    { circleId: 'walkers', userId: 'nonMember', status: 'member' },
  ],
])('denies the %s a write to %s of %j', async (uid, path, fields) => {
  await assertFails(setDoc(doc(rules.getDb(uid), path), fields, { merge: true }));
});

test.each(['circles/walkers', 'circleMemberships/walkers_member'])(
  'denies the admin a direct deletion of %s',
  async (path) => {
    await assertFails(deleteDoc(doc(rules.getDb('admin'), path)));
  },
);
