import { deleteMessageContract } from '@crosspaws/domain/chat/message';
import { getPairId } from '@crosspaws/domain/core/fields';
import { dumpCollections } from '../../support/collection-dump';
import { sendText } from '../../support/fixtures/chat';
import { waitForFanOuts } from '../../support/fixtures/notifications';
import { createId } from '../../support/ids';
import { createOwner, type TestOwner } from '../../support/owners';

let sender: TestOwner;
let recipient: TestOwner;
let text: string;
let messageId: string;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createOwner(), createOwner()]);
  const conversationId = getPairId(sender.uid, recipient.uid);
  text = createId();
  messageId = await sendText(sender, conversationId, text);
  await waitForFanOuts(conversationId);
});

test('leaves the text in no document', async () => {
  await sender.call(deleteMessageContract, { messageId });

  expect(await dumpCollections(['messages', 'conversations', 'notifications'])).not.toContain(text);
});

test('rejects the recipient', async () => {
  await expect(recipient.call(deleteMessageContract, { messageId })).rejects.toMatchObject({
    code: 'forbidden',
  });
});
