import { sendMessageContract } from '@crosspaws/domain/chat/message';
import { getPairId } from '@crosspaws/domain/core/fields';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { composePhoto, composeText, openDirectThread } from '../support/app/chat-actions';
import type { TestApp } from '../support/app/render-app';
import { listMessages } from '../support/fixtures/chat';
import { isFileStored } from '../support/media';
import { createOwner } from '../support/owners';

let app: TestApp;
let conversationId: string;

/** An empty text stands for a photo. */
async function composeMessages(texts: string[]): Promise<void> {
  for (const text of texts) await (text === '' ? composePhoto(app) : composeText(text));
}

beforeEach(async () => {
  const [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
  conversationId = getPairId(ana.uid, bruno.uid);
  app = await openDirectThread(ana, bruno);
  await app.setOnline(false);
});

describe('a chat message in airplane mode', () => {
  test('shows "Waiting for connection" until it is sent on reconnect', async () => {
    await composeText('See you at the north gate');
    await screen.findByText('See you at the north gate');
    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
    expect(await listMessages(conversationId)).toEqual([]);

    await app.setOnline(true);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for connection')).not.toBeOnTheScreen();
    expect(await listMessages(conversationId)).toMatchObject([
      { text: 'See you at the north gate' },
    ]);
  });

  test('delivers 50 messages once each in order, across a restart, despite a lost reply', async () => {
    const texts = range(50).map((index) => (index % 10 === 2 ? '' : `Text ${index}`));
    await composeMessages(texts.slice(0, 25));
    await screen.findByText('Text 24');
    await app.restartApp();
    await app.openScreen('Conversation', { conversationId });
    await screen.findByText('Text 24');
    await composeMessages(texts.slice(25));
    await screen.findByText('Text 49');

    app.loseNextReply(sendMessageContract);
    await app.setOnline(true);

    // Waiting for each message keeps the timeout independent of the queue's length.
    for (const index of range(texts.length)) {
      await waitFor(async () =>
        expect((await listMessages(conversationId)).length).toBeGreaterThan(index),
      );
    }
    await screen.findByText('Sent');
    const messages = await listMessages(conversationId);
    const photoUrls = new Set(messages.flatMap(({ photoUrl }) => photoUrl ?? []));
    const arePhotosStored = await Promise.all([...photoUrls].map((url) => isFileStored(url)));
    expect(messages.map(({ text }) => text)).toEqual(texts);
    expect(arePhotosStored).toEqual([true, true, true, true, true]);
  });
});
