import { markConversationReadContract } from '@crosspaws/domain/chat/conversation';
import {
  listMessages,
  markRead,
  readConversation,
  sendText,
  writeWalkChat,
} from '../../support/fixtures/chat';
import { createOwner, type TestOwner } from '../../support/owners';

let sender: TestOwner;
let reader: TestOwner;
let conversationId: string;

async function getReadState() {
  return (await readConversation(conversationId)).readStates[reader.uid];
}

beforeAll(async () => {
  [sender, reader] = await Promise.all([createOwner(), createOwner()]);
});

beforeEach(async () => {
  conversationId = await writeWalkChat([sender, reader]);
  await sendText(sender, conversationId, 'First');
  await sendText(sender, conversationId, 'Second');
});

describe('markConversationRead', () => {
  test('clears the unread count', async () => {
    await reader.call(markConversationReadContract, { conversationId, sequence: 2 });

    expect(await getReadState()).toEqual({ sequence: 2, unreadCount: 0 });
  });

  test('adds the caller to readBy only up to the sequence', async () => {
    await markRead(reader, conversationId, 1);

    expect(await listMessages(conversationId)).toMatchObject([
      { readBy: [reader.uid] },
      { readBy: [] },
    ]);
  });

  test("counts only other members' later messages as unread", async () => {
    await sendText(reader, conversationId, 'Third');

    await markRead(reader, conversationId, 1);

    expect(await getReadState()).toEqual({ sequence: 1, unreadCount: 1 });
  });

  test('ignores a late call with an earlier sequence', async () => {
    await markRead(reader, conversationId, 2);

    await markRead(reader, conversationId, 1);

    expect(await getReadState()).toEqual({ sequence: 2, unreadCount: 0 });
  });

  test('does not mark future messages as read', async () => {
    await markRead(reader, conversationId, 1000);

    await sendText(sender, conversationId, 'Third');

    expect(await getReadState()).toEqual({ sequence: 2, unreadCount: 1 });
  });

  test('changes nothing for a caller who is not a member', async () => {
    const expected = await readConversation(conversationId);

    await markRead(await createOwner(), conversationId, 2);

    expect(await readConversation(conversationId)).toEqual(expected);
  });
});
