import { getPairId } from '@crosspaws/domain/core/fields';
import { friendshipCollection, type Friendship } from '@crosspaws/domain/friends/friendship';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { Linking } from 'react-native';
import { useSharingStore } from '../../apps/mobile/stores/sharing-store';
import { getAdminDb, readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { enterText, pressButton } from '../support/app/user-actions';
import { changeFriendship } from '../support/fixtures/friends';
import {
  createBlock,
  createDog,
  createFriendship,
  createOwner,
  type TestOwner,
} from '../support/owners';

let ana: TestOwner;
let bruno: TestOwner;

async function openOtherProfile() {
  const app = await renderApp({ owner: ana });
  await app.openScreen('OwnerProfile', { ownerId: bruno.uid });
  return app;
}

async function openFriends() {
  const app = await renderApp({ owner: ana });
  await app.openScreen('Friends');
  return app;
}

function receiveLink(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  return runInAct(() => {
    for (const [, listener] of calls) listener({ url });
  });
}

function waitForStatus(expectedStatus: Friendship['status'] | undefined) {
  return waitFor(async () => {
    const friendship = await readDocument(friendshipCollection, getPairId(ana.uid, bruno.uid));
    expect(friendship?.status).toBe(expectedStatus);
  });
}

beforeEach(async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
});

describe('friends', () => {
  test("subscribes to a friend's walks from their profile", async () => {
    await createFriendship(ana, bruno);
    await openOtherProfile();

    await userEvent.press(await screen.findByRole('switch', { name: /Tell me when they're out/ }));

    await waitFor(async () => {
      const friendship = await readDocument(friendshipCollection, getPairId(ana.uid, bruno.uid));
      expect(friendship?.subscriberIds).toEqual([ana.uid]);
    });
  });

  test("opens an owner's dogs from their profile link", async () => {
    await createDog(bruno, { name: 'Thor' });
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`crosspaws://owners/${bruno.uid}`);

    await renderApp({ owner: ana });

    expect(await screen.findByRole('button', { name: /Thor/ })).toBeOnTheScreen();
  });

  test('opens a profile link that arrived before sign-in', async () => {
    const app = await renderApp();
    await receiveLink(`crosspaws://owners/${bruno.uid}`);

    await signInWithEmailAndPassword(app.services.firebase.auth, ana.email, ana.password);

    expect(await screen.findByRole('heading', { name: 'Bruno' })).toBeOnTheScreen();
  });

  test("shares the user's profile link", async () => {
    const app = await openFriends();

    await pressButton('Share my profile');

    expect(app.services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`crosspaws://owners/${ana.uid}`),
    );
  });

  test('sends a request that was made offline after reconnecting', async () => {
    const app = await openOtherProfile();
    await screen.findByRole('button', { name: 'Add friend', busy: false });
    await screen.findByText('No dogs added yet');
    await app.setOnline(false);
    await pressButton('Add friend');
    await screen.findByText('Waiting for connection');

    await app.setOnline(true);

    await waitForStatus('pending');
  });

  test('moves an accepted request to the friends section', async () => {
    await changeFriendship(bruno, 'request', ana);
    await openFriends();

    await pressButton("Accept Bruno's request");

    await waitForStatus('accepted');
    expect(await screen.findByRole('heading', { name: '1 friend' })).toBeOnTheScreen();
  });

  test('removes a friend after a confirmation', async () => {
    await createFriendship(ana, bruno);
    const app = await openOtherProfile();
    await pressButton('Friends');

    await app.dialogs.confirm();

    await waitForStatus(undefined);
  });
});

describe('safety', () => {
  async function blockFromProfile() {
    const app = await openOtherProfile();
    await pressButton('More options');
    await pressButton('Block Bruno');
    await app.dialogs.confirm();
    return app;
  }

  test("replaces a blocked owner's profile", async () => {
    await blockFromProfile();

    expect(await screen.findByRole('heading', { name: 'You blocked Bruno' })).toBeOnTheScreen();
  });

  test('shows an unsent block as pending', async () => {
    const app = await openOtherProfile();
    await pressButton('More options');
    await screen.findByRole('button', { name: 'Block Bruno' });
    await app.setOnline(false);

    await pressButton('Block Bruno');
    await app.dialogs.confirm();

    expect(await screen.findByRole('heading', { name: 'Blocking Bruno…' })).toBeOnTheScreen();
  });

  test('gets the friends-only audience from the account after a block', async () => {
    const app = await blockFromProfile();
    await screen.findByRole('heading', { name: 'You blocked Bruno' });

    await app.openScreen('Tabs', { screen: 'Map' });

    await waitFor(() => expect(useSharingStore.getState().choice.visibility).toBe('friends'));
  });

  test('hides the profile of an owner who blocks the user', async () => {
    await openOtherProfile();
    await screen.findByRole('heading', { name: 'Bruno' });

    await createBlock(bruno, ana);

    await waitFor(() => expect(screen.queryByText('Bruno')).not.toBeOnTheScreen());
  });

  test('unblocks an owner from the list', async () => {
    await createBlock(ana, bruno);
    const app = await renderApp({ owner: ana });
    await app.openScreen('BlockedOwners');
    await pressButton('Unblock Bruno');

    await app.dialogs.confirm();

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });

  test('files a report from a profile', async () => {
    const app = await openOtherProfile();
    await pressButton('More options');
    await pressButton('Report');
    await userEvent.press(await screen.findByRole('radio', { name: 'Spam or scam' }));
    await enterText('Details (optional)', ' Asked for money ');

    await pressButton('Send');

    expect(await app.dialogs.cancel()).toMatchObject({ title: 'Thanks for telling us' });
    const reports = getAdminDb().collection('abuseReports').where('reporterId', '==', ana.uid);
    expect((await reports.get()).docs.map((report) => report.data())).toMatchObject([
      { documentId: bruno.uid, reason: 'scam', note: 'Asked for money' },
    ]);
  });
});
