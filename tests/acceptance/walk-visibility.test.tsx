import { setFriendshipContract } from '@crosspaws/domain/friends/friendship';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { createPlannedWalk } from '../support/fixtures/planned-walks';
import { createOwner, type TestOwner } from '../support/owners';

const WALK_CARD = { name: /Walk with Ana/ };

async function renderViewerNearFriendsWalk() {
  const host = await createOwner({ displayName: 'Ana' });
  const viewer = await createOwner({ displayName: 'Bruno', home: host.home });
  const walk = await createPlannedWalk(host, { visibility: 'friends' });
  const app = await renderApp({ owner: viewer, position: viewer.home });
  return { app, host, viewer, walk };
}

async function acceptFriendship(requester: TestOwner, addressee: TestOwner): Promise<void> {
  await requester.call(setFriendshipContract, { ownerId: addressee.uid, action: 'request' });
  await addressee.call(setFriendshipContract, { ownerId: requester.uid, action: 'accept' });
}

test('lists a friends-only walk only after the viewer becomes a friend', async () => {
  const { app, host, viewer } = await renderViewerNearFriendsWalk();
  await app.openScreen('Tabs', { screen: 'Events' });
  expect(await screen.findByText('Nothing planned nearby')).toBeOnTheScreen();

  await acceptFriendship(viewer, host);

  expect(await screen.findByRole('button', WALK_CARD)).toBeOnTheScreen();
});

test('does not open a friends-only walk for a non-friend', async () => {
  const { app, walk } = await renderViewerNearFriendsWalk();

  await app.openScreen('PlannedWalk', { walkId: walk.id });

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});

test('shows a friends-only walk on the map of a new friend', async () => {
  const { host, viewer } = await renderViewerNearFriendsWalk();

  await acceptFriendship(viewer, host);

  expect(await screen.findByRole('button', { name: /^Planned walk: / })).toBeOnTheScreen();
});

test('hides a friends-only walk when the friendship ends', async () => {
  const { app, host, viewer } = await renderViewerNearFriendsWalk();
  await acceptFriendship(viewer, host);
  await app.openScreen('Tabs', { screen: 'Events' });
  await screen.findByRole('button', WALK_CARD);

  await host.call(setFriendshipContract, { ownerId: viewer.uid, action: 'remove' });

  await waitFor(() => expect(screen.queryByRole('button', WALK_CARD)).not.toBeOnTheScreen());
});
