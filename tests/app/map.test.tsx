import { CallableError } from '@crosspaws/domain/core/errors';
import { getPairId } from '@crosspaws/domain/core/fields';
import { friendshipCollection } from '@crosspaws/domain/friends/friendship';
import { movePoint } from '@crosspaws/domain/geo/point';
import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { getSharingToggle, openSharingSheet } from '../support/app/sharing-actions';
import { pressButton } from '../support/app/user-actions';
import { createDog, createFriendship, createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';
import {
  buildDogPresence,
  readPresence,
  startSharing,
  writeDogPresence,
  writePresences,
} from '../support/presence';
import { waitUntil } from '../support/wait-until';

describe('browsing', () => {
  test('finds a dog 2 km away after widening an empty search', async () => {
    const position = getIsolatedPoint();
    await writeDogPresence(movePoint(position, 2000, 0), { name: 'Miso', temperament: ['shy'] });
    await renderApp({ owner: await createOwner(), position });

    await pressButton(/Look within 3\skm/);

    expect(await screen.findByRole('button', { name: 'Miso, Shy' })).toBeOnTheScreen();
  });

  test('shows a dog after the user moves from 1,030 m to 800 m from it', async () => {
    const position = getIsolatedPoint();
    await writeDogPresence(movePoint(position, 1030, 0), { name: 'Miso', temperament: ['shy'] });
    const app = await renderApp({ owner: await createOwner(), position });
    await screen.findByText('No dogs out nearby right now.');

    await app.location.emitFix(movePoint(position, 230, 0));

    expect(await screen.findByRole('button', { name: 'Miso, Shy' })).toBeOnTheScreen();
  });

  test("opens a dog's profile from its card", async () => {
    const sharer = await createOwner();
    const dog = await createDog(sharer, {
      name: 'Miso',
      temperament: ['shy'],
      bio: 'Loves puddles',
    });
    const position = getIsolatedPoint();
    await startSharing(sharer, [dog], position);
    await renderApp({ owner: await createOwner(), position });

    await pressButton('Miso, Shy');
    await pressButton('View profile');

    expect(await screen.findByText('Loves puddles')).toBeOnTheScreen();
  });

  test("opens a chat with a dog's owner from its card", async () => {
    const sharer = await createOwner();
    const position = getIsolatedPoint();
    await writeDogPresence(
      position,
      { name: 'Miso', temperament: ['shy'] },
      { ownerId: sharer.uid },
    );
    await renderApp({ owner: await createOwner(), position });

    await pressButton('Miso, Shy');
    await pressButton('Message');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('lists the nearby dogs, nearest first, in the raised panel', async () => {
    const position = getIsolatedPoint();
    await writeDogPresence(movePoint(position, 600, 90), {
      name: 'Rex',
      temperament: ['reactive'],
    });
    await writeDogPresence(movePoint(position, 300, 0), { name: 'Miso', temperament: ['shy'] });
    await renderApp({ owner: await createOwner(), position });

    await pressButton(/2 dogs within 1\skm/);

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: / away/ });
    expect(firstRow).toHaveAccessibleName(/^Miso, Shy, About 300\sm away · north/);
    expect(secondRow).toHaveAccessibleName(/^Rex, Reactive/);
  });

  test("names a friend's dog that is out", async () => {
    const [owner, friend] = await Promise.all([createOwner(), createOwner()]);
    await createFriendship(owner, friend);
    const position = getIsolatedPoint();
    await writeDogPresence(
      position,
      { name: 'Miso', temperament: ['shy'] },
      { ownerId: friend.uid },
    );

    await renderApp({ owner, position });

    expect(await screen.findByText('Miso is out')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Miso, Shy, Friend' })).toBeOnTheScreen();
  });

  test("sends a friend request from a dog's card", async () => {
    const [owner, sharer] = await Promise.all([createOwner(), createOwner()]);
    const position = getIsolatedPoint();
    await writeDogPresence(
      position,
      { name: 'Miso', temperament: ['shy'] },
      { ownerId: sharer.uid },
    );
    await renderApp({ owner, position });
    await pressButton('Miso, Shy');

    await pressButton('Add friend');

    await waitUntil(async () => {
      const friendship = await readDocument(friendshipCollection, getPairId(owner.uid, sharer.uid));
      expect(friendship).toMatchObject({ requesterId: owner.uid, status: 'pending' });
    });
  });

  test('shows the closest dog although 200 others fill the query', async () => {
    const position = getIsolatedPoint();
    await writePresences(range(200).map(() => buildDogPresence(movePoint(position, 950, 0))));
    await writeDogPresence(position, { name: 'Miso', temperament: ['shy'] });

    await renderApp({ owner: await createOwner(), position });

    await screen.findByText('Too many dogs to show them all');
    expect(await screen.findByRole('button', { name: 'Miso, Shy' })).toBeOnTheScreen();
  });

  test('shows the last dogs after an offline restart', async () => {
    const position = getIsolatedPoint();
    await writeDogPresence(position, { name: 'Miso', temperament: ['shy'] });
    const app = await renderApp({ owner: await createOwner(), position });
    await screen.findByRole('button', { name: 'Miso, Shy' });
    await app.setAppState('background');
    await app.setOnline(false);
    await app.setAppState('active');

    await app.restartApp();

    expect(await screen.findByRole('button', { name: 'Miso, Shy' })).toBeOnTheScreen();
  });

  test('says when the phone finds no position', async () => {
    const app = await renderApp({ owner: await createOwner() });
    await screen.findByLabelText('Your position');

    await app.location.emitError(new CallableError('location-unavailable'));

    expect(screen.getByText("We can't find your position")).toBeOnTheScreen();
  });

  test('shows the position once an undetermined permission is granted', async () => {
    await renderApp({ owner: await createOwner(), locationPermission: 'undetermined' });

    await pressButton('Allow location');

    expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test("publishes the sheet's choice", async () => {
    const owner = await createOwner();
    await createDog(owner, { name: 'Biscuit' });
    await createDog(owner, { name: 'Luna' });
    await renderApp({ owner });
    await openSharingSheet();

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Luna' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Friends only' }));
    await pressButton('Start sharing');

    await screen.findByText('Biscuit is out');
    expect(await readPresence(owner)).toMatchObject({
      isPublic: false,
      dogs: [{ name: 'Biscuit' }],
    });
  });

  test('stops the sharing that another phone started', async () => {
    const owner = await createOwner();
    await startSharing(owner, [await createDog(owner)], getIsolatedPoint());
    await renderApp({ owner });
    await screen.findByText('Sharing from another phone');

    await userEvent.press(getSharingToggle());

    await screen.findByText('Not sharing');
    expect(await readPresence(owner)).toBeUndefined();
  });

  test('says "Hidden near home" at home', async () => {
    const owner = await createOwner();
    await createDog(owner);
    await renderApp({ owner, position: owner.home });
    await openSharingSheet();

    await pressButton('Start sharing');

    expect(await screen.findByRole('button', { name: /^Hidden near home/ })).toBeOnTheScreen();
  });

  test('offers an update to an owner who left home without starting a walk', async () => {
    const owner = await createOwner();
    await createDog(owner, { name: 'Biscuit' });
    const app = await renderApp({ owner, position: owner.home });
    await openSharingSheet();
    await pressButton('Start sharing');
    await screen.findAllByText('Hidden near home');
    await app.location.emitFix(movePoint(owner.home, 800, 0));
    await screen.findByText(/Outside a walk, your position is sent only once/);

    await pressButton('Update my position');

    await screen.findByText('Biscuit is out');
    expect(await readPresence(owner)).toBeDefined();
  });
});
