import { deleteAccountContract } from '@crosspaws/domain/account/account-data';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { revokeIdTokens } from '@crosspaws/functions/core/session-revocation';
import { screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { createDog, createOwner } from '../support/owners';
import { createTestContext } from '../support/server-context';
import { waitUntil } from '../support/wait-until';

function findTabs() {
  return screen.findByRole('button', { name: 'Community' });
}

test('stays signed in after a restart', async () => {
  const app = await renderApp({ owner: await createOwner() });

  await app.restartApp();

  expect(await findTabs()).toBeOnTheScreen();
});

test('opens the tabs, not onboarding, after a restart offline', async () => {
  const app = await renderApp({ owner: await createOwner() });
  await app.setOnline(false);

  await app.restartApp();

  expect(await findTabs()).toBeOnTheScreen();
});

test('stays signed out after a restart', async () => {
  const app = await renderApp({ owner: await createOwner() });
  await signOut(app.services.firebase.auth);

  await app.restartApp();

  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});

test('leads to sign-in when another device deletes the account', async () => {
  const owner = await createOwner();
  await renderApp({ owner });

  await owner.call(deleteAccountContract, { isConfirmed: true });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('sends an offline edit once the restarted app is online', async () => {
  const owner = await createOwner();
  const dog = await createDog(owner, { name: 'Luna' });
  const app = await renderApp({ owner });
  await app.openScreen('DogEditor', { dogId: dog.id });
  await enterText('Name', 'Lunita');
  await app.setOnline(false);
  await pressButton('Save');
  await findTabs();
  await app.restartApp();
  await findTabs();
  expect(await readDocument(dogCollection, dog.id)).toMatchObject({ name: 'Luna' });

  await app.setOnline(true);

  await waitUntil(async () => {
    expect(await readDocument(dogCollection, dog.id)).toMatchObject({ name: 'Lunita' });
  });
});

test('sends the unsent edit of an ended session after the next sign-in', async () => {
  const owner = await createOwner();
  const dog = await createDog(owner, { name: 'Luna' });
  const app = await renderApp({ owner });
  const revokedAt = Date.now() + SECOND_MS;
  await app.openScreen('DogEditor', { dogId: dog.id });
  await enterText('Name', 'Lunita');
  await app.setOnline(false);
  await pressButton('Save');
  await findTabs();
  await revokeIdTokens(createTestContext({ now: revokedAt }), owner.uid);
  await app.setOnline(true);
  await screen.findByText("You've been signed out");
  await waitUntil(() => expect(Date.now()).toBeGreaterThan(revokedAt));

  await enterText('Email', owner.email);
  await enterText('Password', owner.password);
  await pressButton('Sign in');

  await findTabs();
  await waitUntil(async () => {
    expect(await readDocument(dogCollection, dog.id)).toMatchObject({ name: 'Lunita' });
  });
});
