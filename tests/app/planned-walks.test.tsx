import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import * as sendOperationModule from '@crosspaws/mobile/lib/offline/send-operation';
import { MAX_PLACE_COUNT } from '@crosspaws/mobile/lib/planned-walks/walk-places';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getAdminDb, readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { chooseOption, pressButton, pressTab } from '../support/app/user-actions';
import {
  createPlannedWalk,
  inviteFriend,
  joinPlannedWalk,
} from '../support/fixtures/planned-walks';
import { createSavedPlace } from '../support/fixtures/saved-places';
import {
  createBlock,
  createDog,
  createFriendship,
  createOwner,
  type TestOwner,
} from '../support/owners';

const PRADO = { lat: -34.8655, lng: -56.1985 };

async function listHostedWalks(host: TestOwner) {
  return listData(
    await queryByField(getAdminDb(), plannedWalkCollection, 'hostId', host.uid).get(),
  );
}

async function openEditorAtSavedPlace(owner: TestOwner, distanceFromHomeM: number) {
  await createSavedPlace(owner, {
    name: 'Secret spot',
    ...movePoint(owner.home, distanceFromHomeM, 0),
  });
  const app = await renderApp({ owner, position: owner.home });
  await app.openScreen('PlannedWalkEditor', {});
  await pressButton('Place, Choose a place');
  await pressButton(/Secret spot/);
  return app;
}

async function createPrivateWalkWithFriend() {
  const host = await createOwner({ displayName: 'Ana' });
  const friend = await createOwner({ displayName: 'Bruno' });
  await createFriendship(host, friend);
  return { host, friend, walk: await createPlannedWalk(host, { visibility: 'private' }) };
}

test('keeps the name of a saved place out of the walk', async () => {
  const host = await createOwner();
  await openEditorAtSavedPlace(host, 800);

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Your walk' });
  await waitFor(async () =>
    expect(await listHostedWalks(host)).toMatchObject([{ placeName: null, visibility: 'friends' }]),
  );
});

test('offers the nearest park in place of the home', async () => {
  const host = await createOwner({ home: PRADO });
  await openEditorAtSavedPlace(host, 0);
  await pressButton('Save');

  await pressButton('Meet there instead');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Your walk' });
  await waitFor(async () =>
    expect(await listHostedWalks(host)).toMatchObject([{ parkId: expect.any(String) }]),
  );
});

test('rejects a start in the past without asking the server', async () => {
  const app = await openEditorAtSavedPlace(await createOwner(), 800);
  await app.setOnline(false);
  await pressButton(/^Starts, /);
  await app.datePicker.pickDate(new Date(Date.now() - DAY_MS));

  await pressButton('Save');

  expect(await screen.findByText('Choose a start in the future.')).toBeOnTheScreen();
});

test('sends a walk that was planned offline on reconnection', async () => {
  const host = await createOwner();
  const app = await openEditorAtSavedPlace(host, 800);
  await app.setOnline(false);
  await pressButton('Save');
  await screen.findAllByText('Waiting for connection');

  await app.setOnline(true);

  await waitFor(async () => expect(await listHostedWalks(host)).toHaveLength(1));
});

test('replaces a rejected public walk by its private save', async () => {
  const host = await createOwner();
  const app = await openEditorAtSavedPlace(host, 800);
  await chooseOption('Public');
  await app.setOnline(false);
  await pressButton('Save');
  await screen.findAllByText('Waiting for connection');
  const sendOperation = jest
    .spyOn(sendOperationModule, 'sendOperation')
    .mockRejectedValue(new CallableError('forbidden'));
  await app.setOnline(true);
  await screen.findAllByText('Not sent');
  sendOperation.mockRestore();

  await pressButton('Edit');
  await chooseOption('Private');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Your walk' });
  await waitFor(async () =>
    expect(await listHostedWalks(host)).toMatchObject([{ visibility: 'private' }]),
  );
  await app.openScreen('Outbox');
  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('invites a friend to a private walk', async () => {
  const { host, friend, walk } = await createPrivateWalkWithFriend();
  const app = await renderApp({ owner: host });
  await app.openScreen('PlannedWalk', { walkId: walk.id });

  await pressButton('Invite friends');
  await pressButton('Invite Bruno');

  await waitFor(async () =>
    expect(await readDocument(invitationCollection, joinIds(walk.id, friend.uid))).toBeDefined(),
  );
});

test('removes a declined private walk from the Events tab', async () => {
  const { host, friend, walk } = await createPrivateWalkWithFriend();
  await inviteFriend(host, friend, walk.id);
  const app = await renderApp({ owner: friend });
  await pressTab('Events');
  await pressButton(/Walk with Ana/);

  await pressButton('Decline');
  await app.dialogs.confirm();

  expect(await screen.findByRole('button', { name: 'Plan a walk' })).toBeOnTheScreen();
});

test('previews the route to a walk on "Walk there"', async () => {
  const host = await createOwner();
  const walk = await createPlannedWalk(host);
  const app = await renderApp({ owner: host, position: host.home });
  await app.openScreen('PlannedWalk', { walkId: walk.id });

  await pressButton('Walk there');

  expect(await screen.findByRole('heading', { name: 'Meeting point' })).toBeOnTheScreen();
});

test("offers the earliest of the user's walks as a destination", async () => {
  const [owner, host] = await Promise.all([createOwner(), createOwner()]);
  await createPlannedWalk(owner, { startAt: Date.now() + 2 * DAY_MS });
  const earliestWalk = await createPlannedWalk(host, { startAt: Date.now() + DAY_MS });
  await joinPlannedWalk(owner, earliestWalk.id);
  await renderApp({ owner, position: owner.home });

  await pressButton('Start a walk');

  expect(await screen.findByRole('button', { name: /2 going/ })).toBeOnTheScreen();
});

test('counts on the map the walks that get no pin', async () => {
  const host = await createOwner();
  for (let index = 0; index < MAX_PLACE_COUNT + 2; index += 1) {
    const place = { ...movePoint(host.home, 600 + index * 10, 0), parkId: null };
    await createPlannedWalk(host, { place, visibility: 'private' });
  }

  await renderApp({ owner: host, position: host.home });

  expect(await screen.findByRole('button', { name: '2 more walks' })).toBeOnTheScreen();
});

test('plans a past walk again at its place', async () => {
  const host = await createOwner();
  const pastWalk = await createPlannedWalk(host, { startAt: Date.now() - 1.5 * DAY_MS });
  const app = await renderApp({ owner: host, position: host.home });
  await app.openScreen('PlannedWalk', { walkId: pastWalk.id });

  await pressButton('Plan again');
  await pressButton('Save');

  const expectedWalk = { lat: pastWalk.place.lat, visibility: 'public' };
  await waitFor(async () =>
    expect(await listHostedWalks(host)).toMatchObject([expectedWalk, expectedWalk]),
  );
});

describe("a neighbour's public walk", () => {
  let host: TestOwner;
  let guest: TestOwner;
  let viewer: TestOwner;

  async function openWalkWithGuest() {
    const { id: walkId } = await createPlannedWalk(host);
    await joinPlannedWalk(guest, walkId);
    const app = await renderApp({ owner: viewer, position: host.home });
    await app.openScreen('PlannedWalk', { walkId });
    return { app, walkId };
  }

  beforeEach(async () => {
    [host, guest, viewer] = await Promise.all([
      createOwner({ displayName: 'Ana' }),
      createOwner(),
      createOwner(),
    ]);
  });

  test('appears in an open list', async () => {
    await renderApp({ owner: viewer, position: host.home });
    await pressTab('Events');
    await screen.findByText('Nothing planned nearby');

    await createPlannedWalk(host);

    expect(await screen.findByRole('button', { name: /Walk with Ana/ })).toBeOnTheScreen();
  });

  test('counts a new guest in an open list', async () => {
    const walk = await createPlannedWalk(host);
    await renderApp({ owner: viewer, position: host.home });
    await pressTab('Events');
    await screen.findByText('1 going');

    await joinPlannedWalk(guest, walk.id);

    expect(await screen.findByText('2 going')).toBeOnTheScreen();
  });

  test('opens from its list after a restart offline', async () => {
    const walk = await createPlannedWalk(host);
    const app = await renderApp({ owner: viewer, position: host.home });
    await pressTab('Events');
    await screen.findByRole('button', { name: /Walk with Ana/ });
    await waitFor(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(entries).toContainEqual([
        expect.stringContaining('queries/planned-walks/agenda'),
        expect.stringContaining(walk.id),
      ]);
      expect(entries).toContainEqual([
        expect.stringContaining(`queries/profiles/${host.uid}`),
        expect.stringContaining('Ana'),
      ]);
    });
    await app.setOnline(false);
    await app.restartApp();

    await pressTab('Events');
    await pressButton(/Walk with Ana/);

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });

  test("shows the temperament of a guest's dog", async () => {
    await createDog(guest, { temperament: ['reactive'] });

    await openWalkWithGuest();

    expect(await screen.findByText('Reactive')).toBeOnTheScreen();
  });

  test('lets a guest leave a dog at home', async () => {
    await createDog(viewer, { name: 'Luna' });
    const { walkId } = await openWalkWithGuest();
    await pressButton('Join');

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Luna', checked: true }));

    await waitFor(async () => {
      const walk = await readDocument(plannedWalkCollection, walkId);
      expect(walk?.dogIdsByGuestId[viewer.uid]).toEqual([]);
    });
  });

  test('is joined only after confirmation when a blocked owner is going', async () => {
    await createBlock(viewer, guest);
    const { app } = await openWalkWithGuest();
    await screen.findByText('Someone you blocked is going');

    await pressButton('Join');
    await app.dialogs.confirm();

    expect(await screen.findByRole('button', { name: 'Leave walk' })).toBeOnTheScreen();
  });

  test('warns a participant when a blocked owner joins', async () => {
    const blockedOwner = await createOwner();
    await createBlock(viewer, blockedOwner);
    const { walkId } = await openWalkWithGuest();
    await joinPlannedWalk(viewer, walkId);
    await screen.findByRole('button', { name: 'Leave walk' });

    await joinPlannedWalk(blockedOwner, walkId);

    expect(await screen.findByText('Someone you blocked is going')).toBeOnTheScreen();
  });
});
