import { circleCollection } from '@crosspaws/domain/circles/circle';
import { movePoint } from '@crosspaws/domain/geo/point';
import { postCollection } from '@crosspaws/domain/posts/post';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getAdminDb, readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton, pressTab } from '../support/app/user-actions';
import { changeMembership, createCircle } from '../support/fixtures/circles';
import { createComment, createPost } from '../support/fixtures/posts';
import { offerSitting, requestSitter } from '../support/fixtures/sit-requests';
import { createDog, createFriendship, createOwner } from '../support/owners';

const DISTANT_POSITION_M = 50_000;

test('lists an own post while the author is far from their district', async () => {
  const owner = await createOwner();
  const post = await createPost(owner);
  await renderApp({ owner, position: movePoint(owner.home, DISTANT_POSITION_M, 0) });

  await pressTab('Community');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

test('sends a post with its comment, both written offline, after reconnecting', async () => {
  const app = await renderApp({ owner: await createOwner() });
  await pressTab('Community');
  await screen.findByText("It's quiet around here");
  await app.setOnline(false);
  await pressButton('New post');
  await enterText('Your post', 'Beach on Saturday?');
  await pressButton('Post');
  await pressButton(/Beach on Saturday/);
  await enterText('Write a comment', 'At nine.');
  await pressButton('Send');
  await screen.findByText('At nine.');
  await pressButton('Back');

  await app.setOnline(true);

  expect(await screen.findByText('1 comment')).toBeOnTheScreen();
});

test("uploads a new post's photo", async () => {
  const owner = await createOwner();
  const app = await renderApp({ owner });
  await app.openScreen('PostEditor', {});
  await enterText('Your post', 'First swim');
  app.pickers.supplyPhotos();
  await pressButton(/Add photo/);
  await pressButton(/library/);
  await screen.findByRole('button', { name: /Change photo/ });

  await pressButton('Post');

  await waitFor(async () => {
    const posts = listData(
      await queryByField(getAdminDb(), postCollection, 'authorId', owner.uid).get(),
    );
    expect(posts).toMatchObject([{ photoUrl: expect.stringContaining(`/media/${owner.uid}/`) }]);
  });
});

test('keeps an unsent comment while another comment is edited', async () => {
  const owner = await createOwner();
  const { id: postId } = await createPost(owner);
  await createComment(owner, postId);
  const app = await renderApp({ owner });
  await app.openScreen('Post', { postId });
  await enterText('Write a comment', 'Unsent text');

  await pressButton("Options for Ana's comment");
  await pressButton('Edit comment');
  await screen.findByRole('heading', { name: 'Edit comment' });
  await enterText('Write a comment', 'Corrected text');
  await pressButton('Send');

  expect(await screen.findByText(/edited/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Unsent text'),
  );
});

test('opens the feed of a new circle', async () => {
  const app = await renderApp({ owner: await createOwner() });
  await app.openScreen('CircleEditor', {});
  await enterText('Name', 'Night owls');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'No posts yet' })).toBeOnTheScreen();
});

test('lets the admin approve a join request', async () => {
  const [admin, requester] = await Promise.all([
    createOwner(),
    createOwner({ displayName: 'Bruno' }),
  ]);
  const circleId = await createCircle(admin);
  await changeMembership(requester, circleId, requester, 'pending');
  const app = await renderApp({ owner: admin });
  await app.openScreen('CircleMembers', { circleId });

  await pressButton('Approve Bruno');

  expect(await screen.findByRole('heading', { name: '2 members' })).toBeOnTheScreen();
});

test('lets the admin leave after choosing a successor', async () => {
  const [admin, member] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
  const circleId = await createCircle(admin, [member]);
  const app = await renderApp({ owner: admin });
  await app.openScreen('Circle', { circleId });
  async function confirmLeaving() {
    await pressButton('More options');
    await pressButton('Leave circle');
    await app.dialogs.confirm();
  }
  await confirmLeaving();
  await pressButton('Manage Bruno');
  await pressButton('Make admin');
  await app.dialogs.confirm();
  await pressButton('Back');

  await confirmLeaving();

  await waitFor(async () => {
    expect(await readDocument(circleCollection, circleId)).toMatchObject({
      adminId: member.uid,
      memberCount: 1,
    });
  });
});

test("hides an open circle's feed when the member is removed", async () => {
  const [admin, member] = await Promise.all([createOwner(), createOwner()]);
  const circleId = await createCircle(admin, [member]);
  const post = await createPost(admin, { circleId });
  const app = await renderApp({ owner: member });
  await app.openScreen('Circle', { circleId });
  await screen.findByText(post.text);

  await changeMembership(admin, circleId, member, 'none');

  expect(await screen.findByRole('button', { name: 'Request to join' })).toBeOnTheScreen();
  expect(screen.queryByText(post.text)).not.toBeOnTheScreen();
});

test("counts a circle's sitting requests in its row", async () => {
  const [owner, member] = await Promise.all([createOwner(), createOwner()]);
  await requestSitter(owner, { circleId: await createCircle(owner, [member]) });
  const app = await renderApp({ owner: member });

  await app.openScreen('Circles');

  expect(await screen.findByText('1 sitting request')).toBeOnTheScreen();
});

test('opens a new sitting request', async () => {
  const owner = await createOwner();
  await createDog(owner);
  const app = await renderApp({ owner });
  await app.openScreen('SitRequestEditor', {});

  await pressButton('Post');

  expect(await screen.findByText('Needs a sitter')).toBeOnTheScreen();
});

test("moves a request's last day forward with its first day", async () => {
  const owner = await createOwner();
  await createDog(owner);
  const app = await renderApp({ owner });
  await app.openScreen('SitRequestEditor', {});
  const firstDay = addDays(Date.now(), 10);

  await pressButton(/First day/);
  await app.datePicker.pickDate(firstDay);

  const name = `Last day, ${format(firstDay, 'd MMM yyyy')}`;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('sends an offer to help', async () => {
  const request = await requestSitter(await createOwner());
  const app = await renderApp({ owner: await createOwner() });
  await app.openScreen('SitRequest', { requestId: request.id });

  await pressButton('Offer help');
  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Withdraw offer' })).toBeOnTheScreen();
});

describe('an offer by a friend who shares a circle', () => {
  async function openRequestWithOffer() {
    const [owner, helper] = await Promise.all([
      createOwner(),
      createOwner({ displayName: 'Bruno' }),
    ]);
    await createFriendship(owner, helper);
    await createCircle(helper, [owner]);
    const { id: requestId } = await requestSitter(owner);
    await offerSitting(helper, requestId);
    const app = await renderApp({ owner });
    await app.openScreen('SitRequest', { requestId });
    return app;
  }

  test.each(['Friend', 'Early walkers'])('shows the owner the tag "%s"', async (tag) => {
    await openRequestWithOffer();

    expect(await screen.findByText(tag)).toBeOnTheScreen();
  });

  test('opens the conversation when accepted', async () => {
    const app = await openRequestWithOffer();

    await pressButton("Accept Bruno's offer");
    await app.dialogs.confirm();

    expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
  });
});
