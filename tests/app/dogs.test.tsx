import { CallableError } from '@crosspaws/domain/core/errors';
import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { queryByField } from '@crosspaws/functions/core/firestore';
import { screen, waitFor } from '@testing-library/react-native';
import { getAdminDb, readDocument } from '../support/admin';
import { renderApp, type TestApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { createPhoto } from '../support/fixtures/gallery';
import { createDog, createOwner, type TestOwner } from '../support/owners';

let app: TestApp;
let owner: TestOwner;
let dog: Dog;

async function countStoredPhotos(): Promise<number> {
  return (await queryByField(getAdminDb(), photoCollection, 'ownerId', owner.uid).get()).size;
}

async function addLibraryPhotos(count: number): Promise<void> {
  app.pickers.supplyPhotos(count);
  await pressButton(/Add photos/);
  await pressButton('Choose from library');
}

async function openDogProfile(viewer: TestOwner): Promise<void> {
  app = await renderApp({ owner: viewer });
  await app.openScreen('DogProfile', { dogId: dog.id });
}

beforeEach(async () => {
  owner = await createOwner({ displayName: 'Ana' });
  dog = await createDog(owner, { name: 'Biscuit' });
});

describe("the owner's view of a dog", () => {
  beforeEach(() => openDogProfile(owner));

  test('deletes a dog with unsaved edits after a single confirmation', async () => {
    await pressButton('Edit');
    await enterText('Name', 'Bizcocho');

    await pressButton('Delete Biscuit');
    await app.dialogs.confirm();

    expect(await screen.findByRole('heading', { name: 'My dogs' })).toBeOnTheScreen();
    expect(app.dialogs.confirmations).toMatchObject([{ title: 'Delete Biscuit?' }]);
    await waitFor(async () => expect(await readDocument(dogCollection, dog.id)).toBeUndefined());
  });

  test('uploads photos that were chosen offline on reconnect', async () => {
    await screen.findByText('Add photos');
    await app.setOnline(false);
    await addLibraryPhotos(3);
    await waitFor(() => expect(screen.getAllByText('Waiting for connection')).toHaveLength(3));

    await app.setOnline(true);

    await waitFor(async () => expect(await countStoredPhotos()).toBe(3));
  });

  test('retries a failed upload from its tile', async () => {
    jest
      .spyOn(app.services.mediaStore, 'put')
      .mockRejectedValueOnce(new CallableError('forbidden'));
    await addLibraryPhotos(1);

    await pressButton('Photo 1, not sent');
    await pressButton('Try again');

    await waitFor(async () => expect(await countStoredPhotos()).toBe(1));
  });

  test('removes the file of a photo that is deleted in the viewer', async () => {
    const photo = await createPhoto(owner, dog);
    await pressButton('See all');
    await pressButton('Open photo 1');

    await pressButton('Delete photo');
    await app.dialogs.confirm();

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    await waitFor(async () => expect((await fetch(photo.url)).status).toBe(404));
  });

  test('links to settings when the camera permission is denied', async () => {
    app.pickers.denyCameraPermission();
    await pressButton(/Add photos/);

    await pressButton('Take photo');
    await app.dialogs.confirm();

    expect(app.services.system.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("another owner's view of a dog", () => {
  beforeEach(async () => openDogProfile(await createOwner({ displayName: 'Bruno' })));

  test('omits what only the owner may use', async () => {
    await screen.findByText('No photos yet');

    expect(screen.queryByText(/^(Health|Edit|Report lost|Add photos)$/)).not.toBeOnTheScreen();
  });

  test('opens a conversation with the owner', async () => {
    await pressButton('Message');

    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('hides the dog once its owner is blocked', async () => {
    await pressButton(/^More/);
    await pressButton('Block Ana');
    await app.dialogs.confirm();

    expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
  });
});

test('asks for the size and sex of a new dog', async () => {
  app = await renderApp({ owner });
  await app.openScreen('DogEditor', {});
  await enterText('Name', 'Luna');

  await pressButton('Save');

  expect(await screen.findAllByText('Choose one.')).toHaveLength(2);
});
