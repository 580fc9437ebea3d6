import { profileCollection } from '@crosspaws/domain/account/profile';
import { MAX_MESSAGE_LENGTH, sendMessageContract } from '@crosspaws/domain/chat/message';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { getPairId } from '@crosspaws/domain/core/fields';
import { sendMessage } from '@crosspaws/functions/chat/send-message';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { getAdminDb } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import {
  listMessages,
  readConversation,
  sendPhoto,
  sendText,
  writeWalkChat,
} from '../../support/fixtures/chat';
import { listNotifications } from '../../support/fixtures/notifications';
import { createId } from '../../support/ids';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

let ana: TestOwner;
let bruno: TestOwner;
let conversationId: string;

function buildInput(overrides?: Partial<InputOf<typeof sendMessageContract>>) {
  return { id: createId(), conversationId, text: 'Hello', photoUrl: null, ...overrides };
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner()]);
  conversationId = getPairId(ana.uid, bruno.uid);
});

describe('sendMessage in a direct conversation', () => {
  test('stores the trimmed text under the caller', async () => {
    await ana.call(sendMessageContract, buildInput({ text: '  ¡Hola! 🐕\n' }));

    expect(await listMessages(conversationId)).toMatchObject([
      { senderId: ana.uid, text: '¡Hola! 🐕', sequence: 1, readBy: [] },
    ]);
  });

  test('creates the conversation with the first message unread for the recipient', async () => {
    await sendText(ana, conversationId, 'Hello');

    expect(await readConversation(conversationId)).toMatchObject({
      lastMessage: { senderId: ana.uid, text: 'Hello' },
      readStates: { [ana.uid]: { unreadCount: 0 }, [bruno.uid]: { unreadCount: 1 } },
    });
  });

  test('puts two simultaneous first messages in one conversation', async () => {
    await Promise.all([sendText(ana, conversationId, 'Hi'), sendText(bruno, conversationId, 'Hi')]);

    expect(await listMessages(conversationId)).toMatchObject([{ sequence: 1 }, { sequence: 2 }]);
  });

  test('counts a retried message once', async () => {
    const input = buildInput();
    await ana.call(sendMessageContract, input);

    await ana.call(sendMessageContract, input);

    expect(await readConversation(conversationId)).toMatchObject({
      lastSequence: 1,
      readStates: { [bruno.uid]: { unreadCount: 1 } },
    });
  });

  test('accepts the retry of a committed message after a block', async () => {
    const input = buildInput();
    await ana.call(sendMessageContract, input);
    await createBlock(bruno, ana);

    await expect(ana.call(sendMessageContract, input)).resolves.toBeUndefined();
  });

  test('never dates a message before its predecessor', async () => {
    await sendMessage(createCallerContext(ana.uid, { now: 2000 }), buildInput());

    await sendMessage(createCallerContext(bruno.uid, { now: 1000 }), buildInput());

    expect(await listMessages(conversationId)).toMatchObject([{ sentAt: 2000 }, { sentAt: 2000 }]);
  });

  test('notifies the recipient', async () => {
    await sendText(ana, conversationId, 'Hello');

    expect(await listNotifications(conversationId)).toMatchObject([
      {
        recipientId: bruno.uid,
        type: 'direct-message',
        params: { text: 'Hello' },
        target: { type: 'conversation' },
      },
    ]);
  });

  test('leaves the truncation of a long message to its push', async () => {
    const text = 'a'.repeat(MAX_MESSAGE_LENGTH);

    await sendText(ana, conversationId, text);

    expect(await listNotifications(conversationId)).toMatchObject([{ params: { text } }]);
  });

  test.each([
    ['blank', '  '],
    ['oversized', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ])('rejects %s text', async (_description, text) => {
    await expect(ana.call(sendMessageContract, buildInput({ text }))).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test("rejects the id of another owner's message", async () => {
    const id = await sendText(bruno, conversationId, 'Hello');

    await expect(ana.call(sendMessageContract, buildInput({ id }))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("rejects another owner's photo", async () => {
    const photoUrl = await uploadTestPhoto(bruno);

    await expect(ana.call(sendMessageContract, buildInput({ photoUrl }))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('rejects a caller outside the pair', async () => {
    await expect(sendText(await createOwner(), conversationId, 'Hello')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test.each([
    { blocker: 'sender', applyBlock: () => createBlock(ana, bruno) },
    { blocker: 'recipient', applyBlock: () => createBlock(bruno, ana) },
  ])('rejects a message after a block by the $blocker', async ({ applyBlock }) => {
    await applyBlock();

    await expect(sendText(ana, conversationId, 'Hi')).rejects.toMatchObject({ code: 'blocked' });
  });

  test('rejects a deleted recipient', async () => {
    await getDocumentRef(getAdminDb(), profileCollection, bruno.uid).delete();

    await expect(sendText(ana, conversationId, 'Hi')).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe("sendMessage in a walk's chat", () => {
  test('notifies the other members with the place name', async () => {
    const chatId = await writeWalkChat([ana, bruno]);

    await sendPhoto(ana, chatId);

    expect(await listNotifications(chatId)).toMatchObject([
      { recipientId: bruno.uid, type: 'group-photo', params: { placeName: 'Parque Rodó' } },
    ]);
  });

  test('rejects a member who left', async () => {
    const walkId = createId();
    await writeWalkChat([ana, bruno], walkId);
    const chatId = await writeWalkChat([ana], walkId);

    await expect(sendText(bruno, chatId, 'Hi')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('adds no unread message for a member who blocked the sender', async () => {
    const host = await createOwner();
    const chatId = await writeWalkChat([host, ana, bruno]);
    await createBlock(bruno, ana);

    await sendText(ana, chatId, 'Hello');

    expect((await readConversation(chatId)).readStates).toMatchObject({
      [host.uid]: { unreadCount: 1 },
      [bruno.uid]: { unreadCount: 0 },
    });
  });
});
