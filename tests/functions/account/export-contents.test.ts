import { getPairId } from '@crosspaws/domain/core/fields';
import { exportAccountData } from '@crosspaws/functions/account/export-account-data';
import { uploadTestPhoto } from '../../support/dev-server';
import { sendPhoto, sendText, writeWalkChat } from '../../support/fixtures/chat';
import { createId } from '../../support/ids';
import { createDog, createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

let ana: TestOwner;
let bruno: TestOwner;

function exportData() {
  return exportAccountData(createCallerContext(ana.uid));
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([
    createOwner({ displayName: 'Ana' }),
    createOwner({ displayName: 'Bruno' }),
  ]);
});

test('holds both sides of a chat in order', async () => {
  await sendText(ana, getPairId(ana.uid, bruno.uid), 'Park at six?');
  await sendText(bruno, getPairId(ana.uid, bruno.uid), 'See you there');

  const { records } = await exportData();

  expect(records.conversations).toMatchObject([
    {
      messages: [
        { senderName: 'Ana', text: 'Park at six?' },
        { senderName: 'Bruno', text: 'See you there' },
      ],
    },
  ]);
});

test("omits others' messages in the chat of a walk that the user left", async () => {
  const walkId = createId();
  const conversationId = await writeWalkChat([ana, bruno], walkId);
  await writeWalkChat([bruno], walkId);
  await sendText(bruno, conversationId, 'New meeting point');

  expect(JSON.stringify(await exportData())).not.toContain('New meeting point');
});

test('names each friend', async () => {
  await createFriendship(ana, bruno);

  expect((await exportData()).records.friendships).toMatchObject([{ friendName: 'Bruno' }]);
});

test("lists the user's own file", async () => {
  const photoUrl = await uploadTestPhoto(ana);
  await createDog(ana, { photoUrl });

  expect((await exportData()).fileUrls).toEqual([photoUrl]);
});

test('lists a received chat photo', async () => {
  const photoUrl = await sendPhoto(bruno, getPairId(ana.uid, bruno.uid), 'private-photo');

  expect((await exportData()).fileUrls).toEqual([photoUrl]);
});
