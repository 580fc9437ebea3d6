import { getPairId } from '@crosspaws/domain/core/fields';
import { deleteDogContract } from '@crosspaws/domain/dogs/dog';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { createApplication, createListing } from '../support/fixtures/adoption';
import { sendText } from '../support/fixtures/chat';
import { createHealthRecord } from '../support/fixtures/health';
import { createDog, createOwner, type TestOwner } from '../support/owners';

let ana: TestOwner;
let bruno: TestOwner;

async function dumpStorage(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

/** Opens no screen before the restart, which follows once storage has each of `storedTexts`. */
async function restartOffline(storedTexts: string[]) {
  const app = await renderApp({ owner: ana });
  for (const text of storedTexts) {
    await waitFor(async () => expect(await dumpStorage()).toContain(text));
  }
  await app.setOnline(false);
  await app.restartApp();
  return app;
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
});

test("shows an unopened chat under its member's name", async () => {
  const conversationId = getPairId(ana.uid, bruno.uid);
  await sendText(bruno, conversationId, 'Park?');
  const app = await restartOffline(['messages/', 'Bruno']);

  await app.openScreen('Conversation', { conversationId });

  expect(await screen.findByText('Park?')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Bruno' })).toBeOnTheScreen();
});

test('shows an unopened application for an own listing', async () => {
  const listing = await createListing(ana);
  const { message } = await createApplication(bruno, listing.id);
  const app = await restartOffline([message, 'Bruno']);

  await app.openScreen('ListingApplications', { listingId: listing.id });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("stores the user's own applications", async () => {
  const { message } = await createApplication(ana, (await createListing(bruno)).id);

  await renderApp({ owner: ana });

  await waitFor(async () => expect(await dumpStorage()).toContain(message));
});

test('removes the records of a dog that another phone deletes', async () => {
  const dog = await createDog(ana);
  await createHealthRecord(dog, { note: 'Ear drops' });
  await renderApp({ owner: ana });
  await waitFor(async () => expect(await dumpStorage()).toContain('Ear drops'));

  await ana.call(deleteDogContract, { dogId: dog.id });

  await waitFor(async () => expect(await dumpStorage()).not.toContain('Ear drops'));
});
