import { settingsCollection } from '@crosspaws/domain/account/settings';
import { getPairId } from '@crosspaws/domain/core/fields';
import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { readDocument, writeDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { createId } from '../support/ids';
import { createBlock, createOwner, type TestOwner } from '../support/owners';

let ana: TestOwner;
let bruno: TestOwner;

/** Resolves to the data of the notification's push. */
async function createNotification() {
  const id = createId();
  await writeDocument(notificationCollection, {
    id,
    recipientId: ana.uid,
    actorId: bruno.uid,
    actorName: bruno.displayName,
    type: 'friend-accepted',
    params: {},
    target: { type: 'owner', id: bruno.uid },
    isInInbox: true,
    isRead: false,
    createdAt: Date.now(),
  });
  return { notificationId: id, targetType: 'owner', targetId: bruno.uid };
}

function findTargetScreen() {
  return screen.findByRole('heading', { name: 'Bruno' });
}

function waitUntilRead(notificationId: string) {
  return waitFor(async () => {
    expect(await readDocument(notificationCollection, notificationId)).toMatchObject({
      isRead: true,
    });
  });
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
});

describe('the inbox', () => {
  async function openInbox() {
    const app = await renderApp({ owner: ana });
    await app.openScreen('Inbox');
  }

  test("opens a notification's target", async () => {
    await createNotification();
    await openInbox();

    await pressButton(/^Unread: You have a new friend/);

    expect(await findTargetScreen()).toBeOnTheScreen();
  });

  test('marks every notification as read', async () => {
    const { notificationId } = await createNotification();
    await openInbox();

    await pressButton('Mark all as read');

    await waitUntilRead(notificationId);
  });

  test('hides what a blocked owner caused', async () => {
    await Promise.all([createNotification(), createBlock(ana, bruno)]);

    await openInbox();

    expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('mutes a category', async () => {
    const app = await renderApp({ owner: ana });
    await app.openScreen('NotificationPreferences');

    await userEvent.press(await screen.findByRole('switch', { name: /^Adoption/ }));

    await waitFor(async () => {
      const settings = await readDocument(settingsCollection, ana.uid);
      expect(settings?.mutedCategories).toEqual(['adoption']);
    });
  });

  test('links to the system settings when permission is denied', async () => {
    const app = await renderApp({ owner: ana, notificationPermission: 'denied' });
    await app.openScreen('NotificationPreferences');

    await pressButton(/Open settings/i);

    expect(app.services.system.openSettings).toHaveBeenCalled();
  });
});

describe('a chat push in the foreground', () => {
  function buildPushData(otherUid: string) {
    return {
      notificationId: createId(),
      targetType: 'conversation',
      targetId: getPairId(ana.uid, otherUid),
    };
  }

  async function openChatWithBruno() {
    const app = await renderApp({ owner: ana });
    await app.openScreen('Conversation', { conversationId: getPairId(ana.uid, bruno.uid) });
    await screen.findByText('No messages yet');
    return app;
  }

  test('is suppressed for the open chat', async () => {
    const app = await openChatWithBruno();

    expect(app.notifications.isSuppressed(buildPushData(bruno.uid))).toBe(true);
  });

  test('is shown for another chat', async () => {
    const app = await openChatWithBruno();

    expect(app.notifications.isSuppressed(buildPushData(createId()))).toBe(false);
  });

  test('is shown after the chat closes', async () => {
    const app = await openChatWithBruno();

    await pressButton('Back');

    expect(app.notifications.isSuppressed(buildPushData(bruno.uid))).toBe(false);
  });
});

describe('a tap on a push', () => {
  test('opens its target', async () => {
    const app = await renderApp({ owner: ana });

    await app.notifications.tap(await createNotification());

    expect(await findTargetScreen()).toBeOnTheScreen();
  });

  test('marks its notification as read', async () => {
    const app = await renderApp({ owner: ana });
    const pushData = await createNotification();

    await app.notifications.tap(pushData);

    await waitUntilRead(pushData.notificationId);
  });

  test('does not open a second copy of the current screen', async () => {
    const app = await renderApp({ owner: ana });
    await app.openScreen('OwnerProfile', { ownerId: bruno.uid });
    await app.notifications.tap(await createNotification());

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Community/ })).toBeOnTheScreen();
  });

  test.each([
    { targetType: 'unknown-type' },
    { targetId: '../settings/ana' },
    { notificationId: undefined },
  ])('is ignored when its data has %p', async (invalidFields) => {
    const app = await renderApp({ owner: ana });

    await app.notifications.tap({ ...(await createNotification()), ...invalidFields });

    expect(screen.getByRole('button', { name: /^Community/ })).toBeOnTheScreen();
  });

  test('opens its target when it launches the app', async () => {
    const app = await renderApp({ owner: ana });
    const pushData = await createNotification();
    jest.spyOn(app.services.notifications, 'subscribeToTaps').mockImplementationOnce((onTap) => {
      onTap(pushData);
      return jest.fn();
    });

    await app.restartApp();

    expect(await findTargetScreen()).toBeOnTheScreen();
  });
});
