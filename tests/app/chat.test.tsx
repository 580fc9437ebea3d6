import { profileCollection } from '@crosspaws/domain/account/profile';
import { getPairId } from '@crosspaws/domain/core/fields';
import { chatUserData } from '@crosspaws/functions/chat/user-data';
import { getCollection } from '@crosspaws/functions/core/firestore';
import { getBlockRef } from '@crosspaws/functions/moderation/block-queries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getAdminDb } from '../support/admin';
import { composeText, openDirectThread } from '../support/app/chat-actions';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { listMessages, markRead, sendPhoto, sendText } from '../support/fixtures/chat';
import { changeFriendship } from '../support/fixtures/friends';
import { createBlock, createOwner, type TestOwner } from '../support/owners';
import { createTestContext } from '../support/server-context';

let ana: TestOwner;
let bruno: TestOwner;
let conversationId: string;

async function openChats() {
  const app = await renderApp({ owner: ana });
  await app.openScreen('Tabs', { screen: 'Chats' });
  return app;
}

/** Bruno blocks Ana while her message is in the outbox. */
async function composeRejectedMessage() {
  const app = await openDirectThread(ana, bruno);
  await app.setOnline(false);
  await composeText('Hello');
  await createBlock(bruno, ana);
  await app.setOnline(true);
  await screen.findByText("Not sent. You can't contact this owner.");
  return app;
}

async function scrollThread(offset: number) {
  fireEvent.scroll(await screen.findByLabelText('Chat history'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
  conversationId = getPairId(ana.uid, bruno.uid);
});

describe('the chat list', () => {
  test('clears the tab badge once the unread conversation was opened', async () => {
    await sendText(bruno, conversationId, 'Park?');
    await openChats();
    await screen.findByLabelText('Chats, 1 unread chat');

    await pressButton(/Park\?/);
    await waitFor(async () =>
      expect(await listMessages(conversationId)).toMatchObject([{ readBy: [ana.uid] }]),
    );
    await pressButton('Back');

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });

  test('counts unread notifications in the tab badge', async () => {
    await changeFriendship(bruno, 'request', ana);

    await renderApp({ owner: ana });

    expect(await screen.findByLabelText('Chats, 1 unread notification')).toBeOnTheScreen();
  });

  test('lists a new conversation whose first message was written offline', async () => {
    const app = await openChats();
    await screen.findByText('No chats yet');
    await app.setOnline(false);
    await app.openScreen('Conversation', { conversationId });

    await composeText('Hello');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /You: Hello/ })).toHaveTextContent(
      /Waiting for connection/,
    );
  });

  test('opens a recent thread after a cold start offline', async () => {
    await sendText(bruno, conversationId, 'Park?');
    await sendText(ana, conversationId, 'Yes');
    const app = await openChats();
    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('messages/')),
    );
    await app.setOnline(false);

    await app.restartApp();
    await app.openScreen('Tabs', { screen: 'Chats' });
    await pressButton(/You: Yes/);

    expect(await screen.findByText('Park?')).toBeOnTheScreen();
  });
});

describe('a direct thread', () => {
  test('shows "Read" once the recipient has read the last message', async () => {
    await openDirectThread(ana, bruno);
    await composeText('Hello');
    await screen.findByText('Sent');

    await markRead(bruno, conversationId, 1);

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  test('leaves nothing to review when it is read offline', async () => {
    const app = await openDirectThread(ana, bruno);
    await app.setAppState('background');
    await sendText(bruno, conversationId, 'Park?');
    await screen.findByText('Park?');
    await app.setOnline(false);

    await app.setAppState('active');
    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('outbox/')),
    );
    await app.openScreen('Outbox');

    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });

  test('loads the previous page on request', async () => {
    for (const index of range(31)) await sendText(ana, conversationId, `Text ${index}`);
    await openDirectThread(ana, bruno);

    await pressButton('Show earlier messages');
    // FlatList renders only its first rows until it has been measured.
    const list = screen.getByLabelText('Chat history');
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
    fireEvent(list, 'contentSizeChange', 390, 2000);

    expect(await screen.findByText('Text 0')).toBeOnTheScreen();
  });

  test('opens a photo full screen', async () => {
    await sendPhoto(bruno, conversationId);
    await openDirectThread(ana, bruno);

    await pressButton('Photo from Bruno');

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('opens the report form from a received message', async () => {
    await sendText(bruno, conversationId, 'Send me money');
    await openDirectThread(ana, bruno);

    await pressButton('Bruno: Send me money');
    await pressButton('Report');

    expect(await screen.findByRole('radio', { name: /scam/i })).toBeOnTheScreen();
  });

  test('opens the report form from a full-screen photo', async () => {
    await sendPhoto(bruno, conversationId);
    await openDirectThread(ana, bruno);
    await pressButton('Photo from Bruno');

    await pressButton('Report');

    expect(await screen.findByRole('radio', { name: /scam/i })).toBeOnTheScreen();
  });

  test('keeps the draft after leaving the thread', async () => {
    const app = await openDirectThread(ana, bruno);
    await enterText('Message', 'Half a thought');

    await pressButton('Back');
    await app.openScreen('Conversation', { conversationId });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('keeps the draft after a restart', async () => {
    const app = await openDirectThread(ana, bruno);
    await enterText('Message', 'Half a thought');

    await app.restartApp();
    await app.openScreen('Conversation', { conversationId });

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('dials a phone number in a message', async () => {
    await sendText(bruno, conversationId, 'Call 099 123 456');
    const app = await openDirectThread(ana, bruno);

    fireEvent.press(await screen.findByRole('link', { name: '099 123 456' }));

    await waitFor(() => expect(app.services.system.openUrl).toHaveBeenCalledWith('tel:099123456'));
  });

  test('deletes an own message', async () => {
    await sendText(ana, conversationId, 'Park?');
    const app = await openDirectThread(ana, bruno);

    await pressButton('You: Park?');
    await pressButton('Delete message');
    await app.dialogs.confirm();

    await waitFor(async () => expect(await listMessages(conversationId)).toEqual([]));
  });

  test('copies a message', async () => {
    await sendText(ana, conversationId, 'Park?');
    const app = await openDirectThread(ana, bruno);

    await pressButton('You: Park?');
    await pressButton('Copy text');

    await waitFor(() => expect(app.services.system.copyText).toHaveBeenCalledWith('Park?'));
  });

  test('leaves a new message unread until the user scrolls down to it', async () => {
    await sendText(ana, conversationId, 'Park?');
    await openDirectThread(ana, bruno);
    await scrollThread(500);

    await sendText(bruno, conversationId, 'Yes');
    await screen.findByRole('button', { name: '1 new message' });
    expect((await listMessages(conversationId))[1].readBy).toEqual([]);

    await scrollThread(0);
    await waitFor(async () =>
      expect((await listMessages(conversationId))[1].readBy).toEqual([ana.uid]),
    );
  });

  test('keeps the draft when storage is full', async () => {
    const app = await openDirectThread(ana, bruno);

    await jest.mocked(AsyncStorage.setItem).withImplementation(
      () => Promise.reject(new Error('SQLITE_FULL')),
      async () => {
        await composeText('Hello');
        await waitFor(() => expect(app.dialogs.messages).toHaveLength(1));
      },
    );

    expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test('sends a failed message on retry', async () => {
    await composeRejectedMessage();
    await getBlockRef(getAdminDb(), bruno.uid, ana.uid).delete();

    await pressButton('Try again');

    await screen.findByText('Sent');
    expect(await listMessages(conversationId)).toMatchObject([{ text: 'Hello' }]);
  });

  test('discards a failed message', async () => {
    const app = await composeRejectedMessage();

    await pressButton('Discard');
    await app.dialogs.confirm();

    await waitFor(() => expect(screen.queryByText('Hello')).not.toBeOnTheScreen());
  });

  test('has no composer for a blocked pair', async () => {
    await createBlock(bruno, ana);

    await openDirectThread(ana, bruno);

    await screen.findByText("You can't message this owner.");
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('says when the other account was deleted', async () => {
    await sendText(bruno, conversationId, 'Park?');
    await openDirectThread(ana, bruno);

    await getCollection(getAdminDb(), profileCollection).doc(bruno.uid).delete();
    await chatUserData.deleteData(createTestContext(), bruno.uid);

    expect(
      await screen.findByRole('heading', { name: 'This account was deleted' }),
    ).toBeOnTheScreen();
  });
});
