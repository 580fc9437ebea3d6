import { buildDirectConversation } from '@crosspaws/domain/chat/conversation';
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
  type Firestore,
} from 'firebase/firestore/lite';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const CONVERSATION = buildDirectConversation('ana', 'bruno', 1);
const MESSAGE = {
  id: 'hello',
  conversationId: 'ana_bruno',
  senderId: 'ana',
  text: 'Hello',
  readBy: [],
};

const rules = setUpRulesEnvironment();

function listConversations(db: Firestore, memberId: string) {
  return fetchPage(
    query(collection(db, 'conversations'), where('memberIds', 'array-contains', memberId)),
  );
}

function listMessages(db: Firestore, conversationId: string) {
  return fetchPage(
    query(collection(db, 'messages'), where('conversationId', '==', conversationId)),
  );
}

beforeAll(async () => {
  await rules.seedDocument('conversations/ana_bruno', CONVERSATION);
  await rules.seedDocument('conversations/walk_left', {
    ...CONVERSATION,
    id: 'walk_left',
    memberIds: ['bruno'],
  });
  await rules.seedDocument('messages/hello', MESSAGE);
});

describe.each(['conversations/ana_bruno', 'messages/hello'])('%s', (path) => {
  test.each(['ana', 'bruno'])('is readable by the member %s', async (uid) => {
    await assertSucceeds(getDoc(doc(rules.getDb(uid), path)));
  });

  test('is not readable by a non-member', async () => {
    await assertFails(getDoc(doc(rules.getDb('nonMember'), path)));
  });

  test('is not readable signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path)));
  });

  test('cannot be deleted by a member', async () => {
    await assertFails(deleteDoc(doc(rules.getDb('ana'), path)));
  });
});

describe('conversations', () => {
  test('lets a user list their own', async () => {
    await assertSucceeds(listConversations(rules.getDb('ana'), 'ana'));
  });

  test("denies listing another user's", async () => {
    await assertFails(listConversations(rules.getDb('nonMember'), 'ana'));
  });

  test('does not reveal that two other users have none', async () => {
    await assertFails(getDoc(doc(rules.getDb('nonMember'), 'conversations/ana_carla')));
  });

  test('denies a client creation', async () => {
    await assertFails(
      setDoc(
        doc(rules.getDb('ana'), 'conversations/ana_carla'),
        buildDirectConversation('ana', 'carla', 1),
      ),
    );
  });

  test.each(['ana', 'nonMember'])('denies %s a change of members', async (uid) => {
    await assertFails(
      updateDoc(doc(rules.getDb(uid), 'conversations/ana_bruno'), {
        memberIds: ['ana', 'bruno', 'nonMember'],
      }),
    );
  });
});

describe('messages', () => {
  test('lets a member list a thread', async () => {
    await assertSucceeds(listMessages(rules.getDb('bruno'), 'ana_bruno'));
  });

  test('denies a non-member the thread', async () => {
    await assertFails(listMessages(rules.getDb('nonMember'), 'ana_bruno'));
  });

  test('denies a former member the thread', async () => {
    await assertFails(listMessages(rules.getDb('ana'), 'walk_left'));
  });

  test('denies a query across conversations', async () => {
    await assertFails(fetchPage(collection(rules.getDb('ana'), 'messages')));
  });

  test('denies a client creation', async () => {
    await assertFails(setDoc(doc(rules.getDb('ana'), 'messages/new'), { ...MESSAGE, id: 'new' }));
  });

  test('denies a client change of readBy', async () => {
    await assertFails(
      updateDoc(doc(rules.getDb('bruno'), 'messages/hello'), { readBy: ['bruno'] }),
    );
  });
});
