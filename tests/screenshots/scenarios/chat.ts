import { randomUUID } from 'node:crypto';
import { sendMessage } from '@crosspaws/functions/chat/send-message';
import { createSeedContext } from '../../../dev/seed/seed-context';
import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario, ScenarioContext } from '../scenario';

function waitForText({ page }: ScenarioContext, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function openThread(
  context: ScenarioContext,
  conversationId: string,
  expectedText: string,
): Promise<void> {
  await openScreen(context.page, 'Conversation', { conversationId });
  await waitForText(context, expectedText);
}

/** The page closes offline, so the message never changes the seed. */
async function composeOffline(context: ScenarioContext, text: string): Promise<void> {
  const { page, t } = context;
  await setOnline(page, false);
  await getField(page, t('chat:composer.placeholder')).fill(text);
  await getButton(page, t('actions.send')).click();
  await waitForText(context, t('status.waitingForConnection'));
}

export const scenarios: Scenario[] = [
  {
    name: 'threads',
    email: 'ana@example.com',
    async run(context) {
      const { page, t, captureScreen } = context;
      await openScreen(page, 'Tabs', { screen: 'Chats' });
      await waitForText(context, 'Hernán Cabrera');
      await captureScreen('list');

      await openThread(context, 'walk_rodo-sunset', 'Otto is ready');
      await captureScreen('group');

      await page.getByText('Otto is ready').click();
      await getButton(page, t('moderation:report.action')).waitFor();
      await captureScreen('message-menu');
      await getButton(page, t('actions.cancel')).click();

      await openThread(context, 'ana_pablo', t('chat:thread.blocked'));
      await captureScreen('blocked');

      await openThread(context, 'ana_deleted', t('chat:thread.deletedMessage'));
      await captureScreen('deleted-account');

      await openThread(context, 'ana_gabriela', 'example.com/ellauri');
      await captureScreen('links');

      await openThread(context, 'ana_elena', 'Someone is already waiting');
      await captureScreen('direct');

      await getButton(page, t('chat:message.otherPhoto', { name: 'Elena Rodríguez' })).click();
      await getButton(page, t('actions.close')).waitFor();
      await captureScreen('photo');
      await getButton(page, t('actions.close')).click();

      await composeOffline(context, 'See you at the north gate');
      await captureScreen('offline');
    },
  },
  {
    name: 'scrolled-up',
    email: 'bruno@example.com',
    async run({ page, t, addresses, captureScreen }) {
      const conversationId = 'bruno_diego';
      const sender = createSeedContext(addresses).getCallerContext('diego');
      const sendText = (text: string) =>
        sendMessage(sender, { id: randomUUID(), conversationId, text, photoUrl: null });
      for (let day = 1; day <= 20; day += 1) {
        await sendText(`Day ${day}: Mochi stayed calm ${30 - day} m from another dog.`);
      }
      await openScreen(page, 'Conversation', { conversationId });
      const history = page.getByLabel(t('chat:thread.history'));
      await history.getByText('Day 20').waitFor();
      await history.evaluate((list) => {
        list.scrollTop = 200;
      });

      await sendText('Shall we try with Thor?');
      await getButton(page, t('chat:thread.newMessages', { count: 1 })).waitFor();
      await captureScreen('new-message');
    },
  },
  {
    name: 'first-message',
    email: 'carla@example.com',
    async run(context) {
      const { page, t, captureScreen } = context;
      await openScreen(page, 'Tabs', { screen: 'Chats' });
      await waitForText(context, t('chat:list.emptyTitle'));
      await captureScreen('list-empty');

      await openThread(context, 'walk_rodo-sunset', t('chat:thread.nonMemberTitle'));
      await captureScreen('non-member');

      await openThread(context, 'carla_diego', t('chat:thread.emptyTitle'));
      await waitForText(context, 'Diego Fernández');
      await captureScreen('thread-empty');

      await composeOffline(context, 'Hi! Is Mochi good with puppies?');
      await getButton(page, t('actions.back')).click();
      await page.getByRole('heading', { name: t('chat:title') }).waitFor();
      await captureScreen('list-offline');
    },
  },
  {
    name: 'failed-message',
    email: 'carla@example.com',
    async run(context) {
      const { page, t, captureScreen } = context;
      await openScreen(page, 'Tabs', { screen: 'Chats' });
      await waitForText(context, t('chat:list.emptyTitle'));
      await setOnline(page, false);
      await openScreen(page, 'Conversation', { conversationId: 'carla_deleted' });
      await composeOffline(context, 'Are you still walking on Sundays?');
      await setOnline(page, true);
      await getButton(page, t('common:actions.discard')).waitFor();
      await waitForText(context, t('chat:thread.deletedTitle'));
      await captureScreen('failed');
    },
  },
];
