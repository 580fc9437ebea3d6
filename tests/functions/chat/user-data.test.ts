import { getPairId } from '@crosspaws/domain/core/fields';
import { chatUserData } from '@crosspaws/functions/chat/user-data';
import { dumpCollections } from '../../support/collection-dump';
import { createChatData, listMessages, sendText, writeWalkChat } from '../../support/fixtures/chat';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let ana: TestOwner;
let bruno: TestOwner;

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner()]);
});

test("exports only the user's own messages", async () => {
  await createChatData(ana, bruno);

  const { messages } = await chatUserData.exportData(createTestContext(), ana.uid);

  expect(messages).toMatchObject(Array(3).fill({ senderId: ana.uid }));
});

test('leaves the uid in no document', async () => {
  await createChatData(ana, bruno);

  await chatUserData.deleteData(createTestContext(), ana.uid);

  expect(await dumpCollections(['conversations', 'messages'])).not.toContain(ana.uid);
});

test('completes an interrupted deletion', async () => {
  await createChatData(ana, bruno);
  const context = createTestContext();
  const mediaStorage = {
    ...context.mediaStorage,
    remove: () => Promise.reject(new Error('Timeout')),
  };
  await expect(chatUserData.deleteData({ ...context, mediaStorage }, ana.uid)).rejects.toThrow(
    'Timeout',
  );

  await chatUserData.deleteData(context, ana.uid);

  expect(await dumpCollections(['conversations', 'messages'])).not.toContain(ana.uid);
});

test("keeps the other members' messages in a walk's chat", async () => {
  const chatId = await writeWalkChat([bruno, ana]);
  await sendText(bruno, chatId, 'Kept');
  await sendText(ana, chatId, 'Removed');

  await chatUserData.deleteData(createTestContext(), ana.uid);

  expect(await listMessages(chatId)).toMatchObject([{ text: 'Kept' }]);
});

describe("the other member's direct messages", () => {
  beforeEach(async () => {
    await sendText(bruno, getPairId(ana.uid, bruno.uid), 'Kept');
    await sendText(ana, getPairId(ana.uid, bruno.uid), 'Removed');
    await chatUserData.deleteData(createTestContext(), ana.uid);
  });

  test('stay in a conversation of their own', async () => {
    const { conversations } = await chatUserData.exportData(createTestContext(), bruno.uid);

    expect(conversations).toMatchObject([{ memberIds: [bruno.uid], messages: [{ text: 'Kept' }] }]);
  });

  test("are deleted with that member's account", async () => {
    await chatUserData.deleteData(createTestContext(), bruno.uid);

    expect(await dumpCollections(['conversations', 'messages'])).not.toContain(bruno.uid);
  });
});
