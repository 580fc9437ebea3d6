import { getPairId, joinIds } from '@crosspaws/domain/core/fields';
import { blockCollection } from '@crosspaws/domain/moderation/block';
import { postCollection } from '@crosspaws/domain/posts/post';
import { getMembershipRef } from '@crosspaws/functions/circles/circle-queries';
import { listData } from '@crosspaws/functions/core/firestore';
import { queryUserReports } from '@crosspaws/functions/moderation/report-queries';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getAdminDb, readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { sendText } from '../support/fixtures/chat';
import { createCircle } from '../support/fixtures/circles';
import { fileReport } from '../support/fixtures/moderation';
import { createPost } from '../support/fixtures/posts';
import { createBlock, createOwner, type TestOwner } from '../support/owners';

let ana: TestOwner;
let bruno: TestOwner;

async function expectPostDeletion(postId: string) {
  await waitFor(async () => expect(await readDocument(postCollection, postId)).toBeUndefined());
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
});

describe('a threat', () => {
  async function reportThreat() {
    const app = await renderApp({ owner: ana });
    await app.openScreen('Tabs', { screen: 'Chats' });
    await pressButton(/A threat/);
    await within(await screen.findByLabelText('Chat history')).findByText('A threat');
    await pressButton('Chat options');
    await pressButton('Report');
    fireEvent.press(await screen.findByRole('radio', { name: /threats/ }));
    await pressButton('Send');
    return app;
  }

  async function expectEvidence() {
    await waitFor(async () =>
      expect(listData(await queryUserReports(getAdminDb(), bruno.uid).get())).toMatchObject([
        { evidence: { texts: ['A threat'] }, seenText: 'A threat' },
      ]),
    );
  }

  beforeEach(async () => {
    await sendText(bruno, getPairId(ana.uid, bruno.uid), 'A threat');
    await createBlock(bruno, ana);
  });

  test('is reported after its sender blocked the recipient', async () => {
    await reportThreat();

    await expectEvidence();
  });

  test('is reported after its sender made their profile invalid', async () => {
    await getAdminDb().doc(`profiles/${bruno.uid}`).update({ createdAt: -1 });

    await reportThreat();

    await expectEvidence();
  });

  test("leads from the report to its sender's block", async () => {
    const app = await reportThreat();

    await app.dialogs.confirm();

    await waitFor(async () =>
      expect(await readDocument(blockCollection, joinIds(ana.uid, bruno.uid))).toBeDefined(),
    );
  });
});

test('a post that was reported on another phone disappears', async () => {
  const post = await createPost(bruno);
  const app = await renderApp({ owner: ana });
  await app.openScreen('Post', { postId: post.id });
  await screen.findByText(post.text);

  await fileReport(ana, bruno, { collectionPath: 'posts', documentId: post.id });

  await waitFor(() => expect(screen.queryByText(post.text)).not.toBeOnTheScreen());
});

test("a circle's admin removes the post of a member who blocked them", async () => {
  const post = await createPost(bruno, { circleId: await createCircle(ana, [bruno]) });
  await createBlock(bruno, ana);
  const app = await renderApp({ owner: ana });
  await app.openScreen('Post', { postId: post.id });
  await screen.findByText(post.text);

  await pressButton('More options');
  await pressButton('Delete post');
  await app.dialogs.confirm();

  await expectPostDeletion(post.id);
});

test('a former member deletes their post', async () => {
  const circleId = await createCircle(bruno, [ana]);
  const post = await createPost(ana, { circleId });
  await getMembershipRef(getAdminDb(), circleId, ana.uid).delete();
  const app = await renderApp({ owner: ana });
  await app.openScreen('OwnPosts');

  await pressButton('Post options');
  await pressButton('Delete post');
  await app.dialogs.confirm();

  await expectPostDeletion(post.id);
});
