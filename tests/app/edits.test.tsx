import { settingsCollection } from '@crosspaws/domain/account/settings';
import { listingCollection, updateListingContract } from '@crosspaws/domain/adoption/listing';
import { ERROR_MESSAGES } from '@crosspaws/domain/core/errors';
import { getPairId } from '@crosspaws/domain/core/fields';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { deleteDogContract, dogCollection } from '@crosspaws/domain/dogs/dog';
import { friendshipCollection } from '@crosspaws/domain/friends/friendship';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { deletePostContract, postCollection } from '@crosspaws/domain/posts/post';
import { getDocumentRef, queryByField } from '@crosspaws/functions/core/firestore';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getServerNow } from '../../apps/mobile/lib/clock/server-clock';
import { getAdminDb, readDocument, writeDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { uploadTestPhoto } from '../support/dev-server';
import { createListing } from '../support/fixtures/adoption';
import { changeFriendship } from '../support/fixtures/friends';
import { createPost } from '../support/fixtures/posts';
import { createDog, createOwner, type TestOwner } from '../support/owners';

let owner: TestOwner;

beforeEach(async () => {
  owner = await createOwner();
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('keeps a temperament that another phone changed while the editor was open', async () => {
  const dog = await createDog(owner, { temperament: ['friendly'] });
  const app = await renderApp({ owner });
  await app.openScreen('DogEditor', { dogId: dog.id });
  await enterText('Name', 'Bizcocho');
  await writeDocument(dogCollection, { ...dog, temperament: ['reactive'] });

  await pressButton('Save');

  await waitFor(async () => {
    expect(await readDocument(dogCollection, dog.id)).toMatchObject({
      name: 'Bizcocho',
      temperament: ['reactive'],
    });
  });
});

test("keeps a listing's photo that another phone replaced while the editor was open", async () => {
  const { id, photoUrls } = await createListing(owner);
  const newUrl = await uploadTestPhoto(owner);
  const app = await renderApp({ owner });
  await app.openScreen('ListingEditor', { listingId: id });
  await enterText('Name', 'Sol');
  const changes = { photoUrls: { added: [newUrl], removed: photoUrls } };
  await owner.call(updateListingContract, { id, changes });

  await pressButton('Save');

  await waitFor(async () => {
    expect(await readDocument(listingCollection, id)).toMatchObject({
      name: 'Sol',
      photoUrls: [newUrl],
    });
  });
});

test('keeps the category that another phone muted while this one was offline', async () => {
  const app = await renderApp({ owner });
  await app.openScreen('NotificationPreferences');
  await app.setOnline(false);
  await userEvent.press(await screen.findByRole('switch', { name: /^Adoption/ }));
  await getDocumentRef(getAdminDb(), settingsCollection, owner.uid).update({
    mutedCategories: ['chat'],
  });

  await app.setOnline(true);

  await waitFor(async () => {
    const settings = await readDocument(settingsCollection, owner.uid);
    expect(settings?.mutedCategories).toEqual(['chat', 'adoption']);
  });
});

test('refuses the edit of a post that another phone deleted, with its text kept', async () => {
  const { id: postId } = await createPost(owner);
  const app = await renderApp({ owner });
  await app.openScreen('PostEditor', { postId });
  await enterText('Your post', 'Open again');
  await owner.call(deletePostContract, { postId });

  await pressButton('Save');

  expect(await screen.findByText(ERROR_MESSAGES['not-found'])).toBeOnTheScreen();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Open again');
  expect(await readDocument(postCollection, postId)).toBeUndefined();
});

test('refuses the edit of a dog that another phone deleted', async () => {
  const { id: dogId } = await createDog(owner);
  const app = await renderApp({ owner });
  await app.openScreen('DogEditor', { dogId });
  await enterText('Name', 'Bizcocho');
  await owner.call(deleteDogContract, { dogId });

  await pressButton('Save');

  expect(await screen.findByText(ERROR_MESSAGES['not-found'])).toBeOnTheScreen();
});

test('keeps a friendship that was accepted while "Cancel request" awaited confirmation', async () => {
  const bruno = await createOwner({ displayName: 'Bruno' });
  await changeFriendship(owner, 'request', bruno);
  const app = await renderApp({ owner });
  const showMessage = jest.spyOn(app.services.dialogs, 'showMessage');
  await app.openScreen('OwnerProfile', { ownerId: bruno.uid });
  await pressButton('Requested');
  await changeFriendship(bruno, 'accept', owner);

  await app.dialogs.confirm();

  await waitFor(() => {
    expect(showMessage.mock.calls).toMatchObject([[{ title: ERROR_MESSAGES['already-accepted'] }]]);
  });
  expect(await readDocument(friendshipCollection, getPairId(owner.uid, bruno.uid))).toMatchObject({
    status: 'accepted',
  });
});

test('posts a lost dog from a phone whose clock is 20 minutes fast', async () => {
  await createDog(owner);
  const getTrueNow = Date.now;
  const fastClock = jest.spyOn(Date, 'now').mockImplementation(() => getTrueNow() + 20 * MINUTE_MS);
  const app = await renderApp({ owner });
  await app.openScreen('LostReportEditor', {});
  await waitFor(() => expect(getServerNow()).toBeLessThan(getTrueNow() + MINUTE_MS));

  await pressButton('Post');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Post' })).toBeNull());
  // The Admin SDK shares this process, and its requests stall with a wrong `Date.now`.
  fastClock.mockRestore();
  const reports = queryByField(getAdminDb(), lostReportCollection, 'ownerId', owner.uid);
  await waitFor(async () => expect((await reports.get()).size).toBe(1));
});
