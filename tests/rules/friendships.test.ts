import { buildFriendRequest } from '@crosspaws/domain/friends/friendship';
import { buildBlock } from '@crosspaws/domain/moderation/block';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const PAIR_ID = 'ana_bruno';

const rules = setUpRulesEnvironment();

describe.each([
  { path: 'friendships', buildDocument: buildFriendRequest, forgery: { status: 'accepted' } },
  { path: 'blocks', buildDocument: buildBlock, forgery: { blockedId: 'carla' } },
])('$path', ({ path, buildDocument, forgery }) => {
  function listByMember(uid: string, memberId: string) {
    const documents = collection(rules.getDb(uid), path);
    return fetchPage(query(documents, where('memberIds', 'array-contains', memberId)));
  }

  beforeAll(() => rules.seedDocument(`${path}/${PAIR_ID}`, buildDocument('ana', 'bruno', 0)));

  test.each(['ana', 'bruno'])('allows the member %s to list it', async (uid) => {
    const snapshot = await listByMember(uid, uid);

    expect(snapshot.docs.map(({ id }) => id)).toEqual([PAIR_ID]);
  });

  test('denies a read by another user', async () => {
    await assertFails(getDoc(doc(rules.getDb('carla'), path, PAIR_ID)));
  });

  test("denies a list of another user's documents", async () => {
    await assertFails(listByMember('carla', 'ana'));
  });

  test('denies a read when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path, PAIR_ID)));
  });

  test('hides the absence of a document between two other users', async () => {
    await assertFails(getDoc(doc(rules.getDb('carla'), path, 'ana_diego')));
  });

  test('denies a create by a member', async () => {
    const document = buildDocument('ana', 'carla', 0);

    await assertFails(setDoc(doc(rules.getDb('ana'), path, document.id), document));
  });

  test.each(['ana', 'bruno', 'carla'])('denies an update by %s', async (uid) => {
    await assertFails(updateDoc(doc(rules.getDb(uid), path, PAIR_ID), forgery));
  });

  test.each(['ana', 'bruno', 'carla'])('denies a delete by %s', async (uid) => {
    await assertFails(deleteDoc(doc(rules.getDb(uid), path, PAIR_ID)));
  });
});

test('allows a user to read their own absent friendship', async () => {
  await assertSucceeds(getDoc(doc(rules.getDb('ana'), 'friendships', 'ana_diego')));
});
