import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton, pressTab } from '../support/app/user-actions';
import { uploadTestPhoto } from '../support/dev-server';
import { createDog, createOwner } from '../support/owners';
import { readTestPhoto } from '../support/test-photo';
import { readSignInCode } from '../support/sign-in-code';
import { waitUntil } from '../support/wait-until';

async function openAccountScreen(name: 'ProfileEditor' | 'Preferences' | 'DeleteAccount') {
  const owner = await createOwner();
  const app = await renderApp({ owner });
  await app.openScreen(name, undefined);
  return { owner, app };
}

test('saves a new display name', async () => {
  const { owner } = await openAccountScreen('ProfileEditor');
  await enterText('Display name', 'Анна');

  await pressButton('Save');

  await waitUntil(async () => {
    expect(await readDocument(profileCollection, owner.uid)).toMatchObject({ displayName: 'Анна' });
  });
});

test('keeps a photo whose upload completes while the name is being edited', async () => {
  const { owner, app } = await openAccountScreen('ProfileEditor');
  await app.setOnline(false);
  app.pickers.supplyPhotos(1);
  await pressButton('Photo, Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Photo, Change photo' });
  await pressButton('Save');
  await pressTab('Profile');
  await pressButton('Edit profile');
  await enterText('Display name', 'Анна');
  await app.setOnline(true);
  await waitFor(async () => {
    expect((await readDocument(profileCollection, owner.uid))?.avatarUrl).toMatch(/^http/);
  });

  await pressButton('Save');

  await waitFor(async () => {
    expect(await readDocument(profileCollection, owner.uid)).toMatchObject({
      displayName: 'Анна',
      avatarUrl: expect.stringMatching(/^http/),
    });
  });
});

test('shares the data download as one ZIP that holds the files', async () => {
  const owner = await createOwner();
  await createDog(owner, { photoUrl: await uploadTestPhoto(owner) });
  const app = await renderApp({ owner });
  const { sharedZips } = app.services.shareSheet;
  await pressTab('Profile');

  await pressButton('Download my data');

  await waitFor(() => expect(sharedZips.size).toBe(1));
  const files = unzipSync([...sharedZips.values()][0]);
  const [dog] = JSON.parse(strFromU8(files['data.json'])).records.dogs;
  expect(Buffer.from(files[dog.photoUrl]).equals(readTestPhoto())).toBe(true);
});

test('deletes the shared files at sign-out', async () => {
  const app = await renderApp({ owner: await createOwner() });
  await pressTab('Profile');

  await pressButton('Sign out');
  await app.dialogs.confirm();

  await screen.findByRole('button', { name: 'Sign in' });
  expect(app.services.shareSheet.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('returns to sign-in after a deletion confirmed by password', async () => {
  const { owner, app } = await openAccountScreen('DeleteAccount');
  await enterText('Password', owner.password);

  await pressButton('Delete my account');
  await app.dialogs.confirm();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('accepts a one-time code as the recent sign-in for a deletion', async () => {
  const { owner, app } = await openAccountScreen('DeleteAccount');
  await pressButton('Use a code instead');

  await enterText('6-digit code', await readSignInCode(owner.email));
  await app.dialogs.confirm();

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () =>
    expect(await readDocument(profileCollection, owner.uid)).toBeUndefined(),
  );
});

test('rejects a deletion with the wrong password', async () => {
  await openAccountScreen('DeleteAccount');
  await enterText('Password', 'not the password');

  await pressButton('Delete my account');

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
});

test('tells the server the chosen language', async () => {
  const { owner } = await openAccountScreen('Preferences');

  await userEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  await waitUntil(async () => {
    expect(await readDocument(settingsCollection, owner.uid)).toMatchObject({ language: 'es' });
  });
});
