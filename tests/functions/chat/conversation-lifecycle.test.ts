import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { getPairId } from '@crosspaws/domain/core/fields';
import { writeDirectConversation } from '@crosspaws/functions/chat/conversation-writes';
import { removeConversation } from '@crosspaws/functions/chat/remove-conversation';
import { removeMessage } from '@crosspaws/functions/chat/remove-message';
import { getAdminDb, readDocument } from '../../support/admin';
import { readConversation, sendPhoto, sendText, writeWalkChat } from '../../support/fixtures/chat';
import { createId } from '../../support/ids';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let ana: TestOwner;
let bruno: TestOwner;
let pairId: string;

function openDirectConversation(): Promise<void> {
  return getAdminDb().runTransaction(async (transaction) => {
    writeDirectConversation(createTestContext(), transaction, ana.uid, bruno.uid);
  });
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner()]);
  pairId = getPairId(ana.uid, bruno.uid);
});

describe('conversation writers', () => {
  test('creates a valid direct conversation with no message', async () => {
    await openDirectConversation();

    expect(conversationCollection.schema.parse(await readConversation(pairId))).toMatchObject({
      memberIds: [ana.uid, bruno.uid].sort(),
      lastSequence: 0,
    });
  });

  test('keeps the state of an existing direct conversation', async () => {
    await sendText(ana, pairId, 'Hello');
    const expected = await readConversation(pairId);

    await openDirectConversation();

    expect(await readConversation(pairId)).toEqual({ ...expected, updatedAt: expect.any(Number) });
  });

  test("adds a walk's new member with nothing unread", async () => {
    const walkId = createId();
    const chatId = await writeWalkChat([ana], walkId);
    await sendText(ana, chatId, 'Hello');
    const previous = await readConversation(chatId);

    await writeWalkChat([ana, bruno], walkId);

    expect(await readConversation(chatId)).toEqual({
      ...previous,
      memberIds: [ana.uid, bruno.uid],
      readStates: { ...previous.readStates, [bruno.uid]: { sequence: 0, unreadCount: 0 } },
    });
  });
});

describe('removeMessage', () => {
  test('restores the previous message as the preview', async () => {
    await sendText(ana, pairId, 'Kept');

    await removeMessage(createTestContext(), await sendText(ana, pairId, 'Removed'));

    expect((await readConversation(pairId)).lastMessage?.text).toBe('Kept');
  });

  test("restores the conversation's previous time", async () => {
    await sendText(ana, pairId, 'Kept');
    const { updatedAt } = await readConversation(pairId);

    await removeMessage(createTestContext(), await sendText(ana, pairId, 'Removed'));

    expect(await readConversation(pairId)).toMatchObject({ updatedAt });
  });

  test('lowers the unread count once when it runs twice', async () => {
    await sendText(ana, pairId, 'Kept');
    const messageId = await sendText(ana, pairId, 'Removed');

    await removeMessage(createTestContext(), messageId);
    await removeMessage(createTestContext(), messageId);

    expect((await readConversation(pairId)).readStates[bruno.uid].unreadCount).toBe(1);
  });
});

describe('removeConversation', () => {
  test('deletes the photos', async () => {
    const photoUrl = await sendPhoto(bruno, pairId);

    await removeConversation(createTestContext(), pairId);

    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test('leaves an absent conversation absent', async () => {
    await removeConversation(createTestContext(), pairId);

    expect(await readDocument(conversationCollection, pairId)).toBeUndefined();
  });
});
