import { getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { sendText, writeWalkChat } from '../support/fixtures/chat';
import { createPlannedWalk } from '../support/fixtures/planned-walks';
import { createId } from '../support/ids';
import { createBlock, createOwner, type TestOwner } from '../support/owners';

let ana: TestOwner;
let bruno: TestOwner;

async function openWalkChat(conversationId: string) {
  const app = await renderApp({ owner: ana });
  await app.openScreen('Conversation', { conversationId });
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
});

test('appears when the user becomes a member', async () => {
  const walkId = createId();
  const chatId = await writeWalkChat([bruno], walkId);
  await sendText(bruno, chatId, 'By the lake');
  await openWalkChat(chatId);
  await screen.findByText("You're not on this walk");

  await writeWalkChat([bruno, ana], walkId);

  expect(await screen.findByLabelText('Bruno: By the lake')).toBeOnTheScreen();
});

test('opens the walk from the header', async () => {
  const walk = await createPlannedWalk(ana, { note: 'Two laps of the lake' });
  await openWalkChat(getWalkConversationId(walk.id));

  await pressButton('View walk');

  expect(await screen.findByText('Two laps of the lake')).toBeOnTheScreen();
});

test("hides a blocked member's messages", async () => {
  const chatId = await writeWalkChat([bruno, ana]);
  await sendText(bruno, chatId, 'By the lake');
  await openWalkChat(chatId);
  await screen.findByText('By the lake');

  await createBlock(ana, bruno);

  await waitFor(() => expect(screen.queryByText('By the lake')).not.toBeOnTheScreen());
});
